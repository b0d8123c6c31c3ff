package report_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"nightjar/api"
	"nightjar/internal/testutil"
)

func TestGetNightReportChangesDefaultDateAtNoon(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.setTime("2027-06-13T11:59:59+02:00")
	assert.Equal(t, "2027-06-12", f.getCurrentReport().Date)
	f.Clock.Advance(time.Second)
	assert.Equal(t, "2027-06-13", f.getCurrentReport().Date)
}

func TestGetNightReportRunsFromNoonToNoon(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for instant, amountCents := range map[string]int{
		"2027-06-12T11:59:59+02:00": 1, "2027-06-12T12:00:00+02:00": 20,
		"2027-06-13T11:59:59+02:00": 300, "2027-06-13T12:00:00+02:00": 4000,
	} {
		f.setTime(instant)
		f.appendCharge(f.event.VenueID, amountCents)
	}

	assert.Equal(t, 320, f.getReport("2027-06-12").Cashless.NetCents)
}

func TestGetNightReportFollowsDaylightSavingChanges(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	for date, expectedDuration := range map[string]time.Duration{"2027-03-27": 23 * time.Hour, "2027-10-30": 25 * time.Hour} {
		report := f.getReport(date)
		assert.Equal(t, expectedDuration, report.EndsAt.Sub(report.StartsAt), date)
	}
}

func TestGetNightReportListsRepeatedHourTwice(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.setTime("2027-10-31T02:30:00+02:00")
	f.appendCharge(f.event.VenueID, 100)
	f.setTime("2027-10-31T02:30:00+01:00")
	f.appendCharge(f.event.VenueID, 200)

	assert.Equal(t, []api.ReportHour{
		{StartsAt: time.Date(2027, time.October, 31, 0, 0, 0, 0, time.UTC), NetCents: 100},
		{StartsAt: time.Date(2027, time.October, 31, 1, 0, 0, 0, time.UTC), NetCents: 200},
	}, f.getReport("2027-10-30").Hours)
}

func TestGetNightReportUsesEachVenuesZone(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	partnerID := f.createPartnerVenue("Europe/London")
	f.setTime("2027-06-13T12:30:00+02:00")
	f.appendCharge(f.event.VenueID, 100)
	f.appendCharge(partnerID, 20)

	assert.Equal(t, 20, f.getReport("2027-06-12").Cashless.NetCents)
	assert.Equal(t, 100, f.getReport("2027-06-13").Cashless.NetCents)
}

func TestGetNightReportRejectsImpossibleDate(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.sendAdminRequest("/admin/reports/night?date=2027-02-30").RequireRefusal(api.ErrorCodeValidationFailed)
}

func TestGetNightReportWorksWithoutVenues(t *testing.T) {
	t.Parallel()

	report := testutil.Decode[api.NightReport](testutil.NewServer(t).CreateUser(api.RoleAdmin).Get("/admin/reports/night"))

	assert.Equal(t, "UTC", report.TimeZone)
	assert.Zero(t, report.Wallets)
}
