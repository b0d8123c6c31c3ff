-- name: ListPosts :many
-- Without published_until, scheduled posts are included.
SELECT * FROM posts
WHERE (sqlc.narg(published_until)::timestamptz IS NULL OR published_at <= sqlc.narg(published_until))
    AND (published_at, id) < (sqlc.arg(cursor_time)::timestamptz, sqlc.arg(cursor_id)::uuid)
ORDER BY published_at DESC, id DESC
LIMIT @row_limit;

-- name: GetPost :one
SELECT * FROM posts WHERE id = $1;

-- name: LockPost :one
SELECT * FROM posts WHERE id = $1 FOR NO KEY UPDATE;

-- name: InsertPost :one
INSERT INTO posts (id, title, body, image_id, event_id, published_at) VALUES ($1, $2, $3, $4, $5, $6) RETURNING *;

-- name: UpdatePost :one
UPDATE posts
SET title = $2, body = $3, image_id = $4, event_id = $5, published_at = $6, version = version + 1
WHERE id = $1
RETURNING *;

-- name: DeletePost :one
DELETE FROM posts WHERE id = $1 RETURNING id;
