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
	"nightjar/internal/event"
	"nightjar/internal/scheduler"
)

var errDraftNotCancellable = apperror.NewConflict(api.ErrorCodeDraftNotCancellable, "a draft is deleted, not cancelled")

// CancelEvent stops an event's sales and scans, and leaves its refunds to RefundCancelledEvents.
func (s *Service) CancelEvent(ctx context.Context, adminID, eventID uuid.UUID) (api.EventCancellation, error) {
	return database.QueryInTransaction(ctx, s.db, func(tx *database.Tx) (cancellation api.EventCancellation, err error) {
		summary, err := event.LockExclusive(ctx, tx, eventID)
		if err != nil {
			return cancellation, err
		}
		if summary.Status != api.EventStatusCancelled {
			if err := s.startCancellation(ctx, tx, adminID, summary); err != nil {
				return cancellation, err
			}
		}
		return sumOpenOrders(ctx, tx.Queries, eventID)
	})
}

// GetEventCancellation returns what cancelling an event refunds, or has yet to refund.
func (s *Service) GetEventCancellation(ctx context.Context, eventID uuid.UUID) (api.EventCancellation, error) {
	if _, err := event.GetSummary(ctx, s.db.Queries, eventID); err != nil {
		return api.EventCancellation{}, err
	}
	return sumOpenOrders(ctx, s.db.Queries, eventID)
}

func sumOpenOrders(ctx context.Context, queries *sqlc.Queries, eventID uuid.UUID) (api.EventCancellation, error) {
	sums, err := queries.SumOpenEventOrders(ctx, eventID)
	if err != nil {
		return api.EventCancellation{}, fmt.Errorf("sum open orders of event %s: %w", eventID, err)
	}
	return api.EventCancellation{
		TicketCount:         sums.TicketCount,
		TicketRefundCents:   sums.TicketCents,
		DepositCount:        sums.DepositCount,
		DepositRefundCents:  sums.DepositCents,
		TotalRefundCents:    sums.TicketCents + sums.DepositCents,
		RemainingOrderCount: sums.OrderCount,
	}, nil
}

func (s *Service) startCancellation(ctx context.Context, tx *database.Tx, adminID uuid.UUID, summary api.EventSummary) error {
	now := s.clock.Now()
	if summary.Status == api.EventStatusDraft {
		return errDraftNotCancellable
	}
	if err := event.RequireUpcoming(summary, now); err != nil {
		return err
	}
	if err := tx.Pipelined.StartEventCancellation(ctx, summary.ID); err != nil {
		return err
	}
	if err := tx.Pipelined.DeleteEventWaitlistEntries(ctx, summary.ID); err != nil {
		return err
	}
	tx.PublishAfterCommit(database.Change{Topic: database.TopicEvent, EventID: summary.ID})
	return audit.Record(ctx, tx, audit.Entry{ActorID: &adminID, Action: audit.ActionEventCancelled, Detail: summary.Title, CreatedAt: now})
}

// RefundCancelledEvents refunds or fails each open order of the cancelled events, one per
// transaction. An interrupted run is continued by the next one.
func (s *Service) RefundCancelledEvents(ctx context.Context) error {
	eventIDs, err := s.db.ListPendingEventCancellations(ctx)
	if err != nil {
		return fmt.Errorf("list pending event cancellations: %w", err)
	}
	return scheduler.ProcessEach(ctx, "refund event", eventIDs, s.refundCancelledEvent)
}

// refundCancelledEvent lists the orders once, because a cancelled event gets no new ones.
func (s *Service) refundCancelledEvent(ctx context.Context, eventID uuid.UUID) error {
	orderIDs, err := s.db.ListOpenEventOrderIDs(ctx, eventID)
	if err != nil {
		return err
	}
	err = s.changeEachOrder(ctx, orderIDs, func(tx *database.Tx, order lockedOrder) error {
		if order.Status == sqlc.OrderStatusPaid {
			return s.refundPaidOrder(ctx, tx, order, causeEventCancelled)
		}
		return failPendingOrder(ctx, tx, order)
	})
	if err != nil {
		return err
	}
	return s.db.FinishEventCancellation(ctx, eventID)
}
