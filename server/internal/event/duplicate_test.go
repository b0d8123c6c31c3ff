package event_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightjar/api"
	"nightjar/internal/testutil"
)

func duplicateEvent(f fixture, eventID uuid.UUID) api.AdminEvent {
	return testutil.Decode[api.AdminEvent](f.admin.Post("/admin/events/"+eventID.String()+"/duplicate", nil))
}

func TestDuplicateEventCreatesDraftOneWeekLater(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	duplicate := duplicateEvent(f, f.tonight.ID).Event

	expected := f.tonight
	expected.ID, expected.Status = duplicate.ID, api.EventStatusDraft
	expected.DoorsAt, expected.StartsAt, expected.EndsAt = expected.DoorsAt.AddDate(0, 0, 7), expected.StartsAt.AddDate(0, 0, 7), expected.EndsAt.AddDate(0, 0, 7)
	assert.Equal(t, expected, duplicate)
}

func TestDuplicateEventCopiesTicketTypesWithoutSales(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	_, _, ticketTypeID := f.sellTicket()
	f.ExecSQL(`UPDATE ticket_types SET sale_ends_at = $2 WHERE id = $1`, ticketTypeID, f.tonight.DoorsAt)

	ticketTypes := duplicateEvent(f, f.tonight.ID).TicketTypes

	require.Len(t, ticketTypes, 1)
	assert.Equal(t, api.AdminTicketType{
		ID: ticketTypes[0].ID, Version: 1, Name: "General admission", PriceCents: 1800, Stock: 100, MaxPerOrder: 10,
		SaleEndsAt: new(f.tonight.DoorsAt.AddDate(0, 0, 7)),
	}, ticketTypes[0])
}

func TestDuplicateEventKeepsWallClockTimeAcrossClockChange(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	summerStart := time.Date(2027, time.October, 29, 21, 0, 0, 0, time.UTC) // 23:00 in Berlin.

	duplicate := duplicateEvent(f, f.CreateEvent(summerStart).ID)

	assert.Equal(t, time.Date(2027, time.November, 5, 22, 0, 0, 0, time.UTC), duplicate.Event.StartsAt)
}

func TestDuplicateEventMovesSkippedSlotBoundaryToClockChange(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	source, djID := f.CreateEvent(time.Date(2027, time.March, 20, 22, 0, 0, 0, time.UTC)), f.CreateDJ("Nuvia Kess").ID
	f.CreateSlot(source.ID, djID, source.StartsAt.Add(90*time.Minute))  // 00:30 to 02:30 in Berlin.
	f.CreateSlot(source.ID, djID, source.StartsAt.Add(210*time.Minute)) // 02:30 to 04:30.

	slots := duplicateEvent(f, source.ID).Slots

	clockChange := time.Date(2027, time.March, 28, 1, 0, 0, 0, time.UTC)
	require.Len(t, slots, 2)
	assert.Equal(t, clockChange, slots[0].EndsAt)
	assert.Equal(t, clockChange, slots[1].StartsAt)
}
