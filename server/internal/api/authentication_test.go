package api_test

import (
	"net/http"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hirfa/dev/devdb"
	"hirfa/dev/testserver"
	"hirfa/internal/api"
	"hirfa/internal/auth"
	"hirfa/internal/domain"
)

func loadSpec(t *testing.T) *openapi3.T {
	t.Helper()
	spec, err := api.GetSpec()
	require.NoError(t, err)
	return spec
}

func TestOnlyPublicRoutesAnswerWithoutSession(t *testing.T) {
	t.Parallel()
	visitor := testserver.Start(t).NewAnonymousCaller()

	var publicRoutes []string
	for path, pathItem := range loadSpec(t).Paths.Map() {
		for method := range pathItem.Operations() {
			if visitor.Send(method, path, "").Status != http.StatusUnauthorized {
				publicRoutes = append(publicRoutes, method+" "+path)
			}
		}
	}

	assert.ElementsMatch(t, []string{
		"GET /health", "HEAD /health", "POST /auth/google", "POST /webhooks/stripe", "GET /checkout/success",
		"GET /checkout/cancel", "GET /projects/{id}", "GET /images/{name}", "GET /privacy", "GET /account-deletion",
	}, publicRoutes)
}

func TestMalformedBearerTokenIsUnauthorized(t *testing.T) {
	t.Parallel()
	caller := testserver.Start(t).NewAnonymousCaller()
	caller.Token = "malformed"

	assert.Equal(t, http.StatusUnauthorized, caller.Send(http.MethodGet, "/sync", "").Status)
}

func TestExpiredBearerTokenIsUnauthorized(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	member := server.CreateUser(domain.RoleMember)

	server.Clock.SetOffset(auth.SessionLifetime)

	assert.Equal(t, http.StatusUnauthorized, member.Send(http.MethodGet, "/sync", "").Status)
}

func TestDatabaseOutageIsServerErrorAndSignsNobodyOut(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	caller := server.CreateUser(domain.RoleMember, domain.RoleReviewer)

	require.NoError(t, devdb.Drop(t.Context(), server.DatabaseURL))

	assert.Equal(t, domain.ErrorCodeInternalError, caller.TryOp("deposit.create", testserver.NewDepositPayload(1_00)))
	assert.Equal(t, domain.ErrorCodeInternalError, domain.GetErrorCode(caller.SignIn(t.Context(), "omar")))
	assert.Equal(t, http.StatusInternalServerError, caller.Send(http.MethodGet, "/sync", "").Status)
	assert.Equal(t, http.StatusInternalServerError, caller.Send(http.MethodGet, "/admin/counts", "").Status)
	assert.Equal(t, http.StatusServiceUnavailable, caller.Send(http.MethodGet, "/health", "").Status)
}
