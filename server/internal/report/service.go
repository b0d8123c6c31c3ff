// Package report sums up a night for the admin.
package report

import (
	"time"

	"nightjar/internal/clock"
	"nightjar/internal/database"
	"nightjar/internal/scheduler"
)

// Service implements the operations of this package.
type Service struct {
	db    *database.DB
	clock clock.Clock
}

// NewService returns a Service.
func NewService(db *database.DB, clock clock.Clock) *Service {
	return &Service{db: db, clock: clock}
}

// Jobs returns the periodic work of this package.
func (s *Service) Jobs() []scheduler.Job {
	return []scheduler.Job{{Name: "record ledger checkpoints", Interval: time.Hour, Run: s.recordCheckpoints}}
}
