package api_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"hirfa/dev/testserver"
	"hirfa/internal/domain"
)

func syncReturnedAllocationIDs(member *testserver.Caller) (ids []uuid.UUID) {
	for _, allocation := range member.SyncNextPage().Records.Allocations {
		if allocation.Status == domain.AllocationStatusReturned {
			ids = append(ids, allocation.ID)
		}
	}
	return ids
}

func TestDepositReviewSetsBalance(t *testing.T) {
	t.Parallel()
	server := testserver.StartWithProgram(t)

	for expectedBalance, review := range map[int]domain.DepositReviewPayload{
		500_00:  {Decision: domain.DecisionApproved},
		50_00:   {Decision: domain.DecisionApproved, AmountMinor: 50_00},
		5000_00: {Decision: domain.DecisionApproved, AmountMinor: 5000_00},
		0:       {Decision: domain.DecisionRejected, ReviewNote: "No transfer."},
	} {
		member := server.CreateUser(domain.RoleMember)
		review.ID = member.CreateDeposit(500_00).ID

		server.Reviewer.RequireOp("deposit.review", review)

		assert.Equal(t, expectedBalance, server.GetBalance(member))
	}
}

func TestAmountCorrectionReturnsNewestAllocations(t *testing.T) {
	t.Parallel()
	server := testserver.StartWithProgram(t)
	member := server.CreateUser(domain.RoleMember)
	deposit := member.CreateDeposit(500_00)
	member.CreateAllocation(server.Program, 200_00)
	second := member.CreateAllocation(server.Program, 150_00)
	third := member.CreateAllocation(server.Program, 100_00)

	server.Reviewer.RequireOp("deposit.review",
		domain.DepositReviewPayload{ID: deposit.ID, Decision: domain.DecisionApproved, AmountMinor: 300_00})

	assert.ElementsMatch(t, []uuid.UUID{second.ID, third.ID}, syncReturnedAllocationIDs(member))
	assert.Equal(t, 100_00, server.GetBalance(member))
}

func TestDepositRejectionDefundsRunningProgram(t *testing.T) {
	t.Parallel()
	server := testserver.StartWithProgram(t)
	member := server.CreateUser(domain.RoleMember)
	deposit := member.CreateDeposit(1000_00)
	member.CreateAllocation(server.Program, 1000_00)
	server.Contractor.RequireOp("program.start", testserver.NewIDPayload(server.Program.ID))
	member.SyncNextPage()

	server.Reviewer.RequireOp("deposit.review", testserver.NewReviewPayload(deposit.ID, domain.DecisionRejected))

	assert.Zero(t, server.GetProgram().FundedMinor)
	assert.ElementsMatch(t, []string{"deposit.reject", "allocation.return"}, syncAuditActions(member))
}

func TestDepositRejectionSkipsDisbursedAllocation(t *testing.T) {
	t.Parallel()
	server := testserver.StartWithProgram(t)
	member := server.CreateMember(100_00)
	deposit := member.CreateDeposit(100_00)
	older := member.CreateAllocation(server.Contractor.PublishProgram(testserver.NewProgramPayload()), 100_00)
	member.CreateAllocation(server.Program, 100_00)
	server.Reviewer.RequireOp("disbursement.create", testserver.NewDisbursementPayload(server.Program, 1))

	server.Reviewer.RequireOp("deposit.review", testserver.NewReviewPayload(deposit.ID, domain.DecisionRejected))

	assert.Equal(t, []uuid.UUID{older.ID}, syncReturnedAllocationIDs(member))
}

func TestConcurrentRejectionsDebitOnce(t *testing.T) {
	t.Parallel()
	server := testserver.StartWithProgram(t)
	member := server.CreateMember(500_00)
	rejection := testserver.NewReviewPayload(member.CreateDeposit(100_00).ID, domain.DecisionRejected)

	outcomes := testserver.RunConcurrently(5, func(int) domain.ErrorCode {
		return server.Reviewer.TryOp("deposit.review", rejection)
	})

	assert.Equal(t, outcomeCounts{testserver.Accepted: 1, domain.ErrorCodeAlreadyDecided: 4}, outcomes)
	assert.Equal(t, 500_00, server.GetBalance(member))
}

func TestReviewedDepositCannotBeDeleted(t *testing.T) {
	t.Parallel()
	server := testserver.StartWithProgram(t)
	member := server.CreateMember(500_00)

	for _, decision := range []domain.Decision{domain.DecisionApproved, domain.DecisionRejected} {
		deposit := member.CreateDeposit(100_00)
		server.Reviewer.RequireOp("deposit.review", testserver.NewReviewPayload(deposit.ID, decision))

		code := member.TryOp("deposit.delete", testserver.NewIDPayload(deposit.ID))

		assert.Equal(t, domain.ErrorCodeDepositReviewed, code, decision)
	}
}
