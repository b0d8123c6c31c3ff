package order_test

import (
	"context"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightjar/api"
	"nightjar/internal/testutil"
)

func TestRefundCancelledEventsContinuesPastFailingOrder(t *testing.T) {
	t.Parallel()
	sale := newSaleFixture(t, 10)
	sale.payByCard(appStore, sale.createOrder(cardMethod, 1))
	sale.ExecSQL(`DELETE FROM store_transactions`) // A card order cannot be refunded without its record.
	laterOrder := sale.createOrder(walletMethod, 1)
	sale.sendEventCancellation().RequireStatus(http.StatusOK)

	require.ErrorContains(t, sale.Services.Orders.RefundCancelledEvents(t.Context()), "read store transaction")

	assert.Equal(t, api.OrderStatusRefunded, sale.getOrderStatus(laterOrder.ID))
}

func TestRefundCancelledEventsResumesAfterInterruption(t *testing.T) {
	t.Parallel()
	const orderCount = 5000
	sale := newSaleFixture(t, orderCount)
	sale.createPaidOrders(orderCount)
	sale.sendEventCancellation().RequireStatus(http.StatusOK)
	countRefunds := func() int { return sale.QueryInt(`SELECT count(*) FROM wallet_transactions WHERE type = 'refund'`) }

	// The held order stops the first run at the midpoint, so that it cannot finish early.
	jobContext, interruptJob := context.WithCancel(t.Context())
	defer interruptJob()
	jobErrors := make(chan error, 1)
	lockHolder, err := sale.Pool.Begin(t.Context())
	require.NoError(t, err)
	_, err = lockHolder.Exec(t.Context(), `SELECT 1 FROM orders WHERE id = (SELECT id FROM orders ORDER BY id OFFSET $1 LIMIT 1) FOR UPDATE`, orderCount/2)
	require.NoError(t, err)
	go func() { jobErrors <- sale.Services.Orders.RefundCancelledEvents(jobContext) }()
	assert.Eventually(t, func() bool { return countRefunds() == orderCount/2 }, 5*time.Minute, 100*time.Millisecond)
	interruptJob()
	require.NoError(t, lockHolder.Rollback(t.Context()))
	require.ErrorIs(t, <-jobErrors, context.Canceled)

	var waitGroup sync.WaitGroup
	for _, instance := range []*testutil.Server{sale.StartInstance(), sale.StartInstance()} {
		waitGroup.Go(func() { assert.NoError(t, instance.Services.Orders.RefundCancelledEvents(t.Context())) })
	}
	waitGroup.Wait()

	assert.Equal(t, orderCount, countRefunds())
	assert.Equal(t, orderCount, sale.QueryInt(`SELECT count(*) FROM wallets WHERE balance_cents = $1`, priceCents))
	assert.Equal(t, orderCount, sale.countTickets("refunded"))
}

// createPaidOrders arranges orderCount new guests, each with an empty wallet and one ticket bought from it.
func (f saleFixture) createPaidOrders(orderCount int) {
	f.t.Helper()
	f.ExecSQL(`WITH buyers AS (
			INSERT INTO users (id, email, created_at)
			SELECT gen_random_uuid(), 'buyer' || number || '@example.com', $1 FROM generate_series(1, $2) AS number RETURNING id
		), buyer_wallets AS (
			INSERT INTO wallets (user_id) SELECT id FROM buyers
		), paid_orders AS (
			INSERT INTO orders (id, user_id, kind, method, status, event_id, ticket_type_id, quantity, total_cents, created_at, paid_at)
			SELECT gen_random_uuid(), id, 'tickets', 'wallet', 'paid', $3, $4, 1, $5, $1, $1 FROM buyers RETURNING *
		)
		INSERT INTO tickets (id, order_id, event_id, ticket_type_id, owner_id, created_at)
		SELECT gen_random_uuid(), id, event_id, ticket_type_id, user_id, created_at FROM paid_orders`,
		f.Clock.Now(), orderCount, f.event.ID, f.ticketTypeID, priceCents)
	f.ExecSQL(`INSERT INTO wallet_transactions (id, user_id, type, amount_cents, coins_delta, resulting_balance_cents,
			resulting_coin_balance, order_id, description, created_at)
		SELECT gen_random_uuid(), user_id, entry.type::wallet_transaction_type, entry.amount_cents, 0, entry.balance_cents, 0, entry.order_id, '', created_at
		FROM orders, LATERAL (VALUES ('topup', total_cents, total_cents, NULL), ('payment', -total_cents, 0, orders.id))
			AS entry (type, amount_cents, balance_cents, order_id)
		ORDER BY entry.amount_cents DESC`)
	f.ExecSQL(`UPDATE ticket_types SET sold = sold + $2 WHERE id = $1`, f.ticketTypeID, orderCount)
	f.ExecSQL(`ANALYZE users, wallets, orders, tickets`)
}
