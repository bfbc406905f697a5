import { formatISO } from 'date-fns/formatISO';

import { toCalendarDate } from '../domain/calendar_date';
import { canReactToNote, isSyncedNote } from '../domain/notes';
import { saveDraft } from './draft';
import { findNote, removeNote, updateNote } from './history';
import { replaceFlaggedMorningNote } from './morning_gate';
import { addOutboxEntry, cancelUpload } from './outbox';
import { updateProfile } from './persistence';
import { enqueueRequest, flushOutbox } from './sync';

/** @param {'smile' | 'needed' | 'same'} reaction */
export async function reactToNote(context, noteId, reaction) {
    const note = findNote(context, noteId);
    const now = context.services.clock.getNow();
    if (!note || note.reaction === reaction || !canReactToNote(note, toCalendarDate(now))) {
        return;
    }
    const entry = { type: 'reaction', noteId: note.sourceId, reaction, reactedAt: formatISO(now) };
    // Both start at once, so that the reaction shows without waiting for the outbox write.
    await Promise.all([
        isSyncedNote(note) ? enqueueRequest(context, entry) : null,
        updateNote(context, noteId, { reaction }),
    ]);
}

function flagBundledNote(context, sourceId) {
    const { readIds, flaggedIds } = context.store.getState().profile.bundledNoteHistory;
    return updateProfile(context, {
        bundledNoteHistory: { readIds, flaggedIds: [...flaggedIds, sourceId] },
    });
}

/**
 * Reports a read note and blocks its writer. At the morning gate, it resolves once `morningGate`
 * holds a replacement, online or offline.
 * @param {'hurtful' | 'personal_info' | 'spam' | 'other'} reason
 */
export async function flagNote(context, noteId, reason) {
    const note = findNote(context, noteId) ?? context.store.getState().morningGate.note;
    const report = isSyncedNote(note) ? { type: 'report', noteId: note.sourceId, reason } : null;
    if (report) {
        await addOutboxEntry(context, report);
    } else if (note.source === 'bundled') {
        await flagBundledNote(context, note.sourceId);
    }
    await updateNote(context, noteId, { isFlagged: true, isFavourite: false });
    await replaceFlaggedMorningNote(context, noteId, report);
    flushOutbox(context);
}

export function toggleFavourite(context, noteId) {
    return updateNote(context, noteId, { isFavourite: !findNote(context, noteId).isFavourite });
}

/** Deletes an own note. A queued one still queues a deletion: its upload may have arrived. */
export async function deleteNote(context, noteId) {
    const note = findNote(context, noteId);
    if (!note) {
        return;
    }
    const { draft } = context.store.getState();
    if (draft.submission?.note.id === noteId) {
        await saveDraft(context, { ...draft, submission: null });
    }
    if (isSyncedNote(note)) {
        await Promise.all([
            cancelUpload(context, noteId),
            enqueueRequest(context, { type: 'deletion', noteId }),
        ]);
    }
    await removeNote(context, note);
}
