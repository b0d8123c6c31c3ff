-- name: InsertSession :exec
INSERT INTO sessions (id, user_id, created_at, expires_at) VALUES ($1, $2, $3, $4);

-- name: GetSessionUser :one
SELECT users.id, users.email, users.display_name, users.birth_date, users.role
FROM sessions JOIN users ON users.id = sessions.user_id
WHERE sessions.id = $1;

-- name: ExtendSession :exec
UPDATE sessions SET expires_at = $2 WHERE id = $1;
