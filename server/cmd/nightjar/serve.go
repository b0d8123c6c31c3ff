package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"os"

	"github.com/jackc/pgx/v5/pgxpool"

	"nightjar/internal/app"
	"nightjar/internal/clock"
	"nightjar/internal/config"
	"nightjar/internal/database"
	"nightjar/internal/database/sqlc"
	"nightjar/internal/mail"
	"nightjar/internal/payment"
	"nightjar/internal/payment/appstore"
	"nightjar/internal/payment/googleplay"
)

func (p program) runServer(ctx context.Context) error {
	settings, err := config.LoadServer(p.environment)
	if err != nil {
		return err
	}
	logger := slog.New(slog.NewJSONHandler(p.stdout, &slog.HandlerOptions{Level: settings.LogLevel}))
	dependencies, err := newDependencies(settings, logger)
	if err != nil {
		return err
	}
	dependencies.Pool, err = database.Connect(ctx, settings.Database.URL, settings.Database.MaxConnections)
	if err != nil {
		return err
	}
	defer dependencies.Pool.Close()
	if err := requireProductionDatabase(ctx, dependencies.Pool); err != nil {
		return err
	}
	if err := database.Migrate(ctx, settings.Database.URL); err != nil {
		return err
	}
	instance, err := app.New(dependencies)
	if err != nil {
		return err
	}
	return listenAndServe(ctx, instance, settings, logger)
}

func listenAndServe(ctx context.Context, instance *app.App, settings config.Server, logger *slog.Logger) error {
	listener, err := net.Listen("tcp", settings.HTTPAddress)
	if err != nil {
		return fmt.Errorf("listen on HTTP_ADDRESS: %w", err)
	}
	defer listener.Close()
	metricsListener, err := net.Listen("tcp", settings.MetricsAddress)
	if err != nil {
		return fmt.Errorf("listen on METRICS_ADDRESS: %w", err)
	}
	defer metricsListener.Close()
	logger.InfoContext(ctx, "listening", "httpAddress", listener.Addr().String(), "metricsAddress", metricsListener.Addr().String())
	return instance.Serve(ctx, app.ServeOptions{Listener: listener, MetricsListener: metricsListener, ShutdownDelay: settings.ShutdownDelay})
}

// newDependencies returns every dependency but the pool.
func newDependencies(settings config.Server, logger *slog.Logger) (app.Dependencies, error) {
	mailer, err := mail.NewSMTPMailer(mail.SMTPConfig(settings.SMTP))
	if err != nil {
		return app.Dependencies{}, err
	}
	providers, err := newPaymentProviders(settings)
	if err != nil {
		return app.Dependencies{}, err
	}
	if err := os.MkdirAll(settings.MediaDirectory, 0o750); err != nil {
		return app.Dependencies{}, fmt.Errorf("create MEDIA_DIRECTORY: %w", err)
	}
	return app.Dependencies{
		Clock:            clock.System{},
		Logger:           logger,
		Mailer:           mailer,
		PaymentProviders: providers,
		TokenSecret:      []byte(settings.TokenSecret),
		QRSecret:         []byte(settings.QRSecret),
		MediaDirectory:   settings.MediaDirectory,
		TrustedProxies:   settings.TrustedProxies,
	}, nil
}

func newPaymentProviders(settings config.Server) (payment.Providers, error) {
	providers := payment.Providers{}
	if settings.AppStore.BundleID != "" {
		verifier, err := appstore.NewVerifier(appstore.Config{
			BundleID:        settings.AppStore.BundleID,
			Environment:     settings.AppStore.Environment,
			RootCertificate: []byte(settings.AppStore.RootCertificate),
		})
		if err != nil {
			return nil, fmt.Errorf("configure the App Store: %w", err)
		}
		providers[payment.AppStore] = payment.Provider{Verifier: verifier, RefundNotifications: verifier}
	}
	if settings.GooglePlay.PackageName != "" {
		client, err := googleplay.NewClient(googleplay.Config{
			BaseURL:            googleplay.ProductionURL,
			PackageName:        settings.GooglePlay.PackageName,
			ServiceAccountKey:  []byte(settings.GooglePlay.ServiceAccountKey),
			AllowTestPurchases: settings.GooglePlay.AllowTestPurchases,
		})
		if err != nil {
			return nil, fmt.Errorf("configure Google Play: %w", err)
		}
		providers[payment.GooglePlay] = payment.Provider{Verifier: client, Settler: client}
	}
	return providers, nil
}

// requireProductionDatabase refuses a database of the dev server, which holds test logins and
// balances that nobody paid for.
func requireProductionDatabase(ctx context.Context, pool *pgxpool.Pool) error {
	isDevelopmentDatabase, err := sqlc.New(pool).IsDevelopmentDatabase(ctx)
	if err != nil {
		return fmt.Errorf("read the development marker: %w", err)
	}
	if isDevelopmentDatabase {
		return errors.New("DATABASE_URL names a development database; create a new database for production")
	}
	return nil
}
