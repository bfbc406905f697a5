import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

function getExportDirectory() {
    return new Directory(Paths.cache, 'exports');
}

async function deleteSharedFiles() {
    const exportDirectory = getExportDirectory();
    if (exportDirectory.exists) {
        exportDirectory.delete();
    }
}

export const files = {
    deleteSharedFiles,

    /** The file outlives the share sheet, because on Android the receiving app reads it later. */
    async shareJsonFile({ fileName, text }) {
        await deleteSharedFiles();
        const file = new File(getExportDirectory(), fileName);
        file.create({ intermediates: true });
        file.write(text);
        await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
    },

    /** @returns `{ result: 'picked', bytes }`, `{ result: 'cancelled' }` or `{ result: 'tooLarge' }`. */
    async pickFile({ maxByteCount }) {
        // No type filter: Android file providers report JSON under several MIME types.
        const { canceled, assets } = await getDocumentAsync({ copyToCacheDirectory: true });
        if (canceled) {
            return { result: 'cancelled' };
        }
        const cachedCopy = new File(assets[0].uri);
        try {
            if (cachedCopy.size > maxByteCount) {
                return { result: 'tooLarge' };
            }
            return { result: 'picked', bytes: await cachedCopy.bytes() };
        } finally {
            cachedCopy.delete();
        }
    },
};
