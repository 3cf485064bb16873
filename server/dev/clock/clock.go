// Package clock is an adjustable clock for seed data and tests.
package clock

import (
	"sync/atomic"
	"time"
)

// Clock runs at real speed from an adjustable offset. Its zero value is the system clock.
type Clock struct {
	offset atomic.Int64
}

// Now returns the adjusted time.
func (c *Clock) Now() time.Time {
	return time.Now().Add(time.Duration(c.offset.Load()))
}

// SetOffset sets the difference from the system clock.
func (c *Clock) SetOffset(offset time.Duration) {
	c.offset.Store(int64(offset))
}
