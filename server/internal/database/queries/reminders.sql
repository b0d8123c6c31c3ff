-- name: ListEventsDueForReminder :many
SELECT events.id, events.title, events.doors_at, venues.name AS venue_name, venues.time_zone
FROM events JOIN venues ON venues.id = events.venue_id
WHERE events.status = 'published' AND events.doors_at > @now AND events.doors_at <= @latest_doors_at;

-- name: ClaimReminderRecipients :many
-- Returns the attendees who have no reminder yet. The fixed order keeps two instances from deadlocking.
INSERT INTO sent_reminders (event_id, doors_at, user_id)
SELECT sqlc.arg(event_id)::uuid, sqlc.arg(doors_at)::timestamptz, attendees.user_id
FROM (
    SELECT owner_id AS user_id FROM tickets WHERE tickets.event_id = sqlc.arg(event_id)::uuid AND tickets.status = 'active'
    UNION
    SELECT vip_bookings.user_id FROM vip_bookings WHERE vip_bookings.event_id = sqlc.arg(event_id)::uuid AND vip_bookings.status = 'confirmed'
) AS attendees
ORDER BY attendees.user_id
ON CONFLICT DO NOTHING
RETURNING user_id;

-- name: DeleteOldSentReminders :exec
DELETE FROM sent_reminders WHERE doors_at < @doors_before;
