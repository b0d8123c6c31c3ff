package order

import (
	"context"
	"fmt"

	"nightjar/internal/database"
	"nightjar/internal/database/sqlc"
	"nightjar/internal/event"
	"nightjar/internal/payment"
	"nightjar/internal/wallet"
)

// storePurchase is a purchase that its provider has confirmed.
type storePurchase struct {
	payment.Purchase
	providerName payment.ProviderName
	receiptHash  []byte
}

// applyPurchase decides once per store transaction whether it pays for order or is refunded.
func (s *Service) applyPurchase(ctx context.Context, tx *database.Tx, order lockedOrder, purchase storePurchase) (sqlc.ReceiptOutcome, error) {
	recorded, isRecorded, err := findStoreTransaction(ctx, tx, purchase)
	if err != nil || isRecorded {
		return recorded.Outcome, err
	}
	if order.Status != sqlc.OrderStatusPending || purchase.ProductID != formatProductID(order.Order) || purchase.Quantity != order.Quantity {
		return s.rejectPurchase(ctx, tx, order, purchase)
	}
	isFulfilled, err := s.fulfillOrder(ctx, tx, order)
	if err != nil {
		return "", err
	}
	if isFulfilled {
		return sqlc.ReceiptOutcomePaid, s.acceptPurchase(ctx, tx, purchase)
	}
	outcome, err := s.rejectPurchase(ctx, tx, order, purchase)
	if err != nil {
		return "", err
	}
	return outcome, failPendingOrder(ctx, tx, order)
}

// fulfillOrder delivers what a pending order buys. It returns false when that is no longer possible.
func (s *Service) fulfillOrder(ctx context.Context, tx *database.Tx, order lockedOrder) (isFulfilled bool, err error) {
	now := s.clock.Now()
	isEventOpen := order.EventID == nil || event.RequireUpcoming(order.event, now) == nil
	if !isEventOpen || !now.Before(*order.ExpiresAt) {
		return false, nil
	}
	switch order.Kind {
	case sqlc.OrderKindTickets:
		return true, s.issueTickets(ctx, tx, order.Order)
	case sqlc.OrderKindVipDeposit:
		return requestBooking(ctx, tx, order, now)
	default:
		_, err = wallet.AppendEntry(ctx, tx, wallet.Entry{
			UserID: order.UserID, Type: sqlc.WalletTransactionTypeTopup, AmountCents: order.TotalCents,
			OrderID: &order.ID, Tender: new(sqlc.TenderCard), CreatedAt: now,
		})
		return true, err
	}
}

func (s *Service) acceptPurchase(ctx context.Context, tx *database.Tx, purchase storePurchase) error {
	if err := tx.Pipelined.MarkOrderPaid(ctx, sqlc.MarkOrderPaidParams{ID: purchase.OrderID, PaidAt: new(s.clock.Now())}); err != nil {
		return err
	}
	if err := s.recordPurchase(ctx, tx, purchase, sqlc.ReceiptOutcomePaid); err != nil || !s.hasSettler(purchase.providerName) {
		return err
	}
	return s.enqueueSettlement(ctx, tx, purchase.providerName, purchase.TransactionID, sqlc.SettlementActionConsume)
}

// rejectPurchase returns the money of a purchase that did not pay for order.
func (s *Service) rejectPurchase(ctx context.Context, tx *database.Tx, order lockedOrder, purchase storePurchase) (sqlc.ReceiptOutcome, error) {
	outcome, amountCents := sqlc.ReceiptOutcomeRefundedToWallet, calculatePurchaseCents(purchase.Purchase)
	if s.hasSettler(purchase.providerName) {
		outcome = sqlc.ReceiptOutcomeRefundedToCard
	}
	if err := s.recordPurchase(ctx, tx, purchase, outcome); err != nil {
		return outcome, err
	}
	refundedTo, err := s.refundCardPayment(ctx, tx, order, purchase.providerName, purchase.TransactionID, amountCents)
	if err != nil {
		return outcome, err
	}
	return outcome, s.notifyRejectedPurchase(ctx, tx, order, amountCents, refundedTo)
}

func (s *Service) recordPurchase(ctx context.Context, tx *database.Tx, purchase storePurchase, outcome sqlc.ReceiptOutcome) error {
	return tx.Pipelined.InsertStoreTransaction(ctx, sqlc.InsertStoreTransactionParams{
		Provider: string(purchase.providerName), TransactionID: purchase.TransactionID, OrderID: purchase.OrderID,
		ProductID: purchase.ProductID, Quantity: purchase.Quantity, Reference: purchase.Reference,
		ReceiptHash: purchase.receiptHash, Outcome: outcome, CreatedAt: s.clock.Now(),
	})
}

// findStoreTransaction needs the lock of the purchase's order, which serializes its submissions.
func findStoreTransaction(ctx context.Context, tx *database.Tx, purchase storePurchase) (recorded sqlc.StoreTransaction, isRecorded bool, err error) {
	recorded, err = tx.GetStoreTransaction(ctx, sqlc.GetStoreTransactionParams{
		Provider: string(purchase.providerName), TransactionID: purchase.TransactionID,
	})
	switch {
	case database.IsNoRows(err):
		return recorded, false, nil
	case err != nil:
		return recorded, false, fmt.Errorf("read store transaction %s: %w", purchase.TransactionID, err)
	case recorded.OrderID != purchase.OrderID:
		return recorded, false, errOrderMismatch
	}
	return recorded, true, nil
}
