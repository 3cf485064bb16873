// Package api serves openapi.yaml over HTTP with Echo.
package api

//go:generate go tool oapi-codegen -config oapi-codegen.yaml ../../openapi.yaml

import (
	"fmt"

	"github.com/labstack/echo/v5"
	"github.com/labstack/echo/v5/middleware"
)

// NewRouter returns the handler for every route of openapi.yaml.
func NewRouter(dependencies Dependencies) (*echo.Echo, error) {
	spec, err := GetSpec()
	if err != nil {
		return nil, fmt.Errorf("load OpenAPI document: %w", err)
	}
	compressResponse, err := newCompressor()
	if err != nil {
		return nil, err
	}

	router := echo.New()
	router.Logger = dependencies.Logger
	router.HTTPErrorHandler = handleError
	router.IPExtractor = newIPExtractor(dependencies.TrustedProxies)
	router.Use(
		middleware.RequestID(),
		newRequestLogger(dependencies.Logger),
		middleware.Recover(),
		middleware.Secure(),
		compressResponse,
		newRequestTimeout(),
		newAuthenticator(spec, dependencies.Sessions),
		newRateLimiter(),
		newReviewerGuard(dependencies.Store),
		limitBodySize,
		newRequestValidator(spec),
	)
	RegisterHandlers(router, NewStrictHandler(&handlers{
		Dependencies:   dependencies,
		payloadSchemas: spec.Components.Schemas["OpPayloads"].Value.Properties,
	}, nil))
	return router, nil
}
