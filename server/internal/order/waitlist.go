package order

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"nightjar/api"
	"nightjar/internal/apperror"
	"nightjar/internal/database"
	"nightjar/internal/database/sqlc"
	"nightjar/internal/notification"
)

const waitlistBatchSize = 200

var errNotSoldOut = apperror.NewConflict(api.ErrorCodeNotSoldOut, "the ticket type has stock")

// JoinWaitlist adds userID to the waiting list of a sold-out ticket type.
func (s *Service) JoinWaitlist(ctx context.Context, userID, ticketTypeID uuid.UUID) error {
	return s.db.RunInTransaction(ctx, func(tx *database.Tx) error {
		now := s.clock.Now()
		offer, err := lockTicketOffer(ctx, tx, ticketTypeID, userID, now)
		switch {
		case err != nil:
			return err
		case offer.hasSaleEnded(now):
			return errSaleEnded
		case offer.getRemainingCount() > 0:
			return errNotSoldOut
		}
		return tx.Pipelined.InsertWaitlistEntry(ctx, sqlc.InsertWaitlistEntryParams{TicketTypeID: ticketTypeID, UserID: userID, CreatedAt: now})
	})
}

// LeaveWaitlist removes the entry of userID, if there is one.
func (s *Service) LeaveWaitlist(ctx context.Context, userID, ticketTypeID uuid.UUID) error {
	return s.db.DeleteWaitlistEntry(ctx, sqlc.DeleteWaitlistEntryParams{TicketTypeID: ticketTypeID, UserID: userID})
}

// ListWaitlistEntries returns the entries of userID for upcoming events.
func (s *Service) ListWaitlistEntries(ctx context.Context, userID uuid.UUID) ([]api.WaitlistEntry, error) {
	rows, err := s.db.ListUserWaitlistEntries(ctx, sqlc.ListUserWaitlistEntriesParams{UserID: userID, Now: s.clock.Now()})
	if err != nil {
		return nil, fmt.Errorf("list waiting list entries of user %s: %w", userID, err)
	}
	return database.MapRows(rows, func(row sqlc.ListUserWaitlistEntriesRow) api.WaitlistEntry {
		return api.WaitlistEntry{TicketTypeID: row.TicketTypeID, EventID: row.EventID}
	}), nil
}

// NotifyWaitlists notifies and removes each entry whose ticket type is on sale and has stock,
// whatever made the stock return.
func (s *Service) NotifyWaitlists(ctx context.Context) error {
	for {
		notifiedCount, err := database.QueryInTransaction(ctx, s.db, func(tx *database.Tx) (int, error) {
			return s.notifyWaitlistBatch(ctx, tx)
		})
		if err != nil || notifiedCount < waitlistBatchSize {
			return err
		}
	}
}

func (s *Service) notifyWaitlistBatch(ctx context.Context, tx *database.Tx) (notifiedCount int, err error) {
	now := s.clock.Now()
	entries, err := tx.LockWaitlistEntriesWithStock(ctx, sqlc.LockWaitlistEntriesWithStockParams{Now: now, BatchSize: waitlistBatchSize})
	if err != nil {
		return 0, fmt.Errorf("lock waiting list entries: %w", err)
	}
	for _, entry := range entries {
		err := notification.Record(ctx, tx, notification.Notice{
			UserID: entry.UserID, Kind: sqlc.NotificationKindStockReturned, EventID: &entry.EventID, CreatedAt: now,
			Title: "Tickets for " + entry.EventTitle + " are back",
			Body:  entry.TicketTypeName + " is on sale again. First come, first served.",
		})
		if err != nil {
			return 0, err
		}
		if err := tx.Pipelined.DeleteWaitlistEntry(ctx, sqlc.DeleteWaitlistEntryParams{TicketTypeID: entry.TicketTypeID, UserID: entry.UserID}); err != nil {
			return 0, err
		}
	}
	return len(entries), nil
}

func (s *Service) deleteEndedWaitlists(ctx context.Context) error {
	return s.db.DeleteEndedWaitlistEntries(ctx, s.clock.Now())
}
