package testserver

import (
	"net/http"
	"net/url"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"hirfa/dev/apiclient"
	"hirfa/internal/domain"
)

// Caller is an API client whose methods fail the test on an unexpected error.
type Caller struct {
	apiclient.Client
	t      testing.TB
	cursor string
}

// NewAnonymousCaller returns a caller with no session.
func (s *Server) NewAnonymousCaller() *Caller {
	return &Caller{t: s.t, Client: apiclient.Client{BaseURL: s.HTTP.URL, HTTPClient: s.HTTP.Client()}}
}

// CreateUser signs in a new user who lives in Pakistan and holds roles.
func (s *Server) CreateUser(roles ...domain.Role) *Caller {
	s.t.Helper()
	caller := s.NewAnonymousCaller()
	require.NoError(s.t, caller.SignIn(s.t.Context(), uuid.NewString()))
	s.ExecuteSQL("UPDATE users SET roles = $1 WHERE id = $2", append([]domain.Role{}, roles...), caller.User.ID)
	caller.User = ExecuteOp[domain.User](caller, "user.update",
		domain.UserUpdatePayload{DisplayName: "Test User", Country: "PK", Currency: "USD"})
	return caller
}

// ExecuteOp sends an op that must succeed, and returns its record.
func ExecuteOp[Record any](caller *Caller, op string, payload any) Record {
	caller.t.Helper()
	var record Record
	require.NoError(caller.t, caller.SendOp(caller.t.Context(), uuid.New(), op, payload, &record))
	return record
}

// Accepted is the outcome of an op that succeeded.
const Accepted domain.ErrorCode = ""

// TryOp sends an op and returns its error code, or Accepted. It is safe for concurrent use.
func (c *Caller) TryOp(op string, payload any) domain.ErrorCode {
	c.t.Helper()
	return c.getOutcome(c.SendOp(c.t.Context(), uuid.New(), op, payload, nil))
}

// getOutcome returns the code of err. An error without a code fails the test.
func (c *Caller) getOutcome(err error) domain.ErrorCode {
	c.t.Helper()
	code := domain.GetErrorCode(err)
	if err != nil && code == Accepted {
		c.t.Errorf("send request: %v", err)
	}
	return code
}

// Send sends a raw request.
func (c *Caller) Send(method, path, body string) apiclient.Response {
	c.t.Helper()
	response, err := c.SendRequest(c.t.Context(), method, path, []byte(body), nil)
	require.NoError(c.t, err)
	return response
}

// Get sends a GET request that must succeed, and returns its decoded body.
func Get[Body any](caller *Caller, path string) Body {
	caller.t.Helper()
	var body Body
	require.NoError(caller.t, caller.Send(http.MethodGet, path, "").Decode(&body))
	return body
}

// SyncNextPage returns the sync page that follows the caller's previous one.
func (c *Caller) SyncNextPage() domain.SyncPage {
	c.t.Helper()
	path := "/sync"
	if c.cursor != "" {
		path += "?since=" + url.QueryEscape(c.cursor)
	}
	page := Get[domain.SyncPage](c, path)
	c.cursor = page.Cursor
	return page
}

// RunConcurrently calls attempt from attemptCount goroutines at once and counts each outcome.
func RunConcurrently(attemptCount int, attempt func(index int) domain.ErrorCode) map[domain.ErrorCode]int {
	outcomes := make([]domain.ErrorCode, attemptCount)
	var group sync.WaitGroup
	for index := range attemptCount {
		group.Go(func() { outcomes[index] = attempt(index) })
	}
	group.Wait()

	counts := map[domain.ErrorCode]int{}
	for _, outcome := range outcomes {
		counts[outcome]++
	}
	return counts
}
