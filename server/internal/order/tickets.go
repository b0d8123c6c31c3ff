package order

import (
	"context"
	"fmt"
	"slices"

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

type voidedTickets struct {
	count int
	// affectedUserIDs holds the tickets' owners and the recipients of their pending transfers, once each.
	affectedUserIDs []uuid.UUID
}

func (v *voidedTickets) addAffectedUser(userID *uuid.UUID) {
	if userID != nil && !slices.Contains(v.affectedUserIDs, *userID) {
		v.affectedUserIDs = append(v.affectedUserIDs, *userID)
	}
}

// voidTickets refunds an order's tickets, whoever holds them, and ends their pending transfers.
func voidTickets(ctx context.Context, tx *database.Tx, order lockedOrder) (voided voidedTickets, err error) {
	tickets, err := tx.LockLiveOrderTickets(ctx, order.ID)
	if err != nil {
		return voided, fmt.Errorf("lock tickets of order %s: %w", order.ID, err)
	}
	voided.count = len(tickets)
	for _, ticket := range tickets {
		voided.addAffectedUser(&ticket.OwnerID)
		voided.addAffectedUser(ticket.TransferRecipientID)
	}
	for _, userID := range voided.affectedUserIDs {
		tx.PublishAfterCommit(database.Change{Topic: database.TopicTickets, UserID: userID})
	}
	tx.PublishAfterCommit(database.Change{Topic: database.TopicAdmissions, EventID: order.event.ID})
	return voided, tx.Pipelined.VoidOrderTickets(ctx, order.ID)
}
