package notification

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"nightjar/api"
	"nightjar/internal/database"
	"nightjar/internal/database/sqlc"
	"nightjar/internal/pagination"
)

// ListNotifications returns one page of a user's inbox, newest first.
func (s *Service) ListNotifications(ctx context.Context, userID uuid.UUID, encodedCursor *string) (api.NotificationPage, error) {
	cursor, err := pagination.ParseCursor(encodedCursor, pagination.DescendingStart)
	if err != nil {
		return api.NotificationPage{}, err
	}
	rows, err := s.db.ListNotifications(ctx, sqlc.ListNotificationsParams{
		UserID: userID, CursorTime: cursor.Time(), CursorID: cursor.ID, RowLimit: pagination.QueryLimit,
	})
	if err != nil {
		return api.NotificationPage{}, fmt.Errorf("list notifications of user %s: %w", userID, err)
	}
	unreadCount, err := s.db.CountUnreadNotifications(ctx, userID)
	if err != nil {
		return api.NotificationPage{}, fmt.Errorf("count unread notifications of user %s: %w", userID, err)
	}
	rows, nextCursor := pagination.SplitPage(rows, func(row sqlc.Notification) pagination.Cursor {
		return pagination.NewTimeCursor(row.CreatedAt, row.ID)
	})
	return api.NotificationPage{Items: database.MapRows(rows, convertNotification), UnreadCount: unreadCount, NextCursor: nextCursor}, nil
}

// MarkRead marks the notification newestID and all older ones as read. One that arrived after the
// app loaded the inbox stays unread.
func (s *Service) MarkRead(ctx context.Context, userID, newestID uuid.UUID) error {
	return s.db.RunInTransaction(ctx, func(tx *database.Tx) error {
		newestTime, err := tx.GetNotificationTime(ctx, sqlc.GetNotificationTimeParams{ID: newestID, UserID: userID})
		if err != nil {
			return fmt.Errorf("read notification %s: %w", newestID, database.TranslateNoRows(err, "notification"))
		}
		tx.PublishAfterCommit(database.Change{Topic: database.TopicNotifications, UserID: userID})
		return tx.Pipelined.MarkNotificationsRead(ctx, sqlc.MarkNotificationsReadParams{
			UserID: userID, NewestTime: newestTime, NewestID: newestID, Now: s.clock.Now(),
		})
	})
}

func convertNotification(row sqlc.Notification) api.Notification {
	return api.Notification{
		ID:        row.ID,
		Kind:      api.NotificationKind(row.Kind),
		Title:     row.Title,
		Body:      row.Body,
		EventID:   row.EventID,
		IsRead:    row.ReadAt != nil,
		CreatedAt: row.CreatedAt,
	}
}
