-- +goose Up
CREATE TABLE backups (
    id            bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    account_id    uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    revision      bigint NOT NULL,
    -- size_bytes and checksum (SHA-256) describe the snapshot before compression.
    size_bytes    bigint NOT NULL,
    checksum      bytea NOT NULL,
    stored_bytes  bigint NOT NULL,
    record_counts jsonb NOT NULL,
    -- NULL means that the snapshot does not name its photos, so it protects all of them.
    media_keys    text[],
    created_at    timestamptz NOT NULL DEFAULT clock_timestamp(),
    UNIQUE (account_id, revision)
);
CREATE TRIGGER track_used_bytes AFTER INSERT OR DELETE ON backups
    FOR EACH ROW EXECUTE FUNCTION track_used_bytes();

-- One gzip stream, split so that no query holds a whole snapshot in memory.
CREATE TABLE backup_chunks (
    backup_id   bigint NOT NULL REFERENCES backups ON DELETE CASCADE,
    chunk_index integer NOT NULL,
    data        bytea NOT NULL,
    PRIMARY KEY (backup_id, chunk_index)
);
ALTER TABLE backup_chunks ALTER COLUMN data SET STORAGE EXTERNAL;

-- +goose Down
DROP TABLE backup_chunks, backups;
