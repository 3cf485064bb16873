package api_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hirfa/dev/testserver"
	"hirfa/internal/domain"
)

func rejectContractor(server *testserver.ProgramServer) {
	rejection := testserver.NewReviewPayload(server.Program.ContractorID, domain.DecisionRejected)
	server.Reviewer.RequireOp("contractor.review", rejection)
}

func TestPendingContractorCannotPublish(t *testing.T) {
	t.Parallel()
	contractor := testserver.Start(t).CreateUser(domain.RoleContractor)
	contractor.RequireOp("contractor.register", testserver.NewContractorPayload())
	draftID := contractor.RequireOp("program.create", testserver.NewProgramPayload())

	code := contractor.TryOp("program.publish", testserver.NewIDPayload(draftID))

	assert.Equal(t, domain.ErrorCodeContractorNotApproved, code)
}

func TestConcurrentReviewsDecideContractorOnce(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	id := server.CreateUser(domain.RoleContractor).RequireOp("contractor.register", testserver.NewContractorPayload())
	reviewers := []*testserver.Caller{server.CreateUser(domain.RoleReviewer), server.CreateUser(domain.RoleReviewer)}
	decisions := []domain.Decision{domain.DecisionApproved, domain.DecisionRejected}

	outcomes := testserver.RunConcurrently(2, func(index int) domain.ErrorCode {
		return reviewers[index].TryOp("contractor.review", domain.ContractorReviewPayload{
			ID: id, Decision: decisions[index], ReviewNote: "Checked.", ExpectedStatus: domain.ContractorStatusPending,
		})
	})

	assert.Equal(t, outcomeCounts{testserver.Accepted: 1, domain.ErrorCodeAlreadyDecided: 1}, outcomes)
}

func TestNewOrgNameSyncsOnPrograms(t *testing.T) {
	t.Parallel()
	server := testserver.StartWithProgram(t)
	member := server.CreateUser(domain.RoleMember)
	member.SyncNextPage()

	server.Contractor.RequireOp(
		"contractor.update",
		testserver.NewContractorUpdate(server.Program.ContractorID, "Amal"),
	)

	programs := member.SyncNextPage().Records.Programs
	require.Len(t, programs, 1)
	assert.Equal(t, "Amal", programs[0].OrgName)
}

func TestResubmissionIsPendingAndChangesNoPublicText(t *testing.T) {
	t.Parallel()
	server := testserver.StartWithProgram(t)
	rejectContractor(server)
	update := testserver.NewContractorUpdate(server.Program.ContractorID, "Amal")

	contractor := testserver.ExecuteOp[domain.Contractor](server.Contractor, "contractor.update", update)

	assert.Equal(t, domain.ContractorStatusPending, contractor.Status)
	assert.Equal(t, server.Program.OrgName, server.GetProgram().OrgName)
}

func TestContractorRejectionCancelsProgram(t *testing.T) {
	t.Parallel()
	server := testserver.StartWithProgram(t)
	member := server.CreateMember(500_00)
	member.CreateAllocation(server.Program, 200_00)

	rejectContractor(server)

	assert.True(t, server.GetProgram().IsCancelled)
	assert.Equal(t, 500_00, server.GetBalance(member))
}

func TestContractorRejectionClosesProgramWithDisbursement(t *testing.T) {
	t.Parallel()
	server := testserver.StartWithProgram(t)
	server.CreateMember(500_00).CreateAllocation(server.Program, 200_00)
	server.Reviewer.RequireOp("disbursement.create", testserver.NewDisbursementPayload(server.Program, 50_00))

	rejectContractor(server)

	program := server.GetProgram()
	assert.Equal(t, domain.ProgramStatusClosed, program.Status)
	assert.False(t, program.IsCancelled)
	assert.EqualValues(t, 200_00, program.FundedMinor)
}

func TestRejectedContractorCannotChangeEnrollment(t *testing.T) {
	t.Parallel()
	server := testserver.StartWithProgram(t)
	id := server.CreateEnrollment(server.CreateBeneficiary(), server.Program, "graduated")
	rejectContractor(server)

	code := server.Contractor.TryOp("enrollment.markIndependent", testserver.NewIDPayload(id))

	assert.Equal(t, domain.ErrorCodeContractorNotApproved, code)
}

func TestRegistrationNeedsE164NumberOfItsCountry(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	for _, testCase := range []struct {
		phoneE164, country string
		expected           domain.ErrorCode
	}{
		{"+923012345678", "PK", testserver.Accepted},
		{"+8801812345678", "BD", testserver.Accepted},
		{"+447911123456", "GB", testserver.Accepted},
		{"+923012345678", "NG", domain.ErrorCodeInvalidPhone},
		{"+92301234", "PK", domain.ErrorCodeInvalidPhone},
		{"+92 301 2345678", "PK", domain.ErrorCodeInvalidPhone},
		{"0301 2345678", "PK", domain.ErrorCodeInvalidPhone},
		{"+৮৮০১৮১২৩৪৫৬৭৮", "BD", domain.ErrorCodeInvalidPhone},
	} {
		payload := testserver.NewContractorPayload()
		payload.PhoneE164, payload.Country = testCase.phoneE164, testCase.country

		code := server.CreateUser(domain.RoleContractor).TryOp("contractor.register", payload)

		assert.Equal(t, testCase.expected, code, "%s in %s", testCase.phoneE164, testCase.country)
	}
}
