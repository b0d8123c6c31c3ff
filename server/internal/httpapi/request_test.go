package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"nightjar/api"
	"nightjar/internal/testutil"
)

func TestValidationErrorNamesField(t *testing.T) {
	t.Parallel()
	input := testutil.NewVenueInput()
	input.Name = "   "

	refusal := testutil.NewServer(t).CreateUser(api.RoleAdmin).Post("/admin/venues", input).RequireRefusal(api.ErrorCodeValidationFailed)

	assert.Contains(t, refusal.Fields, "name")
}

func TestNullCharacterIsRejected(t *testing.T) {
	t.Parallel()
	input := testutil.NewVenueInput()
	input.Name = "Night\x00jar"

	testutil.NewServer(t).CreateUser(api.RoleAdmin).Post("/admin/venues", input).RequireRefusal(api.ErrorCodeValidationFailed)
}

func TestOversizedBodyIsRejected(t *testing.T) {
	t.Parallel()
	input := testutil.NewVenueInput()
	input.HouseRules = strings.Repeat("x", 256<<10)

	testutil.NewServer(t).CreateUser(api.RoleAdmin).Post("/admin/venues", input).RequireRefusal(api.ErrorCodeBodyTooLarge)
}

func TestUnknownRouteIsRefusedAsJSON(t *testing.T) {
	t.Parallel()

	testutil.NewServer(t).NewAnonymousClient().Get("/unknown").RequireRefusal(api.ErrorCodeNotFound)
}

func TestUnchangedPublicListAnswersNotModified(t *testing.T) {
	t.Parallel()
	client := testutil.NewServer(t).NewAnonymousClient()
	entityTag := client.Get("/venues").Header.Get("ETag")

	client.Get("/venues", testutil.WithHeader("If-None-Match", entityTag)).RequireStatus(http.StatusNotModified)
}

func TestChangedPublicListAnswersInFull(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	client := server.NewAnonymousClient()
	entityTag := client.Get("/venues").Header.Get("ETag")
	server.CreateVenue()

	client.Get("/venues", testutil.WithHeader("If-None-Match", entityTag)).RequireStatus(http.StatusOK)
}
