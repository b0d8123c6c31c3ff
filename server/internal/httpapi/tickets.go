package httpapi

import (
	"context"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"nightjar/api"
)

func (s *server) GetTicketOverview(c *gin.Context) {
	respond(c, http.StatusOK, func(ctx context.Context) (api.TicketOverview, error) {
		return s.Tickets.GetOverview(ctx, getActor(c))
	})
}

func (s *server) ListPastTickets(c *gin.Context, params api.ListPastTicketsParams) {
	respond(c, http.StatusOK, func(ctx context.Context) (api.TicketPage, error) {
		return s.Tickets.ListPastTickets(ctx, getActor(c).ID, params.Cursor)
	})
}

func (s *server) GetTicket(c *gin.Context, ticketID uuid.UUID) {
	respond(c, http.StatusOK, func(ctx context.Context) (api.Ticket, error) {
		return s.Tickets.GetTicket(ctx, getActor(c).ID, ticketID)
	})
}

func (s *server) GetTicketQRPayloads(c *gin.Context, ticketID uuid.UUID) {
	respond(c, http.StatusOK, func(ctx context.Context) (api.QRPayloads, error) {
		return s.Tickets.GetQRPayloads(ctx, getActor(c).ID, ticketID)
	})
}

func (s *server) OfferTicketTransfer(c *gin.Context, ticketID uuid.UUID) {
	respondToBody(c, http.StatusOK, func(ctx context.Context, input api.TicketTransferInput) (api.Ticket, error) {
		return s.Tickets.OfferTransfer(ctx, getActor(c), ticketID, input)
	})
}

func (s *server) AcceptTicketTransfer(c *gin.Context, ticketID uuid.UUID) {
	respond(c, http.StatusOK, func(ctx context.Context) (api.Ticket, error) {
		return s.Tickets.AcceptTransfer(ctx, getActor(c), ticketID)
	})
}

func (s *server) DeclineTicketTransfer(c *gin.Context, ticketID uuid.UUID) {
	respondNoContent(c, func(ctx context.Context) error { return s.Tickets.DeclineTransfer(ctx, getActor(c), ticketID) })
}

func (s *server) CancelTicketTransfer(c *gin.Context, ticketID uuid.UUID) {
	respond(c, http.StatusOK, func(ctx context.Context) (api.Ticket, error) {
		return s.Tickets.CancelTransfer(ctx, getActor(c).ID, ticketID)
	})
}
