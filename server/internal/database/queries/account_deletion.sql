-- name: GetDeletionBlockers :one
WITH upcoming_events AS (
    SELECT events.id FROM events WHERE events.ends_at > @now AND events.status <> 'cancelled'
)
SELECT
    EXISTS (
        SELECT FROM tickets
        WHERE tickets.owner_id = @user_id AND tickets.status IN ('active', 'pendingTransfer', 'used')
            AND tickets.event_id IN (SELECT id FROM upcoming_events)
    ) AS has_upcoming_ticket,
    EXISTS (
        SELECT FROM vip_bookings
        WHERE vip_bookings.user_id = @user_id AND (
            vip_bookings.status IN ('pendingPayment', 'requested')
            OR vip_bookings.status IN ('confirmed', 'checkedIn') AND vip_bookings.event_id IN (SELECT id FROM upcoming_events)
        )
    ) AS has_open_booking,
    EXISTS (
        SELECT FROM orders
        WHERE orders.user_id = @user_id AND orders.status = 'paid' AND orders.total_cents > 0
            AND orders.event_id IN (SELECT id FROM upcoming_events)
    ) AS has_upcoming_purchase,
    EXISTS (
        SELECT FROM orders
        WHERE orders.user_id = @user_id AND (
            orders.status = 'pending'
            OR orders.status = 'paid' AND orders.event_id IN (SELECT event_id FROM pending_event_cancellations)
        )
    ) AS has_pending_payment;

-- name: LockUserForDeletion :one
-- FOR UPDATE also waits for each transaction that has inserted a row that references the user.
SELECT * FROM users WHERE id = $1 AND deleted_at IS NULL FOR UPDATE;

-- name: TryLockWallet :one
SELECT user_id FROM wallets WHERE user_id = $1 FOR NO KEY UPDATE SKIP LOCKED;

-- name: ClearUserBookingNotes :exec
UPDATE vip_bookings SET note = '' WHERE user_id = $1 AND note <> '';

-- name: DeleteUserWaitlistEntries :exec
DELETE FROM waitlist_entries WHERE user_id = $1;

-- name: ReturnTicketsOfferedToAddress :many
UPDATE tickets SET status = 'active', transfer_to_email = NULL
WHERE transfer_to_email = sqlc.arg(email)::text AND status = 'pendingTransfer'
RETURNING owner_id, event_id;

-- name: ClearTicketTransferAddress :exec
UPDATE tickets SET transfer_to_email = NULL WHERE transfer_to_email = sqlc.arg(email)::text AND status <> 'pendingTransfer';

-- name: DeleteAddressOTPCodes :exec
DELETE FROM otp_codes WHERE email = $1;

-- name: RedactTransferNotices :exec
-- The title of a transfer notice starts with the name of the other party. Only the notices of the
-- events for which the user held a ticket, and the invitations that the user sent, can name them.
WITH redacted_notices AS (
    UPDATE notifications SET title = 'Someone' || substr(title, length(sqlc.arg(name)::text) + 1)
    WHERE kind = 'transfer' AND starts_with(title, sqlc.arg(name)::text || ' ')
        AND notifications.event_id IN (SELECT tickets.event_id FROM tickets WHERE tickets.owner_id = sqlc.arg(user_id)::uuid)
    RETURNING notifications.id
)
UPDATE email_outbox SET subject = 'Someone' || substr(subject, length(sqlc.arg(name)::text) + 1)
WHERE starts_with(subject, sqlc.arg(name)::text || ' ') AND (
    email_outbox.id IN (SELECT id FROM redacted_notices)
    OR recipient IN (SELECT recipient_email FROM recent_transfer_offers WHERE sender_id = sqlc.arg(user_id)::uuid)
);

-- name: RedactIdempotencyResponses :exec
-- Empties the JSON string json_name in every property whose name ends in Name, such as guestName.
-- The rows stay, because they keep a staff member's retry from running again.
UPDATE idempotency_keys
SET response = convert_to(replace(convert_from(response, 'UTF8'), 'Name":' || sqlc.arg(json_name)::text, 'Name":""'), 'UTF8')
WHERE position(convert_to('Name":' || sqlc.arg(json_name)::text, 'UTF8') IN response) > 0;

-- name: AnonymizeUser :exec
WITH deleted_sessions AS (
    DELETE FROM sessions WHERE sessions.user_id = @user_id
), deleted_devices AS (
    DELETE FROM known_devices WHERE known_devices.user_id = @user_id
), deleted_notifications AS (
    DELETE FROM notifications WHERE notifications.user_id = @user_id
), deleted_emails AS (
    DELETE FROM email_outbox WHERE recipient = @email
), deleted_idempotency_keys AS (
    DELETE FROM idempotency_keys WHERE idempotency_keys.user_id = @user_id
), deleted_offers AS (
    DELETE FROM recent_transfer_offers WHERE recipient_email = @email
), redacted_audit_entries AS (
    UPDATE audit_entries SET detail = '' WHERE subject_user_id = @user_id AND action = 'birthDateCorrected'
)
UPDATE users
SET email = users.id::text || '@deleted.invalid', display_name = '', birth_date = NULL, role = 'guest',
    deleted_at = sqlc.arg(now)::timestamptz
WHERE users.id = @user_id;
