package main

import (
	"cmp"
	"context"
	"os"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightjar/api"
	"nightjar/internal/testutil"
)

// newOptions names a database that does not exist yet, and removes it when the test ends.
func newOptions(t *testing.T) options {
	t.Helper()
	options := options{
		databaseURL:   cmp.Or(os.Getenv("DATABASE_URL"), defaultDatabaseURL),
		seedDirectory: "../../dev",
		host:          "127.0.0.1",
		port:          "0",
		skipSeed:      true,
	}
	removeStorage, err := selectTemporaryStorage(&options)
	require.NoError(t, err)
	t.Cleanup(removeStorage)
	return options
}

func startServer(t *testing.T, options options) (serverURL string, stop func()) {
	t.Helper()
	ctx, cancel := context.WithCancel(t.Context())
	serverURLs, exitErrors := make(chan string, 1), make(chan error, 1)
	go func() { exitErrors <- runServer(ctx, options, func(serverURL string) { serverURLs <- serverURL }) }()
	select {
	case serverURL = <-serverURLs:
	case err := <-exitErrors:
		require.FailNow(t, "the server exited before it was ready", err)
	}
	stop = sync.OnceFunc(func() {
		cancel()
		assert.NoError(t, <-exitErrors)
	})
	t.Cleanup(stop)
	return serverURL, stop
}

// runUntilReady returns the error that keeps the server from starting.
func runUntilReady(t *testing.T, options options) error {
	ctx, cancel := context.WithCancel(t.Context())
	defer cancel()
	return runServer(ctx, options, func(string) { cancel() })
}

func TestRunServerSeedsDatabaseOnce(t *testing.T) {
	t.Parallel()
	options := newOptions(t)
	options.skipSeed = false
	require.NoError(t, runUntilReady(t, options))

	serverURL, _ := startServer(t, options)

	assert.Len(t, fetchJSON[[]api.Venue](t, serverURL+"/venues", "", ""), 2)
}

func TestRunServerResetDropsData(t *testing.T) {
	t.Parallel()
	options := newOptions(t)
	serverURL, stop := startServer(t, options)
	originalUser := createGuest(t, serverURL).User
	stop()
	options.resetDatabase = true

	serverURL, _ = startServer(t, options)

	assert.NotEqual(t, originalUser.ID, createGuest(t, serverURL).User.ID)
}

func TestRunServerRejectsUnmarkedDatabaseEvenWithReset(t *testing.T) {
	t.Parallel()
	options := newOptions(t)
	options.databaseURL, options.resetDatabase = testutil.CreateDatabase(t), true

	assert.ErrorContains(t, runUntilReady(t, options), "neither empty nor a development database")
}

func TestRunServerGivesOneLineRemedyForUnreachableDatabase(t *testing.T) {
	t.Parallel()
	options := newOptions(t)
	options.databaseURL = "postgres:///nightjar?host=" + t.TempDir() // A socket directory without a socket.

	err := runUntilReady(t, options)

	require.ErrorContains(t, err, "start it, or set DATABASE_URL")
	assert.NotContains(t, err.Error(), "\n")
}

func TestRemoveStorageDeletesDatabaseAndMedia(t *testing.T) {
	t.Parallel()
	options := newOptions(t)
	removeStorage, err := selectTemporaryStorage(&options)
	require.NoError(t, err)
	require.NoError(t, runUntilReady(t, options))

	removeStorage()

	assert.NoDirExists(t, options.mediaDirectory)
	_, err = connectToDatabase(t.Context(), options.databaseURL)
	var postgresError *pgconn.PgError
	require.ErrorAs(t, err, &postgresError)
	assert.Equal(t, sqlStateUnknownDatabase, postgresError.Code)
}
