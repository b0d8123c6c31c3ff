-- Order IDs are time-ordered, so the primary key sorts these lists and a sale updates no index for them.

-- name: ListRecentOrderIDs :many
SELECT id FROM orders
WHERE id < @before_id AND (sqlc.narg(event_id)::uuid IS NULL OR event_id = sqlc.narg(event_id))
ORDER BY id DESC
LIMIT sqlc.arg(query_limit)::bigint;

-- name: SearchOrderIDsByPurchaser :many
SELECT orders.id FROM orders JOIN users ON users.id = orders.user_id
WHERE (users.email ILIKE sqlc.arg(pattern)::text OR users.display_name ILIKE sqlc.arg(pattern)::text)
    AND orders.id < @before_id AND (sqlc.narg(event_id)::uuid IS NULL OR orders.event_id = sqlc.narg(event_id))
ORDER BY orders.id DESC
LIMIT sqlc.arg(query_limit)::bigint;

-- name: ListOrderDetails :many
SELECT sqlc.embed(orders), users.display_name, users.email, ticket_types.name AS ticket_type_name,
    (SELECT count(*) FROM tickets WHERE tickets.order_id = orders.id AND tickets.status = 'used') AS used_ticket_count
FROM orders
JOIN users ON users.id = orders.user_id
LEFT JOIN ticket_types ON ticket_types.id = orders.ticket_type_id
WHERE orders.id = ANY(sqlc.arg(ids)::uuid[])
    AND (sqlc.narg(event_id)::uuid IS NULL OR orders.event_id = sqlc.narg(event_id))
ORDER BY orders.id DESC;
