package order

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"nightjar/api"
	"nightjar/internal/apperror"
	"nightjar/internal/database"
	"nightjar/internal/database/sqlc"
	"nightjar/internal/event"
)

var (
	errSoldOut        = apperror.NewConflict(api.ErrorCodeSoldOut, "the ticket type is sold out")
	errSaleNotStarted = apperror.NewConflict(api.ErrorCodeSaleNotStarted, "the sale of the ticket type has not started")
	errSaleEnded      = apperror.NewConflict(api.ErrorCodeSaleEnded, "the sale of the ticket type has ended")

	stockConstraintErrors = database.ConstraintErrors{
		"ticket_types_sold_within_stock": errSoldOut,
		"orders_ticket_type_exists":      apperror.NewNotFound("ticket type"),
	}
)

// ticketOffer is a ticket type with its event, and one user's reservation of it.
type ticketOffer sqlc.GetTicketOfferRow

// lockTicketOffer returns a ticket type of an upcoming event. It takes the event's shared lock and
// leaves the stock row unlocked.
func lockTicketOffer(ctx context.Context, tx *database.Tx, ticketTypeID, userID uuid.UUID, now time.Time) (ticketOffer, error) {
	if err := tx.Pipelined.LockEventOfTicketType(ctx, ticketTypeID); err != nil {
		return ticketOffer{}, err
	}
	// Concurrent orders of one user would otherwise miss each other's reservation.
	if err := tx.Pipelined.AcquireExclusiveLock(ctx, "reservation:"+userID.String()+ticketTypeID.String()); err != nil {
		return ticketOffer{}, err
	}
	row, err := tx.GetTicketOffer(ctx, sqlc.GetTicketOfferParams{TicketTypeID: ticketTypeID, UserID: userID})
	if err != nil {
		return ticketOffer{}, database.TranslateNoRows(err, "ticket type")
	}
	return ticketOffer(row), event.RequireUpcoming(api.EventSummary{Status: api.EventStatus(row.EventStatus), EndsAt: row.EventEndsAt}, now)
}

func (o ticketOffer) getRemainingCount() int {
	return o.TicketType.Stock - o.TicketType.Sold
}

func (o ticketOffer) hasSaleEnded(now time.Time) bool {
	return o.TicketType.SaleEndsAt != nil && !now.Before(*o.TicketType.SaleEndsAt)
}

func (o ticketOffer) requireOnSale(now time.Time) error {
	if o.TicketType.SaleStartsAt != nil && now.Before(*o.TicketType.SaleStartsAt) {
		return errSaleNotStarted
	}
	if o.hasSaleEnded(now) {
		return errSaleEnded
	}
	return nil
}

func (o ticketOffer) newOrderDraft(userID uuid.UUID, method sqlc.PaymentMethod, quantity, totalCents int) orderDraft {
	return orderDraft{
		userID: userID, kind: sqlc.OrderKindTickets, method: method, eventID: &o.TicketType.EventID,
		eventTitle: o.EventTitle, ticketTypeID: &o.TicketType.ID, quantity: quantity, totalCents: totalCents,
	}
}

// requireStock refuses early, without a lock. The constraint on the stock row decides a race.
func requireStock(remainingCount, quantity int) error {
	if remainingCount == 0 {
		return errSoldOut
	}
	if remainingCount < quantity {
		return apperror.NewConflict(api.ErrorCodeInsufficientStock,
			fmt.Sprintf("quantity %d exceeds the %d remaining tickets", quantity, remainingCount))
	}
	return nil
}

// addSoldTickets must be a transaction's last step: it is sent together with COMMIT, so the stock
// row stays locked for no round trip. The transaction's error needs stockConstraintErrors.
func addSoldTickets(ctx context.Context, tx *database.Tx, order sqlc.Order, soldDelta int) error {
	if soldDelta == 0 {
		return nil
	}
	tx.PublishAfterCommit(database.Change{Topic: database.TopicStock, EventID: *order.EventID})
	return tx.Pipelined.AddSoldTickets(ctx, sqlc.AddSoldTicketsParams{ID: *order.TicketTypeID, SoldDelta: soldDelta})
}
