package jobs_test

import (
	"log/slog"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hirfa/dev/testserver"
	"hirfa/internal/domain"
	"hirfa/internal/jobs"
)

func startSweep(t *testing.T) (testserver.GivingFixture, jobs.Runner) {
	t.Helper()
	giving := testserver.Start(t).CreateGivingFixture(testserver.NewProjectPayload())
	return giving, jobs.Runner{
		Store:    giving.Store,
		Payments: giving.Stripe.NewClient(),
		Logger:   slog.New(slog.DiscardHandler),
	}
}

func TestSweepFailsOnlyDonationsOlderThanOneDay(t *testing.T) {
	t.Parallel()
	giving, runner := startSweep(t)
	overdueSession := giving.CreateCheckoutSession(25_00)
	giving.Clock.SetOffset(time.Hour)
	recentSession := giving.CreateCheckoutSession(25_00)
	giving.Clock.SetOffset(24 * time.Hour)

	require.NoError(t, runner.SweepPendingDonations(t.Context()))

	assert.Equal(t, domain.DonationStatusFailed, giving.GetDonationStatus(overdueSession))
	assert.Equal(t, domain.DonationStatusPending, giving.GetDonationStatus(recentSession))
}

func TestConcurrentSweepsCountEachUnreportedPaymentOnce(t *testing.T) {
	t.Parallel()
	giving, runner := startSweep(t)
	const donationCount = 35 // More than one page.
	for range donationCount {
		giving.Stripe.PaySession(giving.CreateCheckoutSession(1_00).ID)
	}
	giving.Clock.SetOffset(24 * time.Hour)

	var replicas sync.WaitGroup
	for range 3 {
		replicas.Go(func() { assert.NoError(t, runner.SweepPendingDonations(t.Context())) })
	}
	replicas.Wait()

	assert.Equal(t, donationCount*1_00, giving.GetRaisedMinor())
	assert.Equal(t, donationCount, giving.QueryInt("SELECT count(*) FROM audit_entries WHERE action = 'pay'"))
}

func TestSweepKeepsDonationPendingDuringStripeOutage(t *testing.T) {
	t.Parallel()
	giving, runner := startSweep(t)
	session := giving.CreateCheckoutSession(25_00)
	giving.Clock.SetOffset(24 * time.Hour)
	giving.Stripe.IsDown.Store(true)

	require.Error(t, runner.SweepPendingDonations(t.Context()))

	assert.Equal(t, domain.DonationStatusPending, giving.GetDonationStatus(session))
}

func TestSweepFailsDonationWhoseSessionIsUnknownToStripe(t *testing.T) {
	t.Parallel()
	giving, runner := startSweep(t)
	session := giving.CreateCheckoutSession(25_00)
	session.ID = "cs_test_unknown"
	giving.ExecuteSQL("UPDATE donations SET checkout_session_id = $1", session.ID)
	giving.Clock.SetOffset(24 * time.Hour)

	require.NoError(t, runner.SweepPendingDonations(t.Context()))

	assert.Equal(t, domain.DonationStatusFailed, giving.GetDonationStatus(session))
}

func TestSweepContinuesAfterMismatchedPayment(t *testing.T) {
	t.Parallel()
	giving, runner := startSweep(t)
	giving.Stripe.PaySession(giving.CreateCheckoutSession(25_00).ID)
	giving.ExecuteSQL("UPDATE donations SET amount_minor = 2400")
	giving.Stripe.PaySession(giving.CreateCheckoutSession(10_00).ID)
	giving.Clock.SetOffset(24 * time.Hour)

	require.NoError(t, runner.SweepPendingDonations(t.Context()))

	assert.Equal(t, 10_00, giving.GetRaisedMinor())
}
