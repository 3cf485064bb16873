package fakestripe

import (
	"crypto/sha256"
	"fmt"
	"net/http"
	"net/url"
	"slices"
	"strconv"
	"strings"

	"github.com/labstack/echo/v5"
	"github.com/stripe/stripe-go/v85"
)

const (
	paymentIntentPrefix = "pi_"
	priceParam          = "line_items[0][price_data]"
	maxAmount           = 99_999_999
)

// A sample of Stripe's limits, enough to reach each refusal.
var (
	minAmountByCurrency   = map[string]int64{"aed": 200, "myr": 200, "jpy": 50}
	unsupportedCurrencies = []string{"iqd", "irr", "lyd", "sdg", "syp"}
)

func (s *Server) newAPIHandler() http.Handler {
	router := echo.New()
	router.Use(func(next echo.HandlerFunc) echo.HandlerFunc {
		return func(c *echo.Context) error {
			if !s.IsDown.Load() {
				return next(c)
			}
			c.Response().Header().Set("Stripe-Should-Retry", "false")
			return c.JSON(
				http.StatusServiceUnavailable,
				map[string]any{"error": stripe.Error{Type: stripe.ErrorTypeAPI}},
			)
		}
	})
	router.POST("/v1/checkout/sessions", s.createSession)
	router.GET("/v1/checkout/sessions", s.listSessions)
	router.GET("/v1/checkout/sessions/:id", s.retrieveSession)
	return router
}

func (s *Server) createSession(c *echo.Context) error {
	currency := c.FormValue(priceParam + "[currency]")
	amount, err := strconv.ParseInt(c.FormValue(priceParam+"[unit_amount]"), 10, 64)
	if err != nil {
		return err
	}
	successURL, err := url.Parse(c.FormValue("success_url"))
	if err != nil {
		return err
	}
	switch {
	case slices.Contains(unsupportedCurrencies, currency):
		return writeRequestError(c, http.StatusBadRequest, "", priceParam+"[currency]")
	case amount < minAmountByCurrency[currency]:
		return writeRequestError(c, http.StatusBadRequest, stripe.ErrorCodeAmountTooSmall, "")
	case amount > maxAmount:
		return writeRequestError(c, http.StatusBadRequest, stripe.ErrorCodeAmountTooLarge, "")
	}

	// The id derives from the idempotency key, so a repeated key finds its session.
	id := fmt.Sprintf("cs_test_%.12x", sha256.Sum256([]byte(c.Request().Header.Get("Idempotency-Key"))))
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if _, exists := s.sessions[id]; !exists {
		s.sessions[id] = Session{
			ID:            id,
			Status:        "open",
			PaymentStatus: "unpaid",
			AmountTotal:   amount,
			Currency:      currency,
			URL:           successURL.ResolveReference(&url.URL{Path: checkoutPath + id}).String(),
			SuccessURL:    successURL.String(),
			CancelURL:     c.FormValue("cancel_url"),
			ProductName:   c.FormValue(priceParam + "[product_data][name]"),
		}
	}
	return c.JSON(http.StatusOK, s.sessions[id])
}

func (s *Server) retrieveSession(c *echo.Context) error {
	session := s.GetSession(c.Param("id"))
	if session.ID == "" {
		return writeRequestError(c, http.StatusNotFound, stripe.ErrorCodeResourceMissing, "")
	}
	return c.JSON(http.StatusOK, session)
}

func (s *Server) listSessions(c *echo.Context) error {
	sessions := []Session{}
	session := s.GetSession(strings.TrimPrefix(c.QueryParam("payment_intent"), paymentIntentPrefix))
	if session.PaymentIntent != "" {
		sessions = append(sessions, session)
	}
	return c.JSON(http.StatusOK, map[string]any{"object": "list", "data": sessions, "has_more": false})
}

func writeRequestError(c *echo.Context, status int, code stripe.ErrorCode, param string) error {
	return c.JSON(status, map[string]any{
		"error": stripe.Error{Type: stripe.ErrorTypeInvalidRequest, Code: code, Param: param},
	})
}
