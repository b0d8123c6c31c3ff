-- name: InsertLedgerCheckpoints :exec
-- Adds a checkpoint at the end of each hour that has entries and ends by until.
WITH latest AS (
    (SELECT instant, balance_cents FROM ledger_checkpoints ORDER BY instant DESC LIMIT 1)
    UNION ALL SELECT '-infinity', 0
    ORDER BY instant DESC LIMIT 1
), hours AS (
    SELECT date_trunc('hour', created_at, 'UTC') + interval '1 hour' AS instant, sum(amount_cents) AS amount_cents
    FROM wallet_transactions
    WHERE created_at >= (SELECT instant FROM latest) AND created_at < date_trunc('hour', sqlc.arg(until)::timestamptz, 'UTC')
    GROUP BY 1
)
INSERT INTO ledger_checkpoints (instant, balance_cents)
SELECT hours.instant, latest.balance_cents + sum(hours.amount_cents) OVER (ORDER BY hours.instant) FROM hours, latest
ON CONFLICT DO NOTHING;

-- name: SumLedgerBefore :one
WITH checkpoint AS (
    SELECT instant, balance_cents FROM ledger_checkpoints WHERE instant <= sqlc.arg(before)::timestamptz ORDER BY instant DESC LIMIT 1
)
SELECT (coalesce((SELECT balance_cents FROM checkpoint), 0) + coalesce(sum(amount_cents), 0))::bigint
FROM wallet_transactions
WHERE created_at >= coalesce((SELECT instant FROM checkpoint), '-infinity') AND created_at < sqlc.arg(before)::timestamptz;
