package faulttest

import (
	"net/http"
	"net/http/httptest"
	"net/http/httputil"
	"net/url"
	"path/filepath"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightjar/internal/database"
	"nightjar/internal/database/sqlc"
	"nightjar/internal/testutil"
	"nightjar/internal/wallet"
)

func TestKilledServerAppliesEachWriteOnce(t *testing.T) {
	load := newWorkload(t)
	server := load.startServer()
	load.start(server.URL)

	for range 3 {
		load.waitForProgress()
		server.Kill()
		require.NoError(t, server.Start(t.Context()))
	}
	load.waitForProgress()

	load.assertEachWriteAppliedOnce()
	assert.Positive(t, load.retryCount.Load())
}

func TestCrashedPostgreSQLAppliesEachWriteOnce(t *testing.T) {
	load := newWorkload(t)
	load.start(load.startServer().URL)

	load.waitForProgress()
	require.NoError(t, postgres.crash())
	require.NoError(t, postgres.start())
	load.waitForProgress()

	load.assertEachWriteAppliedOnce()
	assert.Positive(t, load.retryCount.Load())
}

func TestDroppedResponsesApplyEachWriteOnce(t *testing.T) {
	load := newWorkload(t)
	load.start(startDroppingProxy(t, load.startServer().URL))

	load.waitForProgress()

	load.assertEachWriteAppliedOnce()
	assert.Positive(t, load.retryCount.Load())
}

func TestTwoInstancesApplyEachDuplicatedWriteOnce(t *testing.T) {
	load := newWorkload(t)
	load.start(load.startServer().URL, load.startServer().URL)

	load.waitForProgress()

	load.assertEachWriteAppliedOnce()
}

func TestBackupUnderLoadRestoresEveryEarlierWrite(t *testing.T) {
	load := newWorkload(t)
	load.start(load.startServer().URL)
	load.waitForProgress()
	acknowledgedCount, restoredURL := load.countCycles(), testutil.CreateEmptyDatabase(t)
	backupFile := filepath.Join(postgres.directory, "backup.dump")

	require.NoError(t, postgres.runProgram("pg_dump", "--format=custom", "--file", backupFile, load.settings.DatabaseURL))
	load.stop()
	require.NoError(t, postgres.runProgram("pg_restore", "--no-owner", "--exit-on-error", "--dbname", restoredURL, backupFile))

	pool, err := database.Connect(t.Context(), restoredURL, 1)
	require.NoError(t, err)
	defer pool.Close()
	var ticketCount, chargeCount int
	require.NoError(t, pool.QueryRow(t.Context(),
		`SELECT (SELECT count(*) FROM tickets), count(*) FROM wallet_transactions WHERE staff_id IS NOT NULL`).Scan(&ticketCount, &chargeCount))
	assert.GreaterOrEqual(t, min(ticketCount, chargeCount), acknowledgedCount)
	differences, err := wallet.VerifyLedger(t.Context(), sqlc.New(pool))
	require.NoError(t, err)
	assert.Empty(t, differences)
}

// startDroppingProxy forwards every request, and closes the connection in place of every third response.
func startDroppingProxy(t *testing.T, serverURL string) (proxyURL string) {
	t.Helper()
	target, err := url.Parse(serverURL)
	require.NoError(t, err)
	forwarder := httputil.NewSingleHostReverseProxy(target)
	var requestCount atomic.Int64
	proxy := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		if requestCount.Add(1)%3 == 0 {
			forwarder.ServeHTTP(httptest.NewRecorder(), request)
			panic(http.ErrAbortHandler)
		}
		forwarder.ServeHTTP(writer, request)
	}))
	t.Cleanup(proxy.Close)
	return proxy.URL
}
