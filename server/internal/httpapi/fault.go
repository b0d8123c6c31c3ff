package httpapi

import (
	"context"
	"errors"
	"net/http"

	"github.com/gin-gonic/gin"

	"nightjar/api"
	"nightjar/internal/database"
)

// statusClientClosedRequest is nginx's status for a caller that left before the response.
const statusClientClosedRequest = 499

// abortWithFault answers for an error that is not a refusal, and hides its text from the caller.
func abortWithFault(c *gin.Context, err error) {
	switch {
	case c.Request.Context().Err() != nil && (errors.Is(err, context.Canceled) || database.IsUnavailable(err)):
		c.AbortWithStatus(statusClientClosedRequest)
	case database.IsUnavailable(err):
		_ = c.Error(err)
		c.AbortWithStatusJSON(http.StatusServiceUnavailable, api.ErrorBody{Code: api.ErrorCodeServiceUnavailable, Message: "a service that the server depends on is unreachable"})
	default:
		_ = c.Error(err)
		c.AbortWithStatusJSON(http.StatusInternalServerError, api.ErrorBody{Code: api.ErrorCodeInternalError, Message: "internal server error"})
	}
}
