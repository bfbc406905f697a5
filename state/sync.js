import { SYNC_TIMEOUT_MS, callApi } from './api_calls';
import { addOutboxEntry, isEntryQueued } from './outbox';
import { sendOutboxEntry } from './outbox_sender';
import { runWithTimeout } from './timeout';

const INITIAL_BACKOFF_MS = 5 * 1000;
const MAX_BACKOFF_MS = 5 * 60 * 1000;

async function deleteRetiredWriters({ services, storage }) {
    for (const credentials of await storage.readRetiredCredentials()) {
        try {
            await runWithTimeout(SYNC_TIMEOUT_MS, (signal) =>
                services.apiClient.deleteWriter({ ...credentials, signal }),
            );
        } catch (error) {
            if (!error.isPermanent) {
                throw error;
            }
            services.logger.logError('API refused to delete a retired writer', error);
        }
        await storage.removeRetiredCredentials(credentials.writerId);
    }
}

/** One failing request does not block the others. @returns whether all of them succeeded. */
async function sendPendingRequests(context) {
    let isComplete = true;
    function recordFailure(error) {
        context.services.logger.logError('Sync request failed and stays queued', error);
        isComplete = false;
    }

    for (const entry of context.store.getState().outbox) {
        // After "Delete all my data", callApi would generate credentials for an erased entry.
        if (isEntryQueued(context, entry)) {
            const sendRequest = (caller) => sendOutboxEntry(context, caller, entry);
            await callApi(context, SYNC_TIMEOUT_MS, sendRequest).catch(recordFailure);
        }
    }
    await deleteRetiredWriters(context).catch(recordFailure);
    return isComplete;
}

function getRetryState({ store, services }) {
    const { failureCount } = store.getState().sync;
    const backoffMs = Math.min(INITIAL_BACKOFF_MS * 2 ** failureCount, MAX_BACKOFF_MS);
    return {
        failureCount: failureCount + 1,
        retryAtMonotonicMs: services.clock.getMonotonicMs() + backoffMs,
    };
}

/** Sends the outbox in order, then any pending writer deletion. It never rejects. */
export function flushOutbox(context) {
    const { store } = context;
    store.setState({ sync: { ...store.getState().sync, retryAtMonotonicMs: null } });
    return context.runSyncTask(async () => {
        if (store.getState().isConnected) {
            const isComplete = await sendPendingRequests(context);
            store.setState({
                sync: isComplete
                    ? { failureCount: 0, retryAtMonotonicMs: null }
                    : getRetryState(context),
            });
        }
    });
}

export function flushOutboxIfRetryIsDue(context) {
    const { retryAtMonotonicMs } = context.store.getState().sync;
    if (
        retryAtMonotonicMs !== null &&
        context.services.clock.getMonotonicMs() >= retryAtMonotonicMs
    ) {
        flushOutbox(context);
    }
}

/** @returns whether the entry reached storage, without waiting for the request. */
export async function enqueueRequest(context, entry) {
    const isSaved = await addOutboxEntry(context, entry);
    flushOutbox(context);
    return isSaved;
}
