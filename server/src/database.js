import pg from 'pg';
import { ApiError } from './errors.js';

const POOL_OPTIONS = {
    max: 10,
    // A new connection must plan every statement again, so the pool keeps idle ones for a while.
    idleTimeoutMillis: 4 * 60 * 1000,
    // Each of these three is shorter than the morning gate's own timeout of 4 seconds.
    connectionTimeoutMillis: 1000,
    statement_timeout: 2000,
    query_timeout: 2500,
    // Releases the locks of a process that stalls inside a transaction.
    idle_in_transaction_session_timeout: 5000,
};

// SQLSTATE prefixes: connection exception, read-only standby, idle transaction timeout, rollback
// (deadlock), insufficient resources, and operator intervention (statement timeout, shutdown).
const TRANSIENT_SQLSTATE_PATTERN = /^(08|25006|25P03|40|53|57)/;

const statementNamesByText = new Map();

/** pg prepares a named statement once for each connection, instead of once for each call. */
function getStatementName(text) {
    if (!statementNamesByText.has(text)) {
        statementNamesByText.set(text, `statement_${statementNamesByText.size}`);
    }
    return statementNamesByText.get(text);
}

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
        async query(text, values) {
            try {
                return await client.query({ name: getStatementName(text), text, values });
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
 * have `query(text, values)`, where `text` is one constant statement. A transient failure throws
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
        async query(text, values) {
            const connection = await acquireConnection(pool);
            try {
                return await connection.query(text, values);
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
