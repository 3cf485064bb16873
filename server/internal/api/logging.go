package api

import (
	"context"
	"errors"
	"log/slog"
	"net/http"

	"github.com/labstack/echo/v5"
	"github.com/labstack/echo/v5/middleware"
)

// statusClientClosedRequest is logged, never sent. A phone that loses its connection is not a server error.
const statusClientClosedRequest = 499

// newRequestLogger logs one line per request. It logs the route pattern and the error code, never
// a URL, header, body or 4xx message, since those can hold tokens and personal data.
func newRequestLogger(logger *slog.Logger) echo.MiddlewareFunc {
	return middleware.RequestLoggerWithConfig(middleware.RequestLoggerConfig{
		LogRequestID: true,
		LogMethod:    true,
		LogRoutePath: true,
		LogStatus:    true,
		LogLatency:   true,
		LogValuesFunc: func(c *echo.Context, values middleware.RequestLoggerValues) error {
			level, status := slog.LevelInfo, values.Status
			attributes := []slog.Attr{
				slog.String("requestId", values.RequestID),
				slog.String("method", values.Method),
				slog.String("route", values.RoutePath),
				slog.Duration("latency", values.Latency),
			}
			if values.Error != nil {
				errorStatus, body := describeError(values.Error)
				status = errorStatus
				attributes = append(attributes, slog.String("code", string(body.Code)))
			}
			if errors.Is(values.Error, context.Canceled) {
				status = statusClientClosedRequest
			}
			if status >= http.StatusInternalServerError {
				level = slog.LevelError
				attributes = append(attributes, slog.Any("error", values.Error))
			}
			logger.LogAttrs(c.Request().Context(), level, "request", append(attributes, slog.Int("status", status))...)
			return nil
		},
	})
}
