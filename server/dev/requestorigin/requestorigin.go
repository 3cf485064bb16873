// Package requestorigin stands in for PUBLIC_URL. The browser preview reaches the dev server as
// localhost and a phone by a LAN address, so each gets links to the host that it asked for.
package requestorigin

import (
	"context"
	"net/http"
)

type originKey struct{}

// WrapHandler makes each request's origin available to GetURL.
func WrapHandler(next http.Handler) http.Handler {
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		ctx := context.WithValue(request.Context(), originKey{}, "http://"+request.Host)
		next.ServeHTTP(writer, request.WithContext(ctx))
	})
}

// GetURL returns the origin of the request that ctx belongs to.
func GetURL(ctx context.Context) string {
	origin, _ := ctx.Value(originKey{}).(string)
	return origin
}
