package event_test

import (
	"net/http"
	"net/url"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightjar/api"
	"nightjar/internal/pagination"
	"nightjar/internal/testutil"
)

func TestListEventsSortsByStart(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	nextWeek, tomorrow := f.CreateEvent(f.tonight.StartsAt.AddDate(0, 0, 7)), f.CreateEvent(f.tonight.StartsAt.AddDate(0, 0, 1))

	assert.Equal(t, []uuid.UUID{f.tonight.ID, tomorrow.ID, nextWeek.ID}, f.listEventIDs(""))
}

func TestListEventsOmitsDraftsAndCancelledEvents(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.SetEventStatus(f.CreateTonightEvent().ID, api.EventStatusDraft)
	f.SetEventStatus(f.CreateTonightEvent().ID, api.EventStatusCancelled)

	assert.Equal(t, []uuid.UUID{f.tonight.ID}, f.listEventIDs(""))
}

func TestListEventsKeepsEventOnSaleAfterMidnight(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.CreateTicketType(f.tonight.ID, 1800, 10)

	f.Clock.Set(f.tonight.StartsAt.Add(150 * time.Minute))

	items := f.listEvents("?hasTickets=true").Items
	require.Len(t, items, 1)
	assert.Equal(t, api.SaleStateOnSale, items[0].Sale.State)
}

func TestListEventsOmitsEventAtItsEnd(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.Clock.Set(f.tonight.EndsAt)

	assert.Empty(t, f.listEventIDs(""))
}

func TestListEventsFiltersByVenue(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	other := f.CreateTonightEvent()

	assert.Equal(t, []uuid.UUID{other.ID}, f.listEventIDs("?venueId="+other.VenueID.String()))
}

func TestListEventsSearchIgnoresCaseAndAccents(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	input := f.newEventInput()
	input.Title = "Nuit Électrique"
	created := testutil.Decode[api.AdminEvent](f.admin.Post("/admin/events", input))

	for _, search := range []string{"electr", " NUÏT ", "éLECTRIQUE"} {
		assert.Equal(t, []uuid.UUID{created.Event.ID}, f.listEventIDs("?search="+url.QueryEscape(search)), search)
	}
}

func TestListEventsSearchHasNoWildcards(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	for _, search := range []string{"%", "Sl_w", `\`} {
		assert.Empty(t, f.listEventIDs("?search="+url.QueryEscape(search)), search)
	}
}

func TestListEventsPagesThroughEqualStartTimes(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	expectedIDs := []uuid.UUID{f.tonight.ID}
	for range pagination.PageSize {
		expectedIDs = append(expectedIDs, f.CreateTonightEvent().ID)
	}

	nextCursor := f.listEvents("").NextCursor

	require.NotNil(t, nextCursor)
	assert.Equal(t, expectedIDs, slices.Concat(f.listEventIDs(""), f.listEventIDs("?cursor="+*nextCursor)))
}

func TestListEventsSumsOnlyTicketTypesOnSale(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.CreateTicketType(f.tonight.ID, 1400, 0)
	f.CreateTicketType(f.tonight.ID, 2600, 12)
	f.CreateTicketType(f.tonight.ID, 1800, 40)

	expectedSale := api.EventSale{State: api.SaleStateOnSale, LowestPriceCents: new(1800), HasSeveralPrices: true, RemainingCount: 52}
	assert.Equal(t, expectedSale, f.listEvents("").Items[0].Sale)
}

func TestListEventsHasTicketsAgreesWithSaleState(t *testing.T) {
	t.Parallel()
	for expectedState, changeInput := range map[api.SaleState]func(*api.TicketTypeInput){
		api.SaleStateOnSale:     func(input *api.TicketTypeInput) { input.SaleStartsAt = &testutil.StartTime },
		api.SaleStateNotStarted: func(input *api.TicketTypeInput) { input.SaleStartsAt = new(testutil.StartTime.Add(time.Second)) },
		api.SaleStateEnded:      func(input *api.TicketTypeInput) { input.SaleEndsAt = &testutil.StartTime },
		api.SaleStateSoldOut:    func(input *api.TicketTypeInput) { input.Stock = 0 },
	} {
		t.Run(string(expectedState), func(t *testing.T) {
			t.Parallel()
			f, input := newFixture(t), newTicketTypeInput()
			changeInput(&input)

			f.postTicketType(input).RequireStatus(http.StatusCreated)

			assert.Equal(t, expectedState, f.listEvents("").Items[0].Sale.State)
			assert.Equal(t, expectedState == api.SaleStateOnSale, slices.Contains(f.listEventIDs("?hasTickets=true"), f.tonight.ID))
		})
	}
}

func TestListEventsMarksEventWithoutTicketTypes(t *testing.T) {
	t.Parallel()

	assert.Equal(t, api.EventSale{State: api.SaleStateNoTickets}, newFixture(t).listEvents("").Items[0].Sale)
}

func TestListAdminEventsIncludesDrafts(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.SetEventStatus(f.tonight.ID, api.EventStatusDraft)

	assert.Len(t, testutil.Decode[api.AdminEventPage](f.admin.Get("/admin/events?period=upcoming")).Items, 1)
}

func TestListAdminEventsSumsSoldAndStock(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.sellTicket()
	f.CreateTicketType(f.tonight.ID, 2600, 20)

	items := testutil.Decode[api.AdminEventPage](f.admin.Get("/admin/events?period=upcoming")).Items

	assert.Equal(t, []api.AdminEventListItem{{Event: f.tonight, Sold: 1, Stock: 120}}, items)
}

func TestListAdminEventsSortsPastEventsNewestFirst(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	lastWeek, yesterday := f.CreateEvent(f.tonight.StartsAt.AddDate(0, 0, -7)), f.CreateEvent(f.tonight.StartsAt.AddDate(0, 0, -1))

	items := testutil.Decode[api.AdminEventPage](f.admin.Get("/admin/events?period=past")).Items

	assert.Equal(t, []api.AdminEventListItem{{Event: yesterday}, {Event: lastWeek}}, items)
}
