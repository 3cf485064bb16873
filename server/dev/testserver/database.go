package testserver

import (
	"cmp"
	"context"
	"crypto/rand"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"hirfa/dev/devdb"
)

// CreateDatabase returns the URL of an empty database, on the cluster of DATABASE_URL, that is
// dropped when the test ends.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	parsedURL, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), "postgres:///postgres"))
	require.NoError(t, err)
	parsedURL.Path = "/hirfa_test_" + strings.ToLower(rand.Text())
	databaseURL := parsedURL.String()

	require.NoError(t, devdb.CreateIfMissing(t.Context(), databaseURL))
	t.Cleanup(func() { require.NoError(t, devdb.Drop(context.Background(), databaseURL)) })
	return databaseURL
}
