package fake

import (
	"sync/atomic"
	"time"
)

// Clock stands still until it is set or advanced.
type Clock struct {
	unixMicroseconds atomic.Int64
}

// Now returns the time that was set.
func (c *Clock) Now() time.Time {
	return time.UnixMicro(c.unixMicroseconds.Load()).UTC()
}

// Set moves the clock to instant.
func (c *Clock) Set(instant time.Time) {
	c.unixMicroseconds.Store(instant.UnixMicro())
}

// Advance moves the clock forward by duration.
func (c *Clock) Advance(duration time.Duration) {
	c.unixMicroseconds.Add(duration.Microseconds())
}
