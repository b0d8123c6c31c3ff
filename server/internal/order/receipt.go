package order

import (
	"context"
	"crypto/sha256"
	"errors"
	"fmt"
	"log/slog"

	"github.com/google/uuid"

	"nightjar/api"
	"nightjar/internal/apperror"
	"nightjar/internal/database"
	"nightjar/internal/database/sqlc"
	"nightjar/internal/payment"
)

var (
	errReceiptInvalid   = apperror.New(apperror.KindInvalid, api.ErrorCodeReceiptInvalid, "the receipt did not pass verification")
	errOrderMismatch    = apperror.NewConflict(api.ErrorCodeReceiptOrderMismatch, "the receipt belongs to another order")
	errPurchasePending  = apperror.NewConflict(api.ErrorCodePurchasePending, "the store has not completed the purchase")
	errStoreUnreachable = apperror.New(apperror.KindUnavailable, api.ErrorCodeStoreUnreachable, "the store could not be reached")

	receiptConstraintErrors = database.ConstraintErrors{"store_transactions_used_once": errOrderMismatch}
)

// SubmitReceipt pays an order of userID with a purchase, or refunds a purchase that cannot pay for
// it. Only a success tells the caller that the purchase is recorded.
func (s *Service) SubmitReceipt(ctx context.Context, userID, orderID uuid.UUID, input api.ReceiptInput) (result api.ReceiptResult, err error) {
	receiptHash := sha256.Sum256([]byte(input.Receipt))
	// A known receipt is not verified again: the store may be unreachable, or have refunded it since.
	outcome, lookupErr := s.db.GetReceiptOutcome(ctx, sqlc.GetReceiptOutcomeParams{
		OrderID: orderID, Provider: string(input.Provider), ReceiptHash: receiptHash[:],
	})
	if lookupErr != nil && !database.IsNoRows(lookupErr) {
		return result, fmt.Errorf("look up receipt of order %s: %w", orderID, lookupErr)
	}
	if result.Order, err = s.GetOrder(ctx, userID, orderID); err != nil {
		return result, err
	}
	if lookupErr == nil {
		result.Outcome = api.ReceiptOutcome(outcome)
		return result, nil
	}
	purchase := storePurchase{providerName: payment.ProviderName(input.Provider), receiptHash: receiptHash[:]}
	if purchase.Purchase, err = s.verifyReceipt(ctx, orderID, input); err != nil {
		return result, err
	}
	result.Order, err = s.changeOrder(ctx, orderID, func(tx *database.Tx, order lockedOrder) error {
		outcome, err := s.applyPurchase(ctx, tx, order, purchase)
		result.Outcome = api.ReceiptOutcome(outcome)
		return err
	})
	return result, receiptConstraintErrors.Translate(err)
}

func (s *Service) verifyReceipt(ctx context.Context, orderID uuid.UUID, input api.ReceiptInput) (payment.Purchase, error) {
	provider, isConfigured := s.providers[payment.ProviderName(input.Provider)]
	if !isConfigured {
		return payment.Purchase{}, errCardUnavailable
	}
	storeContext, cancel := context.WithTimeout(ctx, storeTimeout)
	defer cancel()
	purchase, err := provider.Verifier.VerifyReceipt(storeContext, input.Receipt)
	switch {
	case errors.Is(err, payment.ErrInvalidReceipt):
		return purchase, errReceiptInvalid
	case errors.Is(err, payment.ErrPurchasePending):
		return purchase, errPurchasePending
	case err != nil:
		slog.WarnContext(ctx, "receipt verification failed", "provider", input.Provider, "orderId", orderID, "error", err)
		return purchase, errStoreUnreachable
	case purchase.TransactionID == "" || calculatePurchaseCents(purchase) == 0:
		return purchase, errReceiptInvalid
	case purchase.OrderID != orderID:
		return purchase, errOrderMismatch
	}
	return purchase, nil
}
