-- name: ListDJs :many
SELECT * FROM djs ORDER BY lower(unaccent(name)), id;

-- name: GetDJ :one
SELECT * FROM djs WHERE id = $1;

-- name: LockDJ :one
SELECT * FROM djs WHERE id = $1 FOR NO KEY UPDATE;

-- name: ListUpcomingSlotsOfDJ :many
SELECT slots.* FROM slots JOIN events ON events.id = slots.event_id
WHERE slots.dj_id = @dj_id AND slots.ends_at > @now AND events.status = 'published'
ORDER BY slots.starts_at, slots.id
LIMIT @row_limit;

-- name: InsertDJ :one
INSERT INTO djs (id, name, photo_id, bio, genres) VALUES ($1, $2, $3, $4, $5) RETURNING *;

-- name: UpdateDJ :one
UPDATE djs SET name = $2, photo_id = $3, bio = $4, genres = $5, version = version + 1 WHERE id = $1 RETURNING *;

-- name: DeleteObsoleteSlotsOfDJ :exec
DELETE FROM slots USING events
WHERE slots.dj_id = @dj_id AND events.id = slots.event_id AND (slots.ends_at <= @now OR events.status = 'cancelled');

-- name: DeleteDJ :one
DELETE FROM djs WHERE id = $1 RETURNING id;
