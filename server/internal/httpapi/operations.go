package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"
)

func (s *server) GetLiveness(c *gin.Context) {
	c.Status(http.StatusNoContent)
}

func (s *server) GetReadiness(c *gin.Context) {
	respondNoContent(c, s.Health.CheckReadiness)
}

func (s *server) OpenWebSocket(c *gin.Context) {
	c.Status(http.StatusSwitchingProtocols) // For the log: the upgrader writes to the connection itself.
	if err := s.Realtime.AcceptConnection(c.Writer, c.Request); err != nil {
		abortWithError(c, err)
	}
}
