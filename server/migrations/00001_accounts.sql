-- +goose Up
CREATE TABLE accounts (
    id         uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email      text NOT NULL UNIQUE,
    -- The sum of stored_bytes over the account's backups and media, kept by track_used_bytes.
    used_bytes bigint NOT NULL DEFAULT 0,
    created_at timestamptz NOT NULL DEFAULT now()
);

-- +goose StatementBegin
CREATE FUNCTION track_used_bytes() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE accounts
    SET used_bytes = used_bytes + coalesce(NEW.stored_bytes, 0) - coalesce(OLD.stored_bytes, 0)
    WHERE id = coalesce(NEW.account_id, OLD.account_id);
    RETURN NULL;
END
$$;
-- +goose StatementEnd

CREATE TABLE sessions (
    id         uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (account_id);

-- Addresses are stored as HMACs here, because they may belong to nobody who has an account.
CREATE TABLE sign_in_codes (
    id            bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    email_hash    bytea NOT NULL,
    code_hash     bytea NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    is_used       boolean NOT NULL DEFAULT false,
    created_at    timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON sign_in_codes (email_hash, id);

CREATE TABLE sign_in_failures (
    id         bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    email_hash bytea NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON sign_in_failures (email_hash, created_at);

-- +goose Down
DROP TABLE sign_in_failures, sign_in_codes, sessions, accounts;
DROP FUNCTION track_used_bytes;
