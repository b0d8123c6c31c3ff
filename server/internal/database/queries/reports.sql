-- name: SumLedgerByQuarterHour :many
-- Every zone's offset is a multiple of 15 minutes, so a group lies in exactly one hour and one night.
-- A reversal is attributed to the type and the staff member of the transaction that it reverses.
SELECT date_bin('15 minutes', entry.created_at, sqlc.arg(starts_at)::timestamptz)::timestamptz AS quarter_hour,
    entry.venue_id, entry.tender, entry.staff_id, entry.type,
    original.staff_id AS original_staff_id, coalesce(original.type, entry.type)::wallet_transaction_type AS original_type,
    (entry.order_id IS NOT NULL)::boolean AS has_order,
    count(*) AS entry_count, sum(entry.amount_cents)::bigint AS amount_cents
FROM wallet_transactions AS entry
-- A lateral lookup with a limit never becomes a hash join over the whole ledger.
LEFT JOIN LATERAL (
    SELECT reversed.staff_id, reversed.type FROM wallet_transactions AS reversed
    WHERE reversed.id = entry.reversed_transaction_id LIMIT 1
) AS original ON true
WHERE entry.created_at >= sqlc.arg(starts_at)::timestamptz AND entry.created_at < sqlc.arg(ends_at)::timestamptz
GROUP BY 1, 2, 3, 4, 5, 6, 7, 8;

-- name: SumTicketOrders :many
SELECT method, false AS is_refund, sum(quantity)::bigint AS ticket_count, sum(total_cents)::bigint AS total_cents
FROM orders
WHERE kind = 'tickets' AND paid_at >= sqlc.arg(starts_at)::timestamptz AND paid_at < sqlc.arg(ends_at)::timestamptz
GROUP BY method
UNION ALL
SELECT method, true, sum(quantity)::bigint, sum(total_cents)::bigint
FROM orders
WHERE kind = 'tickets' AND refunded_at >= sqlc.arg(starts_at)::timestamptz AND refunded_at < sqlc.arg(ends_at)::timestamptz
GROUP BY method;

-- name: ListPublishedEventsStartingBetween :many
SELECT id, venue_id, starts_at FROM events
WHERE status = 'published' AND starts_at >= @earliest_start AND starts_at < @latest_start;

-- name: ListOverviewEventIDs :many
SELECT id FROM events WHERE status = 'published' AND ends_at > @now AND doors_at <= @latest_doors_at;

-- name: SumReportEvents :many
SELECT events.id, stock.sold_count, stock.stock_count, revenue.ticket_revenue_cents,
    (tickets.admitted_count + vip.admitted_count)::bigint AS admitted_count,
    (tickets.expected_count + vip.expected_count)::bigint AS expected_count,
    vip.checked_in_table_count, vip.confirmed_table_count
FROM events,
LATERAL (
    SELECT coalesce(sum(sold), 0)::bigint AS sold_count, coalesce(sum(ticket_types.stock), 0)::bigint AS stock_count
    FROM ticket_types WHERE ticket_types.event_id = events.id
) AS stock,
LATERAL (
    SELECT coalesce(sum(total_cents), 0)::bigint AS ticket_revenue_cents
    FROM orders WHERE orders.event_id = events.id AND orders.kind = 'tickets' AND orders.status = 'paid'
) AS revenue,
LATERAL (
    SELECT count(*) FILTER (WHERE ticket.status = 'used') AS admitted_count, count(*) AS expected_count
    FROM tickets AS ticket WHERE ticket.event_id = events.id AND ticket.status IN ('active', 'pendingTransfer', 'used')
) AS tickets,
LATERAL (
    SELECT coalesce(sum(party_size) FILTER (WHERE booking.status = 'checkedIn'), 0) AS admitted_count,
        coalesce(sum(party_size), 0) AS expected_count,
        count(*) FILTER (WHERE booking.status = 'checkedIn') AS checked_in_table_count, count(*) AS confirmed_table_count
    FROM vip_bookings AS booking WHERE booking.event_id = events.id AND booking.status IN ('confirmed', 'checkedIn')
) AS vip
WHERE events.id = ANY(sqlc.arg(event_ids)::uuid[])
ORDER BY events.starts_at, events.id;

-- name: ListRetainedDeposits :many
SELECT vip_bookings.id, vip_bookings.status, events.title AS event_title, vip_areas.name AS area_name,
    users.display_name AS guest_name, orders.total_cents
FROM vip_bookings
JOIN orders ON orders.id = vip_bookings.deposit_order_id
JOIN events ON events.id = vip_bookings.event_id
JOIN vip_areas ON vip_areas.id = vip_bookings.area_id
JOIN users ON users.id = vip_bookings.user_id
WHERE vip_bookings.event_id = ANY(sqlc.arg(event_ids)::uuid[])
    AND vip_bookings.status IN ('confirmed', 'checkedIn', 'cancelled')
    AND orders.status = 'paid' AND orders.total_cents > 0
ORDER BY events.starts_at, vip_areas.name, vip_bookings.id;

-- name: ListStaffNames :many
SELECT id, display_name FROM users WHERE id = ANY(sqlc.arg(ids)::uuid[]);

-- name: CountOpenAdminTasks :one
SELECT (SELECT count(*) FROM vip_bookings WHERE status = 'requested') AS pending_vip_request_count,
    (SELECT count(*) FROM wallets JOIN users ON users.id = user_id WHERE shortfall_cents > 0 AND deleted_at IS NULL) AS blocked_wallet_count;
