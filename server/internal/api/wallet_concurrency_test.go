package api_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"hirfa/dev/testserver"
	"hirfa/internal/domain"
)

// raceRoundCount repeats a race between two ops, so that each of them wins at times.
const raceRoundCount = 20

type outcomeCounts = map[domain.ErrorCode]int

func TestConcurrentAllocationsNeverOverdrawBalance(t *testing.T) {
	t.Parallel()
	server := testserver.StartWithProgram(t)
	member := server.CreateMember(550_00)

	outcomes := testserver.RunConcurrently(20, func(int) domain.ErrorCode {
		return member.TryOp("allocation.create", testserver.NewAllocationPayload(server.Program, 100_00))
	})

	assert.Equal(t, outcomeCounts{testserver.Accepted: 5, domain.ErrorCodeInsufficientBalance: 15}, outcomes)
	assert.Equal(t, 50_00, server.GetBalance(member))
}

func TestConcurrentAllocationsNeverExceedGoal(t *testing.T) {
	t.Parallel()
	server := testserver.StartWithProgram(t)
	members := make([]*testserver.Caller, 20)
	for index := range members {
		members[index] = server.CreateMember(250_00)
	}

	outcomes := testserver.RunConcurrently(len(members), func(index int) domain.ErrorCode {
		return members[index].TryOp("allocation.create", testserver.NewAllocationPayload(server.Program, 250_00))
	})

	assert.Equal(t, outcomeCounts{testserver.Accepted: 4, domain.ErrorCodeGoalReached: 16}, outcomes)
	assert.EqualValues(t, 1000_00, server.GetProgram().FundedMinor)
}

func TestConcurrentReturnsCreditOnce(t *testing.T) {
	t.Parallel()
	server := testserver.StartWithProgram(t)
	member := server.CreateMember(500_00)
	allocation := member.CreateAllocation(server.Program, 200_00)

	outcomes := testserver.RunConcurrently(10, func(int) domain.ErrorCode {
		return member.TryOp("allocation.return", testserver.NewIDPayload(allocation.ID))
	})

	assert.Equal(t, outcomeCounts{testserver.Accepted: 1, domain.ErrorCodeAlreadyReturned: 9}, outcomes)
	assert.Equal(t, 500_00, server.GetBalance(member))
}

func TestDepositDeletionRacingAllocationAcceptsOne(t *testing.T) {
	t.Parallel()
	server := testserver.StartWithProgram(t)
	member := server.CreateUser(domain.RoleMember)

	for range raceRoundCount {
		deposit := member.CreateDeposit(10_00)

		outcomes := testserver.RunConcurrently(2, func(index int) domain.ErrorCode {
			if index == 0 {
				return member.TryOp("deposit.delete", testserver.NewIDPayload(deposit.ID))
			}
			return member.TryOp("allocation.create", testserver.NewAllocationPayload(server.Program, 10_00))
		})

		assert.Equal(t, 1, outcomes[testserver.Accepted])
		assert.Equal(t, 1, outcomes[domain.ErrorCodeDepositInUse]+outcomes[domain.ErrorCodeInsufficientBalance])
		assert.Zero(t, server.GetBalance(member))
	}
}

func TestDepositRejectionRacingAllocationLeavesNoFunding(t *testing.T) {
	t.Parallel()
	server := testserver.StartWithProgram(t)
	member := server.CreateUser(domain.RoleMember)

	for range raceRoundCount {
		rejection := testserver.NewReviewPayload(member.CreateDeposit(10_00).ID, domain.DecisionRejected)

		testserver.RunConcurrently(2, func(index int) domain.ErrorCode {
			if index == 0 {
				return server.Reviewer.TryOp("deposit.review", rejection)
			}
			return member.TryOp("allocation.create", testserver.NewAllocationPayload(server.Program, 10_00))
		})

		assert.Zero(t, server.GetBalance(member))
		assert.Zero(t, server.GetProgram().FundedMinor)
	}
}

func TestCancellationRacingAllocationsReturnsAll(t *testing.T) {
	t.Parallel()
	server := testserver.StartWithProgram(t)
	member := server.CreateMember(500_00)

	outcomes := testserver.RunConcurrently(30, func(index int) domain.ErrorCode {
		if index == 15 {
			return server.Contractor.TryOp("program.cancel", testserver.NewIDPayload(server.Program.ID))
		}
		return member.TryOp("allocation.create", testserver.NewAllocationPayload(server.Program, 10_00))
	})

	assert.Equal(t, 30, outcomes[testserver.Accepted]+outcomes[domain.ErrorCodeProgramNotOpen])
	assert.Equal(t, 500_00, server.GetBalance(member))
}

func TestReturnRacingDisbursementAcceptsOne(t *testing.T) {
	t.Parallel()
	server := testserver.StartWithProgram(t)
	member := server.CreateMember(500_00)

	for range raceRoundCount {
		allocation := member.CreateAllocation(server.Program, 10_00)

		outcomes := testserver.RunConcurrently(2, func(index int) domain.ErrorCode {
			if index == 0 {
				return member.TryOp("allocation.return", testserver.NewIDPayload(allocation.ID))
			}
			return server.Reviewer.TryOp(
				"disbursement.create",
				testserver.NewDisbursementPayload(server.Program, 10_00),
			)
		})

		assert.Equal(t, 1, outcomes[testserver.Accepted])
		assert.Equal(t, 1, outcomes[domain.ErrorCodeFundsDisbursed]+outcomes[domain.ErrorCodeExceedsFunded])
	}
}
