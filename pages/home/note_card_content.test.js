import { buildReadNote, buildWrittenNote } from '../../tests/support/sample_notes';
import { chooseTint, getCaption } from './note_card_content';

const reactionCounts = { smile: 2, needed: 1, same: 0 };

test.each([
    ['Lisbon, Portugal', {}],
    ['Somewhere', { placeLabel: null }],
    ['App’s collection', { source: 'bundled', placeLabel: null }],
    ['Flagged note', { isFlagged: true }],
])('getCaption returns "%s" for a read note with %j', (expectedLabel, fields) => {
    expect(getCaption(buildReadNote(fields)).label).toBe(expectedLabel);
});

test.each([
    ['Private', { visibility: 'private' }],
    ['Waiting to send', { status: 'queued' }],
    ['Being checked', { status: 'pending' }],
    ['Shared', { status: 'approved' }],
    ['3 reactions', { status: 'approved', reactionCounts }],
    ['Not shared', { status: 'rejected', reactionCounts }],
    ['Archive copy', { status: 'queued', isImported: true }],
])('getCaption returns "%s" for a written note with %j', (expectedLabel, fields) => {
    expect(getCaption(buildWrittenNote(fields)).label).toBe(expectedLabel);
});

test('chooseTint returns different tints for consecutive days', () => {
    const tints = ['peach', 'green', 'blue'];
    const dates = ['2026-12-30', '2026-12-31', '2027-01-01'];

    expect(new Set(dates.map((date) => chooseTint(date, tints)))).toEqual(new Set(tints));
});
