-- name: LockEventOfTicketType :exec
-- The lock of event.LockShared, for a caller that does not know the event's ID yet.
SELECT pg_advisory_xact_lock_shared(hashtextextended('event:' || event_id::text, 0)) FROM ticket_types WHERE id = $1;

-- name: GetTicketOffer :one
SELECT sqlc.embed(ticket_types), events.title AS event_title, events.status AS event_status,
    events.ends_at AS event_ends_at, venues.time_zone, reservation.id AS reservation_id
FROM ticket_types
JOIN events ON events.id = ticket_types.event_id
JOIN venues ON venues.id = events.venue_id
LEFT JOIN orders AS reservation
    ON reservation.user_id = @user_id AND reservation.ticket_type_id = ticket_types.id AND reservation.status = 'pending'
WHERE ticket_types.id = @ticket_type_id;

-- name: FailReplacedReservation :one
UPDATE orders SET status = 'failed' WHERE id = $1 AND status = 'pending' RETURNING quantity;

-- name: AddSoldTickets :exec
UPDATE ticket_types SET sold = sold + @sold_delta WHERE id = @id;

-- name: InsertOrderTickets :exec
INSERT INTO tickets (id, order_id, event_id, ticket_type_id, owner_id, created_at)
SELECT unnest(sqlc.arg(ids)::uuid[]), @order_id, @event_id, @ticket_type_id, @owner_id, @created_at;

-- name: LockLiveOrderTickets :many
SELECT tickets.owner_id, recipient.id AS transfer_recipient_id
FROM tickets LEFT JOIN users AS recipient ON recipient.email = tickets.transfer_to_email
WHERE tickets.order_id = $1 AND tickets.status IN ('active', 'pendingTransfer', 'used')
ORDER BY tickets.id
FOR NO KEY UPDATE OF tickets;

-- name: VoidOrderTickets :exec
UPDATE tickets SET status = 'refunded', transfer_to_email = NULL
WHERE order_id = $1 AND status IN ('active', 'pendingTransfer', 'used');
