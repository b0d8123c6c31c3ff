package realtime

import (
	"context"
	"testing"
	"testing/synctest"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightjar/api"
	"nightjar/internal/database"
)

func TestChangeQueueCoalescesEqualChanges(t *testing.T) {
	t.Parallel()
	queue := newChangeQueue()
	firstChange := database.Change{Topic: database.TopicStock, EventID: uuid.New()}
	secondChange := database.Change{Topic: database.TopicStock, EventID: uuid.New()}

	queue.addChanges(firstChange, secondChange, firstChange)

	assert.Equal(t, []database.Change{firstChange, secondChange}, queue.takeChanges())
}

func TestChangeQueueLimitsBatchRate(t *testing.T) {
	t.Parallel()
	synctest.Test(t, func(t *testing.T) {
		queue, startedAt := newChangeQueue(), time.Now()
		ctx, cancel := context.WithTimeout(t.Context(), 2500*time.Millisecond)
		defer cancel()
		var batchOffsets []time.Duration
		queue.addChanges(database.Change{Topic: database.TopicRound})

		queue.consumeBatches(ctx, time.Second, func(changes []database.Change) {
			batchOffsets = append(batchOffsets, time.Since(startedAt))
			queue.addChanges(changes...)
		})

		assert.Equal(t, []time.Duration{0, time.Second, 2 * time.Second}, batchOffsets)
	})
}

func TestClientWithFullQueueIsDropped(t *testing.T) {
	t.Parallel()
	slowClient := newClient(uuid.New(), uuid.New(), api.RoleGuest)

	for range maximumQueuedMessages + 1 {
		slowClient.queueMessage(heartbeatMessage)
	}

	require.Len(t, slowClient.closeCodes, 1)
	assert.Equal(t, websocket.CloseTryAgainLater, <-slowClient.closeCodes)
}
