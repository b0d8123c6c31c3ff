// Package notification keeps each user's inbox and delivers the e-mail outbox.
package notification

import (
	"time"

	"nightjar/internal/clock"
	"nightjar/internal/database"
	"nightjar/internal/mail"
	"nightjar/internal/scheduler"
)

// Service implements the operations of this package.
type Service struct {
	db     *database.DB
	clock  clock.Clock
	mailer mail.Mailer
}

// NewService returns a Service.
func NewService(db *database.DB, clock clock.Clock, mailer mail.Mailer) *Service {
	return &Service{db: db, clock: clock, mailer: mailer}
}

// Jobs returns the periodic work of this package.
func (s *Service) Jobs() []scheduler.Job {
	return []scheduler.Job{
		{Name: "record event reminders", Interval: time.Minute, Run: s.RecordReminders},
		{Name: "deliver e-mail outbox", Interval: 5 * time.Second, Run: s.DeliverOutbox},
	}
}
