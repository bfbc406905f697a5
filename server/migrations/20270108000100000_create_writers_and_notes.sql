-- Up Migration

-- One row for each installation of the app. The same row identifies it as a reader.
CREATE TABLE writers (
    id uuid PRIMARY KEY,
    secret_hash bytea NOT NULL CHECK (length(secret_hash) = 32),
    is_banned boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE notes (
    id uuid PRIMARY KEY,
    writer_id uuid NOT NULL REFERENCES writers ON DELETE CASCADE,
    -- Null for a deleted note and for one that was rejected on upload.
    text text CHECK (char_length(text) <= 240),
    place_label text,
    status text NOT NULL CHECK (status IN ('pending', 'approved', 'rejected', 'deleted')),
    moderation_reason text,
    -- Cleared after 30 days. An index can sort by this flag, but not by a comparison with now().
    is_recent boolean NOT NULL DEFAULT true,
    delivered_count integer NOT NULL DEFAULT 0,
    unresolved_report_count integer NOT NULL DEFAULT 0 CHECK (unresolved_report_count >= 0),
    -- The note's group in the review queue, lowest first. Null when no review is due.
    review_priority smallint GENERATED ALWAYS AS (
        CASE
            WHEN status IN ('rejected', 'deleted') THEN NULL
            WHEN moderation_reason = 'self_harm' THEN 1
            WHEN moderation_reason = 'reported' OR unresolved_report_count > 0 THEN 2
            WHEN status = 'pending' THEN 3
        END
    ) STORED,
    created_at timestamptz NOT NULL DEFAULT now(),
    CONSTRAINT notes_text_presence CHECK (text IS NOT NULL OR status IN ('rejected', 'deleted'))
) WITH (
    -- Each delivery leaves a dead entry at the start of notes_selection_index, which every later
    -- selection scans. The default threshold, 20% of the table, would let those accumulate.
    autovacuum_vacuum_scale_factor = 0,
    autovacuum_vacuum_threshold = 5000,
    vacuum_index_cleanup = on
);

CREATE INDEX notes_selection_index ON notes (is_recent DESC, delivered_count, created_at)
    WHERE status = 'approved';
CREATE INDEX notes_writer_index ON notes (writer_id, created_at);
CREATE INDEX notes_review_index ON notes (review_priority, created_at, id)
    WHERE review_priority IS NOT NULL;

-- Down Migration

DROP TABLE notes, writers;
