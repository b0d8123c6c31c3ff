package order

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"nightjar/api"
	"nightjar/internal/apperror"
	"nightjar/internal/database"
	"nightjar/internal/database/sqlc"
)

var errAlreadyPaid = apperror.NewConflict(api.ErrorCodeOrderAlreadyPaid, "the order has been paid")

// CancelOrder fails a pending order of userID. An order that has failed is returned as it is.
func (s *Service) CancelOrder(ctx context.Context, userID, orderID uuid.UUID) (api.Order, error) {
	return s.changeOrder(ctx, orderID, func(tx *database.Tx, order lockedOrder) error {
		if order.UserID != userID {
			return errOrderNotFound
		}
		if order.PaidAt != nil {
			return errAlreadyPaid
		}
		return failPendingOrder(ctx, tx, order)
	})
}

// ReleaseExpiredReservations fails every pending order whose time is over.
func (s *Service) ReleaseExpiredReservations(ctx context.Context) error {
	orderIDs, err := s.db.ListExpiredOrderIDs(ctx, s.clock.Now())
	if err != nil {
		return fmt.Errorf("list expired orders: %w", err)
	}
	return s.changeEachOrder(ctx, orderIDs, func(tx *database.Tx, order lockedOrder) error {
		return failPendingOrder(ctx, tx, order)
	})
}

// failPendingOrder releases what a pending order holds, and ignores an order in any other status.
func failPendingOrder(ctx context.Context, tx *database.Tx, order lockedOrder) error {
	if order.Status != sqlc.OrderStatusPending {
		return nil
	}
	if err := tx.Pipelined.MarkOrderFailed(ctx, order.ID); err != nil {
		return err
	}
	switch order.Kind {
	case sqlc.OrderKindTickets:
		return addSoldTickets(ctx, tx, order.Order, -order.Quantity)
	case sqlc.OrderKindVipDeposit:
		return cancelBooking(ctx, tx, order)
	default:
		return nil
	}
}
