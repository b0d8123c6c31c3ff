package wallet_test

import (
	"fmt"
	"testing"

	"github.com/google/uuid"

	"nightjar/api"
	"nightjar/internal/database/sqlc"
	"nightjar/internal/testutil"
	"nightjar/internal/wallet"
)

// fixture is a venue with a cashier, an admin and a guest.
type fixture struct {
	*testutil.Server
	venue                 api.Venue
	cashier, admin, guest *testutil.Client
}

func newFixture(t *testing.T, guestBalanceCents int) fixture {
	t.Helper()
	server := testutil.NewServer(t)
	return fixture{
		Server:  server,
		venue:   server.CreateVenue(),
		cashier: server.CreateUser(api.RoleCashier),
		admin:   server.CreateUser(api.RoleAdmin),
		guest:   server.CreateGuest(guestBalanceCents),
	}
}

func (f fixture) newChargeInput(amountCents int) api.ChargeInput {
	return api.ChargeInput{QRPayload: f.guest.GetPayCodePayload(), VenueID: f.venue.ID, AmountCents: amountCents}
}

func (f fixture) chargeGuest(amountCents int, options ...testutil.RequestOption) testutil.Response {
	return f.cashier.Post("/staff/charge", f.newChargeInput(amountCents), options...)
}

func (f fixture) topUpGuest(amountCents int, options ...testutil.RequestOption) testutil.Response {
	return f.cashier.Post("/staff/topup", api.VenueTopUpInput{
		QRPayload: f.guest.GetPayCodePayload(), VenueID: f.venue.ID, AmountCents: amountCents, Tender: api.VenueTenderTerminal,
	}, options...)
}

func (f fixture) payOutGuest(options ...testutil.RequestOption) testutil.Response {
	return f.admin.Post("/staff/payout", api.PayoutInput{
		QRPayload: f.guest.GetPayCodePayload(), VenueID: f.venue.ID, Tender: api.VenueTenderCash,
	}, options...)
}

func (f fixture) spendGuestCoins(coinCount int) {
	f.AppendLedgerEntry(wallet.Entry{UserID: f.guest.UserID, Type: sqlc.WalletTransactionTypeCoinRedeem, CoinsDelta: -coinCount})
}

func (f fixture) countAuditEntries(actor *testutil.Client, action, detail string) int {
	return f.QueryInt(`SELECT count(*) FROM audit_entries WHERE actor_id = $1 AND subject_user_id = $2 AND action = $3 AND detail = $4`,
		actor.UserID, f.guest.UserID, action, detail)
}

func getTransactionID(response testutil.Response) uuid.UUID {
	return testutil.Decode[api.CashierReceipt](response).TransactionID
}

func reverseTransaction(staff *testutil.Client, transactionID uuid.UUID, options ...testutil.RequestOption) testutil.Response {
	return staff.Post(fmt.Sprintf("/staff/charges/%s/reverse", transactionID), api.ReversalInput{Reason: " Wrong amount "}, options...)
}
