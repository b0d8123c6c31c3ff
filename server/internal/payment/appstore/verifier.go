// Package appstore verifies the App Store's signed transactions and Server Notifications V2,
// without calling Apple.
package appstore

import (
	"context"
	"crypto/x509"
	"encoding/pem"
	"fmt"

	"github.com/google/uuid"

	"nightjar/internal/payment"
)

// The environments of the App Store.
const (
	EnvironmentProduction = "Production"
	EnvironmentSandbox    = "Sandbox"
)

const notificationTypeRefund = "REFUND"

// Config names the app whose purchases are accepted.
type Config struct {
	BundleID    string
	Environment string
	// RootCertificate is Apple's root, in DER or PEM.
	RootCertificate []byte
}

// Verifier implements payment.ReceiptVerifier and payment.RefundNotificationVerifier.
type Verifier struct {
	bundleID    string
	environment string
	roots       *x509.CertPool
}

type transaction struct {
	signedFields
	TransactionID   string    `json:"transactionId"`
	BundleID        string    `json:"bundleId"`
	Environment     string    `json:"environment"`
	ProductID       string    `json:"productId"`
	Quantity        int       `json:"quantity"`
	AppAccountToken uuid.UUID `json:"appAccountToken"`
	RevocationDate  *int64    `json:"revocationDate"`
}

type notification struct {
	signedFields
	NotificationType string `json:"notificationType"`
	Data             struct {
		SignedTransactionInfo string `json:"signedTransactionInfo"`
	} `json:"data"`
}

// NewVerifier validates config.
func NewVerifier(config Config) (*Verifier, error) {
	if config.Environment != EnvironmentProduction && config.Environment != EnvironmentSandbox {
		return nil, fmt.Errorf("environment is %q; expected %s or %s", config.Environment, EnvironmentProduction, EnvironmentSandbox)
	}
	derBytes := config.RootCertificate
	if block, _ := pem.Decode(derBytes); block != nil {
		derBytes = block.Bytes
	}
	root, err := x509.ParseCertificate(derBytes)
	if err != nil {
		return nil, fmt.Errorf("parse root certificate: %w", err)
	}
	roots := x509.NewCertPool()
	roots.AddCert(root)
	return &Verifier{bundleID: config.BundleID, environment: config.Environment, roots: roots}, nil
}

// VerifyReceipt reads a signed transaction, whose appAccountToken is the order ID.
func (v *Verifier) VerifyReceipt(_ context.Context, receipt string) (payment.Purchase, error) {
	transaction, err := v.verifyTransaction(receipt)
	switch {
	case err != nil:
		return payment.Purchase{}, err
	case transaction.RevocationDate != nil:
		return payment.Purchase{}, fmt.Errorf("%w: transaction %s is revoked", payment.ErrInvalidReceipt, transaction.TransactionID)
	case transaction.AppAccountToken == uuid.Nil:
		return payment.Purchase{}, fmt.Errorf("%w: transaction %s has no appAccountToken", payment.ErrInvalidReceipt, transaction.TransactionID)
	}
	return transaction.toPurchase(), nil
}

// VerifyRefundNotification returns the purchase that a REFUND notification is about.
func (v *Verifier) VerifyRefundNotification(signedPayload string) (purchase payment.Purchase, isRefund bool, err error) {
	var notification notification
	if err := v.verifySignature(signedPayload, &notification); err != nil {
		return payment.Purchase{}, false, err
	}
	if notification.NotificationType != notificationTypeRefund {
		return payment.Purchase{}, false, nil
	}
	transaction, err := v.verifyTransaction(notification.Data.SignedTransactionInfo)
	if err != nil {
		return payment.Purchase{}, false, err
	}
	return transaction.toPurchase(), true, nil
}

func (v *Verifier) verifyTransaction(jws string) (result transaction, err error) {
	switch err := v.verifySignature(jws, &result); {
	case err != nil:
		return result, err
	case result.BundleID != v.bundleID:
		return result, fmt.Errorf("%w: bundleId is %q; expected %q", payment.ErrInvalidReceipt, result.BundleID, v.bundleID)
	case result.Environment != v.environment:
		return result, fmt.Errorf("%w: environment is %q; expected %q", payment.ErrInvalidReceipt, result.Environment, v.environment)
	case result.TransactionID == "" || result.ProductID == "" || result.Quantity < 1:
		return result, fmt.Errorf("%w: transactionId, productId or quantity is missing", payment.ErrInvalidReceipt)
	}
	return result, nil
}

func (t transaction) toPurchase() payment.Purchase {
	return payment.Purchase{TransactionID: t.TransactionID, OrderID: t.AppAccountToken, ProductID: t.ProductID, Quantity: t.Quantity}
}
