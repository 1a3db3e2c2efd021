-- +goose Up
-- Rows are never deleted, so that an old link cannot show another seller's list.
CREATE TABLE issued_list_codes (
    code text PRIMARY KEY
);

CREATE TABLE price_lists (
    code       text PRIMARY KEY REFERENCES issued_list_codes,
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    level      integer NOT NULL CHECK (level BETWEEN 1 AND 6),
    title      text,
    currency   text,
    item_count integer NOT NULL,
    -- The body of GET /lists/{code} and its entity tag, encoded once when the list is published.
    document   text NOT NULL,
    entity_tag text NOT NULL,
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL,
    revoked_at timestamptz
);
CREATE INDEX ON price_lists (account_id);

CREATE TABLE price_list_photos (
    code      text NOT NULL REFERENCES price_lists ON DELETE CASCADE,
    media_key text NOT NULL,
    PRIMARY KEY (code, media_key)
);

-- Every replica listens on this channel. A trigger also covers the lists of a deleted account.
-- +goose StatementBegin
CREATE FUNCTION notify_price_list_event() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_notify('price_list_events', json_build_object(
        'code', OLD.code,
        'type', CASE WHEN TG_OP = 'UPDATE' AND NEW.revoked_at IS NULL THEN 'republished' ELSE 'revoked' END
    )::text);
    RETURN NULL;
END
$$;
-- +goose StatementEnd
CREATE TRIGGER notify_price_list_event AFTER UPDATE OR DELETE ON price_lists
    FOR EACH ROW WHEN (OLD.revoked_at IS NULL) EXECUTE FUNCTION notify_price_list_event();

-- +goose Down
DROP TABLE price_list_photos, price_lists, issued_list_codes;
DROP FUNCTION notify_price_list_event;
