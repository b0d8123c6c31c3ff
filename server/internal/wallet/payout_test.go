package wallet_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"nightjar/api"
	"nightjar/internal/testutil"
)

func TestPayOutWalletDebitsWholeBalanceAndKeepsCoins(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 1705)
	f.GrantCoins(f.guest, 12)

	receipt := testutil.Decode[api.CashierReceipt](f.payOutGuest())

	assert.Equal(t, -1705, receipt.AmountCents)
	assert.Equal(t, api.Wallet{CoinBalance: 12}, f.guest.GetWallet())
}

func TestPayOutWalletIsAudited(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 1705)

	f.payOutGuest().RequireStatus(http.StatusCreated)

	assert.Equal(t, 1, f.countAuditEntries(f.admin, "walletPaidOut", "€17.05 (cash)"))
}

func TestPayOutWalletRejectsEmptyWallet(t *testing.T) {
	t.Parallel()
	newFixture(t, 0).payOutGuest().RequireRefusal(api.ErrorCodeWalletEmpty)
}

func TestPayOutWalletRejectsBlockedWallet(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 3000)
	f.SetWalletShortfall(f.guest, 1)

	f.payOutGuest().RequireRefusal(api.ErrorCodeWalletBlocked)
}

func TestPayOutWalletRejectsOwnWallet(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 0)
	f.guest = f.admin
	f.topUpGuest(2000).RequireStatus(http.StatusCreated)

	f.payOutGuest().RequireRefusal(api.ErrorCodeOwnWallet)
}
