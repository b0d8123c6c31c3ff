// Package app wires the server together. Its entry points hand in every external dependency.
package app

import (
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"slices"
	_ "time/tzdata" // Venue zones must resolve on hosts without zone files.

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/prometheus/client_golang/prometheus"

	"nightjar/internal/auth"
	"nightjar/internal/bonus"
	"nightjar/internal/checkin"
	"nightjar/internal/clock"
	"nightjar/internal/content"
	"nightjar/internal/database"
	"nightjar/internal/event"
	"nightjar/internal/health"
	"nightjar/internal/httpapi"
	"nightjar/internal/mail"
	"nightjar/internal/media"
	"nightjar/internal/notification"
	"nightjar/internal/order"
	"nightjar/internal/payment"
	"nightjar/internal/qrcode"
	"nightjar/internal/realtime"
	"nightjar/internal/report"
	"nightjar/internal/scheduler"
	"nightjar/internal/ticket"
	"nightjar/internal/user"
	"nightjar/internal/venue"
	"nightjar/internal/vip"
	"nightjar/internal/wallet"
)

// Dependencies holds what differs between production, development and a test.
type Dependencies struct {
	Pool             *pgxpool.Pool
	Clock            clock.Clock
	Logger           *slog.Logger
	Mailer           mail.Mailer
	PaymentProviders payment.Providers
	TokenSecret      []byte
	QRSecret         []byte
	MediaDirectory   string
	TrustedProxies   []string
}

// App is one server instance.
type App struct {
	Handler  http.Handler
	DB       *database.DB
	Services httpapi.Services
	Jobs     []scheduler.Job
	Metrics  *prometheus.Registry

	logger       *slog.Logger
	publisher    *realtime.Publisher
	realtimePool *pgxpool.Pool
	staffPool    *pgxpool.Pool
}

// New builds an instance without starting it.
func New(dependencies Dependencies) (*App, error) {
	realtimePool, realtimeErr := database.ClonePool(dependencies.Pool, realtime.PoolSize)
	staffPool, staffErr := database.ClonePool(dependencies.Pool, dependencies.Pool.Config().MaxConns)
	if err := errors.Join(realtimeErr, staffErr); err != nil {
		return nil, err
	}
	publisher := realtime.NewPublisher(realtimePool, dependencies.Logger)
	db := database.NewWithStaffPool(dependencies.Pool, staffPool, publisher.PublishChange)
	services := newServices(db, dependencies)
	services.Realtime = realtime.NewHub(realtimePool, services.Auth, dependencies.Clock, dependencies.Logger)
	metrics := newMetricsRegistry(map[string]*pgxpool.Pool{"main": dependencies.Pool, "staff": staffPool}, services.Realtime)
	handler, err := httpapi.NewHandler(services, httpapi.Options{
		Clock:          dependencies.Clock,
		Logger:         dependencies.Logger,
		MediaDirectory: dependencies.MediaDirectory,
		Metrics:        metrics,
		TrustedProxies: dependencies.TrustedProxies,
	})
	if err != nil {
		return nil, fmt.Errorf("create HTTP handler: %w", err)
	}
	jobs := slices.Concat(services.Auth.Jobs(), services.Media.Jobs(), services.Notifications.Jobs(),
		services.Orders.Jobs(), services.Realtime.Jobs(), services.Reports.Jobs(), services.Tickets.Jobs(), services.VIP.Jobs())
	return &App{
		Handler:      handler,
		DB:           db,
		Services:     services,
		Jobs:         countJobRuns(metrics, jobs),
		Metrics:      metrics,
		logger:       dependencies.Logger,
		publisher:    publisher,
		realtimePool: realtimePool,
		staffPool:    staffPool,
	}, nil
}

// Close closes the pools that New has created. Serve calls it.
func (a *App) Close() {
	a.realtimePool.Close()
	a.staffPool.Close()
}

func newServices(db *database.DB, dependencies Dependencies) httpapi.Services {
	clock, signer := dependencies.Clock, qrcode.NewSigner(dependencies.QRSecret)
	orders := order.NewService(db, clock, dependencies.PaymentProviders)
	return httpapi.Services{
		Auth:          auth.NewService(db, clock, dependencies.Mailer, dependencies.TokenSecret),
		Bonus:         bonus.NewService(db, clock, signer),
		CheckIns:      checkin.NewService(db, clock, signer),
		Content:       content.NewService(db, clock),
		Events:        event.NewService(db, clock),
		Health:        health.NewService(db),
		Media:         media.NewService(db, clock, dependencies.MediaDirectory),
		Notifications: notification.NewService(db, clock, dependencies.Mailer),
		Orders:        orders,
		Reports:       report.NewService(db, clock),
		Tickets:       ticket.NewService(db, clock, signer),
		Users:         user.NewService(db, clock),
		Venues:        venue.NewService(db, clock),
		VIP:           vip.NewService(db, clock, signer, orders),
		Wallets:       wallet.NewService(db, clock, signer),
	}
}
