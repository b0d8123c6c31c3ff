package ticket

import (
	"context"
	"time"

	"github.com/google/uuid"

	"nightjar/api"
	"nightjar/internal/age"
	"nightjar/internal/auth"
	"nightjar/internal/database"
	"nightjar/internal/database/sqlc"
	"nightjar/internal/event"
	"nightjar/internal/mail"
)

// lockedTicket is a ticket that no other transaction can change, with its event and the time at
// which the lock was granted.
type lockedTicket struct {
	sqlc.Ticket
	event api.EventSummary
	now   time.Time
}

// OfferTransfer offers the actor's ticket to an address. The result is the same whether or not the
// address has an account.
func (s *Service) OfferTransfer(ctx context.Context, actor auth.Actor, ticketID uuid.UUID, input api.TicketTransferInput) (api.Ticket, error) {
	email, err := mail.NormalizeAddress("email", input.Email)
	if err != nil {
		return api.Ticket{}, err
	}
	return database.QueryInTransaction(ctx, s.db, func(tx *database.Tx) (api.Ticket, error) {
		ticket, err := s.lockOwnedTicket(ctx, tx, actor.ID, ticketID)
		if err != nil {
			return api.Ticket{}, err
		}
		isRetry := isOfferedTo(ticket.Ticket, email) && requireTransferOpen(ticket.event, ticket.now) == nil
		if !isRetry {
			if err := createOffer(ctx, tx, actor, ticket, email); err != nil {
				return api.Ticket{}, err
			}
		}
		return s.readTicket(ctx, tx, actor.ID, ticketID, ticket.event)
	})
}

// AcceptTransfer voids the sender's ticket and returns the actor's new one, also on a retry.
func (s *Service) AcceptTransfer(ctx context.Context, actor auth.Actor, ticketID uuid.UUID) (api.Ticket, error) {
	return database.QueryInTransaction(ctx, s.db, func(tx *database.Tx) (api.Ticket, error) {
		ticket, err := s.lockTicket(ctx, tx, ticketID)
		if err != nil {
			return api.Ticket{}, err
		}
		if isOfferedTo(ticket.Ticket, actor.Email) {
			if err := completeTransfer(ctx, tx, actor, ticket); err != nil {
				return api.Ticket{}, err
			}
		}
		newTicketID, err := tx.GetAcceptedTicketID(ctx, sqlc.GetAcceptedTicketIDParams{SourceTicketID: ticketID, OwnerID: actor.ID})
		if err != nil {
			return api.Ticket{}, database.TranslateNoRows(err, "ticket")
		}
		return s.readTicket(ctx, tx, actor.ID, newTicketID, ticket.event)
	})
}

// DeclineTransfer returns a ticket that is offered to the actor to its sender.
func (s *Service) DeclineTransfer(ctx context.Context, actor auth.Actor, ticketID uuid.UUID) error {
	return s.db.RunInTransaction(ctx, func(tx *database.Tx) error {
		ticket, err := s.lockTicket(ctx, tx, ticketID)
		if err != nil {
			return err
		}
		if !isOfferedTo(ticket.Ticket, actor.Email) {
			return errNotFound
		}
		if err := clearTransfer(ctx, tx, ticket); err != nil {
			return err
		}
		publishTicketsChange(tx, actor.ID)
		return notifyDeclined(ctx, tx, ticket)
	})
}

// CancelTransfer withdraws the pending offer of a ticket, if it has one.
func (s *Service) CancelTransfer(ctx context.Context, ownerID, ticketID uuid.UUID) (api.Ticket, error) {
	return database.QueryInTransaction(ctx, s.db, func(tx *database.Tx) (api.Ticket, error) {
		ticket, err := s.lockOwnedTicket(ctx, tx, ownerID, ticketID)
		if err != nil {
			return api.Ticket{}, err
		}
		switch ticket.Status {
		case sqlc.TicketStatusTransferred:
			return api.Ticket{}, errAlreadyAccepted
		case sqlc.TicketStatusRefunded:
			return api.Ticket{}, errNotActive
		case sqlc.TicketStatusPendingTransfer:
			if err := withdrawOffer(ctx, tx, ticket); err != nil {
				return api.Ticket{}, err
			}
		}
		return s.readTicket(ctx, tx, ownerID, ticketID, ticket.event)
	})
}

func createOffer(ctx context.Context, tx *database.Tx, sender auth.Actor, ticket lockedTicket, email string) error {
	if email == sender.Email {
		return errTransferToSelf
	}
	if err := requireShareable(ticket.Ticket, ticket.event, ticket.now); err != nil {
		return err
	}
	mayInvite, err := consumeOfferAllowance(ctx, tx, sender.ID, email, ticket.now)
	if err != nil {
		return err
	}
	if err := tx.Pipelined.MarkTicketPendingTransfer(ctx, sqlc.MarkTicketPendingTransferParams{ID: ticket.ID, Email: email}); err != nil {
		return err
	}
	publishTicketsChange(tx, sender.ID)
	return notifyOffered(ctx, tx, sender, ticket, email, mayInvite)
}

func completeTransfer(ctx context.Context, tx *database.Tx, recipient auth.Actor, ticket lockedTicket) error {
	if err := requireTransferOpen(ticket.event, ticket.now); err != nil {
		return err
	}
	if err := age.RequireAdult(recipient.BirthDate, ticket.now, ticket.event.TimeZone); err != nil {
		return err
	}
	err := tx.Pipelined.CompleteTicketTransfer(ctx, sqlc.CompleteTicketTransferParams{
		ID: database.NewID(), OwnerID: recipient.ID, SourceTicketID: ticket.ID, CreatedAt: ticket.now,
	})
	if err != nil {
		return err
	}
	publishTicketsChange(tx, ticket.OwnerID)
	publishTicketsChange(tx, recipient.ID)
	return notifyAccepted(ctx, tx, recipient, ticket)
}

func withdrawOffer(ctx context.Context, tx *database.Tx, ticket lockedTicket) error {
	if err := clearTransfer(ctx, tx, ticket); err != nil {
		return err
	}
	return NotifyOfferEnded(ctx, tx, ticket.TransferToEmail, ticket.event, ticket.now)
}

func clearTransfer(ctx context.Context, tx *database.Tx, ticket lockedTicket) error {
	publishTicketsChange(tx, ticket.OwnerID)
	return tx.Pipelined.ClearTicketTransfer(ctx, ticket.ID)
}

// lockTicket locks the event, the order and the ticket, in that order. A refund locks the order
// before it voids the order's tickets, so it cannot miss one that an acceptance inserts.
func (s *Service) lockTicket(ctx context.Context, tx *database.Tx, ticketID uuid.UUID) (lockedTicket, error) {
	references, err := tx.GetTicketReferences(ctx, ticketID)
	if err != nil {
		return lockedTicket{}, database.TranslateNoRows(err, "ticket")
	}
	summary, err := event.LockShared(ctx, tx, references.EventID)
	if err != nil {
		return lockedTicket{}, err
	}
	if err := tx.Pipelined.LockTicketOrderShared(ctx, references.OrderID); err != nil {
		return lockedTicket{}, err
	}
	ticket, err := tx.LockTicketForTransfer(ctx, ticketID)
	return lockedTicket{Ticket: ticket, event: summary, now: s.clock.Now()}, err
}

func (s *Service) lockOwnedTicket(ctx context.Context, tx *database.Tx, ownerID, ticketID uuid.UUID) (lockedTicket, error) {
	ticket, err := s.lockTicket(ctx, tx, ticketID)
	if err == nil && ticket.OwnerID != ownerID {
		return lockedTicket{}, errNotFound
	}
	return ticket, err
}

// readTicket returns a ticket as tx has left it.
func (s *Service) readTicket(ctx context.Context, tx *database.Tx, ownerID, ticketID uuid.UUID, summary api.EventSummary) (api.Ticket, error) {
	row, err := tx.GetOwnedTicket(ctx, sqlc.GetOwnedTicketParams{ID: ticketID, OwnerID: ownerID})
	if err != nil {
		return api.Ticket{}, err
	}
	return s.convertTicket(row.Ticket, row.TicketTypeName, summary, s.clock.Now()), nil
}

func publishTicketsChange(tx *database.Tx, userID uuid.UUID) {
	tx.PublishAfterCommit(database.Change{Topic: database.TopicTickets, UserID: userID})
}
