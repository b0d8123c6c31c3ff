package ticket_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightjar/api"
	"nightjar/internal/pagination"
	"nightjar/internal/testutil"
)

func TestGetTicketOverviewDescribesTicket(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	tickets := getOverview(f.owner).Tickets

	require.Len(t, tickets, 1)
	assert.Equal(t, api.Ticket{
		ID: f.ticketID, Event: f.event, TicketTypeName: "General admission", Status: api.TicketStatusActive,
		CanShare: true, QRRevision: tickets[0].QRRevision,
	}, tickets[0])
}

func TestGetTicketOverviewListsSoonestEventFirst(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	earlierTicketID := f.CreateTicket(f.owner, f.CreateEvent(f.event.StartsAt.Add(-time.Hour)).ID)

	assert.Equal(t, []uuid.UUID{earlierTicketID, f.ticketID}, listIDs(getOverview(f.owner).Tickets))
}

func TestGetTicketOverviewOmitsAnotherUsersTicketsAndOffers(t *testing.T) {
	t.Parallel()
	f := newPendingFixture(t)

	assert.Equal(t, api.TicketOverview{Tickets: []api.Ticket{}, Offers: []api.TicketOffer{}}, getOverview(f.CreateGuest(0)))
}

func TestGetTicketOverviewKeepsTicketWhileEventRuns(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.Clock.Set(f.event.EndsAt.Add(-time.Second))

	assert.Equal(t, []uuid.UUID{f.ticketID}, listIDs(getOverview(f.owner).Tickets))
	assert.Empty(t, listPastTickets(f.owner))
}

func TestListPastTicketsTakesTicketAtEventEnd(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.Clock.Set(f.event.EndsAt)

	assert.Empty(t, getOverview(f.owner).Tickets)
	assert.Equal(t, []uuid.UUID{f.ticketID}, listIDs(listPastTickets(f.owner)))
}

func TestListPastTicketsTakesRefundedTicket(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.markRefunded()

	assert.Empty(t, getOverview(f.owner).Tickets)
	assert.Equal(t, []uuid.UUID{f.ticketID}, listIDs(listPastTickets(f.owner)))
}

func TestListPastTicketsPagesThroughTicketsOfOneEvent(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	expectedIDs := []uuid.UUID{f.ticketID}
	for range pagination.PageSize {
		expectedIDs = append(expectedIDs, f.CreateTicket(f.owner, f.event.ID))
	}
	f.Clock.Set(f.event.EndsAt)

	firstPage := testutil.Decode[api.TicketPage](f.owner.Get("/tickets/past"))
	require.NotNil(t, firstPage.NextCursor)
	secondPage := testutil.Decode[api.TicketPage](f.owner.Get("/tickets/past?cursor=" + *firstPage.NextCursor))

	assert.ElementsMatch(t, expectedIDs, listIDs(append(firstPage.Items, secondPage.Items...)))
	assert.Nil(t, secondPage.NextCursor)
}

func TestGetTicketChangesRevisionWithEventTimes(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	previousRevision := f.owner.GetTicket(f.ticketID).QRRevision

	f.ExecSQL(`UPDATE events SET ends_at = ends_at + interval '1 hour'`)

	assert.NotEqual(t, previousRevision, f.owner.GetTicket(f.ticketID).QRRevision)
}

func TestTicketOperationsHideAnotherUsersTicket(t *testing.T) {
	t.Parallel()
	f := newPendingFixture(t)
	otherGuest := f.CreateGuest(0)

	otherGuest.Get("/tickets/" + f.ticketID.String()).RequireRefusal(api.ErrorCodeNotFound)
	otherGuest.Get(fmt.Sprintf("/tickets/%s/qr-payloads", f.ticketID)).RequireRefusal(api.ErrorCodeNotFound)
	otherGuest.OfferTicket(f.ticketID, "friend@example.com").RequireRefusal(api.ErrorCodeNotFound)
	for _, action := range []string{"accept", "decline", "cancel"} {
		f.postAction(otherGuest, action).RequireRefusal(api.ErrorCodeNotFound)
	}
}

func TestGetTicketQRPayloadsHidesOfferedTicketFromRecipient(t *testing.T) {
	t.Parallel()
	f := newPendingFixture(t)

	f.recipient.Get(fmt.Sprintf("/tickets/%s/qr-payloads", f.ticketID)).RequireRefusal(api.ErrorCodeNotFound)
}

func TestGetTicketQRPayloadsRejectsRefundedTicket(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.markRefunded()

	f.owner.Get(fmt.Sprintf("/tickets/%s/qr-payloads", f.ticketID)).RequireRefusal(api.ErrorCodeTicketNotActive)
}
