-- name: GetTicketReferences :one
-- The columns never change, so they can be read before the locks that they identify.
SELECT event_id, order_id FROM tickets WHERE id = $1;

-- name: LockTicketOrderShared :exec
SELECT 1 FROM orders WHERE id = $1 FOR SHARE;

-- name: LockTicketForTransfer :one
SELECT * FROM tickets WHERE id = $1 FOR NO KEY UPDATE;

-- name: MarkTicketPendingTransfer :exec
UPDATE tickets SET status = 'pendingTransfer', transfer_to_email = @email::text WHERE id = @id;

-- name: ClearTicketTransfer :exec
UPDATE tickets SET status = 'active', transfer_to_email = NULL WHERE id = $1;

-- name: CompleteTicketTransfer :exec
WITH source AS (
    UPDATE tickets SET status = 'transferred' WHERE tickets.id = @source_ticket_id
    RETURNING tickets.id, tickets.order_id, tickets.event_id, tickets.ticket_type_id
)
INSERT INTO tickets (id, order_id, event_id, ticket_type_id, owner_id, source_ticket_id, created_at)
SELECT @id, source.order_id, source.event_id, source.ticket_type_id, @owner_id, source.id, @created_at FROM source;

-- name: GetAcceptedTicketID :one
SELECT id FROM tickets WHERE source_ticket_id = @source_ticket_id::uuid AND owner_id = @owner_id;

-- name: ListExpiredTransferTicketIDs :many
SELECT tickets.id FROM tickets JOIN events ON events.id = tickets.event_id
WHERE tickets.status = 'pendingTransfer' AND tickets.transfer_to_email IS NOT NULL
    AND events.starts_at <= @now AND events.status <> 'cancelled';

-- name: CountRecentTransferOffers :one
SELECT count(*) FILTER (WHERE sender_id = @sender_id) AS sent_count,
    count(*) FILTER (WHERE recipient_email = @recipient_email) AS received_count
FROM recent_transfer_offers
WHERE (sender_id = @sender_id OR recipient_email = @recipient_email) AND created_at > @window_start;

-- name: InsertRecentTransferOffer :exec
INSERT INTO recent_transfer_offers (id, sender_id, recipient_email, created_at) VALUES ($1, $2, $3, $4);

-- name: DeleteOldTransferOffers :exec
DELETE FROM recent_transfer_offers WHERE created_at <= @window_start;
