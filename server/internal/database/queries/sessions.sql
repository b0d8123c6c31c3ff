-- name: InsertSession :exec
INSERT INTO sessions (id, user_id, created_at, expires_at) VALUES ($1, $2, $3, $4);

-- name: GetSessionUser :one
SELECT users.id, users.email, users.display_name, users.birth_date, users.role
FROM sessions JOIN users ON users.id = sessions.user_id
WHERE sessions.id = $1;

-- name: ExtendSession :exec
UPDATE sessions SET expires_at = $2 WHERE id = $1;

-- name: DeleteSession :exec
DELETE FROM sessions WHERE id = $1;

-- name: DeleteUserSessions :exec
DELETE FROM sessions WHERE user_id = $1;

-- name: DeleteOtherKnownDevices :exec
DELETE FROM known_devices WHERE user_id = @user_id AND latest_session_id <> @session_id;

-- name: RotateUserBookingSecrets :exec
UPDATE vip_bookings SET secret = gen_random_uuid()
WHERE user_id = $1 AND status NOT IN ('declined', 'cancelled');

-- name: RotateUserTicketSecrets :exec
-- Used tickets are included, because an undone check-in makes one active again.
UPDATE tickets SET secret = gen_random_uuid()
WHERE owner_id = $1 AND status NOT IN ('transferred', 'refunded');

-- name: DeleteExpiredSessions :exec
DELETE FROM sessions WHERE expires_at <= @now;

-- name: DeleteExpiredIdempotencyKeys :exec
DELETE FROM idempotency_keys WHERE created_at <= @created_before;
