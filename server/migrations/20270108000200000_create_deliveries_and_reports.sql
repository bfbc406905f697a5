-- Up Migration

CREATE TABLE deliveries (
    note_id uuid NOT NULL REFERENCES notes ON DELETE CASCADE,
    reader_id uuid NOT NULL REFERENCES writers ON DELETE CASCADE,
    idempotency_key text,
    delivered_at timestamptz NOT NULL DEFAULT now(),
    reaction text CHECK (reaction IN ('smile', 'needed', 'same')),
    -- The time of the first reaction. A changed reaction keeps it, and so stays in the same week.
    reacted_at timestamptz,
    PRIMARY KEY (note_id, reader_id),
    UNIQUE (reader_id, idempotency_key),
    CONSTRAINT deliveries_reaction_time CHECK ((reaction IS NULL) = (reacted_at IS NULL))
);

CREATE INDEX deliveries_daily_limit_index ON deliveries (reader_id, delivered_at);

CREATE TABLE blocks (
    reader_id uuid NOT NULL REFERENCES writers ON DELETE CASCADE,
    blocked_writer_id uuid NOT NULL REFERENCES writers ON DELETE CASCADE,
    created_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (reader_id, blocked_writer_id)
);

CREATE INDEX blocks_blocked_writer_index ON blocks (blocked_writer_id);

CREATE TABLE reports (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    note_id uuid NOT NULL,
    reader_id uuid NOT NULL,
    reason text NOT NULL CHECK (reason IN ('hurtful', 'personal_info', 'spam', 'other')),
    created_at timestamptz NOT NULL DEFAULT now(),
    resolved_at timestamptz,
    UNIQUE (note_id, reader_id),
    FOREIGN KEY (note_id, reader_id) REFERENCES deliveries ON DELETE CASCADE
);

CREATE INDEX reports_reader_index ON reports (reader_id);

CREATE TABLE decisions (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    note_id uuid NOT NULL REFERENCES notes ON DELETE CASCADE,
    decision text NOT NULL CHECK (decision IN ('approve', 'reject')),
    ban_writer boolean NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now()
);

CREATE INDEX decisions_note_index ON decisions (note_id);

-- Down Migration

DROP TABLE decisions, reports, blocks, deliveries;
