-- name: ListTicketTypesOfEvents :many
SELECT * FROM ticket_types WHERE event_id = ANY(sqlc.arg(event_ids)::uuid[]) ORDER BY price_cents, id;

-- name: GetTicketTypeEventID :one
SELECT event_id FROM ticket_types WHERE id = $1;

-- name: GetTicketTypeVersion :one
SELECT version FROM ticket_types WHERE id = $1;

-- name: InsertTicketType :one
INSERT INTO ticket_types (id, event_id, name, price_cents, stock, max_per_order, sale_starts_at, sale_ends_at)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
RETURNING *;

-- name: UpdateTicketType :one
UPDATE ticket_types
SET name = $2, price_cents = $3, stock = $4, max_per_order = $5, sale_starts_at = $6, sale_ends_at = $7,
    version = version + 1
WHERE id = $1
RETURNING *;

-- name: DeleteTicketType :exec
DELETE FROM ticket_types WHERE id = $1;
