import { readBlockerStatus } from './blocker';
import { loadDraft } from './draft';
import { loadHistoryPage, loadLookingBack } from './history';
import { recoverSubmission } from './night_gate';
import { refreshStats } from './note_stats';
import { updateProfile } from './persistence';
import { reconcileLoadedGate } from './plain_gate';
import { refreshEntitlement } from './subscription';
import { flushOutbox } from './sync';
import { runWithTimeout } from './timeout';

const LAUNCH_READ_TIMEOUT_MS = 5000;

/** Sends what is queued and fetches what changed. @returns false when the server was not reached. */
export function refreshFromServer(context) {
    refreshEntitlement(context);
    flushOutbox(context);
    return refreshStats(context);
}

async function loadPlainDocuments(context) {
    const { storage, store } = context;
    const documents = await runWithTimeout(LAUNCH_READ_TIMEOUT_MS, () =>
        storage.readPlainDocuments(),
    );
    store.setState(documents);
}

/**
 * Sets `launchStatus` as soon as a gate can render, which does not depend on the history's size,
 * and then loads the newest notes. Call it again to retry a failed launch.
 */
export async function launchApp(context) {
    const { services, store } = context;
    try {
        await loadPlainDocuments(context);
        await Promise.all([reconcileLoadedGate(context), loadDraft(context)]);
    } catch (error) {
        services.logger.logError('Launch failed', error);
        await readBlockerStatus(context);
        store.setState({ launchStatus: 'failed' });
        return;
    }
    store.setState({ launchStatus: 'ready' });

    if (store.getState().wasDamageFoundAtLaunch) {
        await updateProfile(context, { hasDamagedData: true });
    }
    await loadHistoryPage(context);
    await recoverSubmission(context);
    await loadLookingBack(context);
    refreshFromServer(context);
}
