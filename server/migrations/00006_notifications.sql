-- +goose Up
CREATE TYPE notification_kind AS ENUM (
    'transfer', 'vipDecision', 'eventCancelled', 'refund', 'stockReturned', 'reminder', 'ticketIssued'
);

CREATE TABLE notifications (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users,
    kind notification_kind NOT NULL,
    title text NOT NULL,
    body text NOT NULL,
    event_id uuid REFERENCES events ON DELETE SET NULL,
    created_at timestamptz NOT NULL,
    read_at timestamptz
);
CREATE INDEX notifications_page_index ON notifications (user_id, created_at DESC, id DESC);

CREATE TABLE email_outbox (
    id uuid PRIMARY KEY,
    recipient text NOT NULL,
    subject text NOT NULL,
    body text NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    next_attempt_at timestamptz NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX email_outbox_due_index ON email_outbox (next_attempt_at);
