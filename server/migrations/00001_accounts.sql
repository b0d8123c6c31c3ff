-- +goose Up
CREATE EXTENSION IF NOT EXISTS pg_trgm;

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
CREATE INDEX users_page_index ON users (created_at DESC, id DESC);
CREATE INDEX users_staff_index ON users (role) WHERE role <> 'guest';
CREATE INDEX users_email_search_index ON users USING gin (email gin_trgm_ops);
CREATE INDEX users_display_name_search_index ON users USING gin (display_name gin_trgm_ops);

CREATE TABLE otp_codes (
    id uuid PRIMARY KEY,
    email text NOT NULL,
    -- Selects the allowance: a known device's own, or the address's shared one when empty.
    device_token_hash bytea NOT NULL,
    network_hash bytea NOT NULL,
    code_hash bytea NOT NULL,
    failed_attempt_count integer NOT NULL DEFAULT 0,
    is_used boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL
);
CREATE INDEX otp_codes_allowance_index ON otp_codes (email, device_token_hash, created_at);
CREATE INDEX otp_codes_network_index ON otp_codes (network_hash, created_at);

CREATE TABLE known_devices (
    token_hash bytea NOT NULL,
    user_id uuid NOT NULL REFERENCES users,
    -- No foreign key: a device stays known after its session has ended.
    latest_session_id uuid NOT NULL,
    PRIMARY KEY (token_hash, user_id)
);
CREATE INDEX known_devices_user_id_index ON known_devices (user_id);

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
-- Rows arrive in time order, so a block-range index serves the clean-up at almost no cost per insert.
CREATE INDEX idempotency_keys_created_at_index ON idempotency_keys USING brin (created_at);
