package main

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hirfa/dev/testserver"
	"hirfa/internal/domain"
)

func runOperatorCommand(t *testing.T, server *testserver.Server, args ...string) (string, error) {
	t.Helper()
	output, err := newCommand(t, map[string]string{"DATABASE_URL": server.DatabaseURL}, args...).CombinedOutput()
	return string(output), err
}

func TestGrantReviewerAppliesToExistingSession(t *testing.T) {
	server := testserver.Start(t)
	member := server.CreateUser(domain.RoleMember)

	output, err := runOperatorCommand(t, server, "grant-reviewer", strings.ToUpper(member.User.Email))

	require.NoError(t, err, output)
	assert.Equal(t, http.StatusOK, member.Send(http.MethodGet, "/admin/counts", "").Status)
	assert.Equal(t, 1, server.QueryInt("SELECT count(*) FROM audit_entries WHERE action = 'grantReviewer'"))
}

func TestRevokeReviewerAppliesToExistingSession(t *testing.T) {
	server := testserver.Start(t)
	reviewer := server.CreateUser(domain.RoleMember, domain.RoleReviewer)

	output, err := runOperatorCommand(t, server, "revoke-reviewer", reviewer.User.Email)

	require.NoError(t, err, output)
	assert.Equal(t, http.StatusForbidden, reviewer.Send(http.MethodGet, "/admin/counts", "").Status)
	assert.Equal(t, 1, server.QueryInt("SELECT count(*) FROM audit_entries WHERE action = 'revokeReviewer'"))
}

func TestGrantReviewerRejectsUnknownEmail(t *testing.T) {
	output, err := runOperatorCommand(t, testserver.Start(t), "grant-reviewer", "nobody@example.org")

	require.Error(t, err)
	assert.Contains(t, output, `"nobody@example.org" matches 0 accounts`)
}

func TestDeleteAccountDeletesOnlyNamedAccount(t *testing.T) {
	server := testserver.Start(t)
	member, otherMember := server.CreateUser(domain.RoleMember), server.CreateUser(domain.RoleMember)

	output, err := runOperatorCommand(t, server, "delete-account", member.User.Email)

	require.NoError(t, err, output)
	assert.Equal(t, http.StatusUnauthorized, member.Send(http.MethodGet, "/sync", "").Status)
	assert.Equal(t, http.StatusOK, otherMember.Send(http.MethodGet, "/sync", "").Status)
}
