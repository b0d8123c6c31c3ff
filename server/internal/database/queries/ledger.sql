-- name: AppendWalletTransaction :execrows
-- Writes no row when the entry is a purchase and the wallet is blocked.
WITH wallet AS (
    UPDATE wallets
    SET balance_cents = balance_cents + @amount_cents, coin_balance = coin_balance + @coins_delta,
        pay_code_counter = pay_code_counter + sqlc.arg(uses_pay_code)::boolean::integer
    WHERE wallets.user_id = @user_id AND (shortfall_cents = 0 OR NOT sqlc.arg(is_purchase)::boolean)
    RETURNING wallets.user_id, balance_cents, coin_balance
)
INSERT INTO wallet_transactions (
    id, user_id, type, amount_cents, coins_delta, resulting_balance_cents, resulting_coin_balance,
    venue_id, staff_id, order_id, tender, reversed_transaction_id, description, created_at
)
SELECT @id, wallet.user_id, @type, @amount_cents, @coins_delta, wallet.balance_cents, wallet.coin_balance,
    sqlc.narg(venue_id), sqlc.narg(staff_id), sqlc.narg(order_id), sqlc.narg(tender),
    sqlc.narg(reversed_transaction_id), @description, @created_at
FROM wallet;

-- name: LockWallet :one
SELECT * FROM wallets WHERE user_id = $1 FOR NO KEY UPDATE;

-- name: AddWalletShortfall :exec
UPDATE wallets SET shortfall_cents = shortfall_cents + @amount_cents WHERE user_id = @user_id;
