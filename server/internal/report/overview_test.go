package report_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"nightjar/api"
	"nightjar/internal/database/sqlc"
	"nightjar/internal/testutil"
)

func (f *fixture) getOverview() api.AdminOverview {
	return testutil.Decode[api.AdminOverview](f.sendAdminRequest("/admin/overview"))
}

func TestGetAdminOverviewListsOnlyTonightsEvents(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.CreateEvent(testutil.StartTime.Add(19 * time.Hour))
	f.CreateEvent(testutil.StartTime.Add(-7 * time.Hour))
	f.CreateTicket(f.guest, f.event.ID)

	assert.Equal(t, []api.ReportEvent{
		{Event: f.event, SoldCount: 1, StockCount: 100, Attendance: api.ReportAttendance{ExpectedCount: 1}},
	}, f.getOverview().Events)
}

func TestGetAdminOverviewSumsCurrentNight(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.appendCharge(f.event.VenueID, 1250)
	f.appendTenderEntry(sqlc.WalletTransactionTypeTopup, sqlc.TenderCash, 2000)

	overview := f.getOverview()

	assert.Equal(t, 1250, overview.CashlessSalesCents)
	assert.Equal(t, 2000, overview.TopupCents)
}

func TestGetAdminOverviewCountsPendingVIPRequests(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.requestVIPArea()
	f.confirmVIPArea()

	assert.Equal(t, 1, f.getOverview().PendingVIPRequestCount)
}

func TestGetAdminOverviewCountsBlockedWallets(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.ExecSQL(`UPDATE wallets SET shortfall_cents = 100 WHERE user_id = $1`, f.guest.UserID)

	assert.Equal(t, 1, f.getOverview().BlockedWalletCount)
}
