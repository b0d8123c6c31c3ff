package user

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"nightjar/api"
	"nightjar/internal/audit"
	"nightjar/internal/auth"
	"nightjar/internal/database"
	"nightjar/internal/database/sqlc"
	"nightjar/internal/pagination"
)

// ListUsers returns one page of the accounts that match the filters, newest first.
func (s *Service) ListUsers(ctx context.Context, params api.ListUsersParams) (api.AdminUserPage, error) {
	cursor, err := pagination.ParseCursor(params.Cursor, pagination.DescendingStart)
	if err != nil {
		return api.AdminUserPage{}, err
	}
	pattern := "%"
	if params.Search != nil {
		pattern = database.FormatSubstringPattern(*params.Search)
	}
	rows, err := database.QueryInTransaction(ctx, s.db, func(tx *database.Tx) ([]sqlc.SearchUsersWithWalletsRow, error) {
		// The best index depends on the filters, so a cached generic plan would scan every user.
		if err := tx.Pipelined.ForceCustomPlans(ctx); err != nil {
			return nil, err
		}
		return tx.SearchUsersWithWallets(ctx, sqlc.SearchUsersWithWalletsParams{
			Pattern:    pattern,
			Role:       (*sqlc.UserRole)(params.Role),
			CursorTime: cursor.Time(),
			CursorID:   cursor.ID,
			RowLimit:   pagination.QueryLimit,
		})
	})
	if err != nil {
		return api.AdminUserPage{}, fmt.Errorf("search users: %w", err)
	}
	users := database.MapRows(rows, func(row sqlc.SearchUsersWithWalletsRow) api.AdminUser { return convertAdminUser(row.User, row.Wallet) })
	items, nextCursor := pagination.SplitPage(users, func(user api.AdminUser) pagination.Cursor {
		return pagination.NewTimeCursor(user.CreatedAt, user.ID)
	})
	return api.AdminUserPage{Items: items, NextCursor: nextCursor}, nil
}

// GetAdminUser returns an account with its balances.
func (s *Service) GetAdminUser(ctx context.Context, userID uuid.UUID) (api.AdminUser, error) {
	return getAdminUser(ctx, s.db.Queries, userID)
}

// CorrectBirthDate replaces a date of birth on behalf of the admin adminID.
func (s *Service) CorrectBirthDate(ctx context.Context, adminID, userID uuid.UUID, birthDate time.Time) (api.AdminUser, error) {
	if err := s.validateBirthDate(birthDate); err != nil {
		return api.AdminUser{}, err
	}
	return database.QueryInTransaction(ctx, s.db, func(tx *database.Tx) (api.AdminUser, error) {
		account, err := lockUser(ctx, tx, userID)
		if err != nil {
			return api.AdminUser{}, err
		}
		if account.BirthDate == nil || !account.BirthDate.Equal(birthDate) {
			if err := s.replaceBirthDate(ctx, tx, adminID, account, birthDate); err != nil {
				return api.AdminUser{}, err
			}
		}
		return getAdminUser(ctx, tx.Queries, userID)
	})
}

// ListAuditEntries returns one page of the log of corrections.
func (s *Service) ListAuditEntries(ctx context.Context, cursor *string) (api.AuditEntryPage, error) {
	return audit.ListEntries(ctx, s.db.Queries, cursor)
}

func (s *Service) replaceBirthDate(ctx context.Context, tx *database.Tx, adminID uuid.UUID, account sqlc.User, birthDate time.Time) error {
	_, err := tx.UpdateUserProfile(ctx, sqlc.UpdateUserProfileParams{ID: account.ID, DisplayName: account.DisplayName, BirthDate: &birthDate})
	if err != nil {
		return fmt.Errorf("correct birthDate of user %s: %w", account.ID, err)
	}
	detail := "Set to " + birthDate.Format(time.DateOnly)
	if account.BirthDate != nil {
		detail = fmt.Sprintf("From %s to %s", account.BirthDate.Format(time.DateOnly), birthDate.Format(time.DateOnly))
	}
	return audit.Record(ctx, tx, audit.Entry{
		ActorID: &adminID, Action: audit.ActionBirthDateCorrected, SubjectUserID: &account.ID, Detail: detail, CreatedAt: s.clock.Now(),
	})
}

func getAdminUser(ctx context.Context, queries *sqlc.Queries, userID uuid.UUID) (api.AdminUser, error) {
	row, err := queries.GetUserWithWallet(ctx, userID)
	if err != nil {
		return api.AdminUser{}, fmt.Errorf("read user %s: %w", userID, database.TranslateNoRows(err, "user"))
	}
	return convertAdminUser(row.User, row.Wallet), nil
}

func convertAdminUser(account sqlc.User, wallet sqlc.Wallet) api.AdminUser {
	return api.AdminUser{
		ID:             account.ID,
		Email:          account.Email,
		DisplayName:    account.DisplayName,
		BirthDate:      auth.DescribeUser(account).BirthDate,
		Role:           api.Role(account.Role),
		CreatedAt:      account.CreatedAt,
		BalanceCents:   wallet.BalanceCents,
		CoinBalance:    wallet.CoinBalance,
		ShortfallCents: wallet.ShortfallCents,
	}
}
