import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { APPROVED_TEXT, HELD_TEXT, REJECTED_TEXT } from '../support/api_clients.js';
import { assertApiError } from '../support/assertions.js';
import { dumpAllRows } from '../support/database_state.js';
import { setUpTestFile } from '../support/test_api.js';

const { api, testDatabase, startCustomApi } = await setUpTestFile();

test('an ordinary note answers pending with no reason', async () => {
    await api
        .createClient()
        .createNote()
        .expect(200, { status: 'pending', moderationReason: null });
});

test('an ordinary note reaches another reader with its place label', async () => {
    const [writer, reader] = api.createClients(2);

    const id = await writer.shareNote({ placeLabel: 'Lisbon, Portugal' });

    assert.deepEqual(await reader.receiveNote(), {
        id,
        text: APPROVED_TEXT,
        placeLabel: 'Lisbon, Portugal',
    });
});

for (const placeLabel of ['Portugal', null]) {
    test(`the place label ${placeLabel} is accepted`, async () => {
        const [writer, reader] = api.createClients(2);

        await writer.shareNote({ placeLabel });

        assert.equal((await reader.receiveNote()).placeLabel, placeLabel);
    });
}

test('a held note answers pending with its reason', async () => {
    await api
        .createClient()
        .createNote({ text: HELD_TEXT })
        .expect(200, { status: 'pending', moderationReason: 'second_person' });
});

test('a held note is not delivered', async () => {
    const [writer, reader] = api.createClients(2);

    await writer.shareNote({ text: HELD_TEXT });

    await reader.getNextNote().expect(204);
});

test('check 4: a note with a handle is rejected', async () => {
    await api
        .createClient()
        .createNote({ text: REJECTED_TEXT })
        .expect(200, { status: 'rejected', moderationReason: 'handle' });
});

test('check 4: a rejected note is never delivered', async () => {
    const [writer, reader] = api.createClients(2);

    await writer.shareNote({ text: REJECTED_TEXT });

    await reader.getNextNote().expect(204);
});

test('the text of a note that is rejected on upload is not stored', async () => {
    await api.createClient().shareNote({ text: REJECTED_TEXT });

    assert.doesNotMatch(await dumpAllRows(testDatabase), /jo_k/);
});

test('a replayed upload cannot replace the stored text', async () => {
    const writer = api.createClient();
    const id = await writer.shareNote();
    const rowsBefore = await dumpAllRows(testDatabase);

    await writer
        .createNote({ id, text: REJECTED_TEXT })
        .expect(200, { status: 'pending', moderationReason: null });

    assert.equal(await dumpAllRows(testDatabase), rowsBefore);
});

test("a replayed upload returns a moderator's later rejection", async () => {
    const writer = api.createClient();
    const id = await writer.shareNote();
    await api.admin.createDecision(id, 'reject').expect(204);

    await writer
        .createNote({ id })
        .expect(200, { status: 'rejected', moderationReason: 'moderator' });
});

test('a replay is recognised when the ids are in upper case', async () => {
    const writer = api.createClient({ id: randomUUID().toUpperCase() });
    const id = await writer.shareNote();

    await writer.createNote({ id: id.toUpperCase() }).expect(200);
});

for (const placeLabel of ['Call me on 07700 900123', 'lisbon, portugal', 'Lisbon, Spain', '']) {
    test(`the unlisted place label "${placeLabel}" gets 400`, async () => {
        const response = await api.createClient().createNote({ placeLabel });

        assertApiError(response, 400, 'invalid_place_label');
    });
}

test('response validation fails on a moderationReason outside openapi.yaml', async (context) => {
    const moderateNote = () => ({ decision: 'hold', reason: 'undocumented' });
    const customApi = await startCustomApi(context, { dependencies: { moderateNote } });

    assertApiError(await customApi.createClient().createNote(), 500, 'internal_error');
});
