import { buildReadNote, buildWrittenNote } from '../tests/support/sample_notes';
import { findLookingBack } from './looking_back';

const TODAY = '2027-01-08';
const MONTH_OLD_NOTE = buildWrittenNote({ date: '2026-12-08' });

test('an own note from a month ago is shown', () => {
    expect(findLookingBack([MONTH_OLD_NOTE], TODAY)).toEqual({
        period: 'month',
        note: MONTH_OLD_NOTE,
    });
});

test('a year ago is preferred to a month ago', () => {
    expect(
        findLookingBack([MONTH_OLD_NOTE, buildWrittenNote({ date: '2026-01-08' })], TODAY).period,
    ).toBe('year');
});

test('nothing is shown on the following day', () => {
    expect(findLookingBack([buildWrittenNote({ date: '2026-12-09' })], '2027-01-09')).toBeNull();
});

test.each([
    ['a read note', buildReadNote({ date: '2026-12-08' })],
    ['a rejected note', { ...MONTH_OLD_NOTE, status: 'rejected' }],
    ['a note held for self-harm', { ...MONTH_OLD_NOTE, moderationReason: 'self_harm' }],
])('%s is not shown', (description, note) => {
    expect(findLookingBack([note], TODAY)).toBeNull();
});
