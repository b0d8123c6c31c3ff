package realtime

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"nightjar/internal/database"
)

const (
	retryDelay = time.Second
	// After this long without a notification, the listener checks that its connection is alive.
	listenerIdleTimeout = 15 * time.Second
	listenerCallTimeout = 5 * time.Second
)

// runListener queues the changes of every instance until ctx ends, and reconnects after a failure.
func (h *Hub) runListener(ctx context.Context) {
	for ctx.Err() == nil {
		err := h.listenUntilFailure(ctx)
		if ctx.Err() == nil {
			h.logger.WarnContext(ctx, "listening for changes failed", "error", err)
		}
		waitForDuration(ctx, retryDelay)
	}
}

func (h *Hub) listenUntilFailure(ctx context.Context) error {
	setupContext, cancel := context.WithTimeout(ctx, listenerCallTimeout)
	defer cancel()
	connection, err := pgx.ConnectConfig(setupContext, h.listenerConfig)
	if err != nil {
		return err
	}
	defer connection.Close(context.WithoutCancel(ctx))
	if _, err := connection.Exec(setupContext, "LISTEN "+channelName); err != nil {
		return fmt.Errorf("listen on channel %s: %w", channelName, err)
	}
	h.clients.setListening(true)
	defer h.clients.setListening(false)
	for {
		changes, err := receiveChanges(ctx, connection)
		if err != nil {
			return err
		}
		h.queue.addChanges(changes...)
	}
}

// receiveChanges returns the changes of the next notification, or none after listenerIdleTimeout.
func receiveChanges(ctx context.Context, connection *pgx.Conn) (changes []database.Change, err error) {
	waitContext, cancelWait := context.WithTimeout(ctx, listenerIdleTimeout)
	defer cancelWait()
	notification, err := connection.WaitForNotification(waitContext)
	if errors.Is(err, context.DeadlineExceeded) {
		pingContext, cancelPing := context.WithTimeout(ctx, listenerCallTimeout)
		defer cancelPing()
		return nil, connection.Ping(pingContext)
	}
	if err != nil {
		return nil, fmt.Errorf("wait for notification: %w", err)
	}
	if err := json.Unmarshal([]byte(notification.Payload), &changes); err != nil {
		return nil, fmt.Errorf("decode notification payload: %w", err)
	}
	return changes, nil
}
