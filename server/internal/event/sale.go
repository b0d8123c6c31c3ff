package event

import (
	"slices"
	"time"

	"nightjar/api"
	"nightjar/internal/database/sqlc"
)

// saleStatesByPriority decides an event's state when its ticket types differ.
var saleStatesByPriority = []api.SaleState{api.SaleStateOnSale, api.SaleStateNotStarted, api.SaleStateSoldOut, api.SaleStateEnded}

func convertTicketTypes(summary api.EventSummary, rows []sqlc.TicketType, now time.Time) []api.TicketType {
	ticketTypes := make([]api.TicketType, len(rows))
	for index, row := range rows {
		ticketTypes[index] = api.TicketType{
			ID:             row.ID,
			Name:           row.Name,
			PriceCents:     row.PriceCents,
			RemainingCount: row.Stock - row.Sold,
			MaxPerOrder:    row.MaxPerOrder,
			SaleState:      computeSaleState(summary, row, now),
			SaleStartsAt:   row.SaleStartsAt,
			SaleEndsAt:     row.SaleEndsAt,
		}
	}
	return ticketTypes
}

func computeSaleState(summary api.EventSummary, ticketType sqlc.TicketType, now time.Time) api.SaleState {
	switch {
	case RequireUpcoming(summary, now) != nil, ticketType.SaleEndsAt != nil && !now.Before(*ticketType.SaleEndsAt):
		return api.SaleStateEnded
	case ticketType.SaleStartsAt != nil && now.Before(*ticketType.SaleStartsAt):
		return api.SaleStateNotStarted
	case ticketType.Sold >= ticketType.Stock:
		return api.SaleStateSoldOut
	}
	return api.SaleStateOnSale
}

// summarizeSale expects ticketTypes in ascending order of price.
func summarizeSale(ticketTypes []api.TicketType) api.EventSale {
	for _, state := range saleStatesByPriority {
		matches := slices.DeleteFunc(slices.Clone(ticketTypes), func(ticketType api.TicketType) bool { return ticketType.SaleState != state })
		if len(matches) == 0 {
			continue
		}
		lowestPriceCents, highestPriceCents := matches[0].PriceCents, matches[len(matches)-1].PriceCents
		sale := api.EventSale{State: state, LowestPriceCents: &lowestPriceCents, HasSeveralPrices: highestPriceCents > lowestPriceCents}
		if state == api.SaleStateOnSale {
			for _, ticketType := range matches {
				sale.RemainingCount += ticketType.RemainingCount
			}
		}
		return sale
	}
	return api.EventSale{State: api.SaleStateNoTickets}
}
