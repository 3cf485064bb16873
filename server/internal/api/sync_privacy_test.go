package api_test

import (
	"bytes"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"hirfa/dev/testserver"
	"hirfa/internal/domain"
)

func TestSyncGivesUnrelatedUserOnlyPublicRecords(t *testing.T) {
	t.Parallel()
	server := testserver.StartWithProgram(t)
	observer := server.CreateUser(
		domain.RoleMember, domain.RoleDonor, domain.RoleContractor, domain.RoleBeneficiary, domain.RoleReviewer)
	observer.SyncNextPage()

	member := server.CreateMember(500_00)
	member.RequireOp("bankAccount.create", testserver.NewBankAccountPayload())
	member.CreateAllocation(server.Program, 200_00)
	member.RequireOp("deposit.delete", testserver.NewIDPayload(member.CreateDeposit(1_00).ID))
	server.Contractor.RequireOp("program.create", testserver.NewProgramPayload())
	server.CreateContractor()
	server.CreateEnrollment(server.CreateBeneficiary(), server.Program, domain.EnrollmentStatusGraduated)
	server.Reviewer.RequireOp("disbursement.create", testserver.NewDisbursementPayload(server.Program, 100_00))

	programs := []domain.Program{server.GetProgram()}
	incrementalPage := observer.SyncNextPage()
	assert.Equal(t, domain.SyncRecords{Programs: programs}, incrementalPage.Records)
	assert.Empty(t, incrementalPage.Deleted)
	firstPage := testserver.Get[domain.SyncPage](observer, "/sync")
	assert.Equal(t, domain.SyncRecords{Programs: programs, Users: []domain.User{observer.User}}, firstPage.Records)
}

func TestSyncGivesTraineeDetailsOnlyToPermittedUsers(t *testing.T) {
	t.Parallel()
	server := testserver.StartWithProgram(t)
	funder := server.CreateMember(500_00)
	funder.CreateAllocation(server.Program, 200_00)
	trainee, classmate := server.CreateUser(domain.RoleBeneficiary), server.CreateBeneficiary()
	trainee.RequireOp("user.update", domain.UserUpdatePayload{DisplayName: "Yusuf Musa"})
	application := testserver.NewApplicationPayload()
	application.MonthlyIncomeMinor = 987654321987
	application.Circumstances = "We lost our farm."
	application.PhoneE164 = "+2348021234567"
	applicationID := trainee.RequireOp("application.submit", application)
	server.Reviewer.RequireOp("application.review", testserver.NewReviewPayload(applicationID, domain.DecisionApproved))
	server.CreateEnrollment(trainee, server.Program, domain.EnrollmentStatusGraduated)
	server.CreateEnrollment(classmate, server.Program, domain.EnrollmentStatusAccepted)

	findReaders := func(text string) (names []string) {
		for name, caller := range map[string]*testserver.Caller{
			"trainee": trainee, "classmate": classmate, "funder": funder,
			"contractor": server.Contractor, "reviewer": server.Reviewer,
		} {
			if bytes.Contains(caller.Send(http.MethodGet, "/sync", "").Body, []byte(text)) {
				names = append(names, name)
			}
		}
		return names
	}

	assert.ElementsMatch(t, []string{"trainee"}, findReaders("987654321987"))
	assert.ElementsMatch(t, []string{"trainee"}, findReaders(application.Circumstances))
	assert.ElementsMatch(t, []string{"trainee", "contractor"}, findReaders("Yusuf Musa"))
	assert.ElementsMatch(t, []string{"trainee", "contractor"}, findReaders(application.PhoneE164))
	assert.ElementsMatch(t, []string{"trainee", "contractor"}, findReaders(trainee.User.ID.String()))
}
