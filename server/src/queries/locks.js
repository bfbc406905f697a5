// To avoid deadlocks, every transaction takes its locks in this order: the bulk-change lock, then
// rows of writers, then rows of notes.

import { ApiError } from '../errors.js';

const BULK_CHANGE_LOCK_ID = 1;

/**
 * Serialises the transactions that lock many rows in no fixed order: writer deletions, whose
 * cascades overlap when two writers have read each other's notes, and moderator decisions.
 */
export async function acquireBulkChangeLock(transaction) {
    await transaction.query('SELECT pg_advisory_xact_lock($1)', [BULK_CHANGE_LOCK_ID]);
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
