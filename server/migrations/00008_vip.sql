-- +goose Up
CREATE INDEX vip_bookings_area_id_index ON vip_bookings (area_id);
CREATE INDEX vip_bookings_page_index ON vip_bookings (created_at, id);
CREATE INDEX vip_bookings_requested_index ON vip_bookings (created_at, id) WHERE status = 'requested';

-- The night report reads orders by the time of their payment and of their refund.
CREATE INDEX orders_paid_at_index ON orders (paid_at) WHERE kind = 'tickets';
CREATE INDEX orders_refunded_at_index ON orders (refunded_at) WHERE refunded_at IS NOT NULL;

CREATE VIEW vip_booking_details AS
SELECT booking.id, booking.event_id, booking.area_id, booking.user_id, booking.party_size, booking.note,
    booking.status, booking.deposit_order_id, booking.min_spend_cents, booking.secret, booking.checked_in_at,
    booking.created_at, vip_areas.name AS area_name, orders.total_cents AS deposit_cents, orders.status AS deposit_status,
    users.display_name AS guest_name, (CASE WHEN users.deleted_at IS NULL THEN users.email ELSE '' END)::text AS guest_email,
    (
        SELECT count(*) FROM vip_bookings AS competitor
        WHERE booking.status = 'requested' AND competitor.status = 'requested' AND competitor.id <> booking.id
            AND competitor.event_id = booking.event_id AND competitor.area_id = booking.area_id
    )::bigint AS competing_request_count
FROM vip_bookings AS booking
JOIN vip_areas ON vip_areas.id = booking.area_id
JOIN orders ON orders.id = booking.deposit_order_id
JOIN users ON users.id = booking.user_id;
