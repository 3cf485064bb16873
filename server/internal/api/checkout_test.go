package api_test

import (
	"net/http"
	"net/url"
	"path"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/stripe/stripe-go/v85"

	"hirfa/dev/testserver"
	"hirfa/internal/domain"
)

func startGiving(t *testing.T) testserver.GivingFixture {
	t.Helper()
	return testserver.Start(t).CreateGivingFixture(testserver.NewProjectPayload())
}

func createGivingInCurrency(server *testserver.Server, currency string) testserver.GivingFixture {
	payload := testserver.NewProjectPayload()
	payload.Currency = currency
	return server.CreateGivingFixture(payload)
}

func TestCardDonationIsPendingUntilWebhook(t *testing.T) {
	t.Parallel()
	giving := startGiving(t)
	session := giving.CreateCheckoutSession(25_00)

	form := url.Values{"cardNumber": {"4242 4242 4242 4242"}, "holdWebhook": {"on"}}
	response, err := giving.HTTP.Client().PostForm(session.URL, form)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	require.Equal(t, "paid", giving.Stripe.GetSession(session.ID).PaymentStatus)
	records := giving.Donor.SyncNextPage().Records
	assert.Equal(t, domain.DonationStatusPending, records.Donations[0].Status)
	assert.Zero(t, records.Projects[0].RaisedMinor)

	giving.Donor.Send(http.MethodPost, "/dev/checkout/"+session.ID+"/webhook", "")
	records = giving.Donor.SyncNextPage().Records
	assert.Equal(t, domain.DonationStatusPaid, records.Donations[0].Status)
	assert.EqualValues(t, 25_00, records.Projects[0].RaisedMinor)
}

func TestCheckoutReturnsToPagesOfThisServer(t *testing.T) {
	t.Parallel()
	giving := startGiving(t)

	session := giving.CreateCheckoutSession(25_00)

	successPage := giving.Donor.Send(http.MethodGet, strings.TrimPrefix(session.SuccessURL, giving.HTTP.URL), "")
	cancelPage := giving.Donor.Send(http.MethodGet, strings.TrimPrefix(session.CancelURL, giving.HTTP.URL), "")
	assert.Contains(t, string(successPage.Body), "<h1>Thank you</h1>")
	assert.Contains(t, string(cancelPage.Body), "<h1>Payment not finished</h1>")
}

func TestCheckoutRetryReturnsSameSession(t *testing.T) {
	t.Parallel()
	giving := startGiving(t)
	request := giving.NewCheckoutRequest(25_00)
	first, _ := giving.Donor.TryCheckout(request)

	second, code := giving.Donor.TryCheckout(request)

	assert.Equal(t, testserver.Accepted, code)
	assert.Equal(t, first, second)
}

func TestConcurrentCheckoutsCreateOneDonationAndOneSession(t *testing.T) {
	t.Parallel()
	giving := startGiving(t)
	request := giving.NewCheckoutRequest(25_00)

	outcomes := testserver.RunConcurrently(8, func(int) domain.ErrorCode {
		_, code := giving.Donor.TryCheckout(request)
		return code
	})

	assert.Equal(t, map[domain.ErrorCode]int{testserver.Accepted: 8}, outcomes)
	assert.Equal(t, 1, giving.QueryInt("SELECT count(*) FROM donations"))
	assert.Equal(t, 1, giving.Stripe.CountSessions())
}

func TestCheckoutRejectsReusedClientID(t *testing.T) {
	t.Parallel()
	giving := startGiving(t)
	request := giving.NewCheckoutRequest(25_00)
	giving.Donor.TryCheckout(request)

	_, otherUserCode := giving.Reviewer.TryCheckout(request)
	request.AmountMinor = 30_00
	_, otherAmountCode := giving.Donor.TryCheckout(request)

	assert.Equal(t, domain.ErrorCodeClientIDConflict, otherUserCode)
	assert.Equal(t, domain.ErrorCodeClientIDConflict, otherAmountCode)
}

func TestCheckoutRetryAfterPaymentIsRejected(t *testing.T) {
	t.Parallel()
	giving := startGiving(t)
	request := giving.NewCheckoutRequest(25_00)
	checkout, _ := giving.Donor.TryCheckout(request)
	giving.Stripe.PaySession(path.Base(checkout.URL))

	_, code := giving.Donor.TryCheckout(request)

	assert.Equal(t, domain.ErrorCodeCheckoutClosed, code)
}

func TestCheckoutDuringStripeOutageStoresNothingAndCanBeRetried(t *testing.T) {
	t.Parallel()
	giving := startGiving(t)
	request := giving.NewCheckoutRequest(25_00)

	giving.Stripe.IsDown.Store(true)
	_, code := giving.Donor.TryCheckout(request)
	assert.Equal(t, domain.ErrorCodePaymentUnavailable, code)
	assert.Zero(t, giving.QueryInt("SELECT count(*) FROM donations"))

	giving.Stripe.IsDown.Store(false)
	_, code = giving.Donor.TryCheckout(request)
	assert.Equal(t, testserver.Accepted, code)
}

func TestCheckoutAmountSurvivesConversionToStripeUnits(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	for _, testCase := range []struct {
		currency                  string
		amountMinor, stripeAmount int64
	}{
		{"USD", 25_01, 2501},
		{"JPY", 2501, 2501},
		{"KWD", 25_010, 25010},
		{"PKR", 2500_50, 250050},
		{"IDR", 250000_00, 25000000},
		{"UGX", 25000, 2500000},
		{"ISK", 2500, 250000},
		{"MGA", 25000_00, 25000},
	} {
		giving := createGivingInCurrency(server, testCase.currency)

		session := giving.CreateCheckoutSession(testCase.amountMinor)
		giving.Stripe.SendEvent(stripe.EventTypeCheckoutSessionCompleted, giving.Stripe.PaySession(session.ID))

		assert.Equal(t, strings.ToLower(testCase.currency), session.Currency)
		assert.Equal(t, testCase.stripeAmount, session.AmountTotal, testCase.currency)
		assert.EqualValues(t, testCase.amountMinor, giving.GetRaisedMinor(), testCase.currency)
	}
}

func TestCheckoutRejectsAmountThatCannotBeCharged(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	for _, testCase := range []struct {
		currency    string
		amountMinor int64
		expected    domain.ErrorCode
	}{
		{"USD", 99, domain.ErrorCodeAmountTooSmall},
		{"AED", 1_50, domain.ErrorCodeAmountTooSmall},
		{"USD", 1_000_000_00, domain.ErrorCodeAmountTooLarge},
		{"KWD", 25_005, domain.ErrorCodeAmountNotChargeable},
		{"MGA", 25000_50, domain.ErrorCodeAmountNotChargeable},
		{"SDG", 2500_00, domain.ErrorCodeCurrencyNotSupported},
	} {
		giving := createGivingInCurrency(server, testCase.currency)

		_, code := giving.Donor.TryCheckout(giving.NewCheckoutRequest(testCase.amountMinor))

		assert.Equal(t, testCase.expected, code, "%d %s", testCase.amountMinor, testCase.currency)
	}
	assert.Zero(t, server.QueryInt("SELECT count(*) FROM donations"))
}

func TestCheckoutOfClosedProjectCreatesNoSession(t *testing.T) {
	t.Parallel()
	giving := startGiving(t)
	giving.Reviewer.TryOp("project.close", domain.RecordIDPayload{ID: giving.Project.ID})

	_, code := giving.Donor.TryCheckout(giving.NewCheckoutRequest(25_00))

	assert.Equal(t, domain.ErrorCodeProjectNotLive, code)
	assert.Zero(t, giving.Stripe.CountSessions())
}
