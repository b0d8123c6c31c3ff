package httpapi_test

import (
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightjar/api"
	"nightjar/internal/database/sqlc"
	"nightjar/internal/testutil"
)

const textWithNull = "12\x0034"

// badInputClub holds the records that no bad request may change.
type badInputClub struct {
	*testutil.Server
	t     *testing.T
	admin *testutil.Client
	guest *testutil.Client
	// foreignIDsByPrefix holds a third user's records, by the path under which they are addressed.
	foreignIDsByPrefix map[string]uuid.UUID
}

func newBadInputClub(t *testing.T) badInputClub {
	t.Helper()
	server := testutil.NewServer(t)
	club := badInputClub{Server: server, t: t, admin: server.CreateUser(api.RoleAdmin), guest: server.CreateGuest(5000)}
	owner, event := server.CreateGuest(5000), server.CreateTonightEvent()
	server.GrantCoins(owner, 100)
	reward := testutil.Decode[api.Reward](club.admin.Post("/admin/rewards", api.RewardInput{Title: "Free cloakroom", Icon: api.RewardIconCloakroom, CoinCost: 40, IsActive: true}))
	club.foreignIDsByPrefix = map[string]uuid.UUID{
		"/tickets/":      server.CreateTicket(owner, event.ID),
		"/vip-bookings/": server.InsertBooking(owner, event, sqlc.VIPBookingStatusConfirmed),
		"/orders/":       testutil.Decode[api.Order](owner.Post("/wallet/topup", api.TopupOrderInput{AmountCents: 2000})).ID,
		"/vouchers/":     testutil.Decode[api.Voucher](owner.Post("/rewards/"+reward.ID.String()+"/redeem", api.RedemptionInput{ExpectedCoinCost: 40})).ID,
	}

	initialContent := club.dumpDatabase()
	t.Cleanup(func() { assert.Equal(t, initialContent, club.dumpDatabase(), "a refused request changed the database") })
	return club
}

func (c badInputClub) dumpDatabase() (content string) {
	c.t.Helper()
	require.NoError(c.t, c.Pool.QueryRow(context.Background(), `SELECT schema_to_xml('public', true, false, '')::text`).Scan(&content))
	return content
}

// assertRefused sends request with a role that may call operation.
func (c badInputClub) assertRefused(operation contractOperation, request sampleRequest, description string, options ...testutil.RequestOption) {
	c.t.Helper()
	client := c.admin
	if operation.allowsRole("guest") {
		client = c.guest
	}
	response := operation.send(client, request, options...)
	assert.True(c.t, response.Status == http.StatusBadRequest || response.Status == http.StatusRequestEntityTooLarge,
		"%s with %.60s: status %d: %.200s", operation, description, response.Status, response.Body)
}

// listBadValues returns values of the wrong type, size or content for schema.
func listBadValues(schema *openapi3.Schema) []any {
	switch {
	case schema.Type.Is(openapi3.TypeInteger):
		return []any{"one", -1, 1.5, json.Number("9223372036854775808"), json.Number("1e400"), 1 << 31}
	case schema.Type.Is(openapi3.TypeBoolean):
		return []any{"yes", 2}
	case schema.Type.Is(openapi3.TypeArray):
		return []any{"one", []any{7}, []any{textWithNull}, make([]string, 10_000)}
	case schema.Format == "date-time":
		return []any{"2027-02-30T12:00:00Z", "9999-12-31T23:59:59-12:00", "0000-01-01T00:00:00Z"}
	case schema.Format == "date":
		return []any{"2000-02-30", "14.03.2000"}
	default:
		return []any{textWithNull, strings.Repeat("x", 100_000)}
	}
}

func formatQueryValue(value any) string {
	return fmt.Sprintf("%.1000v", fmt.Sprint(value))
}

func TestEveryOperationRefusesMalformedBody(t *testing.T) {
	t.Parallel()
	club := newBadInputClub(t)
	oversizedBody := `{"padding":"` + strings.Repeat("x", 256<<10) + `"}`

	for _, operation := range listOperations(t) {
		if operation.RequestBody == nil {
			continue
		}
		for _, body := range []string{"", "{", "null", "[]", "{}", `"text"`, "\xff\xfe", strings.Repeat("[", 50_000), oversizedBody} {
			request := operation.newSampleRequest()
			request.body = []byte(body)
			club.assertRefused(operation, request, "body "+body)
		}
	}
}

func TestEveryOperationRefusesBadPropertyValue(t *testing.T) {
	t.Parallel()
	club := newBadInputClub(t)

	for _, operation := range listOperations(t) {
		schema := operation.getBodySchema()
		if schema == nil {
			continue
		}
		for name, property := range schema.Properties {
			for _, value := range append(listBadValues(property.Value), nil, map[string]any{}) {
				if name == "qrPayload" && value == textWithNull {
					continue // Scanned text of any content gets a result.
				}
				request := operation.newSampleRequest()
				request.body.(map[string]any)[name] = value
				club.assertRefused(operation, request, fmt.Sprintf("%s = %q", name, fmt.Sprint(value)))
			}
		}
	}
}

func TestEveryOperationRefusesBadQueryValue(t *testing.T) {
	t.Parallel()
	club := newBadInputClub(t)

	for _, operation := range listOperations(t) {
		for _, parameter := range operation.listQueryParameters() {
			for _, value := range append(listBadValues(parameter.Schema.Value), "\xff\xfe") {
				request := operation.newSampleRequest()
				request.query.Set(parameter.Name, formatQueryValue(value))
				club.assertRefused(operation, request, fmt.Sprintf("%s=%q", parameter.Name, formatQueryValue(value)))
			}
		}
	}
}

func TestEveryOperationRefusesMalformedID(t *testing.T) {
	t.Parallel()
	club := newBadInputClub(t)

	for _, operation := range listOperations(t) {
		for _, id := range []string{"1", "\x00", "' OR 1=1 --"} {
			if request := operation.newSampleRequest(); strings.Contains(operation.path, "{id}") {
				request.id = id
				club.assertRefused(operation, request, "ID "+id)
			}
		}
	}
}

func TestEveryIdempotentOperationRefusesMalformedKey(t *testing.T) {
	t.Parallel()
	club := newBadInputClub(t)

	for _, operation := range listOperations(t) {
		if operation.Parameters.GetByInAndName(openapi3.ParameterInHeader, "Idempotency-Key") != nil {
			club.assertRefused(operation, operation.newSampleRequest(), "a malformed key", testutil.WithHeader("Idempotency-Key", "retry-1"))
		}
	}
}

func TestEveryOperationHidesAnotherUsersRecord(t *testing.T) {
	t.Parallel()
	club := newBadInputClub(t)

	for _, operation := range listOperations(t) {
		prefix, _, hasID := strings.Cut(operation.path, "{id}")
		if foreignID, isPersonal := club.foreignIDsByPrefix[prefix]; hasID && isPersonal {
			request := operation.newSampleRequest()
			request.id = foreignID.String()
			assert.Equal(t, http.StatusNotFound, operation.send(club.guest, request).Status, operation.String())
		}
	}
}
