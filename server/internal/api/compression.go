package api

import (
	"net/http"

	"github.com/klauspost/compress/gzhttp"
	"github.com/labstack/echo/v5"
)

// minGzipBytes leaves small responses uncompressed: they fit one packet anyway.
const minGzipBytes = 1024

// newCompressor gzips text responses. Echo's own middleware resets a compressor for every
// response, compressed or not, which takes a seventh of the CPU time of an op.
func newCompressor() (echo.MiddlewareFunc, error) {
	wrapHandler, err := gzhttp.NewWrapper(
		gzhttp.MinSize(minGzipBytes),
		gzhttp.ContentTypes([]string{"application/json", "text/csv", "text/html"}),
		gzhttp.EnableZstd(false),
	)
	compress := echo.WrapMiddleware(func(next http.Handler) http.Handler { return wrapHandler(next) })
	return func(next echo.HandlerFunc) echo.HandlerFunc {
		handle := compress(next)
		return func(c *echo.Context) error {
			// handleError runs after gzhttp has released its writer, so it needs the original.
			defer c.SetResponse(c.Response())
			return handle(c)
		}
	}, err
}
