package api_test

import (
	"net/url"
	"strconv"
	"strings"
	"testing"
	"time"

	"cloud.google.com/go/civil"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hirfa/dev/seed"
	"hirfa/dev/testserver"
	"hirfa/internal/api"
	"hirfa/internal/auth"
	"hirfa/internal/domain"
)

// sumByStatus sums an amount column in minor units, by status, or by "kind status" for deposits.
func sumByStatus(t *testing.T, rows []map[string]string, column string) map[string]int64 {
	t.Helper()
	sums := map[string]int64{}
	for _, row := range rows {
		amountMinor, err := strconv.ParseInt(strings.Replace(row[column], ".", "", 1), 10, 64)
		require.NoError(t, err)
		sums[strings.TrimSpace(row["kind"]+" "+row["status"])] += amountMinor
	}
	return sums
}

// sumExports returns the amounts that the overview must show for query.
func sumExports(t *testing.T, reviewer *testserver.Caller, query url.Values) domain.Overview {
	t.Helper()
	deposits := sumByStatus(t, downloadExport(t, reviewer, "deposits", query), "amount")
	donationRows := downloadExport(t, reviewer, "donations", query)
	donations := sumByStatus(t, donationRows, "amount")
	return domain.Overview{
		Recorded: domain.KindTotals{
			ZakatMinor:   deposits["zakat recorded"] + deposits["zakat received"],
			SadaqahMinor: deposits["sadaqah recorded"] + deposits["sadaqah received"],
		},
		Received: domain.KindTotals{
			ZakatMinor:   deposits["zakat received"],
			SadaqahMinor: deposits["sadaqah received"],
		},
		AllocatedMinor: sumByStatus(t, downloadExport(t, reviewer, "allocations", query), "amount")["active"],
		DisbursedMinor: sumByStatus(t, downloadExport(t, reviewer, "disbursements", query), "amount")["paid"],
		DonatedMinor:   donations["paid"] + donations["recorded"] - sumByStatus(t, donationRows, "refunded")["paid"],
	}
}

func TestOverviewEqualsSumsOfExports(t *testing.T) {
	t.Parallel()
	// Sessions follow the system clock, because the seed's history is longer than a session.
	server := testserver.Start(t, func(dependencies *api.Dependencies) {
		dependencies.Sessions = auth.NewSessions(testserver.SessionSecret, time.Now)
	})
	seed.PopulateDatabase(t.Context(), server.HTTP.Config.Handler, server.Store, &server.Clock)
	giving := server.CreateGivingFixture(testserver.NewProjectPayload())
	giving.CreateCheckoutSession(70_00)
	require.NoError(t, server.Store.ApplyCardPayment(t.Context(), domain.CardPayment{
		SessionID: giving.CreateCheckoutSession(25_00).ID,
		Status:    domain.DonationStatusPaid, AmountMinor: 25_00, RefundedMinor: 5_01, Currency: "USD",
	}))
	today := civil.DateOf(time.Now().UTC())

	for _, query := range []url.Values{
		{"currency": {"USD"}},
		{"currency": {"PKR"}},
		{"currency": {"USD"}, "from": {today.AddDays(-45).String()}},
		{"currency": {"USD"}, "from": {today.AddDays(-96).String()}, "to": {today.AddDays(-41).String()}},
	} {
		overview := testserver.Get[domain.Overview](giving.Reviewer, "/admin/overview?"+query.Encode())

		expected := sumExports(t, giving.Reviewer, query)
		require.Positive(t, expected.Recorded.ZakatMinor)
		query.Del("from")
		cumulative := sumExports(t, giving.Reviewer, query)
		expected.UnallocatedMinor = cumulative.Recorded.ZakatMinor + cumulative.Recorded.SadaqahMinor -
			cumulative.AllocatedMinor
		overview.Currency, overview.Currencies, overview.Months, overview.Funnel = "", nil, nil, domain.Funnel{}
		assert.Equal(t, expected, overview)
	}
}

func TestOverviewListsEveryMonthOfInclusivePeriod(t *testing.T) {
	t.Parallel()
	user := testserver.Start(t).CreateUser(domain.RoleMember, domain.RoleReviewer)
	firstDay := civil.Date{Year: 2026, Month: time.January, Day: 1}
	lastDay := civil.Date{Year: 2026, Month: time.March, Day: 30}
	for _, date := range []civil.Date{firstDay.AddDays(-1), firstDay, lastDay, lastDay.AddDays(1)} {
		payload := testserver.NewDepositPayload(10_00)
		payload.Date = date
		user.RequireOp("deposit.create", payload)
	}

	overview := testserver.Get[domain.Overview](user, "/admin/overview?currency=USD&from=2026-01-01&to=2026-03-30")

	assert.Equal(t, []domain.MonthTotals{
		{Month: firstDay, RecordedMinor: 10_00},
		{Month: firstDay.AddMonths(1)},
		{Month: firstDay.AddMonths(2), RecordedMinor: 10_00},
	}, overview.Months)
}

func TestFunnelCountsEachPersonOnce(t *testing.T) {
	t.Parallel()
	server := testserver.StartWithProgram(t)
	server.CreateUser(domain.RoleBeneficiary).RequireOp("application.submit", testserver.NewApplicationPayload())
	secondProgram := server.Contractor.PublishProgram(testserver.NewProgramPayload())
	for _, status := range []domain.EnrollmentStatus{"requested", "accepted", "graduated", "independent"} {
		trainee := server.CreateBeneficiary()
		server.CreateEnrollment(trainee, server.Program, status)
		server.CreateEnrollment(trainee, secondProgram, status)
	}

	funnel := testserver.Get[domain.Overview](server.Reviewer, "/admin/overview?currency=USD").Funnel

	assert.Equal(t, domain.Funnel{
		ApplicantCount: 5, EligibleCount: 4, EnrolledCount: 3, GraduateCount: 2, IndependentCount: 1,
	}, funnel)
}

func TestOverviewOfEmptyDatabaseHasEmptyLists(t *testing.T) {
	t.Parallel()
	reviewer := testserver.Start(t).CreateUser(domain.RoleReviewer)

	overview := testserver.Get[domain.Overview](reviewer, "/admin/overview?currency=USD")

	assert.Equal(t, domain.Overview{Currency: "USD", Currencies: []string{}, Months: []domain.MonthTotals{}}, overview)
}

func TestReportsRejectReversedPeriod(t *testing.T) {
	t.Parallel()
	reviewer := testserver.Start(t).CreateUser(domain.RoleReviewer)

	for _, path := range []string{"/admin/overview", "/admin/exports/deposits"} {
		err := reviewer.GetJSON(t.Context(), path+"?currency=USD&from=2026-01-02&to=2026-01-01", nil)

		assert.Equal(t, domain.ErrorCodeInvalidDateRange, domain.GetErrorCode(err), path)
	}
}
