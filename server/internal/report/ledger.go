package report

import (
	"cmp"
	"context"
	"fmt"
	"maps"
	"math"
	"slices"
	"time"

	"github.com/google/uuid"

	"nightjar/api"
	"nightjar/internal/database"
	"nightjar/internal/database/sqlc"
)

// ledgerGroup sums the ledger entries of one quarter hour that agree in type, venue, staff and tender.
type ledgerGroup = sqlc.SumLedgerByQuarterHourRow

// nightLedger is the part of the ledger within a night's span.
type nightLedger struct {
	night  night
	groups []ledgerGroup
	// earlierCents sums the entries within the span that precede the start of their own venue's night.
	earlierCents int
}

func loadLedger(ctx context.Context, queries *sqlc.Queries, night night) (nightLedger, error) {
	groups, err := queries.SumLedgerByQuarterHour(ctx, sqlc.SumLedgerByQuarterHourParams{StartsAt: night.span.start, EndsAt: night.span.end})
	if err != nil {
		return nightLedger{}, fmt.Errorf("sum ledger from %s: %w", night.span.start, err)
	}
	ledger := nightLedger{night: night}
	for _, group := range groups {
		venueInterval := night.getInterval(group.VenueID)
		if venueInterval.contains(group.QuarterHour) {
			ledger.groups = append(ledger.groups, group)
		} else if group.QuarterHour.Before(venueInterval.start) {
			ledger.earlierCents += group.AmountCents
		}
	}
	return ledger, nil
}

// sumTotal returns the money handled at all venues and in the app.
func (l nightLedger) sumTotal() (total api.ReportTill) {
	for _, group := range l.groups {
		addToTill(&total, group)
	}
	return total
}

func (l nightLedger) sumByVenue() []api.ReportTill {
	return database.MapRows(l.night.venues, func(venue sqlc.Venue) api.ReportTill {
		till := api.ReportTill{ID: venue.ID, Name: venue.Name}
		for _, group := range l.groups {
			if group.VenueID != nil && *group.VenueID == venue.ID {
				addToTill(&till, group)
			}
		}
		return till
	})
}

func (l nightLedger) sumByCashier(ctx context.Context, queries *sqlc.Queries) ([]api.ReportTill, error) {
	tillsByStaffID := map[uuid.UUID]api.ReportTill{}
	for _, group := range l.groups {
		if staffID := cmp.Or(group.OriginalStaffID, group.StaffID); staffID != nil && isTillMovement(group) {
			till := tillsByStaffID[*staffID]
			addToTill(&till, group)
			tillsByStaffID[*staffID] = till
		}
	}
	staff, err := queries.ListStaffNames(ctx, slices.Collect(maps.Keys(tillsByStaffID)))
	if err != nil {
		return nil, fmt.Errorf("list names of %d cashiers: %w", len(tillsByStaffID), err)
	}
	tills := database.MapRows(staff, func(member sqlc.ListStaffNamesRow) api.ReportTill {
		till := tillsByStaffID[member.ID]
		till.ID, till.Name = member.ID, member.DisplayName
		return till
	})
	slices.SortFunc(tills, func(a, b api.ReportTill) int {
		return cmp.Or(cmp.Compare(b.Cashless.NetCents, a.Cashless.NetCents), slices.Compare(a.ID[:], b.ID[:]))
	})
	return tills, nil
}

// sumByHour counts elapsed hours, so the hour that repeats when the clocks go back appears twice.
func (l nightLedger) sumByHour() []api.ReportHour {
	start := l.night.defaultInterval.start
	netCentsByHourIndex := map[int]int{}
	for _, group := range l.groups {
		if isCashlessSale(group) {
			netCentsByHourIndex[int(math.Floor(group.QuarterHour.Sub(start).Hours()))] -= group.AmountCents
		}
	}
	hours := []api.ReportHour{}
	hourIndexes := slices.Sorted(maps.Keys(netCentsByHourIndex))
	if len(hourIndexes) == 0 {
		return hours
	}
	for index := hourIndexes[0]; index <= hourIndexes[len(hourIndexes)-1]; index++ {
		hours = append(hours, api.ReportHour{StartsAt: start.Add(time.Duration(index) * time.Hour), NetCents: netCentsByHourIndex[index]})
	}
	return hours
}

// isCashlessSale reports whether group holds cashiers' charges or their reversals.
func isCashlessSale(group ledgerGroup) bool {
	return group.OriginalType == sqlc.WalletTransactionTypePayment && !group.HasOrder
}

func isTillMovement(group ledgerGroup) bool {
	return isCashlessSale(group) ||
		group.OriginalType == sqlc.WalletTransactionTypeTopup || group.OriginalType == sqlc.WalletTransactionTypePayout
}

func addToTill(till *api.ReportTill, group ledgerGroup) {
	switch {
	case isCashlessSale(group):
		addToCashlessSales(&till.Cashless, group)
	case group.OriginalType == sqlc.WalletTransactionTypeTopup:
		addToTenderTotals(&till.Topups, group, group.AmountCents)
	case group.OriginalType == sqlc.WalletTransactionTypePayout:
		addToTenderTotals(&till.Payouts, group, -group.AmountCents)
	}
}

func addToCashlessSales(sales *api.ReportCashlessSales, group ledgerGroup) {
	sales.NetCents -= group.AmountCents
	if group.Type == sqlc.WalletTransactionTypeReversal {
		sales.ReversalCount += group.EntryCount
		sales.ReversedCents += group.AmountCents
	} else {
		sales.ChargeCount += group.EntryCount
		sales.ChargedCents -= group.AmountCents
	}
}

// addToTenderTotals takes amountCents as positive for a transaction and negative for its reversal.
func addToTenderTotals(totals *api.ReportTenderTotals, group ledgerGroup, amountCents int) {
	totals.TotalCents += amountCents
	switch {
	case group.Tender == nil || *group.Tender == sqlc.TenderCard:
		totals.CardCents += amountCents
	case *group.Tender == sqlc.TenderCash:
		totals.CashCents += amountCents
	default:
		totals.TerminalCents += amountCents
	}
	if group.Type == sqlc.WalletTransactionTypeReversal {
		totals.ReversalCount += group.EntryCount
		totals.ReversedCents -= amountCents
	}
}
