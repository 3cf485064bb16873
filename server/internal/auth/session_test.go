package auth_test

import (
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hirfa/dev/clock"
	"hirfa/internal/auth"
)

const sessionSecret = "session-secret"

func TestSessionTokenIdentifiesUserUntilItExpires(t *testing.T) {
	var sessionClock clock.Clock
	sessions := auth.NewSessions(sessionSecret, sessionClock.Now)
	userID := uuid.New()
	token, err := sessions.IssueToken(userID)
	require.NoError(t, err)

	sessionClock.SetOffset(auth.SessionLifetime - time.Hour)
	verifiedID, err := sessions.VerifyToken(token)
	require.NoError(t, err)
	assert.Equal(t, userID, verifiedID)

	sessionClock.SetOffset(auth.SessionLifetime)
	_, err = sessions.VerifyToken(token)
	assert.ErrorIs(t, err, jwt.ErrTokenExpired)
}

func TestForeignSessionTokenIsRejected(t *testing.T) {
	claims := jwt.MapClaims{"sub": uuid.NewString(), "exp": time.Now().Add(time.Hour).Unix()}
	for name, testCase := range map[string]struct {
		method jwt.SigningMethod
		key    any
		claims jwt.MapClaims
	}{
		"another secret":    {jwt.SigningMethodHS256, []byte("another-secret"), claims},
		"another algorithm": {jwt.SigningMethodHS512, []byte(sessionSecret), claims},
		"no signature":      {jwt.SigningMethodNone, jwt.UnsafeAllowNoneSignatureType, claims},
		"no expiry":         {jwt.SigningMethodHS256, []byte(sessionSecret), jwt.MapClaims{"sub": uuid.NewString()}},
	} {
		token, err := jwt.NewWithClaims(testCase.method, testCase.claims).SignedString(testCase.key)
		require.NoError(t, err)

		_, err = auth.NewSessions(sessionSecret, time.Now).VerifyToken(token)

		assert.Error(t, err, name)
	}
}
