package testutil

import (
	"net/http"
	"strings"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"nightjar/api"
	"nightjar/internal/database"
	"nightjar/internal/database/sqlc"
)

// RequestOTPCode requests a sign-in code and returns it as it was mailed.
func (s *Server) RequestOTPCode(email string, deviceToken *string) string {
	s.t.Helper()
	s.NewAnonymousClient().Post("/auth/request-code", api.OTPRequestInput{Email: email, DeviceToken: deviceToken}).RequireStatus(http.StatusNoContent)
	messages := s.Mailer.ListMessages(strings.ToLower(strings.TrimSpace(email)))
	require.NotEmpty(s.t, messages)
	return messages[len(messages)-1].OTPCode
}

// SignIn runs the whole code exchange, and returns the session with a client that uses it.
func (s *Server) SignIn(email string, deviceToken *string) (*Client, api.Session) {
	s.t.Helper()
	session := Decode[api.Session](s.NewAnonymousClient().Post("/auth/verify", api.OTPVerificationInput{
		Email: email, OTPCode: s.RequestOTPCode(email, deviceToken), DeviceToken: deviceToken,
	}))
	return &Client{UserID: session.User.ID, Email: session.User.Email, Token: session.Token, server: s}, session
}

// InsertBooking stores a VIP booking with a free deposit and a note, and returns its ID.
func (s *Server) InsertBooking(guest *Client, event api.EventSummary, status sqlc.VIPBookingStatus) uuid.UUID {
	s.t.Helper()
	areaID, orderID, bookingID := database.NewID(), database.NewID(), database.NewID()
	s.ExecSQL(`INSERT INTO vip_areas (id, venue_id, name, capacity, min_spend_cents, deposit_cents) VALUES ($1, $2, 'Balcony', 6, 0, 0)`,
		areaID, event.VenueID)
	s.ExecSQL(`INSERT INTO orders (id, user_id, kind, method, status, event_id, quantity, total_cents, created_at, paid_at)
		VALUES ($1, $2, 'vipDeposit', 'wallet', 'paid', $3, 1, 0, $4, $4)`, orderID, guest.UserID, event.ID, s.Clock.Now())
	s.ExecSQL(`INSERT INTO vip_bookings (id, event_id, area_id, user_id, party_size, note, status, deposit_order_id, min_spend_cents, created_at)
		VALUES ($1, $2, $3, $4, 4, $5, $6, $7, 0, $8)`,
		bookingID, event.ID, areaID, guest.UserID, "Write to "+guest.Email, string(status), orderID, s.Clock.Now())
	return bookingID
}
