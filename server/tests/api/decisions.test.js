import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { HELD_TEXT, REJECTED_TEXT } from '../support/api_clients.js';
import { assertApiError } from '../support/assertions.js';
import { reportNextNote, shareNotes } from '../support/scenarios.js';
import { setUpTestFile } from '../support/test_api.js';

const { api, testDatabase } = await setUpTestFile();

const BANNED_UPLOAD_RESULT = { status: 'rejected', moderationReason: 'banned' };

async function createBannedWriter() {
    const writer = api.createClient();
    const noteId = await writer.shareNote();
    await api.admin.banWriterOf(noteId);
    return { writer, noteId };
}

test('a held note is delivered after a moderator approves it', async () => {
    const [writer, reader] = api.createClients(2);
    const noteId = await writer.shareNote({ text: HELD_TEXT });

    await api.admin.createDecision(noteId, 'approve').expect(204);

    assert.equal((await reader.receiveNote()).id, noteId);
});

for (const [decision, expectedOutcome] of [
    ['approve', { status: 'approved', moderationReason: null }],
    ['reject', { status: 'rejected', moderationReason: 'moderator' }],
]) {
    test(`the writer sees the decision to ${decision}`, async () => {
        const writer = api.createClient();
        const noteId = await writer.shareNote({ text: HELD_TEXT });

        await api.admin.createDecision(noteId, decision).expect(204);

        const { status, moderationReason } = await writer.readOwnNote(noteId);
        assert.deepEqual({ status, moderationReason }, expectedOutcome);
    });

    test(`the decision to ${decision} takes a reported note out of the queue`, async () => {
        const noteId = await api.createClient().shareNote();
        await reportNextNote(api, ['spam']);

        await api.admin.createDecision(noteId, decision).expect(204);

        assert.deepEqual(await api.admin.readQueueIds(), []);
    });
}

test('every decision is recorded', async () => {
    const noteId = await api.createClient().shareNote({ text: HELD_TEXT });

    await api.admin.createDecision(noteId, 'approve').expect(204);
    await api.admin.banWriterOf(noteId);

    const rows = await testDatabase.queryRows(
        'SELECT note_id, decision, ban_writer FROM decisions ORDER BY id',
    );
    assert.deepEqual(rows, [
        { note_id: noteId, decision: 'approve', ban_writer: false },
        { note_id: noteId, decision: 'reject', ban_writer: true },
    ]);
});

test("a rejection without a ban keeps the writer's other notes", async () => {
    const [writer, reader] = api.createClients(2);
    const [rejectedId, otherId] = await shareNotes([writer, writer]);

    await api.admin.createDecision(rejectedId, 'reject').expect(204);

    assert.equal((await reader.receiveNote()).id, otherId);
});

test("a ban withdraws the writer's approved and held notes", async () => {
    const [writer, reader] = api.createClients(2);
    const [noteId] = await shareNotes([writer, writer]);
    await writer.shareNote({ text: HELD_TEXT });

    await api.admin.banWriterOf(noteId);

    await reader.getNextNote().expect(204);
    assert.deepEqual(await api.admin.readQueueIds(), []);
});

test("a banned writer's new note is rejected", async () => {
    const { writer } = await createBannedWriter();

    await writer.createNote().expect(200, BANNED_UPLOAD_RESULT);
});

test('a banned writer still receives notes', async () => {
    await api.createClient().shareNote();
    const { writer } = await createBannedWriter();

    await writer.getNextNote().expect(200);
});

test('a banned writer can delete their data', async () => {
    const { writer } = await createBannedWriter();

    await writer.deleteWriter().expect(204);

    assert.deepEqual(await testDatabase.queryRows('SELECT id FROM writers'), []);
});

test('deleting a note does not prevent a ban for it', async () => {
    const writer = api.createClient();
    const noteId = await writer.shareNote();
    await writer.deleteNote(noteId).expect(204);

    await api.admin.banWriterOf(noteId);

    await writer.createNote().expect(200, BANNED_UPLOAD_RESULT);
});

test("approving a banned writer's note gets 409", async () => {
    const { noteId } = await createBannedWriter();

    assertApiError(await api.admin.createDecision(noteId, 'approve'), 409, 'note_not_approvable');
});

test('approving a deleted note gets 409', async () => {
    const writer = api.createClient();
    const noteId = await writer.shareNote({ text: HELD_TEXT });
    await writer.deleteNote(noteId).expect(204);

    assertApiError(await api.admin.createDecision(noteId, 'approve'), 409, 'note_not_approvable');
});

test('approving a note that was rejected on upload gets 409', async () => {
    const noteId = await api.createClient().shareNote({ text: REJECTED_TEXT });

    assertApiError(await api.admin.createDecision(noteId, 'approve'), 409, 'note_not_approvable');
});

test('an approval with banWriter gets 400', async () => {
    const noteId = await api.createClient().shareNote({ text: HELD_TEXT });

    const response = await api.admin.createDecision(noteId, 'approve', { banWriter: true });

    assertApiError(response, 400, 'invalid_request');
});

test('a decision on an unknown note gets 404', async () => {
    assertApiError(await api.admin.createDecision(randomUUID(), 'reject'), 404, 'note_not_found');
});
