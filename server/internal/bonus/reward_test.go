package bonus_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"nightjar/api"
	"nightjar/internal/testutil"
)

func TestListRewardsReturnsActiveRewardsCheapestFirst(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	expensiveReward, cheapReward := f.createReward(120), f.createReward(40)
	f.deactivateReward(f.createReward(10))

	assert.Equal(t, []api.Reward{cheapReward, expensiveReward}, testutil.Decode[[]api.Reward](f.guest.Get("/rewards")))
}

func TestListAdminRewardsReturnsDeactivatedRewardsLast(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	deactivatedReward, activeReward := f.deactivateReward(f.createReward(10)), f.createReward(40)

	assert.Equal(t, []api.Reward{activeReward, deactivatedReward}, testutil.Decode[[]api.Reward](f.admin.Get("/admin/rewards")))
}

func TestUpdateRewardRejectsOutdatedVersion(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	reward := f.createReward(40)
	f.updateReward(reward, newRewardInput(50)).RequireStatus(http.StatusOK)

	f.updateReward(reward, newRewardInput(60)).RequireRefusal(api.ErrorCodeEditConflict)
}

func TestDeleteRewardRemovesIt(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.admin.Delete("/admin/rewards/" + f.createReward(40).ID.String()).RequireStatus(http.StatusNoContent)

	assert.Empty(t, testutil.Decode[[]api.Reward](f.admin.Get("/admin/rewards")))
}

func TestDeleteRewardRejectsRewardWithVouchers(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	reward := f.createReward(40)
	f.GrantCoins(f.guest, 40)
	f.redeemReward(reward).RequireStatus(http.StatusCreated)

	f.admin.Delete("/admin/rewards/" + reward.ID.String()).RequireRefusal(api.ErrorCodeRewardInUse)
}

func TestRedeemRewardSpendsCoinsAndIssuesVoucher(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.GrantCoins(f.guest, 130)

	voucher := testutil.Decode[api.Voucher](f.redeemReward(f.createReward(120)))

	assert.Equal(t, 10, f.guest.GetWallet().CoinBalance)
	assert.Equal(t, []api.Voucher{voucher}, listVouchers(f.guest).Items)
}

func TestRedeemRewardRejectsInsufficientCoins(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.GrantCoins(f.guest, 119)

	f.redeemReward(f.createReward(120)).RequireRefusal(api.ErrorCodeInsufficientCoins)

	assert.Empty(t, listVouchers(f.guest).Items)
}

func TestRedeemRewardRejectsChangedCost(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.GrantCoins(f.guest, 200)
	reward := f.createReward(120)
	f.updateReward(reward, newRewardInput(150)).RequireStatus(http.StatusOK)

	f.redeemReward(reward).RequireRefusal(api.ErrorCodeRewardCostChanged)
}

func TestRedeemRewardRejectsDeactivatedReward(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.GrantCoins(f.guest, 200)

	f.redeemReward(f.deactivateReward(f.createReward(120))).RequireRefusal(api.ErrorCodeRewardUnavailable)
}

func TestRedeemRewardRejectsUnknownReward(t *testing.T) {
	t.Parallel()
	newFixture(t).redeemReward(api.Reward{ID: uuid.New(), CoinCost: 1}).RequireRefusal(api.ErrorCodeNotFound)
}

func TestRedeemRewardRejectsBlockedWallet(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.GrantCoins(f.guest, 200)
	f.SetWalletShortfall(f.guest, 500)

	f.redeemReward(f.createReward(120)).RequireRefusal(api.ErrorCodeWalletBlocked)
}

func TestRedeemRewardIssuesOneVoucherForOneKey(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.GrantCoins(f.guest, 200)
	reward, key := f.createReward(40), testutil.WithIdempotencyKey(uuid.New())

	responses := testutil.SendConcurrently(4, func(int) testutil.Response { return f.redeemReward(reward, key) })

	assert.Equal(t, map[api.ErrorCode]int{testutil.Success: 4}, testutil.CountOutcomes(responses))
	assert.Len(t, listVouchers(f.guest).Items, 1)
}

func TestRedeemRewardNeverOverspendsUnderConcurrentRequests(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.GrantCoins(f.guest, 100)
	reward := f.createReward(40)

	responses := testutil.SendConcurrently(10, func(int) testutil.Response { return f.redeemReward(reward) })

	assert.Equal(t, map[api.ErrorCode]int{testutil.Success: 2, api.ErrorCodeInsufficientCoins: 8}, testutil.CountOutcomes(responses))
}
