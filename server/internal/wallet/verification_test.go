package wallet_test

import (
	"fmt"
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

// verifyAfterTampering returns the differences that statement causes, and rolls it back.
func verifyAfterTampering(t *testing.T, server *testutil.Server, statement string, arguments ...any) []string {
	t.Helper()
	tx, err := server.Pool.Begin(t.Context())
	require.NoError(t, err)
	defer func() { require.NoError(t, tx.Rollback(t.Context())) }()
	_, err = tx.Exec(t.Context(), statement, arguments...)
	require.NoError(t, err)
	differences, err := wallet.VerifyLedger(t.Context(), sqlc.New(tx))
	require.NoError(t, err)
	return differences
}

// createWalletOrder buys the guest a ticket for 18 EUR from the wallet.
func (f fixture) createWalletOrder() uuid.UUID {
	return testutil.Decode[api.Order](f.guest.Post("/orders", api.TicketOrderInput{
		TicketTypeID:       f.CreateTicketType(f.CreateTonightEvent().ID, 1800, 10),
		Quantity:           1,
		Method:             api.CheckoutMethodWallet,
		ExpectedTotalCents: 1800,
	})).ID
}

func TestVerifyLedgerAcceptsRefundedWalletOrder(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 3000)
	f.admin.Post(fmt.Sprintf("/admin/orders/%s/refund", f.createWalletOrder()), nil).RequireStatus(http.StatusOK)

	differences, err := wallet.VerifyLedger(t.Context(), f.DB.Queries)

	require.NoError(t, err)
	assert.Empty(t, differences)
}

func TestVerifyLedgerReportsCardOrderWithoutItsWalletRefund(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 0)
	f.CreateTicket(f.guest, f.CreateTonightEvent().ID)

	differences := verifyAfterTampering(t, f.Server,
		`UPDATE orders SET method = 'card', total_cents = 1800, status = 'refunded', refunded_to = 'wallet'`)

	require.Len(t, differences, 1)
	assert.Contains(t, differences[0], "(card, refunded) totals 1800 cents; the ledger debits 0 cents and refunds 0 cents")
}

func TestVerifyLedgerReportsTamperedBalance(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 3000)

	differences := verifyAfterTampering(t, f.Server, `UPDATE wallets SET balance_cents = 3001 WHERE user_id = $1`, f.guest.UserID)

	assert.Equal(t, []string{
		fmt.Sprintf("wallet %s holds 3001 cents and 0 coins; its ledger sums to 3000 cents and 0 coins", f.guest.UserID),
	}, differences)
}

func TestVerifyLedgerReportsTamperedStockCount(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	ticketTypeID := server.CreateTicketType(server.CreateTonightEvent().ID, 1800, 10)

	differences := verifyAfterTampering(t, server, `UPDATE ticket_types SET sold = 1`)

	assert.Equal(t, []string{fmt.Sprintf("ticket type %s counts 1 sold; its tickets and reservations sum to 0", ticketTypeID)}, differences)
}

func TestVerifyLedgerReportsWrongResultingBalance(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 3000)

	differences := verifyAfterTampering(t, f.Server, `INSERT INTO wallet_transactions
		(id, user_id, type, amount_cents, coins_delta, resulting_balance_cents, resulting_coin_balance, description, created_at)
		VALUES ($1, $2, 'topup', 0, 0, 2999, 0, '', $3)`, uuid.New(), f.guest.UserID, f.Clock.Now())

	require.Len(t, differences, 1)
	assert.Contains(t, differences[0], "results in 2999 cents and 0 coins; the running sums are 3000 cents and 0 coins")
}

func TestVerifyLedgerReportsOrderWithWrongDebit(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 3000)

	differences := verifyAfterTampering(t, f.Server, `UPDATE orders SET total_cents = 1900 WHERE id = $1`, f.createWalletOrder())

	require.Len(t, differences, 1)
	assert.Contains(t, differences[0], "(wallet, paid) totals 1900 cents; the ledger debits 1800 cents")
}

func TestVerifyLedgerReportsRefundedOrderWithoutRefund(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 3000)

	differences := verifyAfterTampering(t, f.Server, `UPDATE orders SET status = 'refunded' WHERE id = $1`, f.createWalletOrder())

	require.Len(t, differences, 1)
	assert.Contains(t, differences[0], "(wallet, refunded) totals 1800 cents; the ledger debits 1800 cents and refunds 0 cents")
}

func TestLedgerRejectsChangesToItsRows(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 3000)

	for _, statement := range []string{`UPDATE wallet_transactions SET amount_cents = 0`, `DELETE FROM wallet_transactions`} {
		_, err := f.Pool.Exec(t.Context(), statement)

		require.ErrorContains(t, err, "append-only")
	}
}
