import { SCHEMA_VERSION, SCHEMA_VERSION_KEY, getDamagedKey } from './keys';

/**
 * JSON values in the key-value store, encrypted when `getEncryptionKey` is given.
 * A failure of the store or of the key lookup rejects. A value that cannot be decrypted or parsed
 * moves to a backup key and reads as null.
 */
export function createJsonStore({ keyValueStore, cipher }, { getEncryptionKey, onDamagedValue }) {
    async function moveToBackupKey(key, storedText) {
        await keyValueStore.setItem(getDamagedKey(key, cipher.generateUuid()), storedText);
        await keyValueStore.removeItem(key);
        onDamagedValue(key);
    }

    async function decodeValue([key, storedText]) {
        if (storedText === null) {
            return null;
        }
        const encryptionKey = await getEncryptionKey?.();
        try {
            return JSON.parse(
                encryptionKey ? await cipher.decryptText(storedText, encryptionKey) : storedText,
            );
        } catch {
            await moveToBackupKey(key, storedText);
            return null;
        }
    }

    async function encodeValue(value) {
        const json = JSON.stringify(value);
        return getEncryptionKey ? cipher.encryptText(json, await getEncryptionKey()) : json;
    }

    return {
        async readValues(keys) {
            const values = [];
            for (const entry of await keyValueStore.multiGet(keys)) {
                values.push(await decodeValue(entry));
            }
            return values;
        },

        /** Writes `[key, value]` entries in one call, which is one transaction on Android. */
        async writeValues(entries) {
            const storedEntries = [[SCHEMA_VERSION_KEY, String(SCHEMA_VERSION)]];
            for (const [key, value] of entries) {
                storedEntries.push([key, await encodeValue(value)]);
            }
            await keyValueStore.multiSet(storedEntries);
        },
    };
}
