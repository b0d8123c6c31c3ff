package auth

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"nightjar/api"
	"nightjar/internal/database"
	"nightjar/internal/database/sqlc"
)

// FindOrCreateUser returns the account of a normalized address, and creates it when there is none.
func FindOrCreateUser(ctx context.Context, tx *database.Tx, email string, now time.Time) (api.User, error) {
	userID, err := tx.UpsertUser(ctx, sqlc.UpsertUserParams{ID: database.NewID(), Email: email, CreatedAt: now})
	if err != nil {
		return api.User{}, fmt.Errorf("upsert user: %w", err)
	}
	return GetUser(ctx, tx.Queries, userID)
}

// GetUser returns an account that is not deleted.
func GetUser(ctx context.Context, queries *sqlc.Queries, userID uuid.UUID) (api.User, error) {
	account, err := queries.GetUser(ctx, userID)
	if err != nil {
		return api.User{}, fmt.Errorf("read user %s: %w", userID, database.TranslateNoRows(err, "user"))
	}
	return DescribeUser(account), nil
}

// DescribeUser converts an account to its API type.
func DescribeUser(account sqlc.User) api.User {
	user := api.User{
		ID:          account.ID,
		Email:       account.Email,
		DisplayName: account.DisplayName,
		Role:        api.Role(account.Role),
		CreatedAt:   account.CreatedAt,
	}
	if account.BirthDate != nil {
		user.BirthDate = &types.Date{Time: *account.BirthDate}
	}
	return user
}
