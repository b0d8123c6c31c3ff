-- name: InsertAuditEntry :exec
INSERT INTO audit_entries (id, actor_id, action, subject_user_id, detail, created_at)
VALUES ($1, $2, $3, $4, $5, $6);

-- name: ListAuditEntries :many
SELECT sqlc.embed(audit_entries),
    coalesce(nullif(actor.display_name, ''), actor.email, '')::text AS actor_name,
    actor.deleted_at AS actor_deleted_at,
    coalesce(nullif(subject.display_name, ''), subject.email, '')::text AS subject_name,
    subject.deleted_at AS subject_deleted_at
FROM audit_entries
LEFT JOIN users AS actor ON actor.id = audit_entries.actor_id
LEFT JOIN users AS subject ON subject.id = audit_entries.subject_user_id
WHERE (audit_entries.created_at, audit_entries.id) < (sqlc.arg(cursor_time)::timestamptz, sqlc.arg(cursor_id)::uuid)
ORDER BY audit_entries.created_at DESC, audit_entries.id DESC
LIMIT sqlc.arg(row_limit)::bigint;
