-- +goose Up
ALTER TABLE accounts ADD COLUMN sync_revision bigint NOT NULL DEFAULT 0;

CREATE TABLE favourites (
    account_id  uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    stop_id     text NOT NULL,
    id          uuid NOT NULL,
    name        text NOT NULL,
    town        text NOT NULL,
    lat         double precision NOT NULL,
    lon         double precision NOT NULL,
    line_filter jsonb NOT NULL,
    sort_index  integer NOT NULL,
    deleted     boolean NOT NULL,
    created_at  timestamptz NOT NULL,
    updated_at  timestamptz NOT NULL,
    sorted_at   timestamptz NOT NULL,
    revision    bigint NOT NULL,
    PRIMARY KEY (account_id, stop_id)
);

CREATE TABLE settings (
    account_id    uuid PRIMARY KEY REFERENCES accounts ON DELETE CASCADE,
    language      text NOT NULL,
    area_id       text NOT NULL,
    theme         text NOT NULL,
    ticket_owned  boolean NOT NULL,
    map_style     text NOT NULL,
    map_colors    text NOT NULL,
    vehicle_style text NOT NULL,
    app_icon      text NOT NULL,
    updated_at    timestamptz NOT NULL,
    revision      bigint NOT NULL
);

-- The replacement of each future timestamp, so that a repeated request gets the same one.
CREATE TABLE clamped_timestamps (
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    claimed_at timestamptz NOT NULL,
    clamped_to timestamptz NOT NULL,
    PRIMARY KEY (account_id, claimed_at)
);

-- +goose Down
DROP TABLE clamped_timestamps, settings, favourites;
ALTER TABLE accounts DROP COLUMN sync_revision;
