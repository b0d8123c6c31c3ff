package httpapi_test

import (
	"fmt"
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

// encoding/json ignores the case of a name, and keeps the last value of a field.
func TestRepeatedPropertyIsValidatedInAnyCase(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	guest, cashier := server.CreateGuest(1000), server.CreateUser(api.RoleCashier)
	qrPayload, venueID := testutil.Decode[api.PayCode](guest.Get("/wallet/pay-code")).QRPayload, server.CreateVenue().ID

	for _, name := range []string{"amountCents", "AmountCents", "amountCentſ"} {
		body := fmt.Appendf(nil, `{"qrPayload": %q, "venueId": %q, "amountCents": 100, %q: -50}`, qrPayload, venueID, name)
		cashier.Post("/staff/charge", body).RequireRefusal(api.ErrorCodeValidationFailed)
	}

	assert.Equal(t, 1000, server.GetBalanceCents(guest))
}

func TestUnknownPropertyIsIgnored(t *testing.T) {
	t.Parallel()
	guest := testutil.NewServer(t).CreateGuest(0)

	order := testutil.Decode[api.Order](guest.Post("/wallet/topup", map[string]int{"amountCents": 2000, "tipCents": 100}))

	assert.Equal(t, 2000, order.TotalCents)
}
