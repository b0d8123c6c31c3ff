package seed

import (
	"time"

	"nightjar/internal/event"
)

const (
	timeZone = "Europe/Berlin"
	day      = 24 * time.Hour

	closingHour   = 6
	doorsLeadTime = 30 * time.Minute
)

// calendar addresses wall-clock times by the night that they belong to.
type calendar struct {
	now time.Time
	// tonight is a time on the date on which the current or the next club night starts.
	tonight time.Time
}

func newCalendar(now time.Time, location *time.Location) calendar {
	localNow := now.In(location)
	if localNow.Hour() < closingHour {
		return calendar{now: localNow, tonight: localNow.AddDate(0, 0, -1)}
	}
	return calendar{now: localNow, tonight: localNow}
}

// getTime returns a time dayOffset nights from tonight. An hour from 24 lies after midnight.
func (c calendar) getTime(dayOffset, hour, minute int) time.Time {
	year, month, dayOfMonth := c.tonight.Date()
	return time.Date(year, month, dayOfMonth+dayOffset, hour, minute, 0, 0, c.tonight.Location())
}

// getEventStart returns the usual start of an event. Tonight's event starts at the next full hour
// instead when its admission would not be open yet, so that the door can be tried at any time.
func (c calendar) getEventStart(dayOffset, hour, minute int) time.Time {
	usualStart := c.getTime(dayOffset, hour, minute)
	if dayOffset == 0 && c.now.Before(usualStart.Add(-doorsLeadTime-event.AdmissionLeadTime)) {
		return c.now.Truncate(time.Hour).Add(time.Hour)
	}
	return usualStart
}

// getEventEnd follows the wall clock, so a night with a clock change still closes at the usual hour.
func getEventEnd(startsAt time.Time, duration time.Duration) time.Time {
	year, month, dayOfMonth := startsAt.Date()
	return time.Date(year, month, dayOfMonth, startsAt.Hour(), startsAt.Minute()+int(duration.Minutes()), 0, 0, startsAt.Location())
}
