// Package auth verifies Google ID tokens and issues session tokens.
package auth

import (
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
)

// SessionLifetime is how long a session token is valid.
const SessionLifetime = 90 * 24 * time.Hour

// Sessions issues and verifies session tokens. A token holds only the user id: roles are read
// from the database on each request.
type Sessions struct {
	secret  []byte
	getTime func() time.Time
	parser  *jwt.Parser
}

// NewSessions returns Sessions that sign with secret.
func NewSessions(secret string, getTime func() time.Time) *Sessions {
	return &Sessions{
		secret:  []byte(secret),
		getTime: getTime,
		parser: jwt.NewParser(
			jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}),
			jwt.WithExpirationRequired(),
			jwt.WithTimeFunc(getTime),
		),
	}
}

// IssueToken returns a session token for userID.
func (s *Sessions) IssueToken(userID uuid.UUID) (string, error) {
	return jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		Subject:   userID.String(),
		ExpiresAt: jwt.NewNumericDate(s.getTime().Add(SessionLifetime)),
	}).SignedString(s.secret)
}

// VerifyToken returns the user id of a valid session token.
func (s *Sessions) VerifyToken(token string) (uuid.UUID, error) {
	var claims jwt.RegisteredClaims
	getKey := func(*jwt.Token) (any, error) { return s.secret, nil }
	if _, err := s.parser.ParseWithClaims(token, &claims, getKey); err != nil {
		return uuid.Nil, err
	}
	return uuid.Parse(claims.Subject)
}
