-- name: ListWalletDifferences :many
SELECT wallets.user_id, wallets.balance_cents, wallets.coin_balance,
    coalesce(sum(amount_cents), 0)::bigint AS ledger_cents,
    coalesce(sum(coins_delta), 0)::bigint AS ledger_coins
FROM wallets LEFT JOIN wallet_transactions USING (user_id)
GROUP BY wallets.user_id
HAVING wallets.balance_cents <> coalesce(sum(amount_cents), 0)
    OR wallets.coin_balance <> coalesce(sum(coins_delta), 0);

-- name: ListStockDifferences :many
WITH claims AS (
    SELECT ticket_type_id, 1 AS quantity FROM tickets WHERE status IN ('active', 'pendingTransfer', 'used')
    UNION ALL
    SELECT ticket_type_id, quantity FROM orders WHERE status = 'pending' AND kind = 'tickets'
)
SELECT ticket_types.id, ticket_types.sold, coalesce(sum(claims.quantity), 0)::bigint AS recorded_count
FROM ticket_types LEFT JOIN claims ON claims.ticket_type_id = ticket_types.id
GROUP BY ticket_types.id
HAVING ticket_types.sold <> coalesce(sum(claims.quantity), 0);
