// Package fakestripe stands in for Stripe: the API that the real client calls, a checkout page, and
// signed webhooks to the real handler. It keeps its sessions in memory.
package fakestripe

import (
	"net/http"
	"net/http/httptest"
	"sync"
	"sync/atomic"

	"hirfa/internal/config"
	"hirfa/internal/payment"
)

// WebhookSecret signs every event.
const WebhookSecret = "whsec_development"

// Session is a Checkout session, with Stripe's property names and units.
type Session struct {
	ID            string `json:"id"`
	Status        string `json:"status"`
	PaymentStatus string `json:"payment_status"`
	PaymentIntent string `json:"payment_intent,omitempty"`
	AmountTotal   int64  `json:"amount_total"`
	Currency      string `json:"currency"`
	URL           string `json:"url,omitempty"`
	SuccessURL    string `json:"success_url"`
	CancelURL     string `json:"cancel_url"`
	ProductName   string `json:"-"`
}

// Server is one Stripe account.
type Server struct {
	// IsDown makes the API answer 503.
	IsDown atomic.Bool

	api            *httptest.Server
	webhookHandler http.Handler
	mutex          sync.Mutex
	sessions       map[string]Session
}

// Start serves the API on a loopback port until Close.
func Start() *Server {
	server := &Server{sessions: map[string]Session{}}
	server.api = httptest.NewServer(server.newAPIHandler())
	return server
}

// Close stops the API.
func (s *Server) Close() {
	s.api.Close()
}

// NewClient returns the production client, pointed at s.
func (s *Server) NewClient() *payment.Stripe {
	return payment.NewStripe(config.Stripe{
		APIURL:        s.api.URL,
		SecretKey:     "sk_test_development",
		WebhookSecret: WebhookSecret,
	})
}

// WrapRouter serves the checkout pages beside router, and sends it the webhooks.
func (s *Server) WrapRouter(router http.Handler) http.Handler {
	s.webhookHandler = router
	mux := http.NewServeMux()
	mux.Handle("/", router)
	mux.Handle("GET "+checkoutPath+"{id}", s.requireSession(showCheckout))
	mux.Handle("POST "+checkoutPath+"{id}", s.requireSession(s.submitCard))
	mux.Handle("GET "+checkoutPath+"{id}/cancel", s.requireSession(cancelCheckout))
	mux.Handle("POST "+checkoutPath+"{id}/webhook", s.requireSession(s.sendPaymentWebhook))
	mux.Handle("POST "+checkoutPath+"{id}/refund", s.requireSession(s.sendRefundWebhook))
	return mux
}

// GetSession returns the session with id, or the zero Session.
func (s *Server) GetSession(id string) Session {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.sessions[id]
}

// CountSessions returns the number of sessions created.
func (s *Server) CountSessions() int {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return len(s.sessions)
}

// PaySession marks the session with id as paid. It sends no webhook.
func (s *Server) PaySession(id string) Session {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	session := s.sessions[id]
	session.Status = "complete"
	session.PaymentStatus = "paid"
	session.PaymentIntent = paymentIntentPrefix + id
	session.URL = ""
	s.sessions[id] = session
	return session
}
