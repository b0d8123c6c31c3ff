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

-- A request can be authenticated just before its account is deleted. The lock makes one of the two
-- transactions wait, so either the deletion sees the new order or ticket, or the insert fails.
-- +goose StatementBegin
CREATE FUNCTION reject_deleted_user() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    user_id uuid;
BEGIN
    IF TG_TABLE_NAME = 'orders' THEN user_id := NEW.user_id; ELSE user_id := NEW.owner_id; END IF;
    PERFORM FROM users WHERE id = user_id AND deleted_at IS NULL FOR KEY SHARE;
    IF NOT FOUND THEN
        RAISE EXCEPTION 'insert into %: user % is deleted or does not exist', TG_TABLE_NAME, user_id
        USING ERRCODE = 'check_violation', CONSTRAINT = 'user_not_deleted';
    END IF;
    RETURN NEW;
END
$$;
-- +goose StatementEnd
CREATE TRIGGER orders_user_not_deleted BEFORE INSERT ON orders
FOR EACH ROW EXECUTE FUNCTION reject_deleted_user();
-- Any other ticket is covered by its order.
CREATE TRIGGER tickets_user_not_deleted BEFORE INSERT ON tickets
FOR EACH ROW WHEN (NEW.source_ticket_id IS NOT NULL) EXECUTE FUNCTION reject_deleted_user();
