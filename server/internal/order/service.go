// Package order sells tickets, deposits and top-ups, and refunds them.
package order

import (
	"maps"
	"slices"
	"time"

	"nightjar/api"
	"nightjar/internal/clock"
	"nightjar/internal/database"
	"nightjar/internal/payment"
	"nightjar/internal/scheduler"
)

// Service implements the operations of this package.
type Service struct {
	db        *database.DB
	clock     clock.Clock
	providers payment.Providers
}

// NewService returns a Service.
func NewService(db *database.DB, clock clock.Clock, providers payment.Providers) *Service {
	return &Service{db: db, clock: clock, providers: providers}
}

// Jobs returns the periodic work of this package.
func (s *Service) Jobs() []scheduler.Job {
	return []scheduler.Job{
		{Name: "release expired reservations", Interval: 2 * time.Second, Run: s.ReleaseExpiredReservations},
		{Name: "refund cancelled events", Interval: 2 * time.Second, Run: s.RefundCancelledEvents},
		{Name: "settle store purchases", Interval: 2 * time.Second, Run: s.SettlePurchases},
		{Name: "notify waiting lists", Interval: 5 * time.Second, Run: s.NotifyWaitlists},
		{Name: "delete ended waiting lists", Interval: time.Hour, Run: s.deleteEndedWaitlists},
	}
}

// ListCardProviders returns the names of the configured providers.
func (s *Service) ListCardProviders() []api.CardProvider {
	return database.MapRows(slices.Sorted(maps.Keys(s.providers)), func(name payment.ProviderName) api.CardProvider {
		return api.CardProvider(name)
	})
}
