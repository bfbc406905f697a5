import { createJsonStore } from './json_store';
import { KEY_PREFIX, SCHEMA_VERSION, SCHEMA_VERSION_KEY, getDocumentKey } from './keys';
import { createNotePartitions } from './note_partitions';
import { createSecrets } from './secrets';
import { createSerialQueue } from './serial_queue';

/** These hold no note text and are not encrypted, so a key failure cannot block a gate. */
const PLAIN_DOCUMENT_NAMES = ['gate', 'profile', 'outbox', 'reach'];

/**
 * Everything that the app stores on the phone. Operations run one at a time, reads included,
 * because a read can move a damaged value or generate a secret.
 * @param {(key: string) => void} onDamagedValue Called after a value moved to a backup key.
 */
export function createAppStorage(services, onDamagedValue = () => {}) {
    const { keyValueStore } = services;
    const runSerially = createSerialQueue();
    const secrets = createSecrets(services);
    const plainStore = createJsonStore(services, { onDamagedValue });
    const encryptedStore = createJsonStore(services, {
        onDamagedValue,
        getEncryptionKey: secrets.getEncryptionKey,
    });
    const partitions = createNotePartitions({ keyValueStore, encryptedStore });

    function serialiseCalls(runOperation) {
        return (...args) => runSerially(() => runOperation(...args));
    }

    /** @returns the stored documents by name, without those that were never written. */
    async function readPlainDocuments() {
        const schemaVersion = Number(await keyValueStore.getItem(SCHEMA_VERSION_KEY));
        if (schemaVersion > SCHEMA_VERSION) {
            throw new Error(
                `schemaVersion must be at most ${SCHEMA_VERSION}, received ${schemaVersion}`,
            );
        }
        const values = await plainStore.readValues(PLAIN_DOCUMENT_NAMES.map(getDocumentKey));
        const entries = PLAIN_DOCUMENT_NAMES.map((name, index) => [name, values[index]]);
        return Object.fromEntries(entries.filter(([, value]) => value !== null));
    }

    async function readEncryptedDocument(name) {
        const [value] = await encryptedStore.readValues([getDocumentKey(name)]);
        return value;
    }

    function writeDocument(name, value) {
        const key = getDocumentKey(name);
        if (value === null) {
            return keyValueStore.removeItem(key);
        }
        const jsonStore = PLAIN_DOCUMENT_NAMES.includes(name) ? plainStore : encryptedStore;
        return jsonStore.writeValues([[key, value]]);
    }

    /** Leaves only the retired credentials, which the server needs to delete its copies. */
    async function eraseAll() {
        await secrets.retireCredentials();
        const keys = (await keyValueStore.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
        if (keys.length > 0) {
            await keyValueStore.multiRemove(keys);
        }
        await secrets.removeEncryptionKey();
    }

    return {
        readPlainDocuments: serialiseCalls(readPlainDocuments),
        readEncryptedDocument: serialiseCalls(readEncryptedDocument),
        writeDocument: serialiseCalls(writeDocument),
        eraseAll: serialiseCalls(eraseAll),
        listMonths: serialiseCalls(partitions.listMonths),
        readMonth: serialiseCalls(partitions.readMonth),
        saveNotes: serialiseCalls(partitions.saveNotes),
        removeNote: serialiseCalls(partitions.removeNote),
        getCredentials: serialiseCalls(secrets.getCredentials),
        readRetiredCredentials: serialiseCalls(secrets.readRetiredCredentials),
        removeRetiredCredentials: serialiseCalls(secrets.removeRetiredCredentials),
    };
}
