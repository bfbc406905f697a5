import assert from 'node:assert/strict';
import { createHash, randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { generateSecret, HELD_TEXT } from '../support/api_clients.js';
import { assertApiError } from '../support/assertions.js';
import { dumpAllRows } from '../support/database_state.js';
import { createDeliveredNote } from '../support/scenarios.js';
import { setUpTestFile } from '../support/test_api.js';

const { api, testDatabase, startCustomApi } = await setUpTestFile();

const CLIENT_REQUESTS = {
    'POST /notes': (client, noteId) => client.createNote({ id: noteId }),
    'GET /notes/next': (client) => client.getNextNote(),
    'GET /notes/mine/stats': (client) => client.getNoteStats(),
    'DELETE /notes/:id': (client, noteId) => client.deleteNote(noteId),
    'POST /deliveries/:noteId/reaction': (client, noteId) => client.setReaction(noteId, 'smile'),
    'POST /reports': (client, noteId) => client.createReport(noteId),
    'DELETE /me': (client) => client.deleteWriter(),
};

const FOREIGN_ID_ERRORS = {
    'POST /notes': [409, 'note_id_conflict'],
    'DELETE /notes/:id': [404, 'note_not_found'],
    'POST /deliveries/:noteId/reaction': [404, 'delivery_not_found'],
    'POST /reports': [404, 'delivery_not_found'],
};

const MALFORMED_CREDENTIALS = {
    'no credentials': {},
    'no secret': { 'X-Writer-Id': randomUUID() },
    'an id that is not a UUID': { 'X-Writer-Id': 'writer-1', 'X-Writer-Secret': generateSecret() },
    'a short secret': { 'X-Writer-Id': randomUUID(), 'X-Writer-Secret': 'a'.repeat(63) },
    'a non-hexadecimal secret': { 'X-Writer-Id': randomUUID(), 'X-Writer-Secret': 'z'.repeat(64) },
};

test("the first request registers the writer with the secret's SHA-256", async () => {
    const writer = api.createClient();

    await writer.getNextNote().expect(204);

    assert.deepEqual(await testDatabase.queryRows('SELECT id, secret_hash FROM writers'), [
        { id: writer.id, secret_hash: createHash('sha256').update(writer.secret).digest() },
    ]);
});

for (const [route, sendRequest] of Object.entries(CLIENT_REQUESTS)) {
    test(`${route} with a wrong secret gets 401 and changes nothing`, async () => {
        const { reader, noteId } = await createDeliveredNote(api);
        const rowsBefore = await dumpAllRows(testDatabase);

        const response = await sendRequest(api.createClient({ id: reader.id }), noteId);

        assertApiError(response, 401, 'invalid_credentials');
        assert.equal(await dumpAllRows(testDatabase), rowsBefore);
    });
}

for (const [route, [status, code]] of Object.entries(FOREIGN_ID_ERRORS)) {
    test(`${route} with other people's note id gets ${status} and changes nothing`, async () => {
        const stranger = api.createClient();
        await stranger.readStats();
        const { noteId } = await createDeliveredNote(api);
        const rowsBefore = await dumpAllRows(testDatabase);

        const response = await CLIENT_REQUESTS[route](stranger, noteId);

        assertApiError(response, status, code);
        assert.equal(await dumpAllRows(testDatabase), rowsBefore);
    });
}

for (const [description, headers] of Object.entries(MALFORMED_CREDENTIALS)) {
    test(`a request with ${description} gets 401`, async () => {
        const response = await api.anonymousAgent.get('/notes/next').set(headers);

        assertApiError(response, 401, 'invalid_credentials');
    });
}

test('no response to a client contains a writer id', async () => {
    const { writer, reader, noteId } = await createDeliveredNote(api);
    await writer.shareNote();

    for (const sendRequest of Object.values(CLIENT_REQUESTS)) {
        const { headers, text } = await sendRequest(reader, noteId);

        assert.doesNotMatch(
            JSON.stringify(headers) + text,
            new RegExp(`${writer.id}|${reader.id}`),
        );
    }
});

for (const path of ['/admin/queue', '/ADMIN/queue', '/admin/queue/']) {
    test(`GET ${path} with writer credentials gets 401`, async () => {
        assertApiError(await api.createClient().agent.get(path), 401, 'invalid_admin_token');
    });
}

test('a decision with a wrong admin token gets 401 and changes nothing', async () => {
    const noteId = await api.createClient().shareNote({ text: HELD_TEXT });

    const response = await api.anonymousAgent
        .post(`/admin/notes/${noteId}/decision`)
        .set('Authorization', `Bearer ${generateSecret()}`)
        .send({ decision: 'approve' });

    assertApiError(response, 401, 'invalid_admin_token');
    assert.deepEqual(await api.admin.readQueueIds(), [noteId]);
});

test('the admin routes get 404 when ADMIN_TOKEN is unset', async (context) => {
    const customApi = await startCustomApi(context, { environment: { ADMIN_TOKEN: undefined } });

    assertApiError(await customApi.admin.getReviewQueue(), 404, 'route_not_found');
});
