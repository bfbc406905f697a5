import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HELD_TEXT, REJECTED_TEXT, SELF_HARM_TEXT } from '../support/api_clients.js';
import { assertApiError } from '../support/assertions.js';
import { setNoteAge } from '../support/database_state.js';
import { reportNextNote, shareNotes } from '../support/scenarios.js';
import { setUpTestFile } from '../support/test_api.js';

const { api, testDatabase } = await setUpTestFile();

const SECONDS_PER_DAY = 24 * 60 * 60;

async function readPagesOfIds(limit) {
    const pages = [];
    let cursor;
    do {
        const { notes, nextCursor } = await api.admin.readQueue({ limit, cursor });
        pages.push(notes.map((note) => note.id));
        cursor = nextCursor;
    } while (cursor !== null);
    return pages;
}

test('approved and rejected notes are not in the queue', async () => {
    const writer = api.createClient();
    await writer.shareNote();
    await writer.shareNote({ text: REJECTED_TEXT });

    await api.admin.getReviewQueue().expect(200, { notes: [], nextCursor: null });
});

test('a held note is listed with its text, reason and age, however old it is', async () => {
    const id = await api.createClient().shareNote({ text: HELD_TEXT, placeLabel: 'Portugal' });
    await setNoteAge(testDatabase, id, '400 days');

    const [{ ageSeconds, ...note }] = (await api.admin.readQueue()).notes;

    assert.equal(Math.round(ageSeconds / SECONDS_PER_DAY), 400);
    assert.deepEqual(note, {
        id,
        text: HELD_TEXT,
        placeLabel: 'Portugal',
        status: 'pending',
        moderationReason: 'second_person',
        reportReasons: [],
    });
});

test('a reported note is listed with the reasons of its unresolved reports', async () => {
    const noteId = await api.createClient().shareNote();
    await reportNextNote(api, ['other']);
    await api.admin.createDecision(noteId, 'approve').expect(204);
    await reportNextNote(api, ['spam', 'hurtful']);

    const [note] = (await api.admin.readQueue()).notes;

    assert.deepEqual(note.reportReasons, ['spam', 'hurtful']);
});

test('the order across pages is self-harm, then reported, then oldest', async () => {
    const writer = api.createClient();
    const heldIds = await shareNotes([writer, writer], { text: HELD_TEXT });
    const reportedId = await writer.shareNote();
    await reportNextNote(api, ['spam']);
    const selfHarmId = await writer.shareNote({ text: SELF_HARM_TEXT });

    const pages = await readPagesOfIds(2);

    assert.deepEqual(pages, [[selfHarmId, reportedId], heldIds]);
});

test('pages neither repeat nor skip notes that were created in the same microsecond', async () => {
    const noteIds = await shareNotes(api.createClients(5), { text: HELD_TEXT });
    await testDatabase.queryRows("UPDATE notes SET created_at = '2025-03-04T07:00:00.123457Z'");

    const pages = await readPagesOfIds(2);

    assert.deepEqual(pages.flat(), noteIds.toSorted());
});

test('a cursor stays valid after its note is decided', async () => {
    const [firstId, secondId] = await shareNotes(api.createClients(3), { text: HELD_TEXT });
    const { nextCursor } = await api.admin.readQueue({ limit: 1 });
    await api.admin.createDecision(firstId, 'approve').expect(204);

    const [note] = (await api.admin.readQueue({ limit: 1, cursor: nextCursor })).notes;

    assert.equal(note.id, secondId);
});

for (const query of ['limit=0', 'limit=201', 'limit=ten', 'cursor=abc', 'cursor=1_1_abc']) {
    test(`the query ${query} gets 400`, async () => {
        assertApiError(await api.admin.getReviewQueue(query), 400, 'invalid_request');
    });
}
