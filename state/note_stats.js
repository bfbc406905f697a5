import { toCalendarDate } from '../domain/calendar_date';
import { isSyncedNote } from '../domain/notes';
import { getWeekStart } from '../domain/reach';
import { SYNC_TIMEOUT_MS, callApi } from './api_calls';
import { findNote } from './history';
import { applyServerStatus } from './note_status';
import { saveDocument } from './persistence';
import { runWithTimeout } from './timeout';

async function fetchStats(context, noteId) {
    const { services, store } = context;
    if (!store.getState().profile.hasSharedNote) {
        return;
    }
    const weekStart = getWeekStart(services.clock.getNow());
    const stats = await callApi(context, SYNC_TIMEOUT_MS, (caller) =>
        services.apiClient.getNoteStats(caller, { weekStart: weekStart.toISOString(), noteId }),
    );
    const wasDataDeleted = !store.getState().profile.hasSharedNote;
    if (wasDataDeleted) {
        return;
    }
    await saveDocument(context, 'reach', {
        weekStartDate: toCalendarDate(weekStart),
        readerCount: stats.reachedReaderCount,
    });
    for (const { id, ...serverStatus } of stats.notes) {
        await applyServerStatus(context, id, serverStatus);
    }
}

/**
 * Updates "Reached this week" and the statuses and reaction counts of the newest own notes, or of
 * `noteId` alone. @returns false when the server could not be reached.
 */
export async function refreshStats(context, noteId) {
    if (!context.store.getState().isConnected) {
        return false;
    }
    try {
        // This timeout includes the wait for the outbox requests that are ahead in the queue.
        await runWithTimeout(SYNC_TIMEOUT_MS, () =>
            context.runSyncTask(() => fetchStats(context, noteId)),
        );
        return true;
    } catch (error) {
        context.services.logger.logError('Fetching note stats failed', error);
        return false;
    }
}

/** For Note detail. Notes that the server does not hold cause no request. */
export async function refreshNoteStats(context, noteId) {
    const note = findNote(context, noteId);
    if (note?.kind === 'written' && isSyncedNote(note)) {
        await refreshStats(context, noteId);
    }
}
