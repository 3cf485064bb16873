package api_test

import (
	"cmp"
	"maps"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hirfa/dev/testserver"
	"hirfa/internal/api"
	"hirfa/internal/domain"
)

// opPermission gives the outcome of some ops for each kind of caller.
type opPermission struct {
	ops []string
	// permitted callers succeed.
	permitted []string
	// refusals are the codes of the callers who hold the op's role. Any other caller is forbidden.
	refusals map[string]domain.ErrorCode
}

var opPermissions = []opPermission{
	{
		ops:       []string{"bankAccount.create", "deposit.create", "allocation.create"},
		permitted: []string{"member", "other member"},
	},
	{
		ops:       []string{"bankAccount.delete", "deposit.delete", "allocation.return"},
		permitted: []string{"member"},
		refusals:  map[string]domain.ErrorCode{"other member": "not_found"},
	},
	{
		ops: []string{"contractor.register"},
		refusals: map[string]domain.ErrorCode{
			"contractor":       "already_registered",
			"other contractor": "already_registered",
		},
	},
	{ops: []string{"program.create"}, permitted: []string{"contractor", "other contractor"}},
	{
		ops: []string{
			"contractor.update", "program.update", "program.publish", "program.start", "enrollment.accept",
			"enrollment.reject", "enrollment.setMilestone", "enrollment.graduate", "enrollment.markIndependent",
		},
		permitted: []string{"contractor"},
		refusals:  map[string]domain.ErrorCode{"other contractor": "not_found"},
	},
	{
		ops:       []string{"program.close", "program.cancel"},
		permitted: []string{"contractor", "reviewer"},
		refusals:  map[string]domain.ErrorCode{"other contractor": "not_found"},
	},
	{
		ops: []string{"application.submit"},
		refusals: map[string]domain.ErrorCode{
			"beneficiary":       "already_eligible",
			"other beneficiary": "already_eligible",
		},
	},
	{ops: []string{"enrollment.request"}, permitted: []string{"beneficiary", "other beneficiary"}},
	{
		ops:       []string{"enrollment.withdraw"},
		permitted: []string{"beneficiary", "contractor"},
		refusals:  map[string]domain.ErrorCode{"other beneficiary": "not_found", "other contractor": "not_found"},
	},
	{
		ops: []string{
			"deposit.review", "contractor.review", "application.claim", "application.review",
			"paymentInstruction.create", "paymentInstruction.update", "paymentInstruction.delete",
			"disbursement.create", "disbursement.reverse",
			"project.create", "project.update", "project.review", "project.close",
		},
		permitted: []string{"reviewer"},
	},
	{
		ops:       []string{"donation.void"},
		permitted: []string{"member", "reviewer"},
		refusals: map[string]domain.ErrorCode{
			"other member": "not_found", "contractor": "not_found", "other contractor": "not_found",
			"beneficiary": "not_found", "other beneficiary": "not_found", "no role": "not_found",
		},
	},
	{
		ops: []string{"user.removeRole"},
		permitted: []string{
			"member", "other member", "contractor", "other contractor", "beneficiary", "other beneficiary",
		},
		refusals: map[string]domain.ErrorCode{"reviewer": "last_role", "no role": "last_role"},
	},
	{
		// user.addRole is the last op, because it gives "no role" a role.
		ops: []string{
			"donation.record",
			"volunteerSignup.create",
			"supportMessage.create",
			"user.update",
			"user.addRole",
		},
		permitted: []string{
			"member", "other member", "contractor", "other contractor", "beneficiary", "other beneficiary",
			"reviewer", "no role",
		},
	},
}

func TestOpPermissionsListEveryOp(t *testing.T) {
	t.Parallel()
	spec, err := api.GetSpec()
	require.NoError(t, err)

	var listedOps []string
	for _, permission := range opPermissions {
		listedOps = append(listedOps, permission.ops...)
	}

	specOps := slices.Collect(maps.Keys(spec.Components.Schemas["OpPayloads"].Value.Properties))
	assert.ElementsMatch(t, specOps, listedOps)
}

func TestEveryOpAgainstEveryKindOfCaller(t *testing.T) {
	t.Parallel()
	server := testserver.StartWithProgram(t)
	fixtures := opFixtures{server, server.CreateMember(500_00), server.CreateBeneficiary()}
	callers := map[string]*testserver.Caller{
		"member":            fixtures.member,
		"other member":      server.CreateMember(500_00),
		"contractor":        server.Contractor,
		"other contractor":  server.CreateContractor(),
		"beneficiary":       fixtures.beneficiary,
		"other beneficiary": server.CreateBeneficiary(),
		"reviewer":          server.Reviewer,
		"no role":           server.CreateUser(),
	}

	for _, permission := range opPermissions {
		for _, op := range permission.ops {
			payload := fixtures.buildPayload(op)
			for name, caller := range callers {
				if !slices.Contains(permission.permitted, name) {
					expected := cmp.Or(permission.refusals[name], domain.ErrorCodeForbidden)
					assert.Equal(t, expected, caller.TryOp(op, payload), "%s by %s", op, name)
				}
			}
			// The first permitted caller sends the refused payload, which shows that it was valid.
			for index, name := range permission.permitted {
				if index > 0 {
					payload = fixtures.buildPayload(op)
				}
				assert.Equal(t, testserver.Accepted, callers[name].TryOp(op, payload), "%s by %s", op, name)
			}
		}
	}
}

func TestSelfDealingIsRefused(t *testing.T) {
	t.Parallel()
	server := testserver.StartWithProgram(t)
	user := server.CreateContractor(domain.RoleMember, domain.RoleBeneficiary, domain.RoleReviewer)
	program := user.PublishProgram(testserver.NewProgramPayload())
	deposit := user.CreateDeposit(500_00)
	applicationID := user.RequireOp("application.submit", testserver.NewApplicationPayload())
	server.CreateMember(500_00).CreateAllocation(program, 200_00)
	disbursementID := server.Reviewer.RequireOp("disbursement.create", testserver.NewDisbursementPayload(program, 1_00))

	for op, payload := range map[string]any{
		"contractor.review":    testserver.NewReviewPayload(program.ContractorID, domain.DecisionRejected),
		"application.claim":    testserver.NewIDPayload(applicationID),
		"application.review":   testserver.NewReviewPayload(applicationID, domain.DecisionApproved),
		"deposit.review":       testserver.NewReviewPayload(deposit.ID, domain.DecisionApproved),
		"allocation.create":    testserver.NewAllocationPayload(program, 1_00),
		"enrollment.request":   domain.EnrollmentRequestPayload{ProgramID: program.ID},
		"disbursement.create":  testserver.NewDisbursementPayload(program, 1_00),
		"disbursement.reverse": domain.DisbursementReversePayload{ID: disbursementID, ReversalNote: "Typo"},
	} {
		assert.Equal(t, domain.ErrorCodeConflictOfInterest, user.TryOp(op, payload), op)
	}
}

func TestEveryAdminPathRefusesNonReviewers(t *testing.T) {
	t.Parallel()
	spec, err := api.GetSpec()
	require.NoError(t, err)
	server := testserver.StartWithProgram(t)
	user := server.CreateUser(domain.RoleMember, domain.RoleDonor, domain.RoleContractor, domain.RoleBeneficiary)
	parameters := strings.NewReplacer("{id}", server.Program.ID.String(), "{dataset}", "deposits")

	for pattern, pathItem := range spec.Paths.Map() {
		if !strings.HasPrefix(pattern, "/admin/") {
			continue
		}
		for method := range pathItem.Operations() {
			path := parameters.Replace(pattern)
			assert.Equal(t, http.StatusForbidden, user.Send(method, path, "").Status, pattern)
			assert.Equal(t, http.StatusUnauthorized, server.NewAnonymousCaller().Send(method, path, "").Status, pattern)
		}
	}
}
