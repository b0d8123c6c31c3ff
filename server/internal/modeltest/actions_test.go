package modeltest

import (
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"nightjar/api"
	"nightjar/internal/qrcode"
	"nightjar/internal/testutil"
)

// drawItem skips the current action when there is nothing to choose from.
func drawItem[Item any](t *rapid.T, items []*Item, label string) *Item {
	if len(items) == 0 {
		t.Skip("no " + label)
	}
	return items[rapid.IntRange(0, len(items)-1).Draw(t, label)]
}

// requireOutcome returns isAccepted once the server has agreed with it.
func requireOutcome(t *rapid.T, isAccepted bool, response testutil.Response) bool {
	require.Less(t, response.Status, http.StatusInternalServerError)
	require.Equal(t, isAccepted, response.Status < http.StatusBadRequest, "response: %s", response.Body)
	return isAccepted
}

func (m *machine) TopUp(t *rapid.T) {
	guest, amountCents := drawItem(t, m.guests, "guest"), rapid.IntRange(1000, 9000).Draw(t, "amountCents")
	input := api.VenueTopUpInput{QRPayload: guest.GetPayCodePayload(), VenueID: m.event.VenueID, AmountCents: amountCents, Tender: api.VenueTenderCash}
	m.applyCashierEntry(t, &cashierEntry{guest: guest, amountCents: amountCents}, m.cashier.Post("/staff/topup", input))
}

func (m *machine) Charge(t *rapid.T) {
	guest, amountCents := drawItem(t, m.guests, "guest"), rapid.IntRange(1, 9000).Draw(t, "amountCents")
	input := api.ChargeInput{QRPayload: guest.GetPayCodePayload(), VenueID: m.event.VenueID, AmountCents: amountCents}
	m.applyCashierEntry(t, &cashierEntry{guest: guest, amountCents: -amountCents, coinsDelta: amountCents / 100}, m.cashier.Post("/staff/charge", input))
}

func (m *machine) applyCashierEntry(t *rapid.T, entry *cashierEntry, response testutil.Response) {
	if requireOutcome(t, entry.guest.changeBalances(entry.amountCents, entry.coinsDelta), response) {
		entry.id, entry.createdAt = testutil.Decode[api.CashierReceipt](response).TransactionID, m.now
		m.entries = append(m.entries, entry)
	}
}

func (m *machine) Reverse(t *rapid.T) {
	entry := drawItem(t, m.entries, "entry")
	requireOutcome(t, m.reverseEntry(entry), m.cashier.Post("/staff/charges/"+entry.id.String()+"/reverse", api.ReversalInput{Reason: "Typo"}))
}

func (m *machine) BuyTickets(t *rapid.T) {
	buyer, quantity := drawItem(t, m.guests, "guest"), rapid.IntRange(1, 3).Draw(t, "quantity")
	totalCents := quantity * ticketPriceCents
	response := buyer.Post("/orders", api.TicketOrderInput{TicketTypeID: m.ticketTypeID, Quantity: quantity, Method: api.CheckoutMethodWallet, ExpectedTotalCents: totalCents})
	if !requireOutcome(t, m.buyTickets(buyer, quantity), response) {
		return
	}
	placed := &order{id: testutil.Decode[api.Order](response).ID, buyer: buyer, totalCents: totalCents}
	m.orders = append(m.orders, placed)
	for _, ticketID := range m.queryIDs(t, `SELECT id FROM tickets WHERE order_id = $1 ORDER BY id`, placed.id) {
		m.tickets = append(m.tickets, &ticket{id: ticketID, order: placed, owner: buyer, status: api.TicketStatusActive})
	}
}

func (m *machine) OfferTicket(t *rapid.T) {
	offered, recipient := drawItem(t, m.tickets, "ticket"), drawItem(t, m.guests, "recipient")
	requireOutcome(t, m.offerTicket(offered, recipient), offered.owner.OfferTicket(offered.id, recipient.Email))
}

func (m *machine) AnswerOffer(t *rapid.T) {
	offered := drawItem(t, m.tickets, "ticket")
	if offered.status != api.TicketStatusPendingTransfer {
		t.Skip("no offer")
	}
	path := "/tickets/" + offered.id.String()
	if rapid.Bool().Draw(t, "isDeclined") {
		requireOutcome(t, true, offered.recipient.Post(path+"/decline", nil))
		offered.status = api.TicketStatusActive
		return
	}
	accepted := testutil.Decode[api.Ticket](offered.recipient.Post(path+"/accept", nil))
	offered.status = api.TicketStatusTransferred
	m.tickets = append(m.tickets, &ticket{id: accepted.ID, order: offered.order, owner: offered.recipient, status: api.TicketStatusActive})
}

// ScanTicket signs the payload itself, which also covers a code saved before a transfer or a refund.
func (m *machine) ScanTicket(t *rapid.T) {
	scanned := drawItem(t, m.tickets, "ticket")
	secret := m.queryIDs(t, `SELECT secret FROM tickets WHERE id = $1`, scanned.id)[0]
	qrPayload := m.server.NewQRSigner().Sign(qrcode.Subject{Purpose: qrcode.PurposeTicket, ID: scanned.id}, secret[:], m.now)
	require.Equal(t, m.scanTicket(scanned), m.admin.ScanAtDoor(m.event.ID, qrPayload).Result)
}

func (m *machine) RefundOrder(t *rapid.T) {
	refunded := drawItem(t, m.orders, "order")
	requireOutcome(t, m.refundOrder(refunded), m.admin.Post("/admin/orders/"+refunded.id.String()+"/refund", nil))
}

func (m *machine) RequestBooking(t *rapid.T) {
	requester := drawItem(t, m.guests, "guest")
	response := requester.Post("/vip-bookings", api.VIPBookingInput{
		EventID: m.event.ID, AreaID: m.areaID, PartySize: 2, Method: api.CheckoutMethodWallet, ExpectedDepositCents: depositCents,
	})
	if requireOutcome(t, m.requestBooking(requester), response) {
		result := testutil.Decode[api.VIPBookingResult](response)
		deposit := &order{id: result.Order.ID, buyer: requester, totalCents: depositCents}
		m.orders = append(m.orders, deposit)
		m.bookings = append(m.bookings, &booking{id: result.Booking.ID, deposit: deposit, status: api.VIPBookingStatusRequested})
	}
}

func (m *machine) ApproveBooking(t *rapid.T) {
	approved := drawItem(t, m.bookings, "booking")
	requireOutcome(t, m.approveBooking(approved), m.admin.Post("/admin/vip-bookings/"+approved.id.String()+"/approve", nil))
}

func (m *machine) CancelBooking(t *rapid.T) {
	cancelled := drawItem(t, m.bookings, "booking")
	requireOutcome(t, m.cancelBooking(cancelled), cancelled.deposit.buyer.Post("/vip-bookings/"+cancelled.id.String()+"/cancel", api.VIPCancellationInput{}))
}

func (m *machine) CancelEvent(t *rapid.T) {
	if len(m.orders) < 4 {
		t.Skip("an early cancellation would end most sequences")
	}
	requireOutcome(t, m.cancelEvent(), m.admin.Post("/admin/events/"+m.event.ID.String()+"/cancel", nil))
	m.server.RunJobs()
}

func (m *machine) AdvanceClock(t *rapid.T) {
	duration := rapid.SampledFrom([]time.Duration{time.Minute, 30 * time.Minute, time.Hour, 4 * time.Hour}).Draw(t, "duration")
	m.advanceClock(duration)
	m.server.Clock.Advance(duration)
	m.server.RunJobs()
}

func (m *machine) queryIDs(t *rapid.T, query string, arguments ...any) []uuid.UUID {
	return queryColumn[uuid.UUID](t, m.server, query, arguments...)
}
