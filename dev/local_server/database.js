const { randomUUID } = require('node:crypto');
const { Client, escapeIdentifier } = require('pg');
const { SetupError } = require('./setup_error');

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/dawnpost_dev';
const CONNECTION_TIMEOUT_MS = 5000;
const INSUFFICIENT_PRIVILEGE_CODE = '42501';
const DATABASE_URL_ADVICE =
    'set DATABASE_URL to a role that may create databases, for example\n' +
    '  export DATABASE_URL=postgres://user:password@localhost:5432/dawnpost_dev';

function parseDatabaseUrl() {
    const databaseUrl = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
    if (!/^postgres(ql)?:\/\//.test(databaseUrl) || !URL.canParse(databaseUrl)) {
        throw new SetupError(`DATABASE_URL is not a postgres:// URL: ${DATABASE_URL_ADVICE}`);
    }
    return new URL(databaseUrl);
}

/** Returns DATABASE_URL with its database replaced by `databaseName`. */
function getDatabaseUrl(databaseName) {
    const url = parseDatabaseUrl();
    url.pathname = `/${databaseName}`;
    return url.href;
}

function describeConnectionError(error, { host, port, user }) {
    const isUnreachable = /^E[A-Z_]+$/.test(error.code) || error.message.includes('timeout');
    if (isUnreachable) {
        return (
            `PostgreSQL is unreachable at ${host}:${port} (${error.code ?? error.message}).\n` +
            `Start it, or ${DATABASE_URL_ADVICE}`
        );
    }
    return (
        `PostgreSQL at ${host}:${port} refused the role "${user}" (${error.message}).\n` +
        `To continue, ${DATABASE_URL_ADVICE}`
    );
}

async function queryMaintenanceDatabase(sql, values) {
    const client = new Client({
        connectionString: getDatabaseUrl('postgres'),
        connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    });
    try {
        await client.connect();
    } catch (error) {
        throw new SetupError(describeConnectionError(error, client));
    }
    try {
        return await client.query(sql, values);
    } catch (error) {
        if (error.code === INSUFFICIENT_PRIVILEGE_CODE) {
            throw new SetupError(
                `PostgreSQL refused the role "${client.user}" (${error.message}).\n` +
                    `Grant it CREATEDB, or ${DATABASE_URL_ADVICE}`,
            );
        }
        throw error;
    } finally {
        await client.end();
    }
}

async function createDatabase(databaseName) {
    await queryMaintenanceDatabase(`CREATE DATABASE ${escapeIdentifier(databaseName)}`);
}

/** Creates the database that DATABASE_URL names if it is missing, and returns its URL. */
async function ensureDevDatabase() {
    const databaseName = decodeURIComponent(parseDatabaseUrl().pathname.slice(1)) || 'dawnpost_dev';
    const { rowCount } = await queryMaintenanceDatabase(
        'SELECT 1 FROM pg_database WHERE datname = $1',
        [databaseName],
    );
    if (rowCount === 0) {
        await createDatabase(databaseName);
    }
    return getDatabaseUrl(databaseName);
}

/** Creates an empty database with a random name, so that concurrent test runs never share one. */
async function createTestDatabase() {
    const databaseName = `dawnpost_test_${randomUUID().replaceAll('-', '')}`;
    await createDatabase(databaseName);
    return {
        databaseUrl: getDatabaseUrl(databaseName),
        dropDatabase: () => queryMaintenanceDatabase(`DROP DATABASE ${databaseName}`),
    };
}

module.exports = { createTestDatabase, ensureDevDatabase };
