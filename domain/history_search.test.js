import { buildReadNote, buildWrittenNote } from '../tests/support/sample_notes';
import { filterNotes } from './history_search';

const CAFE_NOTE = buildReadNote({
    id: 'cafe',
    text: "I'm grateful for my mother’s café",
    placeLabel: 'São Paulo, Brazil',
});

test.each(['CAFE', "mother's", '  cafe   mother ', 'sao paulo', 'I’m grateful for my mother'])(
    'the query "%s" finds the note',
    (query) => {
        expect(filterNotes([CAFE_NOTE, buildReadNote()], { kind: 'read', query })).toEqual([
            CAFE_NOTE,
        ]);
    },
);

test('a query is not a regular expression', () => {
    expect(filterNotes([CAFE_NOTE], { kind: 'read', query: '.*' })).toEqual([]);
});

test('the text of a flagged note is not searched', () => {
    expect(
        filterNotes([{ ...CAFE_NOTE, isFlagged: true }], { kind: 'read', query: 'cafe' }),
    ).toEqual([]);
});

test('notes of the other kind are left out', () => {
    expect(filterNotes([CAFE_NOTE, buildWrittenNote()], { kind: 'read' })).toEqual([CAFE_NOTE]);
});

test('the favourites filter keeps only favourites', () => {
    const favourite = buildReadNote({ isFavourite: true });

    expect(filterNotes([CAFE_NOTE, favourite], { kind: 'read', isFavouritesOnly: true })).toEqual([
        favourite,
    ]);
});
