package api_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hirfa/dev/testserver"
	"hirfa/internal/domain"
)

func TestTokenOfDeletedAccountIsUnauthorized(t *testing.T) {
	t.Parallel()
	user := testserver.Start(t).CreateUser(domain.RoleMember, domain.RoleReviewer)
	cursor := user.SyncNextPage().Cursor

	deleteAccount(t, user)

	for _, path := range []string{"/sync", "/sync?since=" + cursor, "/admin/counts"} {
		assert.Equal(t, http.StatusUnauthorized, user.Send(http.MethodGet, path, "").Status, path)
	}
	assert.Equal(t, http.StatusUnauthorized, user.Send(http.MethodDelete, "/me", "").Status)
	assert.Equal(t, domain.ErrorCodeUnauthorized, user.TryOp("deposit.create", testserver.NewDepositPayload(1_00)))
}

func TestDeletedAccountSignsInAsNewUser(t *testing.T) {
	t.Parallel()
	user := testserver.Start(t).NewAnonymousCaller()
	require.NoError(t, user.SignIn(t.Context(), "amina"))
	deletedID := user.User.ID
	deleteAccount(t, user)

	require.NoError(t, user.SignIn(t.Context(), "amina"))

	assert.True(t, user.IsNewUser)
	assert.NotEqual(t, deletedID, user.User.ID)
}

func TestAccountDeletionWithdrawsEnrollment(t *testing.T) {
	t.Parallel()
	server := testserver.StartWithProgram(t)
	trainee := server.CreateBeneficiary()
	server.CreateEnrollment(trainee, server.Program, "in_training")
	server.Contractor.SyncNextPage()

	deleteAccount(t, trainee)

	enrollments := server.Contractor.SyncNextPage().Records.Enrollments
	require.Len(t, enrollments, 1)
	assert.Equal(t, domain.EnrollmentStatusWithdrawn, enrollments[0].Status)
	assert.Empty(t, enrollments[0].TraineeName)
	assert.Zero(t, server.GetProgram().OccupiedSeatCount)
}

func TestAccountDeletionCancelsProgramAndKeepsItsText(t *testing.T) {
	t.Parallel()
	server := testserver.StartWithProgram(t)
	funder := server.CreateMember(500_00)
	funder.CreateAllocation(server.Program, 200_00)

	deleteAccount(t, server.Contractor)

	program := server.GetProgram()
	assert.True(t, program.IsCancelled)
	assert.Equal(t, server.Program.Title, program.Title)
	assert.Equal(t, 500_00, server.GetBalance(funder))
}

func TestAccountDeletionClosesProgramWithDisbursement(t *testing.T) {
	t.Parallel()
	server := testserver.StartWithProgram(t)
	server.CreateMember(500_00).CreateAllocation(server.Program, 200_00)
	createDisbursement(server, 50_00)

	deleteAccount(t, server.Contractor)

	program := server.GetProgram()
	assert.Equal(t, domain.ProgramStatusClosed, program.Status)
	assert.EqualValues(t, 200_00, program.FundedMinor)
}

func TestAccountDeletionLeavesOnlyDepositsToReview(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user := server.CreateUser(domain.RoleMember, domain.RoleContractor, domain.RoleBeneficiary)
	user.CreateDeposit(500_00)
	user.RequireOp("contractor.register", testserver.NewContractorPayload())
	user.RequireOp("application.submit", testserver.NewApplicationPayload())

	deleteAccount(t, user)

	counts := testserver.Get[domain.QueueCounts](server.CreateUser(domain.RoleReviewer), "/admin/counts")
	assert.Equal(t, domain.QueueCounts{Deposits: 1}, counts)
}

func TestAuditExportNamesDeletedUser(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	member := server.CreateUser(domain.RoleMember)
	member.CreateDeposit(500_00)

	deleteAccount(t, member)

	rows := downloadExport(t, server.CreateUser(domain.RoleReviewer), "audit", nil)
	require.Len(t, rows, 2)
	assert.Subset(t, rows[0], map[string]string{"actor": "deleted user", "entity": "deposit", "amount": "500.00"})
	assert.Subset(t, rows[1], map[string]string{"actor": "deleted user", "entity": "user", "action": "delete"})
}

func TestOpsRacingAccountDeletionLeaveNoBankAccount(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	member := server.CreateUser(domain.RoleMember)

	outcomes := testserver.RunConcurrently(30, func(index int) domain.ErrorCode {
		if index == 15 {
			return domain.GetErrorCode(member.Send(http.MethodDelete, "/me", "").Decode(nil))
		}
		return member.TryOp("bankAccount.create", testserver.NewBankAccountPayload())
	})

	assert.Equal(t, 30, outcomes[testserver.Accepted]+outcomes[domain.ErrorCodeUnauthorized])
	assert.Zero(t, server.QueryInt("SELECT count(*) FROM bank_accounts"))
}
