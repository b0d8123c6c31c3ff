package seed

import (
	"time"

	"github.com/google/uuid"

	"nightjar/internal/database/sqlc"
)

const (
	maximumGroupSize  = 4
	rooftopGuestCount = 60
	attendanceRate    = 0.92
	arrivalPeriod     = 3 * time.Hour
)

var barPricesCents = []int{450, 550, 900, 1100, 1250, 1400, 1800, 2250}

// barSales is the number of last night's charges per hour. An hour from 24 lies after midnight.
var barSales = []struct {
	venueName         string
	hour, chargeCount int
}{
	{rooftopName, 20, 16}, {rooftopName, 21, 25}, {rooftopName, 22, 33}, {rooftopName, 23, 24}, {rooftopName, 24, 14},
	{clubName, 23, 20}, {clubName, 24, 46}, {clubName, 25, 78}, {clubName, 26, 92}, {clubName, 27, 62}, {clubName, 28, 36}, {clubName, 29, 16},
}

// queueGuestTickets sells each ticket type to the generated guests, down to its remainingCount.
func (s *seeder) queueGuestTickets() {
	orderCount := 0
	for _, fixture := range program {
		for _, ticketType := range fixture.ticketTypes {
			ticketTypeID := s.eventsByKey[fixture.key].ticketTypesByName[ticketType.name].ID
			for unsoldCount := ticketType.stock - ticketType.remainingCount - s.issuedCountByID[ticketTypeID]; unsoldCount > 0; orderCount++ {
				quantity := min(1+s.random.IntN(maximumGroupSize), unsoldCount)
				s.queueGuestOrder(s.guestIDs[orderCount%len(s.guestIDs)], fixture.key, ticketType.name, quantity)
				unsoldCount -= quantity
			}
		}
	}
}

// queueGuestOrder sells tickets to one group, and admits it if it has arrived by now.
func (s *seeder) queueGuestOrder(userID uuid.UUID, eventKey, ticketTypeName string, quantity int) {
	doorsAt := s.eventsByKey[eventKey].DoorsAt
	paidAt := s.now.Add(-day - s.drawDuration(14*day))
	if eventKey == lastNight {
		paidAt = doorsAt.Add(-s.drawDuration(10 * time.Hour))
	}
	ticketIDs := s.queueTickets(purchase{userID, sqlc.PaymentMethodCard, paidAt}, eventKey, ticketTypeName, quantity)
	arrivesAt, isAttending := doorsAt.Add(s.drawDuration(arrivalPeriod)), s.random.Float64() < attendanceRate
	if isAttending && arrivesAt.Before(s.now) {
		s.queueAdmission(ticketIDs, arrivesAt)
	}
}

func (s *seeder) queueLastNightBookings() {
	for index, area := range vipAreas {
		bookingID := s.queueBooking(booking{
			purchase: purchase{s.guestIDs[index], sqlc.PaymentMethodCard, s.calendar.getTime(-9+index, 15, 0)},
			eventKey: lastNight, areaName: area.name, partySize: area.capacity, status: sqlc.VIPBookingStatusCheckedIn,
		})
		s.historyBatch.Queue(`WITH admitted AS (
				UPDATE vip_bookings SET checked_in_at = $2, checked_in_by = $3 WHERE id = $1 RETURNING id, event_id
			)
			INSERT INTO check_ins (id, event_id, vip_booking_id, staff_id, result, created_at)
			SELECT gen_random_uuid(), event_id, id, $3, 'valid', $2 FROM admitted`, bookingID, s.calendar.getTime(-1, 23, 10+20*index), s.logins.door.id)
	}
}

// queueLastNightBarSales has each guest top up just before a charge that the balance would not cover.
func (s *seeder) queueLastNightBarSales() {
	// Each guest stays at one venue, so the guest's charges are queued in time order.
	guestIDsByVenue := map[string][]uuid.UUID{rooftopName: s.guestIDs[:rooftopGuestCount], clubName: s.guestIDs[rooftopGuestCount:]}
	balancesByUserID := map[uuid.UUID]int{}
	for _, sales := range barSales {
		for index := range sales.chargeCount {
			userID, amountCents := drawElement(s, guestIDsByVenue[sales.venueName]), drawElement(s, barPricesCents)
			chargedAt := s.calendar.getTime(-1, sales.hour, index*60/sales.chargeCount)
			if balancesByUserID[userID] < amountCents {
				topupCents, tender := drawElement(s, []int{2500, 3000, 4000}), drawElement(s, []sqlc.Tender{sqlc.TenderCash, sqlc.TenderTerminal})
				s.queueBarTopup(userID, sales.venueName, tender, topupCents, chargedAt.Add(-20*time.Second))
				balancesByUserID[userID] += topupCents
			}
			s.queueBarCharge(userID, sales.venueName, amountCents, chargedAt)
			balancesByUserID[userID] -= amountCents
		}
	}
}

func (s *seeder) drawDuration(maximum time.Duration) time.Duration {
	return time.Duration(s.random.Int64N(int64(maximum))).Truncate(time.Second)
}

func drawElement[Element any](s *seeder, elements []Element) Element {
	return elements[s.random.IntN(len(elements))]
}
