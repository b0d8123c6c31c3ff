package order_test

import (
	"encoding/json"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"nightjar/api"
	"nightjar/internal/app"
	"nightjar/internal/database"
	"nightjar/internal/order"
	"nightjar/internal/payment"
	"nightjar/internal/testutil"
)

const (
	priceCents   = 1800
	cardMethod   = api.CheckoutMethodCard
	walletMethod = api.CheckoutMethodWallet
	appStore     = api.CardProviderAppStore
	googlePlay   = api.CardProviderGooglePlay
)

// saleFixture is tonight's event with one ticket type, an admin, and a guest who has 100 EUR.
type saleFixture struct {
	*testutil.Server
	t            *testing.T
	event        api.EventSummary
	ticketTypeID uuid.UUID
	guest, admin *testutil.Client
}

func newSaleFixture(t *testing.T, stock int, options ...func(*app.Dependencies)) saleFixture {
	t.Helper()
	server := testutil.NewServer(t, options...)
	event := server.CreateTonightEvent()
	return saleFixture{
		Server: server, t: t, event: event, ticketTypeID: server.CreateTicketType(event.ID, priceCents, stock),
		guest: server.CreateGuest(10000), admin: server.CreateUser(api.RoleAdmin),
	}
}

func removeProviders(dependencies *app.Dependencies) {
	dependencies.PaymentProviders = nil
}

func (f saleFixture) newInput(method api.CheckoutMethod, quantity int) api.TicketOrderInput {
	return api.TicketOrderInput{TicketTypeID: f.ticketTypeID, Method: method, Quantity: quantity, ExpectedTotalCents: quantity * priceCents}
}

func (f saleFixture) createOrder(method api.CheckoutMethod, quantity int) api.Order {
	f.t.Helper()
	return testutil.Decode[api.Order](f.guest.Post("/orders", f.newInput(method, quantity)))
}

func (f saleFixture) createTopupOrder(amountCents int) api.Order {
	f.t.Helper()
	return testutil.Decode[api.Order](f.guest.Post("/wallet/topup", api.TopupOrderInput{AmountCents: amountCents}))
}

// createDepositOrder books a new VIP area for the guest, with a deposit of 50 EUR.
func (f saleFixture) createDepositOrder(method api.CheckoutMethod) api.Order {
	f.t.Helper()
	deposit, err := database.QueryInTransaction(f.t.Context(), f.DB, func(tx *database.Tx) (api.Order, error) {
		return f.Services.Orders.PlaceDepositOrder(f.t.Context(), tx, order.Deposit{UserID: f.guest.UserID, Event: f.event, Method: method, AmountCents: 5000})
	})
	require.NoError(f.t, err)
	bookingStatus := map[api.CheckoutMethod]string{cardMethod: "pendingPayment", walletMethod: "requested"}[method]
	f.ExecSQL(`WITH area AS (
			INSERT INTO vip_areas (id, venue_id, name, capacity, min_spend_cents, deposit_cents)
			VALUES (gen_random_uuid(), $1, 'Moon Booth', 6, 0, 5000) RETURNING id)
		INSERT INTO vip_bookings (id, event_id, area_id, user_id, party_size, note, status, deposit_order_id, min_spend_cents, created_at)
		SELECT gen_random_uuid(), $2, area.id, $3, 4, '', $4, $5, 0, $6 FROM area`,
		f.event.VenueID, f.event.ID, f.guest.UserID, bookingStatus, deposit.ID, f.Clock.Now())
	return deposit
}

// newPurchase returns a new store transaction that matches pendingOrder.
func newPurchase(pendingOrder api.Order) payment.Purchase {
	return payment.Purchase{
		TransactionID: uuid.NewString(), OrderID: pendingOrder.ID, ProductID: *pendingOrder.ProductID,
		Quantity: pendingOrder.Quantity, Reference: "purchase-token",
	}
}

func (f saleFixture) encodePurchase(purchase payment.Purchase) string {
	f.t.Helper()
	receipt, err := json.Marshal(purchase)
	require.NoError(f.t, err)
	return string(receipt)
}

func (f saleFixture) sendReceipt(provider api.CardProvider, purchase payment.Purchase) testutil.Response {
	f.t.Helper()
	return f.guest.Post(formatOrderPath(purchase.OrderID, "/receipt"), api.ReceiptInput{Provider: provider, Receipt: f.encodePurchase(purchase)})
}

func (f saleFixture) submitReceipt(provider api.CardProvider, purchase payment.Purchase) api.ReceiptResult {
	f.t.Helper()
	return testutil.Decode[api.ReceiptResult](f.sendReceipt(provider, purchase))
}

func (f saleFixture) payByCard(provider api.CardProvider, pendingOrder api.Order) payment.Purchase {
	f.t.Helper()
	purchase := newPurchase(pendingOrder)
	require.Equal(f.t, api.ReceiptOutcomePaid, f.submitReceipt(provider, purchase).Outcome)
	return purchase
}

func (f saleFixture) sendRefund(orderID uuid.UUID) testutil.Response {
	f.t.Helper()
	return f.admin.Post("/admin"+formatOrderPath(orderID, "/refund"), nil)
}

func (f saleFixture) sendEventCancellation() testutil.Response {
	f.t.Helper()
	return f.admin.Post("/admin/events/"+f.event.ID.String()+"/cancel", nil)
}

// transferTickets arranges the state after recipient has accepted every ticket of the guest.
func (f saleFixture) transferTickets(recipient *testutil.Client) {
	f.t.Helper()
	f.ExecSQL(`WITH sent AS (UPDATE tickets SET status = 'transferred' WHERE owner_id = $1 RETURNING *)
		INSERT INTO tickets (id, order_id, event_id, ticket_type_id, owner_id, created_at)
		SELECT gen_random_uuid(), order_id, event_id, ticket_type_id, $2, created_at FROM sent`, f.guest.UserID, recipient.UserID)
}

func (f saleFixture) getOrderStatus(orderID uuid.UUID) api.OrderStatus {
	f.t.Helper()
	return testutil.Decode[api.Order](f.guest.Get(formatOrderPath(orderID, ""))).Status
}

func (f saleFixture) getSoldCount() int {
	return f.QueryInt(`SELECT sold FROM ticket_types WHERE id = $1`, f.ticketTypeID)
}

func (f saleFixture) countTickets(status string) int {
	return f.QueryInt(`SELECT count(*) FROM tickets WHERE status = $1`, status)
}

func (f saleFixture) countBookings(status string) int {
	return f.QueryInt(`SELECT count(*) FROM vip_bookings WHERE status = $1`, status)
}

func (f saleFixture) countNotifications(client *testutil.Client, kind string) int {
	return f.QueryInt(`SELECT count(*) FROM notifications WHERE user_id = $1 AND kind = $2`, client.UserID, kind)
}

func (f saleFixture) countAuditEntries(action string) int {
	return f.QueryInt(`SELECT count(*) FROM audit_entries WHERE action = $1`, action)
}

func formatOrderPath(orderID uuid.UUID, suffix string) string {
	return "/orders/" + orderID.String() + suffix
}
