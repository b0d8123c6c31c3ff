package event_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"nightjar/api"
	"nightjar/internal/testutil"
)

func TestCreateTicketTypeRejectsEmptySaleWindow(t *testing.T) {
	t.Parallel()
	f, input := newFixture(t), newTicketTypeInput()
	input.SaleStartsAt, input.SaleEndsAt = &f.tonight.DoorsAt, &f.tonight.DoorsAt

	assert.Contains(t, f.postTicketType(input).RequireRefusal(api.ErrorCodeValidationFailed).Fields, "saleEndsAt")
}

func TestCreateTicketTypeRejectsSaleStartAfterEvent(t *testing.T) {
	t.Parallel()
	f, input := newFixture(t), newTicketTypeInput()
	input.SaleStartsAt = &f.tonight.EndsAt

	assert.Contains(t, f.postTicketType(input).RequireRefusal(api.ErrorCodeValidationFailed).Fields, "saleStartsAt")
}

func TestCreateTicketTypeRejectsCancelledEvent(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.SetEventStatus(f.tonight.ID, api.EventStatusCancelled)

	f.postTicketType(newTicketTypeInput()).RequireRefusal(api.ErrorCodeEventCancelled)
}

func TestUpdateTicketTypeLowersStockToSold(t *testing.T) {
	t.Parallel()
	f, input := newFixture(t), newTicketTypeInput()
	_, _, ticketTypeID := f.sellTicket()
	input.Stock = 1

	f.admin.Put(testutil.FormatEditPath("ticket-types", ticketTypeID, 1), input).RequireStatus(http.StatusOK)

	assert.Equal(t, api.SaleStateSoldOut, f.getTonight().Sale.State)
}

func TestUpdateTicketTypeRejectsStockBelowSold(t *testing.T) {
	t.Parallel()
	f, input := newFixture(t), newTicketTypeInput()
	_, _, ticketTypeID := f.sellTicket()
	input.Stock = 0

	f.admin.Put(testutil.FormatEditPath("ticket-types", ticketTypeID, 1), input).RequireRefusal(api.ErrorCodeStockBelowSold)
}

func TestUpdateTicketTypeRejectsOutdatedVersion(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	path := testutil.FormatEditPath("ticket-types", f.CreateTicketType(f.tonight.ID, 1800, 10), 1)
	f.admin.Put(path, newTicketTypeInput()).RequireStatus(http.StatusOK)

	f.admin.Put(path, newTicketTypeInput()).RequireRefusal(api.ErrorCodeEditConflict)
}

func TestDeleteTicketTypeRemovesIt(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.admin.Delete("/admin/ticket-types/" + f.CreateTicketType(f.tonight.ID, 1800, 10).String()).RequireStatus(http.StatusNoContent)

	assert.Empty(t, f.getTonight().TicketTypes)
}

func TestDeleteTicketTypeWithSalesIsRefusedAndItsTicketsStillScan(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	holder, ticketID, ticketTypeID := f.sellTicket()

	f.admin.Delete("/admin/ticket-types/" + ticketTypeID.String()).RequireRefusal(api.ErrorCodeTicketTypeHasSales)

	assert.Equal(t, api.ScanResultValid, f.admin.ScanAtDoor(f.tonight.ID, holder.FetchCurrentTicketPayload(ticketID)).Result)
}
