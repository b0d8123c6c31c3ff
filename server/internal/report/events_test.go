package report_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightjar/api"
)

func TestGetNightReportCountsTicketsAndVIPParties(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.CreateTicket(f.guest, f.event.ID)
	f.ExecSQL(`UPDATE tickets SET status = 'used' WHERE id = $1`, f.CreateTicket(f.guest, f.event.ID))
	f.requestVIPArea()
	f.confirmVIPArea()
	f.ExecSQL(`UPDATE vip_bookings SET status = 'checkedIn' WHERE id = $1`, f.confirmVIPArea().ID)

	assert.Equal(t, api.ReportAttendance{
		AdmittedCount: 6, ExpectedCount: 12, CheckedInVIPTableCount: 1, ConfirmedVIPTableCount: 2,
	}, f.getCurrentReport().Attendance)
}

func TestGetNightReportAssignsEventAfterMidnightToPreviousDate(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.CreateEvent(f.event.StartsAt.Add(2 * time.Hour))

	assert.Len(t, f.getReport("2027-06-12").Events, 2)
	assert.Empty(t, f.getReport("2027-06-13").Events)
}

func TestGetNightReportListsOnlyRetainedDeposits(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.requestVIPArea()
	confirmed, cancelled := f.confirmVIPArea(), f.confirmVIPArea()
	_, err := f.Services.VIP.CancelBooking(t.Context(), f.guest.UserID, cancelled.ID, 0)
	require.NoError(t, err)

	report := f.getCurrentReport()

	reasonsByBookingID := map[uuid.UUID]api.DepositRetentionReason{}
	for _, deposit := range report.RetainedDeposits {
		reasonsByBookingID[deposit.BookingID] = deposit.Reason
	}
	assert.Equal(t, map[uuid.UUID]api.DepositRetentionReason{
		confirmed.ID: api.DepositRetentionReasonNotCheckedIn, cancelled.ID: api.DepositRetentionReasonLateCancellation,
	}, reasonsByBookingID)
	assert.Equal(t, 10_000, report.RetainedDepositCents)
}

func TestGetNightReportSumsTicketSalesByMethod(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.CreateTicket(f.guest, f.event.ID)
	f.buyTicketsByWallet(2)
	f.buyTicketsByCard(3)
	f.CreateUser(api.RoleAdmin).Post("/admin/orders/"+f.buyTicketsByWallet(1).ID.String()+"/refund", nil).RequireStatus(http.StatusOK)

	assert.Equal(t, api.ReportTicketSales{
		Card:               api.ReportTicketTotals{SoldCount: 3, SoldCents: 5400},
		Wallet:             api.ReportTicketTotals{SoldCount: 3, SoldCents: 5400, RefundedCount: 1, RefundedCents: 1800},
		ComplimentaryCount: 1,
		NetCents:           9000,
	}, f.getCurrentReport().TicketSales)
}

func TestGetNightReportSeparatesPresaleFromSalesOfTheNight(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.Clock.Advance(-24 * time.Hour)
	f.buyTicketsByWallet(2)

	report := f.getReport("2027-06-12")

	assert.Equal(t, 3600, report.EventTicketRevenueCents)
	assert.Zero(t, report.TicketSales)
}
