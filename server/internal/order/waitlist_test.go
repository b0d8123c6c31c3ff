package order_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightjar/api"
	"nightjar/internal/testutil"
)

func (f saleFixture) getWaitlistPath() string {
	return "/ticket-types/" + f.ticketTypeID.String() + "/waitlist"
}

func (f saleFixture) createWaitingGuest() *testutil.Client {
	f.t.Helper()
	guest := f.CreateGuest(0)
	guest.Post(f.getWaitlistPath(), nil).RequireStatus(http.StatusNoContent)
	return guest
}

func listWaitlistEntries(guest *testutil.Client) []api.WaitlistEntry {
	return testutil.Decode[[]api.WaitlistEntry](guest.Get("/me/waitlist"))
}

func TestJoinWaitlistTwiceListsOneOwnEntry(t *testing.T) {
	t.Parallel()
	sale := newSaleFixture(t, 0)
	guest := sale.createWaitingGuest()

	guest.Post(sale.getWaitlistPath(), nil).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []api.WaitlistEntry{{TicketTypeID: sale.ticketTypeID, EventID: sale.event.ID}}, listWaitlistEntries(guest))
	assert.Empty(t, listWaitlistEntries(sale.guest))
}

func TestJoinWaitlistRejectsTypeWithStock(t *testing.T) {
	t.Parallel()
	sale := newSaleFixture(t, 1)

	sale.guest.Post(sale.getWaitlistPath(), nil).RequireRefusal(api.ErrorCodeNotSoldOut)
}

func TestLeaveWaitlistRemovesOnlyOwnEntry(t *testing.T) {
	t.Parallel()
	sale := newSaleFixture(t, 0)
	guest, otherGuest := sale.createWaitingGuest(), sale.createWaitingGuest()

	guest.Delete(sale.getWaitlistPath()).RequireStatus(http.StatusNoContent)

	assert.Empty(t, listWaitlistEntries(guest))
	assert.Len(t, listWaitlistEntries(otherGuest), 1)
}

func TestWaitlistIsNotifiedOnceAfterRefund(t *testing.T) {
	t.Parallel()
	sale := newSaleFixture(t, 1)
	order := sale.createOrder(walletMethod, 1)
	guest := sale.createWaitingGuest()
	sale.RunJobs()
	require.Zero(t, sale.countNotifications(guest, "stockReturned"))

	sale.sendRefund(order.ID).RequireStatus(http.StatusOK)
	sale.RunJobs()
	sale.RunJobs()

	assert.Equal(t, 1, sale.countNotifications(guest, "stockReturned"))
}

func TestWaitlistIsNotifiedWhenStockIsRaised(t *testing.T) {
	t.Parallel()
	sale := newSaleFixture(t, 0)
	guest := sale.createWaitingGuest()

	sale.ExecSQL(`UPDATE ticket_types SET stock = 5`)
	sale.RunJobs()

	assert.Equal(t, 1, sale.countNotifications(guest, "stockReturned"))
}

func TestWaitlistIsNotNotifiedAfterSaleEnd(t *testing.T) {
	t.Parallel()
	sale := newSaleFixture(t, 0)
	guest := sale.createWaitingGuest()

	sale.ExecSQL(`UPDATE ticket_types SET stock = 5, sale_ends_at = $1`, sale.Clock.Now())
	sale.RunJobs()

	assert.Zero(t, sale.countNotifications(guest, "stockReturned"))
}
