import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { HELD_TEXT } from '../support/api_clients.js';
import { dumpAllRows } from '../support/database_state.js';
import { createDeliveredNote, reportNextNote } from '../support/scenarios.js';
import { setUpTestFile } from '../support/test_api.js';

const { api, testDatabase } = await setUpTestFile();

const DELETED_UPLOAD_RESULT = { status: 'rejected', moderationReason: null };

async function createDeletedNote(noteFields) {
    const writer = api.createClient();
    const noteId = await writer.shareNote(noteFields);
    await writer.deleteNote(noteId).expect(204);
    return { writer, noteId };
}

test('deleting a note erases its text and place label', async () => {
    await createDeletedNote({ placeLabel: 'Portugal' });

    assert.doesNotMatch(await dumpAllRows(testDatabase), /grateful|Portugal/);
});

test('a deleted note is not delivered', async () => {
    await createDeletedNote();

    await api.createClient().getNextNote().expect(204);
});

test('a deleted note is not listed in the statistics', async () => {
    const { writer } = await createDeletedNote();

    assert.deepEqual((await writer.readStats()).notes, []);
});

test('a deleted note leaves the review queue', async () => {
    await createDeletedNote({ text: HELD_TEXT });

    assert.deepEqual(await api.admin.readQueueIds(), []);
});

test('deleting a note again succeeds', async () => {
    const { writer, noteId } = await createDeletedNote();

    await writer.deleteNote(noteId).expect(204);
});

test('a replayed upload does not restore a deleted note', async () => {
    const { writer, noteId } = await createDeletedNote();

    await writer.createNote({ id: noteId }).expect(200, DELETED_UPLOAD_RESULT);

    await api.createClient().getNextNote().expect(204);
});

test('an upload that arrives after its deletion is not published', async () => {
    const [writer, reader] = api.createClients(2);
    const noteId = randomUUID();
    await writer.deleteNote(noteId).expect(204);

    await writer.createNote({ id: noteId }).expect(200, DELETED_UPLOAD_RESULT);

    await reader.getNextNote().expect(204);
});

test('DELETE /me removes every row that refers to the writer or their notes', async () => {
    const { writer, reader, noteId } = await createDeliveredNote(api);
    await reader.setReaction(noteId, 'smile').expect(204);
    await reader.createReport(noteId).expect(200);
    await api.admin.createDecision(noteId, 'approve').expect(204);
    const otherId = await reader.shareNote();
    await writer.receiveNote();
    await writer.createReport(otherId).expect(200);

    await writer.deleteWriter().expect(204);

    assert.doesNotMatch(await dumpAllRows(testDatabase), new RegExp(`${writer.id}|${noteId}`));
});

test('DELETE /me by a reader keeps the notes that they read', async () => {
    const { reader, noteId } = await createDeliveredNote(api);

    await reader.deleteWriter().expect(204);

    assert.equal((await api.createClient().receiveNote()).id, noteId);
});

test('DELETE /me from an unknown writer succeeds and leaves no row', async () => {
    await api.createClient().deleteWriter().expect(204);

    assert.deepEqual(await testDatabase.queryRows('SELECT id FROM writers'), []);
});

test('DELETE /me by the only reporter takes the note out of the review queue', async () => {
    await api.createClient().shareNote();
    const [reporter] = await reportNextNote(api, ['spam']);

    await reporter.deleteWriter().expect(204);

    assert.deepEqual(await api.admin.readQueueIds(), []);
});

test('a withdrawn note still awaits review after its reporters delete their data', async () => {
    const noteId = await api.createClient().shareNote();
    const reporters = await reportNextNote(api, ['spam', 'spam', 'spam']);

    await Promise.all(reporters.map((reporter) => reporter.deleteWriter().expect(204)));

    assert.deepEqual(await api.admin.readQueueIds(), [noteId]);
    await api.createClient().getNextNote().expect(204);
});
