import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import { after, test } from 'node:test';
import { APPROVED_TEXT, generateSecret } from '../support/api_clients.js';
import { waitUntil } from '../support/assertions.js';
import { MAIN_SCRIPT_URL, spawnServer } from '../support/server_process.js';
import { createTemporaryDatabase } from '../support/temporary_database.js';

const testDatabase = await createTemporaryDatabase('dawnpost_test');
after(testDatabase.dropDatabase);

function spawnMain(context, environment) {
    const server = spawnServer(MAIN_SCRIPT_URL, { DATABASE_URL: testDatabase.url, ...environment });
    context.after(() => server.stopServer('SIGKILL'));
    return server;
}

async function waitUntilHealthy(server) {
    const baseUrl = await server.waitForBaseUrl();
    await waitUntil(async () => (await fetch(`${baseUrl}/health`)).ok);
    return baseUrl;
}

/** Sends the headers of an upload and resolves when the server is waiting for the body. */
async function startUpload(baseUrl) {
    const request = http.request(`${baseUrl}/notes`, {
        method: 'POST',
        headers: {
            'Content-Type': 'application/json',
            'X-Writer-Id': randomUUID(),
            'X-Writer-Secret': generateSecret(),
            Expect: '100-continue',
        },
    });
    await once(request, 'continue');
    return request;
}

test('an invalid variable stops startup with a message that names it', async (context) => {
    const server = spawnMain(context, { NOTES_PER_WRITER_PER_DAY: 'many' });

    assert.equal(await server.waitForExitCode(), 1);
    assert.match(server.getOutput(), /NOTES_PER_WRITER_PER_DAY: must be an integer/);
});

test('a port that is in use stops startup', async (context) => {
    const { port } = new URL(await spawnMain(context).waitForBaseUrl());

    const secondServer = spawnMain(context, { PORT: port });

    assert.equal(await secondServer.waitForExitCode(), 1);
    assert.match(secondServer.getOutput(), /EADDRINUSE/);
});

for (const signal of ['SIGTERM', 'SIGINT']) {
    test(`${signal} ends the process with exit code 0`, async (context) => {
        const server = spawnMain(context);
        await waitUntilHealthy(server);

        assert.equal(await server.stopServer(signal), 0);
    });
}

test('a request in progress completes after SIGTERM', async (context) => {
    const server = spawnMain(context);
    const request = await startUpload(await waitUntilHealthy(server));
    const pendingExitCode = server.stopServer('SIGTERM');
    await waitUntil(() => server.getOutput().includes('server stopping'));

    request.end(JSON.stringify({ id: randomUUID(), text: APPROVED_TEXT }));

    const [response] = await once(request, 'response');
    assert.equal(response.resume().statusCode, 200);
    assert.equal(await pendingExitCode, 0);
});

test('the process survives the loss of its idle database connections', async (context) => {
    const server = spawnMain(context);
    await waitUntilHealthy(server);

    await testDatabase.terminateConnections();

    await waitUntilHealthy(server);
    assert.equal(await server.stopServer(), 0);
});
