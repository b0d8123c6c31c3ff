package httpapi

import (
	"context"
	"net/http"

	"github.com/gin-gonic/gin"

	"nightjar/api"
)

func (s *server) GetNightReport(c *gin.Context, params api.GetNightReportParams) {
	respond(c, http.StatusOK, func(ctx context.Context) (api.NightReport, error) {
		return s.Reports.GetNightReport(ctx, params.Date)
	})
}

func (s *server) ExportNightReport(c *gin.Context, params api.ExportNightReportParams) {
	respond(c, http.StatusOK, func(ctx context.Context) (api.NightReportFile, error) {
		return s.Reports.ExportNightReport(ctx, params.Date)
	})
}

func (s *server) GetAdminOverview(c *gin.Context) {
	respond(c, http.StatusOK, s.Reports.GetOverview)
}
