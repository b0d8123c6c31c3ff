package checkin_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"nightjar/api"
	"nightjar/internal/database"
	"nightjar/internal/qrcode"
	"nightjar/internal/testutil"
)

var bookingSecret = uuid.MustParse("5b1f0c7e-93a4-4d62-8e1b-7f20c9d3a654")

// fixture is tonight's event during admission, with Henrik at the door and a guest who has a ticket.
type fixture struct {
	*testutil.Server
	event    api.EventSummary
	door     *testutil.Client
	guest    *testutil.Client
	ticketID uuid.UUID
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	server := testutil.NewServer(t)
	f := fixture{Server: server, event: server.CreateTonightEvent(), door: server.CreateUser(api.RoleDoor), guest: server.CreateGuest(0)}
	f.ticketID = server.CreateTicket(f.guest, f.event.ID)
	server.ExecSQL(`UPDATE users SET display_name = 'Henrik' WHERE id = $1`, f.door.UserID)
	return f
}

// createBooking books the Moon Booth for a party of 5, with a minimum spend of 500 EUR and a deposit of 100 EUR.
func (f fixture) createBooking(status string) uuid.UUID {
	areaID, orderID, bookingID := database.NewID(), database.NewID(), database.NewID()
	f.ExecSQL(`INSERT INTO vip_areas (id, venue_id, name, capacity, min_spend_cents, deposit_cents)
		VALUES ($1, $2, 'Moon Booth', 6, 50000, 10000)`, areaID, f.event.VenueID)
	f.ExecSQL(`INSERT INTO orders (id, user_id, kind, method, status, event_id, quantity, total_cents, created_at, paid_at)
		VALUES ($1, $2, 'vipDeposit', 'card', 'paid', $3, 1, 10000, $4, $4)`, orderID, f.guest.UserID, f.event.ID, f.Clock.Now())
	f.ExecSQL(`INSERT INTO vip_bookings (id, event_id, area_id, user_id, party_size, note, status, deposit_order_id, min_spend_cents, secret, created_at)
		VALUES ($1, $2, $3, $4, 5, '', $5, $6, 50000, $7, $8)`,
		bookingID, f.event.ID, areaID, f.guest.UserID, status, orderID, bookingSecret, f.Clock.Now())
	return bookingID
}

func (f fixture) scanTicket() api.ScanOutcome {
	return f.door.ScanAtDoor(f.event.ID, f.guest.FetchCurrentTicketPayload(f.ticketID))
}

func (f fixture) scanBooking(bookingID uuid.UUID) api.ScanOutcome {
	return f.door.ScanAtDoor(f.event.ID, f.signPayload(qrcode.Subject{Purpose: qrcode.PurposeVIP, ID: bookingID}))
}

func (f fixture) signPayload(subject qrcode.Subject) string {
	return f.NewQRSigner().Sign(subject, bookingSecret[:], f.Clock.Now())
}

func (f fixture) offerTicket() *testutil.Client {
	recipient := f.CreateGuest(0)
	f.guest.OfferTicket(f.ticketID, recipient.Email).RequireStatus(http.StatusOK)
	return recipient
}

func (f fixture) formatEventPath(suffix string) string {
	return fmt.Sprintf("/staff/events/%s/%s", f.event.ID, suffix)
}

func assertInvalid(t *testing.T, expectedReason api.ScanReason, outcome api.ScanOutcome) {
	t.Helper()
	assert.Equal(t, api.ScanResultInvalid, outcome.Result)
	assert.Equal(t, &expectedReason, outcome.Reason)
}
