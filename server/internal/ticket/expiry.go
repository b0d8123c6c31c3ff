package ticket

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"nightjar/internal/database"
	"nightjar/internal/database/sqlc"
	"nightjar/internal/scheduler"
)

// ExpireTransfers returns each ticket that is still pending at its event's start to its sender.
func (s *Service) ExpireTransfers(ctx context.Context) error {
	ticketIDs, err := s.db.ListExpiredTransferTicketIDs(ctx, s.clock.Now())
	if err != nil {
		return fmt.Errorf("list expired transfers: %w", err)
	}
	return scheduler.ProcessEach(ctx, "expire transfer of ticket", ticketIDs, s.expireTransfer)
}

func (s *Service) expireTransfer(ctx context.Context, ticketID uuid.UUID) error {
	return s.db.RunInTransaction(ctx, func(tx *database.Tx) error {
		ticket, err := s.lockTicket(ctx, tx, ticketID)
		if err != nil {
			return err
		}
		// Another instance, a scan or an edit of the event may have preceded the lock.
		if ticket.Status != sqlc.TicketStatusPendingTransfer || !IsTransferClosed(ticket.event, ticket.now) {
			return nil
		}
		if err := withdrawOffer(ctx, tx, ticket); err != nil {
			return err
		}
		return notifyExpired(ctx, tx, ticket)
	})
}
