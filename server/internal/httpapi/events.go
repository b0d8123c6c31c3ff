package httpapi

import (
	"context"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"nightjar/api"
)

func (s *server) ListEvents(c *gin.Context, params api.ListEventsParams) {
	respond(c, http.StatusOK, func(ctx context.Context) (api.EventPage, error) {
		return s.Events.ListEvents(ctx, params)
	})
}

func (s *server) GetEvent(c *gin.Context, eventID uuid.UUID) {
	respond(c, http.StatusOK, func(ctx context.Context) (api.EventDetail, error) {
		return s.Events.GetEvent(ctx, eventID)
	})
}

func (s *server) ListAdminEvents(c *gin.Context, params api.ListAdminEventsParams) {
	respond(c, http.StatusOK, func(ctx context.Context) (api.AdminEventPage, error) {
		return s.Events.ListAdminEvents(ctx, params)
	})
}

func (s *server) GetAdminEvent(c *gin.Context, eventID uuid.UUID) {
	respond(c, http.StatusOK, func(ctx context.Context) (api.AdminEvent, error) {
		return s.Events.GetAdminEvent(ctx, eventID)
	})
}

func (s *server) CreateEvent(c *gin.Context) {
	respondToBody(c, http.StatusCreated, s.Events.CreateEvent)
}

func (s *server) UpdateEvent(c *gin.Context, eventID uuid.UUID, params api.UpdateEventParams) {
	respondToBody(c, http.StatusOK, func(ctx context.Context, input api.EventInput) (api.AdminEvent, error) {
		return s.Events.UpdateEvent(ctx, eventID, params.Version, input)
	})
}

func (s *server) DeleteEvent(c *gin.Context, eventID uuid.UUID) {
	respondNoContent(c, func(ctx context.Context) error { return s.Events.DeleteEvent(ctx, eventID) })
}

func (s *server) DuplicateEvent(c *gin.Context, eventID uuid.UUID) {
	respond(c, http.StatusCreated, func(ctx context.Context) (api.AdminEvent, error) {
		return s.Events.DuplicateEvent(ctx, eventID)
	})
}

func (s *server) CreateTicketType(c *gin.Context, params api.CreateTicketTypeParams) {
	respondToBody(c, http.StatusCreated, func(ctx context.Context, input api.TicketTypeInput) (api.AdminTicketType, error) {
		return s.Events.CreateTicketType(ctx, params.EventID, input)
	})
}

func (s *server) UpdateTicketType(c *gin.Context, ticketTypeID uuid.UUID, params api.UpdateTicketTypeParams) {
	respondToBody(c, http.StatusOK, func(ctx context.Context, input api.TicketTypeInput) (api.AdminTicketType, error) {
		return s.Events.UpdateTicketType(ctx, ticketTypeID, params.Version, input)
	})
}

func (s *server) DeleteTicketType(c *gin.Context, ticketTypeID uuid.UUID) {
	respondNoContent(c, func(ctx context.Context) error { return s.Events.DeleteTicketType(ctx, ticketTypeID) })
}

func (s *server) CreateSlot(c *gin.Context, params api.CreateSlotParams) {
	respondToBody(c, http.StatusCreated, func(ctx context.Context, input api.SlotInput) (api.Slot, error) {
		return s.Events.CreateSlot(ctx, params.EventID, input)
	})
}

func (s *server) UpdateSlot(c *gin.Context, slotID uuid.UUID, params api.UpdateSlotParams) {
	respondToBody(c, http.StatusOK, func(ctx context.Context, input api.SlotInput) (api.Slot, error) {
		return s.Events.UpdateSlot(ctx, slotID, params.Version, input)
	})
}

func (s *server) DeleteSlot(c *gin.Context, slotID uuid.UUID) {
	respondNoContent(c, func(ctx context.Context) error { return s.Events.DeleteSlot(ctx, slotID) })
}
