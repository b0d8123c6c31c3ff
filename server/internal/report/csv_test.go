package report_test

import (
	"encoding/csv"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightjar/api"
	"nightjar/internal/testutil"
)

func (f *fixture) exportReport() api.NightReportFile {
	return testutil.Decode[api.NightReportFile](f.sendAdminRequest("/admin/reports/night/csv"))
}

func (f *fixture) exportRows() [][]string {
	rows, err := csv.NewReader(strings.NewReader(f.exportReport().Content)).ReadAll()
	require.NoError(f.t, err)
	return rows
}

func TestExportNightReportStartsWithByteOrderMarkAndHeader(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	file := f.exportReport()

	assert.Equal(t, "nightjar-night-2027-06-12.csv", file.FileName)
	assert.True(t, strings.HasPrefix(file.Content, "\uFEFFSection,Name,Figure,Count,Amount (EUR)\r\n"), file.Content)
}

func TestExportNightReportWritesAmountsAsNumbers(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.appendCharge(f.event.VenueID, 1205)

	rows := f.exportRows()

	assert.Contains(t, rows, []string{"Venue", "Nightjar Club", "Charges", "1", "12.05"})
	assert.Contains(t, rows, []string{"Wallets", "All wallets", "Charges", "", "-12.05"})
}

func TestExportNightReportWritesHoursInVenueTime(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.appendCharge(f.event.VenueID, 500)

	assert.Contains(t, f.exportRows(), []string{"Hour", "2027-06-12 21:00 CEST", "Cashless sales", "", "5.00"})
}

func TestExportNightReportKeepsNamesAsText(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.appendCharge(f.event.VenueID, 500)

	for name, expectedCell := range map[string]string{
		"=1+1":         "'=1+1",
		"+49":          "'+49",
		"-Jo-":         "'-Jo-",
		"@home":        "'@home",
		"\t=1":         "\t'=1",
		"Jo;=1":        "Jo;'=1",
		`Zoë "Z", bar`: `Zoë "Z", bar`,
	} {
		f.ExecSQL(`UPDATE users SET display_name = $2 WHERE id = $1`, f.cashier.UserID, name)
		assert.Contains(t, f.exportRows(), []string{"Cashier", expectedCell, "Cashless sales", "", "5.00"})
	}
}
