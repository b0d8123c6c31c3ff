-- name: InsertImage :exec
INSERT INTO images (id, last_used_at) VALUES ($1, $2);

-- name: MarkUsedImages :exec
UPDATE images SET last_used_at = @now
WHERE id IN (
    SELECT used.id FROM images AS used
    WHERE used.id IN (SELECT flyer_id FROM events UNION SELECT photo_id FROM djs UNION SELECT image_id FROM posts)
    ORDER BY used.id
    FOR NO KEY UPDATE
);

-- name: ListUnusedImageIDs :many
SELECT id FROM images WHERE last_used_at <= $1;

-- name: DeleteImage :exec
DELETE FROM images WHERE id = $1;
