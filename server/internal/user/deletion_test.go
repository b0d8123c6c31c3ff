package user_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightjar/api"
	"nightjar/internal/database/sqlc"
	"nightjar/internal/testutil"
	"nightjar/internal/wallet"
)

const ticketPriceCents = 1800

func requireDeletionBlocked(t *testing.T, client *testutil.Client, expectedBlocker api.DeletionBlocker) {
	t.Helper()
	require.Equal(t, []api.DeletionBlocker{expectedBlocker}, testutil.Decode[api.AccountDeletion](client.Get("/me/deletion")).Blockers)
	client.Delete("/me").RequireRefusal(api.ErrorCodeDeletionBlocked)
}

func buyTicket(guest *testutil.Client, ticketTypeID uuid.UUID) testutil.Response {
	return guest.Post("/orders", api.TicketOrderInput{
		TicketTypeID: ticketTypeID, Quantity: 1, Method: api.CheckoutMethodWallet, ExpectedTotalCents: ticketPriceCents,
	})
}

func offerTicket(sender *testutil.Client, ticketID uuid.UUID, email string) {
	sender.Post("/tickets/"+ticketID.String()+"/transfer", api.TicketTransferInput{Email: email}).RequireStatus(http.StatusOK)
}

func acceptTicket(recipient *testutil.Client, ticketID uuid.UUID) testutil.Response {
	return recipient.Post("/tickets/"+ticketID.String()+"/accept", nil)
}

func getPayCode(guest *testutil.Client) string {
	return testutil.Decode[api.PayCode](guest.Get("/wallet/pay-code")).QRPayload
}

func TestDeleteAccountRevokesToken(t *testing.T) {
	t.Parallel()
	guest := testutil.NewServer(t).CreateGuest(0)

	guest.Delete("/me").RequireStatus(http.StatusNoContent)

	guest.Get("/me").RequireRefusal(api.ErrorCodeUnauthenticated)
}

func TestDeleteAccountFreesAddressForNewAccount(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	guest := server.CreateGuest(0)

	guest.Delete("/me").RequireStatus(http.StatusNoContent)

	newGuest, _ := server.SignIn(guest.Email, nil)
	assert.NotEqual(t, guest.UserID, newGuest.UserID)
}

func TestGetDeletionStatesBalances(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	guest := server.CreateGuest(1250)
	server.AppendLedgerEntry(wallet.Entry{UserID: guest.UserID, Type: sqlc.WalletTransactionTypePrize, CoinsDelta: 40})

	deletion := testutil.Decode[api.AccountDeletion](guest.Get("/me/deletion"))

	assert.Equal(t, api.AccountDeletion{Blockers: []api.DeletionBlocker{}, BalanceCents: 1250, CoinBalance: 40}, deletion)
}

func TestDeleteAccountRequiresForfeitOfExactBalance(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	guest := server.CreateGuest(1250)

	for _, query := range []string{"", "?forfeitCents=1249", "?forfeitCents=1251"} {
		guest.Delete("/me" + query).RequireRefusal(api.ErrorCodeBalanceNotForfeited)
	}

	assert.Equal(t, 1250, server.GetBalanceCents(guest))
}

func TestDeleteAccountAppendsForfeitToLedger(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	guest := server.CreateGuest(1250)

	guest.Delete("/me?forfeitCents=1250").RequireStatus(http.StatusNoContent)

	assert.Equal(t, 1250, server.QueryInt(`SELECT amount_cents FROM wallet_transactions WHERE type = 'topup'`))
	assert.Equal(t, -1250, server.QueryInt(`SELECT amount_cents FROM wallet_transactions WHERE type = 'forfeit'`))
}

func TestDeleteAccountIsBlockedByTicketUntilEventEnds(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	guest, event := server.CreateGuest(0), server.CreateTonightEvent()
	server.CreateTicket(guest, event.ID)
	requireDeletionBlocked(t, guest, api.DeletionBlockerUpcomingTicket)

	server.Clock.Set(event.EndsAt)

	guest.Delete("/me").RequireStatus(http.StatusNoContent)
}

func TestDeleteAccountIsBlockedByOpenBooking(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)

	for _, status := range []sqlc.VIPBookingStatus{sqlc.VIPBookingStatusRequested, sqlc.VIPBookingStatusConfirmed} {
		guest := server.CreateGuest(0)
		server.InsertBooking(guest, server.CreateTonightEvent(), status)

		requireDeletionBlocked(t, guest, api.DeletionBlockerOpenBooking)
	}
}

func TestDeleteAccountIsBlockedByPurchaseOfTransferredTicket(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	purchaser, friend := server.CreateGuest(ticketPriceCents), server.CreateGuest(0)
	buyTicket(purchaser, server.CreateTicketType(server.CreateTonightEvent().ID, ticketPriceCents, 10)).RequireStatus(http.StatusCreated)
	ticketID := testutil.Decode[api.TicketOverview](purchaser.Get("/tickets")).Tickets[0].ID
	offerTicket(purchaser, ticketID, friend.Email)
	acceptTicket(friend, ticketID).RequireStatus(http.StatusOK)

	requireDeletionBlocked(t, purchaser, api.DeletionBlockerUpcomingPurchase)
}

func TestDeleteAccountIsBlockedByPendingTopUp(t *testing.T) {
	t.Parallel()
	guest := testutil.NewServer(t).CreateGuest(0)
	guest.Post("/wallet/topup", api.TopupOrderInput{AmountCents: 2000}).RequireStatus(http.StatusCreated)

	requireDeletionBlocked(t, guest, api.DeletionBlockerPendingPayment)
}

func TestDeleteAccountIsBlockedByOutstandingCancellationRefund(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	guest, event := server.CreateGuest(ticketPriceCents), server.CreateTonightEvent()
	buyTicket(guest, server.CreateTicketType(event.ID, ticketPriceCents, 10)).RequireStatus(http.StatusCreated)

	server.CreateUser(api.RoleAdmin).Post("/admin/events/"+event.ID.String()+"/cancel", nil).RequireStatus(http.StatusOK)

	requireDeletionBlocked(t, guest, api.DeletionBlockerPendingPayment)
}

func TestDeleteAccountIsBlockedByShortfall(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	guest := server.CreateGuest(0)
	server.ExecSQL(`UPDATE wallets SET shortfall_cents = 300`)

	requireDeletionBlocked(t, guest, api.DeletionBlockerWalletShortfall)
}

func TestDeleteAccountIsBlockedForLastAdmin(t *testing.T) {
	t.Parallel()

	requireDeletionBlocked(t, testutil.NewServer(t).CreateUser(api.RoleAdmin), api.DeletionBlockerLastAdmin)
}
