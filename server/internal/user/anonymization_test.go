package user_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightjar/api"
	"nightjar/internal/database/sqlc"
	"nightjar/internal/testutil"
)

// listTablesContaining searches every column of every table for text, also in bytea's hex format.
func listTablesContaining(t *testing.T, server *testutil.Server, text string) (matchingTables []string) {
	t.Helper()
	rows, err := server.Pool.Query(t.Context(), `SELECT tablename FROM pg_tables WHERE schemaname = 'public'`)
	require.NoError(t, err)
	tables, err := pgx.CollectRows(rows, pgx.RowTo[string])
	require.NoError(t, err)
	for _, table := range tables {
		rowCount := server.QueryInt(`SELECT count(*) FROM `+table+` AS record
			WHERE strpos(record::text, $1) > 0 OR strpos(record::text, encode(convert_to($1, 'UTF8'), 'hex')) > 0`, text)
		if rowCount > 0 {
			matchingTables = append(matchingTables, table)
		}
	}
	return matchingTables
}

// attendEvent takes guest, whose wallet holds 500 cents, through a night that involves other users.
func attendEvent(server *testutil.Server, guest *testutil.Client) {
	friend, admin, event := server.CreateGuest(0), server.CreateUser(api.RoleAdmin), server.CreateTonightEvent()
	receivedTicketID := server.CreateTicket(friend, event.ID)
	offerTicket(friend, receivedTicketID, guest.Email)
	acceptTicket(guest, receivedTicketID).RequireStatus(http.StatusOK)
	offerTicket(guest, server.CreateTicket(guest, event.ID), friend.Email)
	offerTicket(guest, server.CreateTicket(guest, event.ID), "invited@example.com")
	server.InsertBooking(guest, event, sqlc.VIPBookingStatusConfirmed)
	testutil.Decode[api.CashierReceipt](admin.Post("/staff/charge", api.ChargeInput{QRPayload: getPayCode(guest), AmountCents: 500, VenueID: event.VenueID}))
	correctBirthDate(admin, guest.UserID, "1987-11-23").RequireStatus(http.StatusOK)
	server.SignIn(guest.Email, nil)
	server.Clock.Set(event.EndsAt)
}

func TestDeleteAccountRemovesPersonalDataFromEveryTable(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	guest := server.CreateGuest(500)
	guest.Put("/me/profile", api.ProfileInput{DisplayName: `Zoë "Z" Okafor & Co`}).RequireStatus(http.StatusOK)
	attendEvent(server, guest)
	require.Subset(t, listTablesContaining(t, server, "Okafor"), []string{"users", "notifications", "email_outbox", "idempotency_keys"})
	require.Subset(t, listTablesContaining(t, server, guest.Email), []string{"users", "otp_codes", "email_outbox", "tickets", "vip_bookings"})

	guest.Delete("/me").RequireStatus(http.StatusNoContent)

	for _, personalData := range []string{"Okafor", guest.Email, "1987-11-23"} {
		assert.Empty(t, listTablesContaining(t, server, personalData), personalData)
	}
}

func TestDeleteAccountKeepsCashierRetryIdempotent(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	guest, cashier, key := server.CreateGuest(500), server.CreateUser(api.RoleCashier), testutil.WithIdempotencyKey(uuid.New())
	charge := api.ChargeInput{QRPayload: getPayCode(guest), AmountCents: 500, VenueID: server.CreateVenue().ID}
	expectedReceipt := testutil.Decode[api.CashierReceipt](cashier.Post("/staff/charge", charge, key))
	expectedReceipt.GuestName = ""

	guest.Delete("/me").RequireStatus(http.StatusNoContent)

	assert.Equal(t, expectedReceipt, testutil.Decode[api.CashierReceipt](cashier.Post("/staff/charge", charge, key)))
}

func TestDeleteAccountReturnsOfferedTicketToSender(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	sender, guest := server.CreateGuest(0), server.CreateGuest(0)
	ticketID := server.CreateTicket(sender, server.CreateTonightEvent().ID)
	offerTicket(sender, ticketID, guest.Email)

	guest.Delete("/me").RequireStatus(http.StatusNoContent)

	assert.Equal(t, api.TicketStatusActive, testutil.Decode[api.Ticket](sender.Get("/tickets/"+ticketID.String())).Status)
}

func TestRefusedDeletionKeepsOfferPending(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	sender, guest := server.CreateGuest(0), server.CreateGuest(500)
	ticketID := server.CreateTicket(sender, server.CreateTonightEvent().ID)
	offerTicket(sender, ticketID, guest.Email)

	guest.Delete("/me").RequireRefusal(api.ErrorCodeBalanceNotForfeited)

	acceptTicket(guest, ticketID).RequireStatus(http.StatusOK)
}

func TestDeleteAccountHidesUserFromAdmins(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	admin, guest := server.CreateUser(api.RoleAdmin), server.CreateGuest(0)

	guest.Delete("/me").RequireStatus(http.StatusNoContent)

	assert.Equal(t, []uuid.UUID{admin.UserID}, listUserIDs(admin, ""))
	admin.Get("/admin/users/" + guest.UserID.String()).RequireRefusal(api.ErrorCodeNotFound)
}

func TestDeleteAccountKeepsAuditEntryWithoutName(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	admin, guest := server.CreateUser(api.RoleAdmin), server.CreateGuest(0)
	setRole(admin, guest.UserID, api.RoleDoor).RequireStatus(http.StatusOK)

	guest.Delete("/me").RequireStatus(http.StatusNoContent)

	assert.Equal(t, &api.AuditUser{ID: guest.UserID, IsDeleted: true}, listAuditEntries(admin)[0].Subject)
}
