import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertApiError } from '../support/assertions.js';
import { setDeliveryTime } from '../support/database_state.js';
import { createDeliveredNote } from '../support/scenarios.js';
import { setUpTestFile } from '../support/test_api.js';

const { api, testDatabase } = await setUpTestFile();

/** The reader received the note at `deliveredAt` and reacted with "smile" at once. */
async function createSmileReaction(deliveredAt) {
    const delivery = await createDeliveredNote(api);
    await setDeliveryTime(testDatabase, delivery.noteId, deliveredAt);
    await delivery.reader.setReaction(delivery.noteId, 'smile', deliveredAt).expect(204);
    return delivery;
}

test('a changed reaction replaces the first one', async () => {
    const { writer, reader, noteId } = await createSmileReaction('2025-03-04T07:00:00Z');

    await reader.setReaction(noteId, 'same', '2025-03-04T23:59:59.999Z').expect(204);

    const { reactionCounts } = await writer.readOwnNote(noteId);
    assert.deepEqual(reactionCounts, { smile: 0, needed: 0, same: 1 });
});

test('a change on the next day gets 409 and keeps the first reaction', async () => {
    const { writer, reader, noteId } = await createSmileReaction('2025-03-04T07:00:00Z');

    const response = await reader.setReaction(noteId, 'same', '2025-03-05T00:00:00Z');

    assertApiError(response, 409, 'reaction_locked');
    const { reactionCounts } = await writer.readOwnNote(noteId);
    assert.deepEqual(reactionCounts, { smile: 1, needed: 0, same: 0 });
});

test("a change after midnight in UTC is accepted within the reader's day", async () => {
    const { reader, noteId } = await createSmileReaction('2025-03-04T07:00:00-08:00');

    await reader.setReaction(noteId, 'same', '2025-03-04T22:00:00-08:00').expect(204);
});

test("a change before midnight in UTC gets 409 after the reader's day", async () => {
    const { reader, noteId } = await createSmileReaction('2025-03-04T07:00:00+05:30');

    await reader.setReaction(noteId, 'same', '2025-03-05T00:10:00+05:30').expect(409);
});

test('reactedAt defaults to the current time', async () => {
    const { reader, noteId } = await createSmileReaction('2025-03-04T07:00:00Z');

    await reader.setReaction(noteId, 'same').expect(409);
});

test('a repeat of the stored reaction is accepted after the day of delivery', async () => {
    const { reader, noteId } = await createSmileReaction('2025-03-04T07:00:00Z');

    await reader.setReaction(noteId, 'smile', '2025-03-09T07:00:00Z').expect(204);
});

test('a first reaction is accepted after the day of delivery', async () => {
    const { reader, noteId } = await createDeliveredNote(api);
    await setDeliveryTime(testDatabase, noteId, '2025-03-04T07:00:00Z');

    await reader.setReaction(noteId, 'needed', '2025-03-09T07:00:00Z').expect(204);
});

test('a reaction is accepted after the writer deleted the note', async () => {
    const { writer, reader, noteId } = await createDeliveredNote(api);
    await writer.deleteNote(noteId).expect(204);

    await reader.setReaction(noteId, 'needed').expect(204);
});
