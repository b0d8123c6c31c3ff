-- name: InsertWaitlistEntry :exec
INSERT INTO waitlist_entries (ticket_type_id, user_id, created_at) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING;

-- name: DeleteWaitlistEntry :exec
DELETE FROM waitlist_entries WHERE ticket_type_id = $1 AND user_id = $2;

-- name: ListUserWaitlistEntries :many
SELECT waitlist_entries.ticket_type_id, ticket_types.event_id
FROM waitlist_entries
JOIN ticket_types ON ticket_types.id = waitlist_entries.ticket_type_id
JOIN events ON events.id = ticket_types.event_id
WHERE waitlist_entries.user_id = @user_id AND events.status = 'published' AND events.ends_at > sqlc.arg(now)::timestamptz
ORDER BY events.starts_at, waitlist_entries.ticket_type_id;

-- name: LockWaitlistEntriesWithStock :many
SELECT waitlist_entries.user_id, waitlist_entries.ticket_type_id, ticket_types.name AS ticket_type_name,
    ticket_types.event_id, events.title AS event_title
FROM waitlist_entries
JOIN ticket_types ON ticket_types.id = waitlist_entries.ticket_type_id
JOIN events ON events.id = ticket_types.event_id
WHERE ticket_types.sold < ticket_types.stock AND events.status = 'published'
    AND least(events.ends_at, ticket_types.sale_ends_at) > sqlc.arg(now)::timestamptz
    AND (ticket_types.sale_starts_at IS NULL OR ticket_types.sale_starts_at <= sqlc.arg(now)::timestamptz)
ORDER BY waitlist_entries.created_at
LIMIT sqlc.arg(batch_size)::bigint
FOR UPDATE OF waitlist_entries SKIP LOCKED;

-- name: DeleteEventWaitlistEntries :exec
DELETE FROM waitlist_entries USING ticket_types
WHERE ticket_types.id = waitlist_entries.ticket_type_id AND ticket_types.event_id = $1;

-- name: DeleteEndedWaitlistEntries :exec
DELETE FROM waitlist_entries USING ticket_types, events
WHERE ticket_types.id = waitlist_entries.ticket_type_id AND events.id = ticket_types.event_id
    AND events.ends_at <= sqlc.arg(now)::timestamptz;
