package wallet

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	"nightjar/api"
	"nightjar/internal/apperror"
	"nightjar/internal/audit"
	"nightjar/internal/auth"
	"nightjar/internal/database"
	"nightjar/internal/database/sqlc"
	"nightjar/internal/idempotency"
	"nightjar/internal/notification"
)

const cashierReversalWindow = 30 * time.Minute

var (
	errNotReversible         = apperror.NewConflict(api.ErrorCodeNotReversible, "only a charge or a top-up made by staff can be reversed")
	errAlreadyReversed       = apperror.NewConflict(api.ErrorCodeAlreadyReversed, "the transaction has already been reversed")
	errReversalWindowExpired = apperror.NewConflict(api.ErrorCodeReversalWindowExpired, "after 30 minutes only an admin can reverse a transaction")
	errCoinsAlreadySpent     = apperror.NewConflict(api.ErrorCodeCoinsAlreadySpent, "the earned coins are spent, so only an admin can reverse the charge")
)

// reversalCandidate holds everything that decides whether a transaction can be reversed.
type reversalCandidate struct {
	original   sqlc.WalletTransaction
	guest      account
	isReversed bool
}

// ReverseTransaction undoes a charge or a top-up at the venue and with the tender of the original.
func (s *Service) ReverseTransaction(ctx context.Context, actor auth.Actor, request idempotency.Request, transactionID uuid.UUID, input api.ReversalInput) (api.CashierReceipt, error) {
	reason := strings.TrimSpace(input.Reason)
	if reason == "" {
		return api.CashierReceipt{}, apperror.NewInvalidField("reason", "must not be blank")
	}
	return s.executeCashierOperation(ctx, request, func(tx *database.Tx) (api.CashierReceipt, error) {
		candidate, err := lockReversalCandidate(ctx, tx, transactionID)
		if err != nil {
			return api.CashierReceipt{}, err
		}
		if err := candidate.checkReversible(actor, request.ReceivedAt); err != nil {
			return api.CashierReceipt{}, err
		}
		original := candidate.original
		receipt, err := s.appendCashierEntry(ctx, tx, actor.ID, candidate.guest, Entry{
			Type:                  sqlc.WalletTransactionTypeReversal,
			AmountCents:           -original.AmountCents,
			CoinsDelta:            -min(original.CoinsDelta, candidate.guest.CoinBalance),
			VenueID:               original.VenueID,
			Tender:                original.Tender,
			ReversedTransactionID: &original.ID,
			Description:           reason,
		})
		if err != nil {
			return api.CashierReceipt{}, err
		}
		return receipt, audit.Record(ctx, tx, audit.Entry{
			ActorID:       &actor.ID,
			Action:        audit.ActionTransactionReversed,
			SubjectUserID: &original.UserID,
			Detail:        describeReversal(original, reason),
			CreatedAt:     receipt.CreatedAt,
		})
	})
}

func lockReversalCandidate(ctx context.Context, tx *database.Tx, transactionID uuid.UUID) (reversalCandidate, error) {
	original, err := tx.GetWalletTransaction(ctx, transactionID)
	if err != nil {
		return reversalCandidate{}, database.TranslateNoRows(err, "transaction")
	}
	guest, err := lockAccount(ctx, tx, original.UserID)
	if err != nil {
		return reversalCandidate{}, err
	}
	isReversed, err := tx.IsWalletTransactionReversed(ctx, transactionID)
	if err != nil {
		return reversalCandidate{}, fmt.Errorf("read reversal of transaction %s: %w", transactionID, err)
	}
	return reversalCandidate{original: original, guest: guest, isReversed: isReversed}, nil
}

// checkReversible returns the refusal that actor gets for reversing the transaction at now, if any.
func (c reversalCandidate) checkReversible(actor auth.Actor, now time.Time) error {
	original, isAdmin := c.original, actor.Role == api.RoleAdmin
	if !isAdmin && (original.StaffID == nil || *original.StaffID != actor.ID) {
		return apperror.NewNotFound("transaction")
	}
	if err := c.guest.checkStaffAccess(actor.ID); err != nil {
		return err
	}
	switch {
	case !isCashierChargeOrTopUp(original):
		return errNotReversible
	case c.isReversed:
		return errAlreadyReversed
	case original.AmountCents > c.guest.BalanceCents:
		return errInsufficientBalance
	case !isAdmin && now.Sub(original.CreatedAt) > cashierReversalWindow:
		return errReversalWindowExpired
	case !isAdmin && original.CoinsDelta > c.guest.CoinBalance:
		return errCoinsAlreadySpent
	default:
		return nil
	}
}

func isCashierChargeOrTopUp(transaction sqlc.WalletTransaction) bool {
	return transaction.StaffID != nil && transaction.OrderID == nil &&
		(transaction.Type == sqlc.WalletTransactionTypePayment || transaction.Type == sqlc.WalletTransactionTypeTopup)
}

func describeReversal(original sqlc.WalletTransaction, reason string) string {
	if original.Type == sqlc.WalletTransactionTypeTopup {
		return fmt.Sprintf("Top-up of %s: %s", notification.FormatCents(original.AmountCents), reason)
	}
	return fmt.Sprintf("Charge of %s: %s", notification.FormatCents(-original.AmountCents), reason)
}
