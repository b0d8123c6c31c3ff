package wallet_test

import (
	"net/http"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightjar/api"
	"nightjar/internal/database"
	"nightjar/internal/database/sqlc"
	"nightjar/internal/testutil"
	"nightjar/internal/wallet"
)

func TestChargeWalletDebitsBalanceAndEarnsCoins(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 3000)

	f.chargeGuest(1250).RequireStatus(http.StatusCreated)

	assert.Equal(t, api.Wallet{BalanceCents: 1750, CoinBalance: 12}, f.guest.GetWallet())
}

func TestChargeWalletReturnsReceipt(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 3000)

	receipt := testutil.Decode[api.CashierReceipt](f.chargeGuest(1250))

	assert.Equal(t, api.CashierReceipt{
		TransactionID: f.guest.ListWalletTransactions()[0].ID,
		Type:          api.WalletTransactionTypePayment,
		GuestName:     "Mara Lindqvist",
		AmountCents:   -1250,
		CoinsDelta:    12,
		CreatedAt:     testutil.StartTime,
	}, receipt)
}

func TestChargeWalletRoundsCoinsDownPerCharge(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 3000)

	for _, amountCents := range []int{99, 99, 100, 199} {
		f.chargeGuest(amountCents).RequireStatus(http.StatusCreated)
	}

	assert.Equal(t, 2, f.guest.GetWallet().CoinBalance)
}

func TestChargeWalletRejectsInsufficientBalance(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 500)

	refusal := f.chargeGuest(800).RequireRefusal(api.ErrorCodeInsufficientBalance)

	assert.Equal(t, "Insufficient balance", refusal.Message)
	assert.Equal(t, api.Wallet{BalanceCents: 500}, f.guest.GetWallet())
}

func TestChargeWalletAcceptsMaximumAmount(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 200_000)

	f.chargeGuest(200_000).RequireStatus(http.StatusCreated)

	assert.Zero(t, f.guest.GetWallet().BalanceCents)
}

func TestChargeWalletRejectsAmountOutOfRange(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 300_000)

	for _, amountCents := range []int{-500, 0, 200_001} {
		assert.Contains(t, f.chargeGuest(amountCents).RequireRefusal(api.ErrorCodeValidationFailed).Fields, "amountCents")
	}
}

func TestChargeWalletRejectsUnknownVenue(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 3000)
	f.venue.ID = uuid.New()

	f.chargeGuest(500).RequireRefusal(api.ErrorCodeNotFound)
}

func TestChargeWalletRejectsBlockedWallet(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 3000)
	f.SetWalletShortfall(f.guest, 100)

	f.chargeGuest(500).RequireRefusal(api.ErrorCodeWalletBlocked)
}

func TestChargeWalletRejectsOwnWallet(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 3000)
	f.guest = f.cashier

	f.chargeGuest(500).RequireRefusal(api.ErrorCodeOwnWallet)
}

func TestChargeWalletRejectsDeletedAccount(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 3000)
	input := f.newChargeInput(500)
	f.MarkAccountDeleted(f.guest)

	f.cashier.Post("/staff/charge", input).RequireRefusal(api.ErrorCodeWalletClosed)
}

func TestChargeWalletDebitsOnceForConcurrentRequestsWithOneKey(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 3000)
	input, key := f.newChargeInput(500), testutil.WithIdempotencyKey(uuid.New())

	responses := testutil.SendConcurrently(4, func(int) testutil.Response { return f.cashier.Post("/staff/charge", input, key) })

	for _, response := range responses {
		assert.Equal(t, getTransactionID(responses[0]), getTransactionID(response))
	}
	assert.Equal(t, 2500, f.guest.GetWallet().BalanceCents)
}

func TestChargeWalletRejectsKeyReusedForAnotherAmount(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 3000)
	input, key := f.newChargeInput(500), testutil.WithIdempotencyKey(uuid.New())
	f.cashier.Post("/staff/charge", input, key).RequireStatus(http.StatusCreated)
	input.AmountCents = 600

	f.cashier.Post("/staff/charge", input, key).RequireRefusal(api.ErrorCodeIdempotencyKeyReused)
}

func TestChargeWalletReturnsOriginalReceiptAfterPayCodeExpired(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 3000)
	input, key := f.newChargeInput(500), testutil.WithIdempotencyKey(uuid.New())
	expectedID := getTransactionID(f.cashier.Post("/staff/charge", input, key))
	f.Clock.Advance(time.Hour)

	assert.Equal(t, expectedID, getTransactionID(f.cashier.Post("/staff/charge", input, key)))
}

func TestChargeWalletAcceptsOneOfConcurrentRequestsWithOnePayCode(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 3000)
	input := f.newChargeInput(700)

	responses := testutil.SendConcurrently(50, func(int) testutil.Response { return f.cashier.Post("/staff/charge", input) })

	assert.Equal(t, map[api.ErrorCode]int{testutil.Success: 1, api.ErrorCodePayCodeUsed: 49}, testutil.CountOutcomes(responses))
	assert.Equal(t, 2300, f.guest.GetWallet().BalanceCents)
}

func TestAppendEntryNeverOverdrawsUnderConcurrentCharges(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 3000)
	entry := wallet.Entry{UserID: f.guest.UserID, Type: sqlc.WalletTransactionTypePayment, AmountCents: -700, CreatedAt: testutil.StartTime}
	results := make([]error, 50)

	var waitGroup sync.WaitGroup
	for index := range results {
		waitGroup.Go(func() {
			results[index] = f.DB.RunInTransaction(t.Context(), func(tx *database.Tx) error {
				_, err := wallet.AppendEntry(t.Context(), tx, entry)
				return err
			})
		})
	}
	waitGroup.Wait()

	refusals := slices.DeleteFunc(results, func(err error) bool { return err == nil })
	assert.Len(t, refusals, 46)
	for _, err := range refusals {
		require.ErrorContains(t, err, string(api.ErrorCodeInsufficientBalance))
	}
	assert.Equal(t, 200, f.guest.GetWallet().BalanceCents)
}
