package api

import (
	"context"
	"log/slog"
	"net/netip"

	"hirfa/internal/auth"
	"hirfa/internal/domain"
	"hirfa/internal/payment"
	"hirfa/internal/store"
)

// IdentityVerifier verifies a Google ID token.
type IdentityVerifier interface {
	VerifyIDToken(ctx context.Context, idToken string) (domain.Identity, error)
}

// FileStore keeps uploaded files. ReadFile returns fs.ErrNotExist for an unknown name.
type FileStore interface {
	WriteFile(ctx context.Context, name string, content []byte) error
	ReadFile(ctx context.Context, name string) ([]byte, error)
}

// Dependencies is what an entry point hands to the router.
type Dependencies struct {
	Store    *store.Store
	Sessions *auth.Sessions
	Identity IdentityVerifier
	Payments *payment.Stripe
	Files    FileStore
	Logger   *slog.Logger
	// GetPublicURL returns the server's URL, with no trailing slash, for links in a request's response.
	GetPublicURL func(ctx context.Context) string
	// SupportAddress is the email address that the privacy and account deletion pages show.
	SupportAddress string
	// TrustedProxies are the networks whose X-Forwarded-For header is believed.
	TrustedProxies []netip.Prefix
}
