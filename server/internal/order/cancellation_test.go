package order_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightjar/api"
	"nightjar/internal/database"
	"nightjar/internal/event"
	"nightjar/internal/payment"
	"nightjar/internal/testutil"
)

func (f saleFixture) cancelEventAndRunJobs() {
	f.t.Helper()
	f.sendEventCancellation().RequireStatus(http.StatusOK)
	f.RunJobs()
}

func TestCancelEventRefundsByMethodUsed(t *testing.T) {
	t.Parallel()
	sale := newSaleFixture(t, 10)
	sale.createOrder(walletMethod, 2)
	purchase := sale.payByCard(googlePlay, sale.createOrder(cardMethod, 1))

	sale.cancelEventAndRunJobs()

	assert.Equal(t, 10000, sale.GetBalanceCents(sale.guest))
	assert.Equal(t, []payment.Purchase{purchase}, sale.Store.ListRefundedPurchases())
}

func TestCancelEventVoidsUsedTicketsAndPendingTransfers(t *testing.T) {
	t.Parallel()
	sale := newSaleFixture(t, 10)
	sale.ExecSQL(`UPDATE tickets SET status = 'used' WHERE order_id = $1`, sale.createOrder(walletMethod, 1).ID)
	sale.ExecSQL(`UPDATE tickets SET status = 'pendingTransfer', transfer_to_email = 'jonas@example.com' WHERE order_id = $1`, sale.createOrder(walletMethod, 1).ID)

	sale.cancelEventAndRunJobs()

	assert.Equal(t, 2, sale.QueryInt(`SELECT count(*) FROM tickets WHERE status = 'refunded' AND transfer_to_email IS NULL`))
}

func TestCancelEventEndsReservationsAndWaitlist(t *testing.T) {
	t.Parallel()
	sale := newSaleFixture(t, 1)
	reservation := sale.createOrder(cardMethod, 1)
	waitingGuest := sale.createWaitingGuest()

	sale.cancelEventAndRunJobs()

	assert.Equal(t, api.OrderStatusFailed, sale.getOrderStatus(reservation.ID))
	assert.Zero(t, sale.QueryInt(`SELECT count(*) FROM waitlist_entries`))
	assert.Zero(t, sale.countNotifications(waitingGuest, "stockReturned"))
}

func TestCancelEventCreditsCardDepositToWallet(t *testing.T) {
	t.Parallel()
	sale := newSaleFixture(t, 10)
	sale.payByCard(googlePlay, sale.createDepositOrder(cardMethod))

	sale.cancelEventAndRunJobs()

	assert.Equal(t, 1, sale.countBookings("cancelled"))
	assert.Equal(t, 15000, sale.GetBalanceCents(sale.guest))
	assert.Empty(t, sale.Store.ListRefundedPurchases())
}

func TestCancelEventNotifiesPurchaserAndHolder(t *testing.T) {
	t.Parallel()
	sale := newSaleFixture(t, 10)
	sale.createOrder(walletMethod, 2)
	holder := sale.CreateGuest(0)
	sale.transferTickets(holder)

	sale.cancelEventAndRunJobs()

	assert.Equal(t, 1, sale.countNotifications(sale.guest, "eventCancelled"))
	assert.Equal(t, 1, sale.countNotifications(holder, "eventCancelled"))
}

func TestCancelEventKeepsTicketsOfOtherEvents(t *testing.T) {
	t.Parallel()
	sale := newSaleFixture(t, 10)
	sale.CreateTicket(sale.guest, sale.CreateTonightEvent().ID)

	sale.cancelEventAndRunJobs()

	assert.Equal(t, 1, sale.countTickets("active"))
}

func TestCancelEventIsLoggedOnceWhenRepeated(t *testing.T) {
	t.Parallel()
	sale := newSaleFixture(t, 10)

	sale.cancelEventAndRunJobs()
	sale.cancelEventAndRunJobs()

	assert.Equal(t, 1, sale.countAuditEntries("eventCancelled"))
}

func TestCancelEventRejectsEndedEvent(t *testing.T) {
	t.Parallel()
	sale := newSaleFixture(t, 10)
	sale.Clock.Set(sale.event.EndsAt)

	sale.sendEventCancellation().RequireRefusal(api.ErrorCodeEventEnded)
}

func TestCancelEventRejectsDraft(t *testing.T) {
	t.Parallel()
	sale := newSaleFixture(t, 10)
	sale.ExecSQL(`UPDATE events SET status = 'draft'`)

	sale.sendEventCancellation().RequireRefusal(api.ErrorCodeDraftNotCancellable)
}

func TestCreateTicketOrderWaitsForCancellationInProgress(t *testing.T) {
	t.Parallel()
	sale, responses := newSaleFixture(t, 10), make(chan testutil.Response, 1)

	require.NoError(t, sale.DB.RunInTransaction(t.Context(), func(tx *database.Tx) error {
		if _, err := event.LockExclusive(t.Context(), tx, sale.event.ID); err != nil {
			return err
		}
		go func() { responses <- sale.guest.Post("/orders", sale.newInput(walletMethod, 1)) }()
		sale.WaitForBlockedTransaction()
		return tx.StartEventCancellation(t.Context(), sale.event.ID)
	}))

	(<-responses).RequireRefusal(api.ErrorCodeEventCancelled)
}

func TestCancelEventRefundsConcurrentPurchases(t *testing.T) {
	t.Parallel()
	sale, buyers := newSaleFixture(t, 100), make([]*testutil.Client, 20)
	for index := range buyers {
		buyers[index] = sale.CreateGuest(priceCents)
	}

	responses := testutil.SendConcurrently(len(buyers)+1, func(index int) testutil.Response {
		if index < len(buyers) {
			return buyers[index].Post("/orders", sale.newInput(walletMethod, 1))
		}
		defer sale.RunJobs()
		return sale.sendEventCancellation()
	})

	outcomes := testutil.CountOutcomes(responses)
	assert.Equal(t, len(responses), outcomes[testutil.Success]+outcomes[api.ErrorCodeEventCancelled])
	assert.Zero(t, sale.countTickets("active"))
	for _, buyer := range buyers {
		assert.Equal(t, priceCents, sale.GetBalanceCents(buyer))
	}
}
