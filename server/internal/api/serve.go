package api

import (
	"context"
	"net/http"
	"time"

	"github.com/labstack/echo/v5"
)

// Serve listens on address until ctx is cancelled, then lets running requests finish.
func Serve(ctx context.Context, address string, handler http.Handler) error {
	return echo.StartConfig{
		Address:         address,
		HideBanner:      true,
		GracefulTimeout: requestTimeout,
		BeforeServeFunc: func(server *http.Server) error {
			server.ReadHeaderTimeout = 10 * time.Second
			server.ReadTimeout = time.Minute
			server.WriteTimeout = 10 * time.Minute
			server.IdleTimeout = 2 * time.Minute
			server.MaxHeaderBytes = 32 << 10
			return nil
		},
	}.Start(ctx, handler)
}
