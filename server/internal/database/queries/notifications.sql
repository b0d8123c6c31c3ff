-- name: InsertNotification :exec
-- Records the notification and its e-mail. A deleted account gets neither; the lock waits for a deletion in progress.
WITH recipient AS (
    SELECT users.id, users.email FROM users WHERE users.id = @user_id AND deleted_at IS NULL FOR KEY SHARE
), notification AS (
    INSERT INTO notifications (id, user_id, kind, title, body, event_id, created_at)
    SELECT @id, recipient.id, @kind, @title, @body, sqlc.narg(event_id), @created_at FROM recipient
)
INSERT INTO email_outbox (id, recipient, subject, body, next_attempt_at, created_at)
SELECT @id, recipient.email, @title, @body, @created_at, @created_at FROM recipient;

-- name: InsertOutboxEmail :exec
INSERT INTO email_outbox (id, recipient, subject, body, next_attempt_at, created_at)
VALUES (@id, @recipient, @subject, @body, @created_at, @created_at);

-- name: ListNotifications :many
SELECT * FROM notifications
WHERE user_id = @user_id AND (created_at, id) < (sqlc.arg(cursor_time)::timestamptz, sqlc.arg(cursor_id)::uuid)
ORDER BY created_at DESC, id DESC
LIMIT sqlc.arg(row_limit)::bigint;

-- name: CountUnreadNotifications :one
SELECT count(*) FROM notifications WHERE user_id = $1 AND read_at IS NULL;

-- name: GetNotificationTime :one
SELECT created_at FROM notifications WHERE id = $1 AND user_id = $2;

-- name: MarkNotificationsRead :exec
UPDATE notifications SET read_at = sqlc.arg(now)::timestamptz
WHERE user_id = @user_id AND read_at IS NULL
    AND (created_at, id) <= (sqlc.arg(newest_time)::timestamptz, sqlc.arg(newest_id)::uuid);

-- name: ClaimOutboxEmail :one
UPDATE email_outbox SET attempt_count = attempt_count + 1, next_attempt_at = @lease_ends_at
WHERE id = (
    SELECT due.id FROM email_outbox AS due WHERE due.next_attempt_at <= @due_at
    ORDER BY due.next_attempt_at LIMIT 1
    FOR NO KEY UPDATE SKIP LOCKED
)
RETURNING *;

-- name: RescheduleOutboxEmail :exec
UPDATE email_outbox SET next_attempt_at = $2 WHERE id = $1;

-- name: DeleteOutboxEmail :exec
DELETE FROM email_outbox WHERE id = $1;
