-- +goose Up
CREATE TYPE receipt_outcome AS ENUM ('paid', 'refundedToCard', 'refundedToWallet');

CREATE TABLE store_transactions (
    provider text NOT NULL,
    transaction_id text NOT NULL,
    order_id uuid NOT NULL REFERENCES orders,
    product_id text NOT NULL,
    quantity integer NOT NULL,
    reference text NOT NULL,
    -- SHA-256 of the receipt. NULL when the store's refund notification arrived before any receipt.
    receipt_hash bytea,
    -- The answer to the first submission. A later refund of the order does not change it.
    outcome receipt_outcome NOT NULL,
    -- When the store reported a refund of its own.
    revoked_at timestamptz,
    created_at timestamptz NOT NULL,
    CONSTRAINT store_transactions_used_once PRIMARY KEY (provider, transaction_id)
);
CREATE INDEX store_transactions_order_id_index ON store_transactions (order_id);
CREATE UNIQUE INDEX store_transactions_one_payment_per_order ON store_transactions (order_id) WHERE outcome = 'paid';

CREATE TYPE settlement_action AS ENUM ('consume', 'refund');

CREATE TABLE settlement_outbox (
    provider text NOT NULL,
    transaction_id text NOT NULL,
    action settlement_action NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    next_attempt_at timestamptz NOT NULL,
    PRIMARY KEY (provider, transaction_id),
    FOREIGN KEY (provider, transaction_id) REFERENCES store_transactions
);
CREATE INDEX settlement_outbox_due_index ON settlement_outbox (next_attempt_at);

-- The cancelled events whose orders are not all refunded yet.
CREATE TABLE pending_event_cancellations (
    event_id uuid PRIMARY KEY REFERENCES events ON DELETE CASCADE
);

CREATE TABLE waitlist_entries (
    ticket_type_id uuid NOT NULL REFERENCES ticket_types ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (ticket_type_id, user_id)
);
CREATE INDEX waitlist_entries_user_id_index ON waitlist_entries (user_id);
