import bundledNotes from '../assets/content/bundled_notes.json';
import { addCalendarDays } from './calendar_date';
import { chooseBundledNote, getQuestion } from './gate_content';

const BUNDLED_IDS = bundledNotes.map((note) => note.id);

test('30 consecutive days have 30 different questions', () => {
    const questions = Array.from({ length: 30 }, (_, index) =>
        getQuestion(addCalendarDays('2027-12-20', index)),
    );

    expect(new Set(questions).size).toBe(30);
});

test('an unread bundled note comes before every read one', () => {
    expect(chooseBundledNote({ readIds: BUNDLED_IDS.slice(0, -1), flaggedIds: [] }).id).toBe(
        BUNDLED_IDS.at(-1),
    );
});

test('the least recently read bundled note comes first', () => {
    expect(chooseBundledNote({ readIds: [...BUNDLED_IDS].reverse(), flaggedIds: [] }).id).toBe(
        BUNDLED_IDS.at(-1),
    );
});

test('a flagged bundled note is skipped', () => {
    expect(chooseBundledNote({ readIds: [], flaggedIds: [BUNDLED_IDS[0]] }).id).toBe(
        BUNDLED_IDS[1],
    );
});

test('a gate still gets a note when every bundled note is flagged', () => {
    expect(bundledNotes).toContain(
        chooseBundledNote({ readIds: BUNDLED_IDS, flaggedIds: BUNDLED_IDS }),
    );
});
