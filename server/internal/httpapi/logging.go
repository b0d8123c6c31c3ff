package httpapi

import (
	"log/slog"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
)

// logRequests writes one line per request. It logs the route's pattern, never the URL, a header or
// a body, which can hold secrets and personal data.
func logRequests(logger *slog.Logger) gin.HandlerFunc {
	return func(c *gin.Context) {
		startedAt, requestID := time.Now(), uuid.NewString()
		c.Header("X-Request-Id", requestID)
		c.Next()

		level := slog.LevelInfo
		attributes := []slog.Attr{
			slog.String("requestId", requestID),
			slog.String("method", c.Request.Method),
			slog.String("route", c.FullPath()),
			slog.Int("status", c.Writer.Status()),
			slog.Duration("duration", time.Since(startedAt)),
		}
		if lastError := c.Errors.Last(); lastError != nil {
			level = slog.LevelError
			attributes = append(attributes, slog.String("error", lastError.Error()))
		}
		logger.LogAttrs(c.Request.Context(), level, "request", attributes...)
	}
}
