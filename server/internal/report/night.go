package report

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"nightjar/internal/apperror"
	"nightjar/internal/clock"
	"nightjar/internal/database/sqlc"
)

const nightStartHour = 12

// interval includes its start and excludes its end.
type interval struct{ start, end time.Time }

// night is one business night, which is a different interval in each venue's zone.
type night struct {
	date, currentDate time.Time
	venues            []sqlc.Venue
	// location and defaultInterval are the first venue's, and apply to records without a venue.
	location           *time.Location
	defaultInterval    interval
	intervalsByVenueID map[uuid.UUID]interval
	// span covers the interval of every venue.
	span interval
}

// loadNight returns the night that begins on requestedDate, or the one that contains now.
func loadNight(ctx context.Context, queries *sqlc.Queries, requestedDate *string, now time.Time) (night, error) {
	venues, err := queries.ListVenues(ctx)
	if err != nil {
		return night{}, fmt.Errorf("list venues: %w", err)
	}
	locations := make([]*time.Location, len(venues))
	for index, venue := range venues {
		if locations[index], err = clock.LoadLocation(venue.TimeZone); err != nil {
			return night{}, fmt.Errorf("load time zone of venue %s: %w", venue.ID, err)
		}
	}
	n := night{venues: venues, location: time.UTC, intervalsByVenueID: map[uuid.UUID]interval{}}
	if len(venues) > 0 {
		n.location = locations[0]
	}
	n.currentDate = calculateNightDate(now.In(n.location))
	n.date = n.currentDate
	if requestedDate != nil {
		if n.date, err = time.Parse(time.DateOnly, *requestedDate); err != nil {
			return night{}, apperror.NewInvalidField("date", "expected a calendar date as YYYY-MM-DD")
		}
	}
	n.defaultInterval = calculateInterval(n.date, n.location)
	n.span = n.defaultInterval
	for index, venue := range venues {
		n.intervalsByVenueID[venue.ID] = calculateInterval(n.date, locations[index])
		n.span = n.span.extend(n.intervalsByVenueID[venue.ID])
	}
	return n, nil
}

// getInterval returns the interval that applies to a record of the given venue, or of none.
func (n night) getInterval(venueID *uuid.UUID) interval {
	if venueID == nil {
		return n.defaultInterval
	}
	return n.intervalsByVenueID[*venueID]
}

func calculateNightDate(localTime time.Time) time.Time {
	date := time.Date(localTime.Year(), localTime.Month(), localTime.Day(), 0, 0, 0, 0, time.UTC)
	if localTime.Hour() < nightStartHour {
		return date.AddDate(0, 0, -1)
	}
	return date
}

// calculateInterval works on the wall clock, so a night lasts 23 or 25 hours when the clocks change.
func calculateInterval(date time.Time, location *time.Location) interval {
	start := time.Date(date.Year(), date.Month(), date.Day(), nightStartHour, 0, 0, 0, location)
	return interval{start: start.UTC(), end: start.AddDate(0, 0, 1).UTC()}
}

func (i interval) contains(instant time.Time) bool {
	return !instant.Before(i.start) && instant.Before(i.end)
}

func (i interval) extend(other interval) interval {
	if other.start.Before(i.start) {
		i.start = other.start
	}
	if other.end.After(i.end) {
		i.end = other.end
	}
	return i
}
