// Package testutil runs the real server over HTTP on a database of its own for each test.
package testutil

import (
	"context"
	"log/slog"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightjar/dev/fake"
	"nightjar/internal/app"
	"nightjar/internal/database"
	"nightjar/internal/wallet"
)

const maxConnections = 10

// StartTime is where each test's clock starts: Saturday 12 June 2027, 21:00 in Berlin.
var StartTime = time.Date(2027, time.June, 12, 19, 0, 0, 0, time.UTC)

// Server is one running instance, with the stand-ins that it was given.
type Server struct {
	*app.App
	URL         string
	DatabaseURL string
	Pool        *pgxpool.Pool
	Clock       *fake.Clock
	Mailer      *fake.InMemoryMailer
	Store       *fake.Store

	t            testing.TB
	dependencies app.Dependencies
}

// NewServer starts a server on an empty database. When the test ends, it checks that the balances
// and stock counts agree with the records. Each option can replace a dependency.
func NewServer(t testing.TB, options ...func(*app.Dependencies)) *Server {
	t.Helper()
	server := &Server{t: t, DatabaseURL: CreateDatabase(t), Clock: &fake.Clock{}, Mailer: &fake.InMemoryMailer{}, Store: &fake.Store{}}
	server.Clock.Set(StartTime)
	server.dependencies = app.Dependencies{
		Clock:            server.Clock,
		Logger:           slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelWarn})),
		Mailer:           server.Mailer,
		PaymentProviders: server.Store.Providers(),
		TokenSecret:      []byte("token-secret-for-tests-0123456789"),
		QRSecret:         []byte("qr-secret-for-tests-0123456789abc"),
		MediaDirectory:   t.TempDir(),
	}
	for _, option := range options {
		option(&server.dependencies)
	}
	server.start()
	t.Cleanup(func() {
		differences, err := wallet.VerifyLedger(context.Background(), server.DB.Queries)
		require.NoError(t, err)
		assert.Empty(t, differences)
	})
	return server
}

// StartInstance starts another instance on the same database, clock and stand-ins. It shares no
// memory with s, so it also stands for s after a restart.
func (s *Server) StartInstance() *Server {
	s.t.Helper()
	instance := *s
	instance.start()
	return &instance
}

// RunJobs runs each periodic job once.
func (s *Server) RunJobs() {
	s.t.Helper()
	for _, job := range s.Jobs {
		require.NoError(s.t, job.Run(s.t.Context()), job.Name)
	}
}

// ExecSQL runs a statement that arranges a test.
func (s *Server) ExecSQL(statement string, arguments ...any) {
	s.t.Helper()
	_, err := s.Pool.Exec(s.t.Context(), statement, arguments...)
	require.NoError(s.t, err)
}

// QueryInt returns the single integer that query selects.
func (s *Server) QueryInt(query string, arguments ...any) (value int) {
	s.t.Helper()
	require.NoError(s.t, s.Pool.QueryRow(s.t.Context(), query, arguments...).Scan(&value))
	return value
}

func (s *Server) start() {
	s.t.Helper()
	pool, err := database.Connect(s.t.Context(), s.DatabaseURL, maxConnections)
	require.NoError(s.t, err)
	s.t.Cleanup(pool.Close)
	s.Pool, s.dependencies.Pool = pool, pool

	s.App, err = app.New(s.dependencies)
	require.NoError(s.t, err)
	s.t.Cleanup(s.Close)
	s.t.Cleanup(s.StartRealtime())
	httpServer := httptest.NewServer(s.Handler)
	s.t.Cleanup(httpServer.Close)
	s.URL = httpServer.URL
}
