package api_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hirfa/dev/testserver"
	"hirfa/internal/domain"
)

const pngSignature = "\x89PNG\r\n\x1a\n"

// uploadAsJPEG declares content as a JPEG, whatever it is.
func uploadAsJPEG(t *testing.T, caller *testserver.Caller, content string) (string, domain.ErrorCode) {
	t.Helper()
	header := http.Header{"Content-Type": {"image/jpeg"}}
	response, err := caller.SendRequest(t.Context(), http.MethodPost, "/admin/images", []byte(content), header)
	require.NoError(t, err)
	var image domain.UploadedImage
	err = response.Decode(&image)
	return image.URL, domain.GetErrorCode(err)
}

func TestUploadedImageIsServedWithTypeOfItsContent(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	reviewer := server.CreateUser(domain.RoleReviewer)
	for contentType, content := range map[string]string{
		"image/png":  pngSignature + "pixels",
		"image/jpeg": "\xff\xd8\xffpixels",
		"image/webp": "RIFF\x00\x00\x00\x00WEBPVP8 pixels",
	} {
		path, code := uploadAsJPEG(t, reviewer, content)
		require.Equal(t, testserver.Accepted, code)

		response := server.NewAnonymousCaller().Send(http.MethodGet, path, "")

		assert.Equal(t, content, string(response.Body))
		assert.Equal(t, contentType, response.Header.Get("Content-Type"))
		assert.Equal(t, "nosniff", response.Header.Get("X-Content-Type-Options"))
	}
}

func TestUploadRejectsOtherContent(t *testing.T) {
	t.Parallel()
	reviewer := testserver.Start(t).CreateUser(domain.RoleReviewer)
	for _, content := range []string{"<html><script></script>", `<svg xmlns="http://www.w3.org/2000/svg"/>`, "GIF89a"} {
		_, code := uploadAsJPEG(t, reviewer, content)

		assert.Equal(t, domain.ErrorCodeInvalidImage, code, content)
	}
}

func TestUploadIsLimitedToTwoMebibytes(t *testing.T) {
	t.Parallel()
	reviewer := testserver.Start(t).CreateUser(domain.RoleReviewer)
	largestImage := pngSignature + strings.Repeat("x", 2<<20-len(pngSignature))

	_, codeAtLimit := uploadAsJPEG(t, reviewer, largestImage)
	_, codeOverLimit := uploadAsJPEG(t, reviewer, largestImage+"x")

	assert.Equal(t, testserver.Accepted, codeAtLimit)
	assert.Equal(t, domain.ErrorCodeRequestTooLarge, codeOverLimit)
}

func TestImageRouteServesOnlyUploadedNames(t *testing.T) {
	t.Parallel()
	visitor := testserver.Start(t).NewAnonymousCaller()

	unknownImage := visitor.Send(http.MethodGet, "/images/"+strings.Repeat("a", 64)+".png", "")
	parentPath := visitor.Send(http.MethodGet, "/images/..%2Fimage.png", "")

	assert.Equal(t, http.StatusNotFound, unknownImage.Status)
	assert.Equal(t, http.StatusUnprocessableEntity, parentPath.Status)
}
