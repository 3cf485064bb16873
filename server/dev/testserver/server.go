// Package testserver runs the production router on an isolated database, for tests.
package testserver

import (
	"database/sql"
	"log/slog"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/require"

	"hirfa/dev/clock"
	"hirfa/dev/diskstore"
	"hirfa/dev/fakegoogle"
	"hirfa/dev/fakestripe"
	"hirfa/dev/requestorigin"
	"hirfa/internal/api"
	"hirfa/internal/auth"
	"hirfa/internal/store"
)

// SessionSecret signs the session tokens of every test server.
const SessionSecret = "test-session-secret"

// Server is one test's server.
type Server struct {
	HTTP        *httptest.Server
	Store       *store.Store
	Clock       clock.Clock
	Stripe      *fakestripe.Server
	DatabaseURL string
	// DB is a separate connection pool, for assertions on what is stored.
	DB *sql.DB
	t  testing.TB
}

// Start returns a server that stops when the test ends. Each override may replace dependencies.
func Start(t testing.TB, overrides ...func(*api.Dependencies)) *Server {
	t.Helper()
	return StartOnDatabase(t, CreateDatabase(t), overrides...)
}

// StartOnDatabase is Start on an existing database, such as another server's.
func StartOnDatabase(t testing.TB, databaseURL string, overrides ...func(*api.Dependencies)) *Server {
	t.Helper()
	require.NoError(t, store.Migrate(t.Context(), databaseURL))

	server := &Server{t: t, DatabaseURL: databaseURL, Stripe: fakestripe.Start()}
	t.Cleanup(server.Stripe.Close)
	var err error
	server.Store, err = store.Open(databaseURL, server.Clock.Now)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, server.Store.Close()) })
	server.DB, err = sql.Open("pgx", databaseURL)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, server.DB.Close()) })

	dependencies := api.Dependencies{
		Store:          server.Store,
		Sessions:       auth.NewSessions(SessionSecret, server.Clock.Now),
		Identity:       fakegoogle.Verifier{},
		Payments:       server.Stripe.NewClient(),
		Files:          diskstore.Store{Directory: t.TempDir()},
		GetPublicURL:   requestorigin.GetURL,
		SupportAddress: "support@example.org",
		Logger:         slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelError})),
	}
	for _, override := range overrides {
		override(&dependencies)
	}
	router, err := api.NewRouter(dependencies)
	require.NoError(t, err)
	server.HTTP = httptest.NewServer(requestorigin.WrapHandler(server.Stripe.WrapRouter(router)))
	t.Cleanup(server.HTTP.Close)
	return server
}

// QueryInt returns the single integer that query selects.
func (s *Server) QueryInt(query string, args ...any) int {
	s.t.Helper()
	var value int
	require.NoError(s.t, s.DB.QueryRowContext(s.t.Context(), query, args...).Scan(&value))
	return value
}

// ExecuteSQL runs a statement that must succeed.
func (s *Server) ExecuteSQL(statement string, args ...any) {
	s.t.Helper()
	_, err := s.DB.ExecContext(s.t.Context(), statement, args...)
	require.NoError(s.t, err)
}
