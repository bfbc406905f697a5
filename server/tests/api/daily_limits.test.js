import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { assertApiError } from '../support/assertions.js';
import { dumpAllRows, setDeliveryTime, setNoteAge } from '../support/database_state.js';
import { shareNotes } from '../support/scenarios.js';
import { setUpTestFile } from '../support/test_api.js';

const { api, testDatabase } = await setUpTestFile();

const DAILY_LIMIT = 10;
const SECONDS_PER_HOUR = 60 * 60;

function getTimeHoursAgo(hourCount) {
    return new Date(Date.now() - hourCount * SECONDS_PER_HOUR * 1000);
}

function getRetryAfterHours(response) {
    return Math.round(response.headers['retry-after'] / SECONDS_PER_HOUR);
}

async function createWriterAtLimit() {
    const writer = api.createClient();
    return { writer, noteIds: await shareNotes(Array(DAILY_LIMIT).fill(writer)) };
}

/** The reader has received all notes but one, each with the note's id as the Idempotency-Key. */
async function createReaderAtLimit() {
    const reader = api.createClient();
    const { noteIds } = await createWriterAtLimit();
    for (const noteId of noteIds) {
        await reader.receiveNote(noteId);
    }
    await api.createClient().shareNote();
    return { reader, noteIds };
}

test('the 11th note in 24 hours gets 429 until the oldest of the 10 expires', async () => {
    const { writer, noteIds } = await createWriterAtLimit();
    await setNoteAge(testDatabase, noteIds[0], '19 hours');

    const response = await writer.createNote();

    assertApiError(response, 429, 'note_limit_reached');
    assert.equal(getRetryAfterHours(response), 5);
});

test('a queued note that got 429 is accepted once the limit admits it', async () => {
    const { writer, noteIds } = await createWriterAtLimit();
    const id = randomUUID();
    await writer.createNote({ id }).expect(429);

    await setNoteAge(testDatabase, noteIds[0], '24 hours');

    await writer.createNote({ id }).expect(200, { status: 'pending', moderationReason: null });
});

test('a replayed upload succeeds at the note limit', async () => {
    const { writer, noteIds } = await createWriterAtLimit();

    await writer.createNote({ id: noteIds.at(-1) }).expect(200);
});

test('a deleted note still counts toward the note limit', async () => {
    const { writer, noteIds } = await createWriterAtLimit();

    await writer.deleteNote(noteIds[0]).expect(204);

    await writer.createNote().expect(429);
});

test('deleting an unknown id at the note limit stores no tombstone', async () => {
    const { writer } = await createWriterAtLimit();
    const rowsBefore = await dumpAllRows(testDatabase);

    await writer.deleteNote(randomUUID()).expect(204);

    assert.equal(await dumpAllRows(testDatabase), rowsBefore);
});

test("one writer's note limit does not affect another writer", async () => {
    await createWriterAtLimit();

    await api.createClient().createNote().expect(200);
});

test('the 11th delivery in 24 hours gets 429 until the oldest of the 10 expires', async () => {
    const { reader, noteIds } = await createReaderAtLimit();
    await setDeliveryTime(testDatabase, noteIds[0], getTimeHoursAgo(19));

    const response = await reader.getNextNote();

    assertApiError(response, 429, 'delivery_limit_reached');
    assert.equal(getRetryAfterHours(response), 5);
});

test('a delivery older than 24 hours does not count toward the limit', async () => {
    const { reader, noteIds } = await createReaderAtLimit();

    await setDeliveryTime(testDatabase, noteIds[0], getTimeHoursAgo(25));

    await reader.getNextNote().expect(200);
});

test('a known Idempotency-Key succeeds at the delivery limit', async () => {
    const { reader, noteIds } = await createReaderAtLimit();

    await reader.getNextNote(noteIds[0]).expect(200);
});

test('a report at the delivery limit is stored and has no replacement', async () => {
    const { reader, noteIds } = await createReaderAtLimit();

    await reader.createReport(noteIds[0]).expect(200, { replacement: null });

    assert.deepEqual(await api.admin.readQueueIds(), [noteIds[0]]);
});
