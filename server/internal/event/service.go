// Package event manages events, their ticket types and their DJ program.
package event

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
