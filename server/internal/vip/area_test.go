package vip_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightjar/api"
	"nightjar/internal/testutil"
)

func TestCreateVIPAreaListsItForAdmins(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	assert.Equal(t, []api.VIPArea{f.area}, testutil.Decode[[]api.VIPArea](f.admin.Get("/admin/vip-areas")))
}

func TestCreateVIPAreaRejectsUnknownVenue(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	input := f.newAreaInput()
	input.VenueID = uuid.New()

	refusal := f.admin.Post("/admin/vip-areas", input).RequireRefusal(api.ErrorCodeValidationFailed)

	assert.Contains(t, refusal.Fields, "venueId")
}

func TestUpdateVIPAreaRejectsStaleVersion(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.updateArea(func(input *api.VIPAreaInput) { input.Name = "Sun Booth" }).RequireStatus(http.StatusOK)

	f.updateArea(func(input *api.VIPAreaInput) { input.Capacity = 8 }).RequireRefusal(api.ErrorCodeEditConflict)
}

func TestUpdateVIPAreaKeepsTermsOfExistingBookings(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	bookingID := f.createRequest(f.guest)

	f.updateArea(func(input *api.VIPAreaInput) { input.DepositCents, input.MinSpendCents = 1, 2 }).RequireStatus(http.StatusOK)

	booking := getBooking(f.guest, bookingID)
	assert.Equal(t, depositCents, booking.DepositCents)
	assert.Equal(t, 35_000, booking.MinSpendCents)
}

func TestUpdateVIPAreaRejectsCapacityBelowUpcomingParty(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createRequest(f.guest)

	f.updateArea(func(input *api.VIPAreaInput) { input.Capacity = 4 }).RequireRefusal(api.ErrorCodeVIPCapacityBelowParty)
}

func TestUpdateVIPAreaRejectsVenueChangeWithBookings(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createRequest(f.guest)

	f.updateArea(func(input *api.VIPAreaInput) { input.VenueID = f.CreateVenue().ID }).RequireRefusal(api.ErrorCodeVIPAreaInUse)
}

func TestDeleteVIPAreaRemovesUnusedArea(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.admin.Delete("/admin/vip-areas/" + f.area.ID.String()).RequireStatus(http.StatusNoContent)

	assert.Empty(t, f.listEventAreas(f.guest).Areas)
}

func TestDeleteVIPAreaRejectsAreaWithBookings(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createRequest(f.guest)

	f.admin.Delete("/admin/vip-areas/" + f.area.ID.String()).RequireRefusal(api.ErrorCodeVIPAreaInUse)
}

func TestListEventVIPAreasOmitsInactiveAreas(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.updateArea(func(input *api.VIPAreaInput) { input.IsActive = false }).RequireStatus(http.StatusOK)

	assert.Empty(t, f.listEventAreas(f.guest).Areas)
}

func TestListEventVIPAreasMarksOnlyCallersOpenRequest(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createRequest(f.guest)

	assert.True(t, f.listEventAreas(f.guest).Areas[0].HasOpenRequest)
	assert.False(t, f.listEventAreas(f.CreateGuest(0)).Areas[0].HasOpenRequest)
}

func TestListEventVIPAreasMarksConfirmedAreaUnavailable(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	bookingID := f.createRequest(f.guest)
	require.True(t, f.listEventAreas(f.guest).Areas[0].IsAvailable)

	f.approveBooking(bookingID).RequireStatus(http.StatusOK)

	assert.False(t, f.listEventAreas(f.guest).Areas[0].IsAvailable)
}

func TestListEventVIPAreasHidesDraftEvent(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.ExecSQL(`UPDATE events SET status = 'draft'`)

	f.guest.Get(fmt.Sprintf("/events/%s/vip-areas", f.event.ID)).RequireRefusal(api.ErrorCodeNotFound)
}
