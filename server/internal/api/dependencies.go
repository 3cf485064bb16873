package api

import (
	"context"
	"log/slog"
	"net/netip"

	"hirfa/internal/auth"
	"hirfa/internal/domain"
	"hirfa/internal/store"
)

// IdentityVerifier verifies a Google ID token.
type IdentityVerifier interface {
	VerifyIDToken(ctx context.Context, idToken string) (domain.Identity, error)
}

// Dependencies is what an entry point hands to the router.
type Dependencies struct {
	Store    *store.Store
	Sessions *auth.Sessions
	Identity IdentityVerifier
	Logger   *slog.Logger
	// TrustedProxies are the networks whose X-Forwarded-For header is believed.
	TrustedProxies []netip.Prefix
}
