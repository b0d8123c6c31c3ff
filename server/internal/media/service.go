// Package media stores uploaded images on the server's disk.
package media

import (
	"time"

	"golang.org/x/sync/semaphore"

	"nightjar/internal/clock"
	"nightjar/internal/database"
	"nightjar/internal/scheduler"
)

// maximumConcurrentDecodes bounds memory: the largest accepted image decodes to hundreds of megabytes.
const maximumConcurrentDecodes = 2

// Service implements the operations of this package.
type Service struct {
	db            *database.DB
	clock         clock.Clock
	directory     string
	decodeLimiter *semaphore.Weighted
}

// NewService returns a Service.
func NewService(db *database.DB, clock clock.Clock, directory string) *Service {
	return &Service{db: db, clock: clock, directory: directory, decodeLimiter: semaphore.NewWeighted(maximumConcurrentDecodes)}
}

// Jobs returns the periodic work of this package.
func (s *Service) Jobs() []scheduler.Job {
	return []scheduler.Job{{Name: "delete unused images", Interval: time.Hour, Run: s.deleteUnusedImages}}
}
