package checkin_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightjar/api"
	"nightjar/internal/testutil"
)

func (f fixture) listCheckInEvents() []api.CheckInEvent {
	return testutil.Decode[[]api.CheckInEvent](f.guest.Get("/me/check-in"))
}

func TestListDoorEventsPutsTonightFirst(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	laterEvent := f.CreateEvent(f.event.StartsAt.AddDate(0, 0, 1))

	assert.Equal(t, []api.DoorEvent{
		{Event: f.event, IsTonight: true, AdmissionStartsAt: f.event.DoorsAt.Add(-2 * time.Hour), ExpectedCount: 1},
		{Event: laterEvent, AdmissionStartsAt: laterEvent.DoorsAt.Add(-2 * time.Hour)},
	}, testutil.Decode[[]api.DoorEvent](f.door.Get("/staff/events")))
}

func TestListDoorEventsOmitsEndedDraftAndCancelledEvents(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.ExecSQL(`UPDATE events SET status = 'cancelled'`)
	f.ExecSQL(`UPDATE events SET status = 'draft' WHERE id = $1`, f.CreateTonightEvent().ID)
	f.CreateEvent(f.event.StartsAt.AddDate(0, 0, -1))

	assert.Empty(t, testutil.Decode[[]api.DoorEvent](f.door.Get("/staff/events")))
}

func TestGetAdmissionCountsCountsWholeParty(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createBooking("requested")

	f.scanBooking(f.createBooking("confirmed"))

	assert.Equal(t, api.AdmissionCounts{AdmittedCount: 5, ExpectedCount: 6},
		testutil.Decode[api.AdmissionCounts](f.door.Get(f.formatEventPath("admissions"))))
}

func TestGetAdmissionCountsCountsTransferredTicketOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.offerTicket().Post(fmt.Sprintf("/tickets/%s/accept", f.ticketID), nil).RequireStatus(http.StatusOK)

	assert.Equal(t, api.AdmissionCounts{ExpectedCount: 1}, testutil.Decode[api.AdmissionCounts](f.door.Get(f.formatEventPath("admissions"))))
}

func TestListCheckInEventsCombinesTicketsAndConfirmedBookings(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	bookingID := f.createBooking("confirmed")
	f.createBooking("requested")

	assert.Equal(t, []api.CheckInEvent{{Event: f.event, Entries: []api.CheckInEntry{
		{
			Kind: api.EntryKindTicket, ID: f.ticketID, Name: "General admission", Status: api.EntryStatusActive, PartySize: 1,
			QRRevision: f.guest.GetTicket(f.ticketID).QRRevision,
		},
		{
			Kind: api.EntryKindVIP, ID: bookingID, Name: "Moon Booth", Status: api.EntryStatusActive, PartySize: 5,
			RemainingMinSpendCents: new(40000), QRRevision: f.NewQRSigner().ComputeRevision(bookingSecret, f.event),
		},
	}}}, f.listCheckInEvents())
}

func TestListCheckInEventsGroupsEntriesByEvent(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.CreateTicket(f.guest, f.CreateEvent(f.event.StartsAt.Add(time.Hour)).ID)
	f.CreateTicket(f.guest, f.event.ID)

	checkInEvents := f.listCheckInEvents()

	require.Len(t, checkInEvents, 2)
	assert.Len(t, checkInEvents[0].Entries, 2)
	assert.Len(t, checkInEvents[1].Entries, 1)
}

func TestListCheckInEventsCovers18HoursBeforeDoorsUntilEventEnd(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	expectedCountsByTime := map[time.Time]int{
		f.event.DoorsAt.Add(-18*time.Hour - time.Second): 0,
		f.event.DoorsAt.Add(-18 * time.Hour):             1,
		f.event.StartsAt.Add(150 * time.Minute):          1,
		f.event.EndsAt:                                   0,
	}

	for instant, expectedCount := range expectedCountsByTime {
		f.Clock.Set(instant)
		assert.Len(t, f.listCheckInEvents(), expectedCount, instant)
	}
}

func TestListCheckInEventsShowsExpiredTransferAsActive(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.offerTicket()
	f.Clock.Set(f.event.StartsAt)

	assert.Equal(t, api.EntryStatusActive, f.listCheckInEvents()[0].Entries[0].Status)
}

func TestListCheckInEventsOmitsAnotherUsersEntries(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.guest = f.CreateGuest(0)

	assert.Empty(t, f.listCheckInEvents())
}
