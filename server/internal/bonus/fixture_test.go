package bonus_test

import (
	"fmt"
	"testing"
	"time"

	"nightjar/api"
	"nightjar/internal/testutil"
)

const (
	secretCode = "0717"
	wrongGuess = "9999"
)

// fixture is a server with an admin and a guest.
type fixture struct {
	*testutil.Server
	admin, guest *testutil.Client
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	server := testutil.NewServer(t)
	return fixture{Server: server, admin: server.CreateUser(api.RoleAdmin), guest: server.CreateGuest(0)}
}

func newRewardInput(coinCost int) api.RewardInput {
	return api.RewardInput{Title: "House cocktail", Icon: api.RewardIconDrink, CoinCost: coinCost, IsActive: true}
}

func (f fixture) createReward(coinCost int) api.Reward {
	return testutil.Decode[api.Reward](f.admin.Post("/admin/rewards", newRewardInput(coinCost)))
}

func (f fixture) updateReward(reward api.Reward, input api.RewardInput) testutil.Response {
	return f.admin.Put(fmt.Sprintf("/admin/rewards/%s?version=%d", reward.ID, reward.Version), input)
}

func (f fixture) deactivateReward(reward api.Reward) api.Reward {
	input := newRewardInput(reward.CoinCost)
	input.IsActive = false
	return testutil.Decode[api.Reward](f.updateReward(reward, input))
}

func (f fixture) redeemReward(reward api.Reward, options ...testutil.RequestOption) testutil.Response {
	return f.guest.Post(fmt.Sprintf("/rewards/%s/redeem", reward.ID), api.RedemptionInput{ExpectedCoinCost: reward.CoinCost}, options...)
}

// newRoundInput returns a round of one hour that starts startDelay after the test's start.
func newRoundInput(startDelay time.Duration) api.CodeRoundInput {
	startsAt := testutil.StartTime.Add(startDelay)
	return api.CodeRoundInput{SecretCode: new(secretCode), PrizeCoins: 500, StartsAt: startsAt, EndsAt: startsAt.Add(time.Hour)}
}

func (f fixture) createRound(startDelay time.Duration) api.AdminCodeRound {
	return testutil.Decode[api.AdminCodeRound](f.admin.Post("/admin/rounds", newRoundInput(startDelay)))
}

func submitGuess(player *testutil.Client, round api.AdminCodeRound, value string, options ...testutil.RequestOption) testutil.Response {
	return player.Post(fmt.Sprintf("/rounds/%s/guesses", round.ID), api.GuessInput{Value: value}, options...)
}

func getCodeGame(player *testutil.Client) api.CodeGame {
	return testutil.Decode[api.CodeGame](player.Get("/rounds/active"))
}
