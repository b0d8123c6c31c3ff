package seed

import (
	"context"
	"fmt"

	"nightjar/api"
)

// roundSecretCode is fixed so that a developer can win the game.
const roundSecretCode = "7305"

var rewards = []api.RewardInput{
	{Title: "Free cloakroom", Icon: api.RewardIconCloakroom, CoinCost: 40, IsActive: true},
	{Title: "House cocktail", Icon: api.RewardIconDrink, CoinCost: 120, IsActive: true},
	{Title: "Skip the queue", Icon: api.RewardIconFastLane, CoinCost: 300, IsActive: true},
	{Title: "Free entry", Icon: api.RewardIconTicket, CoinCost: 450, IsActive: true},
}

func (s *seeder) createRewards(ctx context.Context) error {
	for _, input := range rewards {
		if _, err := s.services.Bonus.CreateReward(ctx, input); err != nil {
			return fmt.Errorf("create reward %q: %w", input.Title, err)
		}
	}
	return nil
}

func (s *seeder) createRound(ctx context.Context) error {
	_, err := s.services.Bonus.CreateRound(ctx, api.CodeRoundInput{
		SecretCode: new(roundSecretCode),
		PrizeCoins: 500,
		StartsAt:   s.calendar.getTime(-3, 12, 0),
		EndsAt:     s.calendar.getTime(4, closingHour, 0),
	})
	if err != nil {
		return fmt.Errorf("create game round: %w", err)
	}
	return nil
}
