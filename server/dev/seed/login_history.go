package seed

import (
	"time"

	"nightjar/internal/database"
	"nightjar/internal/database/sqlc"
)

// queueLoginHistory gives the two guest logins something on every screen.
func (s *seeder) queueLoginHistory() {
	s.queueGuestLoginWallet()
	s.queueGuestLoginPurchases()
	s.queueFriendLoginPurchases()
	s.queueGuestLoginInbox()
}

// queueGuestLoginWallet leaves 6750 cents after queueGuestLoginPurchases, and 248 coins.
func (s *seeder) queueGuestLoginWallet() {
	userID, getTime := s.logins.guest.id, s.calendar.getTime
	s.queueCardTopup(userID, 20000, getTime(-28, 21, 14))
	s.queueBarCharge(userID, clubName, 3850, getTime(-28, 23, 48))
	s.queueBarCharge(userID, clubName, 2450, getTime(-28, 25, 12))
	s.queueBarCharge(userID, clubName, 4650, getTime(-21, 24, 37))
	s.queueCardTopup(userID, 15000, getTime(-14, 20, 52))
	s.queueBarCharge(userID, clubName, 3200, getTime(-14, 23, 55))
	s.queueBarCharge(userID, clubName, 4150, getTime(-14, 25, 31))
	s.queueBarCharge(userID, clubName, 2700, getTime(-14, 27, 6))
	s.queueBarTopup(userID, rooftopName, sqlc.TenderCash, 4000, getTime(-8, 18, 40))
	s.queueBarCharge(userID, rooftopName, 1900, getTime(-8, 18, 44))
	s.queueBarCharge(userID, rooftopName, 900, getTime(-6, 19, 22))
	s.queueCardTopup(userID, 5000, s.now.Add(-3*time.Hour))
	s.queueBarCharge(userID, clubName, 1250, s.now.Add(-24*time.Minute))
}

func (s *seeder) queueGuestLoginPurchases() {
	payByWallet := func(dayOffset, hour, minute int) purchase {
		return purchase{s.logins.guest.id, sqlc.PaymentMethodWallet, s.calendar.getTime(dayOffset, hour, minute)}
	}
	s.queueAdmission(s.queueTickets(payByWallet(-12, 13, 5), lastNight, earlyBird, 1), s.calendar.getTime(-1, 23, 41))
	s.queueTickets(payByWallet(-11, 18, 27), slowEclipse, generalAdmission, 1)
	s.queueTickets(payByWallet(-10, 12, 16), mercuryBath, generalAdmission, 1)
	s.queueTickets(payByWallet(-9, 20, 3), beamTheory, generalAdmission, 1)
	s.queueBooking(booking{
		purchase: payByWallet(-7, 17, 45), eventKey: slowEclipse, areaName: moonBooth, partySize: 5,
		note: "It’s a birthday. Arriving at midnight.", status: sqlc.VIPBookingStatusConfirmed,
	})
}

func (s *seeder) queueFriendLoginPurchases() {
	userID := s.logins.friend.id
	s.queueCardTopup(userID, 20000, s.now.Add(-5*day))
	s.queueTickets(purchase{userID, sqlc.PaymentMethodWallet, s.now.Add(-4 * day)}, slowEclipse, fastLane, 1)
	ticketIDs := s.queueTickets(purchase{userID, sqlc.PaymentMethodWallet, s.now.Add(-3 * day)}, mothHours, generalAdmission, 2)
	s.historyBatch.Queue(`UPDATE tickets SET status = 'pendingTransfer', transfer_to_email = $2 WHERE id = $1`, ticketIDs[0], s.logins.guest.Email)
	s.queueBooking(booking{
		purchase: purchase{userID, sqlc.PaymentMethodWallet, s.now.Add(-5 * time.Hour)}, eventKey: thousandMirrors, areaName: backstageLounge,
		partySize: 9, note: "Leaving party for a colleague. Can we bring a cake?", status: sqlc.VIPBookingStatusRequested,
	})
}

// queueGuestLoginInbox writes the rows directly, because notification.Record would also send e-mails.
func (s *seeder) queueGuestLoginInbox() {
	notifications := []struct {
		kind                  sqlc.NotificationKind
		eventKey, title, body string
		createdAt             time.Time
		readAt                *time.Time
	}{
		{sqlc.NotificationKindVipDecision, slowEclipse, "Your VIP booking is confirmed",
			"The Moon Booth is yours at Slow Eclipse, for 5 guests.", s.calendar.getTime(-6, 11, 20), new(s.calendar.getTime(-6, 12, 0))},
		{sqlc.NotificationKindReminder, lastNight, "Phase Drift is tonight",
			"Doors open at 22:30 at Nightjar Club.", s.calendar.getTime(-1, 20, 30), new(s.calendar.getTime(-1, 21, 0))},
		{sqlc.NotificationKindTransfer, mothHours, s.logins.friend.DisplayName + " sent you a ticket",
			"Accept your ticket for Moth Hours in the Tickets tab.", s.now.Add(-50 * time.Minute), nil},
	}
	for _, entry := range notifications {
		s.historyBatch.Queue(`INSERT INTO notifications (id, user_id, kind, title, body, event_id, created_at, read_at) VALUES ($1, $2, $3, $4, $5, $6, $7, $8)`,
			database.NewID(), s.logins.guest.id, entry.kind, entry.title, entry.body, s.eventsByKey[entry.eventKey].ID, entry.createdAt, entry.readAt)
	}
}
