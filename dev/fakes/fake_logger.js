export function createFakeLogger() {
    const entries = [];

    return { logError: (message, error) => entries.push({ message, error }), entries };
}
