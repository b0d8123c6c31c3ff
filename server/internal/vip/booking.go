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
	"nightjar/internal/pagination"
	"nightjar/internal/qrcode"
)

var (
	errBookingNotFound = apperror.NewNotFound("VIP booking")
	errNotConfirmed    = apperror.NewConflict(api.ErrorCodeVIPBookingNotConfirmed, "only a confirmed or checked-in booking has QR payloads")
)

// ListBookings returns one page of a user's bookings, newest first.
func (s *Service) ListBookings(ctx context.Context, userID uuid.UUID, encodedCursor *string) (api.VIPBookingPage, error) {
	cursor, err := pagination.ParseCursor(encodedCursor, pagination.DescendingStart)
	if err != nil {
		return api.VIPBookingPage{}, err
	}
	rows, err := s.db.ListVIPBookingsOfUser(ctx, sqlc.ListVIPBookingsOfUserParams{
		UserID: userID, CursorTime: cursor.Time(), CursorID: cursor.ID, RowLimit: pagination.QueryLimit,
	})
	if err != nil {
		return api.VIPBookingPage{}, fmt.Errorf("list VIP bookings of user %s: %w", userID, err)
	}
	items, nextCursor, err := describePage(ctx, s.db.Queries, rows, s.describeBooking)
	return api.VIPBookingPage{Items: items, NextCursor: nextCursor}, err
}

// GetBooking returns one of a user's bookings.
func (s *Service) GetBooking(ctx context.Context, userID, bookingID uuid.UUID) (api.VIPBooking, error) {
	row, summary, err := s.getOwnBooking(ctx, userID, bookingID)
	if err != nil {
		return api.VIPBooking{}, err
	}
	return s.describeBooking(row, summary), nil
}

// GetQRPayloads returns the entry codes of a user's booking. A checked-in booking keeps them,
// because door staff can undo a check-in.
func (s *Service) GetQRPayloads(ctx context.Context, userID, bookingID uuid.UUID) (api.QRPayloads, error) {
	row, summary, err := s.getOwnBooking(ctx, userID, bookingID)
	if err != nil {
		return api.QRPayloads{}, err
	}
	now := s.clock.Now()
	if err := event.RequireUpcoming(summary, now); err != nil {
		return api.QRPayloads{}, err
	}
	if row.Status != sqlc.VIPBookingStatusConfirmed && row.Status != sqlc.VIPBookingStatusCheckedIn {
		return api.QRPayloads{}, errNotConfirmed
	}
	return s.signer.SignEntryPayloads(qrcode.Subject{Purpose: qrcode.PurposeVIP, ID: row.ID}, row.Secret, summary, now), nil
}

func (s *Service) getOwnBooking(ctx context.Context, userID, bookingID uuid.UUID) (sqlc.VIPBookingDetail, api.EventSummary, error) {
	row, err := getDetails(ctx, s.db.Queries, bookingID)
	if err != nil {
		return row, api.EventSummary{}, err
	}
	if row.UserID != userID {
		return row, api.EventSummary{}, errBookingNotFound
	}
	summary, err := event.GetSummary(ctx, s.db.Queries, row.EventID)
	return row, summary, err
}

func getDetails(ctx context.Context, queries *sqlc.Queries, bookingID uuid.UUID) (sqlc.VIPBookingDetail, error) {
	row, err := queries.GetVIPBookingDetails(ctx, bookingID)
	if database.IsNoRows(err) {
		return row, errBookingNotFound
	}
	if err != nil {
		return row, fmt.Errorf("read VIP booking %s: %w", bookingID, err)
	}
	return row, nil
}

// describePage cuts rows to one page, and describes each row together with its event.
func describePage[Item any](ctx context.Context, queries *sqlc.Queries, rows []sqlc.VIPBookingDetail, describe func(sqlc.VIPBookingDetail, api.EventSummary) Item) (items []Item, nextCursor *string, err error) {
	rows, nextCursor = pagination.SplitPage(rows, func(row sqlc.VIPBookingDetail) pagination.Cursor {
		return pagination.NewTimeCursor(row.CreatedAt, row.ID)
	})
	eventIDs := database.MapRows(rows, func(row sqlc.VIPBookingDetail) uuid.UUID { return row.EventID })
	summariesByID, err := event.GetSummaries(ctx, queries, eventIDs)
	if err != nil {
		return nil, nil, err
	}
	return database.MapRows(rows, func(row sqlc.VIPBookingDetail) Item { return describe(row, summariesByID[row.EventID]) }), nextCursor, nil
}

func (s *Service) describeBooking(row sqlc.VIPBookingDetail, summary api.EventSummary) api.VIPBooking {
	now := s.clock.Now()
	booking := api.VIPBooking{
		ID:                     row.ID,
		Event:                  summary,
		AreaID:                 row.AreaID,
		AreaName:               row.AreaName,
		PartySize:              row.PartySize,
		Note:                   row.Note,
		Status:                 api.VIPBookingStatus(row.Status),
		DepositOrderID:         row.DepositOrderID,
		DepositCents:           row.DepositCents,
		DepositState:           getDepositState(row),
		MinSpendCents:          row.MinSpendCents,
		RemainingMinSpendCents: max(row.MinSpendCents-row.DepositCents, 0),
		IsCancellable:          requireCancellable(row.Status, summary, now) == nil,
		RefundableUntil:        calculateRefundDeadline(summary),
		QRRevision:             s.signer.ComputeRevision(row.Secret, summary),
		CheckedInAt:            row.CheckedInAt,
		CreatedAt:              row.CreatedAt,
	}
	if booking.IsCancellable && row.DepositStatus == sqlc.OrderStatusPaid && isRefundable(summary, now) {
		booking.CancellationRefundCents = row.DepositCents
	}
	return booking
}

func getDepositState(row sqlc.VIPBookingDetail) api.VIPDepositState {
	switch {
	case row.DepositStatus == sqlc.OrderStatusPending:
		return api.VIPDepositStatePending
	case row.DepositStatus == sqlc.OrderStatusFailed:
		return api.VIPDepositStateUnpaid
	case row.DepositStatus == sqlc.OrderStatusRefunded:
		return api.VIPDepositStateRefunded
	case row.Status == sqlc.VIPBookingStatusCancelled:
		return api.VIPDepositStateRetained
	default:
		return api.VIPDepositStatePaid
	}
}
