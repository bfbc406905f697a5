import { ApiError } from '../errors.js';

/**
 * Selects a note for the reader and records the delivery; the rule is in the migration that creates
 * `deliver_next_note`. `note` is null when there is none, and `retryAfterSeconds` is null unless
 * `dailyLimit` is reached.
 */
export async function deliverNextNote(database, { readerId, idempotencyKey, dailyLimit }) {
    const { rows } = await database.query(
        `SELECT delivered_id AS id, delivered_text AS text,
            delivered_place_label AS "placeLabel", retry_after_seconds AS "retryAfterSeconds"
        FROM deliver_next_note($1, $2, $3)`,
        [readerId, idempotencyKey, dailyLimit],
    );
    const { retryAfterSeconds, ...note } = rows[0];
    return { note: note.id === null ? null : note, retryAfterSeconds };
}

export function createMissingDeliveryError(noteId) {
    return new ApiError('delivery_not_found', `noteId ${noteId} was not delivered to this reader`);
}

export async function getDeliveryTime(database, { noteId, readerId }) {
    const { rows } = await database.query(
        'SELECT delivered_at FROM deliveries WHERE note_id = $1 AND reader_id = $2',
        [noteId, readerId],
    );
    if (rows.length === 0) {
        throw createMissingDeliveryError(noteId);
    }
    return rows[0].delivered_at;
}

/** Returns false, and stores nothing, if another reaction exists and `canChange` is false. */
export async function saveReaction(database, { noteId, readerId, reaction, reactedAt, canChange }) {
    // The time is clamped, so that a wrong phone clock cannot move a reaction to another week.
    const { rowCount } = await database.query(
        `UPDATE deliveries
        SET reaction = $3,
            reacted_at = coalesce(reacted_at, least(greatest($4, delivered_at), now()))
        WHERE note_id = $1 AND reader_id = $2 AND (reaction IS NULL OR reaction = $3 OR $5)`,
        [noteId, readerId, reaction, reactedAt, canChange],
    );
    return rowCount === 1;
}
