package api

import (
	"context"
	"errors"
	"io"

	"hirfa/internal/domain"
	"hirfa/internal/payment"
)

func (h *handlers) CreateCheckout(
	ctx context.Context, request CreateCheckoutRequestObject,
) (CreateCheckoutResponseObject, error) {
	session, err := h.findOrCreateSession(ctx, *request.Body)
	if err != nil {
		return nil, err
	}
	donationID := request.Body.ClientID
	if session.CheckoutURL == "" {
		return nil, domain.Errorf(domain.ErrorCodeCheckoutClosed, "the session of donation %s has ended", donationID)
	}
	return CreateCheckout200JSONResponse{DonationID: donationID, URL: session.CheckoutURL}, nil
}

// findOrCreateSession stores the donation after Stripe accepts the session, so a refusal or an outage
// leaves no pending donation. Nobody can pay a session whose donation was not stored: its URL is never sent.
func (h *handlers) findOrCreateSession(
	ctx context.Context,
	request domain.CheckoutRequest,
) (domain.CardPayment, error) {
	donation, err := h.Store.FindCardDonation(ctx, getUserID(ctx), request)
	if err != nil {
		return domain.CardPayment{}, err
	}
	if donation == nil {
		session, err := h.createSession(ctx, request)
		if err != nil {
			return domain.CardPayment{}, err
		}
		donation, err = h.Store.CreateCardDonation(ctx, getUserID(ctx), request, session.SessionID)
		if err != nil || *donation.CheckoutSessionID == session.SessionID {
			return session, err
		}
	}
	return h.Payments.FindSession(ctx, *donation.CheckoutSessionID)
}

func (h *handlers) createSession(ctx context.Context, request domain.CheckoutRequest) (domain.CardPayment, error) {
	project, err := h.Store.FindProjectForCheckout(ctx, request)
	if err != nil {
		return domain.CardPayment{}, err
	}
	return h.Payments.CreateSession(ctx, payment.SessionRequest{
		CheckoutRequest: request,
		ProjectTitle:    project.Title,
		SuccessURL:      h.GetPublicURL(ctx) + "/checkout/success",
		CancelURL:       h.GetPublicURL(ctx) + "/checkout/cancel",
	})
}

func (h *handlers) ReceiveStripeEvent(
	ctx context.Context, request ReceiveStripeEventRequestObject,
) (ReceiveStripeEventResponseObject, error) {
	body, err := io.ReadAll(request.Body)
	if err != nil {
		return nil, err
	}
	cardPayment, err := h.Payments.ParseEvent(ctx, body, request.Params.StripeSignature)
	if err != nil || cardPayment == nil {
		return ReceiveStripeEvent204Response{}, err
	}
	err = h.Store.ApplyCardPayment(ctx, *cardPayment)
	if errors.Is(err, domain.ErrPaymentMismatch) {
		// A redelivery would fail in the same way, so the event is acknowledged.
		h.Logger.ErrorContext(ctx, "card payment is not counted", "error", err)
		return ReceiveStripeEvent204Response{}, nil
	}
	return ReceiveStripeEvent204Response{}, err
}
