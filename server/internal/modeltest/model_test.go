package modeltest

import (
	"time"

	"github.com/google/uuid"

	"nightjar/api"
	"nightjar/internal/testutil"
)

const (
	ticketPriceCents = 1800
	ticketStock      = 6
	depositCents     = 5000
)

// The reference model restates the business rules on plain structs. Each method returns whether
// the server must accept the action, and applies it if so.

type guest struct {
	*testutil.Client
	balanceCents int
	coinBalance  int
}

type cashierEntry struct {
	id          uuid.UUID
	guest       *guest
	amountCents int
	coinsDelta  int
	createdAt   time.Time
	isReversed  bool
}

type order struct {
	id         uuid.UUID
	buyer      *guest
	totalCents int
	isRefunded bool
}

type ticket struct {
	id        uuid.UUID
	order     *order
	owner     *guest
	recipient *guest
	status    api.TicketStatus
}

type booking struct {
	id      uuid.UUID
	deposit *order
	status  api.VIPBookingStatus
}

type model struct {
	now         time.Time
	event       api.EventSummary
	isCancelled bool
	guests      []*guest
	entries     []*cashierEntry
	orders      []*order
	tickets     []*ticket
	bookings    []*booking
}

func (m *model) isUpcoming() bool { return !m.isCancelled && m.now.Before(m.event.EndsAt) }

func (m *model) isBeforeStart() bool { return !m.isCancelled && m.now.Before(m.event.StartsAt) }

func (t *ticket) isLive() bool {
	return t.status != api.TicketStatusTransferred && t.status != api.TicketStatusRefunded
}

func (m *model) countLiveTickets() (count int) {
	for _, ticket := range m.tickets {
		if ticket.isLive() {
			count++
		}
	}
	return count
}

func (g *guest) changeBalances(amountCents, coinsDelta int) bool {
	if g.balanceCents+amountCents < 0 || g.coinBalance+coinsDelta < 0 {
		return false
	}
	g.balanceCents += amountCents
	g.coinBalance += coinsDelta
	return true
}

func (m *model) reverseEntry(entry *cashierEntry) bool {
	if entry.isReversed || m.now.Sub(entry.createdAt) > 30*time.Minute {
		return false
	}
	entry.isReversed = entry.guest.changeBalances(-entry.amountCents, -entry.coinsDelta)
	return entry.isReversed
}

func (m *model) buyTickets(buyer *guest, quantity int) bool {
	return m.isUpcoming() && m.countLiveTickets()+quantity <= ticketStock && buyer.changeBalances(-quantity*ticketPriceCents, 0)
}

func (m *model) offerTicket(offered *ticket, recipient *guest) bool {
	isRepeated := offered.status == api.TicketStatusPendingTransfer && offered.recipient == recipient
	if !m.isBeforeStart() || recipient == offered.owner || offered.status != api.TicketStatusActive && !isRepeated {
		return false
	}
	offered.status, offered.recipient = api.TicketStatusPendingTransfer, recipient
	return true
}

func (m *model) scanTicket(scanned *ticket) api.ScanResult {
	isAdmissionOpen := m.isUpcoming() && !m.now.Before(m.event.DoorsAt.Add(-2*time.Hour))
	switch {
	case isAdmissionOpen && scanned.status == api.TicketStatusUsed:
		return api.ScanResultAlreadyUsed
	case isAdmissionOpen && scanned.status == api.TicketStatusActive:
		scanned.status = api.TicketStatusUsed
		return api.ScanResultValid
	default:
		return api.ScanResultInvalid
	}
}

func (m *model) refundOrder(refunded *order) bool {
	if refunded.isRefunded {
		return false
	}
	refunded.isRefunded = refunded.buyer.changeBalances(refunded.totalCents, 0)
	for _, ticket := range m.tickets {
		if ticket.order == refunded && ticket.isLive() {
			ticket.status = api.TicketStatusRefunded
		}
	}
	for _, booking := range m.bookings {
		if booking.deposit == refunded && booking.isOpen() {
			booking.status = api.VIPBookingStatusCancelled
		}
	}
	return true
}

func (b *booking) isOpen() bool {
	return b.status == api.VIPBookingStatusRequested || b.status == api.VIPBookingStatusConfirmed
}

func (m *model) requestBooking(requester *guest) bool {
	for _, other := range m.bookings {
		if other.status == api.VIPBookingStatusConfirmed || other.isOpen() && other.deposit.buyer == requester {
			return false
		}
	}
	return m.isBeforeStart() && requester.changeBalances(-depositCents, 0)
}

func (m *model) approveBooking(approved *booking) bool {
	if approved.status != api.VIPBookingStatusRequested {
		return approved.status == api.VIPBookingStatusConfirmed
	}
	approved.status = api.VIPBookingStatusConfirmed
	m.declineRequests()
	return true
}

func (m *model) cancelBooking(cancelled *booking) bool {
	if !cancelled.isOpen() || !m.isBeforeStart() {
		return cancelled.status == api.VIPBookingStatusCancelled
	}
	cancelled.status = api.VIPBookingStatusCancelled
	if m.event.StartsAt.Sub(m.now) > 48*time.Hour {
		m.refundOrder(cancelled.deposit)
	}
	return true
}

func (m *model) declineRequests() {
	for _, request := range m.bookings {
		if request.status == api.VIPBookingStatusRequested {
			request.status = api.VIPBookingStatusDeclined
			m.refundOrder(request.deposit)
		}
	}
}

func (m *model) cancelEvent() bool {
	if !m.isUpcoming() {
		return m.isCancelled
	}
	m.isCancelled = true
	for _, order := range m.orders {
		m.refundOrder(order)
	}
	return true
}

func (m *model) advanceClock(duration time.Duration) {
	m.now = m.now.Add(duration)
	if m.isBeforeStart() {
		return
	}
	m.declineRequests()
	for _, ticket := range m.tickets {
		if ticket.status == api.TicketStatusPendingTransfer {
			ticket.status = api.TicketStatusActive
		}
	}
}
