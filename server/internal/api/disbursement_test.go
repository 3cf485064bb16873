package api_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"hirfa/dev/testserver"
	"hirfa/internal/domain"
)

func createDisbursement(server *testserver.ProgramServer, amountMinor int64) domain.Disbursement {
	payload := testserver.NewDisbursementPayload(server.Program, amountMinor)
	return testserver.ExecuteOp[domain.Disbursement](server.Reviewer, "disbursement.create", payload)
}

func TestDisbursementsReachContractorAndAdminList(t *testing.T) {
	t.Parallel()
	server := testserver.StartWithProgram(t)
	server.CreateMember(500_00).CreateAllocation(server.Program, 200_00)

	first, second := createDisbursement(server, 150_00), createDisbursement(server, 50_00)

	expected := []domain.Disbursement{second, first}
	assert.ElementsMatch(t, expected, server.Contractor.SyncNextPage().Records.Disbursements)
	path := "/admin/programs/" + server.Program.ID.String() + "/disbursements"
	assert.Equal(t, expected, testserver.Get[domain.DisbursementPage](server.Reviewer, path).Items)
}

func TestConcurrentDisbursementsNeverExceedFunding(t *testing.T) {
	t.Parallel()
	server := testserver.StartWithProgram(t)
	server.CreateMember(500_00).CreateAllocation(server.Program, 250_00)

	outcomes := testserver.RunConcurrently(10, func(int) domain.ErrorCode {
		return server.Reviewer.TryOp("disbursement.create", testserver.NewDisbursementPayload(server.Program, 100_00))
	})

	assert.Equal(t, outcomeCounts{testserver.Accepted: 2, domain.ErrorCodeExceedsFunded: 8}, outcomes)
	assert.EqualValues(t, 200_00, server.GetProgram().DisbursedMinor)
}

func TestNoOpTakesFundingBelowDisbursedTotal(t *testing.T) {
	t.Parallel()
	server := testserver.StartWithProgram(t)
	member := server.CreateUser(domain.RoleMember)
	rejection := testserver.NewReviewPayload(member.CreateDeposit(200_00).ID, domain.DecisionRejected)
	allocation := member.CreateAllocation(server.Program, 200_00)
	createDisbursement(server, 1)
	member.SyncNextPage()

	for op, code := range map[string]domain.ErrorCode{
		"return": member.TryOp("allocation.return", testserver.NewIDPayload(allocation.ID)),
		"cancel": server.Contractor.TryOp("program.cancel", testserver.NewIDPayload(server.Program.ID)),
		"review": server.Reviewer.TryOp("deposit.review", rejection),
	} {
		assert.Equal(t, domain.ErrorCodeFundsDisbursed, code, op)
	}
	assert.Zero(t, member.SyncNextPage().Records)
}

func TestReversalRestoresProgramTotalsOnce(t *testing.T) {
	t.Parallel()
	server := testserver.StartWithProgram(t)
	server.CreateMember(500_00).CreateAllocation(server.Program, 200_00)
	first, second := createDisbursement(server, 20_00), createDisbursement(server, 150_00)
	reversal := domain.DisbursementReversePayload{ID: first.ID, ReversalNote: "Typo"}

	outcomes := testserver.RunConcurrently(5, func(int) domain.ErrorCode {
		return server.Reviewer.TryOp("disbursement.reverse", reversal)
	})

	assert.Equal(t, outcomeCounts{testserver.Accepted: 1, domain.ErrorCodeAlreadyReversed: 4}, outcomes)
	program := server.GetProgram()
	assert.EqualValues(t, 150_00, program.DisbursedMinor)
	assert.Equal(t, &second.CreatedAt, program.FirstDisbursedAt)
}

func TestDisbursementNeedsApprovedProvider(t *testing.T) {
	t.Parallel()
	server := testserver.StartWithProgram(t)
	server.CreateMember(500_00).CreateAllocation(server.Program, 200_00)
	createDisbursement(server, 50_00)
	rejectContractor(server)

	code := server.Reviewer.TryOp("disbursement.create", testserver.NewDisbursementPayload(server.Program, 50_00))

	assert.Equal(t, domain.ErrorCodeContractorNotApproved, code)
}

func TestProgramFundingSumsUnreceivedDepositsOfFunders(t *testing.T) {
	t.Parallel()
	server := testserver.StartWithProgram(t)
	server.CreateMember(900_00)
	funder := server.CreateMember(300_00)
	funder.CreateDeposit(40_00)
	approval := testserver.NewReviewPayload(funder.CreateDeposit(500_00).ID, domain.DecisionApproved)
	server.Reviewer.RequireOp("deposit.review", approval)
	funder.CreateAllocation(server.Program, 10_00)
	funder.CreateAllocation(server.Program, 10_00)

	path := "/admin/programs/" + server.Program.ID.String() + "/funding"

	expected := domain.ProgramFunding{UnreceivedFunderCount: 1, UnreceivedMinor: 340_00}
	assert.Equal(t, expected, testserver.Get[domain.ProgramFunding](server.Reviewer, path))
}
