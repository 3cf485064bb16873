package jobs

import (
	"context"
	"errors"

	"hirfa/internal/domain"
)

// SweepPendingDonations fails each overdue card donation, unless Stripe says that it was paid.
// While Stripe is unreachable, donations stay pending.
func (r Runner) SweepPendingDonations(ctx context.Context) error {
	cursor := ""
	for {
		donations, nextCursor, err := r.Store.ListOverdueDonations(ctx, cursor)
		if err != nil {
			return err
		}
		for _, donation := range donations {
			err := r.settleSession(ctx, *donation.CheckoutSessionID)
			if errors.Is(err, domain.ErrPaymentMismatch) {
				r.Logger.ErrorContext(ctx, "card payment is not counted", "error", err)
			} else if err != nil {
				return err
			}
		}
		if nextCursor == "" {
			return nil
		}
		cursor = nextCursor
	}
}

func (r Runner) settleSession(ctx context.Context, sessionID string) error {
	payment, err := r.Payments.FindSession(ctx, sessionID)
	if err != nil {
		return err
	}
	if payment.Status != domain.DonationStatusPaid {
		payment.Status = domain.DonationStatusFailed
	}
	return r.Store.ApplyCardPayment(ctx, payment)
}
