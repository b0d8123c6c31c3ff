package report_test

import (
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightjar/api"
	"nightjar/internal/database/sqlc"
	"nightjar/internal/testutil"
	"nightjar/internal/wallet"
)

func TestGetNightReportSumsCashlessSalesPerVenue(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	partnerID := f.createPartnerVenue("Europe/Berlin")
	f.appendCharge(f.event.VenueID, 1250)
	f.appendCharge(partnerID, 900)
	f.appendReversal(f.appendCharge(partnerID, 400))

	venues := f.getCurrentReport().Venues

	require.Len(t, venues, 2)
	assert.Equal(t, api.ReportCashlessSales{NetCents: 1250, ChargeCount: 1, ChargedCents: 1250}, venues[0].Cashless)
	assert.Equal(t, api.ReportCashlessSales{NetCents: 900, ChargeCount: 2, ChargedCents: 1300, ReversalCount: 1, ReversedCents: 400}, venues[1].Cashless)
}

func TestGetNightReportFillsHoursWithoutSales(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.appendCharge(f.event.VenueID, 100)
	f.Clock.Advance(2*time.Hour + 59*time.Minute)
	f.appendCharge(f.event.VenueID, 200)

	assert.Equal(t, []api.ReportHour{
		{StartsAt: testutil.StartTime, NetCents: 100},
		{StartsAt: testutil.StartTime.Add(time.Hour)},
		{StartsAt: testutil.StartTime.Add(2 * time.Hour), NetCents: 200},
	}, f.getCurrentReport().Hours)
}

func TestGetNightReportSumsTopupsByTender(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.appendEntry(wallet.Entry{Type: sqlc.WalletTransactionTypeTopup, AmountCents: 1000, Tender: new(sqlc.TenderCard)})
	f.appendTenderEntry(sqlc.WalletTransactionTypeTopup, sqlc.TenderCash, 2000)
	f.appendTenderEntry(sqlc.WalletTransactionTypeTopup, sqlc.TenderTerminal, 4000)
	f.appendReversal(f.appendTenderEntry(sqlc.WalletTransactionTypeTopup, sqlc.TenderCash, 50_000))

	assert.Equal(t, api.ReportTenderTotals{
		TotalCents: 7000, CardCents: 1000, CashCents: 2000, TerminalCents: 4000, ReversalCount: 1, ReversedCents: 50_000,
	}, f.getCurrentReport().Topups)
}

func TestGetNightReportSumsMoneyPerCashier(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.appendTenderEntry(sqlc.WalletTransactionTypeTopup, sqlc.TenderTerminal, 2000)
	f.appendTenderEntry(sqlc.WalletTransactionTypePayout, sqlc.TenderCash, -700)

	assert.Equal(t, []api.ReportTill{{
		ID:      f.cashier.UserID,
		Name:    "Mara Lindqvist",
		Topups:  api.ReportTenderTotals{TotalCents: 2000, TerminalCents: 2000},
		Payouts: api.ReportTenderTotals{TotalCents: 700, CashCents: 700},
	}}, f.getCurrentReport().Cashiers)
}

func TestGetNightReportAttributesReversalToOriginalCashier(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.appendReversal(f.appendCharge(f.event.VenueID, 400))

	cashiers := f.getCurrentReport().Cashiers

	require.Len(t, cashiers, 1)
	assert.Equal(t, f.cashier.UserID, cashiers[0].ID)
	assert.Equal(t, 400, cashiers[0].Cashless.ReversedCents)
}

func TestGetNightReportCountsReversalInItsOwnNight(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	charge := f.appendCharge(f.event.VenueID, 400)
	f.Clock.Advance(24 * time.Hour)
	f.appendReversal(charge)

	assert.Equal(t, 400, f.getReport("2027-06-12").Cashless.NetCents)
	assert.Equal(t, -400, f.getReport("2027-06-13").Cashless.NetCents)
}

func TestGetNightReportExcludesOrdersFromCashlessSales(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.requestVIPArea()

	assert.Zero(t, f.getCurrentReport().Cashless)
}

func TestGetNightReportListsEveryWalletMovement(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.appendTenderEntry(sqlc.WalletTransactionTypeTopup, sqlc.TenderCash, 2000)
	f.appendReversal(f.appendCharge(f.event.VenueID, 400))
	f.appendCharge(f.event.VenueID, 30)
	f.appendTenderEntry(sqlc.WalletTransactionTypePayout, sqlc.TenderCash, -700)
	f.appendEntry(wallet.Entry{Type: sqlc.WalletTransactionTypeChargeback, AmountCents: -60})
	f.appendEntry(wallet.Entry{Type: sqlc.WalletTransactionTypeForfeit, AmountCents: -5})
	f.requestVIPArea()
	_, err := f.Services.VIP.DeclineBooking(t.Context(), f.CreateUser(api.RoleAdmin).UserID, f.requestVIPArea().ID)
	require.NoError(t, err)

	assert.Equal(t, api.ReportWalletBalances{
		OpeningCents: initialBalanceCents, TopupCents: 2000, ChargeCents: -430, OrderPaymentCents: -10_000, RefundCents: 5000,
		ReversalCents: 400, PayoutCents: -700, ChargebackCents: -60, ForfeitCents: -5, ClosingCents: f.GetBalanceCents(f.guest),
	}, f.getCurrentReport().Wallets)
}

func TestGetNightReportAgreesWithLedgerOverConsecutiveNights(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	venueIDs := []uuid.UUID{f.event.VenueID, f.createPartnerVenue("Asia/Kathmandu"), f.createPartnerVenue("America/New_York")}
	// The entries start before the fixture's top-up, so the nights lie in both halves of the ledger.
	firstDate := testutil.StartTime.AddDate(-1, 0, -2)
	f.Clock.Set(firstDate)
	for index := range 120 {
		f.Clock.Advance(47 * time.Minute)
		f.appendCharge(venueIDs[index%len(venueIDs)], index+1)
	}

	for dayOffset := -1; dayOffset <= 5; dayOffset++ {
		date := firstDate.AddDate(0, 0, dayOffset).Format(time.DateOnly)
		report := f.getReport(date)

		assert.Equal(t, f.sumLedger(`night < $1::date`, date), report.Wallets.OpeningCents, date)
		assert.Equal(t, f.sumLedger(`night <= $1::date`, date), report.Wallets.ClosingCents, date)
		assert.Equal(t, -f.sumLedger(`night = $1::date AND type = 'payment'`, date), report.Cashless.NetCents, date)
	}
}

func TestGetNightReportReadsOneSnapshotDuringCharges(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	admin := f.CreateUser(api.RoleAdmin)
	var charges sync.WaitGroup
	defer charges.Wait()
	charges.Go(func() {
		for range 200 {
			f.appendCharge(f.event.VenueID, 1)
		}
	})

	for range 20 {
		report := testutil.Decode[api.NightReport](admin.Get("/admin/reports/night"))
		assert.Equal(t, initialBalanceCents, report.Wallets.OpeningCents)
	}
}

// sumLedger assigns each entry to a night with PostgreSQL's own zone rules, and sums those that match condition.
func (f *fixture) sumLedger(condition, date string) int {
	return f.QueryInt(`SELECT coalesce(sum(amount_cents), 0) FROM (
		SELECT type, amount_cents,
			(entry.created_at AT TIME ZONE coalesce(venues.time_zone, 'Europe/Berlin') - interval '12 hours')::date AS night
		FROM wallet_transactions AS entry LEFT JOIN venues ON venues.id = entry.venue_id
	) AS entries WHERE `+condition, date)
}
