package googleplay_test

import (
	"maps"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightjar/internal/payment"
	"nightjar/internal/payment/googleplay"
	"nightjar/internal/testutil"
)

const purchaseToken = "abcdefghijklmnop.AO-J1Oy_example" //nolint:gosec // Known only to the mock.

var expectedPurchase = payment.Purchase{
	TransactionID: "GPA.3300-0000-0000-00001", OrderID: uuid.New(), ProductID: "eur_1800", Quantity: 2, Reference: purchaseToken,
}

func newClient(t *testing.T, mock *testutil.MockPlayAPI, options ...func(*googleplay.Config)) *googleplay.Client {
	t.Helper()
	config := googleplay.Config{BaseURL: mock.URL, PackageName: testutil.AppID, ServiceAccountKey: mock.ServiceAccountKey}
	for _, option := range options {
		option(&config)
	}
	client, err := googleplay.NewClient(config)
	require.NoError(t, err)
	return client
}

// newPurchase returns expectedPurchase as the API describes it. An override of nil removes its field.
func newPurchase(overrides testutil.PlayPurchase) testutil.PlayPurchase {
	purchase := testutil.PlayPurchase{
		"orderId":                     expectedPurchase.TransactionID,
		"productId":                   expectedPurchase.ProductID,
		"quantity":                    expectedPurchase.Quantity,
		"obfuscatedExternalAccountId": uuid.New(),
		"obfuscatedExternalProfileId": expectedPurchase.OrderID,
		"purchaseState":               0,
		"consumptionState":            0,
	}
	maps.Copy(purchase, overrides)
	maps.DeleteFunc(purchase, func(_ string, value any) bool { return value == nil })
	return purchase
}

func verifyPurchase(t *testing.T, overrides testutil.PlayPurchase, options ...func(*googleplay.Config)) (payment.Purchase, error) {
	t.Helper()
	mock := testutil.NewMockPlayAPI(t)
	return newClient(t, mock, options...).VerifyReceipt(t.Context(), mock.AddPurchase(purchaseToken, newPurchase(overrides)))
}

func allowTestPurchases(config *googleplay.Config) { config.AllowTestPurchases = true }

func TestVerifyReceiptReturnsPurchase(t *testing.T) {
	t.Parallel()

	purchase, err := verifyPurchase(t, nil)

	require.NoError(t, err)
	assert.Equal(t, expectedPurchase, purchase)
}

func TestVerifyReceiptReadsAbsentQuantityAsOne(t *testing.T) {
	t.Parallel()

	purchase, err := verifyPurchase(t, testutil.PlayPurchase{"quantity": nil})

	require.NoError(t, err)
	assert.Equal(t, 1, purchase.Quantity)
}

func TestVerifyReceiptPrefersProductOfStore(t *testing.T) {
	t.Parallel()
	mock := testutil.NewMockPlayAPI(t)
	mock.AddPurchase(purchaseToken, newPurchase(nil))

	purchase, err := newClient(t, mock).VerifyReceipt(t.Context(), `{"productId":"eur_50000","purchaseToken":"`+purchaseToken+`"}`)

	require.NoError(t, err)
	assert.Equal(t, expectedPurchase.ProductID, purchase.ProductID)
}

func TestVerifyReceiptRejectsInvalidPurchase(t *testing.T) {
	t.Parallel()
	overridesByCase := map[string]testutil.PlayPurchase{
		"cancelled":     {"purchaseState": 1},
		"no state":      {"purchaseState": nil},
		"test purchase": {"purchaseType": 0},
		"no Play order": {"orderId": nil},
		"no account ID": {"obfuscatedExternalAccountId": nil},
		"no profile ID": {"obfuscatedExternalProfileId": nil},
	}
	for name, overrides := range overridesByCase {
		_, err := verifyPurchase(t, overrides)

		assert.ErrorIs(t, err, payment.ErrInvalidReceipt, name)
	}
}

func TestVerifyReceiptAcceptsTestPurchaseWhenAllowed(t *testing.T) {
	t.Parallel()

	_, err := verifyPurchase(t, testutil.PlayPurchase{"purchaseType": 0}, allowTestPurchases)

	assert.NoError(t, err)
}

func TestVerifyReceiptNeverAcceptsPromoCode(t *testing.T) {
	t.Parallel()

	_, err := verifyPurchase(t, testutil.PlayPurchase{"purchaseType": 1}, allowTestPurchases)

	assert.ErrorIs(t, err, payment.ErrInvalidReceipt)
}

func TestVerifyReceiptRejectsAnotherApp(t *testing.T) {
	t.Parallel()

	_, err := verifyPurchase(t, nil, func(config *googleplay.Config) { config.PackageName = "com.example.other" })

	assert.ErrorIs(t, err, payment.ErrInvalidReceipt)
}

func TestVerifyReceiptRejectsUnknownToken(t *testing.T) {
	t.Parallel()

	_, err := newClient(t, testutil.NewMockPlayAPI(t)).VerifyReceipt(t.Context(), `{"productId":"eur_1800","purchaseToken":"unknown"}`)

	assert.ErrorIs(t, err, payment.ErrInvalidReceipt)
}

func TestVerifyReceiptReportsPendingPurchase(t *testing.T) {
	t.Parallel()

	_, err := verifyPurchase(t, testutil.PlayPurchase{"purchaseState": 2})

	assert.ErrorIs(t, err, payment.ErrPurchasePending)
}

func TestVerifyReceiptGivesNoVerdictWhenAPIFails(t *testing.T) {
	t.Parallel()
	mock := testutil.NewMockPlayAPI(t)
	client, receipt := newClient(t, mock), mock.AddPurchase(purchaseToken, newPurchase(nil))

	for _, status := range []int{http.StatusUnauthorized, http.StatusForbidden, http.StatusTooManyRequests, http.StatusServiceUnavailable} {
		mock.SetFailureStatus(status)
		_, err := client.VerifyReceipt(t.Context(), receipt)

		require.Error(t, err)
		assert.NotErrorIs(t, err, payment.ErrInvalidReceipt, status)
	}
}

func TestConsumePurchaseIsSafeToRepeat(t *testing.T) {
	t.Parallel()
	mock := testutil.NewMockPlayAPI(t)
	mock.AddPurchase(purchaseToken, newPurchase(nil))
	client := newClient(t, mock)
	require.NoError(t, client.ConsumePurchase(t.Context(), expectedPurchase))

	assert.NoError(t, client.ConsumePurchase(t.Context(), expectedPurchase))
}

func TestRefundPurchaseIsSafeToRepeat(t *testing.T) {
	t.Parallel()
	mock := testutil.NewMockPlayAPI(t)
	mock.AddPurchase(purchaseToken, newPurchase(nil))
	client := newClient(t, mock)
	require.NoError(t, client.RefundPurchase(t.Context(), expectedPurchase))

	assert.NoError(t, client.RefundPurchase(t.Context(), expectedPurchase))
}

func TestRefundPurchaseReportsRefusal(t *testing.T) {
	t.Parallel()
	mock := testutil.NewMockPlayAPI(t)
	mock.AddPurchase(purchaseToken, newPurchase(testutil.PlayPurchase{"orderId": "GPA.other"}))

	assert.ErrorContains(t, newClient(t, mock).RefundPurchase(t.Context(), expectedPurchase), "status 400")
}

func TestNewClientRejectsIncompleteKey(t *testing.T) {
	t.Parallel()

	_, err := googleplay.NewClient(googleplay.Config{ServiceAccountKey: []byte(`{"client_email":"server@example.com"}`)})

	assert.ErrorContains(t, err, "private_key")
}
