// Package order sells tickets, deposits and top-ups, and refunds them.
package order

import (
	"nightjar/internal/clock"
	"nightjar/internal/database"
	"nightjar/internal/payment"
	"nightjar/internal/scheduler"
)

// Service implements the operations of this package.
type Service struct {
	db        *database.DB
	clock     clock.Clock
	providers payment.Providers
}

// NewService returns a Service.
func NewService(db *database.DB, clock clock.Clock, providers payment.Providers) *Service {
	return &Service{db: db, clock: clock, providers: providers}
}

// Jobs returns the periodic work of this package.
func (s *Service) Jobs() []scheduler.Job {
	return nil
}
