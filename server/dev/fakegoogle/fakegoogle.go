// Package fakegoogle stands in for Google sign-in.
package fakegoogle

import (
	"context"

	"hirfa/internal/domain"
)

// Verifier accepts any ID token. Each string is one fixed user.
type Verifier struct{}

// VerifyIDToken prefixes the subject, so that it never matches a real account.
func (Verifier) VerifyIDToken(_ context.Context, idToken string) (domain.Identity, error) {
	return domain.Identity{Subject: "test-login:" + idToken, Email: idToken + "@example.org"}, nil
}
