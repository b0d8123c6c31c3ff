package user

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"nightjar/api"
	"nightjar/internal/apperror"
	"nightjar/internal/auth"
	"nightjar/internal/database"
	"nightjar/internal/database/sqlc"
	"nightjar/internal/wallet"
)

var errWalletInUse = apperror.NewConflict(api.ErrorCodeBalanceNotForfeited, "a payment is changing the balance; read it again")

// GetDeletion returns what blocks the deletion of an account, and what it would forfeit.
func (s *Service) GetDeletion(ctx context.Context, userID uuid.UUID) (api.AccountDeletion, error) {
	return s.describeDeletion(ctx, s.db.Queries, userID)
}

// DeleteAccount anonymizes the actor's account and keeps its ledger. forfeitCents must equal the
// balance, so money that arrived after the user's confirmation is never lost.
func (s *Service) DeleteAccount(ctx context.Context, actor auth.Actor, forfeitCents *int) error {
	return s.db.RunInTransaction(ctx, func(tx *database.Tx) error {
		if err := lockRoles(ctx, tx); err != nil {
			return err
		}
		// Other transactions lock these rows before the user's, so this comes first. A refusal undoes it.
		if err := s.removeReferences(ctx, tx, actor); err != nil {
			return err
		}
		account, err := lockUserAndWallet(ctx, tx, actor.ID)
		if err != nil {
			return err
		}
		deletion, err := s.describeDeletion(ctx, tx.Queries, actor.ID)
		if err != nil {
			return err
		}
		if err := requireDeletable(deletion, forfeitCents); err != nil {
			return err
		}
		if err := s.closeWallet(ctx, tx, actor.ID, deletion); err != nil {
			return err
		}
		return s.anonymizeAccount(ctx, tx, account)
	})
}

// lockUserAndWallet keeps new orders, tickets and payments out until tx ends. It refuses rather than
// waits for the wallet, whose holder may in turn be waiting for the user's row.
func lockUserAndWallet(ctx context.Context, tx *database.Tx, userID uuid.UUID) (sqlc.User, error) {
	account, err := tx.LockUserForDeletion(ctx, userID)
	if err != nil {
		return account, fmt.Errorf("lock user %s: %w", userID, database.TranslateNoRows(err, "user"))
	}
	_, err = tx.TryLockWallet(ctx, userID)
	if database.IsNoRows(err) {
		return account, errWalletInUse
	}
	return account, err
}

func (s *Service) describeDeletion(ctx context.Context, queries *sqlc.Queries, userID uuid.UUID) (api.AccountDeletion, error) {
	row, err := queries.GetUserWithWallet(ctx, userID)
	if err != nil {
		return api.AccountDeletion{}, fmt.Errorf("read user %s: %w", userID, database.TranslateNoRows(err, "user"))
	}
	state, err := queries.GetDeletionBlockers(ctx, sqlc.GetDeletionBlockersParams{UserID: userID, Now: s.clock.Now()})
	if err != nil {
		return api.AccountDeletion{}, fmt.Errorf("read deletion blockers of user %s: %w", userID, err)
	}
	isLastAdmin, err := checkLastAdmin(ctx, queries, row.User)
	if err != nil {
		return api.AccountDeletion{}, err
	}
	blockers := []api.DeletionBlocker{}
	addBlockerIf := func(applies bool, blocker api.DeletionBlocker) {
		if applies {
			blockers = append(blockers, blocker)
		}
	}
	addBlockerIf(state.HasUpcomingTicket, api.DeletionBlockerUpcomingTicket)
	addBlockerIf(state.HasOpenBooking, api.DeletionBlockerOpenBooking)
	addBlockerIf(state.HasUpcomingPurchase, api.DeletionBlockerUpcomingPurchase)
	addBlockerIf(state.HasPendingPayment, api.DeletionBlockerPendingPayment)
	addBlockerIf(row.Wallet.ShortfallCents > 0, api.DeletionBlockerWalletShortfall)
	addBlockerIf(isLastAdmin, api.DeletionBlockerLastAdmin)
	return api.AccountDeletion{Blockers: blockers, BalanceCents: row.Wallet.BalanceCents, CoinBalance: row.Wallet.CoinBalance}, nil
}

func requireDeletable(deletion api.AccountDeletion, forfeitCents *int) error {
	if len(deletion.Blockers) > 0 {
		return apperror.NewConflict(api.ErrorCodeDeletionBlocked, fmt.Sprintf("the deletion is blocked by %v", deletion.Blockers))
	}
	if forfeitCents == nil {
		forfeitCents = new(0)
	}
	if *forfeitCents != deletion.BalanceCents {
		return apperror.NewConflict(api.ErrorCodeBalanceNotForfeited,
			fmt.Sprintf("forfeitCents is %d, but the balance is %d", *forfeitCents, deletion.BalanceCents))
	}
	return nil
}

// closeWallet records the forfeit, and revokes the pay codes so that no cashier can top the wallet up.
func (s *Service) closeWallet(ctx context.Context, tx *database.Tx, userID uuid.UUID, deletion api.AccountDeletion) error {
	if deletion.BalanceCents > 0 || deletion.CoinBalance > 0 {
		_, err := wallet.AppendEntry(ctx, tx, wallet.Entry{
			UserID:      userID,
			Type:        sqlc.WalletTransactionTypeForfeit,
			AmountCents: -deletion.BalanceCents,
			CoinsDelta:  -deletion.CoinBalance,
			CreatedAt:   s.clock.Now(),
		})
		if err != nil {
			return err
		}
	}
	return tx.Pipelined.IncrementPayCodeCounter(ctx, userID)
}
