package domain

import (
	"cmp"
	"time"
)

// Validate applies the rules for a new disbursement to program.
func (p DisbursementCreatePayload) Validate(program Program, now time.Time) error {
	if err := cmp.Or(
		CheckCurrency(p.Currency, program.Currency),
		CheckMinimumAmount(p.AmountMinor, 1),
		CheckDateNotInFuture(p.Date, now),
	); err != nil {
		return err
	}
	if undisbursedMinor := program.FundedMinor - program.DisbursedMinor; p.AmountMinor > undisbursedMinor {
		return FieldErrorf(ErrorCodeExceedsFunded, "amountMinor",
			"%d exceeds undisbursed funding %d", p.AmountMinor, undisbursedMinor)
	}
	return nil
}

// Reverse cancels a mistaken disbursement and keeps its record.
func (d *Disbursement) Reverse(reversalNote string, now time.Time) error {
	if d.Status == DisbursementStatusReversed {
		return Errorf(ErrorCodeAlreadyReversed, "disbursement %s is already reversed", d.ID)
	}
	d.Status = DisbursementStatusReversed
	d.ReversalNote = reversalNote
	d.ReversedAt = &now
	return nil
}
