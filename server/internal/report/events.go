package report

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"nightjar/api"
	"nightjar/internal/database"
	"nightjar/internal/database/sqlc"
	"nightjar/internal/event"
)

var retentionReasonsByStatus = map[sqlc.VIPBookingStatus]api.DepositRetentionReason{
	sqlc.VIPBookingStatusCheckedIn: api.DepositRetentionReasonCheckedIn,
	sqlc.VIPBookingStatusConfirmed: api.DepositRetentionReasonNotCheckedIn,
	sqlc.VIPBookingStatusCancelled: api.DepositRetentionReasonLateCancellation,
}

// addEventFigures fills in the figures of the events that start during night.
func addEventFigures(ctx context.Context, queries *sqlc.Queries, night night, report *api.NightReport) error {
	eventIDs, err := listEventIDs(ctx, queries, night)
	if err != nil {
		return err
	}
	if report.Events, err = sumEvents(ctx, queries, eventIDs); err != nil {
		return err
	}
	for _, figures := range report.Events {
		report.EventTicketRevenueCents += figures.TicketRevenueCents
		report.Attendance.AdmittedCount += figures.Attendance.AdmittedCount
		report.Attendance.ExpectedCount += figures.Attendance.ExpectedCount
		report.Attendance.CheckedInVIPTableCount += figures.Attendance.CheckedInVIPTableCount
		report.Attendance.ConfirmedVIPTableCount += figures.Attendance.ConfirmedVIPTableCount
	}
	deposits, err := queries.ListRetainedDeposits(ctx, eventIDs)
	if err != nil {
		return fmt.Errorf("list retained deposits of %d events: %w", len(eventIDs), err)
	}
	report.RetainedDeposits = database.MapRows(deposits, convertRetainedDeposit)
	for _, deposit := range deposits {
		report.RetainedDepositCents += deposit.TotalCents
	}
	return nil
}

func listEventIDs(ctx context.Context, queries *sqlc.Queries, night night) ([]uuid.UUID, error) {
	rows, err := queries.ListPublishedEventsStartingBetween(ctx, sqlc.ListPublishedEventsStartingBetweenParams{
		EarliestStart: night.span.start, LatestStart: night.span.end,
	})
	if err != nil {
		return nil, fmt.Errorf("list events from %s: %w", night.span.start, err)
	}
	var eventIDs []uuid.UUID
	for _, row := range rows {
		if night.getInterval(&row.VenueID).contains(row.StartsAt) {
			eventIDs = append(eventIDs, row.ID)
		}
	}
	return eventIDs, nil
}

func sumEvents(ctx context.Context, queries *sqlc.Queries, eventIDs []uuid.UUID) ([]api.ReportEvent, error) {
	summariesByID, err := event.GetSummaries(ctx, queries, eventIDs)
	if err != nil {
		return nil, err
	}
	rows, err := queries.SumReportEvents(ctx, eventIDs)
	if err != nil {
		return nil, fmt.Errorf("sum figures of %d events: %w", len(eventIDs), err)
	}
	return database.MapRows(rows, func(row sqlc.SumReportEventsRow) api.ReportEvent {
		return api.ReportEvent{
			Event:              summariesByID[row.ID],
			SoldCount:          row.SoldCount,
			StockCount:         row.StockCount,
			TicketRevenueCents: row.TicketRevenueCents,
			Attendance: api.ReportAttendance{
				AdmittedCount:          row.AdmittedCount,
				ExpectedCount:          row.ExpectedCount,
				CheckedInVIPTableCount: row.CheckedInTableCount,
				ConfirmedVIPTableCount: row.ConfirmedTableCount,
			},
		}
	}), nil
}

// sumTicketSales uses the default interval, like the orders' ledger entries, which have no venue.
func sumTicketSales(ctx context.Context, queries *sqlc.Queries, night night) (sales api.ReportTicketSales, err error) {
	groups, err := queries.SumTicketOrders(ctx, sqlc.SumTicketOrdersParams{
		StartsAt: night.defaultInterval.start, EndsAt: night.defaultInterval.end,
	})
	if err != nil {
		return sales, fmt.Errorf("sum ticket orders from %s: %w", night.defaultInterval.start, err)
	}
	for _, group := range groups {
		switch {
		case group.Method == sqlc.PaymentMethodCard:
			addToTicketTotals(&sales.Card, group)
		case group.Method == sqlc.PaymentMethodWallet:
			addToTicketTotals(&sales.Wallet, group)
		case !group.IsRefund:
			sales.ComplimentaryCount += group.TicketCount
		}
	}
	sales.NetCents = sales.Card.SoldCents - sales.Card.RefundedCents + sales.Wallet.SoldCents - sales.Wallet.RefundedCents
	return sales, nil
}

func addToTicketTotals(totals *api.ReportTicketTotals, group sqlc.SumTicketOrdersRow) {
	if group.IsRefund {
		totals.RefundedCount += group.TicketCount
		totals.RefundedCents += group.TotalCents
	} else {
		totals.SoldCount += group.TicketCount
		totals.SoldCents += group.TotalCents
	}
}

func convertRetainedDeposit(row sqlc.ListRetainedDepositsRow) api.ReportRetainedDeposit {
	return api.ReportRetainedDeposit{
		BookingID:   row.ID,
		EventTitle:  row.EventTitle,
		AreaName:    row.AreaName,
		GuestName:   row.GuestName,
		Reason:      retentionReasonsByStatus[row.Status],
		AmountCents: row.TotalCents,
	}
}
