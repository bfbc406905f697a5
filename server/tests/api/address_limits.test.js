import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertApiError } from '../support/assertions.js';
import { setUpTestFile } from '../support/test_api.js';

const { testDatabase, startCustomApi } = await setUpTestFile();

const ONE_REQUEST = { REQUESTS_PER_IP_PER_MINUTE: '1' };
const ONE_REGISTRATION = { REGISTRATIONS_PER_IP_PER_HOUR: '1' };

function sendForwardedRequest(api, forwardedFor) {
    return api.anonymousAgent.get('/health').set('X-Forwarded-For', forwardedFor);
}

test('a request over the limit gets 429 with Retry-After', async (context) => {
    const api = await startCustomApi(context, { environment: ONE_REQUEST });
    await api.createClient().getNextNote().expect(204);

    const response = await api.createClient().getNextNote().expect('Retry-After', /^\d+$/);

    assertApiError(response, 429, 'request_limit_reached');
});

test('X-Forwarded-For is ignored by default', async (context) => {
    const api = await startCustomApi(context, { environment: ONE_REQUEST });
    await sendForwardedRequest(api, '192.0.2.1').expect(200);

    await sendForwardedRequest(api, '192.0.2.2').expect(429);
});

test('behind one proxy, the limit applies to the address that it appended', async (context) => {
    const api = await startCustomApi(context, {
        environment: { ...ONE_REQUEST, TRUST_PROXY_HOPS: '1' },
    });
    await sendForwardedRequest(api, '192.0.2.1').expect(200);

    await sendForwardedRequest(api, '192.0.2.2').expect(200);
    await sendForwardedRequest(api, '192.0.2.3, 192.0.2.1').expect(429);
});

test('a registration over the limit gets 429 and stores no writer', async (context) => {
    const api = await startCustomApi(context, { environment: ONE_REGISTRATION });
    const [firstWriter, secondWriter] = api.createClients(2);
    await firstWriter.getNextNote().expect(204);

    const response = await secondWriter.getNextNote().expect('Retry-After', /^\d+$/);

    assertApiError(response, 429, 'registration_limit_reached');
    assert.deepEqual(await testDatabase.queryRows('SELECT id FROM writers'), [
        { id: firstWriter.id },
    ]);
});

test('the registration limit does not affect a registered writer', async (context) => {
    const api = await startCustomApi(context, { environment: ONE_REGISTRATION });
    const writer = api.createClient();
    await writer.getNextNote().expect(204);

    await writer.getNextNote().expect(204);
});
