package realtime

import (
	"context"
	"encoding/json"
	"errors"
	"net/http"
	"sync"
	"time"

	"github.com/gorilla/websocket"

	"nightjar/api"
	"nightjar/internal/apperror"
)

const (
	authenticationTimeout = 10 * time.Second
	maximumMessageBytes   = 2 << 10
)

var upgrader = websocket.Upgrader{
	HandshakeTimeout: writeTimeout,
	ReadBufferSize:   512,
	WriteBufferSize:  512,
	WriteBufferPool:  &sync.Pool{},
	// The client proves its identity with a token, never a cookie, so another origin gains nothing.
	CheckOrigin: func(*http.Request) bool { return true },
	// AcceptConnection returns the error, and its caller writes the refusal.
	Error: func(http.ResponseWriter, *http.Request, int, error) {},
}

// AcceptConnection upgrades request to a WebSocket and serves it in the background, which frees the
// request's buffers.
func (h *Hub) AcceptConnection(writer http.ResponseWriter, request *http.Request) error {
	connection, err := upgrader.Upgrade(writer, request, nil)
	if err != nil {
		return apperror.NewInvalidField("Upgrade", err.Error())
	}
	go h.serveConnection(context.WithoutCancel(request.Context()), connection)
	return nil
}

func (h *Hub) serveConnection(ctx context.Context, connection *websocket.Conn) {
	client, closeCode := h.authenticateConnection(ctx, connection)
	if client == nil {
		closeConnection(connection, closeCode)
		return
	}
	if !h.clients.addClient(client) {
		closeConnection(connection, websocket.CloseGoingAway)
		return
	}
	defer h.clients.removeClient(client)
	go client.readControlFrames(connection)
	closeConnection(connection, client.writeMessages(connection))
}

// authenticateConnection returns the client that the first message names, or nil and a close code.
// Only a refused token gets CloseUnauthenticated, because the app does not retry after it.
func (h *Hub) authenticateConnection(ctx context.Context, connection *websocket.Conn) (_ *client, closeCode int) {
	deadline := time.Now().Add(authenticationTimeout)
	connection.SetReadLimit(maximumMessageBytes)
	_ = connection.SetReadDeadline(deadline) // Fails only on a closed connection, which ReadMessage reports.
	_, data, err := connection.ReadMessage()
	var message api.RealtimeAuthentication
	if err != nil || json.Unmarshal(data, &message) != nil || message.Type != api.RealtimeAuthenticationTypeAuthenticate {
		return nil, websocket.ClosePolicyViolation
	}
	ctx, cancel := context.WithDeadline(ctx, deadline)
	defer cancel()
	actor, _, err := h.auth.Authenticate(ctx, message.Token)
	if refusal, ok := errors.AsType[*apperror.Error](err); ok && refusal.Kind == apperror.KindUnauthenticated {
		return nil, CloseUnauthenticated
	}
	if err != nil {
		h.logger.WarnContext(ctx, "authenticating a WebSocket failed", "error", err)
		return nil, websocket.CloseTryAgainLater
	}
	return newClient(actor.ID, actor.SessionID, actor.Role), 0
}
