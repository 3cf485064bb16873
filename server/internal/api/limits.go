package api

import (
	"net"
	"net/netip"
	"time"

	"github.com/google/uuid"
	"github.com/labstack/echo/v5"
	"github.com/labstack/echo/v5/middleware"
)

const (
	maxBodyBytes  = 256 << 10
	maxImageBytes = 2 << 20

	// The burst holds a whole day's outbox.
	requestBurst      = 1000
	requestsPerSecond = 100

	requestTimeout = 15 * time.Second
)

func limitBodySize(next echo.HandlerFunc) echo.HandlerFunc {
	handleImage := middleware.BodyLimit(maxImageBytes)(next)
	handleOther := middleware.BodyLimit(maxBodyBytes)(next)
	return func(c *echo.Context) error {
		if c.Path() == "/admin/images" {
			return handleImage(c)
		}
		return handleOther(c)
	}
}

// newRequestTimeout exempts exports, which only the server's write timeout bounds.
func newRequestTimeout() echo.MiddlewareFunc {
	return middleware.ContextTimeoutWithConfig(middleware.ContextTimeoutConfig{
		Timeout: requestTimeout,
		Skipper: func(c *echo.Context) bool { return c.Path() == "/admin/exports/:dataset" },
	})
}

// newRateLimiter counts signed-in requests per user, since a whole town can share one carrier
// address, and the others per address.
func newRateLimiter() echo.MiddlewareFunc {
	return middleware.RateLimiterWithConfig(middleware.RateLimiterConfig{
		Store: middleware.NewRateLimiterMemoryStoreWithConfig(middleware.RateLimiterMemoryStoreConfig{
			Rate:      requestsPerSecond,
			Burst:     requestBurst,
			ExpiresIn: time.Minute,
		}),
		IdentifierExtractor: func(c *echo.Context) (string, error) {
			if userID := getUserID(c.Request().Context()); userID != uuid.Nil {
				return userID.String(), nil
			}
			return c.RealIP(), nil
		},
	})
}

func newIPExtractor(trustedProxies []netip.Prefix) echo.IPExtractor {
	options := []echo.TrustOption{echo.TrustLoopback(false), echo.TrustLinkLocal(false), echo.TrustPrivateNet(false)}
	for _, prefix := range trustedProxies {
		options = append(options, echo.TrustIPRange(&net.IPNet{
			IP:   prefix.Addr().AsSlice(),
			Mask: net.CIDRMask(prefix.Bits(), prefix.Addr().BitLen()),
		}))
	}
	return echo.ExtractIPFromXFFHeader(options...)
}
