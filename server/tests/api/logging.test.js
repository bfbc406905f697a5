import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { assertApiError, waitUntil } from '../support/assertions.js';
import { setUpTestFile } from '../support/test_api.js';

const { api, startCustomApi } = await setUpTestFile();

const PINO_ERROR_LEVEL = 50;

/** A request's line is written after its response, so the client can be ahead of the log. */
async function readLog({ logLines }, lineCount) {
    await waitUntil(() => logLines.length >= lineCount);
    return logLines.join('');
}

// An unknown decision violates a constraint, and PostgreSQL's error then quotes the whole row.
function startApiWithFailingInsert(context) {
    return startCustomApi(context, {
        dependencies: { moderateNote: () => ({ decision: 'unknown', reason: null }) },
    });
}

test('a request is logged with its method, route pattern, status and error code', async () => {
    await api.createClient().setReaction(randomUUID(), 'smile').expect(404);

    const { req, res } = JSON.parse(await readLog(api, 1));

    assert.deepEqual(req, { method: 'POST' });
    assert.deepEqual(res, {
        route: '/deliveries/:noteId/reaction',
        statusCode: 404,
        errorCode: 'delivery_not_found',
    });
});

test('the log contains no credential, client address, note text or place label', async () => {
    const writer = api.createClient();
    await writer.shareNote({ placeLabel: 'Portugal' });
    await writer.agent.post('/notes').type('json').send('{"text": grateful}').expect(400);
    await writer.agent.get(`/notes/next?secret=${writer.secret}`).expect(400);
    await api.admin.readQueue();

    const log = await readLog(api, 4);

    const privateValues = [
        writer.id,
        writer.secret,
        api.config.adminToken,
        '127.0.0.1',
        'grateful',
        'Portugal',
    ];
    assert.deepEqual(
        privateValues.filter((value) => log.includes(value)),
        [],
    );
});

test('an unexpected error gets 500 without its details', async (context) => {
    const customApi = await startApiWithFailingInsert(context);

    const response = await customApi.createClient().createNote();

    assertApiError(response, 500, 'internal_error');
    assert.doesNotMatch(response.text, /constraint/);
});

test('a database error is logged without the row that it quotes', async (context) => {
    const customApi = await startApiWithFailingInsert(context);
    await customApi.createClient().createNote().expect(500);

    const log = await readLog(customApi, 1);

    assert.equal(JSON.parse(log).level, PINO_ERROR_LEVEL);
    assert.match(log, /"code":"23502"/);
    assert.doesNotMatch(log, /grateful/);
});
