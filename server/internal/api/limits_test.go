package api_test

import (
	"context"
	"fmt"
	"io"
	"net/http"
	"net/netip"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hirfa/dev/testserver"
	"hirfa/internal/api"
	"hirfa/internal/domain"
)

const requestBurst = 1000

func TestOversizedBodyIsRejected(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	body := `{"idToken": "` + strings.Repeat("a", 256<<10) + `"}`
	for name, reader := range map[string]io.Reader{
		"with Content-Length": strings.NewReader(body),
		"chunked":             io.MultiReader(strings.NewReader(body)),
	} {
		response, err := server.HTTP.Client().Post(server.HTTP.URL+"/auth/google", "application/json", reader)

		require.NoError(t, err)
		require.NoError(t, response.Body.Close())
		assert.Equal(t, http.StatusRequestEntityTooLarge, response.StatusCode, name)
	}
}

func TestTextLimitCountsCharacters(t *testing.T) {
	t.Parallel()
	sender := testserver.Start(t).CreateUser(domain.RoleDonor)
	sendMessage := func(characterCount int) domain.ErrorCode {
		return sender.TryOp("supportMessage.create",
			domain.SupportMessageCreatePayload{Subject: "Salam", Body: strings.Repeat("م", characterCount)})
	}

	assert.Equal(t, testserver.Accepted, sendMessage(5000))
	assert.Equal(t, domain.ErrorCodeInvalidInput, sendMessage(5001))
}

func TestOverlongListIsRejected(t *testing.T) {
	t.Parallel()
	volunteer := testserver.Start(t).CreateUser(domain.RoleDonor)
	payload := newSignupPayload()
	payload.Skills = slices.Repeat([]string{"Teaching"}, 21)

	assert.Equal(t, domain.ErrorCodeInvalidInput, volunteer.TryOp("volunteerSignup.create", payload))
}

// isRateLimited posts an empty body, which needs no database, with forwardedFor as X-Forwarded-For.
func isRateLimited(t *testing.T, caller *testserver.Caller, path, forwardedFor string) bool {
	t.Helper()
	header := http.Header{"X-Forwarded-For": {forwardedFor}}
	response, err := caller.SendRequest(t.Context(), http.MethodPost, path, nil, header)
	require.NoError(t, err)
	return response.Status == http.StatusTooManyRequests
}

// exhaustBurst sends requests until one is limited, and requires that a whole burst was admitted.
func exhaustBurst(t *testing.T, isLimited func(index int) bool) {
	t.Helper()
	for index := range 20 * requestBurst {
		if isLimited(index) {
			// A signed-in caller has already sent one request, to save its profile.
			require.GreaterOrEqual(t, index, requestBurst-1)
			return
		}
	}
	t.Fatal("no request was rate limited")
}

func TestUsersOfOneAddressHaveSeparateRateLimits(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	for range 2 {
		member := server.CreateUser(domain.RoleMember)
		exhaustBurst(t, func(int) bool { return isRateLimited(t, member, "/ops", "") })
	}
}

func TestAddressesBehindTrustedProxyHaveSeparateRateLimits(t *testing.T) {
	t.Parallel()
	visitor := testserver.Start(t, func(dependencies *api.Dependencies) {
		dependencies.TrustedProxies = []netip.Prefix{netip.MustParsePrefix("127.0.0.0/8")}
	}).NewAnonymousCaller()

	for _, address := range []string{"192.0.2.1", "192.0.2.2"} {
		exhaustBurst(t, func(int) bool { return isRateLimited(t, visitor, "/auth/google", address) })
	}
}

func TestRateLimitIgnoresForwardedAddressOfUntrustedPeer(t *testing.T) {
	t.Parallel()
	visitor := testserver.Start(t).NewAnonymousCaller()

	exhaustBurst(t, func(index int) bool {
		return isRateLimited(t, visitor, "/auth/google", fmt.Sprintf("192.0.2.%d", index%256))
	})
}

// timedOutVerifier fails as a call does at its context's deadline, and succeeds if there is none.
type timedOutVerifier struct{}

func (timedOutVerifier) VerifyIDToken(ctx context.Context, _ string) (domain.Identity, error) {
	if _, hasDeadline := ctx.Deadline(); hasDeadline {
		return domain.Identity{}, context.DeadlineExceeded
	}
	return domain.Identity{}, nil
}

func TestRequestTimeoutIsServiceUnavailable(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, func(dependencies *api.Dependencies) { dependencies.Identity = timedOutVerifier{} })

	err := server.NewAnonymousCaller().SignIn(t.Context(), "omar")

	assert.Equal(t, domain.ErrorCodeServiceUnavailable, domain.GetErrorCode(err))
}

func TestOpRunsUnderStatementTimeout(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.ExecuteSQL("ALTER TABLE deposits ADD timeout text DEFAULT current_setting('statement_timeout')")

	server.CreateUser(domain.RoleMember).CreateDeposit(1_00)

	assert.Equal(t, 1, server.QueryInt("SELECT count(*) FROM deposits WHERE timeout = '10s'"))
}
