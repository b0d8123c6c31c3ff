package httpapi

import (
	"context"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"nightjar/api"
)

func (s *server) ListCardProviders(c *gin.Context) {
	respond(c, http.StatusOK, func(context.Context) ([]api.CardProvider, error) { return s.Orders.ListCardProviders(), nil })
}

func (s *server) CreateTicketOrder(c *gin.Context, params api.CreateTicketOrderParams) {
	respondToBody(c, http.StatusCreated, func(ctx context.Context, input api.TicketOrderInput) (api.Order, error) {
		return s.Orders.CreateTicketOrder(ctx, getActor(c), s.newIdempotencyRequest(c, params.IdempotencyKey, input), input)
	})
}

func (s *server) CreateTopupOrder(c *gin.Context, params api.CreateTopupOrderParams) {
	respondToBody(c, http.StatusCreated, func(ctx context.Context, input api.TopupOrderInput) (api.Order, error) {
		return s.Orders.CreateTopupOrder(ctx, s.newIdempotencyRequest(c, params.IdempotencyKey, input), input)
	})
}

func (s *server) GetOrder(c *gin.Context, orderID uuid.UUID) {
	respond(c, http.StatusOK, func(ctx context.Context) (api.Order, error) { return s.Orders.GetOrder(ctx, getActor(c).ID, orderID) })
}

func (s *server) SubmitOrderReceipt(c *gin.Context, orderID uuid.UUID) {
	respondToBody(c, http.StatusOK, func(ctx context.Context, input api.ReceiptInput) (api.ReceiptResult, error) {
		return s.Orders.SubmitReceipt(ctx, getActor(c).ID, orderID, input)
	})
}

func (s *server) CancelOrder(c *gin.Context, orderID uuid.UUID) {
	respond(c, http.StatusOK, func(ctx context.Context) (api.Order, error) {
		return s.Orders.CancelOrder(ctx, getActor(c).ID, orderID)
	})
}

func (s *server) ReceiveAppStoreNotification(c *gin.Context) {
	respondToBody(c, http.StatusNoContent, func(ctx context.Context, input api.AppStoreNotification) (noContent, error) {
		return noContent{}, s.Orders.ApplyAppStoreNotification(ctx, input.SignedPayload)
	})
}

func (s *server) JoinWaitlist(c *gin.Context, ticketTypeID uuid.UUID) {
	respondNoContent(c, func(ctx context.Context) error { return s.Orders.JoinWaitlist(ctx, getActor(c).ID, ticketTypeID) })
}

func (s *server) LeaveWaitlist(c *gin.Context, ticketTypeID uuid.UUID) {
	respondNoContent(c, func(ctx context.Context) error { return s.Orders.LeaveWaitlist(ctx, getActor(c).ID, ticketTypeID) })
}

func (s *server) ListWaitlistEntries(c *gin.Context) {
	respond(c, http.StatusOK, func(ctx context.Context) ([]api.WaitlistEntry, error) {
		return s.Orders.ListWaitlistEntries(ctx, getActor(c).ID)
	})
}

func (s *server) SearchOrders(c *gin.Context, params api.SearchOrdersParams) {
	respond(c, http.StatusOK, func(ctx context.Context) (api.AdminOrderPage, error) { return s.Orders.SearchOrders(ctx, params) })
}

func (s *server) RefundOrder(c *gin.Context, orderID uuid.UUID) {
	respond(c, http.StatusOK, func(ctx context.Context) (api.Order, error) {
		return s.Orders.RefundOrder(ctx, getActor(c).ID, orderID)
	})
}

func (s *server) IssueComplimentaryTickets(c *gin.Context, params api.IssueComplimentaryTicketsParams) {
	respondToBody(c, http.StatusCreated, func(ctx context.Context, input api.ComplimentaryTicketsInput) (api.Order, error) {
		return s.Orders.IssueComplimentaryTickets(ctx, s.newIdempotencyRequest(c, params.IdempotencyKey, input), input)
	})
}

func (s *server) GetEventCancellation(c *gin.Context, eventID uuid.UUID) {
	respond(c, http.StatusOK, func(ctx context.Context) (api.EventCancellation, error) {
		return s.Orders.GetEventCancellation(ctx, eventID)
	})
}

func (s *server) CancelEvent(c *gin.Context, eventID uuid.UUID) {
	respond(c, http.StatusOK, func(ctx context.Context) (api.EventCancellation, error) {
		return s.Orders.CancelEvent(ctx, getActor(c).ID, eventID)
	})
}
