import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { assertApiError, countByStatus } from '../support/assertions.js';
import { holdLocks } from '../support/database_state.js';
import { createDeliveredNote, shareNotes, startRequest } from '../support/scenarios.js';
import { setUpTestFile } from '../support/test_api.js';

const { api, testDatabase } = await setUpTestFile();

function sendInParallel(requestCount, sendRequest) {
    return Promise.all(Array.from({ length: requestCount }, () => sendRequest()));
}

function countDistinctNotes(responses) {
    return new Set(responses.map((response) => response.body.id).filter(Boolean)).size;
}

/** Each user has shared 2 notes, received 6 and reported one, so their cascades overlap. */
async function createConnectedUsers(userCount) {
    const clients = api.createClients(userCount);
    const ownIds = await Promise.all(clients.map((client) => shareNotes([client, client])));
    return Promise.all(
        clients.map(async (client, index) => {
            const [reportedNote, receivedNote] = await sendInParallel(6, client.receiveNote);
            await client.createReport(reportedNote.id).expect(200);
            return { client, ownId: ownIds[index][0], receivedId: receivedNote.id };
        }),
    );
}

test('with one note and 64 concurrent readers, all receive it', async () => {
    await api.createClient().shareNote();

    const responses = await sendInParallel(64, () => api.createClient().getNextNote());

    assert.deepEqual(countByStatus(responses), { 200: 64 });
    assert.deepEqual(await testDatabase.queryRows('SELECT delivered_count FROM notes'), [
        { delivered_count: 64 },
    ]);
});

test("one reader's parallel requests receive each note once", async () => {
    await shareNotes(api.createClients(5));
    const reader = api.createClient();

    const responses = await sendInParallel(32, reader.getNextNote);

    assert.deepEqual(countByStatus(responses), { 200: 5, 204: 27 });
    assert.equal(countDistinctNotes(responses), 5);
});

test('parallel requests with one Idempotency-Key receive the same note', async () => {
    await shareNotes(api.createClients(5));
    const reader = api.createClient();

    const responses = await sendInParallel(16, () => reader.getNextNote('2027-01-08-morning'));

    assert.deepEqual(countByStatus(responses), { 200: 16 });
    assert.equal(countDistinctNotes(responses), 1);
});

test('parallel requests do not exceed the delivery limit', async () => {
    await shareNotes(api.createClients(16));

    const responses = await sendInParallel(16, api.createClient().getNextNote);

    assert.deepEqual(countByStatus(responses), { 200: 10, 429: 6 });
});

test('parallel uploads do not exceed the note limit', async () => {
    const responses = await sendInParallel(16, api.createClient().createNote);

    assert.deepEqual(countByStatus(responses), { 200: 10, 429: 6 });
});

test('parallel replays of one upload all succeed', async () => {
    const writer = api.createClient();
    const id = randomUUID();

    const responses = await sendInParallel(16, () => writer.createNote({ id }));

    assert.deepEqual(countByStatus(responses), { 200: 16 });
});

test('of several writers who upload the same id in parallel, one succeeds', async () => {
    const id = randomUUID();

    const responses = await sendInParallel(8, () => api.createClient().createNote({ id }));

    assert.deepEqual(countByStatus(responses), { 200: 1, 409: 7 });
});

test('of several secrets that register the same writer id in parallel, one succeeds', async () => {
    const id = randomUUID();

    const responses = await sendInParallel(8, () => api.createClient({ id }).getNoteStats());

    assert.deepEqual(countByStatus(responses), { 200: 1, 401: 7 });
});

test('three parallel reports withdraw the note', async () => {
    const [writer, ...readers] = api.createClients(4);
    const noteId = await writer.shareNote();
    await Promise.all(readers.map((reader) => reader.receiveNote()));

    await Promise.all(readers.map((reader) => reader.createReport(noteId).expect(200)));

    assert.equal((await writer.readOwnNote(noteId)).status, 'pending');
});

test('parallel deletions of writers who have read each other do not deadlock', async () => {
    const users = await createConnectedUsers(24);

    const responses = await Promise.all(users.map(({ client }) => client.deleteWriter()));

    assert.deepEqual(countByStatus(responses), { 204: 24 });
});

test('deletions and bans that race with deliveries and reports do not deadlock', async () => {
    const users = await createConnectedUsers(24);

    const responses = await Promise.all(
        users.flatMap(({ client, ownId, receivedId }, index) => [
            client.getNextNote(),
            client.setReaction(receivedId, 'smile'),
            client.createReport(receivedId),
            client.deleteNote(ownId),
            index % 4 === 0
                ? api.admin.createDecision(ownId, 'reject', { banWriter: true })
                : client.deleteWriter(),
            api.createClient().getNextNote(),
        ]),
    );

    assert.deepEqual(countByStatus(responses.filter(({ status }) => status >= 500)), {});
});

test('a note that is withdrawn while a reader waits for it is not delivered', async (context) => {
    await api.createClient().shareNote();
    const locks = await holdLocks(context, testDatabase, "UPDATE notes SET status = 'rejected'");
    const pendingResponse = startRequest(api.createClient().getNextNote());
    await locks.waitForBlockedQuery();

    await locks.commitTransaction();

    assert.equal((await pendingResponse).status, 204);
});

test("an upload that waits for its writer's deletion gets 401", async (context) => {
    const { writer } = await createDeliveredNote(api);
    const locks = await holdLocks(context, testDatabase, 'DELETE FROM writers');
    const pendingResponse = startRequest(writer.createNote());
    await locks.waitForBlockedQuery();

    await locks.commitTransaction();

    assertApiError(await pendingResponse, 401, 'invalid_credentials');
});

test('waiting deletions leave database connections for other requests', async (context) => {
    const clients = api.createClients(20);
    await Promise.all(clients.map((client) => client.readStats()));
    const locks = await holdLocks(context, testDatabase, 'SELECT FROM writers FOR UPDATE');
    const pendingResponses = clients.map((client) => startRequest(client.deleteWriter()));
    await locks.waitForBlockedQuery();

    const response = await api.createClient().getNextNote();
    await locks.commitTransaction();
    await Promise.all(pendingResponses);

    assert.equal(response.status, 204);
});

test("a deletion does not wait for an unrelated writer's deletion", async (context) => {
    const [blockedClient, otherClient] = api.createClients(2);
    await blockedClient.shareNote();
    await otherClient.readStats();
    const locks = await holdLocks(context, testDatabase, 'SELECT FROM notes FOR UPDATE');
    const pendingResponse = startRequest(blockedClient.deleteWriter());
    await locks.waitForBlockedQuery();

    const response = await otherClient.deleteWriter();
    await locks.commitTransaction();
    await pendingResponse;

    assert.equal(response.status, 204);
});
