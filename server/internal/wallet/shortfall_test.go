package wallet_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"nightjar/api"
	"nightjar/internal/testutil"
)

const (
	resolutionSettle = api.ShortfallResolutionInputResolutionSettle
	resolutionWaive  = api.ShortfallResolutionInputResolutionWaive
)

func (f fixture) resolveShortfall(resolution api.ShortfallResolutionInputResolution) testutil.Response {
	return f.admin.Post(fmt.Sprintf("/admin/wallets/%s/shortfall", f.guest.UserID), api.ShortfallResolutionInput{Resolution: resolution})
}

func TestListBlockedWalletsReturnsOnlyWalletsWithShortfall(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 300)
	f.SetWalletShortfall(f.guest, 500)

	page := testutil.Decode[api.BlockedWalletPage](f.admin.Get("/admin/wallets/blocked"))

	assert.Equal(t, []api.BlockedWallet{
		{UserID: f.guest.UserID, DisplayName: "Mara Lindqvist", Email: f.guest.Email, BalanceCents: 300, ShortfallCents: 500},
	}, page.Items)
}

func TestResolveShortfallSettlesFromBalance(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 2000)
	f.SetWalletShortfall(f.guest, 500)

	assert.Equal(t, api.Wallet{BalanceCents: 1500}, testutil.Decode[api.Wallet](f.resolveShortfall(resolutionSettle)))
}

func TestResolveShortfallKeepsUncoveredRemainder(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 300)
	f.SetWalletShortfall(f.guest, 500)

	assert.Equal(t, api.Wallet{ShortfallCents: 200}, testutil.Decode[api.Wallet](f.resolveShortfall(resolutionSettle)))
}

func TestResolveShortfallWaivesWithoutDebit(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 300)
	f.SetWalletShortfall(f.guest, 500)

	assert.Equal(t, api.Wallet{BalanceCents: 300}, testutil.Decode[api.Wallet](f.resolveShortfall(resolutionWaive)))
}

func TestResolveShortfallIsAudited(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 0)
	f.SetWalletShortfall(f.guest, 500)

	f.resolveShortfall(resolutionWaive).RequireStatus(http.StatusOK)

	assert.Equal(t, 1, f.countAuditEntries(f.admin, "walletUnblocked", "Waived €5.00"))
}

func TestResolveShortfallRejectsSettlingFromEmptyWallet(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 0)
	f.SetWalletShortfall(f.guest, 500)

	f.resolveShortfall(resolutionSettle).RequireRefusal(api.ErrorCodeWalletEmpty)
}

func TestResolveShortfallRejectsWalletWithoutShortfall(t *testing.T) {
	t.Parallel()
	newFixture(t, 300).resolveShortfall(resolutionWaive).RequireRefusal(api.ErrorCodeWalletNotBlocked)
}

func TestResolveShortfallRejectsOwnWallet(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 0)
	f.guest = f.admin
	f.SetWalletShortfall(f.admin, 500)

	f.resolveShortfall(resolutionWaive).RequireRefusal(api.ErrorCodeOwnWallet)
}

func TestResolveShortfallRejectsUnknownUser(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 0)
	f.guest.UserID = uuid.New()

	f.resolveShortfall(resolutionWaive).RequireRefusal(api.ErrorCodeNotFound)
}
