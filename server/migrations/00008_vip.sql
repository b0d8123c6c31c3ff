-- +goose Up
CREATE INDEX vip_bookings_area_id_index ON vip_bookings (area_id);
CREATE INDEX vip_bookings_page_index ON vip_bookings (created_at, id);
CREATE INDEX vip_bookings_requested_index ON vip_bookings (created_at, id) WHERE status = 'requested';

-- The night report reads orders by the time of their payment and of their refund.
CREATE INDEX orders_paid_at_index ON orders (paid_at) WHERE kind = 'tickets';
CREATE INDEX orders_refunded_at_index ON orders (refunded_at) WHERE refunded_at IS NOT NULL;
