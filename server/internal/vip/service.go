// Package vip manages VIP areas and bookings.
package vip

import (
	"time"

	"nightjar/internal/clock"
	"nightjar/internal/database"
	"nightjar/internal/order"
	"nightjar/internal/qrcode"
	"nightjar/internal/scheduler"
)

// Service implements the operations of this package.
type Service struct {
	db     *database.DB
	clock  clock.Clock
	signer *qrcode.Signer
	orders *order.Service
}

// NewService returns a Service.
func NewService(db *database.DB, clock clock.Clock, signer *qrcode.Signer, orders *order.Service) *Service {
	return &Service{db: db, clock: clock, signer: signer, orders: orders}
}

// Jobs returns the periodic work of this package.
func (s *Service) Jobs() []scheduler.Job {
	return []scheduler.Job{{Name: "decline unanswered VIP requests", Interval: 30 * time.Second, Run: s.declineUnansweredRequests}}
}
