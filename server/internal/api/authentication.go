package api

import (
	"context"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	echojwt "github.com/labstack/echo-jwt/v5"
	"github.com/labstack/echo/v5"

	"hirfa/internal/auth"
	"hirfa/internal/domain"
	"hirfa/internal/store"
)

type userIDKey struct{}

// getUserID returns the subject of the request's session token, or uuid.Nil on a public route.
// The account may be deleted: the store checks that in the query or transaction that it runs.
func getUserID(ctx context.Context) uuid.UUID {
	userID, _ := ctx.Value(userIDKey{}).(uuid.UUID)
	return userID
}

// newAuthenticator requires a session on every route that spec does not mark `security: []`.
func newAuthenticator(spec *openapi3.T, sessions *auth.Sessions) echo.MiddlewareFunc {
	toEchoPath := strings.NewReplacer("{", ":", "}", "")
	needsSession := map[string]bool{}
	for path, pathItem := range spec.Paths.Map() {
		for _, operation := range pathItem.Operations() {
			if operation.Security == nil {
				needsSession[toEchoPath.Replace(path)] = true
			}
		}
	}

	const contextKey = "userID"
	return echojwt.WithConfig(echojwt.Config{
		Skipper:    func(c *echo.Context) bool { return !needsSession[c.Path()] },
		ContextKey: contextKey,
		ParseTokenFunc: func(_ *echo.Context, token string) (any, error) {
			return sessions.VerifyToken(token)
		},
		SuccessHandler: func(c *echo.Context) error {
			// Keeps personal data out of the phone's HTTP cache, which outlives the session.
			c.Response().Header().Set(echo.HeaderCacheControl, "no-store")
			request := c.Request()
			c.SetRequest(request.WithContext(context.WithValue(request.Context(), userIDKey{}, c.Get(contextKey))))
			return nil
		},
		ErrorHandler: func(*echo.Context, error) error {
			return domain.Errorf(domain.ErrorCodeUnauthorized, "the bearer token is missing, malformed or expired")
		},
	})
}

// newReviewerGuard answers 403 on /admin routes unless the database gives the caller the role.
func newReviewerGuard(database *store.Store) echo.MiddlewareFunc {
	return func(next echo.HandlerFunc) echo.HandlerFunc {
		return func(c *echo.Context) error {
			if !strings.HasPrefix(c.Path(), "/admin/") {
				return next(c)
			}
			ctx := c.Request().Context()
			user, err := database.FindActiveUser(ctx, getUserID(ctx))
			if err != nil {
				return err
			}
			if !user.HasRole(domain.RoleReviewer) {
				return echo.NewHTTPError(echo.ErrForbidden.StatusCode(), "role reviewer is required")
			}
			return next(c)
		}
	}
}
