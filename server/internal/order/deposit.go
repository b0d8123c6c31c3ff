package order

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"nightjar/api"
	"nightjar/internal/database"
	"nightjar/internal/database/sqlc"
	"nightjar/internal/wallet"
)

// The functions of this file run in a transaction of package vip. That caller has locked the event
// and the booking, and it changes the booking and notifies the guest itself.

// Deposit is the amount that a guest pays with a VIP request.
type Deposit struct {
	UserID      uuid.UUID
	Event       api.EventSummary
	Method      api.CheckoutMethod
	AmountCents int
}

// PlaceDepositOrder returns a paid order for a wallet or free deposit, and a pending one for a card
// deposit. It refuses with INSUFFICIENT_BALANCE, WALLET_BLOCKED or CARD_PAYMENT_UNAVAILABLE.
func (s *Service) PlaceDepositOrder(ctx context.Context, tx *database.Tx, deposit Deposit) (api.Order, error) {
	order, err := s.placeOrder(ctx, tx, orderDraft{
		userID: deposit.UserID, kind: sqlc.OrderKindVipDeposit, method: sqlc.PaymentMethod(deposit.Method),
		eventID: &deposit.Event.ID, eventTitle: deposit.Event.Title, quantity: 1, totalCents: deposit.AmountCents,
	})
	return DescribeOrder(order), err
}

// FailDepositOrder fails a pending deposit order, and leaves an order in any other status as it is.
func (s *Service) FailDepositOrder(ctx context.Context, tx *database.Tx, orderID uuid.UUID) error {
	return tx.Pipelined.MarkOrderFailed(ctx, orderID)
}

// RefundDepositToWallet credits a paid deposit to the wallet, whatever its payment method, and
// returns the amount. It returns 0 for an order that is not paid, so a deposit is refunded once.
// It refuses with WALLET_CLOSED when the account is deleted.
func (s *Service) RefundDepositToWallet(ctx context.Context, tx *database.Tx, orderID uuid.UUID, eventTitle string) (refundedCents int, err error) {
	order, err := tx.LockOrder(ctx, orderID)
	if err != nil {
		return 0, fmt.Errorf("lock deposit order %s: %w", orderID, err)
	}
	if order.Status != sqlc.OrderStatusPaid {
		return 0, nil
	}
	if order.TotalCents == 0 {
		return 0, s.markRefunded(ctx, tx, orderID, nil)
	}
	if err := wallet.RequireOpen(ctx, tx, order.UserID); err != nil {
		return 0, err
	}
	if err := s.creditRefund(ctx, tx, order, order.TotalCents, eventTitle); err != nil {
		return 0, err
	}
	return order.TotalCents, s.markRefunded(ctx, tx, orderID, new(sqlc.PaymentMethodWallet))
}

// RecordDepositRefund logs that the admin adminID refunded a deposit.
func (s *Service) RecordDepositRefund(ctx context.Context, tx *database.Tx, adminID, orderID uuid.UUID, eventTitle string) error {
	order, err := tx.GetOrder(ctx, orderID)
	if err != nil {
		return fmt.Errorf("read deposit order %s: %w", orderID, err)
	}
	return s.recordAdminRefund(ctx, tx, adminID, order, eventTitle)
}
