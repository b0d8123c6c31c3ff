-- name: AcquireExclusiveLock :exec
SELECT pg_advisory_xact_lock(hashtextextended(sqlc.arg(name)::text, 0));

-- name: AcquireSharedLock :exec
SELECT pg_advisory_xact_lock_shared(hashtextextended(sqlc.arg(name)::text, 0));
