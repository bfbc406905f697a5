import pg from 'pg';
import { ApiError } from './errors.js';

// The timeouts make a request fail before the morning gate's own 4-second timeout.
const POOL_OPTIONS = {
    max: 10,
    connectionTimeoutMillis: 1000,
    statement_timeout: 2000,
    query_timeout: 2500,
    // Releases the locks of a process that stalls inside a transaction.
    idle_in_transaction_session_timeout: 5000,
};

// SQLSTATE prefixes: connection exception, read-only standby, idle transaction timeout, rollback
// (deadlock), insufficient resources, and operator intervention (statement timeout, shutdown).
const TRANSIENT_SQLSTATE_PATTERN = /^(08|25006|25P03|40|53|57)/;

function isTransientError(error) {
    // pg reports a lost socket and its own timeouts as plain errors, without a SQLSTATE.
    return !(error instanceof pg.DatabaseError) || TRANSIENT_SQLSTATE_PATTERN.test(error.code);
}

function createUnavailableError(cause) {
    return new ApiError('database_unavailable', 'The database is unavailable; retry later', {
        cause,
    });
}

/** Takes a client from the pool. After a transient error, releasing it closes it. */
async function acquireConnection(pool) {
    const client = await pool.connect().catch((error) => {
        throw createUnavailableError(error);
    });
    let isBroken = false;

    return {
        async query(statement, values) {
            try {
                return await client.query(statement, values);
            } catch (error) {
                isBroken = isTransientError(error);
                throw isBroken ? createUnavailableError(error) : error;
            }
        },
        async rollBackTransaction() {
            // Closing a broken connection rolls back without a second timeout.
            if (!isBroken) {
                await this.query('ROLLBACK');
            }
        },
        releaseClient: () => client.release(isBroken),
    };
}

/**
 * Creates the connection pool. The result and the argument of a `runTransaction` callback both
 * have pg's `query` method, so a function in queries/ accepts either. A transient failure throws
 * `database_unavailable`.
 */
export function createDatabase({ databaseUrl, logger, poolOptions }) {
    const pool = new pg.Pool({ connectionString: databaseUrl, ...POOL_OPTIONS, ...poolOptions });

    // An `error` event without a listener ends the process. The pool emits it for idle clients,
    // and a client that is in use emits it itself.
    const logConnectionError = (error) => logger.warn({ err: error }, 'database connection lost');
    pool.on('error', logConnectionError);
    pool.on('acquire', (client) => client.on('error', logConnectionError));
    pool.on('release', (error, client) => client.off('error', logConnectionError));

    return {
        async query(statement, values) {
            const connection = await acquireConnection(pool);
            try {
                return await connection.query(statement, values);
            } finally {
                connection.releaseClient();
            }
        },
        async runTransaction(callback) {
            const connection = await acquireConnection(pool);
            try {
                await connection.query('BEGIN');
                const result = await callback(connection);
                await connection.query('COMMIT');
                return result;
            } catch (error) {
                await connection.rollBackTransaction();
                throw error;
            } finally {
                connection.releaseClient();
            }
        },
        closePool: () => pool.end(),
    };
}
