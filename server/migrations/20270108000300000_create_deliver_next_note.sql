-- Up Migration

-- Locks the least delivered note that the reader may receive, among either the recent or the old
-- notes, and returns its id or null. SQL cannot parameterise a locking clause, so the query is
-- written twice.
CREATE FUNCTION lock_next_note(p_reader_id uuid, p_is_recent boolean) RETURNS uuid
LANGUAGE plpgsql AS $$
DECLARE
    locked_note_id uuid;
BEGIN
    -- Concurrent readers take different notes instead of waiting for the same one.
    SELECT id INTO locked_note_id
    FROM notes
    WHERE status = 'approved'
        AND is_recent = p_is_recent
        AND writer_id <> p_reader_id
        AND NOT EXISTS (
            SELECT FROM blocks WHERE reader_id = p_reader_id AND blocked_writer_id = notes.writer_id
        )
        AND NOT EXISTS (SELECT FROM deliveries WHERE note_id = notes.id AND reader_id = p_reader_id)
    ORDER BY delivered_count, created_at
    LIMIT 1
    FOR NO KEY UPDATE SKIP LOCKED;
    IF FOUND THEN
        RETURN locked_note_id;
    END IF;

    -- With more concurrent readers than notes, every eligible note can be locked: wait for one.
    SELECT id INTO locked_note_id
    FROM notes
    WHERE status = 'approved'
        AND is_recent = p_is_recent
        AND writer_id <> p_reader_id
        AND NOT EXISTS (
            SELECT FROM blocks WHERE reader_id = p_reader_id AND blocked_writer_id = notes.writer_id
        )
        AND NOT EXISTS (SELECT FROM deliveries WHERE note_id = notes.id AND reader_id = p_reader_id)
    ORDER BY delivered_count, created_at
    LIMIT 1
    FOR NO KEY UPDATE;
    RETURN locked_note_id;
END;
$$;

-- Selects a note for the reader and records the delivery, in one round trip. The note's columns
-- are null when there is none; retry_after_seconds is set only when p_daily_limit is reached.
CREATE FUNCTION deliver_next_note(
    p_reader_id uuid,
    p_idempotency_key text,
    p_daily_limit integer,
    OUT delivered_id uuid,
    OUT delivered_text text,
    OUT delivered_place_label text,
    OUT retry_after_seconds integer
)
LANGUAGE plpgsql AS $$
DECLARE
    selected_note_id uuid;
BEGIN
    -- Serialises one reader's requests, so that each sees the deliveries of the previous one.
    PERFORM FROM writers WHERE id = p_reader_id FOR NO KEY UPDATE;
    IF NOT FOUND THEN
        RETURN;
    END IF;

    SELECT note_id INTO selected_note_id
    FROM deliveries
    WHERE reader_id = p_reader_id AND idempotency_key = p_idempotency_key;
    IF FOUND THEN
        SELECT id, text, place_label INTO delivered_id, delivered_text, delivered_place_label
        FROM notes
        WHERE id = selected_note_id
            AND status = 'approved'
            AND NOT EXISTS (
                SELECT FROM blocks
                WHERE reader_id = p_reader_id AND blocked_writer_id = notes.writer_id
            );
        RETURN;
    END IF;

    SELECT ceil(extract(epoch FROM delivered_at + interval '24 hours' - now()))
    INTO retry_after_seconds
    FROM deliveries
    WHERE reader_id = p_reader_id AND delivered_at > now() - interval '24 hours'
    ORDER BY delivered_at DESC
    OFFSET p_daily_limit - 1
    LIMIT 1;
    IF FOUND THEN
        RETURN;
    END IF;

    selected_note_id := coalesce(
        lock_next_note(p_reader_id, p_is_recent => true),
        lock_next_note(p_reader_id, p_is_recent => false)
    );
    IF selected_note_id IS NULL THEN
        RETURN;
    END IF;

    INSERT INTO deliveries (note_id, reader_id, idempotency_key)
    VALUES (selected_note_id, p_reader_id, p_idempotency_key);

    UPDATE notes
    SET delivered_count = delivered_count + 1
    WHERE id = selected_note_id
    RETURNING id, text, place_label INTO delivered_id, delivered_text, delivered_place_label;
END;
$$;

-- Down Migration

DROP FUNCTION deliver_next_note, lock_next_note;
