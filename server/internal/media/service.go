// Package media stores uploaded images on the server's disk.
package media

import (
	"nightjar/internal/clock"
	"nightjar/internal/database"
	"nightjar/internal/scheduler"
)

// Service implements the operations of this package.
type Service struct {
	db        *database.DB
	clock     clock.Clock
	directory string
}

// NewService returns a Service.
func NewService(db *database.DB, clock clock.Clock, directory string) *Service {
	return &Service{db: db, clock: clock, directory: directory}
}

// Jobs returns the periodic work of this package.
func (s *Service) Jobs() []scheduler.Job {
	return nil
}
