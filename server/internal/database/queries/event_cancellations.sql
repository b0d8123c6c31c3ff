-- name: StartEventCancellation :exec
WITH cancelled AS (
    UPDATE events SET status = 'cancelled', version = version + 1 WHERE events.id = $1 RETURNING events.id
)
INSERT INTO pending_event_cancellations (event_id) SELECT id FROM cancelled;

-- name: ListPendingEventCancellations :many
SELECT event_id FROM pending_event_cancellations;

-- name: ListOpenEventOrderIDs :many
SELECT id FROM orders WHERE event_id = sqlc.arg(event_id)::uuid AND status IN ('pending', 'paid') ORDER BY id;

-- name: SumOpenEventOrders :one
SELECT count(*) AS order_count,
    coalesce(sum(quantity) FILTER (WHERE status = 'paid' AND kind = 'tickets'), 0)::bigint AS ticket_count,
    coalesce(sum(total_cents) FILTER (WHERE status = 'paid' AND kind = 'tickets'), 0)::bigint AS ticket_cents,
    count(*) FILTER (WHERE status = 'paid' AND kind = 'vipDeposit') AS deposit_count,
    coalesce(sum(total_cents) FILTER (WHERE status = 'paid' AND kind = 'vipDeposit'), 0)::bigint AS deposit_cents
FROM orders WHERE event_id = sqlc.arg(event_id)::uuid AND status IN ('pending', 'paid');

-- name: FinishEventCancellation :exec
DELETE FROM pending_event_cancellations WHERE event_id = $1;
