package order_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightjar/api"
	"nightjar/internal/testutil"
)

func TestCreateTicketOrderByWalletIssuesTickets(t *testing.T) {
	t.Parallel()
	sale := newSaleFixture(t, 10)

	order := sale.createOrder(walletMethod, 2)

	assert.Equal(t, api.OrderStatusPaid, order.Status)
	assert.Equal(t, 6400, sale.GetBalanceCents(sale.guest))
	assert.Equal(t, 2, sale.countTickets("active"))
}

func TestCreateTicketOrderEarnsNoCoins(t *testing.T) {
	t.Parallel()
	sale := newSaleFixture(t, 10)

	sale.createOrder(walletMethod, 2)

	assert.Zero(t, sale.QueryInt(`SELECT coin_balance FROM wallets WHERE user_id = $1`, sale.guest.UserID))
}

func TestCreateTicketOrderByCardReservesStock(t *testing.T) {
	t.Parallel()
	sale := newSaleFixture(t, 10)

	order := sale.createOrder(cardMethod, 2)

	assert.Equal(t, api.OrderStatusPending, order.Status)
	assert.Equal(t, new("eur_1800"), order.ProductID)
	assert.Equal(t, 2, sale.getSoldCount())
	assert.Zero(t, sale.countTickets("active"))
}

func TestCreateTicketOrderNeedsNoPaymentWhenFree(t *testing.T) {
	t.Parallel()
	sale := newSaleFixture(t, 10, removeProviders)
	input := api.TicketOrderInput{TicketTypeID: sale.CreateTicketType(sale.event.ID, 0, 10), Method: cardMethod, Quantity: 1}

	order := testutil.Decode[api.Order](sale.guest.Post("/orders", input))

	assert.Equal(t, api.OrderStatusPaid, order.Status)
	assert.Equal(t, 1, sale.countTickets("active"))
}

func TestCreateTicketOrderRefusalChangesNothing(t *testing.T) {
	t.Parallel()
	for expectedCode, statement := range map[api.ErrorCode]string{
		api.ErrorCodeSoldOut:             `UPDATE ticket_types SET stock = 0`,
		api.ErrorCodeInsufficientStock:   `UPDATE ticket_types SET stock = 1`,
		api.ErrorCodePriceChanged:        `UPDATE ticket_types SET price_cents = 1900`,
		api.ErrorCodeMaxPerOrderExceeded: `UPDATE ticket_types SET max_per_order = 1`,
		api.ErrorCodeSaleNotStarted:      `UPDATE ticket_types SET sale_starts_at = '2027-06-12 19:00:01Z'`,
		api.ErrorCodeSaleEnded:           `UPDATE ticket_types SET sale_ends_at = '2027-06-12 19:00:00Z'`,
		api.ErrorCodeEventCancelled:      `UPDATE events SET status = 'cancelled'`,
		api.ErrorCodeNotFound:            `UPDATE events SET status = 'draft'`,
		api.ErrorCodeUnderAge:            `UPDATE users SET birth_date = '2009-06-13'`,
		api.ErrorCodeProfileRequired:     `UPDATE users SET birth_date = NULL`,
		api.ErrorCodeWalletBlocked:       `UPDATE wallets SET shortfall_cents = 1`,
	} {
		t.Run(string(expectedCode), func(t *testing.T) {
			t.Parallel()
			sale := newSaleFixture(t, 10)
			sale.ExecSQL(statement)

			sale.guest.Post("/orders", sale.newInput(walletMethod, 2)).RequireRefusal(expectedCode)

			assert.Zero(t, sale.QueryInt(`SELECT count(*) FROM orders`))
			assert.Equal(t, 10000, sale.GetBalanceCents(sale.guest))
		})
	}
}

func TestCreateTicketOrderRejectsInsufficientBalance(t *testing.T) {
	t.Parallel()
	sale := newSaleFixture(t, 10)

	sale.guest.Post("/orders", sale.newInput(walletMethod, 6)).RequireRefusal(api.ErrorCodeInsufficientBalance)

	assert.Zero(t, sale.getSoldCount())
}

func TestCreateTicketOrderRejectsComplimentaryMethod(t *testing.T) {
	t.Parallel()
	sale := newSaleFixture(t, 10)

	sale.guest.Post("/orders", sale.newInput("complimentary", 1)).RequireRefusal(api.ErrorCodeValidationFailed)
}

func TestCreateTicketOrderByCardNeedsProvider(t *testing.T) {
	t.Parallel()
	sale := newSaleFixture(t, 10, removeProviders)

	sale.guest.Post("/orders", sale.newInput(cardMethod, 1)).RequireRefusal(api.ErrorCodeCardPaymentUnavailable)
}

func TestCreateTicketOrderSucceedsAfterMidnight(t *testing.T) {
	t.Parallel()
	sale := newSaleFixture(t, 10)
	sale.Clock.Set(sale.event.StartsAt.Add(150 * time.Minute))

	assert.Equal(t, api.OrderStatusPaid, sale.createOrder(walletMethod, 1).Status)
}

func TestCreateTicketOrderRejectsEndedEvent(t *testing.T) {
	t.Parallel()
	sale := newSaleFixture(t, 10)
	sale.Clock.Set(sale.event.EndsAt)

	sale.guest.Post("/orders", sale.newInput(walletMethod, 1)).RequireRefusal(api.ErrorCodeEventEnded)
}

func TestCreateTicketOrderNeverOversells(t *testing.T) {
	t.Parallel()
	for _, testCase := range []struct{ stock, buyerCount int }{{1, 2}, {10, 100}} {
		t.Run(fmt.Sprintf("%d buyers for stock %d", testCase.buyerCount, testCase.stock), func(t *testing.T) {
			t.Parallel()
			sale := newSaleFixture(t, testCase.stock)
			buyers := make([]*testutil.Client, testCase.buyerCount)
			for index := range buyers {
				buyers[index] = sale.CreateGuest(priceCents)
			}

			responses := testutil.SendConcurrently(len(buyers), func(index int) testutil.Response {
				return buyers[index].Post("/orders", sale.newInput(walletMethod, 1))
			})

			expectedOutcomes := map[api.ErrorCode]int{testutil.Success: testCase.stock, api.ErrorCodeSoldOut: len(buyers) - testCase.stock}
			assert.Equal(t, expectedOutcomes, testutil.CountOutcomes(responses))
			assert.Equal(t, testCase.stock, sale.QueryInt(`SELECT count(*) FROM wallet_transactions WHERE type = 'payment'`))
		})
	}
}

func TestCreateTicketOrderRefusesSoldOutWithoutStockLock(t *testing.T) {
	t.Parallel()
	sale := newSaleFixture(t, 0)
	lockHolder, err := sale.Pool.Begin(t.Context())
	require.NoError(t, err)
	defer func() { assert.NoError(t, lockHolder.Rollback(t.Context())) }()
	_, err = lockHolder.Exec(t.Context(), `SELECT 1 FROM ticket_types FOR UPDATE`)
	require.NoError(t, err)

	sale.guest.Post("/orders", sale.newInput(walletMethod, 1)).RequireRefusal(api.ErrorCodeSoldOut)
}

func TestCreateTicketOrderDebitsOncePerKey(t *testing.T) {
	t.Parallel()
	sale, key := newSaleFixture(t, 10), testutil.WithIdempotencyKey(uuid.New())

	responses := testutil.SendConcurrently(4, func(int) testutil.Response { return sale.guest.Post("/orders", sale.newInput(walletMethod, 1), key) })

	for _, response := range responses {
		assert.Equal(t, testutil.Decode[api.Order](responses[0]), testutil.Decode[api.Order](response))
	}
	assert.Equal(t, 1, sale.QueryInt(`SELECT count(*) FROM orders`))
	assert.Equal(t, 8200, sale.GetBalanceCents(sale.guest))
}

func TestCreateTicketOrderRejectsKeyWithAnotherAmount(t *testing.T) {
	t.Parallel()
	sale, key := newSaleFixture(t, 10), testutil.WithIdempotencyKey(uuid.New())
	sale.guest.Post("/orders", sale.newInput(walletMethod, 1), key).RequireStatus(http.StatusCreated)

	sale.guest.Post("/orders", sale.newInput(walletMethod, 2), key).RequireRefusal(api.ErrorCodeIdempotencyKeyReused)
}

func TestCreateTopupOrderRejectsAmountOutsideLimits(t *testing.T) {
	t.Parallel()
	guest := testutil.NewServer(t).CreateGuest(0)

	for _, amountCents := range []int{-500, 999, 50001} {
		guest.Post("/wallet/topup", api.TopupOrderInput{AmountCents: amountCents}).RequireRefusal(api.ErrorCodeValidationFailed)
	}
}

func TestListCardProvidersReturnsConfiguredProviders(t *testing.T) {
	t.Parallel()
	response := testutil.NewServer(t).NewAnonymousClient().Get("/card-providers")

	assert.Equal(t, []api.CardProvider{appStore, googlePlay}, testutil.Decode[[]api.CardProvider](response))
}

func TestListCardProvidersIsEmptyWithoutProviders(t *testing.T) {
	t.Parallel()
	response := testutil.NewServer(t, removeProviders).NewAnonymousClient().Get("/card-providers")

	assert.JSONEq(t, `[]`, string(response.Body))
}

func TestOrderOfAnotherUserIsNotFound(t *testing.T) {
	t.Parallel()
	sale := newSaleFixture(t, 10)
	order, otherGuest := sale.createOrder(cardMethod, 1), sale.CreateGuest(0)
	receipt := api.ReceiptInput{Provider: appStore, Receipt: sale.encodePurchase(newPurchase(order))}

	otherGuest.Get(formatOrderPath(order.ID, "")).RequireRefusal(api.ErrorCodeNotFound)
	otherGuest.Post(formatOrderPath(order.ID, "/cancel"), nil).RequireRefusal(api.ErrorCodeNotFound)
	otherGuest.Post(formatOrderPath(order.ID, "/receipt"), receipt).RequireRefusal(api.ErrorCodeNotFound)
}
