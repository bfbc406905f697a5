import { acquireBulkChangeLock } from './locks.js';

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

/** Deletes the writer and, by cascade, every row that refers to the writer or their notes. */
export function deleteWriter(database, writerId) {
    return database.runTransaction(async (transaction) => {
        await acquireBulkChangeLock(transaction);
        // Waits for the writer's requests in progress, so that the update sees all their reports.
        await transaction.query('SELECT FROM writers WHERE id = $1 FOR UPDATE', [writerId]);
        await transaction.query(
            `UPDATE notes SET unresolved_report_count = unresolved_report_count - 1
            WHERE id IN (SELECT note_id FROM reports WHERE reader_id = $1 AND resolved_at IS NULL)`,
            [writerId],
        );
        await transaction.query('DELETE FROM writers WHERE id = $1', [writerId]);
    });
}
