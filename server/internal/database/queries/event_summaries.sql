-- name: ListEventSummaries :many
SELECT * FROM event_summaries WHERE id = ANY(sqlc.arg(ids)::uuid[]);
