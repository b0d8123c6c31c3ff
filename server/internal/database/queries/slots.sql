-- name: ListEventSlots :many
SELECT sqlc.embed(slots), djs.name AS dj_name, djs.photo_id AS dj_photo_id
FROM slots JOIN djs ON djs.id = slots.dj_id
WHERE slots.event_id = $1
ORDER BY slots.starts_at, slots.floor;

-- name: GetSlot :one
SELECT sqlc.embed(slots), djs.name AS dj_name, djs.photo_id AS dj_photo_id
FROM slots JOIN djs ON djs.id = slots.dj_id
WHERE slots.id = $1;

-- name: FindFloorSpelling :one
SELECT floor FROM slots
WHERE event_id = @event_id AND id <> @excluded_slot_id AND lower(floor) = lower(sqlc.arg(floor)::text)
LIMIT 1;

-- name: InsertSlot :exec
INSERT INTO slots (id, event_id, dj_id, floor, starts_at, ends_at) VALUES ($1, $2, $3, $4, $5, $6);

-- name: UpdateSlot :exec
UPDATE slots SET dj_id = $2, floor = $3, starts_at = $4, ends_at = $5, version = version + 1 WHERE id = $1;

-- name: ShiftEventSlots :exec
UPDATE slots
SET starts_at = starts_at + make_interval(secs => sqlc.arg(offset_seconds)::float8),
    ends_at = ends_at + make_interval(secs => sqlc.arg(offset_seconds)::float8),
    version = version + 1
WHERE event_id = @event_id;

-- name: DeleteSlot :exec
DELETE FROM slots WHERE id = $1;
