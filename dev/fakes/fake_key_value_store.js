/** The subset of AsyncStorage that the app uses. It also stands in for the secure store. */
export function createFakeKeyValueStore() {
    const items = new Map();
    let failures = {};

    function throwIfFailing(operation) {
        if (failures[operation]) {
            throw new Error(`Simulated storage ${operation} failure`);
        }
    }

    async function multiGet(keys) {
        throwIfFailing('read');
        return keys.map((key) => [key, items.get(key) ?? null]);
    }

    async function multiSet(entries) {
        throwIfFailing('write');
        entries.forEach(([key, value]) => items.set(key, value));
    }

    async function multiRemove(keys) {
        throwIfFailing('write');
        keys.forEach((key) => items.delete(key));
    }

    return {
        multiGet,
        multiSet,
        multiRemove,
        setItem: (key, value) => multiSet([[key, value]]),
        removeItem: (key) => multiRemove([key]),

        async getItem(key) {
            const [[, value]] = await multiGet([key]);
            return value;
        },

        async getAllKeys() {
            throwIfFailing('read');
            return [...items.keys()];
        },

        items,

        /** @param {{ read?: boolean, write?: boolean }} nextFailures */
        setFailures(nextFailures) {
            failures = nextFailures;
        },
    };
}
