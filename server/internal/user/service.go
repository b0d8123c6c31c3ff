// Package user manages profiles, roles and account deletion.
package user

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
