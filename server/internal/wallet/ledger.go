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

// AppendEntry locks a wallet, changes it, records the entry with the resulting balances and returns
// the new transaction's ID. A refusal aborts tx.
func AppendEntry(ctx context.Context, tx *database.Tx, entry Entry) (uuid.UUID, error) {
	transactionID, rowCount, err := writeEntry(ctx, tx, tx.Queries, entry)
	if err != nil {
		return uuid.Nil, fmt.Errorf("append %s to wallet %s: %w", entry.Type, entry.UserID, ledgerConstraintErrors.Translate(err))
	}
	if rowCount == 0 {
		return uuid.Nil, errBlocked
	}
	return transactionID, nil
}

// queueEntry is AppendEntry for a wallet that tx has locked, and needs no round trip of its own. The
// transaction's error needs ledgerConstraintErrors.
func queueEntry(ctx context.Context, tx *database.Tx, lockedWallet sqlc.Wallet, entry Entry) (uuid.UUID, error) {
	switch {
	case entry.isPurchase() && lockedWallet.ShortfallCents > 0:
		return uuid.Nil, errBlocked
	case lockedWallet.BalanceCents+entry.AmountCents < 0:
		return uuid.Nil, errInsufficientBalance
	}
	transactionID, _, err := writeEntry(ctx, tx, tx.Pipelined, entry)
	return transactionID, err
}

// writeEntry is the only writer of balances.
func writeEntry(ctx context.Context, tx *database.Tx, queries *sqlc.Queries, entry Entry) (transactionID uuid.UUID, rowCount int64, err error) {
	tx.PublishAfterCommit(database.Change{Topic: database.TopicWallet, UserID: entry.UserID})
	transactionID = database.NewID()
	rowCount, err = queries.AppendWalletTransaction(ctx, sqlc.AppendWalletTransactionParams{
		ID:                    transactionID,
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
		IsPurchase:            entry.isPurchase(),
	})
	return transactionID, rowCount, err
}

func (e Entry) isPurchase() bool {
	return e.Type == sqlc.WalletTransactionTypePayment || e.Type == sqlc.WalletTransactionTypeCoinRedeem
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
