import assert from 'node:assert/strict';
import { moderateNote } from '../../src/moderation/moderate_note.js';

// Each function takes the part of a note that follows the fixed prefix.
function assertResult(noteBody, expectedResult) {
    assert.deepEqual(moderateNote(`I'm grateful for ${noteBody}`), expectedResult);
}

export function assertApproved(noteBody) {
    assertResult(noteBody, { decision: 'approve', reason: null });
}

export function assertHeld(noteBody, reason) {
    assertResult(noteBody, { decision: 'hold', reason });
}

export function assertRejected(noteBody, reason) {
    assertResult(noteBody, { decision: 'reject', reason });
}
