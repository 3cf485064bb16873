package api_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/stripe/stripe-go/v85"
	"github.com/stripe/stripe-go/v85/webhook"

	"hirfa/dev/fakestripe"
	"hirfa/dev/testserver"
	"hirfa/internal/domain"
)

const (
	completedEvent      = stripe.EventTypeCheckoutSessionCompleted
	asyncSucceededEvent = stripe.EventTypeCheckoutSessionAsyncPaymentSucceeded
	asyncFailedEvent    = stripe.EventTypeCheckoutSessionAsyncPaymentFailed
	expiredEvent        = stripe.EventTypeCheckoutSessionExpired
	refundedEvent       = stripe.EventTypeChargeRefunded
)

// createPaidSession returns a session of 25.00 that Stripe has charged and not yet reported.
func createPaidSession(giving testserver.GivingFixture) fakestripe.Session {
	return giving.Stripe.PaySession(giving.CreateCheckoutSession(25_00).ID)
}

func TestConcurrentlyRepeatedEventCountsOnce(t *testing.T) {
	t.Parallel()
	giving := startGiving(t)
	session := createPaidSession(giving)

	testserver.RunConcurrently(8, func(int) domain.ErrorCode {
		assert.Equal(t, http.StatusNoContent, giving.Stripe.SendEvent(completedEvent, session))
		return testserver.Accepted
	})

	assert.Equal(t, 25_00, giving.GetRaisedMinor())
	assert.Equal(t, 1, giving.QueryInt("SELECT count(*) FROM audit_entries WHERE action = 'pay'"))
}

func TestUnpaidEventIsNotCounted(t *testing.T) {
	t.Parallel()
	giving := startGiving(t)
	for _, testCase := range []struct {
		eventType     stripe.EventType
		sessionStatus string
		expected      domain.DonationStatus
	}{
		{completedEvent, "complete", domain.DonationStatusPending},
		{asyncFailedEvent, "complete", domain.DonationStatusFailed},
		{expiredEvent, "expired", domain.DonationStatusFailed},
	} {
		session := giving.CreateCheckoutSession(25_00)
		session.Status = testCase.sessionStatus

		require.Equal(t, http.StatusNoContent, giving.Stripe.SendEvent(testCase.eventType, session))

		assert.Equal(t, testCase.expected, giving.GetDonationStatus(session), testCase.eventType)
	}
	assert.Zero(t, giving.GetRaisedMinor())
}

func TestLatePaymentCountsAfterFailure(t *testing.T) {
	t.Parallel()
	giving := startGiving(t)
	session := giving.CreateCheckoutSession(25_00)
	giving.Stripe.SendEvent(asyncFailedEvent, session)

	giving.Stripe.SendEvent(asyncSucceededEvent, giving.Stripe.PaySession(session.ID))

	assert.Equal(t, 25_00, giving.GetRaisedMinor())
}

func TestReorderedUnpaidEventsKeepDonationPaid(t *testing.T) {
	t.Parallel()
	giving := startGiving(t)
	unpaidSession := giving.CreateCheckoutSession(25_00)
	giving.Stripe.SendEvent(asyncSucceededEvent, giving.Stripe.PaySession(unpaidSession.ID))

	giving.Stripe.SendEvent(completedEvent, unpaidSession)
	giving.Stripe.SendEvent(asyncFailedEvent, unpaidSession)

	assert.Equal(t, 25_00, giving.GetRaisedMinor())
}

func TestPaymentCountsAfterProjectCloses(t *testing.T) {
	t.Parallel()
	giving := startGiving(t)
	session := createPaidSession(giving)
	testserver.ExecuteOp[domain.Project](
		giving.Reviewer,
		"project.close",
		domain.RecordIDPayload{ID: giving.Project.ID},
	)

	giving.Stripe.SendEvent(completedEvent, session)

	assert.Equal(t, 25_00, giving.GetRaisedMinor())
}

func TestMismatchedOrUnknownEventIsAcknowledgedAndNotCounted(t *testing.T) {
	t.Parallel()
	giving := startGiving(t)
	session := createPaidSession(giving)
	wrongAmount, wrongCurrency, unknownSession := session, session, session
	wrongAmount.AmountTotal = 24_99
	wrongCurrency.Currency = "eur"
	unknownSession.ID = "cs_test_unknown"

	assert.Equal(t, http.StatusNoContent, giving.Stripe.SendEvent(completedEvent, wrongAmount))
	assert.Equal(t, http.StatusNoContent, giving.Stripe.SendEvent(completedEvent, wrongCurrency))
	assert.Equal(t, http.StatusNoContent, giving.Stripe.SendEvent(completedEvent, unknownSession))
	assert.Equal(t, http.StatusNoContent, giving.Stripe.SendEvent(stripe.EventTypeInvoicePaid, session))

	assert.Equal(t, domain.DonationStatusPending, giving.GetDonationStatus(session))
	assert.Zero(t, giving.GetRaisedMinor())
}

func TestWronglySignedEventIsRejected(t *testing.T) {
	t.Parallel()
	giving := startGiving(t)
	body := fakestripe.EncodeEvent(completedEvent, createPaidSession(giving))
	signBody := func(body []byte, secret string, age time.Duration) string {
		payload := webhook.UnsignedPayload{Payload: body, Secret: secret, Timestamp: time.Now().Add(-age)}
		return webhook.GenerateTestSignedPayload(&payload).Header
	}

	for name, signature := range map[string]string{
		"no signature":   "",
		"another secret": signBody(body, "whsec_other", 0),
		"another body":   signBody([]byte("{}"), fakestripe.WebhookSecret, 0),
		"old timestamp":  signBody(body, fakestripe.WebhookSecret, 6*time.Minute),
	} {
		response, err := giving.NewAnonymousCaller().SendRequest(
			t.Context(), http.MethodPost, "/webhooks/stripe", body, http.Header{"Stripe-Signature": {signature}})

		require.NoError(t, err)
		assert.Equal(t, http.StatusBadRequest, response.Status, name)
	}
	assert.Zero(t, giving.GetRaisedMinor())
}

func TestEventIsNotAcknowledgedUntilStored(t *testing.T) {
	t.Parallel()
	giving := startGiving(t)
	session := createPaidSession(giving)

	giving.ExecuteSQL("ALTER TABLE projects ADD CONSTRAINT injected_fault CHECK (raised_minor = 0)")
	assert.Equal(t, http.StatusInternalServerError, giving.Stripe.SendEvent(completedEvent, session))

	giving.ExecuteSQL("ALTER TABLE projects DROP CONSTRAINT injected_fault")
	assert.Equal(t, http.StatusNoContent, giving.Stripe.SendEvent(completedEvent, session))
	assert.Equal(t, 25_00, giving.GetRaisedMinor())
}
