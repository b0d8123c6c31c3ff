-- +goose Up
CREATE EXTENSION IF NOT EXISTS btree_gist;
CREATE EXTENSION IF NOT EXISTS pg_trgm;

CREATE TABLE images (
    id uuid PRIMARY KEY,
    created_at timestamptz NOT NULL
);

CREATE TABLE venues (
    id uuid PRIMARY KEY,
    name text NOT NULL,
    address text NOT NULL,
    hours text NOT NULL,
    time_zone text NOT NULL,
    house_rules text NOT NULL,
    phone text NOT NULL,
    email text NOT NULL,
    version integer NOT NULL DEFAULT 1,
    created_at timestamptz NOT NULL
);

CREATE TYPE event_status AS ENUM ('draft', 'published', 'cancelled');

CREATE TABLE events (
    id uuid PRIMARY KEY,
    venue_id uuid NOT NULL CONSTRAINT events_venue_exists REFERENCES venues,
    title text NOT NULL,
    flyer_id uuid CONSTRAINT events_flyer_exists REFERENCES images,
    doors_at timestamptz NOT NULL,
    starts_at timestamptz NOT NULL,
    ends_at timestamptz NOT NULL,
    dress_code text NOT NULL,
    description text NOT NULL,
    status event_status NOT NULL,
    version integer NOT NULL DEFAULT 1,
    CONSTRAINT events_doors_not_after_start CHECK (doors_at <= starts_at),
    CONSTRAINT events_end_after_start CHECK (ends_at > starts_at)
);
CREATE INDEX events_ends_at_index ON events (ends_at);
CREATE INDEX events_page_index ON events (starts_at, id);

CREATE TABLE ticket_types (
    id uuid PRIMARY KEY,
    event_id uuid NOT NULL CONSTRAINT ticket_types_event_exists REFERENCES events ON DELETE CASCADE,
    name text NOT NULL,
    price_cents integer NOT NULL CHECK (price_cents >= 0),
    stock integer NOT NULL,
    -- Counts issued tickets and unpaid reservations.
    sold integer NOT NULL DEFAULT 0 CHECK (sold >= 0),
    max_per_order integer NOT NULL CHECK (max_per_order BETWEEN 1 AND 10),
    sale_starts_at timestamptz,
    sale_ends_at timestamptz,
    version integer NOT NULL DEFAULT 1,
    CONSTRAINT ticket_types_sold_within_stock CHECK (sold <= stock),
    CONSTRAINT ticket_types_sale_end_after_start CHECK (sale_ends_at > sale_starts_at)
);
CREATE INDEX ticket_types_event_id_index ON ticket_types (event_id);
