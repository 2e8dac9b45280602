-- +goose Up
CREATE TABLE accounts (
    id            uuid PRIMARY KEY,
    email         text NOT NULL UNIQUE,
    -- NULL for an account that signs in by link only.
    password_hash bytea,
    created_at    timestamptz NOT NULL
);

CREATE TABLE sessions (
    id                  uuid PRIMARY KEY,
    account_id          uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    token_hash          bytea NOT NULL,
    previous_token_hash bytea,
    created_at          timestamptz NOT NULL,
    expires_at          timestamptz NOT NULL
);
CREATE INDEX ON sessions (account_id);
CREATE INDEX ON sessions (expires_at);

CREATE TABLE magic_links (
    token_hash     bytea PRIMARY KEY,
    email          text NOT NULL,
    code_challenge bytea NOT NULL,
    -- The password of a pending sign-up.
    password_hash  bytea,
    expires_at     timestamptz NOT NULL
);
CREATE INDEX ON magic_links (email);

CREATE TABLE attempt_counters (
    -- An HMAC of the limit's name and the e-mail or network address.
    key           bytea PRIMARY KEY,
    attempt_count integer NOT NULL,
    expires_at    timestamptz NOT NULL
);

-- +goose Down
DROP TABLE attempt_counters, magic_links, sessions, accounts;
