package checkin_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"nightjar/api"
	"nightjar/internal/qrcode"
	"nightjar/internal/testutil"
)

func TestScanAdmitsFrom2HoursBeforeDoors(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.Clock.Set(f.event.DoorsAt.Add(-2*time.Hour - time.Second))
	assertInvalid(t, api.ScanReasonAdmissionNotStarted, f.scanTicket())

	f.Clock.Advance(time.Second)

	assert.Equal(t, api.ScanResultValid, f.scanTicket().Result)
}

func TestScanAdmitsAfterMidnight(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.Clock.Set(f.event.StartsAt.Add(150 * time.Minute))

	assert.Equal(t, api.ScanResultValid, f.scanTicket().Result)
}

func TestScanRejectsEndedEvent(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.Clock.Set(f.event.EndsAt)

	assertInvalid(t, api.ScanReasonEventEnded, f.scanTicket())
}

func TestScanRejectsCancelledEvent(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.ExecSQL(`UPDATE events SET status = 'cancelled'`)

	assertInvalid(t, api.ScanReasonEventCancelled, f.scanTicket())
}

func TestScanRejectsRefundedTicket(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	qrPayload := f.guest.FetchCurrentTicketPayload(f.ticketID)
	f.ExecSQL(`UPDATE tickets SET status = 'refunded'`)
	f.ExecSQL(`UPDATE ticket_types SET sold = 0`)

	assertInvalid(t, api.ScanReasonRefunded, f.door.ScanAtDoor(f.event.ID, qrPayload))
}

func TestScanRejectsPendingTransfer(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.offerTicket()

	assertInvalid(t, api.ScanReasonTransferPending, f.scanTicket())
}

func TestScanAdmitsExpiredTransferBeforeJobRuns(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.offerTicket()
	f.Clock.Set(f.event.StartsAt)

	assert.Equal(t, api.ScanResultValid, f.scanTicket().Result)
	assert.Nil(t, f.guest.GetTicket(f.ticketID).TransferToEmail)
}

func TestScanOfTicketShowsHoldersConfirmedTable(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createBooking("confirmed")

	assert.Equal(t, &api.DoorVIPTable{AreaName: "Moon Booth", PartySize: 5}, f.scanTicket().VIPTable)
}

func TestScanOfTicketOmitsRequestedTable(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createBooking("requested")

	assert.Nil(t, f.scanTicket().VIPTable)
}

func TestScanOfBookingShowsPartyAndRemainingMinimumSpend(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	bookingID := f.createBooking("confirmed")

	assert.Equal(t, api.ScanOutcome{
		Result: api.ScanResultValid, GuestName: new("Mara Lindqvist"), GuestAge: new(27),
		Entry: &api.DoorEntry{
			Kind: api.EntryKindVIP, ID: bookingID, Name: "Moon Booth", Status: api.EntryStatusUsed, PartySize: 5,
			RemainingMinSpendCents: new(40000), UsedAt: &testutil.StartTime, UsedByName: new("Henrik"), UsedByRole: new(api.RoleDoor),
		},
	}, f.scanBooking(bookingID))
}

func TestScanAdmitsBookingOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	qrPayload := f.signPayload(qrcode.Subject{Purpose: qrcode.PurposeVIP, ID: f.createBooking("confirmed")})

	responses := testutil.SendConcurrently(5, func(int) testutil.Response {
		return f.door.Post("/staff/scan", api.ScanInput{EventID: f.event.ID, QRPayload: qrPayload})
	})

	countsByResult := map[api.ScanResult]int{}
	for _, response := range responses {
		countsByResult[testutil.Decode[api.ScanOutcome](response).Result]++
	}
	assert.Equal(t, map[api.ScanResult]int{api.ScanResultValid: 1, api.ScanResultAlreadyUsed: 4}, countsByResult)
}

func TestScanRejectsUnconfirmedBooking(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	for _, status := range []string{"pendingPayment", "requested", "declined", "cancelled"} {
		assertInvalid(t, api.ScanReasonNotConfirmed, f.scanBooking(f.createBooking(status)))
	}
}
