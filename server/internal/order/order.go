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
	"nightjar/internal/wallet"
)

// reservationDuration leaves the expiry job time to release the stock within 10 minutes.
const reservationDuration = 10*time.Minute - 5*time.Second

var (
	errOrderNotFound   = apperror.NewNotFound("order")
	errCardUnavailable = apperror.NewConflict(api.ErrorCodeCardPaymentUnavailable, "the card provider is not configured")
)

// RequireExpectedTotal refuses an order whose total differs from the one that the guest saw.
func RequireExpectedTotal(expectedTotalCents, totalCents int) error {
	if expectedTotalCents != totalCents {
		return apperror.NewConflict(api.ErrorCodePriceChanged,
			fmt.Sprintf("the total is %d cents, not the expected %d", totalCents, expectedTotalCents))
	}
	return nil
}

// DescribeOrder converts a stored order to its API form.
func DescribeOrder(order sqlc.Order) api.Order {
	description := api.Order{
		ID:           order.ID,
		Kind:         api.OrderKind(order.Kind),
		Method:       api.PaymentMethod(order.Method),
		Status:       api.OrderStatus(order.Status),
		EventID:      order.EventID,
		TicketTypeID: order.TicketTypeID,
		Quantity:     order.Quantity,
		TotalCents:   order.TotalCents,
		RefundedTo:   (*api.PaymentMethod)(order.RefundedTo),
		CreatedAt:    order.CreatedAt,
	}
	if order.Status == sqlc.OrderStatusPending {
		description.ProductID, description.ExpiresAt = new(formatProductID(order)), order.ExpiresAt
	}
	return description
}

// GetOrder returns one of the orders of userID.
func (s *Service) GetOrder(ctx context.Context, userID, orderID uuid.UUID) (api.Order, error) {
	order, err := s.db.GetOrder(ctx, orderID)
	if err != nil {
		return api.Order{}, database.TranslateNoRows(err, "order")
	}
	if order.UserID != userID {
		return api.Order{}, errOrderNotFound
	}
	return DescribeOrder(order), nil
}

// orderDraft is an order before it has an ID and a status.
type orderDraft struct {
	userID       uuid.UUID
	kind         sqlc.OrderKind
	method       sqlc.PaymentMethod
	eventID      *uuid.UUID
	eventTitle   string
	ticketTypeID *uuid.UUID
	quantity     int
	totalCents   int
}

// placeOrder stores a card order as pending, and any other or free order as paid. It debits the
// wallet for a wallet order.
func (s *Service) placeOrder(ctx context.Context, tx *database.Tx, draft orderDraft) (sqlc.Order, error) {
	now := s.clock.Now()
	order := sqlc.Order{
		ID: database.NewID(), UserID: draft.userID, Kind: draft.kind, Method: draft.method, EventID: draft.eventID,
		TicketTypeID: draft.ticketTypeID, Quantity: draft.quantity, TotalCents: draft.totalCents, CreatedAt: now,
	}
	switch {
	case draft.method != sqlc.PaymentMethodCard || draft.totalCents == 0:
		order.Status, order.PaidAt = sqlc.OrderStatusPaid, &now
	case len(s.providers) == 0:
		return order, errCardUnavailable
	default:
		order.Status, order.ExpiresAt = sqlc.OrderStatusPending, new(now.Add(reservationDuration))
	}
	err := tx.Pipelined.InsertOrder(ctx, sqlc.InsertOrderParams{
		ID: order.ID, UserID: order.UserID, Kind: order.Kind, Method: order.Method, Status: order.Status,
		EventID: order.EventID, TicketTypeID: order.TicketTypeID, Quantity: order.Quantity, TotalCents: order.TotalCents,
		CreatedAt: now, ExpiresAt: order.ExpiresAt, PaidAt: order.PaidAt,
	})
	if err != nil || order.Method != sqlc.PaymentMethodWallet || order.TotalCents == 0 {
		return order, err
	}
	_, err = wallet.AppendEntry(ctx, tx, wallet.Entry{
		UserID: order.UserID, Type: sqlc.WalletTransactionTypePayment, AmountCents: -order.TotalCents,
		OrderID: &order.ID, Description: draft.eventTitle, CreatedAt: now,
	})
	return order, err
}

// creditRefund returns amountCents of an order to its purchaser's wallet.
func (s *Service) creditRefund(ctx context.Context, tx *database.Tx, order sqlc.Order, amountCents int, eventTitle string) error {
	_, err := wallet.AppendEntry(ctx, tx, wallet.Entry{
		UserID: order.UserID, Type: sqlc.WalletTransactionTypeRefund, AmountCents: amountCents,
		OrderID: &order.ID, Description: eventTitle, CreatedAt: s.clock.Now(),
	})
	return err
}

// markRefunded records where the money went. refundedTo is nil for a free order.
func (s *Service) markRefunded(ctx context.Context, tx *database.Tx, orderID uuid.UUID, refundedTo *sqlc.PaymentMethod) error {
	return tx.Pipelined.MarkOrderRefunded(ctx, sqlc.MarkOrderRefundedParams{ID: orderID, RefundedAt: new(s.clock.Now()), RefundedTo: refundedTo})
}
