package order_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"nightjar/api"
	"nightjar/internal/testutil"
)

func (f saleFixture) getEventCancellation(eventID uuid.UUID) testutil.Response {
	f.t.Helper()
	return f.admin.Get("/admin/events/" + eventID.String() + "/cancellation")
}

func TestGetEventCancellationSumsOnlyPaidOrdersOfEvent(t *testing.T) {
	t.Parallel()
	sale := newSaleFixture(t, 10)
	sale.sendRefund(sale.createOrder(walletMethod, 1).ID).RequireStatus(http.StatusOK)
	sale.createOrder(walletMethod, 2)
	sale.createDepositOrder(walletMethod)
	sale.createOrder(cardMethod, 3)
	sale.CreateTicket(sale.guest, sale.CreateTonightEvent().ID)

	cancellation := testutil.Decode[api.EventCancellation](sale.getEventCancellation(sale.event.ID))

	assert.Equal(t, api.EventCancellation{
		TicketCount: 2, TicketRefundCents: 3600, DepositCount: 1, DepositRefundCents: 5000, TotalRefundCents: 8600, RemainingOrderCount: 3,
	}, cancellation)
}

func TestGetEventCancellationReportsProgress(t *testing.T) {
	t.Parallel()
	sale := newSaleFixture(t, 10)
	sale.createOrder(walletMethod, 2)
	sale.sendEventCancellation().RequireStatus(http.StatusOK)
	assert.Equal(t, 1, testutil.Decode[api.EventCancellation](sale.getEventCancellation(sale.event.ID)).RemainingOrderCount)

	sale.RunJobs()

	assert.Zero(t, testutil.Decode[api.EventCancellation](sale.getEventCancellation(sale.event.ID)))
}

func TestGetEventCancellationRejectsUnknownEvent(t *testing.T) {
	t.Parallel()

	newSaleFixture(t, 10).getEventCancellation(uuid.New()).RequireRefusal(api.ErrorCodeNotFound)
}
