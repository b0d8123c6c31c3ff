package order

import (
	"context"
	"errors"
	"fmt"

	"nightjar/internal/apperror"
	"nightjar/internal/audit"
	"nightjar/internal/database"
	"nightjar/internal/database/sqlc"
	"nightjar/internal/notification"
	"nightjar/internal/payment"
	"nightjar/internal/wallet"
)

// ApplyAppStoreNotification takes back what a purchase bought when the App Store has refunded it.
// Any other genuine notification is acknowledged, so that the store stops resending it.
func (s *Service) ApplyAppStoreNotification(ctx context.Context, signedPayload string) error {
	verifier := s.providers[payment.AppStore].RefundNotifications
	if verifier == nil {
		return errCardUnavailable
	}
	purchase, isRefund, err := verifier.VerifyRefundNotification(signedPayload)
	if errors.Is(err, payment.ErrInvalidReceipt) {
		return errReceiptInvalid
	}
	if err != nil || !isRefund {
		return err
	}
	err = s.runWithLockedOrder(ctx, purchase.OrderID, func(tx *database.Tx, order lockedOrder) error {
		return s.revokePurchase(ctx, tx, order, storePurchase{Purchase: purchase, providerName: payment.AppStore})
	})
	if refusal, ok := errors.AsType[*apperror.Error](err); ok && refusal.Kind == apperror.KindNotFound {
		return nil
	}
	return err
}

func (s *Service) revokePurchase(ctx context.Context, tx *database.Tx, order lockedOrder, purchase storePurchase) error {
	recorded, isRecorded, err := findStoreTransaction(ctx, tx, purchase)
	if err != nil || recorded.RevokedAt != nil {
		return err
	}
	if !isRecorded {
		// A receipt signed before the refund still verifies. This record keeps it from paying.
		if err := s.recordPurchase(ctx, tx, purchase, sqlc.ReceiptOutcomeRefundedToCard); err != nil {
			return err
		}
	}
	err = tx.Pipelined.MarkStoreTransactionRevoked(ctx, sqlc.MarkStoreTransactionRevokedParams{
		Provider: string(purchase.providerName), TransactionID: purchase.TransactionID, RevokedAt: new(s.clock.Now()),
	})
	if err != nil {
		return err
	}
	switch recorded.Outcome {
	case sqlc.ReceiptOutcomePaid:
		return s.revokeOrder(ctx, tx, order)
	case sqlc.ReceiptOutcomeRefundedToWallet:
		return s.chargeBack(ctx, tx, order, calculatePurchaseCents(payment.Purchase{ProductID: recorded.ProductID, Quantity: recorded.Quantity}))
	default:
		return nil
	}
}

// revokeOrder takes back an order's value in the form that the guest holds it now.
func (s *Service) revokeOrder(ctx context.Context, tx *database.Tx, order lockedOrder) error {
	switch {
	case order.Kind == sqlc.OrderKindTopup:
		if err := s.markRefunded(ctx, tx, order.ID, new(sqlc.PaymentMethodCard)); err != nil {
			return err
		}
		return s.chargeBack(ctx, tx, order, order.TotalCents)
	case order.Status == sqlc.OrderStatusPaid:
		return s.refundPaidOrder(ctx, tx, order, causeStore)
	case order.RefundedTo != nil && *order.RefundedTo == sqlc.PaymentMethodWallet:
		return s.chargeBack(ctx, tx, order, order.TotalCents)
	default:
		return nil
	}
}

func (s *Service) chargeBack(ctx context.Context, tx *database.Tx, order lockedOrder, amountCents int) error {
	now := s.clock.Now()
	shortfallCents, err := wallet.ChargeBack(ctx, tx, order.UserID, order.ID, amountCents, now)
	if err != nil {
		return err
	}
	if err := s.notifyChargeback(ctx, tx, order, amountCents, shortfallCents); err != nil || shortfallCents == 0 {
		return err
	}
	return audit.Record(ctx, tx, audit.Entry{
		Action: audit.ActionWalletShortfall, SubjectUserID: &order.UserID, CreatedAt: now,
		Detail: fmt.Sprintf("%s short after the App Store refunded %s, order %s",
			notification.FormatCents(shortfallCents), notification.FormatCents(amountCents), order.ID),
	})
}
