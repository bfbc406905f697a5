import { createReadNote, createWrittenNote } from '../../domain/notes';

export function buildReadNote(overrides) {
    const sourceNote = {
        id: 'source-1',
        text: "I'm grateful for the quiet train ride",
        placeLabel: 'Lisbon, Portugal',
    };
    return { ...createReadNote(sourceNote, 'server', new Date('2027-01-07T07:05')), ...overrides };
}

export function buildWrittenNote({ visibility = 'shared', ...overrides } = {}) {
    const fields = {
        id: 'written-1',
        text: "I'm grateful for warm soup",
        question: 'What warmed you today?',
        visibility,
        placeLabel: null,
        date: '2027-01-07',
    };
    return { ...createWrittenNote(fields, new Date('2027-01-07T21:40')), ...overrides };
}
