-- name: LockDoorTicket :exec
SELECT 1 FROM tickets WHERE id = $1 FOR NO KEY UPDATE;

-- name: LockDoorBooking :exec
SELECT 1 FROM vip_bookings WHERE id = $1 FOR NO KEY UPDATE;

-- name: GetDoorTicket :one
-- The literal kind lets the planner drop the other half of door_entries.
SELECT sqlc.embed(door_entries), sqlc.embed(event_summaries), holders.display_name AS holder_name, holders.birth_date AS holder_birth_date,
    vip_areas.name AS table_area_name, vip_bookings.party_size AS table_party_size
FROM door_entries
JOIN event_summaries ON event_summaries.id = door_entries.event_id
JOIN users AS holders ON holders.id = door_entries.holder_id
LEFT JOIN vip_bookings ON vip_bookings.user_id = door_entries.holder_id
    AND vip_bookings.event_id = door_entries.event_id AND vip_bookings.status IN ('confirmed', 'checkedIn')
LEFT JOIN vip_areas ON vip_areas.id = vip_bookings.area_id
WHERE door_entries.kind = 'ticket' AND door_entries.id = $1
LIMIT 1;

-- name: GetDoorBooking :one
SELECT sqlc.embed(door_entries), sqlc.embed(event_summaries), holders.display_name AS holder_name, holders.birth_date AS holder_birth_date
FROM door_entries
JOIN event_summaries ON event_summaries.id = door_entries.event_id
JOIN users AS holders ON holders.id = door_entries.holder_id
WHERE door_entries.kind = 'vip' AND door_entries.id = $1;

-- name: GetStaffMember :one
SELECT display_name, role FROM users WHERE id = $1;

-- name: AdmitTicket :exec
UPDATE tickets SET status = 'used', used_at = @now::timestamptz, used_by = @staff_id::uuid,
    was_checked_in = true, transfer_to_email = NULL
WHERE id = @id;

-- name: AdmitVIPBooking :exec
UPDATE vip_bookings SET status = 'checkedIn', checked_in_at = @now::timestamptz, checked_in_by = @staff_id::uuid
WHERE id = @id;

-- name: UndoTicketAdmission :exec
UPDATE tickets SET status = 'active', used_at = NULL, used_by = NULL WHERE id = $1;

-- name: UndoVIPBookingAdmission :exec
UPDATE vip_bookings SET status = 'confirmed', checked_in_at = NULL, checked_in_by = NULL WHERE id = $1;

-- name: InsertCheckIn :exec
INSERT INTO check_ins (id, event_id, ticket_id, vip_booking_id, staff_id, result, reason, is_manual, created_at)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9);

-- name: ListDoorEventIDs :many
SELECT id FROM events WHERE status = 'published' AND ends_at > @now ORDER BY doors_at, id LIMIT @row_limit::integer;

-- name: CountDoorAdmissions :many
SELECT event_id, coalesce(sum(party_size) FILTER (WHERE status = 'used'), 0)::integer AS admitted_count,
    sum(party_size)::integer AS expected_count
FROM door_entries
WHERE event_id = ANY(@event_ids::uuid[]) AND status IN ('active', 'pendingTransfer', 'used')
GROUP BY event_id;

-- name: SearchDoorAttendees :many
SELECT users.id, users.display_name, users.email, users.birth_date FROM users
WHERE (users.display_name ILIKE @pattern OR users.email ILIKE @pattern) AND users.id IN (
    SELECT holder_id FROM door_entries WHERE event_id = @event_id AND status IN ('active', 'pendingTransfer', 'used')
)
ORDER BY lower(users.display_name), users.id
LIMIT @row_limit::integer;

-- name: ListAttendeeEntries :many
SELECT sqlc.embed(door_entries), staff.display_name AS used_by_name, staff.role AS used_by_role
FROM door_entries LEFT JOIN users AS staff ON staff.id = door_entries.used_by
WHERE door_entries.event_id = @event_id AND door_entries.holder_id = ANY(@holder_ids::uuid[])
    AND door_entries.status IN ('active', 'pendingTransfer', 'used')
ORDER BY door_entries.kind, door_entries.id;

-- name: ListTonightEntries :many
SELECT door_entries.* FROM door_entries JOIN events ON events.id = door_entries.event_id
WHERE door_entries.holder_id = @holder_id AND door_entries.status IN ('active', 'pendingTransfer', 'used')
    AND events.status = 'published' AND events.ends_at > @now AND events.doors_at <= @latest_doors_at
ORDER BY events.doors_at, events.id, door_entries.kind, door_entries.id;
