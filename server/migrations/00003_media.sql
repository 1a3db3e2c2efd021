-- +goose Up
CREATE TABLE media (
    account_id     uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    key            text NOT NULL,
    -- The file is <MEDIA_DIRECTORY>/<account_id>/<file_name>. A file's content never changes.
    file_name      text NOT NULL,
    content_type   text NOT NULL,
    stored_bytes   bigint NOT NULL,
    -- Clean-up keeps the photo until this time, even if nothing names it.
    retained_until timestamptz NOT NULL,
    PRIMARY KEY (account_id, key)
);
CREATE TRIGGER track_used_bytes AFTER INSERT OR DELETE OR UPDATE OF stored_bytes ON media
    FOR EACH ROW EXECUTE FUNCTION track_used_bytes();

-- The server removes only files that are queued here. A rolled-back transaction therefore loses no
-- file, and a server that is started on the wrong database cannot empty the media directory.
CREATE TABLE obsolete_media_files (
    account_id uuid NOT NULL,
    file_name  text NOT NULL,
    PRIMARY KEY (account_id, file_name)
);

-- +goose StatementBegin
CREATE FUNCTION queue_obsolete_media_file() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO obsolete_media_files (account_id, file_name) VALUES (OLD.account_id, OLD.file_name);
    RETURN NULL;
END
$$;
-- +goose StatementEnd
CREATE TRIGGER queue_obsolete_media_file AFTER DELETE OR UPDATE OF file_name ON media
    FOR EACH ROW EXECUTE FUNCTION queue_obsolete_media_file();

-- +goose Down
DROP TABLE obsolete_media_files, media;
DROP FUNCTION queue_obsolete_media_file;
