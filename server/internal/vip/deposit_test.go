package vip_test

import (
	"encoding/json"
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightjar/api"
	"nightjar/internal/payment"
	"nightjar/internal/testutil"
)

func (f *fixture) submitReceipt(t *testing.T, order api.Order) testutil.Response {
	t.Helper()
	receipt, err := json.Marshal(payment.Purchase{TransactionID: order.ID.String(), OrderID: order.ID, ProductID: *order.ProductID, Quantity: order.Quantity})
	require.NoError(t, err)
	return f.guest.Post(fmt.Sprintf("/orders/%s/receipt", order.ID), api.ReceiptInput{Provider: api.CardProviderAppStore, Receipt: string(receipt)})
}

func (f *fixture) cancelEvent() {
	testutil.Decode[api.EventCancellation](f.admin.Post(fmt.Sprintf("/admin/events/%s/cancel", f.event.ID), nil))
	f.RunJobs()
}

func TestCardDepositRequestsBookingWhenPaid(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	result := f.createCardRequest()
	require.Equal(t, api.VIPBookingStatusPendingPayment, result.Booking.Status)

	f.submitReceipt(t, result.Order).RequireStatus(http.StatusOK)

	booking := getBooking(f.guest, result.Booking.ID)
	assert.Equal(t, api.VIPBookingStatusRequested, booking.Status)
	assert.Equal(t, api.VIPDepositStatePaid, booking.DepositState)
}

func TestCardDepositIsRefundedToWalletOnDecline(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	result := f.createCardRequest()
	f.submitReceipt(t, result.Order).RequireStatus(http.StatusOK)

	f.declineBooking(result.Booking.ID).RequireStatus(http.StatusOK)

	assert.Equal(t, initialBalanceCents+depositCents, f.GetBalanceCents(f.guest))
}

func TestCardDepositCancelsBookingWhenPaymentFails(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	result := f.createCardRequest()

	f.guest.Post(fmt.Sprintf("/orders/%s/cancel", result.Order.ID), nil).RequireStatus(http.StatusOK)

	assert.Equal(t, api.VIPBookingStatusCancelled, getBooking(f.guest, result.Booking.ID).Status)
}

func TestCardDepositCancelsBookingWhenReservationExpires(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	result := f.createCardRequest()
	f.Clock.Advance(10 * time.Minute)

	f.RunJobs()

	assert.Equal(t, api.VIPBookingStatusCancelled, getBooking(f.guest, result.Booking.ID).Status)
}

func TestCardDepositIsRefundedWhenAreaWasConfirmedMeanwhile(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	result := f.createCardRequest()
	f.createConfirmedBooking(f.CreateGuest(depositCents))

	f.submitReceipt(t, result.Order).RequireStatus(http.StatusOK)

	assert.Equal(t, api.VIPBookingStatusDeclined, getBooking(f.guest, result.Booking.ID).Status)
	assert.Equal(t, initialBalanceCents+depositCents, f.GetBalanceCents(f.guest))
}

func TestCardDepositIsRefundedOnceAgainstConcurrentApproval(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	result := f.createCardRequest()
	competingID := f.createRequest(f.CreateGuest(depositCents))

	responses := testutil.SendConcurrently(2, func(index int) testutil.Response {
		if index == 0 {
			return f.approveBooking(competingID)
		}
		return f.submitReceipt(t, result.Order)
	})

	assert.Equal(t, map[api.ErrorCode]int{testutil.Success: 2}, testutil.CountOutcomes(responses))
	assert.Equal(t, initialBalanceCents+depositCents, f.GetBalanceCents(f.guest))
}

func TestEventCancellationRefundsDepositWithin48Hours(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	bookingID := f.createConfirmedBooking(f.guest)
	f.Clock.Set(f.event.StartsAt.Add(-time.Hour))

	f.cancelEvent()

	booking := getBooking(f.guest, bookingID)
	assert.Equal(t, api.VIPBookingStatusCancelled, booking.Status)
	assert.Equal(t, api.VIPDepositStateRefunded, booking.DepositState)
	assert.Equal(t, initialBalanceCents, f.GetBalanceCents(f.guest))
}

func TestEventCancellationDoesNotRefundDeclinedDepositAgain(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.declineBooking(f.createRequest(f.guest)).RequireStatus(http.StatusOK)

	f.cancelEvent()

	assert.Equal(t, initialBalanceCents, f.GetBalanceCents(f.guest))
}
