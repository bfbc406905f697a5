import { randomBytes } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import pg from 'pg';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));
const CONNECTION_TIMEOUT_MS = 10_000;
const TERMINATION_TIMEOUT_MS = 30_000;
const SETUP_HINT =
    'Set DATABASE_URL to an existing database and a role with CREATEDB, in the form ' +
    'postgres://user:password@host:port/database.';

export async function connectClient(databaseUrl) {
    const client = new pg.Client({
        connectionString: databaseUrl,
        connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    });
    await client.connect();
    return client;
}

/** Runs one statement on a connection of its own and returns the rows. */
async function runStatement(databaseUrl, text, values) {
    const client = await connectClient(databaseUrl);
    try {
        return (await client.query(text, values)).rows;
    } finally {
        await client.end();
    }
}

// DATABASE_URL is used only to manage the temporary databases. Its own tables are never touched.
function runMaintenanceStatement(text, values) {
    return runStatement(process.env.DATABASE_URL, text, values);
}

/** Throws an error that says what to set, unless DATABASE_URL allows creating databases. */
export async function checkMaintenanceConnection() {
    if (!URL.canParse(process.env.DATABASE_URL)) {
        throw new Error(`DATABASE_URL is missing or not a URL. ${SETUP_HINT}`);
    }
    const [role] = await runMaintenanceStatement(
        'SELECT rolname, rolcreatedb, rolsuper FROM pg_roles WHERE rolname = current_user',
    ).catch((error) => {
        // A host with several addresses fails with an AggregateError, whose message is empty.
        const reason = error.message || error.code;
        throw new Error(`Cannot connect to PostgreSQL: ${reason}. ${SETUP_HINT}`, { cause: error });
    });
    if (!role.rolcreatedb && !role.rolsuper) {
        throw new Error(`Role ${role.rolname} cannot create databases. ${SETUP_HINT}`);
    }
}

export function runMigrations(databaseUrl, direction) {
    return runner({
        databaseUrl,
        dir: MIGRATIONS_DIRECTORY,
        migrationsTable: 'pgmigrations',
        direction,
        count: Infinity,
        log: () => {},
    });
}

/** Creates and migrates a database with a unique name. The caller must call `dropDatabase`. */
export async function createTemporaryDatabase(namePrefix) {
    await checkMaintenanceConnection();
    const name = `${namePrefix}_${randomBytes(8).toString('hex')}`;
    const url = new URL(process.env.DATABASE_URL);
    url.pathname = name;

    // Restricted to the current role: only a superuser may terminate an autovacuum worker.
    async function terminateConnections() {
        await runMaintenanceStatement(
            `SELECT pg_terminate_backend(pid, $2) FROM pg_stat_activity
            WHERE datname = $1 AND usename = current_user`,
            [name, TERMINATION_TIMEOUT_MS],
        );
    }

    async function dropDatabase() {
        await terminateConnections();
        await runMaintenanceStatement(`DROP DATABASE ${name}`);
    }

    await runMaintenanceStatement(`CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`);
    try {
        await runMigrations(url.href, 'up');
    } catch (error) {
        await dropDatabase();
        throw error;
    }

    return {
        url: url.href,
        queryRows: (text, values) => runStatement(url.href, text, values),
        setConnectionsAllowed: (isAllowed) =>
            runMaintenanceStatement(`ALTER DATABASE ${name} ALLOW_CONNECTIONS ${isAllowed}`),
        terminateConnections,
        dropDatabase,
    };
}
