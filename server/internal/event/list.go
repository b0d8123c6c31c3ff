package event

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	"nightjar/api"
	"nightjar/internal/database"
	"nightjar/internal/database/sqlc"
	"nightjar/internal/pagination"
)

// sortKey is a row of each query that selects a page of events.
type sortKey = sqlc.ListUpcomingEventsRow

// listedEvent is what every list of events is derived from.
type listedEvent struct {
	summary     api.EventSummary
	ticketTypes []sqlc.TicketType
}

// ListEvents returns a page of the published events that have not ended, in date order.
func (s *Service) ListEvents(ctx context.Context, params api.ListEventsParams) (api.EventPage, error) {
	cursor, err := pagination.ParseCursor(params.Cursor, pagination.AscendingStart)
	if err != nil {
		return api.EventPage{}, err
	}
	now := s.clock.Now()
	sortKeys, err := s.db.ListUpcomingEvents(ctx, sqlc.ListUpcomingEventsParams{
		Now:        now,
		CursorTime: cursor.Time(),
		CursorID:   cursor.ID,
		VenueID:    params.VenueID,
		Search:     normalizeSearch(params.Search),
		HasTickets: params.HasTickets != nil && *params.HasTickets,
		RowLimit:   pagination.QueryLimit,
	})
	if err != nil {
		return api.EventPage{}, fmt.Errorf("list upcoming events: %w", err)
	}
	events, nextCursor, err := s.loadPage(ctx, sortKeys)
	items := database.MapRows(events, func(listed listedEvent) api.EventListItem {
		return api.EventListItem{Event: listed.summary, Sale: summarizeSale(convertTicketTypes(listed.summary, listed.ticketTypes, now))}
	})
	return api.EventPage{Items: items, NextCursor: nextCursor}, err
}

// ListAdminEvents returns a page of the upcoming or past events in every status.
func (s *Service) ListAdminEvents(ctx context.Context, params api.ListAdminEventsParams) (api.AdminEventPage, error) {
	start, listSortKeys := pagination.AscendingStart, s.listUpcomingSortKeys
	if params.Period == api.EventPeriodPast {
		start, listSortKeys = pagination.DescendingStart, s.listPastSortKeys
	}
	cursor, err := pagination.ParseCursor(params.Cursor, start)
	if err != nil {
		return api.AdminEventPage{}, err
	}
	sortKeys, err := listSortKeys(ctx, cursor, normalizeSearch(params.Search), s.clock.Now())
	if err != nil {
		return api.AdminEventPage{}, fmt.Errorf("list %s events: %w", params.Period, err)
	}
	events, nextCursor, err := s.loadPage(ctx, sortKeys)
	return api.AdminEventPage{Items: database.MapRows(events, convertAdminListItem), NextCursor: nextCursor}, err
}

func (s *Service) listUpcomingSortKeys(ctx context.Context, cursor pagination.Cursor, search string, now time.Time) ([]sortKey, error) {
	rows, err := s.db.ListAdminUpcomingEvents(ctx, sqlc.ListAdminUpcomingEventsParams{
		Now: now, CursorTime: cursor.Time(), CursorID: cursor.ID, Search: search, RowLimit: pagination.QueryLimit,
	})
	return database.MapRows(rows, func(row sqlc.ListAdminUpcomingEventsRow) sortKey { return sortKey(row) }), err
}

func (s *Service) listPastSortKeys(ctx context.Context, cursor pagination.Cursor, search string, now time.Time) ([]sortKey, error) {
	rows, err := s.db.ListAdminPastEvents(ctx, sqlc.ListAdminPastEventsParams{
		Now: now, CursorTime: cursor.Time(), CursorID: cursor.ID, Search: search, RowLimit: pagination.QueryLimit,
	})
	return database.MapRows(rows, func(row sqlc.ListAdminPastEventsRow) sortKey { return sortKey(row) }), err
}

// loadPage returns the events of one page in the order of sortKeys, and the cursor of the next page.
func (s *Service) loadPage(ctx context.Context, sortKeys []sortKey) ([]listedEvent, *string, error) {
	sortKeys, nextCursor := pagination.SplitPage(sortKeys, func(key sortKey) pagination.Cursor {
		return pagination.NewTimeCursor(key.StartsAt, key.ID)
	})
	eventIDs := database.MapRows(sortKeys, func(key sortKey) uuid.UUID { return key.ID })
	summariesByID, err := GetSummaries(ctx, s.db.Queries, eventIDs)
	if err != nil {
		return nil, nil, err
	}
	ticketTypes, err := s.db.ListTicketTypesOfEvents(ctx, eventIDs)
	if err != nil {
		return nil, nil, fmt.Errorf("list ticket types of %d events: %w", len(eventIDs), err)
	}
	ticketTypesByEventID := map[uuid.UUID][]sqlc.TicketType{}
	for _, ticketType := range ticketTypes {
		ticketTypesByEventID[ticketType.EventID] = append(ticketTypesByEventID[ticketType.EventID], ticketType)
	}
	var events []listedEvent
	for _, eventID := range eventIDs {
		// An event can be deleted between the queries.
		if summary, isFound := summariesByID[eventID]; isFound {
			events = append(events, listedEvent{summary: summary, ticketTypes: ticketTypesByEventID[eventID]})
		}
	}
	return events, nextCursor, nil
}

func convertAdminListItem(listed listedEvent) api.AdminEventListItem {
	item := api.AdminEventListItem{Event: listed.summary}
	for _, ticketType := range listed.ticketTypes {
		item.Sold += ticketType.Sold
		item.Stock += ticketType.Stock
	}
	return item
}

func normalizeSearch(search *string) string {
	if search == nil {
		return ""
	}
	return strings.TrimSpace(*search)
}
