package order_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"nightjar/api"
	"nightjar/internal/payment"
	"nightjar/internal/testutil"
)

func (f saleFixture) notifyStoreRefund(purchase payment.Purchase) {
	f.t.Helper()
	notification := api.AppStoreNotification{SignedPayload: f.encodePurchase(purchase)}
	f.NewAnonymousClient().Post("/webhooks/app-store", notification).RequireStatus(http.StatusNoContent)
}

func TestStoreRefundVoidsTicketsWithoutCredit(t *testing.T) {
	t.Parallel()
	sale := newSaleFixture(t, 10)

	sale.notifyStoreRefund(sale.payByCard(appStore, sale.createOrder(cardMethod, 2)))

	assert.Equal(t, 2, sale.countTickets("refunded"))
	assert.Equal(t, 10000, sale.GetBalanceCents(sale.guest))
}

func TestStoreRefundCancelsBooking(t *testing.T) {
	t.Parallel()
	sale := newSaleFixture(t, 10)

	sale.notifyStoreRefund(sale.payByCard(appStore, sale.createDepositOrder(cardMethod)))

	assert.Equal(t, 1, sale.countBookings("cancelled"))
	assert.Equal(t, 10000, sale.GetBalanceCents(sale.guest))
}

func TestStoreRefundDebitsTopupOnce(t *testing.T) {
	t.Parallel()
	sale := newSaleFixture(t, 10)
	purchase := sale.payByCard(appStore, sale.createTopupOrder(2000))

	sale.notifyStoreRefund(purchase)
	sale.notifyStoreRefund(purchase)

	assert.Equal(t, 10000, sale.GetBalanceCents(sale.guest))
	assert.Zero(t, sale.countAuditEntries("walletShortfall"))
}

func TestStoreRefundRecordsShortfallOfSpentTopup(t *testing.T) {
	t.Parallel()
	sale := newSaleFixture(t, 10)
	purchase := sale.payByCard(appStore, sale.createTopupOrder(2000))
	sale.createOrder(walletMethod, 6)

	sale.notifyStoreRefund(purchase)

	assert.Zero(t, sale.GetBalanceCents(sale.guest))
	assert.Equal(t, 800, sale.QueryInt(`SELECT shortfall_cents FROM wallets WHERE user_id = $1`, sale.guest.UserID))
	assert.Equal(t, 1, sale.countAuditEntries("walletShortfall"))
}

func TestStoreRefundDebitsCreditOfRefundedOrder(t *testing.T) {
	t.Parallel()
	sale := newSaleFixture(t, 10)
	purchase := sale.payByCard(appStore, sale.createOrder(cardMethod, 1))
	sale.sendRefund(purchase.OrderID).RequireStatus(http.StatusOK)

	sale.notifyStoreRefund(purchase)

	assert.Equal(t, 10000, sale.GetBalanceCents(sale.guest))
}

func TestStoreRefundOfDuplicatePurchaseKeepsTickets(t *testing.T) {
	t.Parallel()
	sale := newSaleFixture(t, 10)
	order := sale.createOrder(cardMethod, 1)
	sale.payByCard(appStore, order)
	duplicatePurchase := newPurchase(order)
	sale.submitReceipt(appStore, duplicatePurchase)

	sale.notifyStoreRefund(duplicatePurchase)

	assert.Equal(t, 1, sale.countTickets("active"))
	assert.Equal(t, 10000, sale.GetBalanceCents(sale.guest))
}

func TestStoreRefundBeforeReceiptKeepsItFromPaying(t *testing.T) {
	t.Parallel()
	sale := newSaleFixture(t, 10)
	purchase := newPurchase(sale.createTopupOrder(2000))

	sale.notifyStoreRefund(purchase)

	assert.Equal(t, api.ReceiptOutcomeRefundedToCard, sale.submitReceipt(appStore, purchase).Outcome)
	assert.Equal(t, 10000, sale.GetBalanceCents(sale.guest))
}

func TestStoreRefundOfUnknownOrderIsAcknowledged(t *testing.T) {
	t.Parallel()
	sale := newSaleFixture(t, 10)

	sale.notifyStoreRefund(payment.Purchase{TransactionID: "1", OrderID: uuid.New(), ProductID: "eur_1800", Quantity: 1})

	assert.Zero(t, sale.QueryInt(`SELECT count(*) FROM store_transactions`))
}

func TestStoreRefundRejectsUnverifiedPayload(t *testing.T) {
	t.Parallel()
	client := testutil.NewServer(t).NewAnonymousClient()

	client.Post("/webhooks/app-store", api.AppStoreNotification{SignedPayload: "unsigned"}).RequireRefusal(api.ErrorCodeReceiptInvalid)
}
