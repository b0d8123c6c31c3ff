-- name: ListUpcomingEvents :many
-- The has_tickets condition is the SQL form of the sale state onSale.
SELECT events.id, events.starts_at FROM events
WHERE events.status = 'published' AND events.ends_at > @now
    AND (events.starts_at, events.id) > (sqlc.arg(cursor_time)::timestamptz, sqlc.arg(cursor_id)::uuid)
    AND (sqlc.narg(venue_id)::uuid IS NULL OR events.venue_id = sqlc.narg(venue_id))
    AND strpos(lower(unaccent(events.title)), lower(unaccent(sqlc.arg(search)::text))) > 0
    AND (NOT sqlc.arg(has_tickets)::boolean OR EXISTS (
        SELECT FROM ticket_types
        WHERE ticket_types.event_id = events.id AND sold < stock
            AND (sale_starts_at IS NULL OR sale_starts_at <= @now)
            AND (sale_ends_at IS NULL OR sale_ends_at > @now)
    ))
ORDER BY events.starts_at, events.id
LIMIT @row_limit;

-- name: ListAdminUpcomingEvents :many
SELECT id, starts_at FROM events
WHERE ends_at > @now
    AND (starts_at, id) > (sqlc.arg(cursor_time)::timestamptz, sqlc.arg(cursor_id)::uuid)
    AND strpos(lower(unaccent(title)), lower(unaccent(sqlc.arg(search)::text))) > 0
ORDER BY starts_at, id
LIMIT @row_limit;

-- name: ListAdminPastEvents :many
SELECT id, starts_at FROM events
WHERE ends_at <= @now
    AND (starts_at, id) < (sqlc.arg(cursor_time)::timestamptz, sqlc.arg(cursor_id)::uuid)
    AND strpos(lower(unaccent(title)), lower(unaccent(sqlc.arg(search)::text))) > 0
ORDER BY starts_at DESC, id DESC
LIMIT @row_limit;

-- name: GetEventDetails :one
SELECT events.description, events.dress_code, events.version, venues.address AS venue_address,
    EXISTS (SELECT FROM vip_areas WHERE vip_areas.venue_id = events.venue_id AND is_active) AS has_vip_areas
FROM events JOIN venues ON venues.id = events.venue_id
WHERE events.id = $1;

-- name: GetEventSalesStatus :one
-- Every booking has an order, so has_orders covers bookings too.
SELECT EXISTS (SELECT FROM orders WHERE orders.event_id = sqlc.arg(event_id)::uuid) AS has_orders,
    EXISTS (
        SELECT FROM vip_bookings
        WHERE vip_bookings.event_id = sqlc.arg(event_id)::uuid AND status NOT IN ('declined', 'cancelled')
    ) AS has_open_bookings;

-- name: InsertEvent :exec
INSERT INTO events (id, venue_id, title, flyer_id, doors_at, starts_at, ends_at, dress_code, description, status)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10);

-- name: UpdateEvent :exec
UPDATE events
SET venue_id = $2, title = $3, flyer_id = $4, doors_at = $5, starts_at = $6, ends_at = $7, dress_code = $8,
    description = $9, status = $10, version = version + 1
WHERE id = $1;

-- name: DeleteEvent :exec
DELETE FROM events WHERE id = $1;
