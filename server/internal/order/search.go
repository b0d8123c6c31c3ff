package order

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"nightjar/api"
	"nightjar/internal/database"
	"nightjar/internal/database/sqlc"
	"nightjar/internal/event"
	"nightjar/internal/pagination"
)

// SearchOrders returns one page of the orders that match params, newest first.
func (s *Service) SearchOrders(ctx context.Context, params api.SearchOrdersParams) (page api.AdminOrderPage, err error) {
	orderIDs, err := s.findOrderIDs(ctx, params)
	if err != nil {
		return page, err
	}
	orderIDs, page.NextCursor = pagination.SplitPage(orderIDs, func(orderID uuid.UUID) pagination.Cursor { return pagination.Cursor{ID: orderID} })
	rows, err := s.db.ListOrderDetails(ctx, sqlc.ListOrderDetailsParams{IDS: orderIDs, EventID: params.EventID})
	if err != nil {
		return page, fmt.Errorf("list details of %d orders: %w", len(orderIDs), err)
	}
	var eventIDs []uuid.UUID
	for _, row := range rows {
		if row.Order.EventID != nil {
			eventIDs = append(eventIDs, *row.Order.EventID)
		}
	}
	summariesByID, err := event.GetSummaries(ctx, s.db.Queries, eventIDs)
	if err != nil {
		return page, err
	}
	page.Items = database.MapRows(rows, func(row sqlc.ListOrderDetailsRow) api.AdminOrder {
		item := api.AdminOrder{
			Order: DescribeOrder(row.Order), PurchaserName: row.DisplayName, PurchaserEmail: row.Email,
			TicketTypeName: row.TicketTypeName, UsedTicketCount: row.UsedTicketCount,
		}
		if row.Order.EventID != nil {
			item.Event = new(summariesByID[*row.Order.EventID])
		}
		return item
	})
	return page, nil
}

// findOrderIDs uses one query per kind of search, so that each gets a suitable plan.
func (s *Service) findOrderIDs(ctx context.Context, params api.SearchOrdersParams) ([]uuid.UUID, error) {
	cursor, err := pagination.ParseCursor(params.Cursor, pagination.DescendingStart)
	if err != nil {
		return nil, err
	}
	var searchText string
	if params.Search != nil {
		searchText = strings.TrimSpace(*params.Search)
	}
	if orderID, err := uuid.Parse(searchText); err == nil {
		return []uuid.UUID{orderID}, nil
	}
	if searchText == "" {
		return s.db.ListRecentOrderIDs(ctx, sqlc.ListRecentOrderIDsParams{BeforeID: cursor.ID, EventID: params.EventID, QueryLimit: pagination.QueryLimit})
	}
	return s.db.SearchOrderIDsByPurchaser(ctx, sqlc.SearchOrderIDsByPurchaserParams{
		Pattern: database.FormatSubstringPattern(searchText), BeforeID: cursor.ID, EventID: params.EventID, QueryLimit: pagination.QueryLimit,
	})
}
