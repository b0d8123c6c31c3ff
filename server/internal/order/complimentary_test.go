package order_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"nightjar/api"
	"nightjar/internal/testutil"
)

func (f saleFixture) sendComplimentaryTickets(email string, quantity int) testutil.Response {
	f.t.Helper()
	return f.admin.Post("/admin/complimentary-tickets", api.ComplimentaryTicketsInput{Email: email, TicketTypeID: f.ticketTypeID, Quantity: quantity})
}

func TestIssueComplimentaryTicketsTakesThemFromStock(t *testing.T) {
	t.Parallel()
	sale := newSaleFixture(t, 10)

	sale.sendComplimentaryTickets(strings.ToUpper(sale.guest.Email)+" ", 2).RequireStatus(http.StatusCreated)

	assert.Equal(t, 2, sale.QueryInt(`SELECT count(*) FROM tickets WHERE owner_id = $1`, sale.guest.UserID))
	assert.Equal(t, 2, sale.getSoldCount())
	assert.Equal(t, 10000, sale.GetBalanceCents(sale.guest))
}

func TestIssueComplimentaryTicketsIsAuditedAndNotified(t *testing.T) {
	t.Parallel()
	sale := newSaleFixture(t, 10)

	sale.sendComplimentaryTickets(sale.guest.Email, 2).RequireStatus(http.StatusCreated)

	assert.Equal(t, 1, sale.countAuditEntries("complimentaryIssued"))
	assert.Equal(t, 1, sale.countNotifications(sale.guest, "ticketIssued"))
}

func TestIssueComplimentaryTicketsRejectsSoldOutType(t *testing.T) {
	t.Parallel()
	sale := newSaleFixture(t, 0)

	sale.sendComplimentaryTickets(sale.guest.Email, 1).RequireRefusal(api.ErrorCodeSoldOut)
}

func TestIssueComplimentaryTicketsRejectsUnknownAddress(t *testing.T) {
	t.Parallel()
	newSaleFixture(t, 10).sendComplimentaryTickets("nobody@example.com", 1).RequireRefusal(api.ErrorCodeGuestNotRegistered)
}

func TestIssueComplimentaryTicketsRejectsMinor(t *testing.T) {
	t.Parallel()
	sale := newSaleFixture(t, 10)
	sale.ExecSQL(`UPDATE users SET birth_date = '2010-01-01' WHERE id = $1`, sale.guest.UserID)

	sale.sendComplimentaryTickets(sale.guest.Email, 1).RequireRefusal(api.ErrorCodeUnderAge)
}
