package user

import (
	"cmp"
	"context"
	"encoding/json"
	"errors"
	"fmt"

	"nightjar/internal/auth"
	"nightjar/internal/database"
	"nightjar/internal/database/sqlc"
	"nightjar/internal/notification"
)

// removeReferences removes the actor's notes, address and ID from bookings, tickets, waiting lists
// and sign-in codes. A ticket that is on offer to the address returns to its sender.
func (s *Service) removeReferences(ctx context.Context, tx *database.Tx, actor auth.Actor) error {
	if err := tx.ClearUserBookingNotes(ctx, actor.ID); err != nil {
		return fmt.Errorf("clear booking notes of user %s: %w", actor.ID, err)
	}
	returnedTickets, err := tx.ReturnTicketsOfferedToAddress(ctx, actor.Email)
	if err != nil {
		return fmt.Errorf("return tickets offered to user %s: %w", actor.ID, err)
	}
	for _, ticket := range returnedTickets {
		tx.PublishAfterCommit(database.Change{Topic: database.TopicTickets, UserID: ticket.OwnerID})
		err := notification.Record(ctx, tx, notification.Notice{
			UserID:    ticket.OwnerID,
			Kind:      sqlc.NotificationKindTransfer,
			Title:     "Your ticket is back",
			Body:      "The ticket you shared wasn't accepted, so it is yours again.",
			EventID:   &ticket.EventID,
			CreatedAt: s.clock.Now(),
		})
		if err != nil {
			return err
		}
	}
	return errors.Join(
		tx.Pipelined.ClearTicketTransferAddress(ctx, actor.Email),
		tx.Pipelined.DeleteUserWaitlistEntries(ctx, actor.ID),
		tx.Pipelined.DeleteAddressOTPCodes(ctx, actor.Email),
	)
}

// anonymizeAccount deletes the account's personal data, and its name from what other users were told.
func (s *Service) anonymizeAccount(ctx context.Context, tx *database.Tx, account sqlc.User) error {
	name := cmp.Or(account.DisplayName, account.Email)
	jsonName, err := json.Marshal(name)
	if err != nil {
		return fmt.Errorf("encode name of user %s: %w", account.ID, err)
	}
	return errors.Join(
		tx.Pipelined.RedactTransferNotices(ctx, sqlc.RedactTransferNoticesParams{UserID: account.ID, Name: name}),
		tx.Pipelined.RedactIdempotencyResponses(ctx, string(jsonName)),
		tx.Pipelined.AnonymizeUser(ctx, sqlc.AnonymizeUserParams{UserID: account.ID, Email: account.Email, Now: s.clock.Now()}),
	)
}
