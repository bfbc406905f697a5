import { createMissingDeliveryError } from './deliveries.js';
import { lockWriter } from './locks.js';

const WITHDRAWAL_REPORT_COUNT = 3;

/** Returns the id of a delivered note's writer, who cannot be deleted until the commit. */
async function lockWriterOfDeliveredNote(transaction, { noteId, readerId }) {
    const { rows } = await transaction.query(
        `SELECT writers.id
        FROM deliveries
        JOIN notes ON notes.id = deliveries.note_id
        JOIN writers ON writers.id = notes.writer_id
        WHERE deliveries.note_id = $1 AND deliveries.reader_id = $2
        FOR KEY SHARE OF writers`,
        [noteId, readerId],
    );
    if (rows.length === 0) {
        throw createMissingDeliveryError(noteId);
    }
    return rows[0].id;
}

async function incrementReportCount(transaction, noteId) {
    const { rows } = await transaction.query(
        `UPDATE notes SET unresolved_report_count = unresolved_report_count + 1
        WHERE id = $1
        RETURNING unresolved_report_count`,
        [noteId],
    );
    return rows[0].unresolved_report_count;
}

/** Stores the report and blocks the note's writer for this reader. A replay changes nothing. */
export function createReport(database, { noteId, readerId, reason }) {
    return database.runTransaction(async (transaction) => {
        await lockWriter(transaction, readerId);
        const writerId = await lockWriterOfDeliveredNote(transaction, { noteId, readerId });

        const { rowCount: insertedCount } = await transaction.query(
            `INSERT INTO reports (note_id, reader_id, reason) VALUES ($1, $2, $3)
            ON CONFLICT DO NOTHING`,
            [noteId, readerId, reason],
        );
        if (insertedCount === 0) {
            return;
        }
        await transaction.query(
            `INSERT INTO blocks (reader_id, blocked_writer_id) VALUES ($1, $2)
            ON CONFLICT DO NOTHING`,
            [readerId, writerId],
        );

        const reportCount = await incrementReportCount(transaction, noteId);
        if (reportCount >= WITHDRAWAL_REPORT_COUNT) {
            await transaction.query(
                `UPDATE notes SET status = 'pending', moderation_reason = 'reported'
                WHERE id = $1 AND status = 'approved'`,
                [noteId],
            );
        }
    });
}
