package appstore_test

import (
	"crypto/x509"
	"encoding/pem"
	"maps"
	"strings"
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightjar/internal/payment"
	"nightjar/internal/payment/appstore"
	"nightjar/internal/testutil"
)

var expectedPurchase = payment.Purchase{TransactionID: "2000000123", OrderID: uuid.New(), ProductID: "eur_1800", Quantity: 2}

func newVerifier(t testing.TB, rootCertificate []byte) *appstore.Verifier {
	t.Helper()
	verifier, err := appstore.NewVerifier(appstore.Config{
		BundleID: testutil.AppID, Environment: appstore.EnvironmentProduction, RootCertificate: rootCertificate,
	})
	require.NoError(t, err)
	return verifier
}

// newTransaction returns the payload of expectedPurchase with overrides applied.
func newTransaction(overrides jwt.MapClaims) jwt.MapClaims {
	transaction := jwt.MapClaims{
		"transactionId":   expectedPurchase.TransactionID,
		"appAccountToken": expectedPurchase.OrderID,
		"productId":       expectedPurchase.ProductID,
		"quantity":        expectedPurchase.Quantity,
		"bundleId":        testutil.AppID,
		"environment":     "Production",
		"signedDate":      testutil.StartTime.UnixMilli(),
	}
	maps.Copy(transaction, overrides)
	return transaction
}

func newNotification(notificationType, signedTransaction string) jwt.MapClaims {
	return jwt.MapClaims{
		"notificationType": notificationType,
		"signedDate":       testutil.StartTime.UnixMilli(),
		"data":             map[string]any{"signedTransactionInfo": signedTransaction},
	}
}

func TestVerifyReceiptReturnsPurchase(t *testing.T) {
	t.Parallel()
	chain := testutil.NewAppStoreChain(t)

	purchase, err := newVerifier(t, chain.Root.Raw).VerifyReceipt(t.Context(), chain.SignPayload(newTransaction(nil)))

	require.NoError(t, err)
	assert.Equal(t, expectedPurchase, purchase)
}

func TestVerifyReceiptAcceptsRootInPEM(t *testing.T) {
	t.Parallel()
	chain := testutil.NewAppStoreChain(t)
	verifier := newVerifier(t, pem.EncodeToMemory(&pem.Block{Type: "CERTIFICATE", Bytes: chain.Root.Raw}))

	_, err := verifier.VerifyReceipt(t.Context(), chain.SignPayload(newTransaction(nil)))

	assert.NoError(t, err)
}

func TestVerifyReceiptRejectsInvalidPayload(t *testing.T) {
	t.Parallel()
	chain := testutil.NewAppStoreChain(t)
	overridesByCase := map[string]jwt.MapClaims{
		"another app":                   {"bundleId": "com.example.other"},
		"another environment":           {"environment": "Sandbox"},
		"revoked":                       {"revocationDate": testutil.StartTime.UnixMilli()},
		"no order":                      {"appAccountToken": nil},
		"no transaction ID":             {"transactionId": nil},
		"no quantity":                   {"quantity": 0},
		"no signing date":               {"signedDate": nil},
		"signed after the chain's term": {"signedDate": testutil.StartTime.AddDate(2, 0, 0).UnixMilli()},
	}
	for name, overrides := range overridesByCase {
		_, err := newVerifier(t, chain.Root.Raw).VerifyReceipt(t.Context(), chain.SignPayload(newTransaction(overrides)))

		assert.ErrorIs(t, err, payment.ErrInvalidReceipt, name)
	}
}

func TestVerifyReceiptAcceptsLeafThatExpiredAfterSigning(t *testing.T) {
	t.Parallel()
	signedDate := testutil.StartTime.AddDate(0, -11, 0)
	chain := testutil.NewAppStoreChain(t, func(leaf, _ *x509.Certificate) { leaf.NotAfter = signedDate.AddDate(0, 0, 1) })

	_, err := newVerifier(t, chain.Root.Raw).VerifyReceipt(t.Context(), chain.SignPayload(newTransaction(jwt.MapClaims{"signedDate": signedDate.UnixMilli()})))

	assert.NoError(t, err)
}

func TestVerifyReceiptRejectsCertificateWithoutExtension(t *testing.T) {
	t.Parallel()
	for _, chain := range []*testutil.AppStoreChain{
		testutil.NewAppStoreChain(t, func(leaf, _ *x509.Certificate) { leaf.ExtraExtensions = nil }),
		testutil.NewAppStoreChain(t, func(_, intermediate *x509.Certificate) { intermediate.ExtraExtensions = nil }),
	} {
		_, err := newVerifier(t, chain.Root.Raw).VerifyReceipt(t.Context(), chain.SignPayload(newTransaction(nil)))

		assert.ErrorContains(t, err, "lacks extension")
	}
}

func TestVerifyReceiptRejectsInvalidSignature(t *testing.T) {
	t.Parallel()
	chain, foreignChain, transaction := testutil.NewAppStoreChain(t), testutil.NewAppStoreChain(t), newTransaction(nil)
	alteredSegments := strings.Split(chain.SignPayload(transaction), ".")
	alteredSegments[1] = strings.Split(chain.SignPayload(newTransaction(jwt.MapClaims{"quantity": 10})), ".")[1]
	unsignedReceipt, err := jwt.NewWithClaims(jwt.SigningMethodNone, transaction).SignedString(jwt.UnsafeAllowNoneSignatureType)
	require.NoError(t, err)
	receiptsByCase := map[string]string{
		"foreign chain":                   foreignChain.SignPayload(transaction),
		"foreign chain with trusted root": foreignChain.SignPayloadWithCertificates(transaction, foreignChain.Leaf, foreignChain.Intermediate, chain.Root),
		"foreign key with trusted chain":  foreignChain.SignPayloadWithCertificates(transaction, chain.Leaf, chain.Intermediate, chain.Root),
		"two certificates":                chain.SignPayloadWithCertificates(transaction, chain.Leaf, chain.Intermediate),
		"altered payload":                 strings.Join(alteredSegments, "."),
		"no signature":                    unsignedReceipt,
	}
	for name, receipt := range receiptsByCase {
		_, err := newVerifier(t, chain.Root.Raw).VerifyReceipt(t.Context(), receipt)

		assert.ErrorIs(t, err, payment.ErrInvalidReceipt, name)
	}
}

func TestVerifyRefundNotificationReturnsRevokedPurchase(t *testing.T) {
	t.Parallel()
	chain := testutil.NewAppStoreChain(t)
	signedTransaction := chain.SignPayload(newTransaction(jwt.MapClaims{"revocationDate": testutil.StartTime.UnixMilli()}))

	purchase, isRefund, err := newVerifier(t, chain.Root.Raw).VerifyRefundNotification(chain.SignPayload(newNotification("REFUND", signedTransaction)))

	require.NoError(t, err)
	assert.True(t, isRefund)
	assert.Equal(t, expectedPurchase, purchase)
}

func TestVerifyRefundNotificationIgnoresOtherTypes(t *testing.T) {
	t.Parallel()
	chain := testutil.NewAppStoreChain(t)

	_, isRefund, err := newVerifier(t, chain.Root.Raw).VerifyRefundNotification(chain.SignPayload(newNotification("TEST", "")))

	require.NoError(t, err)
	assert.False(t, isRefund)
}

func TestVerifyRefundNotificationRejectsForeignContent(t *testing.T) {
	t.Parallel()
	chain, foreignChain := testutil.NewAppStoreChain(t), testutil.NewAppStoreChain(t)
	payloadsByCase := map[string]string{
		"foreign notification": foreignChain.SignPayload(newNotification("REFUND", chain.SignPayload(newTransaction(nil)))),
		"foreign transaction":  chain.SignPayload(newNotification("REFUND", foreignChain.SignPayload(newTransaction(nil)))),
		"another app":          chain.SignPayload(newNotification("REFUND", chain.SignPayload(newTransaction(jwt.MapClaims{"bundleId": "com.example.other"})))),
	}
	for name, payload := range payloadsByCase {
		_, _, err := newVerifier(t, chain.Root.Raw).VerifyRefundNotification(payload)

		assert.ErrorIs(t, err, payment.ErrInvalidReceipt, name)
	}
}

func TestNewVerifierRejectsUnknownEnvironment(t *testing.T) {
	t.Parallel()

	_, err := appstore.NewVerifier(appstore.Config{Environment: "Xcode", RootCertificate: testutil.NewAppStoreChain(t).Root.Raw})

	assert.ErrorContains(t, err, "expected Production or Sandbox")
}

func FuzzVerifierRejectsWhatTheStoreDidNotSign(f *testing.F) {
	verifier, foreignChain := newVerifier(f, testutil.NewAppStoreChain(f).Root.Raw), testutil.NewAppStoreChain(f)
	signedTransaction := foreignChain.SignPayload(newTransaction(nil))
	for _, seed := range []string{"", "..", "e30.e30.", signedTransaction, foreignChain.SignPayload(newNotification("REFUND", signedTransaction))} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, jws string) {
		_, err := verifier.VerifyReceipt(t.Context(), jws)
		require.ErrorIs(t, err, payment.ErrInvalidReceipt)
		_, _, err = verifier.VerifyRefundNotification(jws)
		require.ErrorIs(t, err, payment.ErrInvalidReceipt)
	})
}
