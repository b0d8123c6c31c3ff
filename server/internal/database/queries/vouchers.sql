-- name: InsertVoucher :one
INSERT INTO vouchers (id, user_id, reward_id, title, icon, coin_cost, created_at)
VALUES ($1, $2, $3, $4, $5, $6, $7)
RETURNING *;

-- name: ListVouchers :many
-- The IDs are time-ordered.
SELECT * FROM vouchers
WHERE user_id = @user_id
    AND ((used_at IS NULL), id) < (sqlc.arg(before_is_unused)::boolean, sqlc.arg(before_id)::uuid)
ORDER BY (used_at IS NULL) DESC, id DESC
LIMIT @row_limit::integer;

-- name: GetOwnVoucher :one
SELECT * FROM vouchers WHERE id = $1 AND user_id = $2;

-- name: UseVoucher :execrows
UPDATE vouchers SET used_at = $2, used_by = $3 WHERE id = $1 AND used_at IS NULL;

-- name: GetScannedVoucher :one
SELECT vouchers.user_id, vouchers.title, vouchers.icon, vouchers.used_at,
    guest.display_name AS guest_name, guest.deleted_at AS guest_deleted_at, staff.display_name AS used_by_name
FROM vouchers
JOIN users guest ON guest.id = vouchers.user_id
JOIN users staff ON staff.id = vouchers.used_by
WHERE vouchers.id = $1;
