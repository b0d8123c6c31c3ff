package order_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"nightjar/api"
	"nightjar/internal/payment"
	"nightjar/internal/testutil"
)

func TestRefundOrderReturnsPricePaidOnce(t *testing.T) {
	t.Parallel()
	sale := newSaleFixture(t, 10)
	order := sale.createOrder(walletMethod, 2)
	sale.ExecSQL(`UPDATE ticket_types SET price_cents = 2500`)

	responses := testutil.SendConcurrently(4, func(int) testutil.Response { return sale.sendRefund(order.ID) })

	assert.Equal(t, map[api.ErrorCode]int{testutil.Success: 1, api.ErrorCodeOrderAlreadyRefunded: 3}, testutil.CountOutcomes(responses))
	assert.Equal(t, 10000, sale.GetBalanceCents(sale.guest))
	assert.Equal(t, 1, sale.countAuditEntries("orderRefunded"))
}

func TestRefundOrderVoidsTransferredTicketsAndPaysPurchaser(t *testing.T) {
	t.Parallel()
	sale := newSaleFixture(t, 10)
	order, holder := sale.createOrder(walletMethod, 2), sale.CreateGuest(0)
	sale.transferTickets(holder)

	sale.sendRefund(order.ID).RequireStatus(http.StatusOK)

	assert.Equal(t, 2, sale.countTickets("refunded"))
	assert.Equal(t, 2, sale.countTickets("transferred"))
	assert.Equal(t, 10000, sale.GetBalanceCents(sale.guest))
	assert.Equal(t, 1, sale.countNotifications(holder, "refund"))
}

func TestRefundOrderReturnsGooglePlayPaymentToCard(t *testing.T) {
	t.Parallel()
	sale := newSaleFixture(t, 10)
	purchase := sale.payByCard(googlePlay, sale.createOrder(cardMethod, 1))

	order := testutil.Decode[api.Order](sale.sendRefund(purchase.OrderID))
	sale.RunJobs()

	assert.Equal(t, new(api.PaymentMethodCard), order.RefundedTo)
	assert.Equal(t, []payment.Purchase{purchase}, sale.Store.ListRefundedPurchases())
	assert.Equal(t, 10000, sale.GetBalanceCents(sale.guest))
}

func TestRefundOrderCreditsAppStorePaymentToWallet(t *testing.T) {
	t.Parallel()
	sale := newSaleFixture(t, 10)
	purchase := sale.payByCard(appStore, sale.createOrder(cardMethod, 1))

	order := testutil.Decode[api.Order](sale.sendRefund(purchase.OrderID))

	assert.Equal(t, new(api.PaymentMethodWallet), order.RefundedTo)
	assert.Equal(t, 11800, sale.GetBalanceCents(sale.guest))
	assert.Equal(t, 1, sale.QueryInt(`SELECT count(*) FROM notifications WHERE body LIKE '%€18.00 was added to your wallet%'`))
}

func TestRefundOrderRejectsUnpaidOrder(t *testing.T) {
	t.Parallel()
	sale := newSaleFixture(t, 10)

	sale.sendRefund(sale.createOrder(cardMethod, 1).ID).RequireRefusal(api.ErrorCodeOrderNotPaid)
}

func TestRefundOrderRejectsTopup(t *testing.T) {
	t.Parallel()
	sale := newSaleFixture(t, 10)

	sale.sendRefund(sale.payByCard(appStore, sale.createTopupOrder(2000)).OrderID).RequireRefusal(api.ErrorCodeTopupNotRefundable)
}

func TestRefundOrderNotifiesRecipientOfPendingTransfer(t *testing.T) {
	t.Parallel()
	sale := newSaleFixture(t, 10)
	order, recipient := sale.createOrder(walletMethod, 2), sale.CreateGuest(0)
	sale.ExecSQL(`UPDATE tickets SET status = 'pendingTransfer', transfer_to_email = $1`, recipient.Email)

	sale.sendRefund(order.ID).RequireStatus(http.StatusOK)

	assert.Equal(t, 1, sale.countNotifications(recipient, "refund"))
}

func (f saleFixture) deleteGuestAfterEvent() {
	f.t.Helper()
	f.Clock.Set(f.event.EndsAt)
	f.guest.Delete(fmt.Sprintf("/me?forfeitCents=%d", f.GetBalanceCents(f.guest))).RequireStatus(http.StatusNoContent)
}

func TestRefundOrderRejectsCreditToDeletedAccount(t *testing.T) {
	t.Parallel()
	sale := newSaleFixture(t, 10)
	walletOrder, appStorePurchase := sale.createOrder(walletMethod, 1), sale.payByCard(appStore, sale.createOrder(cardMethod, 1))
	sale.deleteGuestAfterEvent()

	sale.sendRefund(walletOrder.ID).RequireRefusal(api.ErrorCodeWalletClosed)
	sale.sendRefund(appStorePurchase.OrderID).RequireRefusal(api.ErrorCodeWalletClosed)

	assert.Zero(t, sale.GetBalanceCents(sale.guest))
}

func TestRefundOrderReturnsCardPaymentOfDeletedAccount(t *testing.T) {
	t.Parallel()
	sale := newSaleFixture(t, 10)
	purchase := sale.payByCard(googlePlay, sale.createOrder(cardMethod, 1))
	sale.deleteGuestAfterEvent()

	order := testutil.Decode[api.Order](sale.sendRefund(purchase.OrderID))

	assert.Equal(t, new(api.PaymentMethodCard), order.RefundedTo)
}
