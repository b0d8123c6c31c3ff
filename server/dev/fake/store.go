package fake

import (
	"context"
	"encoding/json"
	"fmt"
	"slices"
	"sync"

	"nightjar/internal/payment"
)

// Store is a payment provider whose receipt is the unsigned JSON of a payment.Purchase, such as
// {"transactionId":"1","orderId":"…","productId":"eur_2500","quantity":1}.
type Store struct {
	mutex             sync.Mutex
	callErr           error
	consumedPurchases []payment.Purchase
	refundedPurchases []payment.Purchase
}

// Providers returns the store in the shape of both real providers.
func (s *Store) Providers() payment.Providers {
	return payment.Providers{
		payment.AppStore:   {Verifier: s, RefundNotifications: s},
		payment.GooglePlay: {Verifier: s, Settler: s},
	}
}

// SetError makes verifying, consuming and refunding fail with err until it is called with nil.
func (s *Store) SetError(err error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.callErr = err
}

// VerifyReceipt decodes receipt.
func (s *Store) VerifyReceipt(_ context.Context, receipt string) (payment.Purchase, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.callErr != nil {
		return payment.Purchase{}, s.callErr
	}
	return decodePurchase(receipt)
}

// VerifyRefundNotification reads a receipt as the notification of its refund.
func (s *Store) VerifyRefundNotification(signedPayload string) (payment.Purchase, bool, error) {
	purchase, err := decodePurchase(signedPayload)
	return purchase, err == nil, err
}

// ConsumePurchase records the call.
func (s *Store) ConsumePurchase(_ context.Context, purchase payment.Purchase) error {
	return s.recordCall(&s.consumedPurchases, purchase)
}

// RefundPurchase records the call.
func (s *Store) RefundPurchase(_ context.Context, purchase payment.Purchase) error {
	return s.recordCall(&s.refundedPurchases, purchase)
}

// ListConsumedPurchases returns the argument of each successful ConsumePurchase call.
func (s *Store) ListConsumedPurchases() []payment.Purchase {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.consumedPurchases)
}

// ListRefundedPurchases returns the argument of each successful RefundPurchase call.
func (s *Store) ListRefundedPurchases() []payment.Purchase {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.refundedPurchases)
}

func (s *Store) recordCall(calls *[]payment.Purchase, purchase payment.Purchase) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.callErr == nil {
		*calls = append(*calls, purchase)
	}
	return s.callErr
}

func decodePurchase(receipt string) (payment.Purchase, error) {
	var purchase payment.Purchase
	if err := json.Unmarshal([]byte(receipt), &purchase); err != nil {
		return purchase, fmt.Errorf("%w: %w", payment.ErrInvalidReceipt, err)
	}
	return purchase, nil
}
