// Package httpapi serves the OpenAPI contract with Gin. A handler decodes, calls one service method
// and encodes.
package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/prometheus/client_golang/prometheus"

	"nightjar/api"
	"nightjar/internal/apperror"
	"nightjar/internal/auth"
	"nightjar/internal/bonus"
	"nightjar/internal/checkin"
	"nightjar/internal/clock"
	"nightjar/internal/content"
	"nightjar/internal/event"
	"nightjar/internal/health"
	"nightjar/internal/media"
	"nightjar/internal/notification"
	"nightjar/internal/order"
	"nightjar/internal/realtime"
	"nightjar/internal/report"
	"nightjar/internal/ticket"
	"nightjar/internal/user"
	"nightjar/internal/venue"
	"nightjar/internal/vip"
	"nightjar/internal/wallet"
)

// Services holds the feature packages that the handlers call.
type Services struct {
	Auth          *auth.Service
	Bonus         *bonus.Service
	CheckIns      *checkin.Service
	Content       *content.Service
	Events        *event.Service
	Health        *health.Service
	Media         *media.Service
	Notifications *notification.Service
	Orders        *order.Service
	Realtime      *realtime.Hub
	Reports       *report.Service
	Tickets       *ticket.Service
	Users         *user.Service
	Venues        *venue.Service
	VIP           *vip.Service
	Wallets       *wallet.Service
}

// Options configures the router.
type Options struct {
	Clock          clock.Clock
	Logger         *slog.Logger
	MediaDirectory string
	Metrics        prometheus.Registerer
	TrustedProxies []string
}

// server implements the generated ServerInterface.
type server struct {
	Services
	clock             clock.Clock
	operationsByRoute map[routeKey]*operation
}

func init() {
	gin.SetMode(gin.ReleaseMode)
}

// NewHandler returns the handler of the whole API.
func NewHandler(services Services, options Options) (http.Handler, error) {
	document, err := api.LoadDocument()
	if err != nil {
		return nil, err
	}
	operationsByRoute, err := indexOperations(document)
	if err != nil {
		return nil, err
	}
	handlers := &server{Services: services, clock: options.Clock, operationsByRoute: operationsByRoute}

	router := gin.New()
	if err := router.SetTrustedProxies(options.TrustedProxies); err != nil {
		return nil, fmt.Errorf("set trusted proxies %q: %w", options.TrustedProxies, err)
	}
	// Recovery comes last, so that the other middleware sees a panic as a 500 response.
	router.Use(logRequests(options.Logger), measureRequests(options.Metrics), handlers.compressReads(),
		gin.CustomRecoveryWithWriter(nil, recoverPanic))
	router.NoRoute(func(c *gin.Context) { abortWithError(c, apperror.NewNotFound("route")) })
	registerMediaFiles(router, options.MediaDirectory)
	RegisterHandlersWithOptions(router.Group("", handlers.authorize, validateRequest), handlers, GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { abortWithError(c, newMalformedRequestError(err)) },
	})
	return router, nil
}
