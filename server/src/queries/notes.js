import { ApiError } from '../errors.js';
import { lockWriter } from './locks.js';

const BANNED_OUTCOME = { status: 'rejected', moderationReason: 'banned' };

async function findNote(transaction, noteId) {
    const { rows } = await transaction.query(
        `SELECT writer_id AS "writerId", status, moderation_reason AS "moderationReason"
        FROM notes WHERE id = $1`,
        [noteId],
    );
    return rows[0];
}

/** Returns the seconds until the writer is below `dailyLimit`, or 0. Deleted notes count too. */
async function getRetryAfterSeconds(transaction, writerId, dailyLimit) {
    const { rows } = await transaction.query(
        `SELECT ceil(extract(epoch FROM created_at + interval '24 hours' - now()))::int AS seconds
        FROM notes
        WHERE writer_id = $1 AND created_at > now() - interval '24 hours'
        ORDER BY created_at DESC
        OFFSET $2 LIMIT 1`,
        [writerId, dailyLimit - 1],
    );
    return rows[0]?.seconds ?? 0;
}

/** Returns false if the id is taken. */
async function insertNote(transaction, note) {
    const { rowCount } = await transaction.query(
        `INSERT INTO notes (id, writer_id, text, place_label, status, moderation_reason)
        VALUES ($1, $2, $3, $4, $5, $6)
        ON CONFLICT (id) DO NOTHING`,
        [note.id, note.writerId, note.text, note.placeLabel, note.status, note.moderationReason],
    );
    return rowCount === 1;
}

/**
 * Stores a note with the `outcome` of the automatic check, unless the writer already sent its id.
 * Returns the stored `{ status, moderationReason }`.
 */
export function createNote(database, { id, writerId, text, placeLabel, outcome, dailyLimit }) {
    return database.runTransaction(async (transaction) => {
        const { isBanned } = await lockWriter(transaction, writerId);
        const existingNote = await findNote(transaction, id);
        if (existingNote?.writerId === writerId) {
            return existingNote;
        }

        const retryAfterSeconds = await getRetryAfterSeconds(transaction, writerId, dailyLimit);
        if (retryAfterSeconds > 0) {
            throw new ApiError(
                'note_limit_reached',
                `A writer may share ${dailyLimit} notes in 24 hours`,
                { headers: { 'Retry-After': retryAfterSeconds } },
            );
        }

        const finalOutcome = isBanned ? BANNED_OUTCOME : outcome;
        // Nobody reviews a note that is rejected on upload, and it often holds personal data.
        const content = finalOutcome.status === 'rejected' ? {} : { text, placeLabel };
        if (!(await insertNote(transaction, { id, writerId, ...content, ...finalOutcome }))) {
            throw new ApiError('note_id_conflict', `id ${id} belongs to another writer's note`);
        }
        return finalOutcome;
    });
}

/** Replaces the writer's note with a tombstone. */
export function deleteNote(database, { id, writerId, dailyLimit }) {
    return database.runTransaction(async (transaction) => {
        await lockWriter(transaction, writerId);
        const note = await findNote(transaction, id);
        if (!note) {
            // An upload that timed out on the phone can arrive after its deletion. The daily limit
            // bounds these tombstones, and beyond it that upload is refused anyway.
            if ((await getRetryAfterSeconds(transaction, writerId, dailyLimit)) === 0) {
                await insertNote(transaction, { id, writerId, status: 'deleted' });
            }
            return;
        }
        if (note.writerId !== writerId) {
            throw new ApiError('note_not_found', `The writer has no note with id ${id}`);
        }
        await transaction.query(
            `UPDATE notes
            SET status = 'deleted', text = NULL, place_label = NULL, moderation_reason = NULL
            WHERE id = $1`,
            [id],
        );
    });
}

/** Clears `is_recent` on up to `batchSize` approved notes older than 30 days; returns the count. */
export async function clearExpiredRecentFlags(database, batchSize) {
    // The ORDER BY makes PostgreSQL use notes_selection_index instead of scanning the table. With
    // SKIP LOCKED the statement never waits, so it cannot deadlock.
    const { rowCount } = await database.query(
        `UPDATE notes SET is_recent = false
        WHERE id = ANY (ARRAY(
            SELECT id FROM notes
            WHERE status = 'approved' AND is_recent AND created_at < now() - interval '30 days'
            ORDER BY delivered_count, created_at
            LIMIT $1
            FOR NO KEY UPDATE SKIP LOCKED
        ))`,
        [batchSize],
    );
    return rowCount;
}
