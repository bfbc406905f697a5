// Entries hold ids and choices, never note text:
//   { type: 'upload', noteId, date }
//   { type: 'reaction', noteId, reaction, reactedAt }
//   { type: 'report', noteId, reason }
//   { type: 'deletion', noteId }
import { saveDocument } from './persistence';

function omitEntry(outbox, { type, noteId }) {
    return outbox.filter((entry) => entry.type !== type || entry.noteId !== noteId);
}

/** Replaces an unsent entry of the same type for the same note. */
export function addOutboxEntry(context, entry) {
    return saveDocument(context, 'outbox', [
        ...omitEntry(context.store.getState().outbox, entry),
        entry,
    ]);
}

export function isEntryQueued({ store }, entry) {
    return store.getState().outbox.includes(entry);
}

/** Removes by identity, so that an entry that replaced `entry` during its request stays. */
export async function removeOutboxEntry(context, entry) {
    if (isEntryQueued(context, entry)) {
        const otherEntries = context.store.getState().outbox.filter((other) => other !== entry);
        await saveDocument(context, 'outbox', otherEntries);
    }
}

export function cancelUpload(context, noteId) {
    return saveDocument(
        context,
        'outbox',
        omitEntry(context.store.getState().outbox, { type: 'upload', noteId }),
    );
}
