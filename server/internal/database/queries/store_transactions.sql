-- name: InsertStoreTransaction :exec
INSERT INTO store_transactions (
    provider, transaction_id, order_id, product_id, quantity, reference, receipt_hash, outcome, created_at
) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9);

-- name: GetStoreTransaction :one
SELECT * FROM store_transactions WHERE provider = $1 AND transaction_id = $2;

-- name: GetReceiptOutcome :one
SELECT outcome FROM store_transactions WHERE order_id = $1 AND provider = $2 AND receipt_hash = $3;

-- name: GetPayingStoreTransaction :one
SELECT * FROM store_transactions WHERE order_id = $1 AND outcome = 'paid';

-- name: MarkStoreTransactionRevoked :exec
UPDATE store_transactions SET revoked_at = $3 WHERE provider = $1 AND transaction_id = $2;

-- name: EnqueueSettlement :exec
-- A refund replaces a consumption that is still waiting.
INSERT INTO settlement_outbox (provider, transaction_id, action, next_attempt_at) VALUES ($1, $2, $3, $4)
ON CONFLICT (provider, transaction_id) DO UPDATE
SET action = excluded.action, attempt_count = 0, next_attempt_at = excluded.next_attempt_at;

-- name: ClaimDueSettlement :one
-- Schedules the retry in advance: after 1 minute, doubling up to 64 minutes.
UPDATE settlement_outbox AS outbox
SET attempt_count = outbox.attempt_count + 1,
    next_attempt_at = sqlc.arg(now)::timestamptz + interval '1 minute' * (1 << least(outbox.attempt_count, 6))
FROM store_transactions AS purchase
WHERE purchase.provider = outbox.provider AND purchase.transaction_id = outbox.transaction_id
    AND (outbox.provider, outbox.transaction_id) = (
        SELECT due.provider, due.transaction_id FROM settlement_outbox AS due
        WHERE due.next_attempt_at <= sqlc.arg(due_at)::timestamptz
        ORDER BY due.next_attempt_at LIMIT 1 FOR NO KEY UPDATE SKIP LOCKED
    )
RETURNING outbox.provider, outbox.transaction_id, outbox.action, purchase.order_id, purchase.product_id,
    purchase.quantity, purchase.reference;

-- name: DeleteSettlement :exec
DELETE FROM settlement_outbox WHERE provider = $1 AND transaction_id = $2 AND action = $3;
