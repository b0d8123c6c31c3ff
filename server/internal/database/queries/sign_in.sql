-- name: IsDeviceKnownToAddress :one
SELECT EXISTS (
    SELECT FROM known_devices JOIN users ON users.id = known_devices.user_id
    WHERE token_hash = $1 AND users.email = $2
);

-- name: IsDeviceTokenIssued :one
SELECT EXISTS (SELECT FROM known_devices WHERE token_hash = $1);

-- name: UpsertKnownDevice :exec
INSERT INTO known_devices (token_hash, user_id, latest_session_id) VALUES ($1, $2, $3)
ON CONFLICT (token_hash, user_id) DO UPDATE SET latest_session_id = excluded.latest_session_id;

-- name: GetOTPUsage :one
SELECT count(*) FILTER (WHERE created_at > @request_window_start)::bigint AS code_count,
    coalesce(sum(failed_attempt_count), 0)::bigint AS failed_attempt_count
FROM otp_codes
WHERE email = @email AND device_token_hash = @device_token_hash AND created_at > @failure_window_start;

-- name: CountNetworkOTPCodes :one
SELECT count(*) FROM otp_codes WHERE network_hash = @network_hash AND created_at > @window_start;

-- name: InsertOTPCode :exec
INSERT INTO otp_codes (id, email, device_token_hash, network_hash, code_hash, created_at)
VALUES ($1, $2, $3, $4, $5, $6);

-- name: DeleteUnsentOTPCode :exec
-- A code with failed attempts stays, because they count toward the daily limit.
DELETE FROM otp_codes WHERE id = $1 AND failed_attempt_count = 0;

-- name: LockLatestOTPCode :one
SELECT * FROM otp_codes WHERE email = $1 AND device_token_hash = $2
ORDER BY created_at DESC, id DESC LIMIT 1
FOR NO KEY UPDATE;

-- name: RecordFailedOTPAttempt :exec
UPDATE otp_codes SET failed_attempt_count = failed_attempt_count + 1 WHERE id = $1;

-- name: MarkOTPCodeUsed :exec
UPDATE otp_codes SET is_used = true WHERE id = $1;

-- name: DeleteExpiredOTPCodes :exec
DELETE FROM otp_codes WHERE created_at <= @created_before;
