package bonus

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"nightjar/api"
	"nightjar/internal/apperror"
	"nightjar/internal/database"
	"nightjar/internal/database/sqlc"
	"nightjar/internal/idempotency"
	"nightjar/internal/wallet"
)

const maximumGuessCount = 6

var (
	errRoundClosed     = apperror.NewConflict(api.ErrorCodeRoundClosed, "the round has been cracked or has ended")
	errRoundNotStarted = apperror.NewConflict(api.ErrorCodeRoundNotStarted, "the round has not started")
	errNoGuessesLeft   = apperror.NewConflict(api.ErrorCodeNoGuessesLeft, "all 6 guesses of the round are used")
)

// GetActiveRound returns the open or else the most recently closed round with a user's guesses, and
// the start of the next round.
func (s *Service) GetActiveRound(ctx context.Context, userID uuid.UUID) (api.CodeGame, error) {
	var game api.CodeGame
	now := s.clock.Now()
	nextRoundStartsAt, err := s.db.GetNextCodeRoundStart(ctx, now)
	if err == nil {
		game.NextRoundStartsAt = &nextRoundStartsAt
	} else if !database.IsNoRows(err) {
		return game, fmt.Errorf("read start of next round: %w", err)
	}
	round, err := s.db.GetActiveCodeRound(ctx, now)
	if database.IsNoRows(err) {
		return game, nil
	}
	if err != nil {
		return game, fmt.Errorf("read active round: %w", err)
	}
	guesses, err := s.db.ListUserGuesses(ctx, sqlc.ListUserGuessesParams{RoundID: round.ID, UserID: userID})
	if err != nil {
		return game, fmt.Errorf("list guesses of round %s: %w", round.ID, err)
	}
	game.Round = new(convertRound(round, userID, guesses, now))
	return game, nil
}

// SubmitGuess scores a guess, and awards the prize for a correct one. The round's lock serializes
// guesses, which gives the round one winner and each user at most 6 guesses.
func (s *Service) SubmitGuess(ctx context.Context, userID uuid.UUID, request idempotency.Request, roundID uuid.UUID, input api.GuessInput) (api.CodeRound, error) {
	return idempotency.Execute(ctx, s.db, request, func(tx *database.Tx) (api.CodeRound, error) {
		round, err := tx.LockCodeRound(ctx, roundID)
		if err != nil {
			return api.CodeRound{}, database.TranslateNoRows(err, "round")
		}
		now := s.clock.Now()
		if now.Before(round.StartsAt) {
			return api.CodeRound{}, errRoundNotStarted
		}
		if isRoundClosed(round, now) {
			return api.CodeRound{}, errRoundClosed
		}
		guesses, err := appendGuess(ctx, tx, round, userID, input.Value, now)
		if err != nil {
			return api.CodeRound{}, err
		}
		if input.Value == round.SecretCode {
			if round, err = awardPrize(ctx, tx, roundID, userID, now); err != nil {
				return api.CodeRound{}, err
			}
		}
		return convertRound(round, userID, guesses, now), nil
	})
}

// appendGuess stores a guess in a locked round, and returns all of the user's guesses.
func appendGuess(ctx context.Context, tx *database.Tx, round sqlc.CodeRound, userID uuid.UUID, value string, now time.Time) ([]sqlc.Guess, error) {
	guesses, err := tx.ListUserGuesses(ctx, sqlc.ListUserGuessesParams{RoundID: round.ID, UserID: userID})
	if err != nil {
		return nil, fmt.Errorf("list guesses of round %s: %w", round.ID, err)
	}
	if len(guesses) >= maximumGuessCount {
		return nil, errNoGuessesLeft
	}
	exactCount, misplacedCount := ScoreGuess(round.SecretCode, value)
	guess, err := tx.InsertGuess(ctx, sqlc.InsertGuessParams{
		RoundID:        round.ID,
		UserID:         userID,
		GuessNumber:    len(guesses) + 1,
		Value:          value,
		ExactCount:     exactCount,
		MisplacedCount: misplacedCount,
		CreatedAt:      now,
	})
	if err != nil {
		return nil, fmt.Errorf("insert guess in round %s: %w", round.ID, err)
	}
	return append(guesses, guess), nil
}

// awardPrize closes a locked round, credits its prize, and returns the closed round.
func awardPrize(ctx context.Context, tx *database.Tx, roundID, winnerID uuid.UUID, now time.Time) (sqlc.CodeRound, error) {
	round, err := tx.SetCodeRoundWinner(ctx, sqlc.SetCodeRoundWinnerParams{ID: roundID, WinnerID: &winnerID, CrackedAt: &now})
	if err != nil {
		return round, fmt.Errorf("set winner of round %s: %w", roundID, err)
	}
	tx.PublishAfterCommit(database.Change{Topic: database.TopicRound})
	_, err = wallet.AppendEntry(ctx, tx, wallet.Entry{
		UserID: winnerID, Type: sqlc.WalletTransactionTypePrize, CoinsDelta: round.PrizeCoins, CreatedAt: now,
	})
	return round, err
}

func isRoundClosed(round sqlc.CodeRound, now time.Time) bool {
	return round.WinnerID != nil || !now.Before(round.EndsAt)
}

func getRoundStatus(round sqlc.CodeRound, now time.Time) api.CodeRoundStatus {
	switch {
	case round.WinnerID != nil:
		return api.CodeRoundStatusCracked
	case now.Before(round.StartsAt):
		return api.CodeRoundStatusScheduled
	case now.Before(round.EndsAt):
		return api.CodeRoundStatusOpen
	default:
		return api.CodeRoundStatusEnded
	}
}

func convertRound(round sqlc.CodeRound, userID uuid.UUID, guesses []sqlc.Guess, now time.Time) api.CodeRound {
	return api.CodeRound{
		ID:                round.ID,
		Status:            getRoundStatus(round, now),
		PrizeCoins:        round.PrizeCoins,
		StartsAt:          round.StartsAt,
		EndsAt:            round.EndsAt,
		CrackedAt:         round.CrackedAt,
		IsWinner:          round.WinnerID != nil && *round.WinnerID == userID,
		MaximumGuessCount: maximumGuessCount,
		Guesses: database.MapRows(guesses, func(guess sqlc.Guess) api.Guess {
			return api.Guess{Value: guess.Value, ExactCount: guess.ExactCount, MisplacedCount: guess.MisplacedCount}
		}),
	}
}
