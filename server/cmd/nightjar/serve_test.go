package main

import (
	"context"
	"encoding/json"
	"io"
	"net/http"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightjar/internal/testutil"
)

type listenAddresses struct {
	HTTPAddress    string
	MetricsAddress string
}

// startServer runs `serve` until the test ends, and reads its addresses from its first log line.
func startServer(t *testing.T, environment map[string]string) (addresses listenAddresses) {
	t.Helper()
	logReader, logWriter := io.Pipe()
	ctx, cancel := context.WithCancel(t.Context())
	exitCodes := make(chan int, 1)
	go func() {
		defer logWriter.Close()
		exitCodes <- program{environment: environment, stdout: logWriter, stderr: t.Output()}.run(ctx, []string{"serve"})
	}()
	t.Cleanup(func() {
		cancel()
		assert.Zero(t, <-exitCodes)
	})
	err := json.NewDecoder(logReader).Decode(&addresses)
	go func() { _, _ = io.Copy(io.Discard, logReader) }()
	require.NoError(t, err)
	return addresses
}

func fetchPath(t *testing.T, address, path string) (status int, body string) {
	t.Helper()
	response, err := http.Get("http://" + address + path)
	require.NoError(t, err)
	defer response.Body.Close()
	bodyBytes, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	return response.StatusCode, string(bodyBytes)
}

func TestServeMigratesEmptyDatabase(t *testing.T) {
	t.Parallel()
	addresses := startServer(t, newEnvironment(t, testutil.CreateEmptyDatabase(t)))

	_, body := fetchPath(t, addresses.HTTPAddress, "/venues")

	assert.Equal(t, "[]", body)
}

func TestServeReportsMetricsOnTheirOwnListener(t *testing.T) {
	t.Parallel()
	addresses := startServer(t, newEnvironment(t, testutil.CreateDatabase(t)))
	status, _ := fetchPath(t, addresses.HTTPAddress, "/metrics")
	require.Equal(t, http.StatusNotFound, status)

	_, body := fetchPath(t, addresses.MetricsAddress, "/metrics")

	assert.Contains(t, body, `nightjar_http_request_duration_seconds_count{route="unmatched",status="404"} 1`)
}

func TestServeHasNoDevRoutes(t *testing.T) {
	t.Parallel()
	addresses := startServer(t, newEnvironment(t, testutil.CreateDatabase(t)))

	status, _ := fetchPath(t, addresses.HTTPAddress, "/dev/mailbox?email=guest@example.com")

	assert.Equal(t, http.StatusNotFound, status)
}

func TestServeOffersNoStoreByDefault(t *testing.T) {
	t.Parallel()
	addresses := startServer(t, newEnvironment(t, testutil.CreateDatabase(t)))

	_, body := fetchPath(t, addresses.HTTPAddress, "/card-providers")

	assert.Equal(t, "[]", body)
}

func TestServeOffersConfiguredStores(t *testing.T) {
	t.Parallel()
	environment := newEnvironment(t, testutil.CreateDatabase(t))
	environment["APP_STORE_BUNDLE_ID"] = testutil.AppID
	environment["APP_STORE_ROOT_CERTIFICATE_FILE"] = writeFile(t, testutil.NewAppStoreChain(t).Root.Raw)
	environment["GOOGLE_PLAY_PACKAGE_NAME"] = testutil.AppID
	environment["GOOGLE_PLAY_SERVICE_ACCOUNT_FILE"] = writeFile(t, testutil.NewMockPlayAPI(t).ServiceAccountKey)

	_, body := fetchPath(t, startServer(t, environment).HTTPAddress, "/card-providers")

	assert.JSONEq(t, `["appStore", "googlePlay"]`, body)
}

func TestServeRejectsMissingSecret(t *testing.T) {
	t.Parallel()
	environment := newEnvironment(t, testutil.CreateDatabase(t))
	delete(environment, "QR_SECRET")

	result := runProgram(t, environment, "serve")

	assert.Equal(t, exitCodeFailure, result.exitCode)
	assert.Contains(t, result.stderr, "QR_SECRET")
}

func TestServeRejectsDevelopmentDatabase(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	server.ExecSQL(`CREATE TABLE development_database_marker ()`)

	result := runProgram(t, newEnvironment(t, server.DatabaseURL), "serve")

	assert.Equal(t, exitCodeFailure, result.exitCode)
	assert.Contains(t, result.stderr, "development database")
}

func writeFile(t *testing.T, content []byte) (path string) {
	t.Helper()
	path = filepath.Join(t.TempDir(), "file")
	require.NoError(t, os.WriteFile(path, content, 0o600))
	return path
}
