package api_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hirfa/dev/testserver"
)

func TestOnlyLargeResponseIsCompressed(t *testing.T) {
	t.Parallel()
	member := testserver.StartWithProgram(t).CreateMember(500_00)

	for path, expectedEncoding := range map[string]string{
		"/sync": "gzip",
		"/sync?since=" + member.SyncNextPage().Cursor: "",
	} {
		header := http.Header{"Accept-Encoding": {"gzip, br, zstd"}}
		response, err := member.SendRequest(t.Context(), http.MethodGet, path, nil, header)

		require.NoError(t, err)
		assert.Equal(t, expectedEncoding, response.Header.Get("Content-Encoding"), path)
	}
}
