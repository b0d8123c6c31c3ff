package main

import (
	"context"
	"fmt"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"nightjar/api"
	"nightjar/internal/database"
	"nightjar/internal/database/sqlc"
	"nightjar/internal/mail"
	"nightjar/internal/wallet"
)

// userInput describes an account. An omitted profile field keeps its value, and a new account gets
// an adult's complete profile. The two balances are added to the wallet.
type userInput struct {
	Email        string   `json:"email"`
	Role         api.Role `json:"role"         binding:"oneof=guest door cashier admin"`
	DisplayName  string   `json:"displayName"  binding:"max=60"`
	BirthDate    string   `json:"birthDate"    binding:"omitempty,datetime=2006-01-02"`
	BalanceCents int      `json:"balanceCents" binding:"min=0,max=100000000"`
	CoinBalance  int      `json:"coinBalance"  binding:"min=0,max=100000000"`
}

type userSession struct {
	Token string   `json:"token"`
	User  api.User `json:"user"`
}

func (r devRoutes) createUser(c *gin.Context) {
	var input userInput
	err := c.ShouldBindJSON(&input)
	if err == nil {
		input.Email, err = mail.NormalizeAddress("email", input.Email)
	}
	if err != nil {
		abortWithInvalidInput(c, err)
		return
	}
	session, err := r.createSession(c.Request.Context(), input)
	if err != nil {
		abortWithFault(c, err)
		return
	}
	c.JSON(http.StatusOK, session)
}

func (r devRoutes) createSession(ctx context.Context, input userInput) (session userSession, err error) {
	userID, err := r.instance.DB.UpsertUser(ctx, sqlc.UpsertUserParams{ID: database.NewID(), Email: input.Email, CreatedAt: r.clock.Now()})
	if err != nil {
		return session, fmt.Errorf("create user: %w", err)
	}
	_, err = r.pool.Exec(ctx, `UPDATE users SET role = $2,
			display_name = coalesce(nullif($3, ''), nullif(display_name, ''), 'Alex Morgan'),
			birth_date = coalesce(nullif($4, '')::date, birth_date, '1998-05-17')
		WHERE id = $1`, userID, string(input.Role), input.DisplayName, input.BirthDate)
	if err != nil {
		return session, fmt.Errorf("set profile of user %s: %w", userID, err)
	}
	if err := r.creditWallet(ctx, userID, input); err != nil {
		return session, err
	}
	if session.User, err = r.instance.Services.Users.GetUser(ctx, userID); err != nil {
		return session, err
	}
	session.Token, err = r.instance.Services.Auth.CreateSession(ctx, r.instance.DB.Queries, userID)
	return session, err
}

func (r devRoutes) creditWallet(ctx context.Context, userID uuid.UUID, input userInput) error {
	return r.instance.DB.RunInTransaction(ctx, func(tx *database.Tx) (err error) {
		if input.BalanceCents > 0 {
			_, err = wallet.AppendEntry(ctx, tx, wallet.Entry{
				UserID: userID, Type: sqlc.WalletTransactionTypeTopup, AmountCents: input.BalanceCents, Tender: new(sqlc.TenderCash), CreatedAt: r.clock.Now(),
			})
		}
		if err == nil && input.CoinBalance > 0 {
			_, err = wallet.AppendEntry(ctx, tx, wallet.Entry{
				UserID: userID, Type: sqlc.WalletTransactionTypePrize, CoinsDelta: input.CoinBalance, CreatedAt: r.clock.Now(),
			})
		}
		return err
	})
}
