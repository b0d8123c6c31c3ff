// Package report sums up a night for the admin.
package report

import (
	"nightjar/internal/clock"
	"nightjar/internal/database"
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
