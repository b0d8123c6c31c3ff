-- name: InsertAuditEntry :exec
INSERT INTO audit_entries (id, actor_id, action, subject_user_id, detail, created_at)
VALUES ($1, $2, $3, $4, $5, $6);
