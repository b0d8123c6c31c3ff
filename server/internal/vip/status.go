package vip

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"nightjar/api"
	"nightjar/internal/database"
	"nightjar/internal/database/sqlc"
)

// lockEventFunc is event.LockShared or event.LockExclusive.
type lockEventFunc func(ctx context.Context, tx *database.Tx, eventID uuid.UUID) (api.EventSummary, error)

// lockedBooking is a booking and its event, neither of which can change until the transaction ends.
type lockedBooking struct {
	sqlc.VIPBooking
	event    api.EventSummary
	areaName string
}

// lockBooking locks the booking's event, then the booking.
func lockBooking(ctx context.Context, tx *database.Tx, bookingID uuid.UUID, lockEvent lockEventFunc) (lockedBooking, error) {
	details, err := getDetails(ctx, tx.Queries, bookingID)
	if err != nil {
		return lockedBooking{}, err
	}
	summary, err := lockEvent(ctx, tx, details.EventID)
	if err != nil {
		return lockedBooking{}, err
	}
	booking, err := tx.LockVIPBookingByID(ctx, bookingID)
	if err != nil {
		return lockedBooking{}, fmt.Errorf("lock VIP booking %s: %w", bookingID, err)
	}
	return lockedBooking{VIPBooking: booking, event: summary, areaName: details.AreaName}, nil
}

// changeStatus moves a locked booking to status. A booking that was not yet paid loses its order.
func (s *Service) changeStatus(ctx context.Context, tx *database.Tx, booking sqlc.VIPBooking, status sqlc.VIPBookingStatus) error {
	if booking.Status == sqlc.VIPBookingStatusPendingPayment {
		if err := s.orders.FailDepositOrder(ctx, tx, booking.DepositOrderID); err != nil {
			return err
		}
	}
	tx.PublishAfterCommit(database.Change{Topic: database.TopicVIPBookings, UserID: booking.UserID})
	tx.PublishAfterCommit(database.Change{Topic: database.TopicVIPRequests})
	if booking.Status == sqlc.VIPBookingStatusConfirmed || status == sqlc.VIPBookingStatusConfirmed {
		// The area's availability and the door's expected count change.
		tx.PublishAfterCommit(database.Change{Topic: database.TopicEvent, EventID: booking.EventID})
		tx.PublishAfterCommit(database.Change{Topic: database.TopicAdmissions, EventID: booking.EventID})
	}
	return tx.Pipelined.ChangeVIPBookingStatus(ctx, sqlc.ChangeVIPBookingStatusParams{ID: booking.ID, Status: status})
}
