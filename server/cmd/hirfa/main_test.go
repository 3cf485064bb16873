package main

import (
	"log"
	"net/http"
	"net/http/httptest"
	"os"
	"os/exec"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// binaryPath is the production binary, built outside the repository.
var binaryPath string

func TestMain(m *testing.M) {
	outputDirectory, err := os.MkdirTemp("", "hirfa-binary")
	if err != nil {
		log.Panic(err)
	}
	defer os.RemoveAll(outputDirectory)
	binaryPath = filepath.Join(outputDirectory, "hirfa")
	if output, err := exec.Command("go", "build", "-o", binaryPath, ".").CombinedOutput(); err != nil {
		log.Panicf("go build: %v\n%s", err, output)
	}
	m.Run()
}

// newRequiredSettings returns a valid value for each required variable. No service behind them works.
func newRequiredSettings(t *testing.T) map[string]string {
	t.Helper()
	service := httptest.NewServer(http.NotFoundHandler())
	t.Cleanup(service.Close)
	return map[string]string{
		"DATABASE_URL":          "postgres:///hirfa?host=" + t.TempDir(),
		"PUBLIC_URL":            "https://hirfa.example.org",
		"SESSION_SECRET":        strings.Repeat("s", 32),
		"GOOGLE_CLIENT_IDS":     "ios-client, android-client",
		"STRIPE_SECRET_KEY":     "sk_test_unused",
		"STRIPE_WEBHOOK_SECRET": "whsec_unused",
		"SMTP_HOST":             "127.0.0.1",
		"SMTP_USERNAME":         "hirfa",
		"SMTP_PASSWORD":         "password",
		"MAIL_FROM":             "hirfa@example.org",
		"SUPPORT_EMAIL":         "help@example.org",
		"S3_ENDPOINT":           service.URL,
		"S3_REGION":             "us-east-1",
		"S3_BUCKET":             "images",
		"S3_ACCESS_KEY_ID":      "key",
		"S3_SECRET_ACCESS_KEY":  "secret",
	}
}

// newCommand runs the binary in an empty directory, with only settings and the PG* variables.
func newCommand(t *testing.T, settings map[string]string, args ...string) *exec.Cmd {
	t.Helper()
	command := exec.CommandContext(t.Context(), binaryPath, args...)
	command.Dir = t.TempDir()
	command.Env = []string{"HTTP_ADDRESS=127.0.0.1:0"}
	for _, variable := range os.Environ() {
		if strings.HasPrefix(variable, "PG") {
			command.Env = append(command.Env, variable)
		}
	}
	for name, value := range settings {
		command.Env = append(command.Env, name+"="+value)
	}
	return command
}

func TestBinaryLinksNothingFromDev(t *testing.T) {
	packages, err := exec.Command("go", "list", "-deps", ".").Output()

	require.NoError(t, err)
	assert.Contains(t, string(packages), "hirfa/internal/api")
	assert.NotContains(t, string(packages), "hirfa/dev")
}

func TestUnknownCommandPrintsUsage(t *testing.T) {
	output, err := newCommand(t, nil, "start").CombinedOutput()

	require.Error(t, err)
	assert.Equal(t, usage+"\n", string(output))
}
