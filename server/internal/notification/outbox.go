package notification

import (
	"context"
	"errors"
	"fmt"
	"time"

	"golang.org/x/sync/errgroup"

	"nightjar/internal/database"
	"nightjar/internal/database/sqlc"
	"nightjar/internal/mail"
)

const (
	outboxWorkerCount = 4
	// outboxLease hides a claimed e-mail from other workers. If its instance stops, the e-mail is
	// due again afterwards, so delivery is at least once.
	outboxLease = 2 * time.Minute

	firstRetryDelay   = time.Minute
	maximumRetryDelay = time.Hour
	// maximumSendAttempts spans about a day. The inbox keeps the notification either way.
	maximumSendAttempts = 30
)

// DeliverOutbox sends every e-mail that is due, and returns the first failure.
func (s *Service) DeliverOutbox(ctx context.Context) error {
	dueAt := s.clock.Now()
	var workers errgroup.Group
	for range outboxWorkerCount {
		workers.Go(func() error { return s.drainOutbox(ctx, dueAt) })
	}
	return workers.Wait()
}

func (s *Service) drainOutbox(ctx context.Context, dueAt time.Time) (firstErr error) {
	for {
		email, err := s.db.ClaimOutboxEmail(ctx, sqlc.ClaimOutboxEmailParams{DueAt: dueAt, LeaseEndsAt: s.clock.Now().Add(outboxLease)})
		if database.IsNoRows(err) {
			return firstErr
		}
		if err != nil {
			return errors.Join(firstErr, fmt.Errorf("claim outbox e-mail: %w", err))
		}
		if err := s.deliverEmail(ctx, email); firstErr == nil {
			firstErr = err
		}
	}
}

func (s *Service) deliverEmail(ctx context.Context, email sqlc.EmailOutbox) error {
	sendErr := s.mailer.Send(ctx, mail.Message{Recipient: email.Recipient, Subject: email.Subject, Body: email.Body})
	// A shutdown must not keep the outcome from being recorded.
	ctx = context.WithoutCancel(ctx)
	if sendErr == nil {
		return s.db.DeleteOutboxEmail(ctx, email.ID)
	}
	sendErr = fmt.Errorf("send e-mail %s, attempt %d of %d: %w", email.ID, email.AttemptCount, maximumSendAttempts, sendErr)
	if email.AttemptCount >= maximumSendAttempts {
		return errors.Join(sendErr, s.db.DeleteOutboxEmail(ctx, email.ID))
	}
	return errors.Join(sendErr, s.db.RescheduleOutboxEmail(ctx, sqlc.RescheduleOutboxEmailParams{
		ID: email.ID, NextAttemptAt: s.clock.Now().Add(calculateRetryDelay(email.AttemptCount)),
	}))
}

// calculateRetryDelay doubles the delay with each failed attempt, up to maximumRetryDelay.
func calculateRetryDelay(attemptCount int) time.Duration {
	delay := firstRetryDelay
	for range attemptCount - 1 {
		delay = min(2*delay, maximumRetryDelay)
	}
	return delay
}
