package ticket_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"nightjar/api"
	"nightjar/internal/testutil"
)

const unregisteredEmail = "friend@example.com"

func (f fixture) offerAndCancel(email string, repeatCount int) {
	for range repeatCount {
		f.owner.OfferTicket(f.ticketID, email).RequireStatus(http.StatusOK)
		f.postAction(f.owner, "cancel").RequireStatus(http.StatusOK)
	}
}

func (f fixture) countInvitations() int {
	return f.QueryInt(`SELECT count(*) FROM email_outbox WHERE recipient = $1`, unregisteredEmail)
}

func TestOfferTransferMarksTicketPending(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	ticket := testutil.Decode[api.Ticket](f.owner.OfferTicket(f.ticketID, f.recipient.Email))

	assert.Equal(t, api.TicketStatusPendingTransfer, ticket.Status)
	assert.Equal(t, &f.recipient.Email, ticket.TransferToEmail)
	assert.False(t, ticket.CanShare)
}

func TestOfferTransferShowsOfferToRecipient(t *testing.T) {
	t.Parallel()
	f := newPendingFixture(t)

	assert.Equal(t, []api.TicketOffer{
		{TicketID: f.ticketID, Event: f.event, TicketTypeName: "General admission", SenderName: "Mara Lindqvist"},
	}, getOverview(f.recipient).Offers)
}

func TestOfferTransferNormalizesAddress(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.ExecSQL(`UPDATE users SET email = 'guest@example.com' WHERE id = $1`, f.recipient.UserID)

	f.owner.OfferTicket(f.ticketID, "Guest@Example.com ").RequireStatus(http.StatusOK)

	assert.Len(t, getOverview(f.recipient).Offers, 1)
}

func TestOfferTransferRetryNotifiesRecipientOnce(t *testing.T) {
	t.Parallel()
	f := newPendingFixture(t)

	f.owner.OfferTicket(f.ticketID, f.recipient.Email).RequireStatus(http.StatusOK)

	assert.Equal(t, 1, f.countNotifications(f.recipient, "Mara Lindqvist sent you a ticket"))
}

func TestOfferTransferRejectsSecondRecipient(t *testing.T) {
	t.Parallel()
	f := newPendingFixture(t)

	f.owner.OfferTicket(f.ticketID, unregisteredEmail).RequireRefusal(api.ErrorCodeTransferPending)
}

func TestOfferTransferRejectsOwnAddress(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.owner.OfferTicket(f.ticketID, strings.ToUpper(f.owner.Email)).RequireRefusal(api.ErrorCodeTransferToSelf)
}

func TestOfferTransferRejectsMalformedAddress(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	assert.Contains(t, f.owner.OfferTicket(f.ticketID, "friend").RequireRefusal(api.ErrorCodeValidationFailed).Fields, "email")
}

func TestOfferTransferRejectsStartedEvent(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.Clock.Set(f.event.StartsAt)

	f.owner.OfferTicket(f.ticketID, f.recipient.Email).RequireRefusal(api.ErrorCodeEventStarted)
}

func TestOfferTransferRejectsCancelledEvent(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.ExecSQL(`UPDATE events SET status = 'cancelled'`)

	f.owner.OfferTicket(f.ticketID, f.recipient.Email).RequireRefusal(api.ErrorCodeEventCancelled)
}

func TestOfferTransferRejectsRefundedTicket(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.markRefunded()

	f.owner.OfferTicket(f.ticketID, f.recipient.Email).RequireRefusal(api.ErrorCodeTicketNotActive)
}

func TestOfferTransferAndScanHaveOneWinner(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	door := f.CreateUser(api.RoleDoor)

	for range 10 {
		ticketID := f.CreateTicket(f.owner, f.event.ID)
		scanInput := api.ScanInput{EventID: f.event.ID, QRPayload: f.owner.FetchCurrentTicketPayload(ticketID)}
		responses := testutil.SendConcurrently(2, func(index int) testutil.Response {
			if index == 0 {
				return f.owner.OfferTicket(ticketID, f.recipient.Email)
			}
			return door.Post("/staff/scan", scanInput)
		})

		outcome := testutil.Decode[api.ScanOutcome](responses[1])
		if outcome.Result == api.ScanResultValid {
			responses[0].RequireRefusal(api.ErrorCodeTicketCheckedIn)
		} else {
			responses[0].RequireStatus(http.StatusOK)
			assert.Equal(t, new(api.ScanReasonTransferPending), outcome.Reason)
		}
	}
}

func TestOfferTransferInvitesAddressWithoutAccount(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.owner.OfferTicket(f.ticketID, unregisteredEmail).RequireStatus(http.StatusOK)

	assert.Equal(t, 1, f.countInvitations())
}

func TestOfferTransferWaitsForRecipientsAccount(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.owner.OfferTicket(f.ticketID, unregisteredEmail).RequireStatus(http.StatusOK)

	newGuest := f.CreateGuest(0)
	f.ExecSQL(`UPDATE users SET email = $2 WHERE id = $1`, newGuest.UserID, unregisteredEmail)

	f.postAction(newGuest, "accept").RequireStatus(http.StatusOK)
}

func TestOfferTransferResponseDoesNotRevealAccount(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	responseWithoutAccount := f.owner.OfferTicket(f.ticketID, unregisteredEmail)
	f.postAction(f.owner, "cancel").RequireStatus(http.StatusOK)
	f.ExecSQL(`UPDATE users SET email = $2 WHERE id = $1`, f.recipient.UserID, unregisteredEmail)

	responseWithAccount := f.owner.OfferTicket(f.ticketID, unregisteredEmail)

	assert.Equal(t, testutil.Decode[api.Ticket](responseWithoutAccount), testutil.Decode[api.Ticket](responseWithAccount))
}

func TestOfferTransferLimitsInvitationsPerAddress(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.offerAndCancel(unregisteredEmail, 4)

	assert.Equal(t, 3, f.countInvitations())
}

func TestOfferTransferLimitsConcurrentOffersPerSender(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.offerAndCancel(f.recipient.Email, 29)
	ticketIDs := []uuid.UUID{f.ticketID, f.CreateTicket(f.owner, f.event.ID), f.CreateTicket(f.owner, f.event.ID)}

	responses := testutil.SendConcurrently(len(ticketIDs), func(index int) testutil.Response {
		return f.owner.OfferTicket(ticketIDs[index], fmt.Sprintf("friend%d@example.com", index))
	})

	assert.Equal(t, map[api.ErrorCode]int{testutil.Success: 1, api.ErrorCodeRateLimited: 2}, testutil.CountOutcomes(responses))
}

func TestOfferTransferLimitResetsAfter24Hours(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.offerAndCancel(f.recipient.Email, 30)
	f.Clock.Advance(24 * time.Hour)
	ticketID := f.CreateTicket(f.owner, f.CreateEvent(f.Clock.Now().Add(time.Hour)).ID)

	f.owner.OfferTicket(ticketID, f.recipient.Email).RequireStatus(http.StatusOK)
}

func TestDeleteOldOffersKeepsLast24Hours(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.offerAndCancel(f.recipient.Email, 2)
	f.Clock.Advance(time.Minute)
	f.offerAndCancel(f.recipient.Email, 1)
	f.Clock.Set(testutil.StartTime.Add(24 * time.Hour))

	f.RunJobs()

	assert.Equal(t, 1, f.QueryInt(`SELECT count(*) FROM recent_transfer_offers`))
}
