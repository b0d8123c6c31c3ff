// Package realtime announces committed changes to the connected apps. A change travels from the
// Publisher of the instance that committed it, through LISTEN/NOTIFY, to the Hub of every instance.
package realtime

import (
	"context"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"nightjar/api"
	"nightjar/internal/auth"
	"nightjar/internal/clock"
	"nightjar/internal/database"
	"nightjar/internal/database/sqlc"
	"nightjar/internal/scheduler"
)

const (
	heartbeatInterval    = 25 * time.Second
	sessionCheckInterval = 10 * time.Second
)

// Hub serves the WebSocket clients of one instance.
type Hub struct {
	queries        *sqlc.Queries
	listenerConfig *pgx.ConnConfig
	auth           *auth.Service
	clock          clock.Clock
	logger         *slog.Logger
	queue          *changeQueue
	clients        *registry
}

// NewHub returns a Hub whose clients get no message until Run is called.
func NewHub(pool *pgxpool.Pool, authService *auth.Service, clock clock.Clock, logger *slog.Logger) *Hub {
	return &Hub{
		queries:        sqlc.New(pool),
		listenerConfig: pool.Config().ConnConfig,
		auth:           authService,
		clock:          clock,
		logger:         logger,
		queue:          newChangeQueue(),
		clients:        &registry{clientsByUser: map[uuid.UUID][]*client{}},
	}
}

// Run forwards changes to the clients until ctx ends, and then closes the clients.
func (h *Hub) Run(ctx context.Context) {
	var waitGroup sync.WaitGroup
	waitGroup.Go(func() { h.runListener(ctx) })
	h.queue.consumeBatches(ctx, dispatchInterval, func(changes []database.Change) { h.dispatchChanges(ctx, changes) })
	waitGroup.Wait()
	h.clients.closeClients()
}

// CountClients returns the number of authenticated connections.
func (h *Hub) CountClients() int {
	return len(h.clients.listClients())
}

// Jobs returns the periodic work of this package, which concerns only this instance's clients.
func (h *Hub) Jobs() []scheduler.Job {
	return []scheduler.Job{
		{Name: "check WebSocket sessions", Interval: sessionCheckInterval, Run: h.checkSessions},
		{Name: "send WebSocket heartbeats", Interval: heartbeatInterval, Run: h.sendHeartbeats},
	}
}

func (h *Hub) sendHeartbeats(context.Context) error {
	for _, client := range h.clients.listClients() {
		client.queueMessage(heartbeatMessage)
	}
	return nil
}

// checkSessions closes each client whose session has ended, and applies role changes.
func (h *Hub) checkSessions(ctx context.Context) error {
	clients := h.clients.listClients()
	if len(clients) == 0 {
		return nil
	}
	rows, err := h.queries.ListActiveSessionRoles(ctx, sqlc.ListActiveSessionRolesParams{
		SessionIDS: database.MapRows(clients, func(c *client) uuid.UUID { return c.sessionID }),
		Now:        h.clock.Now(),
	})
	if err != nil {
		return fmt.Errorf("read the sessions of %d clients: %w", len(clients), err)
	}
	rolesBySession := make(map[uuid.UUID]api.Role, len(rows))
	for _, row := range rows {
		rolesBySession[row.ID] = api.Role(row.Role)
	}
	for _, client := range clients {
		if role, isActive := rolesBySession[client.sessionID]; isActive {
			h.clients.updateRole(client, role)
		} else {
			client.requestClose(CloseUnauthenticated)
		}
	}
	return nil
}
