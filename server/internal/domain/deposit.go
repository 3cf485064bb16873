package domain

import (
	"cmp"
	"time"
)

// Validate applies the rules for a new deposit.
func (p DepositCreatePayload) Validate(now time.Time) error {
	return cmp.Or(
		CheckMinimumAmount(p.AmountMinor, 1),
		CheckMaximumAmount(p.AmountMinor, p.Currency),
		CheckDateNotInFuture(p.Date, now),
	)
}
