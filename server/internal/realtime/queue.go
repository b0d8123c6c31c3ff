package realtime

import (
	"context"
	"sync"
	"time"

	"nightjar/internal/database"
)

// changeQueue collects changes in their order of arrival, and keeps one of several equal ones.
type changeQueue struct {
	mutex          sync.Mutex
	changes        []database.Change
	isQueued       map[database.Change]bool
	nonEmptySignal chan struct{}
}

func newChangeQueue() *changeQueue {
	return &changeQueue{isQueued: map[database.Change]bool{}, nonEmptySignal: make(chan struct{}, 1)}
}

func (q *changeQueue) addChanges(changes ...database.Change) {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	for _, change := range changes {
		if !q.isQueued[change] {
			q.isQueued[change] = true
			q.changes = append(q.changes, change)
		}
	}
	select {
	case q.nonEmptySignal <- struct{}{}:
	default:
	}
}

func (q *changeQueue) takeChanges() []database.Change {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	changes := q.changes
	q.changes = nil
	clear(q.isQueued)
	return changes
}

// consumeBatches passes the queued changes to handleBatch until ctx ends. A change that follows an
// idle period is handled at once; under load, batches are minimumInterval apart.
func (q *changeQueue) consumeBatches(ctx context.Context, minimumInterval time.Duration, handleBatch func([]database.Change)) {
	for ctx.Err() == nil {
		select {
		case <-ctx.Done():
		case <-q.nonEmptySignal:
			if changes := q.takeChanges(); len(changes) > 0 {
				handleBatch(changes)
				waitForDuration(ctx, minimumInterval)
			}
		}
	}
}

// waitForDuration returns after duration, or earlier when ctx ends.
func waitForDuration(ctx context.Context, duration time.Duration) {
	select {
	case <-ctx.Done():
	case <-time.After(duration):
	}
}
