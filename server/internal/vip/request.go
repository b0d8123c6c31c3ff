package vip

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"nightjar/api"
	"nightjar/internal/age"
	"nightjar/internal/apperror"
	"nightjar/internal/auth"
	"nightjar/internal/database"
	"nightjar/internal/database/sqlc"
	"nightjar/internal/event"
	"nightjar/internal/idempotency"
	"nightjar/internal/order"
)

var (
	errAreaUnavailable = apperror.NewConflict(api.ErrorCodeVIPAreaUnavailable, "the area is inactive or has a confirmed booking for the event")
	errRequestExists   = apperror.NewConflict(api.ErrorCodeVIPRequestExists, "the caller has an open request for the area and event")
)

var bookingConstraintErrors = database.ConstraintErrors{"vip_bookings_one_open_request_per_user": errRequestExists}

// CreateBooking requests an area and places the order for its deposit.
func (s *Service) CreateBooking(ctx context.Context, actor auth.Actor, request idempotency.Request, input api.VIPBookingInput) (api.VIPBookingResult, error) {
	return idempotency.Execute(ctx, s.db, request, func(tx *database.Tx) (result api.VIPBookingResult, err error) {
		summary, err := s.lockBookableEvent(ctx, tx, actor, input.EventID)
		if err != nil {
			return result, err
		}
		area, err := lockBookableArea(ctx, tx, summary, input)
		if err != nil {
			return result, err
		}
		if err := s.cancelUnpaidRequest(ctx, tx, actor.ID, input); err != nil {
			return result, err
		}
		result.Order, err = s.orders.PlaceDepositOrder(ctx, tx, order.Deposit{
			UserID: actor.ID, Event: summary, Method: input.Method, AmountCents: area.DepositCents,
		})
		if err != nil {
			return result, err
		}
		bookingID, err := insertBooking(ctx, tx, actor.ID, input, area, result.Order)
		if err != nil {
			return result, err
		}
		row, err := getDetails(ctx, tx.Queries, bookingID)
		result.Booking = s.describeBooking(row, summary)
		return result, err
	})
}

func (s *Service) lockBookableEvent(ctx context.Context, tx *database.Tx, actor auth.Actor, eventID uuid.UUID) (api.EventSummary, error) {
	summary, err := event.LockShared(ctx, tx, eventID)
	if err != nil {
		return summary, err
	}
	now := s.clock.Now()
	if err := requireNotStarted(summary, now); err != nil {
		return summary, err
	}
	return summary, age.RequireAdult(actor.BirthDate, now, summary.TimeZone)
}

func lockBookableArea(ctx context.Context, tx *database.Tx, summary api.EventSummary, input api.VIPBookingInput) (sqlc.VIPArea, error) {
	row, err := tx.LockRequestedVIPArea(ctx, sqlc.LockRequestedVIPAreaParams{ID: input.AreaID, EventID: summary.ID, VenueID: summary.VenueID})
	area := row.VIPArea
	switch {
	case err != nil:
		return area, database.TranslateNoRows(err, areaResourceName)
	case row.IsTaken || !area.IsActive:
		return area, errAreaUnavailable
	case input.PartySize > area.Capacity:
		refusal := apperror.NewInvalidField("partySize", fmt.Sprintf("must be at most the area's capacity of %d", area.Capacity))
		refusal.Code = api.ErrorCodeVIPPartyTooLarge
		return area, refusal
	}
	return area, order.RequireExpectedTotal(input.ExpectedDepositCents, area.DepositCents)
}

// cancelUnpaidRequest lets a guest who abandoned a card payment try again at once.
func (s *Service) cancelUnpaidRequest(ctx context.Context, tx *database.Tx, userID uuid.UUID, input api.VIPBookingInput) error {
	booking, err := tx.LockOpenVIPRequestOfUser(ctx, sqlc.LockOpenVIPRequestOfUserParams{EventID: input.EventID, AreaID: input.AreaID, UserID: userID})
	switch {
	case database.IsNoRows(err):
		return nil
	case err != nil:
		return fmt.Errorf("lock open request for VIP area %s: %w", input.AreaID, err)
	case booking.Status == sqlc.VIPBookingStatusRequested:
		return errRequestExists
	}
	return s.changeStatus(ctx, tx, booking, sqlc.VIPBookingStatusCancelled)
}

func insertBooking(ctx context.Context, tx *database.Tx, userID uuid.UUID, input api.VIPBookingInput, area sqlc.VIPArea, depositOrder api.Order) (uuid.UUID, error) {
	booking := sqlc.InsertVIPBookingParams{
		ID:             database.NewID(),
		EventID:        input.EventID,
		AreaID:         area.ID,
		UserID:         userID,
		PartySize:      input.PartySize,
		Note:           strings.TrimSpace(input.Note),
		Status:         sqlc.VIPBookingStatusPendingPayment,
		DepositOrderID: depositOrder.ID,
		MinSpendCents:  area.MinSpendCents,
		CreatedAt:      depositOrder.CreatedAt,
	}
	if depositOrder.Status == api.OrderStatusPaid {
		booking.Status = sqlc.VIPBookingStatusRequested
		tx.PublishAfterCommit(database.Change{Topic: database.TopicVIPRequests})
	}
	tx.PublishAfterCommit(database.Change{Topic: database.TopicVIPBookings, UserID: userID})
	return booking.ID, bookingConstraintErrors.Translate(tx.InsertVIPBooking(ctx, booking))
}
