package vip_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightjar/api"
	"nightjar/internal/database"
	"nightjar/internal/pagination"
	"nightjar/internal/testutil"
)

func (f *fixture) listRequests(query string) (bookingIDs []uuid.UUID, nextCursor *string) {
	page := testutil.Decode[api.VIPRequestPage](f.admin.Get("/admin/vip-bookings?" + query))
	return database.MapRows(page.Items, func(request api.VIPRequest) uuid.UUID { return request.Booking.ID }), page.NextCursor
}

func TestListVIPRequestsPagesOpenRequestsOldestFirst(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	expectedIDs := make([]uuid.UUID, pagination.PageSize+1)
	for index := range expectedIDs {
		f.Clock.Advance(time.Second)
		expectedIDs[index] = f.createRequest(f.CreateGuest(depositCents))
	}

	firstPageIDs, nextCursor := f.listRequests("status=requested")
	require.NotNil(t, nextCursor)
	secondPageIDs, _ := f.listRequests("status=requested&cursor=" + *nextCursor)

	assert.Equal(t, expectedIDs, append(firstPageIDs, secondPageIDs...))
}

func TestListVIPRequestsFiltersByStatus(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	declinedID := f.createRequest(f.guest)
	f.createConfirmedBooking(f.CreateGuest(depositCents))

	bookingIDs, _ := f.listRequests("status=declined")

	assert.Equal(t, []uuid.UUID{declinedID}, bookingIDs)
}

func TestListVIPRequestsFiltersByEvent(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createRequest(f.guest)

	bookingIDs, _ := f.listRequests("eventId=" + f.CreateTonightEvent().ID.String())

	assert.Empty(t, bookingIDs)
}

func TestListVIPRequestsOmitsUnpaidBookings(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createCardRequest()
	paidID := f.createRequest(f.CreateGuest(depositCents))

	bookingIDs, _ := f.listRequests("")

	assert.Equal(t, []uuid.UUID{paidID}, bookingIDs)
}

func TestListVIPRequestsShowsGuestAndCompetitorCount(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createRequest(f.guest)
	f.Clock.Advance(time.Second)
	f.createRequest(f.CreateGuest(depositCents))

	request := testutil.Decode[api.VIPRequestPage](f.admin.Get("/admin/vip-bookings?status=requested")).Items[0]

	assert.Equal(t, f.guest.Email, request.GuestEmail)
	assert.Equal(t, 1, request.CompetingRequestCount)
}
