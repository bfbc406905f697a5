import { acquireSharedDecisionLock } from './locks.js';

export async function findSecretHash(database, writerId) {
    const { rows } = await database.query('SELECT secret_hash FROM writers WHERE id = $1', [
        writerId,
    ]);
    return rows[0]?.secret_hash;
}

/** Returns the stored hash, which differs from `secretHash` if another request registered first. */
export async function registerWriter(database, writerId, secretHash) {
    // DO NOTHING would return no row on a conflict.
    const { rows } = await database.query(
        `INSERT INTO writers (id, secret_hash) VALUES ($1, $2)
        ON CONFLICT (id) DO UPDATE SET secret_hash = writers.secret_hash
        RETURNING secret_hash`,
        [writerId, secretHash],
    );
    return rows[0].secret_hash;
}

/**
 * Locks the rows that deleting the writer changes, in primary key order. A cascade locks them in no
 * fixed order, so the deletions of two writers who have read each other's notes would deadlock.
 */
async function lockRowsOfWriter(transaction, writerId) {
    // Waits for the writer's requests in progress, so that the next statements see their rows.
    await transaction.query('SELECT FROM writers WHERE id = $1 FOR UPDATE', [writerId]);
    await transaction.query(
        `SELECT FROM notes
        WHERE writer_id = $1 OR id = ANY (ARRAY(
            SELECT note_id FROM reports WHERE reader_id = $1 AND resolved_at IS NULL
        ))
        ORDER BY id
        FOR UPDATE`,
        [writerId],
    );
    await transaction.query(
        `SELECT FROM deliveries
        WHERE reader_id = $1 OR note_id = ANY (ARRAY(SELECT id FROM notes WHERE writer_id = $1))
        ORDER BY note_id, reader_id
        FOR UPDATE`,
        [writerId],
    );
}

/** Deletes the writer and, by cascade, every row that refers to the writer or their notes. */
export function deleteWriter(database, writerId) {
    return database.runTransaction(async (transaction) => {
        await acquireSharedDecisionLock(transaction);
        await lockRowsOfWriter(transaction, writerId);
        await transaction.query(
            `UPDATE notes SET unresolved_report_count = unresolved_report_count - 1
            WHERE id IN (SELECT note_id FROM reports WHERE reader_id = $1 AND resolved_at IS NULL)`,
            [writerId],
        );
        await transaction.query('DELETE FROM writers WHERE id = $1', [writerId]);
    });
}
