package api

import (
	"context"
	"crypto/sha256"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"net/http"
	"strconv"

	"hirfa/internal/domain"
)

var extensionByImageType = map[string]string{"image/jpeg": "jpg", "image/png": "png", "image/webp": "webp"}

func (h *handlers) UploadImage(
	ctx context.Context, request UploadImageRequestObject,
) (UploadImageResponseObject, error) {
	content, err := io.ReadAll(request.Body)
	if err != nil {
		return nil, err
	}
	contentType := http.DetectContentType(content)
	extension, ok := extensionByImageType[contentType]
	if !ok {
		return nil, domain.Errorf(
			domain.ErrorCodeInvalidImage,
			"the body is %s, expected JPEG, PNG or WebP",
			contentType,
		)
	}
	name := fmt.Sprintf("%x.%s", sha256.Sum256(content), extension)
	if err := h.Files.WriteFile(ctx, name, content); err != nil {
		return nil, newStorageError(err)
	}
	return UploadImage200JSONResponse{URL: domain.ImagePathPrefix + name}, nil
}

func (h *handlers) GetImage(ctx context.Context, request GetImageRequestObject) (GetImageResponseObject, error) {
	content, err := h.Files.ReadFile(ctx, request.Name)
	if errors.Is(err, fs.ErrNotExist) {
		body := domain.ErrorBody{Code: domain.ErrorCodeNotFound, Message: "image " + request.Name + " not found"}
		return GetImagedefaultJSONResponse{StatusCode: http.StatusNotFound, Body: body}, nil
	}
	if err != nil {
		return nil, newStorageError(err)
	}
	return immutableImageResponse(content), nil
}

func newStorageError(cause error) error {
	return errors.Join(domain.Errorf(domain.ErrorCodeServiceUnavailable, "file storage is unavailable"), cause)
}

// immutableImageResponse may be cached forever, because an image's name is the hash of its content.
type immutableImageResponse []byte

func (content immutableImageResponse) VisitGetImageResponse(writer http.ResponseWriter) error {
	writer.Header().Set("Cache-Control", "public, max-age=31536000, immutable")
	writer.Header().Set("Content-Type", http.DetectContentType(content))
	writer.Header().Set("Content-Length", strconv.Itoa(len(content)))
	_, err := writer.Write(content)
	return err
}
