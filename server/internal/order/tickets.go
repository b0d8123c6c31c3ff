package order

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"nightjar/internal/database"
	"nightjar/internal/database/sqlc"
)

func (s *Service) issueTickets(ctx context.Context, tx *database.Tx, order sqlc.Order) error {
	ticketIDs := make([]uuid.UUID, order.Quantity)
	for index := range ticketIDs {
		ticketIDs[index] = database.NewID()
	}
	tx.PublishAfterCommit(database.Change{Topic: database.TopicTickets, UserID: order.UserID})
	tx.PublishAfterCommit(database.Change{Topic: database.TopicAdmissions, EventID: *order.EventID})
	return tx.Pipelined.InsertOrderTickets(ctx, sqlc.InsertOrderTicketsParams{
		IDS: ticketIDs, OrderID: order.ID, EventID: *order.EventID, TicketTypeID: *order.TicketTypeID,
		OwnerID: order.UserID, CreatedAt: s.clock.Now(),
	})
}

// voidTickets refunds an order's tickets, whoever holds them, and ends their pending transfers. It
// returns the holder of each ticket.
func voidTickets(ctx context.Context, tx *database.Tx, order lockedOrder) (holderIDs []uuid.UUID, err error) {
	tickets, err := tx.LockLiveOrderTickets(ctx, order.ID)
	if err != nil {
		return nil, fmt.Errorf("lock tickets of order %s: %w", order.ID, err)
	}
	for _, ticket := range tickets {
		holderIDs = append(holderIDs, ticket.OwnerID)
		tx.PublishAfterCommit(database.Change{Topic: database.TopicTickets, UserID: ticket.OwnerID})
		if ticket.TransferRecipientID != nil {
			tx.PublishAfterCommit(database.Change{Topic: database.TopicTickets, UserID: *ticket.TransferRecipientID})
		}
	}
	tx.PublishAfterCommit(database.Change{Topic: database.TopicAdmissions, EventID: order.event.ID})
	return holderIDs, tx.Pipelined.VoidOrderTickets(ctx, order.ID)
}
