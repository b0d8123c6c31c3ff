// Package auth signs users in by e-mailed code and authenticates their tokens.
package auth

import (
	"nightjar/internal/clock"
	"nightjar/internal/database"
	"nightjar/internal/mail"
	"nightjar/internal/scheduler"
)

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
	return nil
}
