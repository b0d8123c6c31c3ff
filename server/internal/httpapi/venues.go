package httpapi

import (
	"context"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"nightjar/api"
)

func (s *server) ListVenues(c *gin.Context) {
	respond(c, http.StatusOK, s.Venues.ListVenues)
}

func (s *server) CreateVenue(c *gin.Context) {
	respondToBody(c, http.StatusCreated, s.Venues.CreateVenue)
}

func (s *server) UpdateVenue(c *gin.Context, venueID uuid.UUID, params api.UpdateVenueParams) {
	respondToBody(c, http.StatusOK, func(ctx context.Context, input api.VenueInput) (api.Venue, error) {
		return s.Venues.UpdateVenue(ctx, venueID, params.Version, input)
	})
}

func (s *server) DeleteVenue(c *gin.Context, venueID uuid.UUID) {
	respondNoContent(c, func(ctx context.Context) error { return s.Venues.DeleteVenue(ctx, venueID) })
}
