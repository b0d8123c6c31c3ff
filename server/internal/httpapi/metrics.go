package httpapi

import (
	"strconv"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
)

// measureRequests records each request's duration by route pattern and status.
func measureRequests(registerer prometheus.Registerer) gin.HandlerFunc {
	durations := promauto.With(registerer).NewHistogramVec(prometheus.HistogramOpts{
		Name:    "nightjar_http_request_duration_seconds",
		Help:    "Duration of HTTP requests.",
		Buckets: []float64{0.001, 0.005, 0.02, 0.05, 0.25, 1, 5},
	}, []string{"route", "status"})
	return func(c *gin.Context) {
		startedAt := time.Now()
		c.Next()

		// The caller chooses the method and path of an unmatched request, so neither may become a label.
		route := "unmatched"
		if c.FullPath() != "" {
			route = c.Request.Method + " " + c.FullPath()
		}
		durations.WithLabelValues(route, strconv.Itoa(c.Writer.Status())).Observe(time.Since(startedAt).Seconds())
	}
}
