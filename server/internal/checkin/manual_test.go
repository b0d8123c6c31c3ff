package checkin_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"nightjar/api"
	"nightjar/internal/testutil"
)

func (f fixture) postTicketAction(action string, options ...testutil.RequestOption) testutil.Response {
	return f.door.Post(f.formatEventPath(action), api.EntryReference{Kind: api.EntryKindTicket, ID: f.ticketID}, options...)
}

func (f fixture) countAuditEntries(action string) int {
	return f.QueryInt(`SELECT count(*) FROM audit_entries WHERE action = $1 AND actor_id = $2 AND subject_user_id = $3`,
		action, f.door.UserID, f.guest.UserID)
}

func TestCheckInManuallyConsumesTicket(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	assert.Equal(t, api.ScanResultValid, testutil.Decode[api.ScanOutcome](f.postTicketAction("check-in")).Result)
	assert.Equal(t, api.ScanResultAlreadyUsed, f.scanTicket().Result)
}

func TestCheckInManuallyRetryIsAuditedOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	key := testutil.WithIdempotencyKey(uuid.New())
	f.postTicketAction("check-in", key).RequireStatus(http.StatusOK)

	assert.Equal(t, api.ScanResultValid, testutil.Decode[api.ScanOutcome](f.postTicketAction("check-in", key)).Result)
	assert.Equal(t, 1, f.countAuditEntries("manualCheckIn"))
}

func TestCheckInManuallyReportsUsedTicket(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.scanTicket()

	assert.Equal(t, api.ScanResultAlreadyUsed, testutil.Decode[api.ScanOutcome](f.postTicketAction("check-in")).Result)
	assert.Zero(t, f.countAuditEntries("manualCheckIn"))
}

func TestCheckInManuallyCancelsPendingTransfer(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	recipient := f.offerTicket()

	assert.Equal(t, api.ScanResultValid, testutil.Decode[api.ScanOutcome](f.postTicketAction("check-in")).Result)
	recipient.Post(fmt.Sprintf("/tickets/%s/accept", f.ticketID), nil).RequireRefusal(api.ErrorCodeNotFound)
}

func TestCheckInManuallyRejectsEndedEvent(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.Clock.Set(f.event.EndsAt)

	assertInvalid(t, api.ScanReasonEventEnded, testutil.Decode[api.ScanOutcome](f.postTicketAction("check-in")))
}

func TestCorrectionsRejectTicketOfAnotherEvent(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.event = f.CreateTonightEvent()

	f.postTicketAction("check-in").RequireRefusal(api.ErrorCodeNotFound)
	f.postTicketAction("undo-check-in").RequireRefusal(api.ErrorCodeNotFound)
}

func TestUndoCheckInAllowsReentry(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.scanTicket()

	entry := testutil.Decode[api.DoorEntry](f.postTicketAction("undo-check-in"))

	assert.Equal(t, api.EntryStatusActive, entry.Status)
	assert.Equal(t, api.ScanResultValid, f.scanTicket().Result)
}

func TestUndoCheckInIsAudited(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.scanTicket()

	f.postTicketAction("undo-check-in").RequireStatus(http.StatusOK)

	assert.Equal(t, 1, f.countAuditEntries("checkInUndone"))
}

func TestUndoCheckInKeepsTicketUnshareable(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.scanTicket()

	f.postTicketAction("undo-check-in").RequireStatus(http.StatusOK)

	f.guest.OfferTicket(f.ticketID, "friend@example.com").RequireRefusal(api.ErrorCodeTicketCheckedIn)
}

func TestUndoCheckInRetryKeepsReentry(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	key := testutil.WithIdempotencyKey(uuid.New())
	f.scanTicket()
	f.postTicketAction("undo-check-in", key).RequireStatus(http.StatusOK)
	f.scanTicket()

	f.postTicketAction("undo-check-in", key).RequireStatus(http.StatusOK)

	assert.Equal(t, api.TicketStatusUsed, f.guest.GetTicket(f.ticketID).Status)
}

func TestUndoCheckInConfirmsBookingAgain(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	bookingID := f.createBooking("confirmed")
	f.scanBooking(bookingID)

	f.door.Post(f.formatEventPath("undo-check-in"), api.EntryReference{Kind: api.EntryKindVIP, ID: bookingID}).RequireStatus(http.StatusOK)

	assert.Equal(t, 1, f.QueryInt(`SELECT count(*) FROM vip_bookings WHERE status = 'confirmed' AND checked_in_at IS NULL`))
}

func TestUndoCheckInRejectsUnusedTicket(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.postTicketAction("undo-check-in").RequireRefusal(api.ErrorCodeNotCheckedIn)
}

func TestUndoCheckInRejectsEndedEvent(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.scanTicket()
	f.Clock.Set(f.event.EndsAt)

	f.postTicketAction("undo-check-in").RequireRefusal(api.ErrorCodeEventEnded)
}
