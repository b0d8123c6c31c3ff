package vip

import (
	"context"

	"nightjar/api"
	"nightjar/internal/database/sqlc"
	"nightjar/internal/pagination"
)

// ListRequests returns one page of the bookings that have reached the admins.
func (s *Service) ListRequests(ctx context.Context, params api.ListVIPRequestsParams) (api.VIPRequestPage, error) {
	listRows := s.listRequestHistory
	if params.Status != nil && *params.Status == api.VIPBookingStatusRequested {
		listRows = s.listRequestQueue
	}
	rows, err := listRows(ctx, params)
	if err != nil {
		return api.VIPRequestPage{}, err
	}
	items, nextCursor, err := describePage(ctx, s.db.Queries, rows, s.describeRequest)
	return api.VIPRequestPage{Items: items, NextCursor: nextCursor}, err
}

func (s *Service) listRequestQueue(ctx context.Context, params api.ListVIPRequestsParams) ([]sqlc.VIPBookingDetail, error) {
	cursor, err := pagination.ParseCursor(params.Cursor, pagination.AscendingStart)
	if err != nil {
		return nil, err
	}
	return s.db.ListVIPRequestQueue(ctx, sqlc.ListVIPRequestQueueParams{
		EventID: params.EventID, CursorTime: cursor.Time(), CursorID: cursor.ID, RowLimit: pagination.QueryLimit,
	})
}

func (s *Service) listRequestHistory(ctx context.Context, params api.ListVIPRequestsParams) ([]sqlc.VIPBookingDetail, error) {
	cursor, err := pagination.ParseCursor(params.Cursor, pagination.DescendingStart)
	if err != nil {
		return nil, err
	}
	return s.db.ListVIPRequestHistory(ctx, sqlc.ListVIPRequestHistoryParams{
		Status:  (*sqlc.VIPBookingStatus)(params.Status),
		EventID: params.EventID, CursorTime: cursor.Time(), CursorID: cursor.ID, RowLimit: pagination.QueryLimit,
	})
}

func (s *Service) describeRequest(row sqlc.VIPBookingDetail, summary api.EventSummary) api.VIPRequest {
	return api.VIPRequest{
		Booking:               s.describeBooking(row, summary),
		GuestID:               row.UserID,
		GuestName:             row.GuestName,
		GuestEmail:            row.GuestEmail,
		CompetingRequestCount: row.CompetingRequestCount,
	}
}
