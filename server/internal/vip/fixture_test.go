package vip_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/google/uuid"

	"nightjar/api"
	"nightjar/internal/testutil"
)

const (
	depositCents        = 10_000
	initialBalanceCents = 15_000
)

// fixture is an event in a week, with an area for 6 guests and a guest who can pay its deposit.
type fixture struct {
	*testutil.Server
	admin, guest *testutil.Client
	event        api.EventSummary
	area         api.VIPArea
}

func newFixture(t *testing.T) *fixture {
	t.Helper()
	server := testutil.NewServer(t)
	f := &fixture{
		Server: server,
		admin:  server.CreateUser(api.RoleAdmin),
		guest:  server.CreateGuest(initialBalanceCents),
		event:  server.CreateEvent(testutil.StartTime.Add(7 * 24 * time.Hour)),
	}
	f.area = f.createArea(f.newAreaInput())
	return f
}

func (f *fixture) newAreaInput() api.VIPAreaInput {
	return api.VIPAreaInput{VenueID: f.event.VenueID, Name: "Moon Booth", Capacity: 6, MinSpendCents: 35_000, DepositCents: depositCents, IsActive: true}
}

func (f *fixture) createArea(input api.VIPAreaInput) api.VIPArea {
	return testutil.Decode[api.VIPArea](f.admin.Post("/admin/vip-areas", input))
}

func (f *fixture) updateArea(change func(*api.VIPAreaInput)) testutil.Response {
	input := f.newAreaInput()
	change(&input)
	return f.admin.Put(fmt.Sprintf("/admin/vip-areas/%s?version=%d", f.area.ID, f.area.Version), input)
}

func (f *fixture) listEventAreas(guest *testutil.Client) api.EventVIPAreas {
	return testutil.Decode[api.EventVIPAreas](guest.Get(fmt.Sprintf("/events/%s/vip-areas", f.event.ID)))
}

func (f *fixture) newBookingInput() api.VIPBookingInput {
	return api.VIPBookingInput{EventID: f.event.ID, AreaID: f.area.ID, PartySize: 5, Method: api.CheckoutMethodWallet, ExpectedDepositCents: depositCents}
}

func (f *fixture) sendRequest(guest *testutil.Client) testutil.Response {
	return guest.Post("/vip-bookings", f.newBookingInput())
}

func (f *fixture) createRequest(guest *testutil.Client) uuid.UUID {
	return testutil.Decode[api.VIPBookingResult](f.sendRequest(guest)).Booking.ID
}

func (f *fixture) createCardRequest() api.VIPBookingResult {
	input := f.newBookingInput()
	input.Method = api.CheckoutMethodCard
	return testutil.Decode[api.VIPBookingResult](f.guest.Post("/vip-bookings", input))
}

func (f *fixture) createConfirmedBooking(guest *testutil.Client) uuid.UUID {
	return testutil.Decode[api.VIPRequest](f.approveBooking(f.createRequest(guest))).Booking.ID
}

func (f *fixture) approveBooking(bookingID uuid.UUID) testutil.Response {
	return f.admin.Post(fmt.Sprintf("/admin/vip-bookings/%s/approve", bookingID), nil)
}

func (f *fixture) declineBooking(bookingID uuid.UUID) testutil.Response {
	return f.admin.Post(fmt.Sprintf("/admin/vip-bookings/%s/decline", bookingID), nil)
}

func (f *fixture) countNotifications(guest *testutil.Client, kind string) int {
	return f.QueryInt(`SELECT count(*) FROM notifications WHERE user_id = $1 AND kind::text = $2`, guest.UserID, kind)
}

func cancelBooking(guest *testutil.Client, bookingID uuid.UUID, expectedRefundCents int) testutil.Response {
	return guest.Post(fmt.Sprintf("/vip-bookings/%s/cancel", bookingID), api.VIPCancellationInput{ExpectedRefundCents: expectedRefundCents})
}

func getBooking(guest *testutil.Client, bookingID uuid.UUID) api.VIPBooking {
	return testutil.Decode[api.VIPBooking](guest.Get("/vip-bookings/" + bookingID.String()))
}

func listBookings(guest *testutil.Client) []api.VIPBooking {
	return testutil.Decode[api.VIPBookingPage](guest.Get("/vip-bookings")).Items
}
