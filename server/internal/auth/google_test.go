package auth_test

import (
	"crypto/rand"
	"crypto/rsa"
	"encoding/base64"
	"errors"
	"fmt"
	"io"
	"maps"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hirfa/internal/auth"
	"hirfa/internal/domain"
)

// keyEndpoint answers the download of Google's keys without a network.
type keyEndpoint struct {
	key    *rsa.PrivateKey
	status int
	err    error
}

func (e keyEndpoint) RoundTrip(*http.Request) (*http.Response, error) {
	if e.err != nil {
		return nil, e.err
	}
	body := fmt.Sprintf(`{"keys": [{"kid": "local", "e": "AQAB", "n": %q}]}`,
		base64.RawURLEncoding.EncodeToString(e.key.N.Bytes()))
	return &http.Response{StatusCode: e.status, Body: io.NopCloser(strings.NewReader(body))}, nil
}

func generateKey(t *testing.T) *rsa.PrivateKey {
	t.Helper()
	key, err := rsa.GenerateKey(rand.Reader, 2048)
	require.NoError(t, err)
	return key
}

func signIDToken(t *testing.T, key *rsa.PrivateKey, overrides jwt.MapClaims) string {
	t.Helper()
	claims := jwt.MapClaims{
		"iss":            "https://accounts.google.com",
		"aud":            "ios-client",
		"sub":            "1234",
		"exp":            time.Now().Add(time.Hour).Unix(),
		"email":          "omar@example.org",
		"email_verified": true,
		"name":           "Omar Farouk",
	}
	maps.Copy(claims, overrides)
	token := jwt.NewWithClaims(jwt.SigningMethodRS256, claims)
	token.Header["kid"] = "local"
	idToken, err := token.SignedString(key)
	require.NoError(t, err)
	return idToken
}

func verifyIDToken(t *testing.T, endpoint keyEndpoint, idToken string) (domain.Identity, error) {
	t.Helper()
	verifier, err := auth.NewGoogleVerifier(t.Context(), []string{"ios-client", "android-client"}, endpoint)
	require.NoError(t, err)
	return verifier.VerifyIDToken(t.Context(), idToken)
}

func TestIDTokenOfEachClientIsAccepted(t *testing.T) {
	key := generateKey(t)
	for _, clientID := range []string{"ios-client", "android-client"} {
		idToken := signIDToken(t, key, jwt.MapClaims{"aud": clientID})

		identity, err := verifyIDToken(t, keyEndpoint{key: key, status: http.StatusOK}, idToken)

		require.NoError(t, err)
		assert.Equal(t, domain.Identity{Subject: "1234", Email: "omar@example.org", Name: "Omar Farouk"}, identity)
	}
}

func TestInvalidIDTokenIsUnauthorized(t *testing.T) {
	key := generateKey(t)
	for name, idToken := range map[string]string{
		"malformed":        "reviewer",
		"another key":      signIDToken(t, generateKey(t), nil),
		"expired":          signIDToken(t, key, jwt.MapClaims{"exp": time.Now().Add(-time.Minute).Unix()}),
		"another issuer":   signIDToken(t, key, jwt.MapClaims{"iss": "https://example.org"}),
		"another audience": signIDToken(t, key, jwt.MapClaims{"aud": "another-client"}),
		"empty audience":   signIDToken(t, key, jwt.MapClaims{"aud": ""}),
		"unverified email": signIDToken(t, key, jwt.MapClaims{"email_verified": false}),
	} {
		_, err := verifyIDToken(t, keyEndpoint{key: key, status: http.StatusOK}, idToken)

		assert.Equal(t, domain.ErrorCodeUnauthorized, domain.GetErrorCode(err), name)
	}
}

func TestFailedKeyDownloadIsServiceUnavailable(t *testing.T) {
	key := generateKey(t)
	for _, endpoint := range []keyEndpoint{
		{key: key, status: http.StatusInternalServerError},
		{err: errors.New("connection refused")},
	} {
		_, err := verifyIDToken(t, endpoint, signIDToken(t, key, nil))

		assert.Equal(t, domain.ErrorCodeServiceUnavailable, domain.GetErrorCode(err))
	}
}
