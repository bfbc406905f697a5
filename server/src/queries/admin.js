import { ApiError } from '../errors.js';
import { acquireDecisionLock, lockWriter } from './locks.js';

/** Lists up to `limit` notes that await review and sort after `sortKey`, each with its own key. */
export async function listReviewQueue(database, { sortKey, limit }) {
    const { rows } = await database.query(
        `SELECT id, text, place_label AS "placeLabel", status,
            moderation_reason AS "moderationReason",
            ARRAY(
                SELECT reason FROM reports
                WHERE note_id = notes.id AND resolved_at IS NULL
                ORDER BY reports.id
            ) AS "reportReasons",
            floor(extract(epoch FROM now() - created_at))::int AS "ageSeconds",
            review_priority AS "reviewPriority",
            (extract(epoch FROM created_at) * 1000000)::bigint AS "createdAtMicroseconds"
        FROM notes
        WHERE review_priority IS NOT NULL
            AND (review_priority, created_at, id)
                > ($1, timestamptz 'epoch' + $2::bigint * interval '1 microsecond', $3)
        ORDER BY review_priority, created_at, id
        LIMIT $4`,
        [sortKey.reviewPriority, sortKey.createdAtMicroseconds, sortKey.id, limit],
    );
    return rows.map(({ reviewPriority, createdAtMicroseconds, ...note }) => ({
        note,
        sortKey: { reviewPriority, createdAtMicroseconds, id: note.id },
    }));
}

async function getNoteWriterId(transaction, noteId) {
    const { rows } = await transaction.query('SELECT writer_id FROM notes WHERE id = $1', [noteId]);
    if (rows.length === 0) {
        throw new ApiError('note_not_found', `No note has id ${noteId}`);
    }
    return rows[0].writer_id;
}

async function approveNote(transaction, noteId, writer) {
    if (writer.isBanned) {
        throw new ApiError('note_not_approvable', `The writer of note ${noteId} is banned`);
    }
    const { rowCount } = await transaction.query(
        `UPDATE notes SET status = 'approved', moderation_reason = NULL
        WHERE id = $1 AND text IS NOT NULL`,
        [noteId],
    );
    if (rowCount === 0) {
        throw new ApiError('note_not_approvable', `The text of note ${noteId} is erased`);
    }
}

async function rejectNote(transaction, noteId) {
    await transaction.query(
        `UPDATE notes SET status = 'rejected', moderation_reason = 'moderator'
        WHERE id = $1 AND status IN ('pending', 'approved')`,
        [noteId],
    );
}

async function resolveReports(transaction, noteId) {
    await transaction.query('UPDATE notes SET unresolved_report_count = 0 WHERE id = $1', [noteId]);
    await transaction.query(
        'UPDATE reports SET resolved_at = now() WHERE note_id = $1 AND resolved_at IS NULL',
        [noteId],
    );
}

async function applyBan(transaction, writerId) {
    await transaction.query('UPDATE writers SET is_banned = true WHERE id = $1', [writerId]);
    await transaction.query(
        `UPDATE notes SET status = 'rejected', moderation_reason = 'banned'
        WHERE writer_id = $1 AND status IN ('pending', 'approved')`,
        [writerId],
    );
}

/** Applies and records a moderator's decision. A ban also works on a note that was deleted. */
export function createDecision(database, { noteId, decision, banWriter }) {
    return database.runTransaction(async (transaction) => {
        await acquireDecisionLock(transaction);
        const writerId = await getNoteWriterId(transaction, noteId);
        const writer = await lockWriter(transaction, writerId);

        if (decision === 'approve') {
            await approveNote(transaction, noteId, writer);
        } else {
            await rejectNote(transaction, noteId);
        }
        if (banWriter) {
            await applyBan(transaction, writerId);
        }
        await resolveReports(transaction, noteId);
        await transaction.query(
            'INSERT INTO decisions (note_id, decision, ban_writer) VALUES ($1, $2, $3)',
            [noteId, decision, banWriter],
        );
    });
}
