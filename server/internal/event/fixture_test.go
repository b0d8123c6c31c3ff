package event_test

import (
	"testing"

	"github.com/google/uuid"

	"nightjar/api"
	"nightjar/internal/database"
	"nightjar/internal/testutil"
)

// fixture is a server with an admin and tonight's event, which runs from 23:00 to 06:00.
type fixture struct {
	*testutil.Server
	admin, visitor *testutil.Client
	tonight        api.EventSummary
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	server := testutil.NewServer(t)
	return fixture{Server: server, admin: server.CreateUser(api.RoleAdmin), visitor: server.NewAnonymousClient(), tonight: server.CreateTonightEvent()}
}

// newEventInput returns the input that leaves tonight's event unchanged.
func (f fixture) newEventInput() api.EventInput {
	return api.EventInput{
		VenueID: f.tonight.VenueID, Title: f.tonight.Title, IsPublished: true,
		DoorsAt: f.tonight.DoorsAt, StartsAt: f.tonight.StartsAt, EndsAt: f.tonight.EndsAt,
	}
}

func (f fixture) updateTonight(input api.EventInput) testutil.Response {
	return f.admin.Put(testutil.FormatEditPath("events", f.tonight.ID, 1), input)
}

func (f fixture) getTonight() api.EventDetail {
	return testutil.Decode[api.EventDetail](f.visitor.Get("/events/" + f.tonight.ID.String()))
}

func (f fixture) listEvents(query string) api.EventPage {
	return testutil.Decode[api.EventPage](f.visitor.Get("/events" + query))
}

func (f fixture) listEventIDs(query string) []uuid.UUID {
	return database.MapRows(f.listEvents(query).Items, func(item api.EventListItem) uuid.UUID { return item.Event.ID })
}

func (f fixture) postTicketType(input api.TicketTypeInput) testutil.Response {
	return f.admin.Post("/admin/ticket-types?eventId="+f.tonight.ID.String(), input)
}

func (f fixture) postSlot(input api.SlotInput) testutil.Response {
	return f.admin.Post("/admin/slots?eventId="+f.tonight.ID.String(), input)
}

// sellTicket issues one ticket of a new type for tonight, and returns its holder, its ID and the type's ID.
func (f fixture) sellTicket() (holder *testutil.Client, ticketID, ticketTypeID uuid.UUID) {
	holder = f.CreateGuest(0)
	ticketID = f.CreateTicket(holder, f.tonight.ID)
	return holder, ticketID, f.getTonight().TicketTypes[0].ID
}

func (f fixture) createVIPArea() uuid.UUID {
	areaID := database.NewID()
	f.ExecSQL(`INSERT INTO vip_areas (id, venue_id, name, capacity, min_spend_cents, deposit_cents) VALUES ($1, $2, 'Moon Booth', 6, 0, 0)`,
		areaID, f.tonight.VenueID)
	return areaID
}

func newTicketTypeInput() api.TicketTypeInput {
	return api.TicketTypeInput{Name: "General admission", PriceCents: 1800, Stock: 100, MaxPerOrder: 10}
}
