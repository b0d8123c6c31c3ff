-- name: InsertVIPBooking :exec
INSERT INTO vip_bookings (id, event_id, area_id, user_id, party_size, note, status, deposit_order_id, min_spend_cents, created_at)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10);

-- name: ChangeVIPBookingStatus :exec
UPDATE vip_bookings SET status = $2 WHERE id = $1;

-- name: GetVIPBookingDetails :one
SELECT * FROM vip_booking_details WHERE id = $1;

-- name: LockVIPBookingByID :one
SELECT * FROM vip_bookings WHERE id = $1 FOR NO KEY UPDATE;

-- name: LockOpenVIPRequestOfUser :one
SELECT * FROM vip_bookings
WHERE event_id = $1 AND area_id = $2 AND user_id = $3 AND status IN ('pendingPayment', 'requested')
FOR NO KEY UPDATE;

-- name: LockCompetingVIPRequests :many
-- Sorted by user, which is the order in which the refunds must lock the wallets.
SELECT * FROM vip_bookings
WHERE event_id = $1 AND area_id = $2 AND id <> $3 AND status IN ('pendingPayment', 'requested')
ORDER BY user_id
FOR NO KEY UPDATE;

-- name: ListVIPBookingsOfUser :many
SELECT * FROM vip_booking_details
WHERE user_id = @user_id AND NOT (status = 'cancelled' AND deposit_status = 'failed')
    AND (created_at, id) < (sqlc.arg(cursor_time)::timestamptz, sqlc.arg(cursor_id)::uuid)
ORDER BY created_at DESC, id DESC
LIMIT sqlc.arg(row_limit)::bigint;

-- name: ListVIPRequestQueue :many
SELECT * FROM vip_booking_details
WHERE status = 'requested' AND (sqlc.narg(event_id)::uuid IS NULL OR event_id = sqlc.narg(event_id))
    AND (created_at, id) > (sqlc.arg(cursor_time)::timestamptz, sqlc.arg(cursor_id)::uuid)
ORDER BY created_at, id
LIMIT sqlc.arg(row_limit)::bigint;

-- name: ListVIPRequestHistory :many
SELECT * FROM vip_booking_details
WHERE deposit_status IN ('paid', 'refunded')
    AND (sqlc.narg(status)::vip_booking_status IS NULL OR status = sqlc.narg(status))
    AND (sqlc.narg(event_id)::uuid IS NULL OR event_id = sqlc.narg(event_id))
    AND (created_at, id) < (sqlc.arg(cursor_time)::timestamptz, sqlc.arg(cursor_id)::uuid)
ORDER BY created_at DESC, id DESC
LIMIT sqlc.arg(row_limit)::bigint;

-- name: ListUnansweredVIPRequestIDs :many
SELECT vip_bookings.id FROM vip_bookings JOIN events ON events.id = vip_bookings.event_id
WHERE vip_bookings.status = 'requested' AND events.status = 'published' AND events.starts_at <= @now;
