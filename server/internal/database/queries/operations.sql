-- name: PingDatabase :exec
SELECT 1;

-- name: IsDevelopmentDatabase :one
SELECT (to_regclass('development_database_marker') IS NOT NULL)::boolean;

-- name: NotifyChannel :exec
SELECT pg_notify(sqlc.arg(channel)::text, payload) FROM unnest(sqlc.arg(payloads)::text[]) AS payload;

-- name: ListRemainingStock :many
-- A draft's ticket types are not public.
SELECT ticket_types.id, (ticket_types.stock - ticket_types.sold)::integer AS remaining
FROM ticket_types JOIN events ON events.id = ticket_types.event_id
WHERE ticket_types.event_id = $1 AND events.status <> 'draft'
ORDER BY ticket_types.id;

-- name: ListActiveSessionRoles :many
SELECT sessions.id, users.role
FROM sessions JOIN users ON users.id = sessions.user_id
WHERE sessions.id = ANY(sqlc.arg(session_ids)::uuid[]) AND sessions.expires_at > sqlc.arg(now);
