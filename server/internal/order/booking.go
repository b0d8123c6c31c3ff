package order

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"nightjar/internal/database"
	"nightjar/internal/database/sqlc"
)

// This file holds every change that a deposit order causes in its VIP booking.

func lockBooking(ctx context.Context, tx *database.Tx, orderID uuid.UUID) error {
	return tx.Pipelined.LockBookingOfDepositOrder(ctx, orderID)
}

// requestBooking submits the booking of a deposit that was paid by card. It changes nothing and
// returns false when the event has started or the area has a confirmed booking.
func requestBooking(ctx context.Context, tx *database.Tx, order lockedOrder, now time.Time) (isRequested bool, err error) {
	if !now.Before(order.event.StartsAt) {
		return false, nil
	}
	rowCount, err := tx.RequestBookingOfDepositOrder(ctx, order.ID)
	if err != nil {
		return false, fmt.Errorf("request booking of order %s: %w", order.ID, err)
	}
	publishBookingChange(tx, order)
	return rowCount > 0, nil
}

func cancelBooking(ctx context.Context, tx *database.Tx, order lockedOrder) error {
	publishBookingChange(tx, order)
	if order.Status == sqlc.OrderStatusPaid {
		// The booking may have been confirmed, which kept its area from other guests.
		tx.PublishAfterCommit(database.Change{Topic: database.TopicEvent, EventID: order.event.ID})
		tx.PublishAfterCommit(database.Change{Topic: database.TopicAdmissions, EventID: order.event.ID})
	}
	return tx.Pipelined.CancelBookingOfDepositOrder(ctx, order.ID)
}

func publishBookingChange(tx *database.Tx, order lockedOrder) {
	tx.PublishAfterCommit(database.Change{Topic: database.TopicVIPBookings, UserID: order.UserID})
	tx.PublishAfterCommit(database.Change{Topic: database.TopicVIPRequests})
}
