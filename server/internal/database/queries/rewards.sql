-- name: ListRewards :many
SELECT * FROM rewards
WHERE is_active OR sqlc.arg(includes_inactive)::boolean
ORDER BY is_active DESC, coin_cost, id;

-- name: LockReward :one
SELECT * FROM rewards WHERE id = $1 FOR NO KEY UPDATE;

-- name: LockRewardShared :one
SELECT * FROM rewards WHERE id = $1 FOR SHARE;

-- name: InsertReward :one
INSERT INTO rewards (id, title, icon, coin_cost, is_active) VALUES ($1, $2, $3, $4, $5) RETURNING *;

-- name: UpdateReward :one
UPDATE rewards SET title = $2, icon = $3, coin_cost = $4, is_active = $5, version = version + 1
WHERE id = $1
RETURNING *;

-- name: DeleteReward :one
DELETE FROM rewards WHERE id = $1 RETURNING id;
