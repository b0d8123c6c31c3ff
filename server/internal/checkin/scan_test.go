package checkin_test

import (
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightjar/api"
	"nightjar/internal/qrcode"
	"nightjar/internal/testutil"
)

func TestScanAdmitsTicket(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	assert.Equal(t, api.ScanOutcome{
		Result: api.ScanResultValid, GuestName: new("Mara Lindqvist"), GuestAge: new(27),
		Entry: &api.DoorEntry{
			Kind: api.EntryKindTicket, ID: f.ticketID, Name: "General admission", Status: api.EntryStatusUsed, PartySize: 1,
			UsedAt: &testutil.StartTime, UsedByName: new("Henrik"), UsedByRole: new(api.RoleDoor),
		},
	}, f.scanTicket())
	assert.Equal(t, api.TicketStatusUsed, f.guest.GetTicket(f.ticketID).Status)
}

func TestScanOfUsedTicketShowsWhenAndByWhom(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.scanTicket()
	f.Clock.Advance(38 * time.Minute)

	outcome := f.CreateUser(api.RoleAdmin).ScanAtDoor(f.event.ID, f.guest.FetchCurrentTicketPayload(f.ticketID))

	require.Equal(t, api.ScanResultAlreadyUsed, outcome.Result)
	assert.Equal(t, &testutil.StartTime, outcome.Entry.UsedAt)
	assert.Equal(t, new("Henrik"), outcome.Entry.UsedByName)
}

func TestScanAdmitsOneOf20ConcurrentScans(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	input := api.ScanInput{EventID: f.event.ID, QRPayload: f.guest.FetchCurrentTicketPayload(f.ticketID)}

	responses := testutil.SendConcurrently(20, func(int) testutil.Response { return f.door.Post("/staff/scan", input) })

	countsByResult := map[api.ScanResult]int{}
	for _, response := range responses {
		outcome := testutil.Decode[api.ScanOutcome](response)
		countsByResult[outcome.Result]++
		assert.Equal(t, new("Henrik"), outcome.Entry.UsedByName)
	}
	assert.Equal(t, map[api.ScanResult]int{api.ScanResultValid: 1, api.ScanResultAlreadyUsed: 19}, countsByResult)
}

func TestScanRetryIsValidAfterCodeExpired(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	qrPayload, key := f.guest.FetchCurrentTicketPayload(f.ticketID), testutil.WithIdempotencyKey(uuid.New())
	f.door.ScanAtDoor(f.event.ID, qrPayload, key)
	f.Clock.Advance(2 * time.Minute)

	assert.Equal(t, api.ScanResultValid, f.door.ScanAtDoor(f.event.ID, qrPayload, key).Result)
	assert.Equal(t, 1, f.QueryInt(`SELECT count(*) FROM check_ins`))
}

func TestScanRetryLeavesOrdersOtherTicketActive(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	otherTicketID := f.CreateTicket(f.guest, f.event.ID)
	f.ExecSQL(`UPDATE tickets SET order_id = (SELECT order_id FROM tickets WHERE id = $1)`, f.ticketID)
	qrPayload, key := f.guest.FetchCurrentTicketPayload(f.ticketID), testutil.WithIdempotencyKey(uuid.New())

	f.door.ScanAtDoor(f.event.ID, qrPayload, key)
	f.door.ScanAtDoor(f.event.ID, qrPayload, key)

	assert.Equal(t, api.TicketStatusActive, f.guest.GetTicket(otherTicketID).Status)
}

func TestScanAdmitsTicketAfterUnrelatedText(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	for _, text := range []string{"https://example.com/menu", "", "\x00", strings.Repeat("7", 7089)} {
		assertInvalid(t, api.ScanReasonQRInvalid, f.door.ScanAtDoor(f.event.ID, text))
	}

	assert.Equal(t, api.ScanResultValid, f.scanTicket().Result)
}

func TestScanRecordsEveryOutcome(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.door.ScanAtDoor(f.event.ID, "unrelated")
	f.scanTicket()
	f.scanTicket()

	assert.Equal(t, 1, f.QueryInt(`SELECT count(*) FROM check_ins WHERE result = 'invalid' AND reason = 'QR_INVALID'`))
	assert.Equal(t, 2, f.QueryInt(`SELECT count(DISTINCT result) FROM check_ins WHERE ticket_id = $1 AND staff_id = $2`, f.ticketID, f.door.UserID))
}

func TestScanAdmitsCodeFetchedOneWeekEarlier(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.Clock.Set(f.event.StartsAt.AddDate(0, 0, -7))
	payloads := f.guest.FetchTicketPayloads(f.ticketID)
	f.Clock.Set(f.event.StartsAt.Add(77*time.Minute + 29*time.Second))

	assert.Equal(t, api.ScanResultValid, f.door.ScanAtDoor(f.event.ID, f.SelectEntryPayload(payloads, f.Clock.Now())).Result)
}

func TestScanRejects61SecondOldCode(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	qrPayload := f.guest.FetchCurrentTicketPayload(f.ticketID)
	f.Clock.Advance(61 * time.Second)

	assertInvalid(t, api.ScanReasonQRExpired, f.door.ScanAtDoor(f.event.ID, qrPayload))
	assert.Equal(t, api.TicketStatusActive, f.guest.GetTicket(f.ticketID).Status)
}

func TestScanRejectsCodeOfRotatedSecretWithoutNamingGuest(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	qrPayload := f.guest.FetchCurrentTicketPayload(f.ticketID)
	f.ExecSQL(`UPDATE tickets SET secret = gen_random_uuid()`)

	assert.Equal(t, api.ScanOutcome{Result: api.ScanResultInvalid, Reason: new(api.ScanReasonQRInvalid)}, f.door.ScanAtDoor(f.event.ID, qrPayload))
}

func TestScanRejectsUnknownTicket(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	qrPayload := f.signPayload(qrcode.Subject{Purpose: qrcode.PurposeTicket, ID: uuid.New()})

	assertInvalid(t, api.ScanReasonQRInvalid, f.door.ScanAtDoor(f.event.ID, qrPayload))
}

func TestScanRejectsPayCode(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	qrPayload := f.signPayload(qrcode.Subject{Purpose: qrcode.PurposePayment, ID: f.guest.UserID})

	assertInvalid(t, api.ScanReasonNotEntryCode, f.door.ScanAtDoor(f.event.ID, qrPayload))
}

func TestScanAtWrongEventNamesCorrectOne(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	outcome := f.door.ScanAtDoor(f.CreateTonightEvent().ID, f.guest.FetchCurrentTicketPayload(f.ticketID))

	assert.Equal(t, api.ScanOutcome{Result: api.ScanResultWrongEvent, GuestName: new("Mara Lindqvist"), CorrectEvent: &f.event}, outcome)
	assert.Equal(t, api.TicketStatusActive, f.guest.GetTicket(f.ticketID).Status)
}

func TestScanRejectsUnknownEvent(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.door.Post("/staff/scan", api.ScanInput{EventID: uuid.New(), QRPayload: "text"}).RequireRefusal(api.ErrorCodeNotFound)
}
