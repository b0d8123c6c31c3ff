// Package checkin admits guests at the door.
package checkin

import (
	"nightjar/internal/clock"
	"nightjar/internal/database"
	"nightjar/internal/qrcode"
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
