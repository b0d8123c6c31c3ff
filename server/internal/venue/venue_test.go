package venue_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"nightjar/api"
	"nightjar/internal/testutil"
)

func TestCreateVenueListsItPublicly(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)

	venue := testutil.Decode[api.Venue](server.CreateUser(api.RoleAdmin).Post("/admin/venues", testutil.NewVenueInput()))

	assert.Equal(t, []api.Venue{venue}, testutil.Decode[[]api.Venue](server.NewAnonymousClient().Get("/venues")))
}

func TestCreateVenueNormalizesText(t *testing.T) {
	t.Parallel()
	input := testutil.NewVenueInput()
	input.Name, input.Email = " Perch Rooftop ", " Hello@Example.com"

	venue := testutil.Decode[api.Venue](testutil.NewServer(t).CreateUser(api.RoleAdmin).Post("/admin/venues", input))

	assert.Equal(t, "Perch Rooftop", venue.Name)
	assert.Equal(t, "hello@example.com", venue.Email)
}

func TestCreateVenueRejectsUnknownTimeZone(t *testing.T) {
	t.Parallel()
	admin := testutil.NewServer(t).CreateUser(api.RoleAdmin)
	input := testutil.NewVenueInput()

	for _, input.TimeZone = range []string{"", "Local", "Europe/Atlantis"} {
		refusal := admin.Post("/admin/venues", input).RequireRefusal(api.ErrorCodeValidationFailed)

		assert.Contains(t, refusal.Fields, "timeZone")
	}
}

func TestUpdateVenueRejectsOutdatedVersion(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	admin, venue := server.CreateUser(api.RoleAdmin), server.CreateVenue()
	path := fmt.Sprintf("/admin/venues/%s?version=%d", venue.ID, venue.Version)
	admin.Put(path, testutil.NewVenueInput()).RequireStatus(http.StatusOK)

	admin.Put(path, testutil.NewVenueInput()).RequireRefusal(api.ErrorCodeEditConflict)
}

func TestDeleteVenueRemovesIt(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	admin := server.CreateUser(api.RoleAdmin)

	admin.Delete("/admin/venues/" + server.CreateVenue().ID.String()).RequireStatus(http.StatusNoContent)

	assert.Empty(t, testutil.Decode[[]api.Venue](admin.Get("/venues")))
}

func TestDeleteVenueRejectsVenueWithEvents(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	venueID := server.CreateTonightEvent().VenueID

	server.CreateUser(api.RoleAdmin).Delete("/admin/venues/" + venueID.String()).RequireRefusal(api.ErrorCodeVenueInUse)
}

func TestDeleteVenueRejectsUnknownID(t *testing.T) {
	t.Parallel()
	admin := testutil.NewServer(t).CreateUser(api.RoleAdmin)

	admin.Delete("/admin/venues/" + uuid.NewString()).RequireRefusal(api.ErrorCodeNotFound)
}
