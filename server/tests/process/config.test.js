import assert from 'node:assert/strict';
import { test } from 'node:test';
import { loadConfig } from '../../src/config.js';

// Parsed only; nothing connects to it.
const DATABASE_URL = 'postgres://database.example/dawnpost';

const INVALID_VARIABLES = [
    ['DATABASE_URL', undefined],
    ['DATABASE_URL', 'mysql://database.example/dawnpost'],
    ['PORT', '65536'],
    ['PORT', ''],
    ['HOST', 'not a host'],
    ['ADMIN_TOKEN', ''],
    ['ADMIN_TOKEN', 'a'.repeat(31)],
    ['TRUST_PROXY_HOPS', 'true'],
    ['CORS_ORIGINS', '*'],
    ['CORS_ORIGINS', 'https://preview.example/'],
    ['REQUESTS_PER_IP_PER_MINUTE', '0'],
    ['REGISTRATIONS_PER_IP_PER_HOUR', '-1'],
    ['NOTES_PER_WRITER_PER_DAY', '1.5'],
    ['DELIVERIES_PER_READER_PER_DAY', '2147483648'],
];

test('only DATABASE_URL is required, and the defaults include no credential', () => {
    assert.deepEqual(loadConfig({ DATABASE_URL }), {
        databaseUrl: DATABASE_URL,
        port: 3000,
        host: '127.0.0.1',
        adminToken: undefined,
        trustProxyHops: 0,
        corsOrigins: [],
        requestsPerIpPerMinute: 600,
        registrationsPerIpPerHour: 60,
        notesPerWriterPerDay: 10,
        deliveriesPerReaderPerDay: 10,
    });
});

test('CORS_ORIGINS is a comma-separated list', () => {
    const config = loadConfig({
        DATABASE_URL,
        CORS_ORIGINS: 'https://a.example, http://b.example:8081',
    });

    assert.deepEqual(config.corsOrigins, ['https://a.example', 'http://b.example:8081']);
});

for (const [name, value] of INVALID_VARIABLES) {
    test(`${name}=${JSON.stringify(value)} throws an error that names the variable`, () => {
        assert.throws(() => loadConfig({ DATABASE_URL, [name]: value }), new RegExp(`${name}: `));
    });
}

for (const name of ['DATABASE_URL', 'ADMIN_TOKEN']) {
    test(`the error for an invalid ${name} omits its value`, () => {
        assert.throws(
            () => loadConfig({ DATABASE_URL, [name]: 'private-value' }),
            (error) => !error.message.includes('private-value'),
        );
    });
}
