// Package clock provides the current time to every rule that depends on it.
package clock

import (
	"sync"
	"time"
)

// Clock is the only source of the current time. SQL takes it as a parameter and never calls now().
type Clock interface {
	Now() time.Time
}

// System reads the operating system's clock.
type System struct{}

// Now returns the time in UTC at PostgreSQL's precision, so a stored time reads back unchanged.
func (System) Now() time.Time {
	return time.Now().UTC().Truncate(time.Microsecond)
}

// locationsByName caches zones, because time.LoadLocation parses the zone data on every call.
var locationsByName sync.Map

// LoadLocation returns the IANA zone with the given name.
func LoadLocation(name string) (*time.Location, error) {
	cachedValue, _ := locationsByName.Load(name)
	if location, isCached := cachedValue.(*time.Location); isCached {
		return location, nil
	}
	location, err := time.LoadLocation(name)
	if err != nil {
		return nil, err
	}
	locationsByName.Store(name, location)
	return location, nil
}
