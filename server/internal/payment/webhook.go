package payment

import (
	"context"
	"encoding/json"

	"github.com/stripe/stripe-go/v85"
	"github.com/stripe/stripe-go/v85/webhook"

	"hirfa/internal/domain"
)

// ParseEvent verifies a webhook's signature and returns the payment that the event reports, or nil
// for an event that concerns no Checkout session.
func (s *Stripe) ParseEvent(ctx context.Context, body []byte, signature string) (*domain.CardPayment, error) {
	// The few fields read here are stable, so an endpoint on another API release loses no payment.
	options := webhook.ConstructEventOptions{IgnoreAPIVersionMismatch: true}
	event, err := webhook.ConstructEventWithOptions(body, signature, s.webhookSecret, options)
	if err != nil || event.Data == nil {
		return nil, domain.Errorf(
			domain.ErrorCodeMalformedRequest,
			"the body is not an event with a valid Stripe-Signature",
		)
	}

	switch event.Type {
	case stripe.EventTypeCheckoutSessionCompleted,
		stripe.EventTypeCheckoutSessionAsyncPaymentSucceeded,
		stripe.EventTypeCheckoutSessionAsyncPaymentFailed,
		stripe.EventTypeCheckoutSessionExpired:
		return parseSessionEvent(event)
	case stripe.EventTypeChargeRefunded:
		return s.parseRefundEvent(ctx, event)
	default:
		return nil, nil
	}
}

func parseSessionEvent(event stripe.Event) (*domain.CardPayment, error) {
	var session stripe.CheckoutSession
	if err := json.Unmarshal(event.Data.Raw, &session); err != nil {
		return nil, err
	}
	payment := convertSession(&session)
	if event.Type == stripe.EventTypeCheckoutSessionAsyncPaymentFailed {
		payment.Status = domain.DonationStatusFailed
	}
	return &payment, nil
}

// parseRefundEvent asks Stripe for the session of the charge's payment intent, so a refund that
// arrives before its payment's event still finds its donation.
func (s *Stripe) parseRefundEvent(ctx context.Context, event stripe.Event) (*domain.CardPayment, error) {
	var charge stripe.Charge
	if err := json.Unmarshal(event.Data.Raw, &charge); err != nil || charge.PaymentIntent == nil {
		return nil, err
	}
	params := &stripe.CheckoutSessionListParams{PaymentIntent: &charge.PaymentIntent.ID}
	sessions := s.client.V1CheckoutSessions.List(ctx, params)
	if err := sessions.Err(); err != nil {
		return nil, convertError(err)
	}
	if len(sessions.Data()) == 0 {
		return nil, nil
	}
	payment := convertSession(sessions.Data()[0])
	payment.RefundedMinor = ConvertFromStripeUnits(charge.AmountRefunded, payment.Currency)
	return &payment, nil
}
