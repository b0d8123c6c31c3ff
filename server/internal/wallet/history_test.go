package wallet_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightjar/api"
	"nightjar/internal/pagination"
	"nightjar/internal/testutil"
)

func TestListWalletTransactionsIsEmptyForNewGuest(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 0)
	f.CreateGuest(3000)

	assert.Empty(t, f.guest.ListWalletTransactions())
}

func TestListWalletTransactionsDescribesCharge(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 3000)

	chargeID := getTransactionID(f.chargeGuest(1250))

	assert.Equal(t, api.WalletTransaction{
		ID:                    chargeID,
		Type:                  api.WalletTransactionTypePayment,
		AmountCents:           -1250,
		CoinsDelta:            12,
		ResultingBalanceCents: 1750,
		ResultingCoinBalance:  12,
		VenueName:             new("Nightjar Club"),
		TimeZone:              new("Europe/Berlin"),
		CreatedAt:             testutil.StartTime,
	}, f.guest.ListWalletTransactions()[0])
}

func TestListWalletTransactionsNamesKindOfOrder(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 3000)
	orderID := f.createWalletOrder()

	payment := f.guest.ListWalletTransactions()[0]

	assert.Equal(t, &orderID, payment.OrderID)
	assert.Equal(t, new(api.WalletTransactionOrderKindTickets), payment.OrderKind)
}

func TestListWalletTransactionsMarksReversedCharge(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 3000)

	reverseTransaction(f.cashier, getTransactionID(f.chargeGuest(1250))).RequireStatus(http.StatusCreated)

	assert.True(t, f.guest.ListWalletTransactions()[1].IsReversed)
}

func TestListWalletTransactionsPagesNewestFirst(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 0)
	for range pagination.PageSize + 1 {
		f.GrantCoins(f.guest, 1)
	}

	firstPage := testutil.Decode[api.WalletTransactionPage](f.guest.Get("/wallet/transactions"))
	require.NotNil(t, firstPage.NextCursor)
	secondPage := testutil.Decode[api.WalletTransactionPage](f.guest.Get("/wallet/transactions?cursor=" + *firstPage.NextCursor))

	assert.Equal(t, pagination.PageSize+1, firstPage.Items[0].ResultingCoinBalance)
	require.Len(t, secondPage.Items, 1)
	assert.Equal(t, 1, secondPage.Items[0].ResultingCoinBalance)
	assert.Nil(t, secondPage.NextCursor)
}

func listCashierTransactions(staff *testutil.Client) []api.CashierTransaction {
	return testutil.Decode[api.CashierTransactionPage](staff.Get("/staff/transactions")).Items
}

func TestListCashierTransactionsDescribesCharge(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 3000)
	f.ExecSQL(`UPDATE users SET display_name = 'Henrik' WHERE id = $1`, f.cashier.UserID)

	chargeID := getTransactionID(f.chargeGuest(1250))

	assert.Equal(t, []api.CashierTransaction{{
		ID:           chargeID,
		Type:         api.WalletTransactionTypePayment,
		GuestName:    "Mara Lindqvist",
		StaffName:    "Henrik",
		AmountCents:  -1250,
		CoinsDelta:   12,
		VenueName:    "Nightjar Club",
		TimeZone:     "Europe/Berlin",
		IsReversible: true,
		CreatedAt:    testutil.StartTime,
	}}, listCashierTransactions(f.cashier))
}

func TestListCashierTransactionsOmitsOtherCashiers(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 3000)
	f.chargeGuest(500).RequireStatus(http.StatusCreated)

	assert.Empty(t, listCashierTransactions(f.CreateUser(api.RoleCashier)))
}

func TestListCashierTransactionsIsReversibleOnlyForAdminAfter30Minutes(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 3000)
	f.chargeGuest(500).RequireStatus(http.StatusCreated)

	f.Clock.Advance(31 * time.Minute)

	assert.False(t, listCashierTransactions(f.cashier)[0].IsReversible)
	assert.True(t, listCashierTransactions(f.admin)[0].IsReversible)
}

func TestListCashierTransactionsMarksReversedCharge(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 3000)
	reverseTransaction(f.cashier, getTransactionID(f.chargeGuest(500))).RequireStatus(http.StatusCreated)

	charge := listCashierTransactions(f.cashier)[1]

	assert.True(t, charge.IsReversed)
	assert.False(t, charge.IsReversible)
}

func TestListCashierTransactionsPagesNewestFirst(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 3000)
	oldestID := getTransactionID(f.chargeGuest(1))
	for range pagination.PageSize {
		f.chargeGuest(1).RequireStatus(http.StatusCreated)
	}

	for _, staff := range []*testutil.Client{f.cashier, f.admin} {
		firstPage := testutil.Decode[api.CashierTransactionPage](staff.Get("/staff/transactions"))
		require.NotNil(t, firstPage.NextCursor)
		secondPage := testutil.Decode[api.CashierTransactionPage](staff.Get("/staff/transactions?cursor=" + *firstPage.NextCursor))

		require.Len(t, secondPage.Items, 1)
		assert.Equal(t, oldestID, secondPage.Items[0].ID)
	}
}
