package vip_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightjar/api"
	"nightjar/internal/database"
	"nightjar/internal/qrcode"
	"nightjar/internal/testutil"
	"nightjar/internal/vip"
)

func TestApproveVIPBookingNotifiesGuestOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	bookingID := f.createConfirmedBooking(f.guest)

	repeated := testutil.Decode[api.VIPRequest](f.approveBooking(bookingID))

	assert.Equal(t, api.VIPBookingStatusConfirmed, repeated.Booking.Status)
	assert.Equal(t, 1, f.countNotifications(f.guest, "vipDecision"))
}

func TestApproveVIPBookingDeclinesAndRefundsCompetitors(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	competingID := f.createRequest(f.guest)

	f.createConfirmedBooking(f.CreateGuest(depositCents))

	assert.Equal(t, api.VIPBookingStatusDeclined, getBooking(f.guest, competingID).Status)
	assert.Equal(t, initialBalanceCents, f.GetBalanceCents(f.guest))
	assert.Equal(t, 1, f.countNotifications(f.guest, "vipDecision"))
}

func TestApproveVIPBookingKeepsRequestsForOtherAreas(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	bookingID := f.createRequest(f.guest)
	f.area = f.createArea(f.newAreaInput())

	f.createConfirmedBooking(f.CreateGuest(depositCents))

	assert.Equal(t, api.VIPBookingStatusRequested, getBooking(f.guest, bookingID).Status)
}

func TestApproveVIPBookingConfirmsOneOfTwoConcurrentApprovals(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	guests := []*testutil.Client{f.CreateGuest(depositCents), f.CreateGuest(depositCents)}
	bookingIDs := []uuid.UUID{f.createRequest(guests[0]), f.createRequest(guests[1])}

	responses := testutil.SendConcurrently(2, func(index int) testutil.Response { return f.approveBooking(bookingIDs[index]) })

	assert.Equal(t, map[api.ErrorCode]int{testutil.Success: 1, api.ErrorCodeVIPBookingClosed: 1}, testutil.CountOutcomes(responses))
	assert.ElementsMatch(t, []int{0, depositCents}, []int{f.GetBalanceCents(guests[0]), f.GetBalanceCents(guests[1])})
}

func TestApproveVIPBookingLeavesNoConcurrentRequestOpen(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	bookingID := f.createRequest(f.guest)
	competitors := make([]*testutil.Client, 8)
	for index := range competitors {
		competitors[index] = f.CreateGuest(depositCents)
	}

	testutil.SendConcurrently(len(competitors)+1, func(index int) testutil.Response {
		if index == len(competitors) {
			return f.approveBooking(bookingID)
		}
		return f.sendRequest(competitors[index])
	})

	for _, competitor := range competitors {
		assert.Equal(t, depositCents, f.GetBalanceCents(competitor))
	}
}

func TestApproveVIPBookingRejectsUnpaidRequest(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.approveBooking(f.createCardRequest().Booking.ID).RequireRefusal(api.ErrorCodeVIPBookingClosed)
}

func TestApproveVIPBookingRejectsStartedEvent(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	bookingID := f.createRequest(f.guest)
	f.Clock.Set(f.event.StartsAt)

	f.approveBooking(bookingID).RequireRefusal(api.ErrorCodeEventStarted)
}

func TestDeclineVIPBookingRefundsOnceWithin48Hours(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	bookingID := f.createRequest(f.guest)
	f.Clock.Set(f.event.StartsAt.Add(-time.Hour))

	f.declineBooking(bookingID).RequireStatus(http.StatusOK)
	f.declineBooking(bookingID).RequireStatus(http.StatusOK)

	assert.Equal(t, initialBalanceCents, f.GetBalanceCents(f.guest))
}

func TestDeclineVIPBookingWithdrawsConfirmation(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	request := testutil.Decode[api.VIPRequest](f.declineBooking(f.createConfirmedBooking(f.guest)))

	assert.Equal(t, api.VIPDepositStateRefunded, request.Booking.DepositState)
	assert.True(t, f.listEventAreas(f.guest).Areas[0].IsAvailable)
}

func TestDeclineJobDeclinesUnansweredRequestAtStart(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	bookingID := f.createRequest(f.guest)
	f.Clock.Set(f.event.StartsAt)

	f.RunJobs()

	assert.Equal(t, api.VIPBookingStatusDeclined, getBooking(f.guest, bookingID).Status)
	assert.Equal(t, initialBalanceCents, f.GetBalanceCents(f.guest))
}

func TestDeclineJobKeepsRequestBeforeStart(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	bookingID := f.createRequest(f.guest)
	f.Clock.Set(f.event.StartsAt.Add(-time.Second))

	f.RunJobs()

	assert.Equal(t, api.VIPBookingStatusRequested, getBooking(f.guest, bookingID).Status)
}

func TestDeclineJobKeepsConfirmedBooking(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	bookingID := f.createConfirmedBooking(f.guest)
	f.Clock.Set(f.event.StartsAt)

	f.RunJobs()

	assert.Equal(t, api.VIPBookingStatusConfirmed, getBooking(f.guest, bookingID).Status)
}

func TestApproveVIPBookingPublishesChangesOfEveryAffectedUser(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	competitor := f.CreateGuest(depositCents)
	f.createRequest(competitor)
	var changes []database.Change
	db := database.New(f.Pool, func(change database.Change) { changes = append(changes, change) })
	service := vip.NewService(db, f.Clock, qrcode.NewSigner([]byte("qr-secret")), f.Services.Orders)

	_, err := service.ApproveBooking(t.Context(), f.createRequest(f.guest))

	require.NoError(t, err)
	assert.Subset(t, changes, []database.Change{
		{Topic: database.TopicVIPBookings, UserID: f.guest.UserID},
		{Topic: database.TopicVIPBookings, UserID: competitor.UserID},
		{Topic: database.TopicWallet, UserID: competitor.UserID},
		{Topic: database.TopicVIPRequests},
		{Topic: database.TopicAdmissions, EventID: f.event.ID},
	})
}

func TestDeclineVIPBookingRejectsCreditToDeletedAccount(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	guest := f.CreateGuest(depositCents)
	bookingID := f.createConfirmedBooking(guest)
	f.Clock.Set(f.event.EndsAt)
	guest.Delete("/me").RequireStatus(http.StatusNoContent)

	f.declineBooking(bookingID).RequireRefusal(api.ErrorCodeWalletClosed)

	assert.Zero(t, f.GetBalanceCents(guest))
}

func TestDeclineVIPBookingLogsRefundOfConfirmedBooking(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.declineBooking(f.createConfirmedBooking(f.guest)).RequireStatus(http.StatusOK)

	assert.Equal(t, 1, f.QueryInt(`SELECT count(*) FROM audit_entries
		WHERE action = 'orderRefunded' AND actor_id = $1 AND subject_user_id = $2`, f.admin.UserID, f.guest.UserID))
}
