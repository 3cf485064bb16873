package api_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"hirfa/dev/testserver"
	"hirfa/internal/domain"
)

// syncAuditActions returns "entity.action" for each entry of the caller's next sync page, oldest first.
func syncAuditActions(caller *testserver.Caller) []string {
	entries := caller.SyncNextPage().Records.AuditEntries
	slices.SortFunc(entries, func(a, b domain.AuditEntry) int { return a.At.Compare(b.At) })
	actions := make([]string, len(entries))
	for index, entry := range entries {
		actions[index] = entry.Entity + "." + entry.Action
	}
	return actions
}

func TestAuditTrailIsAppendOnly(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.CreateUser(domain.RoleMember).CreateDeposit(500_00)

	for _, statement := range []string{
		"UPDATE audit_entries SET amount_minor = 1", "DELETE FROM audit_entries", "TRUNCATE audit_entries",
	} {
		_, err := server.DB.ExecContext(t.Context(), statement)

		assert.ErrorContains(t, err, "append-only", statement)
	}
}

func TestWalletChangesAreAudited(t *testing.T) {
	t.Parallel()
	server := testserver.StartWithProgram(t)
	member := server.CreateUser(domain.RoleMember)

	deposit := member.CreateDeposit(500_00)
	server.Reviewer.RequireOp("deposit.review", testserver.NewReviewPayload(deposit.ID, domain.DecisionApproved))
	allocation := member.CreateAllocation(server.Program, 200_00)
	member.RequireOp("allocation.return", testserver.NewIDPayload(allocation.ID))

	expected := []string{"deposit.create", "deposit.approve", "allocation.create", "allocation.return"}
	assert.Equal(t, expected, syncAuditActions(member))
}

func TestEnrollmentChangesAreAuditedForTraineeAndContractor(t *testing.T) {
	t.Parallel()
	server := testserver.StartWithProgram(t)
	trainee := server.CreateBeneficiary()
	trainee.SyncNextPage()
	server.Contractor.SyncNextPage()

	server.CreateEnrollment(trainee, server.Program, domain.EnrollmentStatusIndependent)

	expected := []string{
		"enrollment.request", "enrollment.accept",
		"enrollment.completeMilestone", "enrollment.completeMilestone", "enrollment.completeMilestone",
		"enrollment.graduate", "enrollment.markIndependent",
	}
	assert.Equal(t, expected, syncAuditActions(trainee))
	assert.Equal(t, expected, syncAuditActions(server.Contractor))
}

func TestProgramLifecycleIsAuditedForContractor(t *testing.T) {
	t.Parallel()
	server := testserver.StartWithProgram(t)
	server.CreateMember(500_00).CreateAllocation(server.Program, 200_00)

	server.Contractor.RequireOp("program.start", testserver.NewIDPayload(server.Program.ID))
	id := server.Reviewer.RequireOp("disbursement.create", testserver.NewDisbursementPayload(server.Program, 100_00))
	server.Reviewer.RequireOp("disbursement.reverse", domain.DisbursementReversePayload{ID: id, ReversalNote: "Typo"})
	server.Reviewer.RequireOp("program.close", testserver.NewIDPayload(server.Program.ID))

	assert.Equal(t, []string{
		"contractor.approve", "program.publish", "program.start",
		"disbursement.pay", "disbursement.reverse", "program.close",
	}, syncAuditActions(server.Contractor))
}
