package domain

import (
	"cmp"
	"time"

	"github.com/google/uuid"
)

const reapplicationDelay = 30 * 24 * time.Hour

// Validate checks the contact number, if there is one. It may belong to any country, since a
// displaced applicant often keeps a foreign number.
func (p ApplicationSubmitPayload) Validate() error {
	if p.PhoneE164 == "" {
		return nil
	}
	_, err := parseCallingCode(p.PhoneE164)
	return err
}

// CheckReapplication rejects a new application by the owner of this earlier one.
func (a Application) CheckReapplication(now time.Time) error {
	switch {
	case a.Status == ApplicationStatusApproved:
		return Errorf(ErrorCodeAlreadyEligible, "application %s is approved", a.ID)
	case a.Status != ApplicationStatusRejected:
		return Errorf(ErrorCodeApplicationOpen, "application %s has status %s", a.ID, a.Status)
	case now.Before(*a.ReapplyAt):
		return Errorf(ErrorCodeReapplyTooEarly, "reapplyAt %s is in the future", a.ReapplyAt.Format(time.RFC3339))
	}
	return nil
}

// Claim marks an open application as under review. Any reviewer may still decide it.
func (a *Application) Claim() error {
	if err := a.checkUndecided(); err != nil {
		return err
	}
	a.Status = ApplicationStatusUnderReview
	return nil
}

// ApplyReview decides an open application.
func (a *Application) ApplyReview(review ApplicationReviewPayload, reviewerID uuid.UUID, now time.Time) error {
	if err := cmp.Or(
		CheckNotSelfReview(reviewerID, a.UserID),
		a.checkUndecided(),
		review.Decision.CheckReason(cmp.Or(string(review.RejectionReason), review.ReviewNote)),
	); err != nil {
		return err
	}
	a.Status = ApplicationStatusApproved
	if review.Decision == DecisionRejected {
		a.Status = ApplicationStatusRejected
		a.RejectionReason = review.RejectionReason
		a.ReapplyAt = new(now.Add(reapplicationDelay))
	}
	a.ReviewNote = review.ReviewNote
	a.DecidedAt = &now
	return nil
}

func (a Application) checkUndecided() error {
	if a.Status == ApplicationStatusApproved || a.Status == ApplicationStatusRejected {
		return Errorf(ErrorCodeAlreadyDecided, "application %s has status %s", a.ID, a.Status)
	}
	return nil
}
