package main

import (
	"encoding/json"
	"io"
	"net/http"
	"os/exec"
	"syscall"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hirfa/dev/apiclient"
	"hirfa/dev/testserver"
)

const waitTimeout, pollInterval = time.Minute, 10 * time.Millisecond

type replica struct {
	command *exec.Cmd
	log     io.Reader
}

func startReplica(t *testing.T, databaseURL string) replica {
	t.Helper()
	settings := newRequiredSettings(t)
	settings["DATABASE_URL"] = databaseURL
	command := newCommand(t, settings, "serve")
	command.Stderr = t.Output()
	log, err := command.StdoutPipe()
	require.NoError(t, err)
	require.NoError(t, command.Start())
	t.Cleanup(func() { _ = command.Wait() })
	return replica{command: command, log: log}
}

// waitUntilListening returns a client for the address in the replica's first log line.
func (r replica) waitUntilListening(t *testing.T) *apiclient.Client {
	t.Helper()
	var entry struct{ Address string }
	require.NoError(t, json.NewDecoder(r.log).Decode(&entry))
	return &apiclient.Client{BaseURL: "http://" + entry.Address, HTTPClient: http.DefaultClient}
}

func TestServeNamesEveryMissingSetting(t *testing.T) {
	output, err := newCommand(t, nil, "serve").CombinedOutput()

	require.Error(t, err)
	for name := range newRequiredSettings(t) {
		assert.Contains(t, string(output), name)
	}
}

func TestServeNamesInvalidSetting(t *testing.T) {
	for name, value := range map[string]string{
		"SESSION_SECRET":        "short",
		"PUBLIC_URL":            "hirfa.example.org",
		"SUPPORT_EMAIL":         "help",
		"STRIPE_WEBHOOK_SECRET": " \n",
		"GOOGLE_CLIENT_IDS":     "ios-client,",
	} {
		settings := newRequiredSettings(t)
		settings[name] = value

		output, err := newCommand(t, settings, "serve").CombinedOutput()

		require.Error(t, err)
		assert.Contains(t, string(output), name)
	}
}

func TestReplicasStartedTogetherMigrateAndServe(t *testing.T) {
	databaseURL := testserver.CreateDatabase(t)

	for _, replica := range []replica{startReplica(t, databaseURL), startReplica(t, databaseURL)} {
		const unknownProjectPath = "/projects/00000000-0000-4000-8000-000000000001"
		response, err := replica.waitUntilListening(t).
			SendRequest(t.Context(), http.MethodGet, unknownProjectPath, nil, nil)

		require.NoError(t, err)
		assert.Contains(t, string(response.Body), "<h1>Project not found</h1>")
	}
}

func TestProductionRejectsTestLogin(t *testing.T) {
	client := startReplica(t, testserver.CreateDatabase(t)).waitUntilListening(t)

	assert.ErrorContains(t, client.SignIn(t.Context(), "reviewer"), "unauthorized")
}

func TestShutdownFinishesRunningRequest(t *testing.T) {
	giving := testserver.Start(t).CreateGivingFixture(testserver.NewProjectPayload())
	replica := startReplica(t, giving.DatabaseURL)
	client := replica.waitUntilListening(t)
	lock, err := giving.DB.BeginTx(t.Context(), nil)
	require.NoError(t, err)
	_, err = lock.Exec("LOCK TABLE projects")
	require.NoError(t, err)
	requestErrors := make(chan error, 1)
	go func() { requestErrors <- client.GetJSON(t.Context(), "/projects/"+giving.Project.ID.String(), nil) }()
	require.Eventually(t, func() bool {
		return giving.QueryInt(`SELECT count(*) FROM pg_stat_activity
			WHERE datname = current_database() AND wait_event_type = 'Lock'`) > 0
	}, waitTimeout, pollInterval)

	require.NoError(t, replica.command.Process.Signal(syscall.SIGTERM))
	require.Eventually(
		t,
		func() bool { return client.GetJSON(t.Context(), "/health", nil) != nil },
		waitTimeout,
		pollInterval,
	)
	require.NoError(t, lock.Rollback())

	assert.NoError(t, <-requestErrors)
	assert.NoError(t, replica.command.Wait())
}
