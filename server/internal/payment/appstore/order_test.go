package appstore_test

import (
	"maps"
	"net/http"
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"nightjar/api"
	"nightjar/internal/app"
	"nightjar/internal/payment"
	"nightjar/internal/testutil"
)

// checkout is a pending card order for two tickets, on a server with the real verifier.
type checkout struct {
	server *testutil.Server
	chain  *testutil.AppStoreChain
	guest  *testutil.Client
	order  api.Order
}

func startCheckout(t *testing.T) checkout {
	t.Helper()
	chain := testutil.NewAppStoreChain(t)
	verifier := newVerifier(t, chain.Root.Raw)
	server := testutil.NewServer(t, func(dependencies *app.Dependencies) {
		dependencies.PaymentProviders = payment.Providers{payment.AppStore: {Verifier: verifier, RefundNotifications: verifier}}
	})
	guest := server.CreateGuest(0)
	order := testutil.Decode[api.Order](guest.Post("/orders", api.TicketOrderInput{
		TicketTypeID: server.CreateTicketType(server.CreateTonightEvent().ID, 1800, 10),
		Quantity:     2, Method: api.CheckoutMethodCard, ExpectedTotalCents: 3600,
	}))
	return checkout{server: server, chain: chain, guest: guest, order: order}
}

func (c checkout) signTransaction(overrides jwt.MapClaims) string {
	transaction := newTransaction(jwt.MapClaims{"appAccountToken": c.order.ID})
	maps.Copy(transaction, overrides)
	return c.chain.SignPayload(transaction)
}

func (c checkout) submitReceipt(overrides jwt.MapClaims) testutil.Response {
	return c.guest.Post("/orders/"+c.order.ID.String()+"/receipt", api.ReceiptInput{Provider: api.CardProviderAppStore, Receipt: c.signTransaction(overrides)})
}

func (c checkout) countActiveTickets() int {
	return c.server.QueryInt(`SELECT count(*) FROM tickets WHERE status = 'active'`)
}

func TestSubmitOrderReceiptIssuesTickets(t *testing.T) {
	t.Parallel()
	checkout := startCheckout(t)

	result := testutil.Decode[api.ReceiptResult](checkout.submitReceipt(nil))

	assert.Equal(t, api.ReceiptOutcomePaid, result.Outcome)
	assert.Equal(t, 2, checkout.countActiveTickets())
}

func TestSubmitOrderReceiptAppliesResignedTransactionOnce(t *testing.T) {
	t.Parallel()
	checkout := startCheckout(t)
	checkout.submitReceipt(nil).RequireStatus(http.StatusOK)

	result := testutil.Decode[api.ReceiptResult](checkout.submitReceipt(nil))

	assert.Equal(t, api.ReceiptOutcomePaid, result.Outcome)
	assert.Equal(t, 2, checkout.countActiveTickets())
	assert.Zero(t, checkout.server.GetBalanceCents(checkout.guest))
}

func TestSubmitOrderReceiptRefundsWrongProduct(t *testing.T) {
	t.Parallel()
	checkout := startCheckout(t)

	checkout.submitReceipt(jwt.MapClaims{"productId": "eur_100"}).RequireStatus(http.StatusOK)

	assert.Zero(t, checkout.countActiveTickets())
	assert.Equal(t, 200, checkout.server.GetBalanceCents(checkout.guest))
}

func TestSubmitOrderReceiptRefundsWrongQuantity(t *testing.T) {
	t.Parallel()
	checkout := startCheckout(t)

	checkout.submitReceipt(jwt.MapClaims{"quantity": 1}).RequireStatus(http.StatusOK)

	assert.Zero(t, checkout.countActiveTickets())
	assert.Equal(t, 1800, checkout.server.GetBalanceCents(checkout.guest))
}

func TestSubmitOrderReceiptRejectsAnotherOrder(t *testing.T) {
	t.Parallel()

	startCheckout(t).submitReceipt(jwt.MapClaims{"appAccountToken": uuid.New()}).RequireRefusal(api.ErrorCodeReceiptOrderMismatch)
}

func TestSubmitOrderReceiptRejectsSandboxPurchase(t *testing.T) {
	t.Parallel()

	startCheckout(t).submitReceipt(jwt.MapClaims{"environment": "Sandbox"}).RequireRefusal(api.ErrorCodeReceiptInvalid)
}

func TestRefundNotificationVoidsTickets(t *testing.T) {
	t.Parallel()
	checkout := startCheckout(t)
	checkout.submitReceipt(nil).RequireStatus(http.StatusOK)
	signedTransaction := checkout.signTransaction(jwt.MapClaims{"revocationDate": testutil.StartTime.UnixMilli()})

	checkout.server.NewAnonymousClient().Post("/webhooks/app-store", api.AppStoreNotification{
		SignedPayload: checkout.chain.SignPayload(newNotification("REFUND", signedTransaction)),
	}).RequireStatus(http.StatusNoContent)

	assert.Zero(t, checkout.countActiveTickets())
}
