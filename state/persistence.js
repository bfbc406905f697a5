import { runWithTimeout } from './timeout';

/** A storage call that never settles must not block a gate. */
const STORAGE_TIMEOUT_MS = 2000;

/**
 * Queues a write that is retried until it succeeds.
 * @returns whether it succeeded within the timeout. It never rejects.
 */
export function persistChange({ writeQueue, services }, key, runWrite) {
    return runWithTimeout(STORAGE_TIMEOUT_MS, () => writeQueue.enqueueWrite(key, runWrite)).catch(
        (error) => {
            services.logger.logError(`Write timed out for key ${key}`, error);
            return false;
        },
    );
}

/** Sets the state field `name` at once, and persists it as the document of the same name. */
export function saveDocument(context, name, value) {
    context.store.setState({ [name]: value });
    return persistChange(context, name, () => context.storage.writeDocument(name, value));
}

export function updateProfile(context, changes) {
    return saveDocument(context, 'profile', { ...context.store.getState().profile, ...changes });
}

/**
 * For the documents that a gate does not require.
 * @returns `defaultValue` for a document that was never written, and null when the read fails.
 */
export async function readOptionalDocument({ storage, services }, name, defaultValue = null) {
    try {
        const readDocument = () => storage.readEncryptedDocument(name);
        return (await runWithTimeout(STORAGE_TIMEOUT_MS, readDocument)) ?? defaultValue;
    } catch (error) {
        services.logger.logError(`Read failed for document ${name}`, error);
        return null;
    }
}

export function retryUnsavedChanges({ writeQueue }) {
    return writeQueue.retryFailedWrites();
}
