-- name: ListVenues :many
SELECT * FROM venues ORDER BY created_at, id;

-- name: LockVenue :one
SELECT * FROM venues WHERE id = $1 FOR NO KEY UPDATE;

-- name: InsertVenue :one
INSERT INTO venues (id, name, address, hours, time_zone, house_rules, phone, email, created_at)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
RETURNING *;

-- name: UpdateVenue :one
UPDATE venues
SET name = $2, address = $3, hours = $4, time_zone = $5, house_rules = $6, phone = $7, email = $8,
    version = version + 1
WHERE id = $1
RETURNING *;

-- name: DeleteVenue :one
DELETE FROM venues WHERE id = $1 RETURNING id;
