package order_test

import (
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightjar/api"
	"nightjar/internal/pagination"
	"nightjar/internal/testutil"
)

func (f saleFixture) searchOrders(query string) api.AdminOrderPage {
	f.t.Helper()
	return testutil.Decode[api.AdminOrderPage](f.admin.Get("/admin/orders?" + query))
}

func TestSearchOrdersMatchesEmailNameAndID(t *testing.T) {
	t.Parallel()
	sale := newSaleFixture(t, 10)
	order := sale.createOrder(walletMethod, 1)
	sale.CreateTicket(sale.CreateGuest(0), sale.event.ID)
	sale.ExecSQL(`UPDATE users SET display_name = 'Jonas Berg' WHERE id = $1`, sale.guest.UserID)
	expectedItems := []api.AdminOrder{{
		Order: order, PurchaserName: "Jonas Berg", PurchaserEmail: sale.guest.Email, Event: &sale.event, TicketTypeName: new("General admission"),
	}}

	for _, searchText := range []string{sale.guest.Email[:20], " jonas b", order.ID.String()} {
		assert.Equal(t, expectedItems, sale.searchOrders("search="+url.QueryEscape(searchText)).Items, searchText)
	}
}

func TestSearchOrdersTreatsWildcardsLiterally(t *testing.T) {
	t.Parallel()
	sale := newSaleFixture(t, 10)
	sale.createOrder(walletMethod, 1)

	for _, searchText := range []string{"%", "_", `\`} {
		assert.Empty(t, sale.searchOrders("search="+url.QueryEscape(searchText)).Items, searchText)
	}
}

func TestSearchOrdersFiltersByEvent(t *testing.T) {
	t.Parallel()
	sale := newSaleFixture(t, 10)
	sale.createOrder(walletMethod, 1)
	sale.createTopupOrder(1000)

	assert.Len(t, sale.searchOrders("").Items, 2)
	assert.Len(t, sale.searchOrders("eventId="+sale.event.ID.String()).Items, 1)
}

func TestSearchOrdersPagesNewestFirst(t *testing.T) {
	t.Parallel()
	sale := newSaleFixture(t, 10)
	oldestOrder := sale.createOrder(walletMethod, 1)
	for range pagination.PageSize {
		sale.createTopupOrder(1000)
	}

	firstPage := sale.searchOrders("")
	require.NotNil(t, firstPage.NextCursor)
	lastPage := sale.searchOrders("cursor=" + *firstPage.NextCursor)

	require.Len(t, lastPage.Items, 1)
	assert.Equal(t, oldestOrder, lastPage.Items[0].Order)
	assert.Nil(t, lastPage.NextCursor)
}
