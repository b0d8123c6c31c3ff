-- +goose Up
CREATE TYPE reward_icon AS ENUM ('cloakroom', 'drink', 'fastLane', 'ticket', 'merchandise', 'gift');

CREATE TABLE rewards (
    id uuid PRIMARY KEY,
    title text NOT NULL,
    icon reward_icon NOT NULL,
    coin_cost integer NOT NULL CHECK (coin_cost >= 1),
    is_active boolean NOT NULL,
    version integer NOT NULL DEFAULT 1
);

CREATE TABLE vouchers (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users,
    reward_id uuid NOT NULL CONSTRAINT vouchers_reward_exists REFERENCES rewards,
    -- The reward as it was at the time of redemption.
    title text NOT NULL,
    icon reward_icon NOT NULL,
    coin_cost integer NOT NULL,
    created_at timestamptz NOT NULL,
    used_at timestamptz,
    used_by uuid REFERENCES users,
    CHECK ((used_at IS NULL) = (used_by IS NULL))
);
CREATE INDEX vouchers_user_id_index ON vouchers (user_id);
CREATE INDEX vouchers_reward_id_index ON vouchers (reward_id);

CREATE TABLE code_rounds (
    id uuid PRIMARY KEY,
    -- Never leaves the server.
    secret_code text NOT NULL CHECK (secret_code ~ '^[0-9]{4}$'),
    prize_coins integer NOT NULL CHECK (prize_coins >= 1),
    starts_at timestamptz NOT NULL,
    ends_at timestamptz NOT NULL,
    winner_id uuid REFERENCES users,
    cracked_at timestamptz,
    version integer NOT NULL DEFAULT 1,
    CHECK (ends_at > starts_at),
    CHECK ((winner_id IS NULL) = (cracked_at IS NULL)),
    -- A cracked round is closed, so another may use the rest of its period.
    CONSTRAINT code_rounds_no_overlap EXCLUDE USING gist (tstzrange(starts_at, ends_at) WITH &&) WHERE (winner_id IS NULL)
);
CREATE INDEX code_rounds_page_index ON code_rounds (starts_at, id);

CREATE TABLE guesses (
    round_id uuid NOT NULL CONSTRAINT guesses_round_exists REFERENCES code_rounds,
    user_id uuid NOT NULL REFERENCES users,
    guess_number integer NOT NULL CONSTRAINT guesses_at_most_six CHECK (guess_number BETWEEN 1 AND 6),
    value text NOT NULL,
    exact_count integer NOT NULL,
    misplaced_count integer NOT NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (round_id, user_id, guess_number)
);
