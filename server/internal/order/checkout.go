package order

import (
	"cmp"
	"context"
	"fmt"

	"github.com/google/uuid"

	"nightjar/api"
	"nightjar/internal/age"
	"nightjar/internal/apperror"
	"nightjar/internal/auth"
	"nightjar/internal/database"
	"nightjar/internal/database/sqlc"
	"nightjar/internal/idempotency"
)

// CreateTicketOrder buys or reserves tickets, in place of the actor's earlier reservation of the type.
func (s *Service) CreateTicketOrder(ctx context.Context, actor auth.Actor, request idempotency.Request, input api.TicketOrderInput) (api.Order, error) {
	order, err := idempotency.Execute(ctx, s.db, request, func(tx *database.Tx) (api.Order, error) {
		order, err := s.placeTicketOrder(ctx, tx, actor, input)
		return DescribeOrder(order), err
	})
	return order, stockConstraintErrors.Translate(err)
}

// CreateTopupOrder starts a top-up by card.
func (s *Service) CreateTopupOrder(ctx context.Context, request idempotency.Request, input api.TopupOrderInput) (api.Order, error) {
	return idempotency.Execute(ctx, s.db, request, func(tx *database.Tx) (api.Order, error) {
		order, err := s.placeOrder(ctx, tx, orderDraft{
			userID: request.UserID, kind: sqlc.OrderKindTopup, method: sqlc.PaymentMethodCard, quantity: 1, totalCents: input.AmountCents,
		})
		return DescribeOrder(order), err
	})
}

func (s *Service) placeTicketOrder(ctx context.Context, tx *database.Tx, actor auth.Actor, input api.TicketOrderInput) (order sqlc.Order, err error) {
	now := s.clock.Now()
	offer, err := lockTicketOffer(ctx, tx, input.TicketTypeID, actor.ID, now)
	if err != nil {
		return order, err
	}
	totalCents := offer.TicketType.PriceCents * input.Quantity
	releasedCount, err := failReplacedReservation(ctx, tx, offer.ReservationID)
	if err != nil {
		return order, err
	}
	err = cmp.Or(
		age.RequireAdult(actor.BirthDate, now, offer.TimeZone),
		offer.requireOnSale(now),
		requireQuantityWithinLimit(input.Quantity, offer.TicketType.MaxPerOrder),
		requireStock(offer.getRemainingCount()+releasedCount, input.Quantity),
		RequireExpectedTotal(input.ExpectedTotalCents, totalCents),
	)
	if err != nil {
		return order, err
	}
	order, err = s.placeOrder(ctx, tx, offer.newOrderDraft(actor.ID, sqlc.PaymentMethod(input.Method), input.Quantity, totalCents))
	if err != nil {
		return order, err
	}
	if order.Status == sqlc.OrderStatusPaid {
		if err := s.issueTickets(ctx, tx, order); err != nil {
			return order, err
		}
	}
	return order, addSoldTickets(ctx, tx, order, order.Quantity-releasedCount)
}

// failReplacedReservation returns the number of tickets that the caller must return to stock.
func failReplacedReservation(ctx context.Context, tx *database.Tx, reservationID *uuid.UUID) (releasedCount int, err error) {
	if reservationID == nil {
		return 0, nil
	}
	releasedCount, err = tx.FailReplacedReservation(ctx, *reservationID)
	if database.IsNoRows(err) {
		return 0, nil // A concurrent transaction has paid or released it.
	}
	return releasedCount, err
}

func requireQuantityWithinLimit(quantity, maxPerOrder int) error {
	if quantity > maxPerOrder {
		return apperror.NewConflict(api.ErrorCodeMaxPerOrderExceeded, fmt.Sprintf("quantity %d exceeds maxPerOrder %d", quantity, maxPerOrder))
	}
	return nil
}
