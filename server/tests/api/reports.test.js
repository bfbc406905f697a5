import assert from 'node:assert/strict';
import { test } from 'node:test';
import { APPROVED_TEXT } from '../support/api_clients.js';
import { dumpAllRows } from '../support/database_state.js';
import { createDeliveredNote, reportNextNote, shareNotes } from '../support/scenarios.js';
import { setUpTestFile } from '../support/test_api.js';

const { api, testDatabase } = await setUpTestFile();

test('check 6: a report returns a replacement by another writer', async () => {
    const { writer, reader, noteId } = await createDeliveredNote(api);
    await writer.shareNote();
    const id = await api.createClient().shareNote({ placeLabel: 'Portugal' });

    await reader
        .createReport(noteId)
        .expect(200, { replacement: { id, text: APPROVED_TEXT, placeLabel: 'Portugal' } });
});

test('check 6: the reader never receives another note by the reported writer', async () => {
    const { writer, reader, noteId } = await createDeliveredNote(api);
    await shareNotes(Array(4).fill(writer));
    await reader.createReport(noteId).expect(200, { replacement: null });
    await shareNotes(Array(4).fill(writer));
    const otherIds = await shareNotes(api.createClients(8));

    for (const expectedId of otherIds) {
        assert.equal((await reader.receiveNote()).id, expectedId);
    }
    await reader.getNextNote().expect(204);
});

test("a blocked writer still receives the reporter's notes", async () => {
    const { writer, reader, noteId } = await createDeliveredNote(api);
    await reader.createReport(noteId).expect(200);

    await reader.shareNote();

    await writer.getNextNote().expect(200);
});

test('includeReplacement false consumes no note', async () => {
    const { reader, noteId } = await createDeliveredNote(api);
    const otherId = await api.createClient().shareNote();

    await reader
        .createReport(noteId, { includeReplacement: false })
        .expect(200, { replacement: null });

    assert.equal((await reader.receiveNote()).id, otherId);
});

test('a replayed report returns the same replacement and changes nothing', async () => {
    const { reader, noteId } = await createDeliveredNote(api);
    await shareNotes(api.createClients(2));
    const { body } = await reader.createReport(noteId).expect(200);
    const rowsBefore = await dumpAllRows(testDatabase);

    await reader.createReport(noteId.toUpperCase(), { reason: 'spam' }).expect(200, body);

    assert.equal(await dumpAllRows(testDatabase), rowsBefore);
});

test('a replayed report omits a replacement that the reader has since reported', async () => {
    const { reader, noteId } = await createDeliveredNote(api);
    await shareNotes(api.createClients(3));
    const { body } = await reader.createReport(noteId).expect(200);
    await reader.createReport(body.replacement.id).expect(200);

    await reader.createReport(noteId).expect(200, { replacement: null });
});

test('a note with two reports is still delivered', async () => {
    await api.createClient().shareNote();

    await reportNextNote(api, ['hurtful', 'spam']);

    await api.createClient().getNextNote().expect(200);
});

test('a note with three reports returns to pending and is not delivered', async () => {
    const writer = api.createClient();
    const noteId = await writer.shareNote();

    await reportNextNote(api, ['hurtful', 'personal_info', 'other']);

    const { status, moderationReason } = await writer.readOwnNote(noteId);
    assert.deepEqual([status, moderationReason], ['pending', 'reported']);
    await api.createClient().getNextNote().expect(204);
});

test('three reports by one reader count as one', async () => {
    const { reader, noteId } = await createDeliveredNote(api);

    for (const reason of ['hurtful', 'spam', 'other']) {
        await reader.createReport(noteId, { reason }).expect(200);
    }

    await api.createClient().getNextNote().expect(200);
});

test('resolved reports do not count toward the three', async () => {
    const noteId = await api.createClient().shareNote();
    await reportNextNote(api, ['spam', 'spam', 'spam']);
    await api.admin.createDecision(noteId, 'approve').expect(204);

    await reportNextNote(api, ['spam', 'spam']);

    await api.createClient().getNextNote().expect(200);
});

test('late reports do not return a rejected note to pending', async () => {
    const [writer, ...readers] = api.createClients(4);
    const noteId = await writer.shareNote();
    await Promise.all(readers.map((reader) => reader.receiveNote()));
    await api.admin.createDecision(noteId, 'reject').expect(204);

    await Promise.all(readers.map((reader) => reader.createReport(noteId).expect(200)));

    assert.equal((await writer.readOwnNote(noteId)).status, 'rejected');
});

test('a report of a deleted note still blocks its writer', async () => {
    const { writer, reader, noteId } = await createDeliveredNote(api);
    await writer.deleteNote(noteId).expect(204);

    await reader.createReport(noteId).expect(200);

    await writer.shareNote();
    await reader.getNextNote().expect(204);
});
