package checkin_test

import (
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightjar/api"
	"nightjar/internal/testutil"
)

func (f fixture) searchAttendees(search string) api.AttendeeSearchResult {
	return testutil.Decode[api.AttendeeSearchResult](f.door.Get(f.formatEventPath("attendees?search=" + url.QueryEscape(search))))
}

func TestSearchAttendeesShowsBirthDateAndMaskedAddress(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.ExecSQL(`UPDATE users SET email = 'mara@example.com' WHERE id = $1`, f.guest.UserID)

	attendees := f.searchAttendees(" lindq ").Items

	require.Len(t, attendees, 1)
	assert.Equal(t, "m•••@example.com", attendees[0].MaskedEmail)
	assert.Equal(t, "2000-03-14", attendees[0].BirthDate.String())
	assert.Equal(t, new(27), attendees[0].Age)
}

func TestSearchAttendeesByAddressListsTicketsAndBookings(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	bookingID := f.createBooking("confirmed")
	f.createBooking("requested")

	attendees := f.searchAttendees(strings.ToUpper(f.guest.Email)).Items

	require.Len(t, attendees, 1)
	assert.Equal(t, []api.DoorEntry{
		{Kind: api.EntryKindTicket, ID: f.ticketID, Name: "General admission", Status: api.EntryStatusActive, PartySize: 1},
		{Kind: api.EntryKindVIP, ID: bookingID, Name: "Moon Booth", Status: api.EntryStatusActive, PartySize: 5, RemainingMinSpendCents: new(40000)},
	}, attendees[0].Entries)
}

func TestSearchAttendeesOmitsGuestsOfOtherEvents(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.event = f.CreateTonightEvent()

	assert.Empty(t, f.searchAttendees("Mara").Items)
}

func TestSearchAttendeesTreatsWildcardsAsText(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	for _, search := range []string{"%%", "M_ra", `Mar\a`} {
		assert.Empty(t, f.searchAttendees(search).Items, search)
	}
}

func TestSearchAttendeesNeedsTwoCharacters(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	assert.Empty(t, f.searchAttendees("M ").Items)
}

func TestSearchAttendeesReportsMoreThan50Matches(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for range 50 {
		f.CreateTicket(f.CreateGuest(0), f.event.ID)
	}

	result := f.searchAttendees("Mara")

	assert.Len(t, result.Items, 50)
	assert.True(t, result.HasMore)
}

func TestSearchAttendeesRejectsEventBeforeAdmission(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.Clock.Set(f.event.DoorsAt.Add(-3 * time.Hour))

	f.door.Get(f.formatEventPath("attendees?search=Mara")).RequireRefusal(api.ErrorCodeAdmissionNotStarted)
}
