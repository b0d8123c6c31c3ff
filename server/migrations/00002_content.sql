-- +goose Up
CREATE EXTENSION IF NOT EXISTS btree_gist;
CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE EXTENSION IF NOT EXISTS unaccent;

CREATE TABLE images (
    id uuid PRIMARY KEY,
    -- The upload, or the last time that the cleanup job found a reference to the image.
    last_used_at timestamptz NOT NULL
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

CREATE TABLE djs (
    id uuid PRIMARY KEY,
    name text NOT NULL,
    photo_id uuid CONSTRAINT djs_photo_exists REFERENCES images,
    bio text NOT NULL,
    genres text[] NOT NULL,
    version integer NOT NULL DEFAULT 1
);

CREATE TABLE slots (
    id uuid PRIMARY KEY,
    event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
    dj_id uuid NOT NULL CONSTRAINT slots_dj_exists REFERENCES djs,
    floor text NOT NULL,
    starts_at timestamptz NOT NULL,
    ends_at timestamptz NOT NULL,
    version integer NOT NULL DEFAULT 1,
    CONSTRAINT slots_end_after_start CHECK (ends_at > starts_at),
    -- DEFERRABLE moves the check to the end of the statement, so one UPDATE can shift a whole program.
    CONSTRAINT slots_no_overlap_on_floor EXCLUDE USING gist (
        event_id WITH =, lower(floor) WITH =, tstzrange(starts_at, ends_at) WITH &&
    ) DEFERRABLE
);
CREATE INDEX slots_dj_id_index ON slots (dj_id, ends_at);

CREATE TABLE posts (
    id uuid PRIMARY KEY,
    title text NOT NULL,
    body text NOT NULL,
    image_id uuid CONSTRAINT posts_image_exists REFERENCES images,
    event_id uuid CONSTRAINT posts_event_exists REFERENCES events ON DELETE SET NULL,
    published_at timestamptz NOT NULL,
    version integer NOT NULL DEFAULT 1
);
CREATE INDEX posts_page_index ON posts (published_at DESC, id DESC);

CREATE TABLE faq_entries (
    id uuid PRIMARY KEY,
    category text NOT NULL,
    question text NOT NULL,
    answer text NOT NULL,
    sort_index integer NOT NULL,
    version integer NOT NULL DEFAULT 1
);

CREATE VIEW event_summaries AS
SELECT events.id, events.title, events.status, events.flyer_id, events.doors_at, events.starts_at,
    events.ends_at, events.venue_id, venues.name AS venue_name, venues.time_zone
FROM events JOIN venues ON venues.id = events.venue_id;
