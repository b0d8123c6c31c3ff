-- name: InsertNotification :exec
-- Records the notification and its e-mail. A deleted account gets neither.
WITH recipient AS (
    SELECT users.id, users.email FROM users WHERE users.id = @user_id AND deleted_at IS NULL
), notification AS (
    INSERT INTO notifications (id, user_id, kind, title, body, event_id, created_at)
    SELECT @id, recipient.id, @kind, @title, @body, sqlc.narg(event_id), @created_at FROM recipient
)
INSERT INTO email_outbox (id, recipient, subject, body, next_attempt_at, created_at)
SELECT @id, recipient.email, @title, @body, @created_at, @created_at FROM recipient;

-- name: InsertOutboxEmail :exec
INSERT INTO email_outbox (id, recipient, subject, body, next_attempt_at, created_at)
VALUES (@id, @recipient, @subject, @body, @created_at, @created_at);
