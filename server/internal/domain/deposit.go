package domain

import (
	"cmp"
	"time"

	"github.com/google/uuid"
)

// Validate applies the rules for a new deposit.
func (p DepositCreatePayload) Validate(now time.Time) error {
	return cmp.Or(
		CheckMinimumAmount(p.AmountMinor, 1),
		CheckMaximumAmount(p.AmountMinor, p.Currency),
		CheckDateNotInFuture(p.Date, now),
	)
}

// GetCreditedMinor returns the deposit's share of its owner's balance.
func (d Deposit) GetCreditedMinor() int64 {
	if d.Status == DepositStatusRejected {
		return 0
	}
	return d.AmountMinor
}

// ApplyReview decides a recorded deposit. Only an approval corrects the amount.
func (d *Deposit) ApplyReview(review DepositReviewPayload, reviewerID uuid.UUID, now time.Time) error {
	if err := cmp.Or(
		CheckNotSelfReview(reviewerID, d.UserID),
		d.checkUndecided(),
		review.Decision.CheckReason(review.ReviewNote),
		CheckMaximumAmount(review.AmountMinor, d.Currency),
	); err != nil {
		return err
	}
	d.Status = DepositStatusRejected
	if review.Decision == DecisionApproved {
		d.Status = DepositStatusReceived
		d.AmountMinor = cmp.Or(review.AmountMinor, d.AmountMinor)
	}
	d.ReviewNote = review.ReviewNote
	d.ReviewedAt = &now
	return nil
}

func (d Deposit) checkUndecided() error {
	if d.Status != DepositStatusRecorded {
		return Errorf(ErrorCodeAlreadyDecided, "deposit %s has status %s", d.ID, d.Status)
	}
	return nil
}
