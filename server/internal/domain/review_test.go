package domain_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"hirfa/internal/domain"
)

func TestContractorReview(t *testing.T) {
	type review = domain.ContractorReviewPayload
	for _, testCase := range []struct {
		status   domain.ContractorStatus
		review   review
		expected domain.ErrorCode
	}{
		{"pending", review{Decision: "approved"}, ""},
		{"pending", review{Decision: "rejected", ReviewNote: "No"}, ""},
		{"pending", review{Decision: "rejected"}, "reason_required"},
		{"approved", review{Decision: "approved"}, "already_decided"},
		{"approved", review{Decision: "rejected", ReviewNote: "No"}, ""},
		{"approved", review{Decision: "rejected", ReviewNote: "No", ExpectedStatus: "pending"}, "already_decided"},
		{"rejected", review{Decision: "approved"}, "already_decided"},
	} {
		contractor := domain.Contractor{Status: testCase.status}

		err := contractor.ApplyReview(testCase.review, uuid.New(), time.Now())

		assert.Equal(t, testCase.expected, domain.GetErrorCode(err), "%+v", testCase)
	}
}

func TestApplicationReview(t *testing.T) {
	type review = domain.ApplicationReviewPayload
	for _, testCase := range []struct {
		status   domain.ApplicationStatus
		review   review
		expected domain.ErrorCode
	}{
		{"submitted", review{Decision: "approved"}, ""},
		{"under_review", review{Decision: "rejected", ReviewNote: "No"}, ""},
		{"under_review", review{Decision: "rejected", RejectionReason: "unreachable"}, ""},
		{"under_review", review{Decision: "rejected"}, "reason_required"},
		{"approved", review{Decision: "rejected", ReviewNote: "No"}, "already_decided"},
		{"rejected", review{Decision: "approved"}, "already_decided"},
	} {
		application := domain.Application{Status: testCase.status}

		err := application.ApplyReview(testCase.review, uuid.New(), time.Now())

		assert.Equal(t, testCase.expected, domain.GetErrorCode(err), "%+v", testCase)
	}
}

func TestClaimNeverReopensDecidedApplication(t *testing.T) {
	for status, expected := range map[domain.ApplicationStatus]domain.ErrorCode{
		"submitted": "", "under_review": "", "approved": "already_decided", "rejected": "already_decided",
	} {
		application := domain.Application{Status: status}

		assert.Equal(t, expected, domain.GetErrorCode(application.Claim()), status)
	}
}
