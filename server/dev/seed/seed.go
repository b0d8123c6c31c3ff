// Package seed fills an empty development database with a club in full operation.
package seed

import (
	"context"
	"fmt"
	"math/rand/v2"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"nightjar/api"
	"nightjar/internal/app"
	"nightjar/internal/clock"
	"nightjar/internal/httpapi"
	"nightjar/internal/wallet"
)

// seeder creates content through the services. They only act at the current time, so past orders,
// admissions and payments are queued as history and written by writeHistory.
type seeder struct {
	instance     *app.App
	services     httpapi.Services
	pool         *pgxpool.Pool
	devDirectory string
	now          time.Time
	calendar     calendar
	random       *rand.Rand

	logins          logins
	guestIDs        []uuid.UUID
	imageIDsByName  map[string]*uuid.UUID
	venueIDsByName  map[string]uuid.UUID
	vipAreasByName  map[string]vipArea
	djIDsByName     map[string]uuid.UUID
	eventsByKey     map[string]seededEvent
	historyBatch    pgx.Batch
	historyEntries  []wallet.Entry
	issuedCountByID map[uuid.UUID]int
}

type seededEvent struct {
	api.EventSummary
	ticketTypesByName map[string]api.AdminTicketType
}

// SeedClub seeds the club around the current time. devDirectory holds test-logins.json and artwork/.
//
//nolint:revive // Seed is the verb of the name, not a repetition of the package.
func SeedClub(ctx context.Context, instance *app.App, pool *pgxpool.Pool, devDirectory string) error {
	return SeedClubAt(ctx, instance, pool, devDirectory, clock.System{}.Now())
}

// SeedClubAt is SeedClub for an instance whose clock shows now.
//
//nolint:revive // See SeedClub.
func SeedClubAt(ctx context.Context, instance *app.App, pool *pgxpool.Pool, devDirectory string, now time.Time) error {
	location, err := clock.LoadLocation(timeZone)
	if err != nil {
		return fmt.Errorf("load zone %s: %w", timeZone, err)
	}
	s := &seeder{
		instance:        instance,
		services:        instance.Services,
		pool:            pool,
		devDirectory:    devDirectory,
		now:             now,
		calendar:        newCalendar(now, location),
		random:          rand.New(rand.NewPCG(1, 2)), //nolint:gosec // A fixed seed makes every run produce the same club.
		imageIDsByName:  map[string]*uuid.UUID{},
		venueIDsByName:  map[string]uuid.UUID{},
		vipAreasByName:  map[string]vipArea{},
		djIDsByName:     map[string]uuid.UUID{},
		eventsByKey:     map[string]seededEvent{},
		issuedCountByID: map[uuid.UUID]int{},
	}
	steps := []func(context.Context) error{
		s.queueUsers, s.uploadArtwork, s.createVenues, s.createDJs, s.createEvents, s.createPosts, s.createFAQ,
		s.createRewards, s.createRound,
	}
	for _, runStep := range steps {
		if err := runStep(ctx); err != nil {
			return err
		}
	}
	s.queueVIPAreas()
	s.queueLoginHistory()
	s.queueGuestTickets()
	s.queueLastNightBookings()
	s.queueLastNightBarSales()
	return s.writeHistory(ctx)
}
