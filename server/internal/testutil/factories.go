package testutil

import (
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"nightjar/api"
	"nightjar/internal/database"
	"nightjar/internal/database/sqlc"
	"nightjar/internal/event"
	"nightjar/internal/wallet"
)

// CreateUser returns a signed-in client for a new 27-year-old user named Mara Lindqvist.
func (s *Server) CreateUser(role api.Role) *Client {
	s.t.Helper()
	email := uuid.NewString() + "@example.com"
	userID, err := s.DB.UpsertUser(s.t.Context(), sqlc.UpsertUserParams{ID: database.NewID(), Email: email, CreatedAt: s.Clock.Now()})
	require.NoError(s.t, err)
	s.ExecSQL(`UPDATE users SET display_name = 'Mara Lindqvist', birth_date = '2000-03-14', role = $2 WHERE id = $1`, userID, string(role))
	token, err := s.Services.Auth.CreateSession(s.t.Context(), s.DB.Queries, userID)
	require.NoError(s.t, err)
	return &Client{UserID: userID, Email: email, Token: token, server: s}
}

// CreateGuest returns a guest whose wallet holds balanceCents.
func (s *Server) CreateGuest(balanceCents int) *Client {
	s.t.Helper()
	guest := s.CreateUser(api.RoleGuest)
	if balanceCents > 0 {
		s.AppendLedgerEntry(wallet.Entry{
			UserID: guest.UserID, Type: sqlc.WalletTransactionTypeTopup, AmountCents: balanceCents, Tender: new(sqlc.TenderCash),
		})
	}
	return guest
}

// AppendLedgerEntry changes a wallet at the current time.
func (s *Server) AppendLedgerEntry(entry wallet.Entry) {
	s.t.Helper()
	entry.CreatedAt = s.Clock.Now()
	require.NoError(s.t, s.DB.RunInTransaction(s.t.Context(), func(tx *database.Tx) error {
		_, err := wallet.AppendEntry(s.t.Context(), tx, entry)
		return err
	}))
}

// GetBalanceCents returns the balance of a client's wallet.
func (s *Server) GetBalanceCents(client *Client) int {
	s.t.Helper()
	return s.QueryInt(`SELECT balance_cents FROM wallets WHERE user_id = $1`, client.UserID)
}

// NewVenueInput returns a valid venue in Berlin.
func NewVenueInput() api.VenueInput {
	return api.VenueInput{Name: "Nightjar Club", Address: "Kesselgasse 12, Berlin", TimeZone: "Europe/Berlin"}
}

// CreateVenue stores NewVenueInput.
func (s *Server) CreateVenue() api.Venue {
	s.t.Helper()
	venue, err := s.Services.Venues.CreateVenue(s.t.Context(), NewVenueInput())
	require.NoError(s.t, err)
	return venue
}

// CreateTonightEvent publishes an event from 23:00 to 06:00 on the night of StartTime.
func (s *Server) CreateTonightEvent() api.EventSummary {
	s.t.Helper()
	return s.CreateEvent(StartTime.Add(2 * time.Hour))
}

// CreateEvent publishes a 7-hour event at a new venue, with doors 30 minutes before startsAt.
func (s *Server) CreateEvent(startsAt time.Time) api.EventSummary {
	s.t.Helper()
	eventID := database.NewID()
	s.ExecSQL(`INSERT INTO events (id, venue_id, title, doors_at, starts_at, ends_at, dress_code, description, status)
		VALUES ($1, $2, 'Slow Eclipse', $3, $4, $5, '', '', 'published')`,
		eventID, s.CreateVenue().ID, startsAt.Add(-30*time.Minute), startsAt, startsAt.Add(7*time.Hour))
	summary, err := event.GetSummary(s.t.Context(), s.DB.Queries, eventID)
	require.NoError(s.t, err)
	return summary
}

// CreateTicketType adds a General admission ticket type to an event and returns its ID.
func (s *Server) CreateTicketType(eventID uuid.UUID, priceCents, stock int) uuid.UUID {
	s.t.Helper()
	ticketTypeID := database.NewID()
	s.ExecSQL(`INSERT INTO ticket_types (id, event_id, name, price_cents, stock, max_per_order)
		VALUES ($1, $2, 'General admission', $3, $4, 10)`, ticketTypeID, eventID, priceCents, stock)
	return ticketTypeID
}

// CreateTicket gives owner a complimentary ticket of a new ticket type and returns its ID.
func (s *Server) CreateTicket(owner *Client, eventID uuid.UUID) uuid.UUID {
	s.t.Helper()
	ticketTypeID, orderID, ticketID := s.CreateTicketType(eventID, 1800, 100), database.NewID(), database.NewID()
	s.ExecSQL(`UPDATE ticket_types SET sold = 1 WHERE id = $1`, ticketTypeID)
	s.ExecSQL(`INSERT INTO orders (id, user_id, kind, method, status, event_id, ticket_type_id, quantity, total_cents, created_at, paid_at)
		VALUES ($1, $2, 'tickets', 'complimentary', 'paid', $3, $4, 1, 0, $5, $5)`, orderID, owner.UserID, eventID, ticketTypeID, s.Clock.Now())
	s.ExecSQL(`INSERT INTO tickets (id, order_id, event_id, ticket_type_id, owner_id, created_at) VALUES ($1, $2, $3, $4, $5, $6)`,
		ticketID, orderID, eventID, ticketTypeID, owner.UserID, s.Clock.Now())
	return ticketID
}
