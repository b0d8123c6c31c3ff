package event_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightjar/api"
	"nightjar/internal/database"
	"nightjar/internal/event"
	"nightjar/internal/testutil"
)

func TestCreateEventListsItPublicly(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	created := testutil.Decode[api.AdminEvent](f.admin.Post("/admin/events", f.newEventInput()))

	assert.Contains(t, f.listEventIDs(""), created.Event.ID)
}

func TestCreateEventNamesInvalidField(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	for fieldName, changeInput := range map[string]func(*api.EventInput){
		"title":   func(input *api.EventInput) { input.Title = " " },
		"venueId": func(input *api.EventInput) { input.VenueID = uuid.New() },
		"doorsAt": func(input *api.EventInput) { input.DoorsAt = input.StartsAt.Add(time.Minute) },
		"endsAt":  func(input *api.EventInput) { input.EndsAt = input.StartsAt },
	} {
		input := f.newEventInput()
		changeInput(&input)

		assert.Contains(t, f.admin.Post("/admin/events", input).RequireRefusal(api.ErrorCodeValidationFailed).Fields, fieldName)
	}
}

func TestCreateEventRejectsUnsupportedYear(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	for _, yearOffset := range []int{-2000, 2000} {
		input := f.newEventInput()
		input.DoorsAt = input.DoorsAt.AddDate(yearOffset, 0, 0)
		input.StartsAt, input.EndsAt = input.DoorsAt, input.DoorsAt.Add(time.Hour)

		f.admin.Post("/admin/events", input).RequireRefusal(api.ErrorCodeValidationFailed)
	}
}

func TestCreateEventAllowsAtMost22HoursFromDoors(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	input := f.newEventInput()
	input.EndsAt = input.DoorsAt.Add(22 * time.Hour)
	f.admin.Post("/admin/events", input).RequireStatus(http.StatusCreated)

	input.EndsAt = input.EndsAt.Add(time.Second)

	f.admin.Post("/admin/events", input).RequireRefusal(api.ErrorCodeEventTooLong)
}

func TestCreateEventRejectsUnknownFlyer(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	input := f.newEventInput()
	input.FlyerID = new(uuid.New())

	f.admin.Post("/admin/events", input).RequireRefusal(api.ErrorCodeImageNotFound)
}

func TestUpdateEventAcceptsOneOfConcurrentEdits(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	responses := testutil.SendConcurrently(5, func(int) testutil.Response { return f.updateTonight(f.newEventInput()) })

	assert.Equal(t, map[api.ErrorCode]int{testutil.Success: 1, api.ErrorCodeEditConflict: 4}, testutil.CountOutcomes(responses))
}

func TestUpdateEventPublishesChange(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	var changes []database.Change
	service := event.NewService(database.New(f.Pool, func(change database.Change) { changes = append(changes, change) }), f.Clock)
	input := f.newEventInput()
	input.EndsAt = input.EndsAt.Add(time.Hour)

	_, err := service.UpdateEvent(t.Context(), f.tonight.ID, 1, input)

	require.NoError(t, err)
	assert.Equal(t, []database.Change{{Topic: database.TopicEvent, EventID: f.tonight.ID}}, changes)
}

func TestUpdateEventRejectsCancelledEvent(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.SetEventStatus(f.tonight.ID, api.EventStatusCancelled)

	f.updateTonight(f.newEventInput()).RequireRefusal(api.ErrorCodeEventCancelled)
}

func TestUpdateEventUnpublishesEventWithoutSales(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	input := f.newEventInput()
	input.IsPublished = false

	f.updateTonight(input).RequireStatus(http.StatusOK)

	assert.Empty(t, f.listEventIDs(""))
}

func TestUpdateEventRejectsUnpublishingAfterSale(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.sellTicket()
	input := f.newEventInput()
	input.IsPublished = false

	f.updateTonight(input).RequireRefusal(api.ErrorCodeEventHasSales)
}

func TestUpdateEventMovesTicketedEventToAnotherVenue(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.sellTicket()
	input := f.newEventInput()
	input.VenueID = f.CreateVenue().ID

	assert.Equal(t, input.VenueID, testutil.Decode[api.AdminEvent](f.updateTonight(input)).Event.VenueID)
}

func TestUpdateEventRejectsAnotherVenueAfterVIPBooking(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.CreateGuest(0).Post("/vip-bookings", api.VIPBookingInput{
		EventID: f.tonight.ID, AreaID: f.createVIPArea(), PartySize: 4, Method: api.CheckoutMethodWallet,
	}).RequireStatus(http.StatusCreated)
	input := f.newEventInput()
	input.VenueID = f.CreateVenue().ID

	f.updateTonight(input).RequireRefusal(api.ErrorCodeEventHasVIPBookings)
}

func TestDeleteEventRemovesItWithTicketTypesAndSlots(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.CreateTicketType(f.tonight.ID, 1800, 10)
	f.CreateSlot(f.tonight.ID, f.CreateDJ("Nuvia Kess").ID, f.tonight.StartsAt)

	f.admin.Delete("/admin/events/" + f.tonight.ID.String()).RequireStatus(http.StatusNoContent)

	f.admin.Get("/admin/events/" + f.tonight.ID.String()).RequireRefusal(api.ErrorCodeNotFound)
}

func TestDeleteEventRejectsEventWithSales(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.sellTicket()

	f.admin.Delete("/admin/events/" + f.tonight.ID.String()).RequireRefusal(api.ErrorCodeEventHasSales)
}

func TestDeleteEventAndPurchaseNeverBothSucceed(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	ticketTypeID, guest := f.CreateTicketType(f.tonight.ID, 1800, 10), f.CreateGuest(1800)

	responses := testutil.SendConcurrently(2, func(index int) testutil.Response {
		if index == 0 {
			return f.admin.Delete("/admin/events/" + f.tonight.ID.String())
		}
		return guest.Post("/orders", api.TicketOrderInput{TicketTypeID: ticketTypeID, Quantity: 1, ExpectedTotalCents: 1800, Method: api.CheckoutMethodWallet})
	})

	assert.Contains(t, []map[api.ErrorCode]int{
		{testutil.Success: 1, api.ErrorCodeNotFound: 1},
		{testutil.Success: 1, api.ErrorCodeEventHasSales: 1},
	}, testutil.CountOutcomes(responses))
}
