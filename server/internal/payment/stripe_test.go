package payment_test

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/stripe/stripe-go/v85"
	"github.com/stripe/stripe-go/v85/webhook"
	"github.com/stripe/stripe-mock/embedded"
	stripemock "github.com/stripe/stripe-mock/server"

	"hirfa/dev/fakestripe"
	"hirfa/internal/config"
	"hirfa/internal/domain"
	"hirfa/internal/payment"
)

// newMockClient returns the production client, pointed at Stripe's own mock. That mock validates
// each request against Stripe's OpenAPI document and answers with Stripe's fixtures.
func newMockClient(t *testing.T) *payment.Stripe {
	t.Helper()
	spec, err := stripemock.LoadSpec(embedded.OpenAPISpec, "")
	require.NoError(t, err)
	fixtures, err := stripemock.LoadFixtures(embedded.OpenAPIFixtures, "")
	require.NoError(t, err)
	mock, err := stripemock.NewStubServer(fixtures, spec, false, false)
	require.NoError(t, err)
	server := httptest.NewServer(http.HandlerFunc(mock.HandleRequest))
	t.Cleanup(server.Close)
	return payment.NewStripe(
		config.Stripe{APIURL: server.URL, SecretKey: "sk_test_mock", WebhookSecret: fakestripe.WebhookSecret})
}

func TestSessionCreationMatchesStripeAPI(t *testing.T) {
	session, err := newMockClient(t).CreateSession(t.Context(), payment.SessionRequest{
		CheckoutRequest: domain.CheckoutRequest{ClientID: uuid.New(), AmountMinor: 25_00, Currency: "USD"},
		ProjectTitle:    "Village water well",
		SuccessURL:      "https://hirfa.example.org/checkout/success",
		CancelURL:       "https://hirfa.example.org/checkout/cancel",
	})

	require.NoError(t, err)
	assert.Equal(t, domain.DonationStatusPending, session.Status)
	assert.NotEmpty(t, session.CheckoutURL)
}

func TestSessionLookupMatchesStripeAPI(t *testing.T) {
	session, err := newMockClient(t).FindSession(t.Context(), "cs_test_1")

	require.NoError(t, err)
	assert.Equal(t, "cs_test_1", session.SessionID)
	assert.Equal(t, domain.DonationStatusPending, session.Status)
}

func TestRefundLookupMatchesStripeAPI(t *testing.T) {
	charge := fakestripe.Charge{PaymentIntent: "pi_1", AmountRefunded: 10_00}
	event := webhook.GenerateTestSignedPayload(&webhook.UnsignedPayload{
		Payload: fakestripe.EncodeEvent(stripe.EventTypeChargeRefunded, charge),
		Secret:  fakestripe.WebhookSecret,
	})

	cardPayment, err := newMockClient(t).ParseEvent(t.Context(), event.Payload, event.Header)

	require.NoError(t, err)
	assert.NotEmpty(t, cardPayment.SessionID)
}
