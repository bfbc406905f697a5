// To avoid deadlocks, every transaction takes its locks in this order: the decision lock, then rows
// of writers, of notes and of deliveries.

import { ApiError } from '../errors.js';

const DECISION_LOCK_ID = 1;

/** Excludes other decisions and writer deletions, because a ban locks notes in no fixed order. */
export async function acquireDecisionLock(transaction) {
    await transaction.query('SELECT pg_advisory_xact_lock($1)', [DECISION_LOCK_ID]);
}

/** Excludes decisions only. */
export async function acquireSharedDecisionLock(transaction) {
    await transaction.query('SELECT pg_advisory_xact_lock_shared($1)', [DECISION_LOCK_ID]);
}

/** Serialises one writer's changes with each other, with a ban and with the writer's deletion. */
export async function lockWriter(transaction, writerId) {
    const { rows } = await transaction.query(
        'SELECT is_banned AS "isBanned" FROM writers WHERE id = $1 FOR NO KEY UPDATE',
        [writerId],
    );
    if (rows.length === 0) {
        throw new ApiError('invalid_credentials', 'The writer was deleted during the request');
    }
    return rows[0];
}
