package auth

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"slices"
	"time"

	"google.golang.org/api/idtoken"
	"google.golang.org/api/option"

	"hirfa/internal/domain"
)

const keyDownloadTimeout = 5 * time.Second

var googleIssuers = []string{"accounts.google.com", "https://accounts.google.com"}

// GoogleVerifier verifies ID tokens against Google's published keys.
type GoogleVerifier struct {
	validator *idtoken.Validator
	clientIDs []string
}

// NewGoogleVerifier accepts tokens issued to clientIDs, and downloads keys through transport.
func NewGoogleVerifier(ctx context.Context, clientIDs []string, transport http.RoundTripper) (*GoogleVerifier, error) {
	client := &http.Client{Transport: keyTransport{transport}, Timeout: keyDownloadTimeout}
	validator, err := idtoken.NewValidator(ctx, option.WithHTTPClient(client))
	if err != nil {
		return nil, fmt.Errorf("create ID token validator: %w", err)
	}
	return &GoogleVerifier{validator: validator, clientIDs: clientIDs}, nil
}

// VerifyIDToken returns the identity in idToken. idtoken checks the signature and the expiry;
// the issuer, the audience and email_verified are checked here.
func (v *GoogleVerifier) VerifyIDToken(ctx context.Context, idToken string) (domain.Identity, error) {
	payload, err := v.validator.Validate(ctx, idToken, "")
	if _, isDownloadError := errors.AsType[*url.Error](err); isDownloadError {
		return domain.Identity{}, errors.Join(
			domain.Errorf(domain.ErrorCodeServiceUnavailable, "Google signing keys are unavailable"), err)
	}
	switch {
	case err != nil:
		return domain.Identity{}, newInvalidTokenError("is malformed, expired or wrongly signed")
	case !slices.Contains(googleIssuers, payload.Issuer):
		return domain.Identity{}, newInvalidTokenError("has an unexpected issuer")
	case !slices.Contains(v.clientIDs, payload.Audience):
		return domain.Identity{}, newInvalidTokenError("has an unexpected audience")
	case payload.Claims["email_verified"] != true:
		return domain.Identity{}, newInvalidTokenError("has no verified email")
	}

	email, _ := payload.Claims["email"].(string)
	name, _ := payload.Claims["name"].(string)
	return domain.Identity{Subject: payload.Subject, Email: email, Name: name}, nil
}

func newInvalidTokenError(reason string) error {
	return domain.FieldErrorf(domain.ErrorCodeUnauthorized, "idToken", "%s", reason)
}

// keyTransport turns an HTTP error status into a transport error. idtoken reports such a status
// as an untyped error, which cannot be told from an invalid token.
type keyTransport struct {
	base http.RoundTripper
}

func (t keyTransport) RoundTrip(request *http.Request) (*http.Response, error) {
	response, err := t.base.RoundTrip(request)
	if err == nil && response.StatusCode >= http.StatusBadRequest {
		return nil, errors.Join(fmt.Errorf("unexpected status %d", response.StatusCode), response.Body.Close())
	}
	return response, err
}
