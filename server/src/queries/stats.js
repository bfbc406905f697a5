const MAX_NOTE_COUNT = 60;

/** Counts the distinct readers who first reacted to one of the writer's notes since `weekStart`. */
export async function countReachedReaders(database, { writerId, weekStart }) {
    const { rows } = await database.query(
        `SELECT count(DISTINCT reader_id)::int AS reader_count
        FROM notes JOIN deliveries ON note_id = notes.id
        WHERE writer_id = $1 AND reacted_at >= $2`,
        [writerId, weekStart],
    );
    return rows[0].reader_count;
}

/** Lists the writer's newest notes, or only `noteId`, with their reaction counts. */
export async function listNoteStats(database, { writerId, noteId }) {
    const { rows } = await database.query(
        `SELECT id, status, moderation_reason AS "moderationReason",
            (
                SELECT json_build_object(
                    'smile', count(*) FILTER (WHERE reaction = 'smile'),
                    'needed', count(*) FILTER (WHERE reaction = 'needed'),
                    'same', count(*) FILTER (WHERE reaction = 'same')
                )
                FROM deliveries WHERE note_id = notes.id
            ) AS "reactionCounts"
        FROM notes
        WHERE writer_id = $1 AND status <> 'deleted' AND ($2::uuid IS NULL OR id = $2)
        ORDER BY created_at DESC
        LIMIT $3`,
        [writerId, noteId, MAX_NOTE_COUNT],
    );
    return rows;
}
