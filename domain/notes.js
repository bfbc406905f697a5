import { toCalendarDate } from './calendar_date';

export const REACTIONS = ['smile', 'needed', 'same'];

/**
 * A history entry for a note that the user reads. Its id includes the date, because the same
 * source note can be read again on another day.
 * @param {'server' | 'bundled'} source
 */
export function createReadNote({ id: sourceId, text, placeLabel = null }, source, now) {
    const date = toCalendarDate(now);
    return {
        kind: 'read',
        id: `${date}-${sourceId}`,
        source,
        sourceId,
        text,
        placeLabel,
        date,
        createdAt: now.toISOString(),
        reaction: null,
        isFlagged: false,
        isFavourite: false,
        isImported: false,
    };
}

/** `date` is the night cycle's date, which is the previous day after midnight. */
export function createWrittenNote({ id, text, question, visibility, placeLabel, date }, now) {
    return {
        kind: 'written',
        id,
        text,
        question,
        visibility,
        placeLabel,
        date,
        createdAt: now.toISOString(),
        status: visibility === 'shared' ? 'queued' : 'local',
        moderationReason: null,
        reactionCounts: { smile: 0, needed: 0, same: 0 },
        isFavourite: false,
        isImported: false,
    };
}

export function isPrivateNote(note) {
    return note.visibility === 'private';
}

/** Private, bundled and imported notes never cause a request. */
export function isSyncedNote(note) {
    return !note.isImported && (note.source === 'server' || note.visibility === 'shared');
}

/** A first reaction can be given at any time, and changed until the day of reading ends. */
export function canReactToNote(note, today) {
    return !note.isFlagged && !note.isImported && (note.reaction === null || note.date === today);
}

export function countReactions(note) {
    return REACTIONS.reduce((total, reaction) => total + note.reactionCounts[reaction], 0);
}

function compareNewestFirst(first, second) {
    const field = first.date === second.date ? 'createdAt' : 'date';
    if (first[field] === second[field]) {
        return 0;
    }
    return first[field] > second[field] ? -1 : 1;
}

/** The candidates whose ids are not in `notes`, each id once. */
export function findNewNotes(notes, candidates) {
    const candidatesById = new Map(candidates.map((note) => [note.id, note]));
    notes.forEach((note) => candidatesById.delete(note.id));
    return [...candidatesById.values()];
}

/** Merges by id, newest first. For an id in both lists, it keeps the note from `notes`. */
export function mergeNotes(notes, candidates) {
    return notes.concat(findNewNotes(notes, candidates)).sort(compareNewestFirst);
}
