package order_test

import (
	"errors"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightjar/internal/payment"
)

var errStoreOffline = errors.New("store is offline")

func TestSettlePurchasesConsumesPaidPurchaseOnce(t *testing.T) {
	t.Parallel()
	sale := newSaleFixture(t, 10)
	purchase := sale.payByCard(googlePlay, sale.createOrder(cardMethod, 1))

	sale.RunJobs()
	sale.Clock.Advance(time.Hour)
	sale.RunJobs()

	assert.Equal(t, []payment.Purchase{purchase}, sale.Store.ListConsumedPurchases())
}

func TestSettlePurchasesRetriesFailedRefundAfterDelay(t *testing.T) {
	t.Parallel()
	sale := newSaleFixture(t, 10)
	purchase := sale.payByCard(googlePlay, sale.createOrder(cardMethod, 1))
	sale.sendRefund(purchase.OrderID).RequireStatus(http.StatusOK)
	sale.Store.SetError(errStoreOffline)
	require.ErrorIs(t, sale.Services.Orders.SettlePurchases(t.Context()), errStoreOffline)
	sale.Store.SetError(nil)

	sale.RunJobs()
	require.Empty(t, sale.Store.ListRefundedPurchases())
	sale.Clock.Advance(time.Minute)
	sale.RunJobs()

	assert.Equal(t, []payment.Purchase{purchase}, sale.Store.ListRefundedPurchases())
}

func TestSettlePurchasesDoesNotConsumeRefundedPurchase(t *testing.T) {
	t.Parallel()
	sale := newSaleFixture(t, 10)
	sale.sendRefund(sale.payByCard(googlePlay, sale.createOrder(cardMethod, 1)).OrderID).RequireStatus(http.StatusOK)

	sale.RunJobs()

	assert.Empty(t, sale.Store.ListConsumedPurchases())
}

func TestSettlePurchasesCallsStoreOnceAcrossConcurrentRuns(t *testing.T) {
	t.Parallel()
	sale := newSaleFixture(t, 10)
	for range 10 {
		sale.payByCard(googlePlay, sale.createTopupOrder(1000))
	}

	var waitGroup sync.WaitGroup
	for range 4 {
		waitGroup.Go(func() { assert.NoError(t, sale.Services.Orders.SettlePurchases(t.Context())) })
	}
	waitGroup.Wait()

	assert.Len(t, sale.Store.ListConsumedPurchases(), 10)
}
