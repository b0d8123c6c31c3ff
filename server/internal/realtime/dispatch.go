package realtime

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"nightjar/api"
	"nightjar/internal/database"
)

const (
	// During a ticket release each client gets four stock messages a second, however many orders commit.
	dispatchInterval = 250 * time.Millisecond
	countReadTimeout = 5 * time.Second
)

func (h *Hub) dispatchChanges(ctx context.Context, changes []database.Change) {
	for _, change := range changes {
		recipients := h.listRecipients(change)
		if len(recipients) == 0 {
			continue
		}
		message, err := h.buildMessage(ctx, change)
		if err != nil && ctx.Err() != nil {
			return
		}
		if err != nil {
			h.logger.WarnContext(ctx, "building a change message failed", "topic", change.Topic, "error", err)
			h.queue.addChanges(change)
			continue
		}
		preparedMessage := mustPrepareMessage(message)
		for _, recipient := range recipients {
			recipient.queueMessage(preparedMessage)
		}
	}
}

// listRecipients treats every topic that it does not name as private.
func (h *Hub) listRecipients(change database.Change) []*client {
	switch change.Topic {
	case database.TopicStock, database.TopicEvent, database.TopicRound:
		return h.clients.listClients()
	case database.TopicAdmissions:
		return h.clients.listRoleClients(api.RoleDoor, api.RoleAdmin)
	case database.TopicVIPRequests:
		return h.clients.listRoleClients(api.RoleAdmin)
	default:
		return h.clients.listUserClients(change.UserID)
	}
}

// buildMessage reads the counts that a message carries, once for all recipients.
func (h *Hub) buildMessage(ctx context.Context, change database.Change) (api.RealtimeMessage, error) {
	ctx, cancel := context.WithTimeout(ctx, countReadTimeout)
	defer cancel()
	message := api.RealtimeMessage{Type: api.RealtimeMessageTypeChange, Topic: new(api.RealtimeTopic(change.Topic))}
	if change.EventID != uuid.Nil {
		message.EventID = &change.EventID
	}
	switch change.Topic {
	case database.TopicStock:
		rows, err := h.queries.ListRemainingStock(ctx, change.EventID)
		if err != nil {
			return message, fmt.Errorf("read stock of event %s: %w", change.EventID, err)
		}
		for _, row := range rows {
			message.Stock = append(message.Stock, api.RealtimeStock{TicketTypeID: row.ID, Remaining: row.Remaining})
		}
	case database.TopicAdmissions:
		rows, err := h.queries.CountDoorAdmissions(ctx, []uuid.UUID{change.EventID})
		if err != nil {
			return message, fmt.Errorf("count admissions of event %s: %w", change.EventID, err)
		}
		message.AdmittedCount = new(0)
		if len(rows) > 0 {
			message.AdmittedCount = &rows[0].AdmittedCount
		}
	}
	return message, nil
}
