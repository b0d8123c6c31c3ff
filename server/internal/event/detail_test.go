package event_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightjar/api"
	"nightjar/internal/testutil"
)

func TestGetEventReturnsTicketTypesAndProgram(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	_, _, ticketTypeID := f.sellTicket()
	slot := f.CreateSlot(f.tonight.ID, f.CreateDJ("Nuvia Kess").ID, f.tonight.StartsAt)

	assert.Equal(t, api.EventDetail{
		Event:        f.tonight,
		VenueAddress: testutil.NewVenueInput().Address,
		Sale:         api.EventSale{State: api.SaleStateOnSale, LowestPriceCents: new(1800), RemainingCount: 99},
		TicketTypes: []api.TicketType{
			{ID: ticketTypeID, Name: "General admission", PriceCents: 1800, RemainingCount: 99, MaxPerOrder: 10, SaleState: api.SaleStateOnSale},
		},
		Slots: []api.Slot{slot},
	}, f.getTonight())
}

func TestGetEventCountsOnlyActiveVIPAreas(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	areaID := f.createVIPArea()
	require.True(t, f.getTonight().HasVIPAreas)

	f.ExecSQL(`UPDATE vip_areas SET is_active = false WHERE id = $1`, areaID)

	assert.False(t, f.getTonight().HasVIPAreas)
}

func TestGetEventHidesDraft(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.SetEventStatus(f.tonight.ID, api.EventStatusDraft)

	f.visitor.Get("/events/" + f.tonight.ID.String()).RequireRefusal(api.ErrorCodeNotFound)
}

func TestGetEventReturnsCancelledEventOffSale(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.CreateTicketType(f.tonight.ID, 1800, 10)

	f.SetEventStatus(f.tonight.ID, api.EventStatusCancelled)

	assert.Equal(t, api.SaleStateEnded, f.getTonight().Sale.State)
}

func TestGetEventReturnsPastEventOffSale(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.CreateTicketType(f.tonight.ID, 1800, 10)

	f.Clock.Set(f.tonight.EndsAt)

	assert.Equal(t, api.SaleStateEnded, f.getTonight().Sale.State)
}

func TestGetAdminEventReportsSales(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.sellTicket()

	assert.True(t, testutil.Decode[api.AdminEvent](f.admin.Get("/admin/events/"+f.tonight.ID.String())).HasSales)
}
