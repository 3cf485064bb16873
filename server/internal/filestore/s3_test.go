package filestore_test

import (
	"io/fs"
	"net/http/httptest"
	"testing"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hirfa/internal/config"
	"hirfa/internal/filestore"
)

const existingBucket = "images"

// openBucket returns the production adapter, pointed at gofakes3.
func openBucket(t *testing.T, bucket string) *filestore.S3 {
	t.Helper()
	backend := s3mem.New()
	require.NoError(t, backend.CreateBucket(existingBucket))
	server := httptest.NewServer(gofakes3.New(backend).Server())
	t.Cleanup(server.Close)
	return filestore.NewS3(config.Storage{
		Endpoint:        server.URL,
		Region:          "us-east-1",
		Bucket:          bucket,
		AccessKeyID:     "key",
		SecretAccessKey: "secret",
	})
}

func TestWrittenFileIsReadUnchanged(t *testing.T) {
	bucket := openBucket(t, existingBucket)
	content := []byte("\x89PNG\r\n\x1a\n\x00\xff")
	require.NoError(t, bucket.WriteFile(t.Context(), "well.png", content))

	storedContent, err := bucket.ReadFile(t.Context(), "well.png")

	require.NoError(t, err)
	assert.Equal(t, content, storedContent)
}

func TestUnknownFileIsErrNotExist(t *testing.T) {
	_, err := openBucket(t, existingBucket).ReadFile(t.Context(), "unknown.png")

	assert.ErrorIs(t, err, fs.ErrNotExist)
}

func TestUnknownBucketIsNotReportedAsUnknownFile(t *testing.T) {
	_, err := openBucket(t, "misspelled").ReadFile(t.Context(), "well.png")

	assert.ErrorContains(t, err, "NoSuchBucket")
}
