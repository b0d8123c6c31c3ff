package main

import (
	"sync/atomic"
	"time"

	"nightjar/internal/clock"
)

// offsetClock runs with the system clock, ahead of it by the sum of all advances.
type offsetClock struct {
	offsetNanoseconds atomic.Int64
}

func (c *offsetClock) Now() time.Time {
	return clock.System{}.Now().Add(time.Duration(c.offsetNanoseconds.Load()))
}

func (c *offsetClock) Advance(duration time.Duration) {
	c.offsetNanoseconds.Add(int64(duration))
}
