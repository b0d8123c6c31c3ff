package realtime

import (
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"nightjar/api"
)

const (
	// CloseUnauthenticated is the close code for a missing, expired or revoked token.
	CloseUnauthenticated = 4401

	maximumQueuedMessages = 256
	writeTimeout          = 10 * time.Second
	closeTimeout          = time.Second
	// A client that has answered neither of the last two pings is gone.
	pongTimeout = 2*heartbeatInterval + 10*time.Second
)

var (
	readyMessage     = mustPrepareMessage(api.RealtimeMessage{Type: api.RealtimeMessageTypeReady})
	heartbeatMessage = mustPrepareMessage(api.RealtimeMessage{Type: api.RealtimeMessageTypeHeartbeat})
)

// mustPrepareMessage encodes and frames message once for all of its recipients.
func mustPrepareMessage(message api.RealtimeMessage) *websocket.PreparedMessage {
	data, err := json.Marshal(message)
	if err != nil {
		panic(fmt.Errorf("encode %s message: %w", message.Type, err))
	}
	preparedMessage, err := websocket.NewPreparedMessage(websocket.TextMessage, data)
	if err != nil {
		panic(fmt.Errorf("frame %s message: %w", message.Type, err))
	}
	return preparedMessage
}

// client is one authenticated connection.
type client struct {
	userID    uuid.UUID
	sessionID uuid.UUID
	// role is guarded by the registry's mutex.
	role       api.Role
	messages   chan *websocket.PreparedMessage
	closeCodes chan int
}

func newClient(userID, sessionID uuid.UUID, role api.Role) *client {
	return &client{
		userID:     userID,
		sessionID:  sessionID,
		role:       role,
		messages:   make(chan *websocket.PreparedMessage, maximumQueuedMessages),
		closeCodes: make(chan int, 1),
	}
}

// queueMessage never blocks: it drops a client that has fallen behind, which then reconnects and refetches.
func (c *client) queueMessage(message *websocket.PreparedMessage) {
	select {
	case c.messages <- message:
	default:
		c.requestClose(websocket.CloseTryAgainLater)
	}
}

// requestClose ends writeMessages. The first closeCode wins.
func (c *client) requestClose(closeCode int) {
	select {
	case c.closeCodes <- closeCode:
	default:
	}
}

// writeMessages is the only writer of connection's messages. It returns the code to close with.
func (c *client) writeMessages(connection *websocket.Conn) (closeCode int) {
	for {
		select {
		case closeCode := <-c.closeCodes:
			return closeCode
		case message := <-c.messages:
			if writeMessage(connection, message) != nil {
				return websocket.CloseTryAgainLater
			}
		}
	}
}

// writeMessage follows each heartbeat with a ping. The heartbeat lets the app detect a dead
// connection, since JavaScript cannot see pings, and the pong lets the server detect one.
func writeMessage(connection *websocket.Conn, message *websocket.PreparedMessage) error {
	deadline := time.Now().Add(writeTimeout)
	if err := connection.SetWriteDeadline(deadline); err != nil {
		return err
	}
	if err := connection.WritePreparedMessage(message); err != nil || message != heartbeatMessage {
		return err
	}
	return connection.WriteControl(websocket.PingMessage, nil, deadline)
}

// readControlFrames handles pongs and the close handshake. The protocol has no further message.
func (c *client) readControlFrames(connection *websocket.Conn) {
	extendDeadline := func(string) error { return connection.SetReadDeadline(time.Now().Add(pongTimeout)) }
	connection.SetPongHandler(extendDeadline)
	_ = extendDeadline("") // Fails only on a closed connection, which NextReader reports.
	if _, _, err := connection.NextReader(); err != nil {
		c.requestClose(websocket.CloseGoingAway)
		return
	}
	c.requestClose(websocket.ClosePolicyViolation)
}

func closeConnection(connection *websocket.Conn, closeCode int) {
	// Both calls fail when the peer is already gone, and then there is nobody to tell.
	_ = connection.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(closeCode, ""), time.Now().Add(closeTimeout))
	_ = connection.Close()
}
