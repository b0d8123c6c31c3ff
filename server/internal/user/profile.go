package user

import (
	"context"
	"fmt"
	"strings"
	"time"
	"unicode"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"nightjar/api"
	"nightjar/internal/apperror"
	"nightjar/internal/auth"
	"nightjar/internal/database"
	"nightjar/internal/database/sqlc"
)

const earliestBirthYear = 1900

var errBirthDateLocked = apperror.NewConflict(api.ErrorCodeBirthDateLocked, "birthDate is already set; only an admin can correct it")

// GetUser returns an account that is not deleted.
func (s *Service) GetUser(ctx context.Context, userID uuid.UUID) (api.User, error) {
	return auth.GetUser(ctx, s.db.Queries, userID)
}

// UpdateProfile sets the display name, and the date of birth if the account has none yet.
func (s *Service) UpdateProfile(ctx context.Context, userID uuid.UUID, input api.ProfileInput) (api.User, error) {
	displayName, err := normalizeDisplayName(input.DisplayName)
	if err != nil {
		return api.User{}, err
	}
	return database.QueryInTransaction(ctx, s.db, func(tx *database.Tx) (api.User, error) {
		account, err := lockUser(ctx, tx, userID)
		if err != nil {
			return api.User{}, err
		}
		birthDate, err := s.selectBirthDate(account.BirthDate, input.BirthDate)
		if err != nil {
			return api.User{}, err
		}
		account, err = tx.UpdateUserProfile(ctx, sqlc.UpdateUserProfileParams{ID: userID, DisplayName: displayName, BirthDate: birthDate})
		if err != nil {
			return api.User{}, fmt.Errorf("update profile of user %s: %w", userID, err)
		}
		return auth.DescribeUser(account), nil
	})
}

func (s *Service) selectBirthDate(storedDate *time.Time, submittedDate *types.Date) (*time.Time, error) {
	switch {
	case submittedDate == nil:
		return storedDate, nil
	case storedDate == nil:
		return &submittedDate.Time, s.validateBirthDate(submittedDate.Time)
	case !storedDate.Equal(submittedDate.Time):
		return nil, errBirthDateLocked
	}
	return storedDate, nil
}

func (s *Service) validateBirthDate(birthDate time.Time) error {
	if birthDate.Year() < earliestBirthYear || birthDate.After(s.clock.Now()) {
		return apperror.NewInvalidField("birthDate", fmt.Sprintf("expected a date between %d and today", earliestBirthYear))
	}
	return nil
}

// normalizeDisplayName returns the name on one line, as door staff and other guests will see it.
func normalizeDisplayName(input string) (string, error) {
	name := strings.Join(strings.Fields(input), " ")
	if !strings.ContainsFunc(name, unicode.IsGraphic) || strings.ContainsFunc(name, unicode.IsControl) {
		return "", apperror.NewInvalidField("displayName", "expected visible text without control characters")
	}
	return name, nil
}

func lockUser(ctx context.Context, tx *database.Tx, userID uuid.UUID) (sqlc.User, error) {
	account, err := tx.LockActiveUser(ctx, userID)
	if err != nil {
		return account, fmt.Errorf("lock user %s: %w", userID, database.TranslateNoRows(err, "user"))
	}
	return account, nil
}
