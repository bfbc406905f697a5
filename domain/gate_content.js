import bundledNotes from '../assets/content/bundled_notes.json';
import questions from '../assets/content/questions.json';
import { getDayIndex } from './calendar_date';

function selectItemForDate(items, date) {
    return items[Math.abs(getDayIndex(date)) % items.length];
}

export function getQuestion(date) {
    return selectItemForDate(questions, date);
}

/** For the practice gate and the plain gate, which keep no record of what was read. */
export function getBundledNoteForDate(date) {
    return selectItemForDate(bundledNotes, date);
}

/**
 * The least recently read bundled note. Flagged notes return only when every note is flagged,
 * because a gate must always have a note.
 * @param {{ readIds: string[], flaggedIds: string[] }} history `readIds` is oldest first.
 */
export function chooseBundledNote({ readIds, flaggedIds }) {
    const unflaggedNotes = bundledNotes.filter((note) => !flaggedIds.includes(note.id));
    const candidates = unflaggedNotes.length > 0 ? unflaggedNotes : [...bundledNotes];
    return candidates.sort(
        (first, second) => readIds.indexOf(first.id) - readIds.indexOf(second.id),
    )[0];
}
