package httpapi

import (
	"log/slog"
	"net/http"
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

		level := selectLogLevel(c)
		if !logger.Enabled(c.Request.Context(), level) {
			return
		}
		attributes := []slog.Attr{
			slog.String("requestId", requestID),
			slog.String("method", c.Request.Method),
			slog.String("route", c.FullPath()),
			slog.Int("status", c.Writer.Status()),
			slog.Float64("durationMs", float64(time.Since(startedAt).Microseconds())/1000),
		}
		if _, isSignedIn := c.Get(actorKey); isSignedIn {
			attributes = append(attributes, slog.String("userId", getActor(c).ID.String()))
		}
		if lastError := c.Errors.Last(); lastError != nil {
			attributes = append(attributes, slog.String("error", lastError.Error()))
		}
		logger.LogAttrs(c.Request.Context(), level, "request", attributes...)
	}
}

// selectLogLevel keeps the error level for faults of the server itself.
func selectLogLevel(c *gin.Context) slog.Level {
	switch status := c.Writer.Status(); {
	case status == http.StatusServiceUnavailable:
		return slog.LevelWarn
	case status >= http.StatusInternalServerError:
		return slog.LevelError
	case c.FullPath() == "/healthz" || c.FullPath() == "/readyz":
		return slog.LevelDebug
	default:
		return slog.LevelInfo
	}
}
