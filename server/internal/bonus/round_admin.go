package bonus

import (
	"cmp"
	"context"
	"crypto/rand"
	"fmt"
	"math/big"
	"time"

	"github.com/google/uuid"

	"nightjar/api"
	"nightjar/internal/apperror"
	"nightjar/internal/database"
	"nightjar/internal/database/sqlc"
	"nightjar/internal/pagination"
)

const (
	possibleCodeCount    = 10_000
	minimumRoundDuration = time.Second
	// scheduleLockName serializes schedule changes, because concurrent writes that violate an
	// exclusion constraint can deadlock.
	scheduleLockName = "code-round-schedule"
)

var errRoundHasGuesses = apperror.NewConflict(api.ErrorCodeRoundHasGuesses,
	"a round with guesses cannot be deleted, postponed or given another secretCode; end it instead")

var roundConstraintErrors = database.ConstraintErrors{
	"code_rounds_no_overlap": apperror.NewConflict(api.ErrorCodeRoundOverlap, "startsAt to endsAt overlaps another round"),
	"guesses_round_exists":   errRoundHasGuesses,
}

type adminRoundRow = sqlc.ListAdminCodeRoundsRow

// ListRounds returns one page of all rounds, latest start first.
func (s *Service) ListRounds(ctx context.Context, encodedCursor *string) (api.AdminCodeRoundPage, error) {
	cursor, err := pagination.ParseCursor(encodedCursor, pagination.DescendingStart)
	if err != nil {
		return api.AdminCodeRoundPage{}, err
	}
	rows, err := s.db.ListAdminCodeRounds(ctx, sqlc.ListAdminCodeRoundsParams{
		BeforeTime: cursor.Time(), BeforeID: cursor.ID, RowLimit: pagination.QueryLimit,
	})
	if err != nil {
		return api.AdminCodeRoundPage{}, fmt.Errorf("list rounds: %w", err)
	}
	rows, nextCursor := pagination.SplitPage(rows, func(row adminRoundRow) pagination.Cursor {
		return pagination.NewTimeCursor(row.CodeRound.StartsAt, row.CodeRound.ID)
	})
	return api.AdminCodeRoundPage{Items: database.MapRows(rows, s.convertAdminRound), NextCursor: nextCursor}, nil
}

// CreateRound schedules a round, and draws its code unless input sets one.
func (s *Service) CreateRound(ctx context.Context, input api.CodeRoundInput) (api.AdminCodeRound, error) {
	if err := validatePeriod(input); err != nil {
		return api.AdminCodeRound{}, err
	}
	if !input.EndsAt.After(s.clock.Now()) {
		return api.AdminCodeRound{}, apperror.NewInvalidField("endsAt", "must be in the future")
	}
	randomCode, err := generateSecretCode()
	if err != nil {
		return api.AdminCodeRound{}, err
	}
	return s.changeSchedule(ctx, func(tx *database.Tx) (adminRoundRow, error) {
		round, err := tx.InsertCodeRound(ctx, sqlc.InsertCodeRoundParams{
			ID:         database.NewID(),
			SecretCode: *cmp.Or(input.SecretCode, &randomCode),
			PrizeCoins: input.PrizeCoins,
			StartsAt:   input.StartsAt,
			EndsAt:     input.EndsAt,
		})
		return adminRoundRow{CodeRound: round}, err
	})
}

// UpdateRound edits a round that has not closed, unless it has changed since version.
func (s *Service) UpdateRound(ctx context.Context, roundID uuid.UUID, version int, input api.CodeRoundInput) (api.AdminCodeRound, error) {
	if err := validatePeriod(input); err != nil {
		return api.AdminCodeRound{}, err
	}
	return s.changeSchedule(ctx, func(tx *database.Tx) (adminRoundRow, error) {
		current, err := s.lockEditableRound(ctx, tx, roundID, version)
		if err != nil {
			return adminRoundRow{}, err
		}
		counts, err := tx.CountRoundGuesses(ctx, roundID)
		if err != nil {
			return adminRoundRow{}, fmt.Errorf("count guesses of round %s: %w", roundID, err)
		}
		// Even the unchanged code is refused, since accepting it would reveal it.
		if counts.GuessCount > 0 && (input.SecretCode != nil || input.StartsAt.After(s.clock.Now())) {
			return adminRoundRow{}, errRoundHasGuesses
		}
		round, err := tx.UpdateCodeRound(ctx, sqlc.UpdateCodeRoundParams{
			ID:         roundID,
			SecretCode: *cmp.Or(input.SecretCode, &current.SecretCode),
			PrizeCoins: input.PrizeCoins,
			StartsAt:   input.StartsAt,
			EndsAt:     input.EndsAt,
		})
		return adminRoundRow{CodeRound: round, GuessCount: counts.GuessCount, PlayerCount: counts.PlayerCount}, err
	})
}

// DeleteRound deletes a round without guesses.
func (s *Service) DeleteRound(ctx context.Context, roundID uuid.UUID) error {
	return s.db.RunInTransaction(ctx, func(tx *database.Tx) error {
		tx.PublishAfterCommit(database.Change{Topic: database.TopicRound})
		_, err := tx.DeleteCodeRound(ctx, roundID)
		return database.TranslateNoRows(roundConstraintErrors.Translate(err), "round")
	})
}

// changeSchedule runs writeRound under the schedule's lock, and announces the change.
func (s *Service) changeSchedule(ctx context.Context, writeRound func(tx *database.Tx) (adminRoundRow, error)) (api.AdminCodeRound, error) {
	return database.QueryInTransaction(ctx, s.db, func(tx *database.Tx) (api.AdminCodeRound, error) {
		if err := tx.Pipelined.AcquireExclusiveLock(ctx, scheduleLockName); err != nil {
			return api.AdminCodeRound{}, err
		}
		row, err := writeRound(tx)
		if err != nil {
			return api.AdminCodeRound{}, roundConstraintErrors.Translate(err)
		}
		tx.PublishAfterCommit(database.Change{Topic: database.TopicRound})
		return s.convertAdminRound(row), nil
	})
}

func (s *Service) lockEditableRound(ctx context.Context, tx *database.Tx, roundID uuid.UUID, version int) (sqlc.CodeRound, error) {
	round, err := tx.LockCodeRound(ctx, roundID)
	if err != nil {
		return round, database.TranslateNoRows(err, "round")
	}
	if isRoundClosed(round, s.clock.Now()) {
		return round, errRoundClosed
	}
	return round, apperror.RequireVersion(version, round.Version)
}

func (s *Service) convertAdminRound(row adminRoundRow) api.AdminCodeRound {
	round := row.CodeRound
	return api.AdminCodeRound{
		ID:          round.ID,
		Version:     round.Version,
		Status:      getRoundStatus(round, s.clock.Now()),
		PrizeCoins:  round.PrizeCoins,
		StartsAt:    round.StartsAt,
		EndsAt:      round.EndsAt,
		GuessCount:  row.GuessCount,
		PlayerCount: row.PlayerCount,
		WinnerName:  row.WinnerName,
		CrackedAt:   round.CrackedAt,
	}
}

func validatePeriod(input api.CodeRoundInput) error {
	if input.EndsAt.Sub(input.StartsAt) < minimumRoundDuration {
		return apperror.NewInvalidField("endsAt", "must be after startsAt")
	}
	return nil
}

func generateSecretCode() (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(possibleCodeCount))
	if err != nil {
		return "", fmt.Errorf("generate secret code: %w", err)
	}
	return fmt.Sprintf("%0*d", codeLength, number.Int64()), nil
}
