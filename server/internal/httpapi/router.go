// Package httpapi serves the OpenAPI contract with Gin. A handler decodes, calls one service method
// and encodes.
package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"

	"github.com/gin-gonic/gin"

	"nightjar/api"
	"nightjar/internal/apperror"
	"nightjar/internal/auth"
	"nightjar/internal/bonus"
	"nightjar/internal/checkin"
	"nightjar/internal/clock"
	"nightjar/internal/content"
	"nightjar/internal/event"
	"nightjar/internal/media"
	"nightjar/internal/notification"
	"nightjar/internal/order"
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
	Media         *media.Service
	Notifications *notification.Service
	Orders        *order.Service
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
	TrustedProxies []string
}

// server implements the generated ServerInterface.
type server struct {
	ServerInterface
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
	router.Use(logRequests(options.Logger), gin.CustomRecoveryWithWriter(nil, recoverPanic))
	router.NoRoute(func(c *gin.Context) { abortWithError(c, apperror.NewNotFound("route")) })
	registerMediaFiles(router, options.MediaDirectory)
	RegisterHandlersWithOptions(router.Group("", handlers.authorize, validateRequest), handlers, GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { abortWithError(c, newMalformedRequestError(err)) },
	})
	return router, nil
}
