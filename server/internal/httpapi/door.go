package httpapi

import (
	"context"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"nightjar/api"
)

func (s *server) ListCheckInEvents(c *gin.Context) {
	respond(c, http.StatusOK, func(ctx context.Context) ([]api.CheckInEvent, error) {
		return s.CheckIns.ListCheckInEvents(ctx, getActor(c).ID)
	})
}

func (s *server) ListDoorEvents(c *gin.Context) {
	respond(c, http.StatusOK, s.CheckIns.ListDoorEvents)
}

func (s *server) ScanEntryCode(c *gin.Context, params api.ScanEntryCodeParams) {
	respondToBody(c, http.StatusOK, func(ctx context.Context, input api.ScanInput) (api.ScanOutcome, error) {
		return s.CheckIns.ScanEntryCode(ctx, getActor(c), s.newIdempotencyRequest(c, params.IdempotencyKey, input), input)
	})
}

func (s *server) GetAdmissionCounts(c *gin.Context, eventID uuid.UUID) {
	respond(c, http.StatusOK, func(ctx context.Context) (api.AdmissionCounts, error) {
		return s.CheckIns.GetAdmissionCounts(ctx, eventID)
	})
}

func (s *server) SearchAttendees(c *gin.Context, eventID uuid.UUID, params api.SearchAttendeesParams) {
	respond(c, http.StatusOK, func(ctx context.Context) (api.AttendeeSearchResult, error) {
		return s.CheckIns.SearchAttendees(ctx, eventID, params.Search)
	})
}

func (s *server) CheckInManually(c *gin.Context, eventID uuid.UUID, params api.CheckInManuallyParams) {
	respondToBody(c, http.StatusOK, func(ctx context.Context, input api.EntryReference) (api.ScanOutcome, error) {
		return s.CheckIns.CheckInManually(ctx, getActor(c), s.newIdempotencyRequest(c, params.IdempotencyKey, input), eventID, input)
	})
}

func (s *server) UndoCheckIn(c *gin.Context, eventID uuid.UUID, params api.UndoCheckInParams) {
	respondToBody(c, http.StatusOK, func(ctx context.Context, input api.EntryReference) (api.DoorEntry, error) {
		return s.CheckIns.UndoCheckIn(ctx, s.newIdempotencyRequest(c, params.IdempotencyKey, input), eventID, input)
	})
}
