// Command dev runs the server for development and end-to-end tests, with stand-ins for e-mail and
// the stores, a seeded club and the /dev routes. Run it from the server directory.
package main

import (
	"cmp"
	"context"
	"flag"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"strconv"
	"syscall"

	"github.com/jackc/pgx/v5/pgxpool"

	"nightjar/dev/fake"
	"nightjar/dev/seed"
	"nightjar/internal/app"
)

const (
	defaultDatabaseURL    = "postgres://postgres:postgres@localhost:5432/nightjar_dev" //nolint:gosec // The documented local default.
	defaultPort           = "8080"
	defaultMediaDirectory = ".media"
	defaultSeedDirectory  = "../dev"
)

type options struct {
	databaseURL    string
	mediaDirectory string
	// seedDirectory holds the test logins and the artwork.
	seedDirectory string
	host          string
	port          string
	skipSeed      bool
	resetDatabase bool
	isTemporary   bool
}

func main() {
	options := options{
		databaseURL:    cmp.Or(os.Getenv("DATABASE_URL"), defaultDatabaseURL),
		port:           cmp.Or(os.Getenv("PORT"), defaultPort),
		mediaDirectory: defaultMediaDirectory,
		seedDirectory:  defaultSeedDirectory,
	}
	flag.StringVar(&options.host, "host", "", "listen on this `address` only, instead of all interfaces")
	flag.BoolVar(&options.skipSeed, "empty", false, "do not seed the database")
	flag.BoolVar(&options.resetDatabase, "reset", false, "drop the development database first")
	flag.BoolVar(&options.isTemporary, "temporary", false, "use a new database and media directory, and remove both on exit")
	flag.Parse()

	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runServer(ctx, options, func(serverURL string) { fmt.Println("listening on", serverURL) })
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

// runServer serves until ctx ends. It calls reportReady once the database is prepared.
func runServer(ctx context.Context, options options, reportReady func(serverURL string)) error {
	listener, err := net.Listen("tcp", net.JoinHostPort(options.host, options.port))
	if err != nil {
		return fmt.Errorf("%w; stop the other server or set PORT", err)
	}
	defer listener.Close()
	if options.isTemporary {
		removeStorage, err := selectTemporaryStorage(&options)
		if err != nil {
			return err
		}
		defer removeStorage()
	}
	pool, err := openDatabase(ctx, options.databaseURL, options.resetDatabase)
	if err != nil {
		return err
	}
	defer pool.Close()
	instance, err := newInstance(pool, options.mediaDirectory)
	if err != nil {
		return err
	}
	if !options.skipSeed {
		if err := seedEmptyDatabase(ctx, instance, pool, options.seedDirectory); err != nil {
			return fmt.Errorf("seed the database: %w; run again with -reset", err)
		}
	}
	port := strconv.Itoa(listener.Addr().(*net.TCPAddr).Port)
	reportReady("http://" + net.JoinHostPort(cmp.Or(options.host, "localhost"), port))
	return instance.Serve(ctx, app.ServeOptions{Listener: listener})
}

func newInstance(pool *pgxpool.Pool, mediaDirectory string) (*app.App, error) {
	if err := os.MkdirAll(mediaDirectory, 0o750); err != nil {
		return nil, fmt.Errorf("create media directory: %w", err)
	}
	clock, mailer := &offsetClock{}, &consoleMailer{}
	instance, err := app.New(app.Dependencies{
		Pool:             pool,
		Clock:            clock,
		Logger:           slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn})),
		Mailer:           mailer,
		PaymentProviders: (&fake.Store{}).Providers(),
		TokenSecret:      []byte("token-secret-for-development-only"),
		QRSecret:         []byte("qr-secret-for-development-use-only"),
		MediaDirectory:   mediaDirectory,
	})
	if err != nil {
		return nil, err
	}
	instance.Handler = newDevHandler(devRoutes{instance: instance, pool: pool, clock: clock, mailer: mailer})
	return instance, nil
}

func seedEmptyDatabase(ctx context.Context, instance *app.App, pool *pgxpool.Pool, seedDirectory string) error {
	var hasData bool
	if err := pool.QueryRow(ctx, `SELECT EXISTS (SELECT FROM users) OR EXISTS (SELECT FROM venues)`).Scan(&hasData); err != nil || hasData {
		return err
	}
	return seed.SeedClub(ctx, instance, pool, seedDirectory)
}
