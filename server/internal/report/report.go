package report

import (
	"context"
	"fmt"
	"time"

	"nightjar/api"
	"nightjar/internal/database"
	"nightjar/internal/database/sqlc"
	"nightjar/internal/event"
)

// GetNightReport sums up the night that begins on date, or the current one when date is nil.
func (s *Service) GetNightReport(ctx context.Context, date *string) (api.NightReport, error) {
	return database.QueryInSnapshot(ctx, s.db, func(queries *sqlc.Queries) (api.NightReport, error) {
		night, err := loadNight(ctx, queries, date, s.clock.Now())
		if err != nil {
			return api.NightReport{}, err
		}
		report := api.NightReport{
			Date:        night.date.Format(time.DateOnly),
			CurrentDate: night.currentDate.Format(time.DateOnly),
			TimeZone:    night.location.String(),
			StartsAt:    night.defaultInterval.start,
			EndsAt:      night.defaultInterval.end,
		}
		if err := addEventFigures(ctx, queries, night, &report); err != nil {
			return report, err
		}
		if err := addLedgerFigures(ctx, queries, night, &report); err != nil {
			return report, err
		}
		report.TicketSales, err = sumTicketSales(ctx, queries, night)
		return report, err
	})
}

// GetOverview returns tonight's figures and the number of open tasks.
func (s *Service) GetOverview(ctx context.Context) (api.AdminOverview, error) {
	now := s.clock.Now()
	return database.QueryInSnapshot(ctx, s.db, func(queries *sqlc.Queries) (overview api.AdminOverview, err error) {
		night, err := loadNight(ctx, queries, nil, now)
		if err != nil {
			return overview, err
		}
		ledger, err := loadLedger(ctx, queries, night)
		if err != nil {
			return overview, err
		}
		eventIDs, err := queries.ListOverviewEventIDs(ctx, sqlc.ListOverviewEventIDsParams{Now: now, LatestDoorsAt: now.Add(event.TonightHorizon)})
		if err != nil {
			return overview, fmt.Errorf("list tonight's events: %w", err)
		}
		events, err := sumEvents(ctx, queries, eventIDs)
		if err != nil {
			return overview, err
		}
		tasks, err := queries.CountOpenAdminTasks(ctx)
		if err != nil {
			return overview, fmt.Errorf("count VIP requests and blocked wallets: %w", err)
		}
		total := ledger.sumTotal()
		return api.AdminOverview{
			Date:                   night.date.Format(time.DateOnly),
			Events:                 events,
			CashlessSalesCents:     total.Cashless.NetCents,
			TopupCents:             total.Topups.TotalCents,
			PendingVIPRequestCount: tasks.PendingVIPRequestCount,
			BlockedWalletCount:     tasks.BlockedWalletCount,
		}, nil
	})
}

func addLedgerFigures(ctx context.Context, queries *sqlc.Queries, night night, report *api.NightReport) error {
	ledger, err := loadLedger(ctx, queries, night)
	if err != nil {
		return err
	}
	total := ledger.sumTotal()
	report.Cashless, report.Topups, report.Payouts = total.Cashless, total.Topups, total.Payouts
	report.Hours, report.Venues = ledger.sumByHour(), ledger.sumByVenue()
	if report.Cashiers, err = ledger.sumByCashier(ctx, queries); err != nil {
		return err
	}
	report.Wallets, err = ledger.sumWalletBalances(ctx, queries)
	return err
}
