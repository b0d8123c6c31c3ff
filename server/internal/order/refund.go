package order

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"nightjar/api"
	"nightjar/internal/apperror"
	"nightjar/internal/audit"
	"nightjar/internal/database"
	"nightjar/internal/database/sqlc"
	"nightjar/internal/notification"
	"nightjar/internal/payment"
	"nightjar/internal/wallet"
)

// refundCause selects where a refund goes and what the guests are told.
type refundCause int

const (
	causeAdmin refundCause = iota
	causeEventCancelled
	// causeStore means that the store has already returned the money.
	causeStore
)

var (
	errNotPaid            = apperror.NewConflict(api.ErrorCodeOrderNotPaid, "the order is not paid")
	errAlreadyRefunded    = apperror.NewConflict(api.ErrorCodeOrderAlreadyRefunded, "the order is already refunded")
	errTopupNotRefundable = apperror.NewConflict(api.ErrorCodeTopupNotRefundable, "a top-up is returned by paying out the wallet")
)

// RefundOrder refunds a paid ticket or deposit order on behalf of the admin adminID.
func (s *Service) RefundOrder(ctx context.Context, adminID, orderID uuid.UUID) (api.Order, error) {
	return s.changeOrder(ctx, orderID, func(tx *database.Tx, order lockedOrder) error {
		switch {
		case order.Status == sqlc.OrderStatusRefunded:
			return errAlreadyRefunded
		case order.Status != sqlc.OrderStatusPaid:
			return errNotPaid
		case order.Kind == sqlc.OrderKindTopup:
			return errTopupNotRefundable
		}
		if err := s.recordAdminRefund(ctx, tx, adminID, order.Order, order.event.Title); err != nil {
			return err
		}
		return s.refundPaidOrder(ctx, tx, order, causeAdmin)
	})
}

func (s *Service) recordAdminRefund(ctx context.Context, tx *database.Tx, adminID uuid.UUID, order sqlc.Order, eventTitle string) error {
	return audit.Record(ctx, tx, audit.Entry{
		ActorID: &adminID, Action: audit.ActionOrderRefunded, SubjectUserID: &order.UserID, CreatedAt: s.clock.Now(),
		Detail: fmt.Sprintf("%s for %s, order %s", notification.FormatCents(order.TotalCents), eventTitle, order.ID),
	})
}

// refundPaidOrder voids the tickets or the booking of a paid order, and returns its money.
func (s *Service) refundPaidOrder(ctx context.Context, tx *database.Tx, order lockedOrder, cause refundCause) (err error) {
	var voided voidedTickets
	if order.Kind == sqlc.OrderKindTickets {
		voided, err = voidTickets(ctx, tx, order)
	} else {
		err = cancelBooking(ctx, tx, order)
	}
	if err != nil {
		return err
	}
	refundedTo, err := s.returnPayment(ctx, tx, order, cause)
	if err != nil {
		return err
	}
	// An admin can be refused, whereas an event's cancellation has to finish.
	if cause == causeAdmin && refundedTo != nil && *refundedTo == sqlc.PaymentMethodWallet {
		if err := wallet.RequireOpen(ctx, tx, order.UserID); err != nil {
			return err
		}
	}
	if err := s.markRefunded(ctx, tx, order.ID, refundedTo); err != nil {
		return err
	}
	if err := s.notifyRefund(ctx, tx, order, cause, refundedTo, voided.affectedUserIDs); err != nil {
		return err
	}
	return addSoldTickets(ctx, tx, order.Order, -voided.count)
}

// returnPayment returns where the money went, or nil for a free order.
func (s *Service) returnPayment(ctx context.Context, tx *database.Tx, order lockedOrder, cause refundCause) (*sqlc.PaymentMethod, error) {
	switch {
	case order.TotalCents == 0:
		return nil, nil
	case cause == causeStore:
		return new(sqlc.PaymentMethodCard), nil
	case order.Method == sqlc.PaymentMethodWallet, order.Kind == sqlc.OrderKindVipDeposit && cause == causeEventCancelled:
		return new(sqlc.PaymentMethodWallet), s.creditRefund(ctx, tx, order.Order, order.TotalCents, order.event.Title)
	}
	transaction, err := tx.GetPayingStoreTransaction(ctx, order.ID)
	if err != nil {
		return nil, fmt.Errorf("read store transaction of order %s: %w", order.ID, err)
	}
	refundedTo, err := s.refundCardPayment(ctx, tx, order, payment.ProviderName(transaction.Provider), transaction.TransactionID, order.TotalCents)
	return &refundedTo, err
}
