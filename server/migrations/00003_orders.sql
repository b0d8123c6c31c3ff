-- +goose Up
CREATE TYPE order_kind AS ENUM ('tickets', 'vipDeposit', 'topup');
CREATE TYPE order_status AS ENUM ('pending', 'paid', 'failed', 'refunded');
CREATE TYPE payment_method AS ENUM ('card', 'wallet', 'complimentary');

CREATE TABLE orders (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users,
    kind order_kind NOT NULL,
    method payment_method NOT NULL,
    status order_status NOT NULL,
    event_id uuid CONSTRAINT orders_event_exists REFERENCES events,
    ticket_type_id uuid CONSTRAINT orders_ticket_type_exists REFERENCES ticket_types,
    quantity integer NOT NULL CHECK (quantity BETWEEN 1 AND 10),
    total_cents integer NOT NULL CHECK (total_cents >= 0),
    created_at timestamptz NOT NULL,
    -- End of a card order's reservation.
    expires_at timestamptz,
    paid_at timestamptz,
    refunded_at timestamptz,
    -- Differs from method when a card payment was credited to the wallet. NULL for a free order.
    refunded_to payment_method
);
CREATE INDEX orders_user_id_index ON orders (user_id);
CREATE INDEX orders_event_id_index ON orders (event_id);
CREATE INDEX orders_expiry_index ON orders (expires_at) WHERE status = 'pending';
CREATE UNIQUE INDEX orders_one_reservation_per_user ON orders (user_id, ticket_type_id) WHERE status = 'pending';

CREATE TYPE vip_booking_status AS ENUM (
    'pendingPayment', 'requested', 'confirmed', 'declined', 'cancelled', 'checkedIn'
);

CREATE TABLE vip_areas (
    id uuid PRIMARY KEY,
    venue_id uuid NOT NULL CONSTRAINT vip_areas_venue_exists REFERENCES venues,
    name text NOT NULL,
    capacity integer NOT NULL CHECK (capacity >= 1),
    min_spend_cents integer NOT NULL CHECK (min_spend_cents >= 0),
    deposit_cents integer NOT NULL CHECK (deposit_cents >= 0),
    is_active boolean NOT NULL DEFAULT true,
    version integer NOT NULL DEFAULT 1
);

CREATE TABLE vip_bookings (
    id uuid PRIMARY KEY,
    event_id uuid NOT NULL CONSTRAINT vip_bookings_event_exists REFERENCES events,
    area_id uuid NOT NULL CONSTRAINT vip_bookings_area_exists REFERENCES vip_areas,
    user_id uuid NOT NULL REFERENCES users,
    party_size integer NOT NULL CHECK (party_size >= 1),
    note text NOT NULL,
    status vip_booking_status NOT NULL,
    deposit_order_id uuid NOT NULL UNIQUE REFERENCES orders,
    -- The area's minimum spend at the time of the request.
    min_spend_cents integer NOT NULL,
    -- Covered by the HMAC of the booking's QR payloads; never leaves the server.
    secret uuid NOT NULL DEFAULT gen_random_uuid(),
    checked_in_at timestamptz,
    checked_in_by uuid REFERENCES users,
    created_at timestamptz NOT NULL
);
CREATE INDEX vip_bookings_user_id_index ON vip_bookings (user_id);
CREATE INDEX vip_bookings_event_id_index ON vip_bookings (event_id);
CREATE UNIQUE INDEX vip_bookings_one_confirmed_per_area ON vip_bookings (event_id, area_id)
WHERE status IN ('confirmed', 'checkedIn');
CREATE UNIQUE INDEX vip_bookings_one_open_request_per_user ON vip_bookings (event_id, area_id, user_id)
WHERE status IN ('pendingPayment', 'requested');
