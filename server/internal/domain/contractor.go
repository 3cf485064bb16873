package domain

import (
	"cmp"
	"time"

	"github.com/google/uuid"
)

// GetDetails returns the properties that an update shares with a registration.
func (p ContractorUpdatePayload) GetDetails() ContractorRegisterPayload {
	return ContractorRegisterPayload{
		OrgName:     p.OrgName,
		Trades:      p.Trades,
		City:        p.City,
		Country:     p.Country,
		PhoneE164:   p.PhoneE164,
		Description: p.Description,
	}
}

// SetDetails applies the registration form. A new or rejected registration enters the queue.
func (c *Contractor) SetDetails(details ContractorRegisterPayload, now time.Time) error {
	if err := CheckPhoneNumber(details.PhoneE164, details.Country); err != nil {
		return err
	}
	c.OrgName = details.OrgName
	c.Trades = details.Trades
	c.City = details.City
	c.Country = details.Country
	c.PhoneE164 = details.PhoneE164
	c.Description = details.Description
	if c.Status == "" || c.Status == ContractorStatusRejected {
		c.Status = ContractorStatusPending
		c.ReviewNote = ""
		c.SubmittedAt = now
		c.DecidedAt = nil
	}
	return nil
}

// ApplyReview decides a pending registration, or rejects an approved one.
func (c *Contractor) ApplyReview(review ContractorReviewPayload, reviewerID uuid.UUID, now time.Time) error {
	if err := cmp.Or(
		CheckNotSelfReview(reviewerID, c.UserID),
		c.checkDecidable(review),
		review.Decision.CheckReason(review.ReviewNote),
	); err != nil {
		return err
	}
	c.Status = ContractorStatusApproved
	if review.Decision == DecisionRejected {
		c.Status = ContractorStatusRejected
	}
	c.ReviewNote = review.ReviewNote
	c.DecidedAt = &now
	return nil
}

func (c Contractor) checkDecidable(review ContractorReviewPayload) error {
	isStale := review.ExpectedStatus != "" && review.ExpectedStatus != c.Status
	isRevocation := c.Status == ContractorStatusApproved && review.Decision == DecisionRejected
	if isStale || (c.Status != ContractorStatusPending && !isRevocation) {
		return Errorf(ErrorCodeAlreadyDecided, "contractor %s has status %s", c.ID, c.Status)
	}
	return nil
}

// CheckApproved rejects a contractor that is pending or rejected.
func (c Contractor) CheckApproved() error {
	if c.Status != ContractorStatusApproved {
		return Errorf(ErrorCodeContractorNotApproved, "contractor %s has status %s", c.ID, c.Status)
	}
	return nil
}
