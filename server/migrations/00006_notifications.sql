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
CREATE INDEX notifications_unread_index ON notifications (user_id) WHERE read_at IS NULL;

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

CREATE TABLE sent_reminders (
    event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
    -- Part of the key, so a postponed event gets a new reminder.
    doors_at timestamptz NOT NULL,
    user_id uuid NOT NULL REFERENCES users,
    PRIMARY KEY (event_id, doors_at, user_id)
);
