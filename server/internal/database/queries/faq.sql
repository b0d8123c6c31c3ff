-- name: ListFAQEntries :many
SELECT * FROM faq_entries ORDER BY sort_index, id;

-- name: LockFAQEntry :one
SELECT * FROM faq_entries WHERE id = $1 FOR NO KEY UPDATE;

-- name: LockFAQEntryIDs :many
SELECT id FROM faq_entries ORDER BY id FOR NO KEY UPDATE;

-- name: InsertFAQEntry :one
INSERT INTO faq_entries (id, category, question, answer, sort_index)
VALUES ($1, $2, $3, $4, (SELECT coalesce(max(sort_index), 0) + 1 FROM faq_entries))
RETURNING *;

-- name: UpdateFAQEntry :one
UPDATE faq_entries SET category = $2, question = $3, answer = $4, version = version + 1 WHERE id = $1 RETURNING *;

-- name: ReorderFAQEntries :exec
UPDATE faq_entries SET sort_index = array_position(sqlc.arg(entry_ids)::uuid[], id)
WHERE id = ANY(sqlc.arg(entry_ids)::uuid[]);

-- name: DeleteFAQEntry :one
DELETE FROM faq_entries WHERE id = $1 RETURNING id;
