package realtime

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"slices"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"nightjar/internal/database"
	"nightjar/internal/database/sqlc"
)

const (
	channelName = "nightjar_changes"
	// A change encodes to at most 130 bytes, and NOTIFY refuses a payload of 8,000.
	changesPerPayload = 50
	publishInterval   = 100 * time.Millisecond
	publishTimeout    = 5 * time.Second
)

// Publisher sends this instance's committed changes to the Hub of every instance. It sends them in
// batches of its own, because a NOTIFY inside each transaction would serialize all commits.
type Publisher struct {
	queries *sqlc.Queries
	logger  *slog.Logger
	queue   *changeQueue
}

// NewPublisher returns a Publisher that sends nothing until Run is called.
func NewPublisher(pool *pgxpool.Pool, logger *slog.Logger) *Publisher {
	return &Publisher{queries: sqlc.New(pool), logger: logger, queue: newChangeQueue()}
}

// PublishChange queues change without blocking.
func (p *Publisher) PublishChange(change database.Change) {
	p.queue.addChanges(change)
}

// Run sends the queued changes until ctx ends, and then the remaining ones.
func (p *Publisher) Run(ctx context.Context) {
	sendBatch := func(changes []database.Change) {
		if err := p.notifyChannel(context.WithoutCancel(ctx), changes); err != nil {
			p.logger.WarnContext(ctx, "publishing changes failed", "changeCount", len(changes), "error", err)
			p.queue.addChanges(changes...)
			waitForDuration(ctx, retryDelay)
		}
	}
	p.queue.consumeBatches(ctx, publishInterval, sendBatch)
	if changes := p.queue.takeChanges(); len(changes) > 0 {
		sendBatch(changes)
	}
}

func (p *Publisher) notifyChannel(ctx context.Context, changes []database.Change) error {
	var payloads []string
	for chunk := range slices.Chunk(changes, changesPerPayload) {
		payload, err := json.Marshal(chunk)
		if err != nil {
			return fmt.Errorf("encode changes: %w", err)
		}
		payloads = append(payloads, string(payload))
	}
	ctx, cancel := context.WithTimeout(ctx, publishTimeout)
	defer cancel()
	return p.queries.NotifyChannel(ctx, sqlc.NotifyChannelParams{Channel: channelName, Payloads: payloads})
}
