package realtime_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightjar/api"
	"nightjar/internal/database"
	"nightjar/internal/realtime"
	"nightjar/internal/testutil"
)

func TestOpenWebSocketRejectsPlainRequest(t *testing.T) {
	t.Parallel()

	testutil.NewServer(t).NewAnonymousClient().Get("/ws").RequireRefusal(api.ErrorCodeValidationFailed)
}

func TestOpenWebSocketRejectsInvalidToken(t *testing.T) {
	t.Parallel()
	socket := testutil.NewServer(t).OpenWebSocket()

	socket.SendToken("invalid")

	assert.Equal(t, realtime.CloseUnauthenticated, socket.WaitForClose())
}

func TestOpenWebSocketRejectsMalformedFirstMessage(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)

	for _, message := range []string{"{", `{"type":"subscribe"}`, `{"type":"authenticate","token":1}`} {
		socket := server.OpenWebSocket()
		require.NoError(t, socket.Connection.WriteMessage(websocket.TextMessage, []byte(message)))

		assert.Equal(t, websocket.ClosePolicyViolation, socket.WaitForClose(), message)
	}
}

func TestOpenWebSocketRejectsOversizedMessage(t *testing.T) {
	t.Parallel()
	socket := testutil.NewServer(t).OpenWebSocket()

	socket.SendToken(strings.Repeat("x", 3000))

	assert.Equal(t, websocket.CloseMessageTooBig, socket.WaitForClose())
}

func TestMessageAfterAuthenticationClosesConnection(t *testing.T) {
	t.Parallel()
	guest := testutil.NewServer(t).CreateUser(api.RoleGuest)
	socket := guest.Subscribe()

	socket.SendToken(guest.Token)

	assert.Equal(t, websocket.ClosePolicyViolation, socket.WaitForClose())
}

func TestUnreachableDatabaseIsNotReportedAsInvalidToken(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	guest, socket := server.CreateUser(api.RoleGuest), server.OpenWebSocket()
	server.DisconnectDatabase()

	socket.SendToken(guest.Token)

	assert.Equal(t, websocket.CloseTryAgainLater, socket.WaitForClose())
}

func TestSignOutClosesConnection(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	guest := server.CreateUser(api.RoleGuest)
	socket := guest.Subscribe()

	guest.Post("/auth/sign-out", nil).RequireStatus(http.StatusNoContent)
	server.RunJobs()

	assert.Equal(t, realtime.CloseUnauthenticated, socket.WaitForClose())
}

func TestExpiredSessionClosesConnection(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	socket := server.CreateUser(api.RoleGuest).Subscribe()

	server.Clock.Advance(31 * 24 * time.Hour)
	server.RunJobs()

	assert.Equal(t, realtime.CloseUnauthenticated, socket.WaitForClose())
}

func TestDemotedUserLosesStaffTopics(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	admin := server.CreateUser(api.RoleAdmin)
	socket := admin.Subscribe()
	server.ExecSQL(`UPDATE users SET role = 'guest' WHERE id = $1`, admin.UserID)
	server.RunJobs()

	server.CommitChanges(database.Change{Topic: database.TopicVIPRequests})

	assert.Empty(t, socket.CollectTopics())
}

func TestHeartbeatIsFollowedByPing(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	socket, pingCount := server.CreateUser(api.RoleGuest).Subscribe(), 0
	socket.Connection.SetPingHandler(func(string) error {
		pingCount++
		return nil
	})

	server.RunJobs()

	socket.WaitForType(api.RealtimeMessageTypeHeartbeat)
	socket.CollectTopics() // Reads past the ping.
	assert.Equal(t, 1, pingCount)
}

func TestClosedConnectionIsForgotten(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	socket := server.CreateUser(api.RoleGuest).Subscribe()
	require.Equal(t, 1, server.Services.Realtime.CountClients())

	require.NoError(t, socket.Connection.Close())

	assert.Eventually(t, func() bool { return server.Services.Realtime.CountClients() == 0 }, time.Minute, 5*time.Millisecond)
}
