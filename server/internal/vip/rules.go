package vip

import (
	"fmt"
	"time"

	"nightjar/api"
	"nightjar/internal/apperror"
	"nightjar/internal/database/sqlc"
	"nightjar/internal/event"
)

// refundNoticePeriod is the time before startsAt from which a cancellation forfeits the deposit.
const refundNoticePeriod = 48 * time.Hour

func calculateRefundDeadline(summary api.EventSummary) time.Time {
	return summary.StartsAt.Add(-refundNoticePeriod)
}

func isRefundable(summary api.EventSummary, now time.Time) bool {
	return now.Before(calculateRefundDeadline(summary))
}

// requireNotStarted refuses an event whose bookings can no longer be requested, approved or cancelled.
func requireNotStarted(summary api.EventSummary, now time.Time) error {
	if err := event.RequireUpcoming(summary, now); err != nil {
		return err
	}
	if !now.Before(summary.StartsAt) {
		return event.ErrStarted
	}
	return nil
}

func requireCancellable(status sqlc.VIPBookingStatus, summary api.EventSummary, now time.Time) error {
	switch status {
	case sqlc.VIPBookingStatusPendingPayment, sqlc.VIPBookingStatusRequested, sqlc.VIPBookingStatusConfirmed:
		return requireNotStarted(summary, now)
	default:
		return newClosedError(status)
	}
}

func newClosedError(status sqlc.VIPBookingStatus) error {
	return apperror.NewConflict(api.ErrorCodeVIPBookingClosed, fmt.Sprintf("the booking's status is %s", status))
}
