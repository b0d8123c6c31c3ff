package vip

import (
	"context"
	"fmt"

	"nightjar/internal/database"
	"nightjar/internal/database/sqlc"
	"nightjar/internal/notification"
)

func (s *Service) notifyConfirmed(ctx context.Context, tx *database.Tx, booking lockedBooking) error {
	body := fmt.Sprintf("%s is yours for %s. Your code gets your whole party in, so arrive together.", booking.areaName, booking.event.Title)
	return s.notifyGuest(ctx, tx, booking, sqlc.NotificationKindVipDecision, "Your VIP table is confirmed", body)
}

func (s *Service) notifyDeclined(ctx context.Context, tx *database.Tx, booking lockedBooking, refundedCents int) error {
	body := fmt.Sprintf("Sorry, we can't offer you %s for %s.", booking.areaName, booking.event.Title)
	if refundedCents > 0 {
		body += " " + formatRefundSentence(refundedCents)
	}
	return s.notifyGuest(ctx, tx, booking, sqlc.NotificationKindVipDecision, "Your VIP request was declined", body)
}

func (s *Service) notifyRefunded(ctx context.Context, tx *database.Tx, booking lockedBooking, refundedCents int) error {
	body := fmt.Sprintf("You cancelled %s for %s. %s", booking.areaName, booking.event.Title, formatRefundSentence(refundedCents))
	return s.notifyGuest(ctx, tx, booking, sqlc.NotificationKindRefund, "Your VIP deposit is refunded", body)
}

func (s *Service) notifyGuest(ctx context.Context, tx *database.Tx, booking lockedBooking, kind sqlc.NotificationKind, title, body string) error {
	return notification.Record(ctx, tx, notification.Notice{
		UserID: booking.UserID, Kind: kind, Title: title, Body: body, EventID: &booking.EventID, CreatedAt: s.clock.Now(),
	})
}

func formatRefundSentence(refundedCents int) string {
	return fmt.Sprintf("Your %s deposit is back in your wallet.", notification.FormatCents(refundedCents))
}
