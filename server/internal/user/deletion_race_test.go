package user_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightjar/api"
	"nightjar/internal/testutil"
)

const raceCount = 20

// assertOneWinner runs deletion and competingRequest concurrently, and checks that exactly one of them succeeds.
func assertOneWinner(t *testing.T, deletion, competingRequest func() testutil.Response) {
	t.Helper()
	requests := []func() testutil.Response{deletion, competingRequest}
	outcomes := testutil.CountOutcomes(testutil.SendConcurrently(2, func(index int) testutil.Response { return requests[index]() }))
	assert.Equal(t, 1, outcomes[testutil.Success], outcomes)
	assert.NotContains(t, outcomes, api.ErrorCodeInternalError)
}

func TestDeleteAccountRacingDemotionKeepsOneAdmin(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	first, second := server.CreateUser(api.RoleAdmin), server.CreateUser(api.RoleAdmin)

	assertOneWinner(t,
		func() testutil.Response { return first.Delete("/me") },
		func() testutil.Response { return setRole(second, second.UserID, api.RoleGuest) })

	assert.Equal(t, 1, server.QueryInt(countAdminsSQL))
}

func TestDeleteAccountRacingPurchaseHasOneWinner(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	ticketTypeID := server.CreateTicketType(server.CreateTonightEvent().ID, ticketPriceCents, raceCount)

	for range raceCount {
		guest := server.CreateGuest(ticketPriceCents)
		assertOneWinner(t,
			func() testutil.Response { return guest.Delete("/me?forfeitCents=1800") },
			func() testutil.Response { return buyTicket(guest, ticketTypeID) })
	}
}

func TestDeleteAccountRacingCardTopUpHasOneWinner(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)

	for range raceCount {
		guest := server.CreateGuest(0)
		assertOneWinner(t,
			func() testutil.Response { return guest.Delete("/me") },
			func() testutil.Response { return guest.Post("/wallet/topup", api.TopupOrderInput{AmountCents: 2000}) })
	}
}

func TestDeleteAccountRacingCashTopUpHasOneWinner(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	cashier, venue := server.CreateUser(api.RoleCashier), server.CreateVenue()

	for range raceCount {
		guest := server.CreateGuest(0)
		topUp := api.VenueTopUpInput{QRPayload: getPayCode(guest), AmountCents: 2000, VenueID: venue.ID, Tender: api.VenueTenderCash}
		assertOneWinner(t,
			func() testutil.Response { return guest.Delete("/me") },
			func() testutil.Response { return cashier.Post("/staff/topup", topUp) })
	}
}

func TestDeleteAccountRacingTicketAcceptanceHasOneWinner(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	event := server.CreateTonightEvent()

	for range raceCount {
		sender, guest := server.CreateGuest(0), server.CreateGuest(0)
		ticketID := server.CreateTicket(sender, event.ID)
		offerTicket(sender, ticketID, guest.Email)
		assertOneWinner(t,
			func() testutil.Response { return guest.Delete("/me") },
			func() testutil.Response { return acceptTicket(guest, ticketID) })
	}
}

// The waiting list job locks an entry, and then its user in order to record the notification.
func TestDeleteAccountLocksWaitlistEntryBeforeUser(t *testing.T) {
	t.Parallel()
	server, responses := testutil.NewServer(t), make(chan testutil.Response, 1)
	guest, ticketTypeID := server.CreateGuest(0), server.CreateTicketType(server.CreateTonightEvent().ID, ticketPriceCents, 0)
	guest.Post("/ticket-types/"+ticketTypeID.String()+"/waitlist", nil).RequireStatus(http.StatusNoContent)
	jobTransaction, err := server.Pool.Begin(t.Context())
	require.NoError(t, err)
	_, err = jobTransaction.Exec(t.Context(), `SELECT FROM waitlist_entries FOR UPDATE`)
	require.NoError(t, err)

	go func() { responses <- guest.Delete("/me") }()
	server.WaitForBlockedTransaction()

	_, err = jobTransaction.Exec(t.Context(), `SELECT FROM users FOR KEY SHARE NOWAIT`)
	assert.NoError(t, err)
	require.NoError(t, jobTransaction.Rollback(t.Context()))
	(<-responses).RequireStatus(http.StatusNoContent)
}
