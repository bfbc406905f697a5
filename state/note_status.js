import { findNote, updateNote } from './history';
import { updateProfile } from './persistence';

/** Stores what the server says about an own note, and offers support when it first says self-harm. */
export async function applyServerStatus(context, noteId, serverStatus) {
    const note = findNote(context, noteId);
    if (
        note &&
        serverStatus.moderationReason === 'self_harm' &&
        note.moderationReason !== 'self_harm'
    ) {
        await updateProfile(context, { isSupportOffered: true });
    }
    await updateNote(context, noteId, serverStatus);
}
