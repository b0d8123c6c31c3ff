package httpapi_test

import (
	"bytes"
	"context"
	"encoding/json"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightjar/api"
	"nightjar/internal/app"
	"nightjar/internal/testutil"
)

func TestGetLivenessIgnoresDatabase(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	server.DisconnectDatabase()

	server.NewAnonymousClient().Get("/healthz").RequireStatus(http.StatusNoContent)
}

func TestGetReadinessFollowsDatabase(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	client := server.NewAnonymousClient()

	reconnect := server.DisconnectDatabase()
	client.Get("/readyz").RequireStatus(http.StatusServiceUnavailable)

	reconnect()
	client.Get("/readyz").RequireStatus(http.StatusNoContent)
}

func TestGetReadinessFailsDuringShutdown(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)

	server.Services.Health.BeginShutdown()

	server.NewAnonymousClient().Get("/readyz").RequireRefusal(api.ErrorCodeServiceUnavailable)
}

func TestUnreachableDatabaseAnswersServiceUnavailable(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	admin := server.CreateUser(api.RoleAdmin)

	server.DisconnectDatabase()

	// The first request finds its pooled connection lost, and the second cannot open one.
	admin.Get("/venues").RequireRefusal(api.ErrorCodeServiceUnavailable)
	admin.Post("/admin/venues", testutil.NewVenueInput()).RequireRefusal(api.ErrorCodeServiceUnavailable)
}

func TestReadIsCompressed(t *testing.T) {
	t.Parallel()
	request := httptest.NewRequest(http.MethodGet, "/venues", nil)
	request.Header.Set("Accept-Encoding", "gzip")

	response := serveRequest(testutil.NewServer(t), request)

	assert.Equal(t, "gzip", response.Header().Get("Content-Encoding"))
}

func TestWriteIsNotCompressed(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)

	response := server.CreateUser(api.RoleAdmin).Post("/admin/venues", testutil.NewVenueInput(), testutil.WithHeader("Accept-Encoding", "gzip"))

	response.RequireStatus(http.StatusCreated)
	assert.Empty(t, response.Header.Get("Content-Encoding"))
}

func TestRequestLogCarriesRequestID(t *testing.T) {
	t.Parallel()

	response, logLine := serveLoggedRequest(t, httptest.NewRequest(http.MethodGet, "/venues", nil))

	assert.NotEmpty(t, logLine["requestId"])
	assert.Equal(t, response.Header().Get("X-Request-Id"), logLine["requestId"])
}

func TestRequestLogOmitsQueryAndToken(t *testing.T) {
	t.Parallel()
	request := httptest.NewRequest(http.MethodGet, "/me?search=secret-query", nil)
	request.Header.Set("Authorization", "Bearer secret-token")

	_, logLine := serveLoggedRequest(t, request)

	encodedLine, err := json.Marshal(logLine)
	require.NoError(t, err)
	assert.NotContains(t, string(encodedLine), "secret")
}

func TestAbandonedRequestIsNotLoggedAsFault(t *testing.T) {
	t.Parallel()
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	_, logLine := serveLoggedRequest(t, httptest.NewRequestWithContext(ctx, http.MethodGet, "/venues", nil))

	assert.Equal(t, "INFO", logLine["level"])
	assert.EqualValues(t, 499, logLine["status"])
}

func TestInternalFaultIsHiddenFromCaller(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	server.ExecSQL(`ALTER TABLE venues RENAME TO renamed_venues`)

	refusal := server.NewAnonymousClient().Get("/venues").RequireRefusal(api.ErrorCodeInternalError)

	assert.NotContains(t, refusal.Message, "venues")
}

// serveRequest calls the handler directly, so that every middleware has finished when it returns.
func serveRequest(server *testutil.Server, request *http.Request) *httptest.ResponseRecorder {
	response := httptest.NewRecorder()
	server.Handler.ServeHTTP(response, request)
	return response
}

func serveLoggedRequest(t *testing.T, request *http.Request) (response *httptest.ResponseRecorder, logLine map[string]any) {
	t.Helper()
	var logOutput bytes.Buffer
	server := testutil.NewServer(t, func(dependencies *app.Dependencies) {
		dependencies.Logger = slog.New(slog.NewJSONHandler(&logOutput, nil))
	})
	response = serveRequest(server, request)
	require.NoError(t, json.Unmarshal(logOutput.Bytes(), &logLine))
	return response, logLine
}
