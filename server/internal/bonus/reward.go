package bonus

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"nightjar/api"
	"nightjar/internal/apperror"
	"nightjar/internal/database"
	"nightjar/internal/database/sqlc"
)

var rewardConstraintErrors = database.ConstraintErrors{
	"vouchers_reward_exists": apperror.NewConflict(api.ErrorCodeRewardInUse, "the reward has vouchers; deactivate it instead"),
}

// ListActiveRewards returns the rewards that can be redeemed, cheapest first.
func (s *Service) ListActiveRewards(ctx context.Context) ([]api.Reward, error) {
	rows, err := s.db.ListRewards(ctx, false)
	if err != nil {
		return nil, fmt.Errorf("list active rewards: %w", err)
	}
	return database.MapRows(rows, convertReward), nil
}

// ListAllRewards returns the active rewards followed by the deactivated ones.
func (s *Service) ListAllRewards(ctx context.Context) ([]api.Reward, error) {
	rows, err := s.db.ListRewards(ctx, true)
	if err != nil {
		return nil, fmt.Errorf("list all rewards: %w", err)
	}
	return database.MapRows(rows, convertReward), nil
}

// CreateReward stores a new reward.
func (s *Service) CreateReward(ctx context.Context, input api.RewardInput) (api.Reward, error) {
	row, err := s.db.InsertReward(ctx, sqlc.InsertRewardParams{
		ID:       database.NewID(),
		Title:    strings.TrimSpace(input.Title),
		Icon:     sqlc.RewardIcon(input.Icon),
		CoinCost: input.CoinCost,
		IsActive: input.IsActive,
	})
	if err != nil {
		return api.Reward{}, fmt.Errorf("insert reward: %w", err)
	}
	return convertReward(row), nil
}

// UpdateReward replaces a reward's details, unless the reward has changed since version.
func (s *Service) UpdateReward(ctx context.Context, rewardID uuid.UUID, version int, input api.RewardInput) (api.Reward, error) {
	return database.QueryInTransaction(ctx, s.db, func(tx *database.Tx) (api.Reward, error) {
		current, err := tx.LockReward(ctx, rewardID)
		if err != nil {
			return api.Reward{}, database.TranslateNoRows(err, "reward")
		}
		if err := apperror.RequireVersion(version, current.Version); err != nil {
			return api.Reward{}, err
		}
		row, err := tx.UpdateReward(ctx, sqlc.UpdateRewardParams{
			ID:       rewardID,
			Title:    strings.TrimSpace(input.Title),
			Icon:     sqlc.RewardIcon(input.Icon),
			CoinCost: input.CoinCost,
			IsActive: input.IsActive,
		})
		return convertReward(row), err
	})
}

// DeleteReward deletes a reward that nobody has redeemed.
func (s *Service) DeleteReward(ctx context.Context, rewardID uuid.UUID) error {
	_, err := s.db.DeleteReward(ctx, rewardID)
	return database.TranslateNoRows(rewardConstraintErrors.Translate(err), "reward")
}

func convertReward(row sqlc.Reward) api.Reward {
	return api.Reward{
		ID:       row.ID,
		Version:  row.Version,
		Title:    row.Title,
		Icon:     api.RewardIcon(row.Icon),
		CoinCost: row.CoinCost,
		IsActive: row.IsActive,
	}
}
