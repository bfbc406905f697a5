export function createFakeFiles() {
    let sharedFile = null;
    let pickedBytes = null;

    return {
        async shareJsonFile(file) {
            sharedFile = file;
        },

        async deleteSharedFiles() {
            sharedFile = null;
        },

        async pickFile({ maxByteCount }) {
            if (!pickedBytes) {
                return { result: 'cancelled' };
            }
            return pickedBytes.length > maxByteCount
                ? { result: 'tooLarge' }
                : { result: 'picked', bytes: pickedBytes };
        },

        /** @returns the last `{ fileName, text }` given to the share sheet, or null. */
        getSharedFile: () => sharedFile,

        /** @param {string | Uint8Array | null} content Null makes the user cancel the picker. */
        setPickedFile(content) {
            pickedBytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
        },
    };
}
