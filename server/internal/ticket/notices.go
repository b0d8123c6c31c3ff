package ticket

import (
	"cmp"
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"nightjar/api"
	"nightjar/internal/auth"
	"nightjar/internal/database"
	"nightjar/internal/database/sqlc"
	"nightjar/internal/mail"
	"nightjar/internal/notification"
)

// NotifyOfferEnded tells the account of recipientEmail, if there is one, that the ticket offered to
// it stays with the sender. It does nothing for a nil recipientEmail.
func NotifyOfferEnded(ctx context.Context, tx *database.Tx, recipientEmail *string, summary api.EventSummary, now time.Time) error {
	if recipientEmail == nil {
		return nil
	}
	recipient, err := tx.GetUserByEmail(ctx, *recipientEmail)
	if database.IsNoRows(err) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("read the recipient of a transfer: %w", err)
	}
	publishTicketsChange(tx, recipient.ID)
	return recordNotice(ctx, tx, recipient.ID, summary.ID, now, "Ticket no longer available",
		fmt.Sprintf("The ticket for %s that was shared with you has gone back to its sender.", summary.Title))
}

// notifyOffered notifies the recipient's account, or invites an address that has none.
func notifyOffered(ctx context.Context, tx *database.Tx, sender auth.Actor, ticket lockedTicket, email string, mayInvite bool) error {
	title := formatName(sender) + " sent you a ticket"
	recipient, err := tx.GetUserByEmail(ctx, email)
	switch {
	case err == nil:
		publishTicketsChange(tx, recipient.ID)
		return recordNotice(ctx, tx, recipient.ID, ticket.EventID, ticket.now, title,
			fmt.Sprintf("Accept it under Tickets before %s starts.", ticket.event.Title))
	case !database.IsNoRows(err):
		return fmt.Errorf("read the recipient of ticket %s: %w", ticket.ID, err)
	case !mayInvite:
		return nil
	}
	return notification.EnqueueEmail(ctx, tx, mail.Message{
		Recipient: email,
		Subject:   title,
		Body: fmt.Sprintf("A ticket for %s at %s is waiting for you. Get the Nightjar app, sign in with this e-mail address and accept it before the event starts.",
			ticket.event.Title, ticket.event.VenueName),
	}, ticket.now)
}

func notifyAccepted(ctx context.Context, tx *database.Tx, recipient auth.Actor, ticket lockedTicket) error {
	return recordNotice(ctx, tx, ticket.OwnerID, ticket.EventID, ticket.now, formatName(recipient)+" accepted your ticket",
		fmt.Sprintf("Your ticket for %s is now theirs.", ticket.event.Title))
}

func notifyDeclined(ctx context.Context, tx *database.Tx, ticket lockedTicket) error {
	return recordNotice(ctx, tx, ticket.OwnerID, ticket.EventID, ticket.now, "Your ticket is back",
		fmt.Sprintf("The ticket you shared for %s was declined, so it is yours again.", ticket.event.Title))
}

func notifyExpired(ctx context.Context, tx *database.Tx, ticket lockedTicket) error {
	return recordNotice(ctx, tx, ticket.OwnerID, ticket.EventID, ticket.now, "Your ticket is back",
		fmt.Sprintf("The ticket you shared wasn't accepted before %s started, so it is yours again.", ticket.event.Title))
}

func recordNotice(ctx context.Context, tx *database.Tx, userID, eventID uuid.UUID, now time.Time, title, body string) error {
	return notification.Record(ctx, tx, notification.Notice{
		UserID: userID, Kind: sqlc.NotificationKindTransfer, Title: title, Body: body, EventID: &eventID, CreatedAt: now,
	})
}

func formatName(actor auth.Actor) string {
	return cmp.Or(actor.DisplayName, actor.Email)
}
