package notification

import (
	"context"
	"time"

	"github.com/google/uuid"

	"nightjar/internal/database"
	"nightjar/internal/database/sqlc"
	"nightjar/internal/mail"
)

// Notice is a message for one user. Title and Body are in the guest's own words.
type Notice struct {
	UserID    uuid.UUID
	Kind      sqlc.NotificationKind
	Title     string
	Body      string
	EventID   *uuid.UUID
	CreatedAt time.Time
}

// Record puts notice into the user's inbox and the e-mail outbox, as part of tx.
func Record(ctx context.Context, tx *database.Tx, notice Notice) error {
	tx.PublishAfterCommit(database.Change{Topic: database.TopicNotifications, UserID: notice.UserID})
	return tx.Pipelined.InsertNotification(ctx, sqlc.InsertNotificationParams{
		ID:        database.NewID(),
		UserID:    notice.UserID,
		Kind:      notice.Kind,
		Title:     notice.Title,
		Body:      notice.Body,
		EventID:   notice.EventID,
		CreatedAt: notice.CreatedAt,
	})
}

// EnqueueEmail puts a message for an address without an account into the outbox, as part of tx.
func EnqueueEmail(ctx context.Context, tx *database.Tx, message mail.Message, now time.Time) error {
	return tx.Pipelined.InsertOutboxEmail(ctx, sqlc.InsertOutboxEmailParams{
		ID: database.NewID(), Recipient: message.Recipient, Subject: message.Subject, Body: message.Body, CreatedAt: now,
	})
}
