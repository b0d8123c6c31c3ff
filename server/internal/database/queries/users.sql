-- name: UpsertUser :one
-- Returns the account of an address, and creates it with its wallet when there is none.
WITH account AS (
    INSERT INTO users (id, email, created_at) VALUES ($1, $2, $3)
    ON CONFLICT (email) DO UPDATE SET email = excluded.email
    RETURNING id
), wallet AS (
    INSERT INTO wallets (user_id) SELECT id FROM account ON CONFLICT DO NOTHING
)
SELECT id FROM account;

-- name: GetUser :one
SELECT * FROM users WHERE id = $1 AND deleted_at IS NULL;

-- name: GetUserByEmail :one
SELECT * FROM users WHERE email = $1 AND deleted_at IS NULL;
