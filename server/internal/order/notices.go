package order

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"nightjar/internal/database"
	"nightjar/internal/database/sqlc"
	"nightjar/internal/notification"
)

// notifyRefund tells the purchaser about the money, and every other affected user about the tickets.
func (s *Service) notifyRefund(ctx context.Context, tx *database.Tx, order lockedOrder, cause refundCause, refundedTo *sqlc.PaymentMethod, affectedUserIDs []uuid.UUID) error {
	notice := s.newRefundNotice(order, "Your order was refunded", fmt.Sprintf("Your tickets for %s are no longer valid.", order.event.Title))
	if order.Kind == sqlc.OrderKindVipDeposit {
		notice.Body = fmt.Sprintf("Your VIP booking for %s is cancelled.", order.event.Title)
	}
	if cause == causeEventCancelled {
		notice.Kind, notice.Title = sqlc.NotificationKindEventCancelled, order.event.Title+" is cancelled"
	}
	holderNotice := notice
	if cause != causeEventCancelled {
		holderNotice.Title = "A ticket shared with you was refunded"
	}
	holderNotice.Body = fmt.Sprintf("What was shared with you for %s is no longer valid. Any refund goes to the buyer.", order.event.Title)
	for _, userID := range affectedUserIDs {
		if userID == order.UserID {
			continue
		}
		holderNotice.UserID = userID
		if err := notification.Record(ctx, tx, holderNotice); err != nil {
			return err
		}
	}
	if refundedTo != nil {
		notice.Body += " " + describeRefund(order.TotalCents, order.Method, *refundedTo)
	}
	return notification.Record(ctx, tx, notice)
}

func (s *Service) notifyRejectedPurchase(ctx context.Context, tx *database.Tx, order lockedOrder, amountCents int, refundedTo sqlc.PaymentMethod) error {
	reason := "Your order could no longer be completed with this payment. "
	if order.PaidAt != nil {
		reason = "Your order had already been paid. "
	}
	body := reason + describeRefund(amountCents, sqlc.PaymentMethodCard, refundedTo)
	return notification.Record(ctx, tx, s.newRefundNotice(order, "Your payment was returned", body))
}

func (s *Service) notifyChargeback(ctx context.Context, tx *database.Tx, order lockedOrder, amountCents, shortfallCents int) error {
	body := fmt.Sprintf("The App Store refunded %s to your card, so that credit was taken from your wallet.", notification.FormatCents(amountCents))
	if shortfallCents > 0 {
		body += fmt.Sprintf(" Your balance was %s short. Please contact the club to use your wallet again.", notification.FormatCents(shortfallCents))
	}
	return notification.Record(ctx, tx, s.newRefundNotice(order, "The App Store refunded a payment", body))
}

func (s *Service) newRefundNotice(order lockedOrder, title, body string) notification.Notice {
	return notification.Notice{
		UserID: order.UserID, Kind: sqlc.NotificationKindRefund, Title: title, Body: body, EventID: order.EventID, CreatedAt: s.clock.Now(),
	}
}

func describeRefund(amountCents int, paidBy, refundedTo sqlc.PaymentMethod) string {
	amount := notification.FormatCents(amountCents)
	switch {
	case refundedTo == sqlc.PaymentMethodCard:
		return amount + " is on its way back to your card."
	case paidBy == sqlc.PaymentMethodCard:
		return amount + " was added to your wallet instead of going back to your card. You can have it paid out at the club."
	default:
		return amount + " is back in your wallet."
	}
}
