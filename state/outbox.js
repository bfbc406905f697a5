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

/** Removes by identity, so that an entry that replaced `entry` during its request stays. */
export async function removeOutboxEntry(context, entry) {
    const { outbox } = context.store.getState();
    if (outbox.includes(entry)) {
        const otherEntries = outbox.filter((other) => other !== entry);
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
