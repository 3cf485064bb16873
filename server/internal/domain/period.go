package domain

import (
	"cmp"

	"cloud.google.com/go/civil"
)

var (
	minDate = civil.Date{Year: 1, Month: 1, Day: 1}
	maxDate = civil.Date{Year: 9999, Month: 12, Day: 31}
)

// Period is an inclusive range of calendar dates.
type Period struct {
	From, To civil.Date
}

// NewPeriod returns the period of a report. A zero date leaves that end unbounded.
func NewPeriod(from, to civil.Date) (Period, error) {
	period := Period{From: cmp.Or(from, minDate), To: cmp.Or(to, maxDate)}
	if period.To.Before(period.From) {
		return Period{}, FieldErrorf(ErrorCodeInvalidDateRange, "to", "%s is before from %s", to, from)
	}
	return period, nil
}
