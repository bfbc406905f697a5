import { NOTE_PREFIX } from './note_text';
import { normaliseSearchText } from './search_text';

const NORMALISED_PREFIX = normaliseSearchText(NOTE_PREFIX);

const searchTextByNote = new WeakMap();

/** Omits the prefix, which every note contains, and flagged text, which is hidden. */
function getSearchText(note) {
    let searchText = searchTextByNote.get(note);
    if (searchText === undefined) {
        const body = note.isFlagged ? '' : note.text.slice(NOTE_PREFIX.length);
        searchText = normaliseSearchText(`${body} ${note.placeLabel ?? ''}`);
        searchTextByNote.set(note, searchText);
    }
    return searchText;
}

/** Normalises notes as they load, so that the first keystroke does not have to. */
export function indexNotes(notes) {
    notes.forEach(getSearchText);
}

/** The notes of one kind whose text or place contains every word of `query`. */
export function filterNotes(notes, { kind, query = '', isFavouritesOnly = false }) {
    let matches = notes.filter(
        (note) => note.kind === kind && (note.isFavourite || !isFavouritesOnly),
    );
    const words = normaliseSearchText(query)
        .replace(NORMALISED_PREFIX, '')
        .split(' ')
        .filter(Boolean);
    for (const word of words) {
        matches = matches.filter((note) => getSearchText(note).includes(word));
    }
    return matches;
}
