package order

import (
	"context"
	"errors"
	"fmt"
	"time"

	"nightjar/internal/database"
	"nightjar/internal/database/sqlc"
	"nightjar/internal/payment"
)

// storeTimeout bounds a call to a store. It is below the app's timeout and the first retry delay.
const storeTimeout = 12 * time.Second

// SettlePurchases makes every due consume and refund call. A failed call is retried by a later run.
func (s *Service) SettlePurchases(ctx context.Context) error {
	// A fixed time keeps a run from claiming its own retries.
	startedAt := s.clock.Now()
	var settlementErrors []error
	for {
		settlement, err := s.db.ClaimDueSettlement(ctx, sqlc.ClaimDueSettlementParams{DueAt: startedAt, Now: s.clock.Now()})
		if database.IsNoRows(err) {
			return errors.Join(settlementErrors...)
		}
		if err != nil {
			return errors.Join(append(settlementErrors, fmt.Errorf("claim settlement: %w", err))...)
		}
		if err := s.settlePurchase(ctx, settlement); err != nil {
			settlementErrors = append(settlementErrors,
				fmt.Errorf("%s transaction %s of %s: %w", settlement.Action, settlement.TransactionID, settlement.Provider, err))
		}
	}
}

func (s *Service) settlePurchase(ctx context.Context, settlement sqlc.ClaimDueSettlementRow) error {
	settler := s.providers[payment.ProviderName(settlement.Provider)].Settler
	if settler == nil {
		return errCardUnavailable
	}
	callStore := settler.ConsumePurchase
	if settlement.Action == sqlc.SettlementActionRefund {
		callStore = settler.RefundPurchase
	}
	storeContext, cancel := context.WithTimeout(ctx, storeTimeout)
	defer cancel()
	err := callStore(storeContext, payment.Purchase{
		TransactionID: settlement.TransactionID, OrderID: settlement.OrderID, ProductID: settlement.ProductID,
		Quantity: settlement.Quantity, Reference: settlement.Reference,
	})
	if err != nil {
		return err
	}
	return s.db.DeleteSettlement(ctx, sqlc.DeleteSettlementParams{
		Provider: settlement.Provider, TransactionID: settlement.TransactionID, Action: settlement.Action,
	})
}

// refundCardPayment returns a store transaction's money through its provider, or credits the wallet
// when the provider has no refund API.
func (s *Service) refundCardPayment(ctx context.Context, tx *database.Tx, order lockedOrder, providerName payment.ProviderName, transactionID string, amountCents int) (refundedTo sqlc.PaymentMethod, err error) {
	if s.hasSettler(providerName) {
		return sqlc.PaymentMethodCard, s.enqueueSettlement(ctx, tx, providerName, transactionID, sqlc.SettlementActionRefund)
	}
	return sqlc.PaymentMethodWallet, s.creditRefund(ctx, tx, order.Order, amountCents, order.event.Title)
}

func (s *Service) hasSettler(providerName payment.ProviderName) bool {
	return s.providers[providerName].Settler != nil
}

func (s *Service) enqueueSettlement(ctx context.Context, tx *database.Tx, providerName payment.ProviderName, transactionID string, action sqlc.SettlementAction) error {
	return tx.Pipelined.EnqueueSettlement(ctx, sqlc.EnqueueSettlementParams{
		Provider: string(providerName), TransactionID: transactionID, Action: action, NextAttemptAt: s.clock.Now(),
	})
}
