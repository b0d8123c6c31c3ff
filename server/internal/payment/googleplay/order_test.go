package googleplay_test

import (
	"maps"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"nightjar/api"
	"nightjar/internal/app"
	"nightjar/internal/payment"
	"nightjar/internal/testutil"
)

// checkout is a pending card order for two tickets and its purchase, on a server with the real client.
type checkout struct {
	server  *testutil.Server
	mock    *testutil.MockPlayAPI
	guest   *testutil.Client
	order   api.Order
	receipt string
}

func startCheckout(t *testing.T, overrides testutil.PlayPurchase) checkout {
	t.Helper()
	mock := testutil.NewMockPlayAPI(t)
	client := newClient(t, mock)
	server := testutil.NewServer(t, func(dependencies *app.Dependencies) {
		dependencies.PaymentProviders = payment.Providers{payment.GooglePlay: {Verifier: client, Settler: client}}
	})
	guest := server.CreateGuest(0)
	order := testutil.Decode[api.Order](guest.Post("/orders", api.TicketOrderInput{
		TicketTypeID: server.CreateTicketType(server.CreateTonightEvent().ID, 1800, 10),
		Quantity:     2, Method: api.CheckoutMethodCard, ExpectedTotalCents: 3600,
	}))
	purchase := newPurchase(testutil.PlayPurchase{"obfuscatedExternalAccountId": guest.UserID, "obfuscatedExternalProfileId": order.ID})
	maps.Copy(purchase, overrides)
	return checkout{server: server, mock: mock, guest: guest, order: order, receipt: mock.AddPurchase(purchaseToken, purchase)}
}

func (c checkout) submitReceipt() testutil.Response {
	return c.guest.Post("/orders/"+c.order.ID.String()+"/receipt", api.ReceiptInput{Provider: api.CardProviderGooglePlay, Receipt: c.receipt})
}

func (c checkout) countTickets() int {
	return c.server.QueryInt(`SELECT count(*) FROM tickets`)
}

func TestSubmitOrderReceiptConsumesPaidPurchase(t *testing.T) {
	t.Parallel()
	checkout := startCheckout(t, nil)

	result := testutil.Decode[api.ReceiptResult](checkout.submitReceipt())
	checkout.server.RunJobs()

	assert.Equal(t, api.ReceiptOutcomePaid, result.Outcome)
	assert.Equal(t, 1, checkout.mock.GetPurchase(purchaseToken)["consumptionState"])
}

func TestSubmitOrderReceiptAppliesReplayedPurchaseOnce(t *testing.T) {
	t.Parallel()
	checkout := startCheckout(t, nil)
	checkout.submitReceipt().RequireStatus(http.StatusOK)
	checkout.receipt += " " // The same purchase in a receipt that the server has not seen.

	result := testutil.Decode[api.ReceiptResult](checkout.submitReceipt())

	assert.Equal(t, api.ReceiptOutcomePaid, result.Outcome)
	assert.Equal(t, 2, checkout.countTickets())
}

func TestSubmitOrderReceiptRefundsMismatchedPurchase(t *testing.T) {
	t.Parallel()
	for name, overrides := range map[string]testutil.PlayPurchase{"product": {"productId": "eur_100"}, "quantity": {"quantity": 1}} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			checkout := startCheckout(t, overrides)

			checkout.submitReceipt().RequireStatus(http.StatusOK)
			checkout.server.RunJobs()

			assert.Zero(t, checkout.countTickets())
			assert.Equal(t, 1, checkout.mock.GetPurchase(purchaseToken)["purchaseState"])
		})
	}
}

func TestSubmitOrderReceiptRejectsAnotherOrder(t *testing.T) {
	t.Parallel()

	startCheckout(t, testutil.PlayPurchase{"obfuscatedExternalProfileId": uuid.New()}).submitReceipt().RequireRefusal(api.ErrorCodeReceiptOrderMismatch)
}

func TestSubmitOrderReceiptRejectsPendingPurchase(t *testing.T) {
	t.Parallel()

	startCheckout(t, testutil.PlayPurchase{"purchaseState": 2}).submitReceipt().RequireRefusal(api.ErrorCodePurchasePending)
}

func TestSubmitOrderReceiptSucceedsAfterStoreOutage(t *testing.T) {
	t.Parallel()
	checkout := startCheckout(t, nil)
	checkout.mock.SetFailureStatus(http.StatusServiceUnavailable)
	checkout.submitReceipt().RequireRefusal(api.ErrorCodeStoreUnreachable)

	checkout.mock.SetFailureStatus(0)

	assert.Equal(t, api.ReceiptOutcomePaid, testutil.Decode[api.ReceiptResult](checkout.submitReceipt()).Outcome)
}
