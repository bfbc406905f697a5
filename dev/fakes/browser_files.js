function openFileDialog() {
    return new Promise((resolve) => {
        const input = Object.assign(document.createElement('input'), { type: 'file' });
        input.addEventListener('change', () => resolve(input.files[0]));
        input.addEventListener('cancel', () => resolve(null));
        input.click();
    });
}

/** The files service in a browser: sharing downloads the file, and picking opens a file dialog. */
export function createBrowserFiles() {
    let objectUrl = '';

    async function deleteSharedFiles() {
        URL.revokeObjectURL(objectUrl);
    }

    return {
        deleteSharedFiles,

        async shareJsonFile({ fileName, text }) {
            await deleteSharedFiles();
            objectUrl = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
            Object.assign(document.createElement('a'), {
                href: objectUrl,
                download: fileName,
            }).click();
        },

        async pickFile({ maxByteCount }) {
            const file = await openFileDialog();
            if (!file) {
                return { result: 'cancelled' };
            }
            if (file.size > maxByteCount) {
                return { result: 'tooLarge' };
            }
            return { result: 'picked', bytes: new Uint8Array(await file.arrayBuffer()) };
        },
    };
}
