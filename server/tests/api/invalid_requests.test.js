import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { APPROVED_TEXT } from '../support/api_clients.js';
import { assertApiError } from '../support/assertions.js';
import { dumpAllRows } from '../support/database_state.js';
import { setUpTestFile } from '../support/test_api.js';

const { api, testDatabase } = await setUpTestFile();

const NOTE_ID = randomUUID();
const NOTE_JSON = JSON.stringify({ id: NOTE_ID, text: APPROVED_TEXT });

function postRawNote(client, body, headers = {}) {
    return client.agent
        .post('/notes')
        .set({ 'Content-Type': 'application/json', ...headers })
        .serialize((rawBody) => rawBody)
        .send(body);
}

function defineErrorTests(status, code, requestsByDescription) {
    for (const [description, sendRequest] of Object.entries(requestsByDescription)) {
        test(`${description} gets ${status} ${code} and changes nothing`, async () => {
            const rowsBefore = await dumpAllRows(testDatabase);

            const response = await sendRequest(api.createClient());

            assertApiError(response, status, code);
            assert.equal(await dumpAllRows(testDatabase), rowsBefore);
        });
    }
}

defineErrorTests(400, 'malformed_json', {
    'truncated JSON': (client) => postRawNote(client, NOTE_JSON.slice(0, -1)),
    'a JSON null': (client) => postRawNote(client, 'null'),
    'an unescaped NUL byte': (client) => postRawNote(client, NOTE_JSON.replace('quiet', '\0')),
});

defineErrorTests(400, 'invalid_request', {
    'an empty body': (client) => postRawNote(client, ''),
    'a JSON array': (client) => postRawNote(client, '[]'),
    'a corrupt gzip body': (client) =>
        postRawNote(client, NOTE_JSON, { 'Content-Encoding': 'gzip' }),
    'text with a NUL': (client) => client.createNote({ text: `${APPROVED_TEXT}\0` }),
    'text with a lone surrogate': (client) => client.createNote({ text: `${APPROVED_TEXT}\ud83c` }),
    'text that is a number': (client) => client.createNote({ text: 42 }),
    'a note without text': (client) => client.createNote({ text: undefined }),
    'a place label with a NUL': (client) => client.createNote({ placeLabel: 'Portugal\0' }),
    'a note that sets its own status': (client) => client.createNote({ status: 'approved' }),
    'a note id that is not a UUID': (client) => client.createNote({ id: 'n_81' }),
    'a note id with a URN prefix': (client) => client.createNote({ id: `urn:uuid:${NOTE_ID}` }),
    'a path id with a NUL': (client) => client.deleteNote('%00'),
    'an Idempotency-Key with a space': (client) => client.getNextNote(`replacement ${NOTE_ID}`),
    'an Idempotency-Key of 129 characters': (client) => client.getNextNote('k'.repeat(129)),
    'an unknown reaction': (client) => client.setReaction(NOTE_ID, 'angry'),
    'reactedAt without an offset': (client) =>
        client.setReaction(NOTE_ID, 'smile', '2027-01-08T07:00:00'),
    'reactedAt in a leap second': (client) =>
        client.setReaction(NOTE_ID, 'smile', '2016-12-31T23:59:60Z'),
    'an unknown report reason': (client) => client.createReport(NOTE_ID, { reason: 'boring' }),
    'a missing weekStart': (client) => client.getNoteStats({ weekStart: undefined }),
    'weekStart on 31 February': (client) =>
        client.getNoteStats({ weekStart: '2027-02-31T00:00:00Z' }),
    'a repeated noteId': (client) => client.getNoteStats({ noteId: [NOTE_ID, NOTE_ID] }),
});

defineErrorTests(400, 'invalid_note_text', {
    'invalid text from an unknown writer': (client) => client.createNote({ text: 'Hello' }),
});

defineErrorTests(404, 'route_not_found', {
    'an unknown path': (client) => client.agent.get('/writers'),
});

defineErrorTests(405, 'method_not_allowed', {
    'an unsupported method': (client) => client.agent.put('/notes'),
});

defineErrorTests(413, 'body_too_large', {
    'a body of 8,193 bytes': (client) => postRawNote(client, NOTE_JSON.padEnd(8193)),
    'a body that inflates to over 8 KB': (client) =>
        postRawNote(client, gzipSync(NOTE_JSON.padEnd(100_000)), { 'Content-Encoding': 'gzip' }),
});

defineErrorTests(415, 'unsupported_media_type', {
    'a plain text body': (client) =>
        postRawNote(client, NOTE_JSON, { 'Content-Type': 'text/plain' }),
    'a Latin-1 body': (client) =>
        postRawNote(client, NOTE_JSON, { 'Content-Type': 'application/json; charset=latin1' }),
});

test('a body of exactly 8 KB is accepted', async () => {
    await postRawNote(api.createClient(), NOTE_JSON.padEnd(8192)).expect(200);
});

test('a validation error names the parameter', async () => {
    const response = await api.createClient().createReport(NOTE_ID, { reason: 'boring' });

    assert.match(response.body.message, /body\/reason/);
});

test('the error for malformed JSON does not quote the body', async () => {
    const response = await postRawNote(api.createClient(), '{"text": grateful}');

    assert.doesNotMatch(response.body.message, /grateful/);
});
