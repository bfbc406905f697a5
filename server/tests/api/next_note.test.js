import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startRecentFlagJob } from '../../src/recent_flag_job.js';
import { waitUntil } from '../support/assertions.js';
import { dumpAllRows, setNoteAge } from '../support/database_state.js';
import { createDeliveredNote, shareNotes } from '../support/scenarios.js';
import { setUpTestFile } from '../support/test_api.js';

const { api, testDatabase } = await setUpTestFile();

const CYCLE_ID = '2027-01-08-morning';

async function runRecentFlagJob() {
    const stopRecentFlagJob = startRecentFlagJob(api);
    await stopRecentFlagJob();
}

test('a reader gets 204 when there are no notes', async () => {
    await api.createClient().getNextNote().expect(204);
});

test('a writer does not receive their own note', async () => {
    const writer = api.createClient();
    await writer.shareNote();

    await writer.getNextNote().expect(204);
});

test('a reader does not receive the same note twice', async () => {
    const { reader } = await createDeliveredNote(api);

    await reader.getNextNote().expect(204);
});

test('the note with the fewest deliveries comes first', async () => {
    const { writer } = await createDeliveredNote(api);
    const undeliveredId = await writer.shareNote();

    const note = await api.createClient().receiveNote();

    assert.equal(note.id, undeliveredId);
});

test('among equally delivered notes the oldest comes first', async () => {
    const [, olderId] = await shareNotes(api.createClients(3));
    await setNoteAge(testDatabase, olderId, '29 days');
    await runRecentFlagJob();

    const note = await api.createClient().receiveNote();

    assert.equal(note.id, olderId);
});

test('a recent note comes before a less delivered note older than 30 days', async () => {
    const { writer, noteId: recentId } = await createDeliveredNote(api);
    await setNoteAge(testDatabase, await writer.shareNote(), '31 days');
    await runRecentFlagJob();

    const note = await api.createClient().receiveNote();

    assert.equal(note.id, recentId);
});

test('a note older than 30 days is delivered when no recent note is left', async () => {
    const { writer, reader } = await createDeliveredNote(api);
    const oldId = await writer.shareNote();
    await setNoteAge(testDatabase, oldId, '31 days');
    await runRecentFlagJob();

    const note = await reader.receiveNote();

    assert.equal(note.id, oldId);
});

test('the recent-flag job clears a backlog of several batches in one run', async (context) => {
    const writer = api.createClient();
    await writer.readStats();
    await testDatabase.queryRows(
        `INSERT INTO notes (id, writer_id, text, status, created_at)
        SELECT gen_random_uuid(), $1, 'text', 'approved', now() - interval '31 days'
        FROM generate_series(1, 2500)`,
        [writer.id],
    );

    context.after(startRecentFlagJob(api));

    await waitUntil(async () => {
        const recentNotes = await testDatabase.queryRows('SELECT FROM notes WHERE is_recent');
        return recentNotes.length === 0;
    });
});

test('a known Idempotency-Key returns the same note and records no delivery', async () => {
    await shareNotes(api.createClients(2));
    const reader = api.createClient();
    const note = await reader.receiveNote(CYCLE_ID);
    const rowsBefore = await dumpAllRows(testDatabase);

    await reader.getNextNote(CYCLE_ID).expect(200, note);

    assert.equal(await dumpAllRows(testDatabase), rowsBefore);
});

test('a new Idempotency-Key returns another note', async () => {
    const [, secondId] = await shareNotes(api.createClients(2));
    const reader = api.createClient();
    await reader.receiveNote(CYCLE_ID);

    const note = await reader.receiveNote('2027-01-09-morning');

    assert.equal(note.id, secondId);
});

test('an Idempotency-Key is specific to its reader', async () => {
    const [, secondId] = await shareNotes(api.createClients(2));
    await api.createClient().receiveNote(CYCLE_ID);

    const note = await api.createClient().receiveNote(CYCLE_ID);

    assert.equal(note.id, secondId);
});

test('an Idempotency-Key that got 204 can receive a note later', async () => {
    const [writer, reader] = api.createClients(2);
    await reader.getNextNote(CYCLE_ID).expect(204);

    await writer.shareNote();

    await reader.getNextNote(CYCLE_ID).expect(200);
});

test('a known Idempotency-Key gets 204 after its note is withdrawn', async () => {
    await shareNotes(api.createClients(2));
    const reader = api.createClient();
    const note = await reader.receiveNote(CYCLE_ID);

    await api.admin.createDecision(note.id, 'reject').expect(204);

    await reader.getNextNote(CYCLE_ID).expect(204);
});

test("a known Idempotency-Key gets 204 after the reader blocks its note's writer", async () => {
    const [writer, reader] = api.createClients(2);
    const noteId = await writer.shareNote();
    await reader.receiveNote(CYCLE_ID);

    await reader.createReport(noteId).expect(200);

    await reader.getNextNote(CYCLE_ID).expect(204);
});

test('a delivered note must not be cached', async () => {
    const [writer, reader] = api.createClients(2);
    await writer.shareNote();

    await reader.getNextNote().expect(200).expect('Cache-Control', 'no-store');
});

test('a HEAD request does not consume a note', async () => {
    const [writer, reader] = api.createClients(2);
    await writer.shareNote();

    await reader.agent.head('/notes/next').expect(405);

    await reader.getNextNote().expect(200);
});
