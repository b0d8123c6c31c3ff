package order_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"nightjar/api"
	"nightjar/internal/testutil"
)

func TestCreateTicketOrderReplacesOwnReservationOfLastTickets(t *testing.T) {
	t.Parallel()
	sale := newSaleFixture(t, 3)
	reservation := sale.createOrder(cardMethod, 3)

	sale.createOrder(walletMethod, 2)

	assert.Equal(t, api.OrderStatusFailed, sale.getOrderStatus(reservation.ID))
	assert.Equal(t, 2, sale.getSoldCount())
}

func TestRefusedTicketOrderKeepsEarlierReservation(t *testing.T) {
	t.Parallel()
	sale := newSaleFixture(t, 10)
	reservation := sale.createOrder(cardMethod, 1)

	sale.guest.Post("/orders", sale.newInput(walletMethod, 6)).RequireRefusal(api.ErrorCodeInsufficientBalance)

	assert.Equal(t, api.OrderStatusPending, sale.getOrderStatus(reservation.ID))
}

func TestConcurrentCardOrdersLeaveOneReservation(t *testing.T) {
	t.Parallel()
	sale := newSaleFixture(t, 10)

	responses := testutil.SendConcurrently(8, func(int) testutil.Response { return sale.guest.Post("/orders", sale.newInput(cardMethod, 2)) })

	assert.Equal(t, map[api.ErrorCode]int{testutil.Success: 8}, testutil.CountOutcomes(responses))
	assert.Equal(t, 2, sale.getSoldCount())
}

func TestCancelOrderReleasesStockOnce(t *testing.T) {
	t.Parallel()
	sale := newSaleFixture(t, 10)
	sale.createOrder(walletMethod, 3)
	order := sale.createOrder(cardMethod, 2)

	responses := testutil.SendConcurrently(4, func(int) testutil.Response { return sale.guest.Post(formatOrderPath(order.ID, "/cancel"), nil) })

	for _, response := range responses {
		assert.Equal(t, api.OrderStatusFailed, testutil.Decode[api.Order](response).Status)
	}
	assert.Equal(t, 3, sale.getSoldCount())
}

func TestCancelOrderRejectsPaidOrder(t *testing.T) {
	t.Parallel()
	sale := newSaleFixture(t, 10)

	sale.guest.Post(formatOrderPath(sale.createOrder(walletMethod, 1).ID, "/cancel"), nil).RequireRefusal(api.ErrorCodeOrderAlreadyPaid)
}

func TestReservationLastsNineMinutes(t *testing.T) {
	t.Parallel()
	sale := newSaleFixture(t, 1)
	sale.createOrder(cardMethod, 1)

	sale.Clock.Advance(9 * time.Minute)
	sale.RunJobs()

	sale.CreateGuest(priceCents).Post("/orders", sale.newInput(walletMethod, 1)).RequireRefusal(api.ErrorCodeSoldOut)
}

func TestReservationExpiresAcrossRestart(t *testing.T) {
	t.Parallel()
	sale := newSaleFixture(t, 1)
	order := sale.createOrder(cardMethod, 1)

	restartedServer := sale.StartInstance()
	sale.Clock.Advance(10 * time.Minute)
	restartedServer.RunJobs()

	assert.Equal(t, api.OrderStatusFailed, sale.getOrderStatus(order.ID))
	restartedServer.CreateGuest(priceCents).Post("/orders", sale.newInput(walletMethod, 1)).RequireStatus(http.StatusCreated)
}
