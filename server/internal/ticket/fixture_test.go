package ticket_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"

	"nightjar/api"
	"nightjar/internal/testutil"
)

// fixture is a guest with a ticket for tonight, and another guest to share it with.
type fixture struct {
	*testutil.Server
	event     api.EventSummary
	owner     *testutil.Client
	recipient *testutil.Client
	ticketID  uuid.UUID
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	server := testutil.NewServer(t)
	f := fixture{Server: server, event: server.CreateTonightEvent(), owner: server.CreateGuest(0), recipient: server.CreateGuest(0)}
	f.ticketID = server.CreateTicket(f.owner, f.event.ID)
	return f
}

func newPendingFixture(t *testing.T) fixture {
	t.Helper()
	f := newFixture(t)
	f.owner.OfferTicket(f.ticketID, f.recipient.Email).RequireStatus(http.StatusOK)
	return f
}

func (f fixture) postAction(client *testutil.Client, action string) testutil.Response {
	return client.Post(fmt.Sprintf("/tickets/%s/%s", f.ticketID, action), nil)
}

func (f fixture) scan(qrPayload string) api.ScanOutcome {
	return f.CreateUser(api.RoleDoor).ScanAtDoor(f.event.ID, qrPayload)
}

func (f fixture) markRefunded() {
	f.ExecSQL(`UPDATE tickets SET status = 'refunded'`)
	f.ExecSQL(`UPDATE ticket_types SET sold = 0`)
}

func (f fixture) countNotifications(client *testutil.Client, title string) int {
	return f.QueryInt(`SELECT count(*) FROM notifications WHERE user_id = $1 AND kind = 'transfer' AND title = $2`, client.UserID, title)
}

func getOverview(client *testutil.Client) api.TicketOverview {
	return testutil.Decode[api.TicketOverview](client.Get("/tickets"))
}

func listPastTickets(client *testutil.Client) []api.Ticket {
	return testutil.Decode[api.TicketPage](client.Get("/tickets/past")).Items
}

func listIDs(tickets []api.Ticket) (ticketIDs []uuid.UUID) {
	for _, ticket := range tickets {
		ticketIDs = append(ticketIDs, ticket.ID)
	}
	return ticketIDs
}
