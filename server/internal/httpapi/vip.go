package httpapi

import (
	"context"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"nightjar/api"
)

func (s *server) ListEventVIPAreas(c *gin.Context, eventID uuid.UUID) {
	respond(c, http.StatusOK, func(ctx context.Context) (api.EventVIPAreas, error) {
		return s.VIP.ListEventAreas(ctx, getActor(c).ID, eventID)
	})
}

func (s *server) ListVIPAreas(c *gin.Context) {
	respond(c, http.StatusOK, s.VIP.ListAreas)
}

func (s *server) CreateVIPArea(c *gin.Context) {
	respondToBody(c, http.StatusCreated, s.VIP.CreateArea)
}

func (s *server) UpdateVIPArea(c *gin.Context, areaID uuid.UUID, params api.UpdateVIPAreaParams) {
	respondToBody(c, http.StatusOK, func(ctx context.Context, input api.VIPAreaInput) (api.VIPArea, error) {
		return s.VIP.UpdateArea(ctx, areaID, params.Version, input)
	})
}

func (s *server) DeleteVIPArea(c *gin.Context, areaID uuid.UUID) {
	respondNoContent(c, func(ctx context.Context) error { return s.VIP.DeleteArea(ctx, areaID) })
}

func (s *server) CreateVIPBooking(c *gin.Context, params api.CreateVIPBookingParams) {
	respondToBody(c, http.StatusCreated, func(ctx context.Context, input api.VIPBookingInput) (api.VIPBookingResult, error) {
		return s.VIP.CreateBooking(ctx, getActor(c), s.newIdempotencyRequest(c, params.IdempotencyKey, input), input)
	})
}

func (s *server) ListVIPBookings(c *gin.Context, params api.ListVIPBookingsParams) {
	respond(c, http.StatusOK, func(ctx context.Context) (api.VIPBookingPage, error) {
		return s.VIP.ListBookings(ctx, getActor(c).ID, params.Cursor)
	})
}

func (s *server) GetVIPBooking(c *gin.Context, bookingID uuid.UUID) {
	respond(c, http.StatusOK, func(ctx context.Context) (api.VIPBooking, error) {
		return s.VIP.GetBooking(ctx, getActor(c).ID, bookingID)
	})
}

func (s *server) CancelVIPBooking(c *gin.Context, bookingID uuid.UUID) {
	respondToBody(c, http.StatusOK, func(ctx context.Context, input api.VIPCancellationInput) (api.VIPBooking, error) {
		return s.VIP.CancelBooking(ctx, getActor(c).ID, bookingID, input.ExpectedRefundCents)
	})
}

func (s *server) GetVIPBookingQRPayloads(c *gin.Context, bookingID uuid.UUID) {
	respond(c, http.StatusOK, func(ctx context.Context) (api.QRPayloads, error) {
		return s.VIP.GetQRPayloads(ctx, getActor(c).ID, bookingID)
	})
}

func (s *server) ListVIPRequests(c *gin.Context, params api.ListVIPRequestsParams) {
	respond(c, http.StatusOK, func(ctx context.Context) (api.VIPRequestPage, error) {
		return s.VIP.ListRequests(ctx, params)
	})
}

func (s *server) ApproveVIPBooking(c *gin.Context, bookingID uuid.UUID) {
	respond(c, http.StatusOK, func(ctx context.Context) (api.VIPRequest, error) {
		return s.VIP.ApproveBooking(ctx, bookingID)
	})
}

func (s *server) DeclineVIPBooking(c *gin.Context, bookingID uuid.UUID) {
	respond(c, http.StatusOK, func(ctx context.Context) (api.VIPRequest, error) {
		return s.VIP.DeclineBooking(ctx, getActor(c).ID, bookingID)
	})
}
