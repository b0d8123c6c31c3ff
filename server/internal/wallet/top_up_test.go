package wallet_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"nightjar/api"
)

func TestTopUpWalletAtVenueCreditsBalanceWithoutCoins(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 0)

	f.topUpGuest(2000).RequireStatus(http.StatusCreated)

	assert.Equal(t, api.Wallet{BalanceCents: 2000}, f.guest.GetWallet())
}

func TestTopUpWalletAtVenueRecordsStaffVenueAndTender(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 0)

	topUpID := getTransactionID(f.topUpGuest(2000))

	assert.Equal(t, 1, f.QueryInt(`SELECT count(*) FROM wallet_transactions
		WHERE id = $1 AND type = 'topup' AND staff_id = $2 AND venue_id = $3 AND tender = 'terminal'`, topUpID, f.cashier.UserID, f.venue.ID))
}

func TestTopUpWalletAtVenueRejectsAmountOutOfRange(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 0)

	for _, amountCents := range []int{999, 50_001} {
		f.topUpGuest(amountCents).RequireRefusal(api.ErrorCodeValidationFailed)
	}
}

func TestTopUpWalletAtVenueRejectsOwnWallet(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 0)
	f.guest = f.cashier

	f.topUpGuest(2000).RequireRefusal(api.ErrorCodeOwnWallet)
}

func TestTopUpWalletAtVenueAcceptsBlockedWallet(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 0)
	f.SetWalletShortfall(f.guest, 500)

	f.topUpGuest(2000).RequireStatus(http.StatusCreated)

	assert.Equal(t, api.Wallet{BalanceCents: 2000, ShortfallCents: 500}, f.guest.GetWallet())
}
