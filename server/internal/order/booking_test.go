package order_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"nightjar/api"
)

func TestDepositReceiptRequestsBooking(t *testing.T) {
	t.Parallel()
	sale := newSaleFixture(t, 10)

	sale.payByCard(appStore, sale.createDepositOrder(cardMethod))

	assert.Equal(t, 1, sale.countBookings("requested"))
}

func TestDepositReceiptIsRefundedAfterEventStart(t *testing.T) {
	t.Parallel()
	sale := newSaleFixture(t, 10)
	sale.Clock.Set(sale.event.StartsAt.Add(-time.Minute))
	purchase := newPurchase(sale.createDepositOrder(cardMethod))
	sale.Clock.Set(sale.event.StartsAt)

	result := sale.submitReceipt(appStore, purchase)

	assert.Equal(t, api.ReceiptOutcomeRefundedToWallet, result.Outcome)
	assert.Equal(t, 1, sale.countBookings("cancelled"))
}

func TestDepositReceiptIsRefundedWhenAreaIsConfirmed(t *testing.T) {
	t.Parallel()
	sale := newSaleFixture(t, 10)
	purchase := newPurchase(sale.createDepositOrder(cardMethod))
	sale.ExecSQL(`UPDATE vip_bookings SET status = 'confirmed', area_id = (SELECT area_id FROM vip_bookings WHERE deposit_order_id = $1)
		WHERE deposit_order_id = $2`, purchase.OrderID, sale.createDepositOrder(walletMethod).ID)

	result := sale.submitReceipt(googlePlay, purchase)

	assert.Equal(t, api.ReceiptOutcomeRefundedToCard, result.Outcome)
	assert.Equal(t, api.OrderStatusFailed, result.Order.Status)
	assert.Equal(t, 1, sale.countBookings("cancelled"))
}

func TestExpiredDepositCancelsBooking(t *testing.T) {
	t.Parallel()
	sale := newSaleFixture(t, 10)
	sale.createDepositOrder(cardMethod)

	sale.Clock.Advance(10 * time.Minute)
	sale.RunJobs()

	assert.Equal(t, 1, sale.countBookings("cancelled"))
}

func TestRefundOrderCancelsBooking(t *testing.T) {
	t.Parallel()
	sale := newSaleFixture(t, 10)

	sale.sendRefund(sale.createDepositOrder(walletMethod).ID).RequireStatus(http.StatusOK)

	assert.Equal(t, 1, sale.countBookings("cancelled"))
	assert.Equal(t, 10000, sale.GetBalanceCents(sale.guest))
}
