// Package payment defines what the server needs from a card payment provider.
package payment

import (
	"context"
	"errors"

	"github.com/google/uuid"
)

// ProviderName identifies a provider in the API and in stored receipts.
type ProviderName string

// The providers.
const (
	AppStore   ProviderName = "appStore"
	GooglePlay ProviderName = "googlePlay"
)

// The verdicts of a provider. Any other error means that the provider could not be reached.
var (
	// ErrInvalidReceipt covers a bad signature, another app or environment, and a revoked purchase.
	ErrInvalidReceipt = errors.New("receipt is invalid")
	// ErrPurchasePending means that the buyer has not completed the payment yet.
	ErrPurchasePending = errors.New("purchase is pending")
)

// Purchase is what a provider confirms. The caller compares it with the order.
type Purchase struct {
	// TransactionID is unique within the provider.
	TransactionID string
	OrderID       uuid.UUID
	// ProductID names the unit price: eur_2500 costs 25 EUR.
	ProductID string
	Quantity  int
	// Reference is what the provider needs to settle the purchase later.
	Reference string
}

// ReceiptVerifier checks a receipt's signature, app and environment.
type ReceiptVerifier interface {
	VerifyReceipt(ctx context.Context, receipt string) (Purchase, error)
}

// Settler completes or returns a verified purchase. Both calls are safe to repeat.
type Settler interface {
	ConsumePurchase(ctx context.Context, purchase Purchase) error
	RefundPurchase(ctx context.Context, purchase Purchase) error
}

// RefundNotificationVerifier reads a provider's signed notification. isRefund is false for a
// genuine notification about anything other than a refund.
type RefundNotificationVerifier interface {
	VerifyRefundNotification(signedPayload string) (purchase Purchase, isRefund bool, err error)
}

// Provider is one configured way to pay by card.
type Provider struct {
	Verifier ReceiptVerifier
	// Settler is nil for a provider without a refund API, whose refunds go to the wallet.
	Settler Settler
	// RefundNotifications is nil for a provider that sends none.
	RefundNotifications RefundNotificationVerifier
}

// Providers holds the configured providers. Without any, card orders are refused.
type Providers map[ProviderName]Provider
