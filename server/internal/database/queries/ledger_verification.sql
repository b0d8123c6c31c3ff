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

-- name: ListRunningBalanceDifferences :many
-- Returns the first differing row of each wallet, since one wrong amount shifts all later sums.
WITH running AS (
    SELECT id, user_id, sequence_number, resulting_balance_cents, resulting_coin_balance,
        (sum(amount_cents) OVER history)::bigint AS running_cents,
        (sum(coins_delta) OVER history)::bigint AS running_coins
    FROM wallet_transactions
    WINDOW history AS (PARTITION BY user_id ORDER BY sequence_number)
)
SELECT DISTINCT ON (user_id) id, user_id, resulting_balance_cents, resulting_coin_balance, running_cents, running_coins
FROM running
WHERE resulting_balance_cents <> running_cents OR resulting_coin_balance <> running_coins
ORDER BY user_id, sequence_number;

-- name: ListOrderLedgerDifferences :many
-- The wallet refunds of a card order have only a lower bound, because each surplus store transaction
-- can add one.
WITH totals AS (
    SELECT orders.id, orders.method, orders.status, orders.total_cents, orders.refunded_to,
        coalesce(-sum(ledger.amount_cents) FILTER (WHERE ledger.type = 'payment'), 0)::bigint AS debited_cents,
        coalesce(sum(ledger.amount_cents) FILTER (WHERE ledger.type = 'refund'), 0)::bigint AS refunded_cents
    FROM orders
    LEFT JOIN wallet_transactions ledger ON ledger.order_id = orders.id AND ledger.user_id = orders.user_id
    GROUP BY orders.id
)
SELECT id, method, status, total_cents, debited_cents, refunded_cents
FROM totals
WHERE debited_cents <> CASE WHEN method = 'wallet' AND status IN ('paid', 'refunded') THEN total_cents ELSE 0 END
    OR (method = 'wallet' AND refunded_cents <> CASE WHEN status = 'refunded' THEN total_cents ELSE 0 END)
    OR (refunded_to = 'wallet' AND refunded_cents < total_cents);
