package vip_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightjar/api"
	"nightjar/internal/testutil"
)

func TestCancelVIPBookingRefundsJustOver48HoursBeforeStart(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	bookingID := f.createConfirmedBooking(f.guest)
	f.Clock.Set(f.event.StartsAt.Add(-48*time.Hour - time.Microsecond))

	booking := testutil.Decode[api.VIPBooking](cancelBooking(f.guest, bookingID, depositCents))

	assert.Equal(t, api.VIPDepositStateRefunded, booking.DepositState)
	assert.Equal(t, initialBalanceCents, f.GetBalanceCents(f.guest))
	assert.Equal(t, 1, f.countNotifications(f.guest, "refund"))
}

func TestCancelVIPBookingRetainsDepositExactly48HoursBeforeStart(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	bookingID := f.createConfirmedBooking(f.guest)
	f.Clock.Set(f.event.StartsAt.Add(-48 * time.Hour))

	booking := testutil.Decode[api.VIPBooking](cancelBooking(f.guest, bookingID, 0))

	assert.Equal(t, api.VIPDepositStateRetained, booking.DepositState)
	assert.Equal(t, initialBalanceCents-depositCents, f.GetBalanceCents(f.guest))
}

func TestCancelVIPBookingRejectsOutdatedRefund(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	booking := getBooking(f.guest, f.createConfirmedBooking(f.guest))
	f.Clock.Set(booking.RefundableUntil)

	cancelBooking(f.guest, booking.ID, booking.CancellationRefundCents).RequireRefusal(api.ErrorCodeVIPRefundChanged)

	reloaded := getBooking(f.guest, booking.ID)
	assert.Equal(t, api.VIPBookingStatusConfirmed, reloaded.Status)
	assert.Zero(t, reloaded.CancellationRefundCents)
}

func TestCancelVIPBookingRefundsOnceWhenRepeated(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	bookingID := f.createRequest(f.guest)

	responses := testutil.SendConcurrently(4, func(int) testutil.Response { return cancelBooking(f.guest, bookingID, depositCents) })

	assert.Equal(t, map[api.ErrorCode]int{testutil.Success: 4}, testutil.CountOutcomes(responses))
	assert.Equal(t, initialBalanceCents, f.GetBalanceCents(f.guest))
}

func TestCancelVIPBookingRefundsOnceAgainstConcurrentDecline(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	for range 10 {
		bookingID := f.createRequest(f.guest)
		responses := testutil.SendConcurrently(2, func(index int) testutil.Response {
			if index == 0 {
				return f.declineBooking(bookingID)
			}
			return cancelBooking(f.guest, bookingID, depositCents)
		})

		require.Equal(t, map[api.ErrorCode]int{testutil.Success: 1, api.ErrorCodeVIPBookingClosed: 1}, testutil.CountOutcomes(responses))
		require.Equal(t, initialBalanceCents, f.GetBalanceCents(f.guest))
	}
}

func TestCancelVIPBookingReleasesArea(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	cancelBooking(f.guest, f.createConfirmedBooking(f.guest), depositCents).RequireStatus(http.StatusOK)

	assert.True(t, f.listEventAreas(f.guest).Areas[0].IsAvailable)
}

func TestCancelVIPBookingFailsPendingOrder(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	booking := testutil.Decode[api.VIPBooking](cancelBooking(f.guest, f.createCardRequest().Booking.ID, 0))

	assert.Equal(t, api.VIPDepositStateUnpaid, booking.DepositState)
	assert.Equal(t, initialBalanceCents, f.GetBalanceCents(f.guest))
}

func TestCancelVIPBookingRejectsStartedEvent(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	bookingID := f.createRequest(f.guest)
	f.Clock.Set(f.event.StartsAt)

	cancelBooking(f.guest, bookingID, 0).RequireRefusal(api.ErrorCodeEventStarted)
}

func TestCancelVIPBookingHidesAnotherUsersBooking(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	cancelBooking(f.CreateGuest(0), f.createRequest(f.guest), 0).RequireRefusal(api.ErrorCodeNotFound)
}
