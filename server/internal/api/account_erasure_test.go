package api_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hirfa/dev/testserver"
	"hirfa/internal/domain"
)

const (
	privateText        = "PrivateText"
	privatePhoneE164   = "+923339876543"
	privateLast4       = "ZQ47"
	privateIncomeMinor = 98765432198765
	// privateDataPattern matches each value above, and the preset answers of the application.
	privateDataPattern = `privatetext|923339876543|zq47|98765432198765|widowed|income_above_limit`
)

// createUserOfEveryRole returns a user whose every personal value matches privateDataPattern.
func createUserOfEveryRole(t *testing.T, server *testserver.ProgramServer) *testserver.Caller {
	t.Helper()
	user := server.NewAnonymousCaller()
	require.NoError(t, user.SignIn(t.Context(), privateText))
	require.NoError(t, server.Store.SetReviewerRole(t.Context(), user.User.Email, true))
	user.RequireOp("user.update", domain.UserUpdatePayload{DisplayName: privateText})
	for _, role := range []domain.Role{"member", "donor", "contractor", "beneficiary"} {
		user.RequireOp("user.addRole", domain.RolePayload{Role: role})
	}
	user.RequireOp("paymentInstruction.create", newPaymentInstructionPayload("USD"))
	createPrivateMemberRecords(server, user)
	createPrivateDonorRecords(server, user)
	createPrivateContractorRecords(server, user)
	createPrivateBeneficiaryRecords(server, user)
	return user
}

func createPrivateMemberRecords(server *testserver.ProgramServer, user *testserver.Caller) {
	deposit := testserver.NewDepositPayload(500_00)
	deposit.Note = privateText
	deposit.BankAccountID = new(user.RequireOp("bankAccount.create", domain.BankAccountCreatePayload{
		HolderName: privateText, BankName: privateText, Country: "PK", Last4: privateLast4,
	}))
	server.Reviewer.RequireOp("deposit.review", domain.ReviewPayload{
		ID: user.RequireOp("deposit.create", deposit), Decision: "approved", ReviewNote: privateText,
	})
	user.CreateAllocation(server.Program, 200_00)
}

func createPrivateDonorRecords(server *testserver.ProgramServer, user *testserver.Caller) {
	donation := server.CreateGivingFixture(testserver.NewProjectPayload()).NewDonationPayload(25_00)
	donation.Note = privateText
	user.RequireOp("donation.record", donation)
	user.RequireOp("volunteerSignup.create", domain.VolunteerSignupCreatePayload{
		Kind: "worker", Skills: []string{privateText}, Availability: privateText,
		PhoneE164: privatePhoneE164, Country: "PK",
	})
	user.RequireOp("supportMessage.create", domain.SupportMessageCreatePayload{Subject: privateText, Body: privateText})
}

func createPrivateContractorRecords(server *testserver.ProgramServer, user *testserver.Caller) {
	id := user.RequireOp("contractor.register", domain.ContractorRegisterPayload{
		OrgName: "Public Workshop", Trades: []string{privateText}, City: privateText, Country: "PK",
		PhoneE164: privatePhoneE164, Description: privateText,
	})
	server.Reviewer.RequireOp("contractor.review",
		domain.ReviewPayload{ID: id, Decision: "approved", ReviewNote: privateText})
	draft := testserver.NewProgramPayload()
	draft.Title = privateText
	user.RequireOp("program.create", draft)

	program := user.PublishProgram(testserver.NewProgramPayload())
	server.CreateMember(300_00).CreateAllocation(program, 300_00)
	payment := testserver.NewDisbursementPayload(program, 100_00)
	payment.Note = privateText
	server.Reviewer.RequireOp("disbursement.create", payment)
	server.Reviewer.RequireOp("disbursement.reverse", domain.DisbursementReversePayload{
		ID: server.Reviewer.RequireOp("disbursement.create", payment), ReversalNote: privateText,
	})
}

func createPrivateBeneficiaryRecords(server *testserver.ProgramServer, user *testserver.Caller) {
	application := domain.ApplicationSubmitPayload{
		HouseholdSize: 4, MonthlyIncomeMinor: privateIncomeMinor, Currency: "PKR", Circumstances: privateText,
		CircumstanceTags: []domain.CircumstanceTag{"widowed"}, DesiredTrade: privateText, PhoneE164: privatePhoneE164,
	}
	server.Reviewer.RequireOp("application.review", domain.ApplicationReviewPayload{
		ID:       user.RequireOp("application.submit", application),
		Decision: "rejected", RejectionReason: "income_above_limit", ReviewNote: privateText,
	})
	server.Clock.SetOffset(30 * 24 * time.Hour)
	id := user.RequireOp("application.submit", application)
	server.Reviewer.RequireOp("application.review", testserver.NewReviewPayload(id, domain.DecisionApproved))
	server.CreateEnrollment(user, server.Program, domain.EnrollmentStatusIndependent)
}

// findTablesWithPrivateData searches whole rows, so it covers every column of every table.
func findTablesWithPrivateData(t *testing.T, server *testserver.ProgramServer) []string {
	t.Helper()
	var tables string
	require.NoError(t, server.DB.QueryRowContext(t.Context(),
		"SELECT string_agg(tablename, ' ') FROM pg_tables WHERE schemaname = 'public'").Scan(&tables))
	return slices.DeleteFunc(strings.Fields(tables), func(table string) bool {
		query := "SELECT count(*) FROM " + table + " whole_row WHERE CAST(whole_row AS text) ~* $1"
		return server.QueryInt(query, privateDataPattern) == 0
	})
}

func deleteAccount(t *testing.T, user *testserver.Caller) {
	t.Helper()
	require.Equal(t, http.StatusNoContent, user.Send(http.MethodDelete, "/me", "").Status)
}

func TestAccountDeletionErasesPersonalDataFromEveryTable(t *testing.T) {
	t.Parallel()
	server := testserver.StartWithProgram(t)
	user := createUserOfEveryRole(t, server)
	require.ElementsMatch(t, []string{
		"users", "bank_accounts", "deposits", "donations", "volunteer_signups", "support_messages", "contractors",
		"programs", "program_search_texts", "disbursements", "applications", "enrollments",
	}, findTablesWithPrivateData(t, server))

	deleteAccount(t, user)

	assert.Empty(t, findTablesWithPrivateData(t, server))
}

func TestAccountDeletionKeepsTotals(t *testing.T) {
	t.Parallel()
	server := testserver.StartWithProgram(t)
	user := createUserOfEveryRole(t, server)
	overview := testserver.Get[domain.Overview](server.Reviewer, "/admin/overview?currency=USD")
	program := server.GetProgram()

	deleteAccount(t, user)

	assert.Equal(t, overview, testserver.Get[domain.Overview](server.Reviewer, "/admin/overview?currency=USD"))
	assert.Equal(t, program, server.GetProgram())
}
