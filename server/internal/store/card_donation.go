package store

import (
	"context"
	"encoding/json"
	"errors"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"hirfa/internal/domain"
)

// checkoutOp names a checkout in idempotency_keys. POST /ops does not accept it.
const checkoutOp = "donation.checkout"

type cardDonationPayload struct {
	domain.CheckoutRequest
	SessionID string
}

// FindCardDonation returns the donation that an identical request created, or nil if request is new.
func (s *Store) FindCardDonation(
	ctx context.Context, userID uuid.UUID, request domain.CheckoutRequest,
) (*domain.Donation, error) {
	db := s.db.WithContext(ctx)
	if _, err := findActiveUser(db, userID); err != nil {
		return nil, err
	}
	donation, err := findRecord[domain.Donation](db, request.ClientID)
	if domain.GetErrorCode(err) == domain.ErrorCodeNotFound {
		return nil, nil
	}
	if err != nil {
		return nil, err
	}
	return donation, checkSameCheckout(donation, userID, request)
}

// checkSameCheckout keeps a reused clientId from opening the checkout of another amount or user.
func checkSameCheckout(donation *domain.Donation, userID uuid.UUID, request domain.CheckoutRequest) error {
	isSame := donation.UserID == userID &&
		donation.Method == domain.DonationMethodCard &&
		donation.ProjectID == request.ProjectID &&
		donation.AmountMinor == request.AmountMinor &&
		donation.Currency == request.Currency
	if !isSame {
		return domain.FieldErrorf(domain.ErrorCodeClientIDConflict, "clientId", "%s is already used", request.ClientID)
	}
	return nil
}

// FindProjectForCheckout returns request's project, unless it cannot take the amount.
func (s *Store) FindProjectForCheckout(ctx context.Context, request domain.CheckoutRequest) (*domain.Project, error) {
	return findProjectForDonation(s.db.WithContext(ctx), request.ProjectID, request.AmountMinor, request.Currency)
}

// CreateCardDonation stores a pending donation for sessionID, at most once per clientId. If a
// concurrent request was first, it returns that request's donation.
func (s *Store) CreateCardDonation(
	ctx context.Context, userID uuid.UUID, request domain.CheckoutRequest, sessionID string,
) (*domain.Donation, error) {
	payloadJSON, err := json.Marshal(cardDonationPayload{CheckoutRequest: request, SessionID: sessionID})
	if err != nil {
		return nil, err
	}
	record, err := s.executeOnce(ctx, userID,
		domain.OpRequest{ClientID: request.ClientID, Op: checkoutOp, Payload: payloadJSON},
		defineOp(anyRole, sharedLock, (*transaction).createCardDonation))
	if err != nil {
		return nil, err
	}
	donation := record.(*domain.Donation)
	return donation, checkSameCheckout(donation, userID, request)
}

func (tx *transaction) createCardDonation(payload cardDonationPayload) (*domain.Donation, error) {
	if _, err := findProjectForDonation(tx.db, payload.ProjectID, payload.AmountMinor, payload.Currency); err != nil {
		return nil, err
	}
	return tx.insertDonation(&domain.Donation{
		ProjectID:         payload.ProjectID,
		AmountMinor:       payload.AmountMinor,
		Currency:          payload.Currency,
		Method:            domain.DonationMethodCard,
		Status:            domain.DonationStatusPending,
		CheckoutSessionID: &payload.SessionID,
		Date:              civil.DateOf(tx.now),
	})
}

// ApplyCardPayment updates the donation of payment's session. It ignores an unknown session, since
// the charity's Stripe account may also take other payments.
func (s *Store) ApplyCardPayment(ctx context.Context, payment domain.CardPayment) error {
	return s.runTransaction(ctx, sharedLock, func(tx *transaction) error {
		var donation domain.Donation
		err := tx.db.Clauses(forUpdate).Take(&donation, "checkout_session_id = ?", payment.SessionID).Error
		if errors.Is(err, gorm.ErrRecordNotFound) {
			return nil
		}
		if err != nil {
			return err
		}
		return tx.changeDonation(&donation, func() error { return donation.ApplyCardPayment(payment) })
	})
}

// ListOverdueDonations returns a page of the donations that outlived PendingDonationLifetime, and
// the next cursor.
func (s *Store) ListOverdueDonations(ctx context.Context, cursor string) ([]domain.Donation, string, error) {
	cutoff := s.db.NowFunc().Add(-domain.PendingDonationLifetime)
	query := s.db.WithContext(ctx).Where("status = 'pending' AND created_at <= ?", cutoff)
	return findPage(query, pageOrder[domain.Donation]{
		column: "created_at",
		getKey: func(donation domain.Donation) pageKey { return pageKey{donation.CreatedAt, donation.ID} },
	}, cursor)
}
