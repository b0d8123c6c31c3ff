package wallet

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"nightjar/api"
	"nightjar/internal/apperror"
	"nightjar/internal/database"
	"nightjar/internal/database/sqlc"
)

var (
	errInsufficientBalance = apperror.NewConflict(api.ErrorCodeInsufficientBalance, "Insufficient balance")
	errBlocked             = apperror.NewConflict(api.ErrorCodeWalletBlocked, "the wallet is blocked until its shortfall is settled")
)

var ledgerConstraintErrors = database.ConstraintErrors{
	"wallets_balance_not_negative":     errInsufficientBalance,
	"wallets_coins_not_negative":       apperror.NewConflict(api.ErrorCodeInsufficientCoins, "Insufficient coins"),
	"wallet_transactions_venue_exists": apperror.NewNotFound("venue"),
}

// Entry is one change of a wallet. AmountCents and CoinsDelta are negative for a debit.
type Entry struct {
	UserID                uuid.UUID
	Type                  sqlc.WalletTransactionType
	AmountCents           int
	CoinsDelta            int
	VenueID               *uuid.UUID
	StaffID               *uuid.UUID
	OrderID               *uuid.UUID
	Tender                *sqlc.Tender
	ReversedTransactionID *uuid.UUID
	// Description names the event or reward, or gives the reason for a reversal.
	Description string
	CreatedAt   time.Time
	// usesPayCode increments the counter, which invalidates the pay code that authorized the entry.
	usesPayCode bool
}

// AppendEntry is the only writer of balances. It locks the wallet, changes it and records the
// entry with the resulting balances. A refusal aborts tx.
func AppendEntry(ctx context.Context, tx *database.Tx, entry Entry) (sqlc.WalletTransaction, error) {
	transaction, err := tx.AppendWalletTransaction(ctx, sqlc.AppendWalletTransactionParams{
		ID:                    database.NewID(),
		UserID:                entry.UserID,
		Type:                  entry.Type,
		AmountCents:           entry.AmountCents,
		CoinsDelta:            entry.CoinsDelta,
		VenueID:               entry.VenueID,
		StaffID:               entry.StaffID,
		OrderID:               entry.OrderID,
		Tender:                entry.Tender,
		ReversedTransactionID: entry.ReversedTransactionID,
		Description:           entry.Description,
		CreatedAt:             entry.CreatedAt,
		UsesPayCode:           entry.usesPayCode,
		IsPurchase:            entry.Type == sqlc.WalletTransactionTypePayment || entry.Type == sqlc.WalletTransactionTypeCoinRedeem,
	})
	if database.IsNoRows(err) {
		return transaction, errBlocked
	}
	if err != nil {
		return transaction, fmt.Errorf("append %s to wallet %s: %w", entry.Type, entry.UserID, ledgerConstraintErrors.Translate(err))
	}
	tx.PublishAfterCommit(database.Change{Topic: database.TopicWallet, UserID: entry.UserID})
	return transaction, nil
}

// ChargeBack takes back wallet credit that a store has refunded, and returns the part that the
// balance did not cover. That shortfall blocks the wallet.
func ChargeBack(ctx context.Context, tx *database.Tx, userID, orderID uuid.UUID, amountCents int, now time.Time) (shortfallCents int, err error) {
	wallet, err := tx.LockWallet(ctx, userID)
	if err != nil {
		return 0, fmt.Errorf("lock wallet %s: %w", userID, err)
	}
	coveredCents := min(amountCents, wallet.BalanceCents)
	_, err = AppendEntry(ctx, tx, Entry{
		UserID:      userID,
		Type:        sqlc.WalletTransactionTypeChargeback,
		AmountCents: -coveredCents,
		OrderID:     &orderID,
		CreatedAt:   now,
	})
	if err != nil {
		return 0, err
	}
	shortfallCents = amountCents - coveredCents
	return shortfallCents, tx.AddWalletShortfall(ctx, sqlc.AddWalletShortfallParams{UserID: userID, AmountCents: shortfallCents})
}
