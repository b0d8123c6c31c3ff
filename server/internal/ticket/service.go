// Package ticket lists, signs and transfers the tickets that guests hold.
package ticket

import (
	"time"

	"nightjar/internal/clock"
	"nightjar/internal/database"
	"nightjar/internal/qrcode"
	"nightjar/internal/scheduler"
)

// Service implements the operations of this package.
type Service struct {
	db     *database.DB
	clock  clock.Clock
	signer *qrcode.Signer
}

// NewService returns a Service.
func NewService(db *database.DB, clock clock.Clock, signer *qrcode.Signer) *Service {
	return &Service{db: db, clock: clock, signer: signer}
}

// Jobs returns the periodic work of this package.
func (s *Service) Jobs() []scheduler.Job {
	return []scheduler.Job{
		{Name: "expire ticket transfers", Interval: time.Minute, Run: s.ExpireTransfers},
		{Name: "delete old transfer offers", Interval: time.Hour, Run: s.DeleteOldOffers},
	}
}
