package fakestripe

import (
	"embed"
	"net/http"
	"strings"
	"time"

	"github.com/stripe/stripe-go/v85"

	"hirfa/internal/payment"
	"hirfa/internal/web"
)

const (
	checkoutPath       = "/dev/checkout/"
	acceptedCardNumber = "4242424242424242"
	declinedCardNumber = "4000000000000002"
	// webhookDelay is long enough to see the pending state in the app.
	webhookDelay = 3 * time.Second
)

var (
	//go:embed templates
	templateFiles embed.FS

	checkoutPage = web.MustParsePage(templateFiles, "templates/checkout.gohtml")
	redirectPage = web.MustParsePage(templateFiles, "templates/redirect.gohtml")
)

func (s *Server) requireSession(handle func(http.ResponseWriter, *http.Request, Session)) http.HandlerFunc {
	return func(writer http.ResponseWriter, request *http.Request) {
		session := s.GetSession(request.PathValue("id"))
		if session.ID == "" {
			http.Error(writer, "unknown session: sessions end when the dev server restarts", http.StatusNotFound)
			return
		}
		handle(writer, request, session)
	}
}

func showCheckout(writer http.ResponseWriter, _ *http.Request, session Session) {
	if session.Status != "open" {
		writePage(writer, redirectPage, session.SuccessURL)
		return
	}
	writeCheckoutPage(writer, session, "4242 4242 4242 4242", "")
}

func cancelCheckout(writer http.ResponseWriter, _ *http.Request, session Session) {
	writePage(writer, redirectPage, session.CancelURL)
}

func (s *Server) submitCard(writer http.ResponseWriter, request *http.Request, session Session) {
	cardNumber := request.FormValue("cardNumber")
	switch strings.NewReplacer(" ", "", "-", "").Replace(cardNumber) {
	case acceptedCardNumber:
		paidSession := s.PaySession(session.ID)
		if request.FormValue("holdWebhook") == "" {
			time.AfterFunc(webhookDelay, func() { s.SendEvent(stripe.EventTypeCheckoutSessionCompleted, paidSession) })
		}
		writePage(writer, redirectPage, session.SuccessURL)
	case declinedCardNumber:
		writeCheckoutPage(writer, session, cardNumber, "Your card was declined.")
	default:
		writeCheckoutPage(writer, session, cardNumber, "Use one of the two test cards.")
	}
}

func writeCheckoutPage(writer http.ResponseWriter, session Session, cardNumber, cardError string) {
	currency := strings.ToUpper(session.Currency)
	writePage(writer, checkoutPage, map[string]any{
		"ProductName": session.ProductName,
		"AmountMinor": payment.ConvertFromStripeUnits(session.AmountTotal, currency),
		"Currency":    currency,
		"CancelPath":  checkoutPath + session.ID + "/cancel",
		"CardNumber":  cardNumber,
		"CardError":   cardError,
	})
}

func writePage(writer http.ResponseWriter, page web.Page, data any) {
	html, err := page.Render(web.English, data)
	if err != nil {
		http.Error(writer, err.Error(), http.StatusInternalServerError)
		return
	}
	writer.Header().Set("Content-Type", "text/html; charset=utf-8")
	_, _ = html.WriteTo(writer)
}
