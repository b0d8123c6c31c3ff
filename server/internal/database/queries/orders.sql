-- name: InsertOrder :exec
INSERT INTO orders (
    id, user_id, kind, method, status, event_id, ticket_type_id, quantity, total_cents, created_at, expires_at, paid_at
) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12);

-- name: GetOrder :one
SELECT * FROM orders WHERE id = $1;

-- name: LockOrder :one
SELECT * FROM orders WHERE id = $1 FOR NO KEY UPDATE;

-- name: MarkOrderPaid :exec
UPDATE orders SET status = 'paid', paid_at = $2 WHERE id = $1;

-- name: MarkOrderFailed :exec
UPDATE orders SET status = 'failed' WHERE id = $1 AND status = 'pending';

-- name: MarkOrderRefunded :exec
UPDATE orders SET status = 'refunded', refunded_at = $2, refunded_to = $3 WHERE id = $1;

-- name: ListExpiredOrderIDs :many
SELECT id FROM orders WHERE status = 'pending' AND expires_at <= sqlc.arg(now)::timestamptz ORDER BY expires_at;
