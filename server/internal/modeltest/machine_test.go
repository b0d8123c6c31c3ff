// Package modeltest runs random sequences of actions against the server and a reference model.
package modeltest

import (
	"errors"
	"flag"
	"log"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"nightjar/api"
	"nightjar/internal/testutil"
)

// TestMain seeds the run. It precedes the parsing of flags, so -rapid.seed and -rapid.checks override it.
func TestMain(m *testing.M) {
	if err := errors.Join(flag.Set("rapid.seed", "20270612"), flag.Set("rapid.checks", "25"), flag.Set("rapid.steps", "50")); err != nil {
		log.Fatal(err)
	}
	m.Run()
}

// machine pairs the server with the model. rapid calls each exported method as an action.
type machine struct {
	model
	server       *testutil.Server
	admin        *testutil.Client
	cashier      *testutil.Client
	ticketTypeID uuid.UUID
	areaID       uuid.UUID
}

func TestServerAgreesWithReferenceModel(t *testing.T) {
	server := testutil.NewServer(t)

	rapid.Check(t, func(t *rapid.T) {
		t.Repeat(rapid.StateMachineActions(newMachine(t, server)))
	})
}

// newMachine adds a new event and new guests, which keeps the sequences on one database apart.
func newMachine(t *rapid.T, server *testutil.Server) *machine {
	leadTime := rapid.SampledFrom([]time.Duration{2 * time.Hour, 5 * time.Hour, 49 * time.Hour}).Draw(t, "leadTime")
	m := &machine{server: server, admin: server.CreateUser(api.RoleAdmin), cashier: server.CreateUser(api.RoleCashier)}
	m.now = server.Clock.Now()
	m.event = server.CreateEvent(m.now.Add(leadTime))
	m.ticketTypeID = server.CreateTicketType(m.event.ID, ticketPriceCents, ticketStock)
	m.areaID = testutil.Decode[api.VIPArea](m.admin.Post("/admin/vip-areas", api.VIPAreaInput{
		VenueID: m.event.VenueID, Name: "Moon Booth", Capacity: 6, MinSpendCents: 35_000, DepositCents: depositCents, IsActive: true,
	})).ID
	for _, balanceCents := range []int{20_000, 9000, 0} {
		m.guests = append(m.guests, &guest{Client: server.CreateGuest(balanceCents), balanceCents: balanceCents})
	}
	return m
}

// Check compares the server's state with the model's after every action.
func (m *machine) Check(t *rapid.T) {
	for _, guest := range m.guests {
		require.Equal(t, api.Wallet{BalanceCents: guest.balanceCents, CoinBalance: guest.coinBalance}, guest.GetWallet())
	}
	require.Equal(t, m.countLiveTickets(), m.server.QueryInt(`SELECT sold FROM ticket_types WHERE id = $1`, m.ticketTypeID))

	var expectedStatuses []string
	for _, ticket := range m.tickets {
		expectedStatuses = append(expectedStatuses, ticket.id.String()+string(ticket.status))
	}
	for _, booking := range m.bookings {
		expectedStatuses = append(expectedStatuses, booking.id.String()+string(booking.status))
	}
	require.ElementsMatch(t, expectedStatuses, queryColumn[string](t, m.server, `
		SELECT id::text || status FROM tickets WHERE event_id = $1
		UNION ALL SELECT id::text || status FROM vip_bookings WHERE event_id = $1`, m.event.ID))
}

func queryColumn[Value any](t *rapid.T, server *testutil.Server, query string, arguments ...any) []Value {
	rows, err := server.Pool.Query(t.Context(), query, arguments...)
	require.NoError(t, err)
	values, err := pgx.CollectRows(rows, pgx.RowTo[Value])
	require.NoError(t, err)
	return values
}
