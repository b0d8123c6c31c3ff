package order

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"nightjar/api"
	"nightjar/internal/database"
	"nightjar/internal/database/sqlc"
	"nightjar/internal/event"
	"nightjar/internal/scheduler"
)

// lockedOrder is an order that no other transaction can change. event is zero for a top-up.
type lockedOrder struct {
	sqlc.Order
	event api.EventSummary
}

// lockOrder locks an order's event, its VIP booking and the order, in that sequence.
func lockOrder(ctx context.Context, tx *database.Tx, orderID uuid.UUID) (order lockedOrder, err error) {
	if order.Order, err = tx.GetOrder(ctx, orderID); err != nil {
		return order, database.TranslateNoRows(err, "order")
	}
	if order.EventID != nil {
		if order.event, err = event.LockShared(ctx, tx, *order.EventID); err != nil {
			return order, err
		}
	}
	if order.Kind == sqlc.OrderKindVipDeposit {
		if err := lockBooking(ctx, tx, orderID); err != nil {
			return order, err
		}
	}
	order.Order, err = tx.LockOrder(ctx, orderID)
	return order, err
}

// changeOrder runs change on a locked order in one transaction, and returns the order afterwards.
func (s *Service) changeOrder(ctx context.Context, orderID uuid.UUID, change func(*database.Tx, lockedOrder) error) (api.Order, error) {
	if err := s.runWithLockedOrder(ctx, orderID, change); err != nil {
		return api.Order{}, err
	}
	// Reading after the commit keeps a round trip out of the time that the stock row is locked.
	order, err := s.db.GetOrder(ctx, orderID)
	if err != nil {
		return api.Order{}, fmt.Errorf("read order %s: %w", orderID, err)
	}
	return DescribeOrder(order), nil
}

// changeEachOrder runs change in one transaction per order. A failing order does not stop the rest.
func (s *Service) changeEachOrder(ctx context.Context, orderIDs []uuid.UUID, change func(*database.Tx, lockedOrder) error) error {
	return scheduler.ProcessEach(ctx, "change order", orderIDs, func(ctx context.Context, orderID uuid.UUID) error {
		return s.runWithLockedOrder(ctx, orderID, change)
	})
}

func (s *Service) runWithLockedOrder(ctx context.Context, orderID uuid.UUID, change func(*database.Tx, lockedOrder) error) error {
	return s.db.RunInTransaction(ctx, func(tx *database.Tx) error {
		order, err := lockOrder(ctx, tx, orderID)
		if err != nil {
			return err
		}
		return change(tx, order)
	})
}
