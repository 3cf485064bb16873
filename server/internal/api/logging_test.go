package api_test

import (
	"bytes"
	"context"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hirfa/dev/testserver"
	"hirfa/internal/api"
	"hirfa/internal/domain"
)

// startWithLog also returns a function that stops the server and returns its whole log.
func startWithLog(t *testing.T) (*testserver.Server, func() string) {
	t.Helper()
	var output bytes.Buffer
	server := testserver.Start(t, func(dependencies *api.Dependencies) {
		dependencies.Logger = slog.New(slog.NewTextHandler(&output, nil))
	})
	return server, func() string {
		server.HTTP.Close()
		return output.String()
	}
}

func TestLogHasRequestIDOfResponse(t *testing.T) {
	t.Parallel()
	server, readLog := startWithLog(t)

	requestID := server.NewAnonymousCaller().Send(http.MethodGet, "/sync", "").Header.Get("X-Request-Id")

	require.NotEmpty(t, requestID)
	assert.Regexp(t, "requestId="+requestID+" method=GET route=/sync .* code=unauthorized status=401", readLog())
}

func TestLogHasNoTokenOrPersonalData(t *testing.T) {
	t.Parallel()
	server, readLog := startWithLog(t)
	caller := server.CreateUser(domain.RoleReviewer)
	const privateText = "private-text"
	message := domain.SupportMessageCreatePayload{Subject: privateText, Body: privateText}

	caller.TryOp("supportMessage.create", message)
	caller.TryOp(privateText, message)
	caller.Send(http.MethodPost, "/ops", privateText)
	caller.Send(http.MethodGet, "/admin/programs?search="+privateText, "")
	caller.Send(http.MethodGet, "/"+privateText, "")
	// The detail of PostgreSQL's error quotes the failing row.
	server.ExecuteSQL("ALTER TABLE support_messages ADD CONSTRAINT injected_fault CHECK (false) NOT VALID")
	caller.TryOp("supportMessage.create", message)

	log := readLog()
	require.Contains(t, log, "injected_fault")
	for _, secret := range []string{privateText, caller.Token, caller.User.Email, caller.User.DisplayName, "127.0.0.1"} {
		assert.NotContains(t, log, secret)
	}
}

func TestClientDisconnectIsNotLoggedAsServerError(t *testing.T) {
	t.Parallel()
	server, readLog := startWithLog(t)
	ctx, disconnect := context.WithCancel(t.Context())
	disconnect()

	request := httptest.NewRequestWithContext(ctx, http.MethodGet, "/health", nil)
	server.HTTP.Config.Handler.ServeHTTP(httptest.NewRecorder(), request)

	assert.Regexp(t, "level=INFO .* status=499", readLog())
}
