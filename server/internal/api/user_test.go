package api_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hirfa/dev/testserver"
	"hirfa/internal/domain"
)

func TestUserUpdateKeepsAbsentProperties(t *testing.T) {
	t.Parallel()
	member := testserver.Start(t).CreateUser(domain.RoleMember)
	expected := member.User
	expected.Theme = "ramadan"

	for _, payload := range []domain.UserUpdatePayload{{Theme: "ramadan"}, {}} {
		assert.Equal(t, expected, testserver.ExecuteOp[domain.User](member, "user.update", payload))
	}
}

func TestNewDisplayNameSyncsToContractor(t *testing.T) {
	t.Parallel()
	server := testserver.StartWithProgram(t)
	trainee := server.CreateBeneficiary()
	server.CreateEnrollment(trainee, server.Program, domain.EnrollmentStatusAccepted)
	server.Contractor.SyncNextPage()

	trainee.RequireOp("user.update", domain.UserUpdatePayload{DisplayName: "Yusuf Musa"})

	enrollments := server.Contractor.SyncNextPage().Records.Enrollments
	require.Len(t, enrollments, 1)
	assert.Equal(t, "Yusuf Musa", enrollments[0].TraineeName)
}

func TestUserCannotAddReviewerRole(t *testing.T) {
	t.Parallel()
	member := testserver.Start(t).CreateUser(domain.RoleMember)

	code := member.TryOp("user.addRole", domain.RolePayload{Role: domain.RoleReviewer})

	assert.Equal(t, domain.ErrorCodeForbidden, code)
}

func TestConcurrentRoleRemovalsKeepOneRole(t *testing.T) {
	t.Parallel()
	user := testserver.Start(t).CreateUser(domain.RoleMember, domain.RoleDonor, domain.RoleContractor)

	outcomes := testserver.RunConcurrently(3, func(index int) domain.ErrorCode {
		return user.TryOp("user.removeRole", domain.RolePayload{Role: user.User.Roles[index]})
	})

	assert.Equal(t, outcomeCounts{testserver.Accepted: 2, domain.ErrorCodeLastRole: 1}, outcomes)
}

func TestReviewerRoleAppliesToExistingSession(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user := server.CreateUser(domain.RoleMember)

	require.NoError(t, server.Store.SetReviewerRole(t.Context(), user.User.Email, true))
	assert.Equal(t, http.StatusOK, user.Send(http.MethodGet, "/admin/counts", "").Status)

	require.NoError(t, server.Store.SetReviewerRole(t.Context(), user.User.Email, false))
	assert.Equal(t, http.StatusForbidden, user.Send(http.MethodGet, "/admin/counts", "").Status)
	assert.Equal(t, []string{"user.grantReviewer", "user.revokeReviewer"}, syncAuditActions(user))
}
