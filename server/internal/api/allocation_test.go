package api_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"hirfa/dev/testserver"
	"hirfa/internal/domain"
)

func TestAllocationMovesBalanceToProgram(t *testing.T) {
	t.Parallel()
	server := testserver.StartWithProgram(t)
	member := server.CreateMember(500_00)

	member.CreateAllocation(server.Program, 200_00)

	assert.Equal(t, 300_00, server.GetBalance(member))
	assert.EqualValues(t, 200_00, server.GetProgram().FundedMinor)
}

func TestAllocationReportsFirstViolatedRule(t *testing.T) {
	t.Parallel()
	server := testserver.StartWithProgram(t)
	member := server.CreateMember(3000_00)
	running := server.Contractor.PublishProgram(testserver.NewProgramPayload())
	server.Contractor.RequireOp("program.start", testserver.NewIDPayload(running.ID))
	funded := server.Contractor.PublishProgram(testserver.NewProgramPayload())
	member.CreateAllocation(funded, 1000_00)

	for expected, payload := range map[domain.ErrorCode]domain.AllocationCreatePayload{
		domain.ErrorCodeAmountTooSmall:       {ProgramID: server.Program.ID, AmountMinor: -1, Currency: "USD"},
		domain.ErrorCodeProgramNotOpen:       {ProgramID: running.ID, AmountMinor: 2000_01, Currency: "EUR"},
		domain.ErrorCodeCurrencyMismatch:     {ProgramID: funded.ID, AmountMinor: 2000_01, Currency: "EUR"},
		domain.ErrorCodeInsufficientBalance:  {ProgramID: funded.ID, AmountMinor: 2000_01, Currency: "USD"},
		domain.ErrorCodeGoalReached:          {ProgramID: funded.ID, AmountMinor: 1, Currency: "USD"},
		domain.ErrorCodeExceedsRemainingGoal: {ProgramID: server.Program.ID, AmountMinor: 1000_01, Currency: "USD"},
	} {
		assert.Equal(t, expected, member.TryOp("allocation.create", payload))
	}
	assert.Equal(t, 2000_00, server.GetBalance(member))
}

func TestAllocationIgnoresBalanceInOtherCurrency(t *testing.T) {
	t.Parallel()
	server := testserver.StartWithProgram(t)
	member := server.CreateUser(domain.RoleMember)
	deposit := testserver.NewDepositPayload(500_00)
	deposit.Currency = "EUR"
	member.RequireOp("deposit.create", deposit)

	code := member.TryOp("allocation.create", testserver.NewAllocationPayload(server.Program, 1))

	assert.Equal(t, domain.ErrorCodeInsufficientBalance, code)
}

func TestAllocationReturnRestoresBalance(t *testing.T) {
	t.Parallel()
	server := testserver.StartWithProgram(t)
	member := server.CreateMember(500_00)
	allocation := member.CreateAllocation(server.Program, 200_00)

	allocation = testserver.ExecuteOp[domain.Allocation](
		member,
		"allocation.return",
		testserver.NewIDPayload(allocation.ID),
	)

	assert.Equal(t, domain.AllocationStatusReturned, allocation.Status)
	assert.Equal(t, 500_00, server.GetBalance(member))
	assert.Zero(t, server.GetProgram().FundedMinor)
}

func TestAllocationReturnNeedsOpenProgram(t *testing.T) {
	t.Parallel()
	server := testserver.StartWithProgram(t)
	member := server.CreateMember(500_00)
	allocation := member.CreateAllocation(server.Program, 200_00)
	server.Contractor.RequireOp("program.start", testserver.NewIDPayload(server.Program.ID))

	code := member.TryOp("allocation.return", testserver.NewIDPayload(allocation.ID))

	assert.Equal(t, domain.ErrorCodeProgramNotOpen, code)
	assert.Equal(t, 300_00, server.GetBalance(member))
}
