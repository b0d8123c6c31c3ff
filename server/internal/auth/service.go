// Package auth signs users in by e-mailed code and authenticates their tokens.
package auth

import (
	"context"
	"errors"
	"time"

	"nightjar/internal/clock"
	"nightjar/internal/database"
	"nightjar/internal/mail"
	"nightjar/internal/scheduler"
)

const idempotencyKeyRetention = 30 * 24 * time.Hour

// Service implements the operations of this package.
type Service struct {
	db         *database.DB
	clock      clock.Clock
	mailer     mail.Mailer
	signingKey []byte
}

// NewService returns a Service.
func NewService(db *database.DB, clock clock.Clock, mailer mail.Mailer, signingKey []byte) *Service {
	return &Service{db: db, clock: clock, mailer: mailer, signingKey: signingKey}
}

// Jobs returns the periodic work of this package.
func (s *Service) Jobs() []scheduler.Job {
	return []scheduler.Job{{Name: "delete expired rows", Interval: time.Hour, Run: s.deleteExpiredRows}}
}

func (s *Service) deleteExpiredRows(ctx context.Context) error {
	now := s.clock.Now()
	return errors.Join(
		s.db.DeleteExpiredSessions(ctx, now),
		// An expired code is kept for as long as its failed attempts count.
		s.db.DeleteExpiredOTPCodes(ctx, now.Add(-failureWindow)),
		s.db.DeleteExpiredIdempotencyKeys(ctx, now.Add(-idempotencyKeyRetention)),
	)
}
