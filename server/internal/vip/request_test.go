package vip_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"nightjar/api"
	"nightjar/internal/testutil"
)

func TestCreateVIPBookingPaysDepositFromWallet(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	result := testutil.Decode[api.VIPBookingResult](f.sendRequest(f.guest))

	assert.Equal(t, api.VIPBookingStatusRequested, result.Booking.Status)
	assert.Equal(t, api.OrderStatusPaid, result.Order.Status)
	assert.Equal(t, initialBalanceCents-depositCents, f.GetBalanceCents(f.guest))
}

func TestCreateVIPBookingCountsDepositTowardMinimumSpend(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	assert.Equal(t, 25_000, getBooking(f.guest, f.createRequest(f.guest)).RemainingMinSpendCents)
}

func TestCreateVIPBookingNeedsNoPaymentForFreeDeposit(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.updateArea(func(input *api.VIPAreaInput) { input.DepositCents = 0 }).RequireStatus(http.StatusOK)
	input := f.newBookingInput()
	input.Method, input.ExpectedDepositCents = api.CheckoutMethodCard, 0

	result := testutil.Decode[api.VIPBookingResult](f.guest.Post("/vip-bookings", input))

	assert.Equal(t, api.VIPBookingStatusRequested, result.Booking.Status)
}

func TestCreateVIPBookingAcceptsPartyAtCapacity(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	input := f.newBookingInput()
	input.PartySize = 6

	f.guest.Post("/vip-bookings", input).RequireStatus(http.StatusCreated)
}

func TestCreateVIPBookingRejectsPartyAboveCapacity(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	input := f.newBookingInput()
	input.PartySize = 8

	refusal := f.guest.Post("/vip-bookings", input).RequireRefusal(api.ErrorCodeVIPPartyTooLarge)

	assert.Contains(t, refusal.Fields, "partySize")
	assert.Empty(t, listBookings(f.guest))
	assert.Equal(t, initialBalanceCents, f.GetBalanceCents(f.guest))
}

func TestCreateVIPBookingRejectsEmptyParty(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	input := f.newBookingInput()
	input.PartySize = 0

	f.guest.Post("/vip-bookings", input).RequireRefusal(api.ErrorCodeValidationFailed)
}

func TestCreateVIPBookingRejectsChangedDeposit(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.updateArea(func(input *api.VIPAreaInput) { input.DepositCents++ }).RequireStatus(http.StatusOK)

	f.sendRequest(f.guest).RequireRefusal(api.ErrorCodePriceChanged)
}

func TestCreateVIPBookingRejectsInsufficientBalance(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	guest := f.CreateGuest(depositCents - 1)

	f.sendRequest(guest).RequireRefusal(api.ErrorCodeInsufficientBalance)

	assert.Empty(t, listBookings(guest))
}

func TestCreateVIPBookingRejectsMinor(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.ExecSQL(`UPDATE users SET birth_date = '2009-06-13' WHERE id = $1`, f.guest.UserID)

	f.sendRequest(f.guest).RequireRefusal(api.ErrorCodeUnderAge)
}

func TestCreateVIPBookingRejectsAreaOfAnotherVenue(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	input := f.newBookingInput()
	input.EventID = f.CreateTonightEvent().ID

	f.guest.Post("/vip-bookings", input).RequireRefusal(api.ErrorCodeNotFound)
}

func TestCreateVIPBookingRejectsInactiveArea(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.updateArea(func(input *api.VIPAreaInput) { input.IsActive = false }).RequireStatus(http.StatusOK)

	f.sendRequest(f.guest).RequireRefusal(api.ErrorCodeVIPAreaUnavailable)
}

func TestCreateVIPBookingRejectsConfirmedArea(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createConfirmedBooking(f.CreateGuest(depositCents))

	f.sendRequest(f.guest).RequireRefusal(api.ErrorCodeVIPAreaUnavailable)
}

func TestCreateVIPBookingRejectsStartedEvent(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.Clock.Set(f.event.StartsAt)

	f.sendRequest(f.guest).RequireRefusal(api.ErrorCodeEventStarted)
}

func TestCreateVIPBookingAllowsOneOpenRequestPerGuest(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	guest := f.CreateGuest(5 * depositCents)

	responses := testutil.SendConcurrently(5, func(int) testutil.Response { return f.sendRequest(guest) })

	assert.Equal(t, map[api.ErrorCode]int{testutil.Success: 1, api.ErrorCodeVIPRequestExists: 4}, testutil.CountOutcomes(responses))
	assert.Equal(t, 4*depositCents, f.GetBalanceCents(guest))
}

func TestCreateVIPBookingDebitsOncePerIdempotencyKey(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	withKey := testutil.WithIdempotencyKey(uuid.New())

	responses := testutil.SendConcurrently(4, func(int) testutil.Response { return f.guest.Post("/vip-bookings", f.newBookingInput(), withKey) })

	assert.Equal(t, map[api.ErrorCode]int{testutil.Success: 4}, testutil.CountOutcomes(responses))
	assert.Equal(t, initialBalanceCents-depositCents, f.GetBalanceCents(f.guest))
}

func TestCreateVIPBookingReplacesUnpaidRequest(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	unpaid := f.createCardRequest()

	bookingID := f.createRequest(f.guest)

	assert.Equal(t, api.VIPDepositStateUnpaid, getBooking(f.guest, unpaid.Booking.ID).DepositState)
	assert.Equal(t, []api.VIPBooking{getBooking(f.guest, bookingID)}, listBookings(f.guest))
}
