-- name: GetActiveCodeRound :one
-- Of the started rounds, the open one closes last.
SELECT * FROM code_rounds WHERE starts_at <= sqlc.arg(now)
ORDER BY coalesce(cracked_at, ends_at) DESC, id DESC
LIMIT 1;

-- name: GetNextCodeRoundStart :one
SELECT starts_at FROM code_rounds WHERE starts_at > sqlc.arg(now) ORDER BY starts_at LIMIT 1;

-- name: LockCodeRound :one
SELECT * FROM code_rounds WHERE id = $1 FOR NO KEY UPDATE;

-- name: SetCodeRoundWinner :one
UPDATE code_rounds SET winner_id = $2, cracked_at = $3 WHERE id = $1 RETURNING *;

-- name: ListAdminCodeRounds :many
SELECT sqlc.embed(code_rounds), winner.display_name AS winner_name,
    (SELECT count(*) FROM guesses WHERE round_id = code_rounds.id) AS guess_count,
    (SELECT count(*) FROM guesses WHERE round_id = code_rounds.id AND guess_number = 1) AS player_count
FROM code_rounds LEFT JOIN users winner ON winner.id = code_rounds.winner_id
WHERE (code_rounds.starts_at, code_rounds.id) < (sqlc.arg(before_time)::timestamptz, sqlc.arg(before_id)::uuid)
ORDER BY code_rounds.starts_at DESC, code_rounds.id DESC
LIMIT @row_limit::integer;

-- name: InsertCodeRound :one
INSERT INTO code_rounds (id, secret_code, prize_coins, starts_at, ends_at) VALUES ($1, $2, $3, $4, $5) RETURNING *;

-- name: UpdateCodeRound :one
UPDATE code_rounds SET secret_code = $2, prize_coins = $3, starts_at = $4, ends_at = $5, version = version + 1
WHERE id = $1
RETURNING *;

-- name: DeleteCodeRound :one
DELETE FROM code_rounds WHERE id = $1 RETURNING id;

-- name: CountRoundGuesses :one
SELECT count(*) AS guess_count, count(*) FILTER (WHERE guess_number = 1) AS player_count
FROM guesses WHERE round_id = $1;

-- name: ListUserGuesses :many
SELECT * FROM guesses WHERE round_id = $1 AND user_id = $2 ORDER BY guess_number;

-- name: InsertGuess :one
INSERT INTO guesses (round_id, user_id, guess_number, value, exact_count, misplaced_count, created_at)
VALUES ($1, $2, $3, $4, $5, $6, $7)
RETURNING *;
