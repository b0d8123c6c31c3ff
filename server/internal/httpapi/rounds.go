package httpapi

import (
	"context"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"nightjar/api"
)

func (s *server) GetActiveRound(c *gin.Context) {
	respond(c, http.StatusOK, func(ctx context.Context) (api.CodeGame, error) {
		return s.Bonus.GetActiveRound(ctx, getActor(c).ID)
	})
}

func (s *server) SubmitGuess(c *gin.Context, roundID uuid.UUID, params api.SubmitGuessParams) {
	respondToBody(c, http.StatusCreated, func(ctx context.Context, input api.GuessInput) (api.CodeRound, error) {
		return s.Bonus.SubmitGuess(ctx, getActor(c).ID, s.newIdempotencyRequest(c, params.IdempotencyKey, input), roundID, input)
	})
}

func (s *server) ListAdminRounds(c *gin.Context, params api.ListAdminRoundsParams) {
	respond(c, http.StatusOK, func(ctx context.Context) (api.AdminCodeRoundPage, error) {
		return s.Bonus.ListRounds(ctx, params.Cursor)
	})
}

func (s *server) CreateRound(c *gin.Context) {
	respondToBody(c, http.StatusCreated, s.Bonus.CreateRound)
}

func (s *server) UpdateRound(c *gin.Context, roundID uuid.UUID, params api.UpdateRoundParams) {
	respondToBody(c, http.StatusOK, func(ctx context.Context, input api.CodeRoundInput) (api.AdminCodeRound, error) {
		return s.Bonus.UpdateRound(ctx, roundID, params.Version, input)
	})
}

func (s *server) DeleteRound(c *gin.Context, roundID uuid.UUID) {
	respondNoContent(c, func(ctx context.Context) error { return s.Bonus.DeleteRound(ctx, roundID) })
}
