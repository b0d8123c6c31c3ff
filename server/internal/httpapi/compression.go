package httpapi

import (
	"net/http"
	"strings"

	"github.com/gin-contrib/gzip"
	"github.com/gin-gonic/gin"
)

// compressReads compresses the JSON of GET operations. The response of a write is too small to gain
// from it, and images are compressed already.
func (s *server) compressReads() gin.HandlerFunc {
	return gzip.Gzip(gzip.BestSpeed, gzip.WithCustomShouldCompressFn(func(c *gin.Context) bool {
		if c.Request.Method != http.MethodGet || !strings.Contains(c.GetHeader("Accept-Encoding"), "gzip") {
			return false
		}
		operation, isInContract := s.operationsByRoute[routeKey{c.Request.Method, c.FullPath()}]
		if !isInContract {
			return false
		}
		response := operation.route.Operation.Responses.Status(http.StatusOK)
		return response != nil && response.Value.Content.Get(gin.MIMEJSON) != nil
	}))
}
