-- name: GetOwnedTicket :one
SELECT sqlc.embed(tickets), ticket_types.name AS ticket_type_name
FROM tickets JOIN ticket_types ON ticket_types.id = tickets.ticket_type_id
WHERE tickets.id = @id AND tickets.owner_id = @owner_id;

-- name: ListUpcomingTickets :many
SELECT sqlc.embed(tickets), ticket_types.name AS ticket_type_name
FROM tickets
JOIN ticket_types ON ticket_types.id = tickets.ticket_type_id
JOIN events ON events.id = tickets.event_id
WHERE tickets.owner_id = @owner_id AND events.ends_at > @now AND tickets.status NOT IN ('transferred', 'refunded')
ORDER BY events.starts_at, events.id, tickets.id;

-- name: ListPastTickets :many
SELECT sqlc.embed(tickets), ticket_types.name AS ticket_type_name
FROM tickets
JOIN ticket_types ON ticket_types.id = tickets.ticket_type_id
JOIN events ON events.id = tickets.event_id
WHERE tickets.owner_id = @owner_id AND (events.ends_at <= @now OR tickets.status IN ('transferred', 'refunded'))
    AND (events.starts_at, tickets.id) < (@cursor_time::timestamptz, @cursor_id::uuid)
ORDER BY events.starts_at DESC, tickets.id DESC
LIMIT @row_limit::integer;

-- name: ListIncomingTicketOffers :many
SELECT tickets.id, tickets.event_id, ticket_types.name AS ticket_type_name,
    users.display_name AS sender_display_name, users.email AS sender_email
FROM tickets
JOIN ticket_types ON ticket_types.id = tickets.ticket_type_id
JOIN events ON events.id = tickets.event_id
JOIN users ON users.id = tickets.owner_id
WHERE tickets.transfer_to_email = @email::text AND tickets.status = 'pendingTransfer'
    AND events.starts_at > @now AND events.status = 'published'
ORDER BY events.starts_at, tickets.id;
