package api_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"hirfa/dev/testserver"
	"hirfa/internal/domain"
)

func TestConcurrentSubmissionsCreateOneApplication(t *testing.T) {
	t.Parallel()
	applicant := testserver.Start(t).CreateUser(domain.RoleBeneficiary)

	outcomes := testserver.RunConcurrently(10, func(int) domain.ErrorCode {
		return applicant.TryOp("application.submit", testserver.NewApplicationPayload())
	})

	assert.Equal(t, outcomeCounts{testserver.Accepted: 1, domain.ErrorCodeApplicationOpen: 9}, outcomes)
}

func TestRejectedApplicantReappliesFromDay30(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	applicant, reviewer := server.CreateUser(domain.RoleBeneficiary), server.CreateUser(domain.RoleReviewer)
	payload := testserver.NewApplicationPayload()
	id := applicant.RequireOp("application.submit", payload)
	reviewer.RequireOp("application.review", testserver.NewReviewPayload(id, domain.DecisionRejected))

	server.Clock.SetOffset(29 * 24 * time.Hour)
	assert.Equal(t, domain.ErrorCodeReapplyTooEarly, applicant.TryOp("application.submit", payload))

	server.Clock.SetOffset(30 * 24 * time.Hour)
	assert.Equal(t, testserver.Accepted, applicant.TryOp("application.submit", payload))
}

func TestConcurrentReviewsDecideApplicationOnce(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	id := server.CreateUser(domain.RoleBeneficiary).RequireOp("application.submit", testserver.NewApplicationPayload())
	reviewers := []*testserver.Caller{server.CreateUser(domain.RoleReviewer), server.CreateUser(domain.RoleReviewer)}
	decisions := []domain.Decision{domain.DecisionApproved, domain.DecisionRejected}

	outcomes := testserver.RunConcurrently(2, func(index int) domain.ErrorCode {
		return reviewers[index].TryOp("application.review", testserver.NewReviewPayload(id, decisions[index]))
	})

	assert.Equal(t, outcomeCounts{testserver.Accepted: 1, domain.ErrorCodeAlreadyDecided: 1}, outcomes)
}
