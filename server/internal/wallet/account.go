package wallet

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"nightjar/api"
	"nightjar/internal/apperror"
	"nightjar/internal/database"
	"nightjar/internal/database/sqlc"
)

// ErrClosed refuses an operation on what a deleted account held.
var ErrClosed = apperror.NewConflict(api.ErrorCodeWalletClosed, "the wallet belongs to a deleted account")

var (
	errOwnWallet = apperror.NewConflict(api.ErrorCodeOwnWallet, "staff cannot operate on their own wallet")
	errEmpty     = apperror.NewConflict(api.ErrorCodeWalletEmpty, "the wallet's balance is 0")
)

// account is a wallet together with what staff operations need to know about its owner.
type account struct {
	sqlc.Wallet
	displayName string
	isDeleted   bool
}

// RequireOpen locks a wallet, and refuses it when its account is deleted: nobody could spend a credit.
func RequireOpen(ctx context.Context, tx *database.Tx, userID uuid.UUID) error {
	owner, err := lockAccount(ctx, tx, userID)
	if err == nil && owner.isDeleted {
		return ErrClosed
	}
	return err
}

// lockAccount locks a wallet and then reads it, in one round trip. A single locking query would
// return the owner as they were before it waited for the lock, and miss a concurrent deletion.
func lockAccount(ctx context.Context, tx *database.Tx, userID uuid.UUID) (account, error) {
	if err := tx.Pipelined.AcquireWalletLock(ctx, userID); err != nil {
		return account{}, err
	}
	row, err := tx.GetWalletWithOwner(ctx, userID)
	if err != nil {
		return account{}, fmt.Errorf("lock wallet %s: %w", userID, err)
	}
	return account{Wallet: row.Wallet, displayName: row.DisplayName, isDeleted: row.DeletedAt != nil}, nil
}

func (a account) checkStaffAccess(staffID uuid.UUID) error {
	switch {
	case a.isDeleted:
		return ErrClosed
	case a.UserID == staffID:
		return errOwnWallet
	default:
		return nil
	}
}
