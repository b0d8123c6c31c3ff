package ticket_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightjar/api"
	"nightjar/internal/testutil"
)

func TestAcceptTransferIssuesNewTicketToRecipient(t *testing.T) {
	t.Parallel()
	f := newPendingFixture(t)

	newTicket := testutil.Decode[api.Ticket](f.postAction(f.recipient, "accept"))

	assert.NotEqual(t, f.ticketID, newTicket.ID)
	assert.Equal(t, api.TicketOverview{Tickets: []api.Ticket{newTicket}, Offers: []api.TicketOffer{}}, getOverview(f.recipient))
	assert.Equal(t, api.ScanResultValid, f.scan(f.recipient.FetchCurrentTicketPayload(newTicket.ID)).Result)
}

func TestAcceptTransferMarksSendersTicketTransferred(t *testing.T) {
	t.Parallel()
	f := newPendingFixture(t)

	f.postAction(f.recipient, "accept").RequireStatus(http.StatusOK)

	pastTickets := listPastTickets(f.owner)
	require.Len(t, pastTickets, 1)
	assert.Equal(t, api.TicketStatusTransferred, pastTickets[0].Status)
	assert.Equal(t, &f.recipient.Email, pastTickets[0].TransferToEmail)
}

func TestAcceptTransferStopsSendersCodes(t *testing.T) {
	t.Parallel()
	f := newPendingFixture(t)
	sendersPayload := f.owner.FetchCurrentTicketPayload(f.ticketID)

	f.postAction(f.recipient, "accept").RequireStatus(http.StatusOK)

	assert.Equal(t, new(api.ScanReasonTransferred), f.scan(sendersPayload).Reason)
}

func TestAcceptTransferRetriesReturnOneTicket(t *testing.T) {
	t.Parallel()
	f := newPendingFixture(t)

	responses := testutil.SendConcurrently(4, func(int) testutil.Response { return f.postAction(f.recipient, "accept") })

	for _, response := range responses {
		assert.Equal(t, []api.Ticket{testutil.Decode[api.Ticket](response)}, getOverview(f.recipient).Tickets)
	}
	assert.Equal(t, 1, f.countNotifications(f.owner, "Mara Lindqvist accepted your ticket"))
}

func TestAcceptTransferRejectsSender(t *testing.T) {
	t.Parallel()
	f := newPendingFixture(t)

	f.postAction(f.owner, "accept").RequireRefusal(api.ErrorCodeNotFound)
}

func TestAcceptTransferRejectsRecipientUnder18(t *testing.T) {
	t.Parallel()
	f := newPendingFixture(t)
	f.ExecSQL(`UPDATE users SET birth_date = '2009-06-13' WHERE id = $1`, f.recipient.UserID)

	f.postAction(f.recipient, "accept").RequireRefusal(api.ErrorCodeUnderAge)
}

func TestAcceptTransferRejectsStartedEvent(t *testing.T) {
	t.Parallel()
	f := newPendingFixture(t)
	f.Clock.Set(f.event.StartsAt)

	f.postAction(f.recipient, "accept").RequireRefusal(api.ErrorCodeEventStarted)
}

func TestAcceptTransferRejectsCancelledEvent(t *testing.T) {
	t.Parallel()
	f := newPendingFixture(t)
	f.ExecSQL(`UPDATE events SET status = 'cancelled'`)

	f.postAction(f.recipient, "accept").RequireRefusal(api.ErrorCodeEventCancelled)
}

func TestAcceptAndCancelTransferHaveOneWinner(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	for range 10 {
		f.ticketID = f.CreateTicket(f.owner, f.event.ID)
		f.owner.OfferTicket(f.ticketID, f.recipient.Email).RequireStatus(http.StatusOK)
		responses := testutil.SendConcurrently(2, func(index int) testutil.Response {
			if index == 0 {
				return f.postAction(f.recipient, "accept")
			}
			return f.postAction(f.owner, "cancel")
		})

		if f.owner.GetTicket(f.ticketID).Status == api.TicketStatusTransferred {
			responses[0].RequireStatus(http.StatusOK)
			responses[1].RequireRefusal(api.ErrorCodeTransferAlreadyAccepted)
		} else {
			responses[0].RequireRefusal(api.ErrorCodeNotFound)
			responses[1].RequireStatus(http.StatusOK)
		}
	}
}

func TestAcceptTransferDuringRefundLeavesNoValidTicket(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	admin := f.CreateUser(api.RoleAdmin)

	for range 20 {
		f.ticketID = f.CreateTicket(f.owner, f.event.ID)
		f.owner.OfferTicket(f.ticketID, f.recipient.Email).RequireStatus(http.StatusOK)
		var orderID uuid.UUID
		require.NoError(t, f.Pool.QueryRow(t.Context(), `SELECT order_id FROM tickets WHERE id = $1`, f.ticketID).Scan(&orderID))
		responses := testutil.SendConcurrently(2, func(index int) testutil.Response {
			if index == 0 {
				return f.postAction(f.recipient, "accept")
			}
			return admin.Post(fmt.Sprintf("/admin/orders/%s/refund", orderID), nil)
		})

		assert.Contains(t, []int{http.StatusOK, http.StatusNotFound}, responses[0].Status)
		responses[1].RequireStatus(http.StatusOK)
		assert.Empty(t, getOverview(f.recipient).Tickets)
	}
}

func TestDeclineTransferReturnsTicketToSender(t *testing.T) {
	t.Parallel()
	f := newPendingFixture(t)

	f.postAction(f.recipient, "decline").RequireStatus(http.StatusNoContent)

	assert.True(t, f.owner.GetTicket(f.ticketID).CanShare)
	assert.Equal(t, 1, f.countNotifications(f.owner, "Your ticket is back"))
}

func TestCancelTransferWithdrawsOffer(t *testing.T) {
	t.Parallel()
	f := newPendingFixture(t)

	ticket := testutil.Decode[api.Ticket](f.postAction(f.owner, "cancel"))

	assert.Equal(t, api.TicketStatusActive, ticket.Status)
	assert.Nil(t, ticket.TransferToEmail)
	assert.Empty(t, getOverview(f.recipient).Offers)
}

func TestCancelTransferRetryNotifiesRecipientOnce(t *testing.T) {
	t.Parallel()
	f := newPendingFixture(t)

	f.postAction(f.owner, "cancel").RequireStatus(http.StatusOK)
	f.postAction(f.owner, "cancel").RequireStatus(http.StatusOK)

	assert.Equal(t, 1, f.countNotifications(f.recipient, "Ticket no longer available"))
}

func TestGetTicketOverviewEndsOfferAtEventStart(t *testing.T) {
	t.Parallel()
	f := newPendingFixture(t)
	f.Clock.Set(f.event.StartsAt)

	ticket := getOverview(f.owner).Tickets[0]

	assert.Equal(t, api.TicketStatusActive, ticket.Status)
	assert.Nil(t, ticket.TransferToEmail)
	assert.Empty(t, getOverview(f.recipient).Offers)
}

func TestExpireTransfersKeepsOfferBeforeEventStart(t *testing.T) {
	t.Parallel()
	f := newPendingFixture(t)
	f.Clock.Set(f.event.StartsAt.Add(-time.Second))

	f.RunJobs()

	assert.Len(t, getOverview(f.recipient).Offers, 1)
}

func TestExpireTransfersReturnsTicketOnce(t *testing.T) {
	t.Parallel()
	f := newPendingFixture(t)
	f.Clock.Set(f.event.StartsAt)

	f.RunJobs()
	f.RunJobs()

	assert.Equal(t, 1, f.QueryInt(`SELECT count(*) FROM tickets WHERE status = 'active' AND transfer_to_email IS NULL`))
	assert.Equal(t, 1, f.countNotifications(f.owner, "Your ticket is back"))
}
