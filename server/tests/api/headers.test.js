import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setUpTestFile } from '../support/test_api.js';

const { api, startCustomApi } = await setUpTestFile();

const LISTED_ORIGIN = 'https://preview.example';
const CORS_OPTIONS = { environment: { CORS_ORIGINS: LISTED_ORIGIN } };

function sendPreflight({ anonymousAgent }, origin) {
    return anonymousAgent.options('/me').set({
        Origin: origin,
        'Access-Control-Request-Method': 'DELETE',
        'Access-Control-Request-Headers': 'x-writer-id,x-writer-secret',
    });
}

test('responses have security headers', async () => {
    await api.anonymousAgent
        .get('/health')
        .expect('X-Content-Type-Options', 'nosniff')
        .expect('Strict-Transport-Security', /max-age/);
});

test('no origin is allowed by default', async () => {
    const response = await sendPreflight(api, LISTED_ORIGIN);

    assert.equal(response.headers['access-control-allow-origin'], undefined);
});

test('an origin in CORS_ORIGINS may send the credential headers', async (context) => {
    const customApi = await startCustomApi(context, CORS_OPTIONS);

    await sendPreflight(customApi, LISTED_ORIGIN)
        .expect(204)
        .expect('Access-Control-Allow-Origin', LISTED_ORIGIN)
        .expect('Access-Control-Allow-Headers', 'x-writer-id,x-writer-secret');
});

test('an origin outside CORS_ORIGINS is not allowed', async (context) => {
    const customApi = await startCustomApi(context, CORS_OPTIONS);

    const response = await sendPreflight(customApi, 'https://other.example');

    assert.equal(response.headers['access-control-allow-origin'], undefined);
});
