-- name: GetIdempotencyKey :one
SELECT request_hash, response FROM idempotency_keys WHERE key = $1 AND user_id = $2 AND operation = $3;

-- name: InsertIdempotencyKey :exec
INSERT INTO idempotency_keys (key, user_id, operation, request_hash, response, created_at)
VALUES ($1, $2, $3, $4, $5, $6);

-- name: VoidIdempotencyKey :exec
-- Waits for a transaction that is storing the same key. No request has an empty hash.
INSERT INTO idempotency_keys (key, user_id, operation, request_hash, response, created_at)
VALUES ($1, $2, $3, '', 'null', $4)
ON CONFLICT DO NOTHING;
