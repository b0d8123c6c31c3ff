-- +goose Up
CREATE TYPE user_role AS ENUM ('guest', 'door', 'cashier', 'admin');

CREATE TABLE users (
    id uuid PRIMARY KEY,
    email text NOT NULL CONSTRAINT users_email_unique UNIQUE,
    display_name text NOT NULL DEFAULT '',
    birth_date date,
    role user_role NOT NULL DEFAULT 'guest',
    created_at timestamptz NOT NULL,
    deleted_at timestamptz
);

CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users,
    created_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_user_id_index ON sessions (user_id);

CREATE TABLE audit_entries (
    id uuid PRIMARY KEY,
    -- NULL for a change made from the command line or by a store.
    actor_id uuid REFERENCES users,
    action text NOT NULL,
    subject_user_id uuid REFERENCES users,
    detail text NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX audit_entries_page_index ON audit_entries (created_at DESC, id DESC);

CREATE TABLE idempotency_keys (
    user_id uuid NOT NULL,
    operation text NOT NULL,
    key uuid NOT NULL,
    request_hash bytea NOT NULL,
    response bytea NOT NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (key, user_id, operation)
);
