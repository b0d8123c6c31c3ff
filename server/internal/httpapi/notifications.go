package httpapi

import (
	"context"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"nightjar/api"
)

func (s *server) ListNotifications(c *gin.Context, params api.ListNotificationsParams) {
	respond(c, http.StatusOK, func(ctx context.Context) (api.NotificationPage, error) {
		return s.Notifications.ListNotifications(ctx, getActor(c).ID, params.Cursor)
	})
}

func (s *server) MarkNotificationsRead(c *gin.Context, notificationID uuid.UUID) {
	respondNoContent(c, func(ctx context.Context) error { return s.Notifications.MarkRead(ctx, getActor(c).ID, notificationID) })
}
