package api_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"hirfa/dev/fakestripe"
	"hirfa/dev/testserver"
)

func sendRefund(giving testserver.GivingFixture, session fakestripe.Session, cumulativeAmount int64) int {
	charge := fakestripe.Charge{PaymentIntent: session.PaymentIntent, AmountRefunded: cumulativeAmount}
	return giving.Stripe.SendEvent(refundedEvent, charge)
}

func TestRepeatedAndReorderedRefundsSubtractTheirTotalOnce(t *testing.T) {
	t.Parallel()
	giving := startGiving(t)
	session := createPaidSession(giving)
	giving.Stripe.SendEvent(completedEvent, session)

	for _, cumulativeAmount := range []int64{4_00, 10_00, 10_00, 4_00} {
		sendRefund(giving, session, cumulativeAmount)
	}

	assert.Equal(t, 15_00, giving.GetRaisedMinor())
}

func TestRefundCountsWhenItPrecedesPaymentEvent(t *testing.T) {
	t.Parallel()
	giving := startGiving(t)
	session := createPaidSession(giving)

	sendRefund(giving, session, 10_00)
	giving.Stripe.SendEvent(completedEvent, session)

	assert.Equal(t, 15_00, giving.GetRaisedMinor())
}

func TestRefundIsConvertedFromStripeUnits(t *testing.T) {
	t.Parallel()
	giving := createGivingInCurrency(testserver.Start(t), "UGX")
	session := giving.Stripe.PaySession(giving.CreateCheckoutSession(25_000).ID)

	sendRefund(giving, session, 10_000_00)

	assert.Equal(t, 15_000, giving.GetRaisedMinor())
}

func TestEachRefundIsAuditedWithItsOwnAmount(t *testing.T) {
	t.Parallel()
	giving := startGiving(t)
	session := createPaidSession(giving)

	sendRefund(giving, session, 4_00)
	sendRefund(giving, session, 25_00)

	var entries []string
	for _, entry := range giving.Donor.SyncNextPage().Records.AuditEntries {
		entries = append(entries, fmt.Sprintf("%s %s %d", entry.Entity, entry.Action, *entry.AmountMinor))
	}
	expected := []string{"donation create 2500", "donation pay 2500", "donation refund 400", "donation refund 2100"}
	assert.ElementsMatch(t, expected, entries)
}

func TestRefundOfUnknownChargeIsAcknowledged(t *testing.T) {
	t.Parallel()
	giving := startGiving(t)

	assert.Equal(t, http.StatusNoContent, sendRefund(giving, fakestripe.Session{PaymentIntent: "pi_unknown"}, 10_00))
	assert.Equal(t, http.StatusNoContent, sendRefund(giving, fakestripe.Session{}, 10_00))
}

func TestRefundIsNotAcknowledgedDuringStripeOutage(t *testing.T) {
	t.Parallel()
	giving := startGiving(t)
	session := createPaidSession(giving)
	giving.Stripe.IsDown.Store(true)

	assert.Equal(t, http.StatusServiceUnavailable, sendRefund(giving, session, 10_00))
}
