-- name: GetWalletTransaction :one
SELECT * FROM wallet_transactions WHERE id = $1;

-- name: IsWalletTransactionReversed :one
SELECT EXISTS (SELECT 1 FROM wallet_transactions WHERE reversed_transaction_id = sqlc.arg(transaction_id)::uuid);

-- name: ListCashierTransactionsByStaff :many
SELECT sqlc.embed(ledger), sqlc.embed(wallets), guest.display_name AS guest_name, guest.deleted_at AS guest_deleted_at,
    staff.display_name AS staff_name, venues.name AS venue_name, venues.time_zone, reversal.id AS reversal_id
FROM wallet_transactions ledger
JOIN wallets ON wallets.user_id = ledger.user_id
JOIN users guest ON guest.id = ledger.user_id
JOIN users staff ON staff.id = ledger.staff_id
JOIN venues ON venues.id = ledger.venue_id
LEFT JOIN wallet_transactions reversal ON reversal.reversed_transaction_id = ledger.id
WHERE ledger.staff_id = sqlc.arg(staff_id)::uuid AND ledger.order_id IS NULL
    AND ledger.created_at <= @before_time AND (ledger.created_at < @before_time OR ledger.id < @before_id)
ORDER BY ledger.created_at DESC, ledger.id DESC
LIMIT @row_limit::integer;

-- name: ListAllCashierTransactions :many
-- Separate from ListCashierTransactionsByStaff, so that each has a plan on its own index.
SELECT sqlc.embed(ledger), sqlc.embed(wallets), guest.display_name AS guest_name, guest.deleted_at AS guest_deleted_at,
    staff.display_name AS staff_name, venues.name AS venue_name, venues.time_zone, reversal.id AS reversal_id
FROM wallet_transactions ledger
JOIN wallets ON wallets.user_id = ledger.user_id
JOIN users guest ON guest.id = ledger.user_id
JOIN users staff ON staff.id = ledger.staff_id
JOIN venues ON venues.id = ledger.venue_id
LEFT JOIN wallet_transactions reversal ON reversal.reversed_transaction_id = ledger.id
WHERE ledger.staff_id IS NOT NULL AND ledger.order_id IS NULL
    AND ledger.created_at <= @before_time AND (ledger.created_at < @before_time OR ledger.id < @before_id)
ORDER BY ledger.created_at DESC, ledger.id DESC
LIMIT @row_limit::integer;
