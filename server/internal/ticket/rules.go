package ticket

import (
	"time"

	"nightjar/api"
	"nightjar/internal/apperror"
	"nightjar/internal/database/sqlc"
	"nightjar/internal/event"
)

var (
	errNotFound        = apperror.NewNotFound("ticket")
	errNotActive       = apperror.NewConflict(api.ErrorCodeTicketNotActive, "the ticket is transferred or refunded")
	errCheckedIn       = apperror.NewConflict(api.ErrorCodeTicketCheckedIn, "the ticket has been checked in")
	errTransferToSelf  = apperror.NewConflict(api.ErrorCodeTransferToSelf, "email is the owner's own address")
	errTransferPending = apperror.NewConflict(api.ErrorCodeTransferPending, "the ticket is offered to another address")
	errAlreadyAccepted = apperror.NewConflict(api.ErrorCodeTransferAlreadyAccepted, "the recipient has accepted the transfer")
)

// IsTransferClosed reports whether the event's start has ended its transfers. A pending ticket then
// counts as active, whether or not ExpireTransfers has run.
func IsTransferClosed(summary api.EventSummary, now time.Time) bool {
	return !now.Before(summary.StartsAt)
}

func requireTransferOpen(summary api.EventSummary, now time.Time) error {
	switch {
	case summary.Status == api.EventStatusCancelled:
		return event.ErrCancelled
	case IsTransferClosed(summary, now):
		return event.ErrStarted
	}
	return nil
}

func requireShareable(ticket sqlc.Ticket, summary api.EventSummary, now time.Time) error {
	if err := requireTransferOpen(summary, now); err != nil {
		return err
	}
	switch {
	case isVoid(ticket):
		return errNotActive
	case ticket.WasCheckedIn || ticket.Status == sqlc.TicketStatusUsed:
		return errCheckedIn
	case ticket.Status == sqlc.TicketStatusPendingTransfer:
		return errTransferPending
	}
	return nil
}

func isVoid(ticket sqlc.Ticket) bool {
	return ticket.Status == sqlc.TicketStatusTransferred || ticket.Status == sqlc.TicketStatusRefunded
}

func isOfferedTo(ticket sqlc.Ticket, email string) bool {
	return ticket.Status == sqlc.TicketStatusPendingTransfer && ticket.TransferToEmail != nil && *ticket.TransferToEmail == email
}
