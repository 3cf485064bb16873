package domain

import (
	"strings"

	"github.com/google/uuid"
)

// CheckReason rejects a rejection that gives no reason.
func (d Decision) CheckReason(reason string) error {
	if d == DecisionRejected && strings.TrimSpace(reason) == "" {
		return FieldErrorf(ErrorCodeReasonRequired, "reviewNote", "is required when decision is %s", d)
	}
	return nil
}

// GetAuditAction returns the verb under which the decision is audited.
func (d Decision) GetAuditAction() string {
	if d == DecisionApproved {
		return "approve"
	}
	return "reject"
}

// CheckNotSelfReview rejects a reviewer who owns the record under review.
func CheckNotSelfReview(reviewerID, ownerID uuid.UUID) error {
	if reviewerID == ownerID {
		return Errorf(ErrorCodeConflictOfInterest, "reviewer %s owns the record", reviewerID)
	}
	return nil
}
