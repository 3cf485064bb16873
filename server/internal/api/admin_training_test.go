package api_test

import (
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hirfa/dev/testserver"
	"hirfa/internal/domain"
)

func TestQueueCountsIncludeOnlyUndecidedItems(t *testing.T) {
	t.Parallel()
	server := testserver.StartWithProgram(t)
	server.CreateBeneficiary()
	user := server.CreateUser(domain.RoleMember, domain.RoleContractor, domain.RoleBeneficiary)
	user.CreateDeposit(1_00)
	user.CreateDeposit(2_00)
	user.RequireOp("contractor.register", testserver.NewContractorPayload())
	applicationID := user.RequireOp("application.submit", testserver.NewApplicationPayload())
	server.Reviewer.RequireOp("application.claim", testserver.NewIDPayload(applicationID))

	counts := testserver.Get[domain.QueueCounts](server.Reviewer, "/admin/counts")

	assert.Equal(t, domain.QueueCounts{Contractors: 1, Applications: 1, Deposits: 2}, counts)
}

func TestContractorListSeparatesPendingFromDecided(t *testing.T) {
	t.Parallel()
	server := testserver.StartWithProgram(t)
	applicant := server.CreateUser(domain.RoleContractor)
	applicant.RequireOp("contractor.register", testserver.NewContractorPayload())

	for queue, owner := range map[string]*testserver.Caller{"pending": applicant, "decided": server.Contractor} {
		page := testserver.Get[domain.AdminContractorPage](server.Reviewer, "/admin/contractors?queue="+queue)

		require.Len(t, page.Items, 1, queue)
		assert.Equal(t, owner.User.Email, page.Items[0].User.Email, queue)
	}
}

func TestApplicationListSeparatesPendingFromDecided(t *testing.T) {
	t.Parallel()
	server := testserver.StartWithProgram(t)
	applicant, beneficiary := server.CreateUser(domain.RoleBeneficiary), server.CreateBeneficiary()
	applicant.RequireOp("application.submit", testserver.NewApplicationPayload())

	for queue, owner := range map[string]*testserver.Caller{"pending": applicant, "decided": beneficiary} {
		page := testserver.Get[domain.AdminApplicationPage](server.Reviewer, "/admin/applications?queue="+queue)

		require.Len(t, page.Items, 1, queue)
		assert.Equal(t, owner.User.Email, page.Items[0].User.Email, queue)
	}
}

func TestProgramListFiltersPublishedPrograms(t *testing.T) {
	t.Parallel()
	server := testserver.StartWithProgram(t)
	payload := testserver.NewProgramPayload()
	payload.Title = "Électricité الكَهرَباء"
	server.Contractor.RequireOp("program.create", payload)
	running := testserver.ExecuteOp[domain.Program](server.Contractor, "program.start",
		testserver.NewIDPayload(server.Contractor.PublishProgram(payload).ID))

	for query, expected := range map[string][]domain.Program{
		"":                        {running, server.Program},
		"status=open":             {server.Program},
		"search=ELECTRICITE+noor": {running},
		"search=" + url.QueryEscape("الكهرباء"): {running},
		"search=_": {},
	} {
		page := testserver.Get[domain.ProgramPage](server.Reviewer, "/admin/programs?"+query)

		assert.Equal(t, expected, page.Items, query)
	}
}

func TestRosterListsEnrollmentsOfOneProgram(t *testing.T) {
	t.Parallel()
	server := testserver.StartWithProgram(t)
	trainee := server.CreateBeneficiary()
	id := server.CreateEnrollment(trainee, server.Program, "accepted")
	server.CreateEnrollment(trainee, server.Contractor.PublishProgram(testserver.NewProgramPayload()), "accepted")

	path := "/admin/programs/" + server.Program.ID.String() + "/enrollments"
	page := testserver.Get[domain.EnrollmentPage](server.Reviewer, path)

	require.Len(t, page.Items, 1)
	assert.Equal(t, id, page.Items[0].ID)
}
