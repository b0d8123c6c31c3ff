package vip

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"nightjar/api"
	"nightjar/internal/apperror"
	"nightjar/internal/database"
	"nightjar/internal/database/sqlc"
	"nightjar/internal/event"
)

// CancelBooking cancels a user's booking, unless it would refund less than expectedRefundCents.
func (s *Service) CancelBooking(ctx context.Context, userID, bookingID uuid.UUID, expectedRefundCents int) (api.VIPBooking, error) {
	return database.QueryInTransaction(ctx, s.db, func(tx *database.Tx) (api.VIPBooking, error) {
		booking, err := lockBooking(ctx, tx, bookingID, event.LockShared)
		if err != nil {
			return api.VIPBooking{}, err
		}
		if booking.UserID != userID {
			return api.VIPBooking{}, errBookingNotFound
		}
		if booking.Status != sqlc.VIPBookingStatusCancelled {
			if err := s.cancelLockedBooking(ctx, tx, booking, expectedRefundCents); err != nil {
				return api.VIPBooking{}, err
			}
		}
		row, err := getDetails(ctx, tx.Queries, bookingID)
		return s.describeBooking(row, booking.event), err
	})
}

func (s *Service) cancelLockedBooking(ctx context.Context, tx *database.Tx, booking lockedBooking, expectedRefundCents int) (err error) {
	now := s.clock.Now()
	if err := requireCancellable(booking.Status, booking.event, now); err != nil {
		return err
	}
	if err := s.changeStatus(ctx, tx, booking.VIPBooking, sqlc.VIPBookingStatusCancelled); err != nil {
		return err
	}
	refundedCents := 0
	if isRefundable(booking.event, now) {
		if refundedCents, err = s.orders.RefundDepositToWallet(ctx, tx, booking.DepositOrderID, booking.event.Title); err != nil {
			return err
		}
	}
	if refundedCents < expectedRefundCents {
		return apperror.NewConflict(api.ErrorCodeVIPRefundChanged,
			fmt.Sprintf("the refund is %d cents, not the expected %d", refundedCents, expectedRefundCents))
	}
	if refundedCents == 0 {
		return nil
	}
	return s.notifyRefunded(ctx, tx, booking, refundedCents)
}
