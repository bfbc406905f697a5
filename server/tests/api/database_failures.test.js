import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { startRecentFlagJob } from '../../src/recent_flag_job.js';
import { assertApiError } from '../support/assertions.js';
import { holdLocks } from '../support/database_state.js';
import { createDeliveredNote, startRequest } from '../support/scenarios.js';
import { setUpTestFile } from '../support/test_api.js';

// Each test starts its own app, so that it inherits no terminated connection from another test.
const { testDatabase, startCustomApi } = await setUpTestFile();

const LOCK_WRITERS = 'SELECT FROM writers FOR UPDATE';

/** Runs `callback` while the database refuses connections, as it does during a restart. */
async function runDuringOutage(callback) {
    await testDatabase.setConnectionsAllowed(false);
    try {
        await testDatabase.terminateConnections();
        return await callback();
    } finally {
        await testDatabase.setConnectionsAllowed(true);
    }
}

test('GET /health gets 200 when PostgreSQL answers', async (context) => {
    const api = await startCustomApi(context);

    await api.anonymousAgent.get('/health').expect(200, { status: 'ok' });
});

test('GET /health gets 503 during an outage', async (context) => {
    const api = await startCustomApi(context);

    const response = await runDuringOutage(() => api.anonymousAgent.get('/health'));

    assertApiError(response, 503, 'database_unavailable');
});

test('lost connections give 503, and the same request succeeds afterwards', async (context) => {
    const api = await startCustomApi(context);
    const [writer, reader] = api.createClients(2);
    const noteId = await writer.shareNote();

    const response = await runDuringOutage(reader.getNextNote);

    assertApiError(response, 503, 'database_unavailable');
    assert.equal((await reader.receiveNote()).id, noteId);
});

test('a connection lost inside a transaction gives 503, and a retry succeeds', async (context) => {
    const api = await startCustomApi(context);
    const { writer } = await createDeliveredNote(api);
    const id = randomUUID();
    const locks = await holdLocks(context, testDatabase, LOCK_WRITERS);
    const pendingResponse = startRequest(writer.createNote({ id }));
    const blockedPid = await locks.waitForBlockedQuery();

    await testDatabase.queryRows('SELECT pg_terminate_backend($1)', [blockedPid]);

    assertApiError(await pendingResponse, 503, 'database_unavailable');
    await locks.commitTransaction();
    await writer.createNote({ id }).expect(200);
});

for (const timeoutName of ['statement_timeout', 'query_timeout']) {
    test(`a query that exceeds ${timeoutName} gives 503`, async (context) => {
        await holdLocks(context, testDatabase, 'LOCK TABLE writers');
        const api = await startCustomApi(context, { poolOptions: { [timeoutName]: 100 } });

        const response = await api.createClient().getNextNote();

        assertApiError(response, 503, 'database_unavailable');
    });
}

test('a deadlock is reported as database_unavailable', async (context) => {
    const { database } = await startCustomApi(context);

    const query = database.query('DO $$ BEGIN RAISE deadlock_detected; END $$');

    await assert.rejects(query, { status: 503, code: 'database_unavailable' });
});

test('a transaction that throws is rolled back', async (context) => {
    const api = await startCustomApi(context);
    await api.createClient().shareNote();

    const result = api.database.runTransaction(async (transaction) => {
        await transaction.query('DELETE FROM notes');
        throw new Error('callback failed');
    });

    await assert.rejects(result, { message: 'callback failed' });
    await api.createClient().getNextNote().expect(200);
});

test('the recent-flag job logs a failure instead of throwing', async (context) => {
    const api = await startCustomApi(context);

    await runDuringOutage(async () => {
        const stopRecentFlagJob = startRecentFlagJob(api);
        await stopRecentFlagJob();
    });

    assert.match(api.logLines.join(''), /clearing is_recent failed/);
});
