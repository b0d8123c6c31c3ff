-- name: GetWallet :one
SELECT * FROM wallets WHERE user_id = $1;

-- name: AcquireWalletLock :exec
SELECT 1 FROM wallets WHERE user_id = $1 FOR NO KEY UPDATE;

-- name: GetWalletWithOwner :one
SELECT sqlc.embed(wallets), users.display_name, users.deleted_at
FROM wallets JOIN users ON users.id = wallets.user_id
WHERE wallets.user_id = $1;

-- name: ListWalletHistory :many
SELECT sqlc.embed(ledger), venues.name AS venue_name, venues.time_zone, orders.kind AS order_kind,
    reversal.id AS reversal_id
FROM wallet_transactions ledger
LEFT JOIN venues ON venues.id = ledger.venue_id
LEFT JOIN orders ON orders.id = ledger.order_id
LEFT JOIN wallet_transactions reversal ON reversal.reversed_transaction_id = ledger.id
WHERE ledger.user_id = @user_id AND ledger.sequence_number < @before_sequence_number
ORDER BY ledger.sequence_number DESC
LIMIT @row_limit::integer;

-- name: ListBlockedWallets :many
SELECT wallets.user_id, users.display_name, users.email, wallets.balance_cents, wallets.shortfall_cents
FROM wallets JOIN users ON users.id = wallets.user_id
WHERE wallets.shortfall_cents > 0 AND users.deleted_at IS NULL AND wallets.user_id > @after_user_id
ORDER BY wallets.user_id
LIMIT @row_limit::integer;

-- name: ReduceWalletShortfall :one
UPDATE wallets SET shortfall_cents = shortfall_cents - @amount_cents WHERE user_id = @user_id RETURNING *;

-- name: IncrementPayCodeCounter :exec
UPDATE wallets SET pay_code_counter = pay_code_counter + 1 WHERE user_id = $1;
