package auth

import (
	"context"
	"errors"
	"fmt"

	"nightjar/internal/database"
	"nightjar/internal/database/sqlc"
)

// SignOut revokes every token of the actor's session.
func (s *Service) SignOut(ctx context.Context, actor Actor) error {
	if err := s.db.DeleteSession(ctx, actor.SessionID); err != nil {
		return fmt.Errorf("delete session %s: %w", actor.SessionID, err)
	}
	return nil
}

// SignOutEverywhere revokes all that a stolen phone holds: its token, its sign-in allowance, and
// its ticket, booking and pay codes. The actor's own device stays known.
func (s *Service) SignOutEverywhere(ctx context.Context, actor Actor) error {
	return s.db.RunInTransaction(ctx, func(tx *database.Tx) error {
		tx.PublishAfterCommit(database.Change{Topic: database.TopicVIPBookings, UserID: actor.ID})
		tx.PublishAfterCommit(database.Change{Topic: database.TopicTickets, UserID: actor.ID})
		tx.PublishAfterCommit(database.Change{Topic: database.TopicWallet, UserID: actor.ID})
		return errors.Join(
			tx.Pipelined.RotateUserBookingSecrets(ctx, actor.ID),
			tx.Pipelined.RotateUserTicketSecrets(ctx, actor.ID),
			tx.Pipelined.IncrementPayCodeCounter(ctx, actor.ID),
			tx.Pipelined.DeleteUserSessions(ctx, actor.ID),
			tx.Pipelined.DeleteOtherKnownDevices(ctx, sqlc.DeleteOtherKnownDevicesParams{UserID: actor.ID, SessionID: actor.SessionID}),
		)
	})
}
