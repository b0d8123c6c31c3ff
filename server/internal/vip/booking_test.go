package vip_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"nightjar/api"
	"nightjar/internal/testutil"
)

func requestQRPayloads(guest *testutil.Client, bookingID uuid.UUID) testutil.Response {
	return guest.Get(fmt.Sprintf("/vip-bookings/%s/qr-payloads", bookingID))
}

func TestListVIPBookingsOmitsOtherUsersBookings(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createRequest(f.guest)

	assert.Empty(t, listBookings(f.CreateGuest(0)))
}

func TestGetVIPBookingHidesAnotherUsersBooking(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.CreateGuest(0).Get("/vip-bookings/" + f.createRequest(f.guest).String()).RequireRefusal(api.ErrorCodeNotFound)
}

func TestGetVIPBookingChangesQRRevisionWithEventTimes(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	booking := getBooking(f.guest, f.createConfirmedBooking(f.guest))

	f.ExecSQL(`UPDATE events SET ends_at = ends_at + interval '1 hour'`)

	assert.NotEqual(t, booking.QRRevision, getBooking(f.guest, booking.ID).QRRevision)
}

func TestGetVIPBookingQRPayloadsRejectsUnconfirmedBooking(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	requestQRPayloads(f.guest, f.createRequest(f.guest)).RequireRefusal(api.ErrorCodeVIPBookingNotConfirmed)
}

func TestGetVIPBookingQRPayloadsHidesAnotherUsersBooking(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	requestQRPayloads(f.CreateGuest(0), f.createConfirmedBooking(f.guest)).RequireRefusal(api.ErrorCodeNotFound)
}

func TestGetVIPBookingQRPayloadsReturnsCodeThatScansAWeekLater(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	bookingID := f.createConfirmedBooking(f.guest)
	series := testutil.Decode[api.QRPayloads](requestQRPayloads(f.guest, bookingID)).Series[1]
	qrPayload := fmt.Sprintf("%s.%d.%.22s", series.Prefix, series.FirstTimestamp, series.Macs)
	f.Clock.Set(time.Unix(series.FirstTimestamp, 0))

	outcome := testutil.Decode[api.ScanOutcome](f.admin.Post("/staff/scan", api.ScanInput{EventID: f.event.ID, QRPayload: qrPayload}))

	assert.Equal(t, api.ScanResultValid, outcome.Result)
	assert.Equal(t, api.VIPBookingStatusCheckedIn, getBooking(f.guest, bookingID).Status)
}
