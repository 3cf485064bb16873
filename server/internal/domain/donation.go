package domain

import (
	"cmp"
	"errors"
	"fmt"
	"time"
)

// PendingDonationLifetime is how long a card donation waits for its payment.
const PendingDonationLifetime = 24 * time.Hour

// ErrPaymentMismatch reports a payment whose amount or currency differs from its donation's.
var ErrPaymentMismatch = errors.New("payment does not match its donation")

// CardPayment is what Stripe reports about one Checkout session, in ISO 4217 minor units.
type CardPayment struct {
	SessionID string
	// CheckoutURL is empty once the session takes no payment.
	CheckoutURL string
	// Status is pending, paid or failed.
	Status        DonationStatus
	AmountMinor   int64
	RefundedMinor int64
	Currency      string
}

// CheckDonation rejects a donation that the project cannot take.
func (p *Project) CheckDonation(amountMinor int64, currency string) error {
	if p.Status != ProjectStatusLive {
		return Errorf(ErrorCodeProjectNotLive, "project %s is not live", p.ID)
	}
	return cmp.Or(
		CheckCurrency(currency, p.Currency),
		CheckMinimumAmount(amountMinor, ConvertToMinor(1, currency)),
		CheckMaximumAmount(amountMinor, currency),
	)
}

// GetRaisedMinor returns the donation's share of its project's RaisedMinor.
func (d *Donation) GetRaisedMinor() int64 {
	if d.Status != DonationStatusPaid && d.Status != DonationStatusRecorded {
		return 0
	}
	return d.AmountMinor - d.RefundedMinor
}

// Void cancels a recorded donation. A card donation is refunded in Stripe instead.
func (d *Donation) Void() error {
	if d.Status != DonationStatusRecorded {
		return Errorf(ErrorCodeInvalidTransition, "donation %s has status %s, expected recorded", d.ID, d.Status)
	}
	d.Status = DonationStatusVoided
	return nil
}

// ApplyCardPayment gives the same result for any order and repetition of a session's reports:
// paid is final, and RefundedMinor only grows.
func (d *Donation) ApplyCardPayment(payment CardPayment) error {
	switch {
	case payment.Status == DonationStatusPaid:
		if payment.AmountMinor != d.AmountMinor || payment.Currency != d.Currency {
			return fmt.Errorf("%w: session %s paid %d %s, donation %s is %d %s", ErrPaymentMismatch,
				payment.SessionID, payment.AmountMinor, payment.Currency, d.ID, d.AmountMinor, d.Currency)
		}
		d.Status = DonationStatusPaid
		d.RefundedMinor = min(max(d.RefundedMinor, payment.RefundedMinor), d.AmountMinor)
	case payment.Status == DonationStatusFailed && d.Status == DonationStatusPending:
		d.Status = DonationStatusFailed
	}
	return nil
}
