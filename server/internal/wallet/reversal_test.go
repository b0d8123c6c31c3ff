package wallet_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"nightjar/api"
	"nightjar/internal/testutil"
)

func TestReverseTransactionRestoresBalanceAndTakesBackCoins(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 3000)
	chargeID := getTransactionID(f.chargeGuest(1250))
	f.Clock.Advance(30 * time.Minute)

	reverseTransaction(f.cashier, chargeID).RequireStatus(http.StatusCreated)

	assert.Equal(t, api.Wallet{BalanceCents: 3000}, f.guest.GetWallet())
}

func TestReverseTransactionBooksTopUpToOriginalVenueAndTender(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 0)
	topUpID := getTransactionID(f.topUpGuest(2000))

	reversalID := getTransactionID(reverseTransaction(f.cashier, topUpID))

	assert.Equal(t, api.WalletTransaction{
		ID:                    reversalID,
		Type:                  api.WalletTransactionTypeReversal,
		AmountCents:           -2000,
		VenueName:             &f.venue.Name,
		TimeZone:              &f.venue.TimeZone,
		Tender:                new(api.WalletTenderTerminal),
		Description:           "Wrong amount",
		ReversedTransactionID: &topUpID,
		CreatedAt:             testutil.StartTime,
	}, f.guest.ListWalletTransactions()[0])
}

func TestReverseTransactionIsAudited(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 3000)

	reverseTransaction(f.cashier, getTransactionID(f.chargeGuest(1250))).RequireStatus(http.StatusCreated)

	assert.Equal(t, 1, f.countAuditEntries(f.cashier, "transactionReversed", "Charge of €12.50: Wrong amount"))
}

func TestReverseTransactionRequiresAdminAfter30Minutes(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 3000)
	chargeID := getTransactionID(f.chargeGuest(1250))
	f.Clock.Advance(30*time.Minute + time.Second)

	reverseTransaction(f.cashier, chargeID).RequireRefusal(api.ErrorCodeReversalWindowExpired)
	reverseTransaction(f.admin, chargeID).RequireStatus(http.StatusCreated)
}

func TestReverseTransactionRejectsCashierWhenCoinsAreSpent(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 3000)
	chargeID := getTransactionID(f.chargeGuest(1250))
	f.spendGuestCoins(1)

	reverseTransaction(f.cashier, chargeID).RequireRefusal(api.ErrorCodeCoinsAlreadySpent)
}

func TestReverseTransactionByAdminStopsCoinsAtZero(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 3000)
	chargeID := getTransactionID(f.chargeGuest(1250))
	f.spendGuestCoins(10)

	reverseTransaction(f.admin, chargeID).RequireStatus(http.StatusCreated)

	assert.Equal(t, api.Wallet{BalanceCents: 3000}, f.guest.GetWallet())
}

func TestReverseTransactionRejectsSpentTopUp(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 0)
	topUpID := getTransactionID(f.topUpGuest(2000))
	f.chargeGuest(1).RequireStatus(http.StatusCreated)

	reverseTransaction(f.admin, topUpID).RequireRefusal(api.ErrorCodeInsufficientBalance)
}

func TestReverseTransactionSucceedsOnceForConcurrentRequests(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 3000)
	chargeID := getTransactionID(f.chargeGuest(1250))

	responses := testutil.SendConcurrently(10, func(int) testutil.Response { return reverseTransaction(f.admin, chargeID) })

	assert.Equal(t, map[api.ErrorCode]int{testutil.Success: 1, api.ErrorCodeAlreadyReversed: 9}, testutil.CountOutcomes(responses))
	assert.Equal(t, 3000, f.guest.GetWallet().BalanceCents)
}

func TestReverseTransactionHidesChargeOfAnotherCashier(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 3000)

	reverseTransaction(f.CreateUser(api.RoleCashier), getTransactionID(f.chargeGuest(1250))).RequireRefusal(api.ErrorCodeNotFound)
}

func TestReverseTransactionRejectsUnknownID(t *testing.T) {
	t.Parallel()
	reverseTransaction(newFixture(t, 0).admin, uuid.New()).RequireRefusal(api.ErrorCodeNotFound)
}

func TestReverseTransactionRejectsOwnWallet(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 0)
	f.guest = f.admin
	f.topUpGuest(2000).RequireStatus(http.StatusCreated)

	reverseTransaction(f.admin, getTransactionID(f.chargeGuest(1250))).RequireRefusal(api.ErrorCodeOwnWallet)
}

func TestReverseTransactionRejectsDeletedAccount(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 3000)
	chargeID := getTransactionID(f.chargeGuest(1250))
	f.MarkAccountDeleted(f.guest)

	reverseTransaction(f.admin, chargeID).RequireRefusal(api.ErrorCodeWalletClosed)
}

func TestReverseTransactionRejectsOtherTransactions(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 3000)
	topUpWithoutStaffID := f.guest.ListWalletTransactions()[0].ID
	f.createWalletOrder()
	orderPaymentID := f.guest.ListWalletTransactions()[0].ID
	reversalID := getTransactionID(reverseTransaction(f.cashier, getTransactionID(f.chargeGuest(500))))
	payoutID := getTransactionID(f.payOutGuest())

	for _, transactionID := range []uuid.UUID{topUpWithoutStaffID, orderPaymentID, reversalID, payoutID} {
		reverseTransaction(f.admin, transactionID).RequireRefusal(api.ErrorCodeNotReversible)
	}
}

func TestReverseTransactionRequiresReason(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 3000)
	path := fmt.Sprintf("/staff/charges/%s/reverse", getTransactionID(f.chargeGuest(500)))

	for _, reason := range []string{"", " ", "\u00a0"} {
		f.cashier.Post(path, api.ReversalInput{Reason: reason}).RequireRefusal(api.ErrorCodeValidationFailed)
	}
}
