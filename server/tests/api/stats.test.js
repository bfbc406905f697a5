import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HELD_TEXT, REJECTED_TEXT } from '../support/api_clients.js';
import { setDeliveryTime } from '../support/database_state.js';
import { createDeliveredNote, shareNotes } from '../support/scenarios.js';
import { setUpTestFile } from '../support/test_api.js';

const { api, testDatabase, startCustomApi } = await setUpTestFile();

const WEEK_START = '2025-03-03T00:00:00+01:00';

async function readReachedCount(writer, weekStart = WEEK_START) {
    return (await writer.readStats({ weekStart })).reachedReaderCount;
}

test('a new writer has no notes and has reached nobody', async () => {
    await api.createClient().getNoteStats().expect(200, { reachedReaderCount: 0, notes: [] });
});

test('check 7: a reaction raises reachedReaderCount by 1', async () => {
    const { writer, reader, noteId } = await createDeliveredNote(api);
    assert.equal(await readReachedCount(writer), 0);

    await reader.setReaction(noteId, 'needed').expect(204);

    assert.equal(await readReachedCount(writer), 1);
});

test('check 7: a changed reaction does not raise reachedReaderCount', async () => {
    const { writer, reader, noteId } = await createDeliveredNote(api);
    await setDeliveryTime(testDatabase, noteId, '2025-03-04T07:00:00Z');
    await reader.setReaction(noteId, 'needed', '2025-03-04T07:01:00Z').expect(204);

    await reader.setReaction(noteId, 'smile', '2025-03-04T07:02:00Z').expect(204);

    assert.equal(await readReachedCount(writer), 1);
});

test("check 7: the same reader's reaction to a second note does not raise it", async () => {
    const { writer, reader, noteId } = await createDeliveredNote(api);
    await reader.setReaction(noteId, 'needed').expect(204);
    const secondId = await writer.shareNote();
    await reader.receiveNote();

    await reader.setReaction(secondId, 'needed').expect(204);

    assert.equal(await readReachedCount(writer), 1);
});

test('each reader counts toward reachedReaderCount and one reaction type', async () => {
    const writer = api.createClient();
    const noteId = await writer.shareNote();
    for (const reaction of ['smile', 'same', 'same']) {
        const reader = api.createClient();
        await reader.receiveNote();
        await reader.setReaction(noteId, reaction).expect(204);
    }

    const stats = await writer.readStats();

    assert.equal(stats.reachedReaderCount, 3);
    assert.deepEqual(stats.notes[0].reactionCounts, { smile: 1, needed: 0, same: 2 });
});

test("a reaction to another writer's note does not count", async () => {
    const { reader, noteId } = await createDeliveredNote(api);

    await reader.setReaction(noteId, 'needed').expect(204);

    assert.equal(await readReachedCount(reader), 0);
});

for (const [reactedAt, expectedCount] of [
    ['2025-03-02T22:59:59Z', 0],
    ['2025-03-02T23:00:00Z', 1],
]) {
    test(`a reaction at ${reactedAt} counts ${expectedCount} from ${WEEK_START}`, async () => {
        const { writer, reader, noteId } = await createDeliveredNote(api);
        await setDeliveryTime(testDatabase, noteId, '2025-03-02T07:00:00Z');

        await reader.setReaction(noteId, 'smile', reactedAt).expect(204);

        assert.equal(await readReachedCount(writer), expectedCount);
    });
}

test("a change does not move last week's reaction into the writer's new week", async () => {
    const { writer, reader, noteId } = await createDeliveredNote(api);
    await setDeliveryTime(testDatabase, noteId, '2025-03-02T07:00:00-08:00');
    await reader.setReaction(noteId, 'smile', '2025-03-02T07:01:00-08:00').expect(204);

    await reader.setReaction(noteId, 'same', '2025-03-02T21:00:00-08:00').expect(204);

    assert.equal(await readReachedCount(writer), 0);
});

test('a reactedAt in the future does not count in future weeks', async () => {
    const { writer, reader, noteId } = await createDeliveredNote(api);

    await reader.setReaction(noteId, 'smile', '2999-01-01T00:00:00Z').expect(204);

    assert.equal(await readReachedCount(writer, '2998-01-01T00:00:00Z'), 0);
});

test('a reactedAt before the delivery counts in the week of the delivery', async () => {
    const { writer, reader, noteId } = await createDeliveredNote(api);

    await reader.setReaction(noteId, 'smile', '1970-01-01T00:00:00Z').expect(204);

    assert.equal(await readReachedCount(writer), 1);
});

test('notes are listed newest first with their status and reason', async () => {
    const writer = api.createClient();
    const approvedId = await writer.shareNote();
    const heldId = await writer.shareNote({ text: HELD_TEXT });
    const rejectedId = await writer.shareNote({ text: REJECTED_TEXT });

    const { notes } = await writer.readStats();

    const reactionCounts = { smile: 0, needed: 0, same: 0 };
    assert.deepEqual(notes, [
        { id: rejectedId, status: 'rejected', moderationReason: 'handle', reactionCounts },
        { id: heldId, status: 'pending', moderationReason: 'second_person', reactionCounts },
        { id: approvedId, status: 'approved', moderationReason: null, reactionCounts },
    ]);
});

test('a note older than the newest 60 is listed only when noteId names it', async (context) => {
    const customApi = await startCustomApi(context, {
        environment: { NOTES_PER_WRITER_PER_DAY: '61' },
    });
    const writer = customApi.createClient();
    const [oldestId, ...newerIds] = await shareNotes(Array(61).fill(writer));

    const { notes } = await writer.readStats();

    assert.deepEqual(
        notes.map((note) => note.id),
        newerIds.toReversed(),
    );
    assert.equal((await writer.readOwnNote(oldestId)).id, oldestId);
});

test("noteId of another writer's note lists nothing", async () => {
    const { reader, noteId } = await createDeliveredNote(api);

    const { notes } = await reader.readStats({ noteId });

    assert.deepEqual(notes, []);
});
