package vip

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"nightjar/api"
	"nightjar/internal/database"
	"nightjar/internal/database/sqlc"
	"nightjar/internal/event"
	"nightjar/internal/scheduler"
)

// ApproveBooking confirms a request and declines its competitors. It locks the event exclusively,
// so that no request, card payment or other approval for the area is in progress.
func (s *Service) ApproveBooking(ctx context.Context, bookingID uuid.UUID) (api.VIPRequest, error) {
	return s.applyDecision(ctx, bookingID, event.LockExclusive, func(tx *database.Tx, booking lockedBooking) error {
		switch booking.Status {
		case sqlc.VIPBookingStatusConfirmed:
			return nil
		case sqlc.VIPBookingStatusRequested:
			return s.confirmRequest(ctx, tx, booking)
		default:
			return newClosedError(booking.Status)
		}
	})
}

// DeclineBooking declines a requested or confirmed booking and refunds its deposit. Taking back a
// confirmation is a correction, which is logged under adminID.
func (s *Service) DeclineBooking(ctx context.Context, adminID, bookingID uuid.UUID) (api.VIPRequest, error) {
	return s.applyDecision(ctx, bookingID, event.LockShared, func(tx *database.Tx, booking lockedBooking) error {
		switch booking.Status {
		case sqlc.VIPBookingStatusDeclined:
			return nil
		case sqlc.VIPBookingStatusRequested:
			return s.declineLockedBooking(ctx, tx, booking)
		case sqlc.VIPBookingStatusConfirmed:
			if err := s.declineLockedBooking(ctx, tx, booking); err != nil {
				return err
			}
			return s.orders.RecordDepositRefund(ctx, tx, adminID, booking.DepositOrderID, booking.event.Title)
		default:
			return newClosedError(booking.Status)
		}
	})
}

// declineUnansweredRequests declines each request of a started event in a transaction of its own.
func (s *Service) declineUnansweredRequests(ctx context.Context) error {
	bookingIDs, err := s.db.ListUnansweredVIPRequestIDs(ctx, s.clock.Now())
	if err != nil {
		return fmt.Errorf("list unanswered VIP requests: %w", err)
	}
	return scheduler.ProcessEach(ctx, "decline VIP booking", bookingIDs, s.declineIfUnanswered)
}

func (s *Service) declineIfUnanswered(ctx context.Context, bookingID uuid.UUID) error {
	return s.db.RunInTransaction(ctx, func(tx *database.Tx) error {
		booking, err := lockBooking(ctx, tx, bookingID, event.LockShared)
		if err != nil {
			return err
		}
		// Another instance may have declined it, or an admin postponed the event, since it was listed.
		if booking.Status != sqlc.VIPBookingStatusRequested || s.clock.Now().Before(booking.event.StartsAt) {
			return nil
		}
		return s.declineLockedBooking(ctx, tx, booking)
	})
}

func (s *Service) applyDecision(ctx context.Context, bookingID uuid.UUID, lockEvent lockEventFunc, decide func(*database.Tx, lockedBooking) error) (api.VIPRequest, error) {
	return database.QueryInTransaction(ctx, s.db, func(tx *database.Tx) (api.VIPRequest, error) {
		booking, err := lockBooking(ctx, tx, bookingID, lockEvent)
		if err != nil {
			return api.VIPRequest{}, err
		}
		if err := decide(tx, booking); err != nil {
			return api.VIPRequest{}, err
		}
		row, err := getDetails(ctx, tx.Queries, bookingID)
		return s.describeRequest(row, booking.event), err
	})
}

func (s *Service) confirmRequest(ctx context.Context, tx *database.Tx, booking lockedBooking) error {
	if err := requireNotStarted(booking.event, s.clock.Now()); err != nil {
		return err
	}
	competitors, err := tx.LockCompetingVIPRequests(ctx, sqlc.LockCompetingVIPRequestsParams{
		ID: booking.ID, EventID: booking.EventID, AreaID: booking.AreaID,
	})
	if err != nil {
		return fmt.Errorf("lock competitors of VIP booking %s: %w", booking.ID, err)
	}
	for _, competitor := range competitors {
		if err := s.declineLockedBooking(ctx, tx, lockedBooking{VIPBooking: competitor, event: booking.event, areaName: booking.areaName}); err != nil {
			return err
		}
	}
	if err := s.changeStatus(ctx, tx, booking.VIPBooking, sqlc.VIPBookingStatusConfirmed); err != nil {
		return err
	}
	return s.notifyConfirmed(ctx, tx, booking)
}

func (s *Service) declineLockedBooking(ctx context.Context, tx *database.Tx, booking lockedBooking) error {
	if err := s.changeStatus(ctx, tx, booking.VIPBooking, sqlc.VIPBookingStatusDeclined); err != nil {
		return err
	}
	refundedCents, err := s.orders.RefundDepositToWallet(ctx, tx, booking.DepositOrderID, booking.event.Title)
	if err != nil {
		return err
	}
	return s.notifyDeclined(ctx, tx, booking, refundedCents)
}
