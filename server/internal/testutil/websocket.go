package testutil

import (
	"encoding/json"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"nightjar/api"
	"nightjar/internal/database"
)

const messageTimeout = time.Minute

// WebSocket is a connection to /ws that validates every message against the contract. Changes that
// were committed shortly before it opened can still arrive on it.
type WebSocket struct {
	Connection *websocket.Conn
	server     *Server
}

// OpenWebSocket connects without sending anything.
func (s *Server) OpenWebSocket() *WebSocket {
	s.t.Helper()
	connection, response, err := websocket.DefaultDialer.DialContext(s.t.Context(), "ws"+strings.TrimPrefix(s.URL, "http")+"/ws", nil)
	require.NoError(s.t, err)
	require.NoError(s.t, response.Body.Close())
	s.t.Cleanup(func() { _ = connection.Close() })
	return &WebSocket{Connection: connection, server: s}
}

// Subscribe returns the client's WebSocket once the server has answered ready.
func (c *Client) Subscribe() *WebSocket {
	c.server.t.Helper()
	socket := c.server.OpenWebSocket()
	socket.SendToken(c.Token)
	socket.WaitForType(api.RealtimeMessageTypeReady)
	return socket
}

// CommitChanges publishes changes from one transaction that writes nothing.
func (s *Server) CommitChanges(changes ...database.Change) {
	s.t.Helper()
	require.NoError(s.t, s.DB.RunInTransaction(s.t.Context(), func(tx *database.Tx) error {
		for _, change := range changes {
			tx.PublishAfterCommit(change)
		}
		return nil
	}))
}

// SendToken sends the authenticate message.
func (w *WebSocket) SendToken(token string) {
	w.server.t.Helper()
	require.NoError(w.server.t, w.Connection.WriteJSON(api.RealtimeAuthentication{Type: api.RealtimeAuthenticationTypeAuthenticate, Token: token}))
}

// WaitForType skips messages until one of expectedType arrives.
func (w *WebSocket) WaitForType(expectedType api.RealtimeMessageType) {
	w.server.t.Helper()
	for {
		if w.readMessage().Type == expectedType {
			return
		}
	}
}

// WaitForChange skips messages until a change of topic arrives, and returns it.
func (w *WebSocket) WaitForChange(topic api.RealtimeTopic) api.RealtimeMessage {
	w.server.t.Helper()
	for {
		if message := w.readMessage(); message.Topic != nil && *message.Topic == topic {
			return message
		}
	}
}

// CollectTopics returns the topic of each unread change that this instance has committed so far. It
// publishes a sentinel change and reads up to it, so an absent topic needs no timeout.
func (w *WebSocket) CollectTopics() (topics []api.RealtimeTopic) {
	w.server.t.Helper()
	sentinelID := uuid.New()
	w.server.CommitChanges(database.Change{Topic: database.TopicEvent, EventID: sentinelID})
	for {
		message := w.readMessage()
		if message.EventID != nil && *message.EventID == sentinelID {
			return topics
		}
		if message.Topic != nil {
			topics = append(topics, *message.Topic)
		}
	}
}

// WaitForClose skips messages until the server closes the connection, and returns its close code.
func (w *WebSocket) WaitForClose() int {
	t := w.server.t
	t.Helper()
	require.NoError(t, w.Connection.SetReadDeadline(time.Now().Add(messageTimeout)))
	for {
		if _, _, err := w.Connection.ReadMessage(); err != nil {
			var closeError *websocket.CloseError
			require.ErrorAs(t, err, &closeError)
			return closeError.Code
		}
	}
}

func (w *WebSocket) readMessage() (message api.RealtimeMessage) {
	t := w.server.t
	t.Helper()
	require.NoError(t, w.Connection.SetReadDeadline(time.Now().Add(messageTimeout)))
	_, data, err := w.Connection.ReadMessage()
	require.NoError(t, err)
	document, err := api.LoadDocument()
	require.NoError(t, err)
	var value any
	require.NoError(t, json.Unmarshal(data, &value))
	require.NoError(t, document.Components.Schemas["RealtimeMessage"].Value.VisitJSON(value))
	require.NoError(t, json.Unmarshal(data, &message))
	return message
}
