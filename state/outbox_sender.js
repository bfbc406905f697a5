import { isSyncedNote } from '../domain/notes';
import { findNote, loadDates, updateNote } from './history';
import { applyServerStatus } from './note_status';
import { isEntryQueued, removeOutboxEntry } from './outbox';

async function sendUpload(context, caller, { noteId, date }) {
    if (!findNote(context, noteId) && !(await loadDates(context, [date]))) {
        throw new Error(`Cannot read the partition of noteId ${noteId}`);
    }
    const note = findNote(context, noteId);
    if (note && isSyncedNote(note)) {
        const { id, text, placeLabel } = note;
        const serverStatus = await context.services.apiClient.createNote(caller, {
            id,
            text,
            placeLabel,
        });
        await applyServerStatus(context, noteId, serverStatus);
    }
}

function sendReaction({ services }, caller, { noteId, reaction, reactedAt }) {
    return services.apiClient.setReaction(caller, noteId, { reaction, reactedAt });
}

function sendReport({ services }, caller, { noteId, reason, includeReplacement = false }) {
    return services.apiClient.createReport(caller, { noteId, reason, includeReplacement });
}

function sendDeletion({ services }, caller, { noteId }) {
    return services.apiClient.deleteNote(caller, noteId);
}

const SENDERS = {
    upload: sendUpload,
    reaction: sendReaction,
    report: sendReport,
    deletion: sendDeletion,
};

/**
 * Sends one entry and removes it from the outbox. It rejects, and keeps the entry, when a retry
 * can succeed.
 * @returns the response body, or null when the API refused the entry or it was no longer queued.
 */
export async function sendOutboxEntry(context, caller, entry, requestOptions) {
    if (!isEntryQueued(context, entry)) {
        return null;
    }
    let response = null;
    try {
        response = await SENDERS[entry.type](context, caller, { ...entry, ...requestOptions });
    } catch (error) {
        if (!error.isPermanent) {
            throw error;
        }
        context.services.logger.logError(
            `API refused ${entry.type} for noteId ${entry.noteId}`,
            error,
        );
        if (entry.type === 'upload') {
            await updateNote(context, entry.noteId, { status: 'rejected' });
        }
    }
    await removeOutboxEntry(context, entry);
    return response;
}
