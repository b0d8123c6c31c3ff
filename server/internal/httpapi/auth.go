package httpapi

import (
	"context"
	"net/http"

	"github.com/gin-gonic/gin"

	"nightjar/api"
)

func (s *server) RequestOTPCode(c *gin.Context) {
	respondToBody(c, http.StatusNoContent, func(ctx context.Context, input api.OTPRequestInput) (noContent, error) {
		return noContent{}, s.Auth.RequestOTPCode(ctx, input, c.ClientIP())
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
