-- name: ListVIPAreas :many
SELECT vip_areas.* FROM vip_areas JOIN venues ON venues.id = vip_areas.venue_id
ORDER BY venues.created_at, venues.id, vip_areas.capacity, vip_areas.name, vip_areas.id;

-- name: ListEventVIPAreas :many
SELECT sqlc.embed(vip_areas),
    EXISTS (
        SELECT FROM vip_bookings AS booking
        WHERE booking.event_id = @event_id AND booking.area_id = vip_areas.id AND booking.status IN ('confirmed', 'checkedIn')
    ) AS is_taken,
    EXISTS (
        SELECT FROM vip_bookings AS booking
        WHERE booking.event_id = @event_id AND booking.area_id = vip_areas.id AND booking.user_id = @user_id
            AND booking.status = 'requested'
    ) AS has_open_request
FROM vip_areas
WHERE vip_areas.venue_id = @venue_id AND vip_areas.is_active
ORDER BY vip_areas.capacity, vip_areas.name, vip_areas.id;

-- name: LockVIPArea :one
SELECT * FROM vip_areas WHERE id = $1 FOR NO KEY UPDATE;

-- name: LockRequestedVIPArea :one
-- The shared lock keeps the area from being edited while a request is checked against it.
SELECT sqlc.embed(vip_areas),
    EXISTS (
        SELECT FROM vip_bookings AS booking
        WHERE booking.event_id = @event_id AND booking.area_id = vip_areas.id AND booking.status IN ('confirmed', 'checkedIn')
    ) AS is_taken
FROM vip_areas
WHERE vip_areas.id = @id AND vip_areas.venue_id = @venue_id
FOR SHARE;

-- name: GetVIPAreaUsage :one
SELECT count(*) AS booking_count,
    coalesce(max(party_size) FILTER (
        WHERE events.ends_at > @now AND vip_bookings.status NOT IN ('declined', 'cancelled')
    ), 0)::integer AS largest_upcoming_party_size
FROM vip_bookings JOIN events ON events.id = vip_bookings.event_id
WHERE vip_bookings.area_id = @area_id;

-- name: InsertVIPArea :one
INSERT INTO vip_areas (id, venue_id, name, capacity, min_spend_cents, deposit_cents, is_active)
VALUES ($1, $2, $3, $4, $5, $6, $7)
RETURNING *;

-- name: UpdateVIPArea :one
UPDATE vip_areas
SET venue_id = $2, name = $3, capacity = $4, min_spend_cents = $5, deposit_cents = $6, is_active = $7, version = version + 1
WHERE id = $1
RETURNING *;

-- name: DeleteVIPArea :one
DELETE FROM vip_areas WHERE id = $1 RETURNING id;
