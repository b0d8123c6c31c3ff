package httpapi

import (
	"context"
	"errors"
	"net/http"

	"github.com/gin-gonic/gin"

	"nightjar/api"
	"nightjar/internal/auth"
)

func (s *server) RequestOTPCode(c *gin.Context) {
	respondToBody(c, http.StatusNoContent, func(ctx context.Context, input api.OTPRequestInput) (noContent, error) {
		err := s.Auth.RequestOTPCode(ctx, input, c.ClientIP())
		if errors.Is(err, auth.ErrMailUnavailable) {
			_ = c.Error(err) // Unlike other refusals, its cause belongs in the log.
		}
		return noContent{}, err
	})
}

func (s *server) VerifyOTPCode(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
	respondToBody(c, http.StatusOK, s.Auth.VerifyOTPCode)
}

func (s *server) SignOut(c *gin.Context) {
	respondNoContent(c, func(ctx context.Context) error { return s.Auth.SignOut(ctx, getActor(c)) })
}

func (s *server) SignOutEverywhere(c *gin.Context) {
	respondNoContent(c, func(ctx context.Context) error { return s.Auth.SignOutEverywhere(ctx, getActor(c)) })
}
