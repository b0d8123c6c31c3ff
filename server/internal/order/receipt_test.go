package order_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"nightjar/api"
	"nightjar/internal/payment"
	"nightjar/internal/testutil"
)

func TestSubmitReceiptIssuesTickets(t *testing.T) {
	t.Parallel()
	sale := newSaleFixture(t, 10)

	result := sale.submitReceipt(appStore, newPurchase(sale.createOrder(cardMethod, 2)))

	assert.Equal(t, api.ReceiptOutcomePaid, result.Outcome)
	assert.Equal(t, api.OrderStatusPaid, result.Order.Status)
	assert.Equal(t, 2, sale.countTickets("active"))
}

func TestSubmitReceiptCreditsTopupWithCardTender(t *testing.T) {
	t.Parallel()
	sale := newSaleFixture(t, 10)

	sale.payByCard(appStore, sale.createTopupOrder(2000))

	assert.Equal(t, 12000, sale.GetBalanceCents(sale.guest))
	assert.Equal(t, 1, sale.QueryInt(`SELECT count(*) FROM wallet_transactions WHERE type = 'topup' AND tender = 'card'`))
}

func TestSubmitReceiptAfterRestartIssuesTicketsOnce(t *testing.T) {
	t.Parallel()
	sale := newSaleFixture(t, 10)
	purchase := newPurchase(sale.createOrder(cardMethod, 2))
	sale.guest = sale.guest.ConnectTo(sale.StartInstance())

	responses := testutil.SendConcurrently(5, func(int) testutil.Response { return sale.sendReceipt(appStore, purchase) })

	for _, response := range responses {
		assert.Equal(t, api.ReceiptOutcomePaid, testutil.Decode[api.ReceiptResult](response).Outcome)
	}
	assert.Equal(t, 2, sale.countTickets("active"))
	assert.Equal(t, 10000, sale.GetBalanceCents(sale.guest))
}

func TestSubmitReceiptReplaysWithoutStore(t *testing.T) {
	t.Parallel()
	sale := newSaleFixture(t, 10)
	purchase := sale.payByCard(googlePlay, sale.createOrder(cardMethod, 1))
	sale.Store.SetError(errStoreOffline)

	assert.Equal(t, api.ReceiptOutcomePaid, sale.submitReceipt(googlePlay, purchase).Outcome)
}

func TestSubmitReceiptRecognizesReissuedReceipt(t *testing.T) {
	t.Parallel()
	sale := newSaleFixture(t, 10)
	purchase := sale.payByCard(appStore, sale.createTopupOrder(2000))
	purchase.Reference = "reissued"

	assert.Equal(t, api.ReceiptOutcomePaid, sale.submitReceipt(appStore, purchase).Outcome)
	assert.Equal(t, 12000, sale.GetBalanceCents(sale.guest))
}

func TestSubmitReceiptRefundsLatePurchaseOnce(t *testing.T) {
	t.Parallel()
	sale := newSaleFixture(t, 10)
	purchase := newPurchase(sale.createOrder(cardMethod, 1))
	sale.Clock.Advance(11 * time.Minute)

	for range 2 {
		result := sale.submitReceipt(googlePlay, purchase)
		assert.Equal(t, api.ReceiptOutcomeRefundedToCard, result.Outcome)
		assert.Equal(t, api.OrderStatusFailed, result.Order.Status)
		sale.RunJobs()
	}

	assert.Equal(t, []payment.Purchase{purchase}, sale.Store.ListRefundedPurchases())
}

func TestSubmitReceiptCreditsLateAppStorePurchaseOnce(t *testing.T) {
	t.Parallel()
	sale := newSaleFixture(t, 10)
	purchase := newPurchase(sale.createOrder(cardMethod, 2))
	sale.Clock.Advance(11 * time.Minute)
	sale.RunJobs()

	responses := testutil.SendConcurrently(4, func(int) testutil.Response { return sale.sendReceipt(appStore, purchase) })

	for _, response := range responses {
		assert.Equal(t, api.ReceiptOutcomeRefundedToWallet, testutil.Decode[api.ReceiptResult](response).Outcome)
	}
	assert.Equal(t, 13600, sale.GetBalanceCents(sale.guest))
	assert.Equal(t, 1, sale.countNotifications(sale.guest, "refund"))
}

func TestSubmitReceiptRefundsSecondPurchaseOfPaidOrder(t *testing.T) {
	t.Parallel()
	sale := newSaleFixture(t, 10)
	order := sale.createOrder(cardMethod, 1)
	sale.payByCard(googlePlay, order)
	secondPurchase := newPurchase(order)

	result := sale.submitReceipt(googlePlay, secondPurchase)
	sale.RunJobs()

	assert.Equal(t, api.OrderStatusPaid, result.Order.Status)
	assert.Equal(t, 1, sale.countTickets("active"))
	assert.Equal(t, []payment.Purchase{secondPurchase}, sale.Store.ListRefundedPurchases())
}

func TestSubmitReceiptRefundsWrongProductOrQuantityAtPricePaid(t *testing.T) {
	t.Parallel()
	sale := newSaleFixture(t, 10)
	order := sale.createOrder(cardMethod, 2)
	wrongProduct, wrongQuantity := newPurchase(order), newPurchase(order)
	wrongProduct.ProductID, wrongQuantity.Quantity = "eur_100", 1

	sale.submitReceipt(appStore, wrongProduct)
	sale.submitReceipt(appStore, wrongQuantity)

	assert.Equal(t, api.OrderStatusPending, sale.getOrderStatus(order.ID))
	assert.Equal(t, 10000+2*100+priceCents, sale.GetBalanceCents(sale.guest))
}

func TestSubmitReceiptRejectsUnknownProduct(t *testing.T) {
	t.Parallel()
	sale := newSaleFixture(t, 10)
	purchase := newPurchase(sale.createOrder(cardMethod, 1))

	for _, purchase.ProductID = range []string{"1800", "eur_", "eur_-5", "eur_99999999999"} {
		sale.sendReceipt(appStore, purchase).RequireRefusal(api.ErrorCodeReceiptInvalid)
	}
}

func TestSubmitReceiptRejectsReceiptOfAnotherOrder(t *testing.T) {
	t.Parallel()
	sale := newSaleFixture(t, 10)
	receipt := api.ReceiptInput{Provider: appStore, Receipt: sale.encodePurchase(newPurchase(sale.createTopupOrder(2000)))}

	sale.guest.Post(formatOrderPath(sale.createTopupOrder(2000).ID, "/receipt"), receipt).RequireRefusal(api.ErrorCodeReceiptOrderMismatch)
}

func TestSubmitReceiptRejectsTransactionThatPaidAnotherOrder(t *testing.T) {
	t.Parallel()
	sale := newSaleFixture(t, 10)
	purchase := sale.payByCard(appStore, sale.createTopupOrder(2000))
	purchase.OrderID = sale.createTopupOrder(2000).ID

	sale.sendReceipt(appStore, purchase).RequireRefusal(api.ErrorCodeReceiptOrderMismatch)
}

func TestSubmitReceiptCanBeRetriedAfterRefusal(t *testing.T) {
	t.Parallel()
	sale := newSaleFixture(t, 10)
	purchase := newPurchase(sale.createOrder(cardMethod, 1))
	for expectedCode, storeErr := range map[api.ErrorCode]error{
		api.ErrorCodeStoreUnreachable: errStoreOffline,
		api.ErrorCodePurchasePending:  payment.ErrPurchasePending,
		api.ErrorCodeReceiptInvalid:   payment.ErrInvalidReceipt,
	} {
		sale.Store.SetError(storeErr)
		sale.sendReceipt(googlePlay, purchase).RequireRefusal(expectedCode)
	}
	sale.Store.SetError(nil)

	assert.Equal(t, api.ReceiptOutcomePaid, sale.submitReceipt(googlePlay, purchase).Outcome)
}

func TestSubmitReceiptRefundsPurchaseForCancelledEvent(t *testing.T) {
	t.Parallel()
	sale := newSaleFixture(t, 10)
	purchase := newPurchase(sale.createOrder(cardMethod, 1))
	sale.sendEventCancellation().RequireStatus(http.StatusOK)

	result := sale.submitReceipt(appStore, purchase)

	assert.Equal(t, api.ReceiptOutcomeRefundedToWallet, result.Outcome)
	assert.Equal(t, api.OrderStatusFailed, result.Order.Status)
}

func TestSubmitReceiptAgainstCancelOrderYieldsTicketOrRefund(t *testing.T) {
	t.Parallel()
	const attemptCount = 10
	sale := newSaleFixture(t, attemptCount)

	for range attemptCount {
		order := sale.createOrder(cardMethod, 1)
		testutil.SendConcurrently(2, func(index int) testutil.Response {
			if index == 0 {
				return sale.guest.Post(formatOrderPath(order.ID, "/cancel"), nil)
			}
			return sale.sendReceipt(appStore, newPurchase(order))
		})
	}

	assert.Equal(t, 10000+(attemptCount-sale.countTickets("active"))*priceCents, sale.GetBalanceCents(sale.guest))
}
