package seed

import (
	"fmt"
	"strings"

	"github.com/google/uuid"

	"hirfa/dev/apiclient"
	"hirfa/internal/domain"
)

// applicantCountries holds a low monthly income in major units, and a mobile number less its last two digits.
var applicantCountries = map[string]struct {
	currency      string
	monthlyIncome int64
	phonePrefix   string
}{
	"NG": {"NGN", 30_000, "+23480212345"},
	"PK": {"PKR", 15_000, "+9230123456"},
	"KE": {"KES", 6_000, "+2547121234"},
}

var households = []struct {
	size, dependantCount int
	tag                  domain.CircumstanceTag
	circumstances        string
}{
	{
		6,
		4,
		domain.CircumstanceTagUnemployed,
		"The factory where I worked closed last year. I find a day's work now and then.",
	},
	{4, 3, domain.CircumstanceTagSingleParent, "I raise three children alone and sell vegetables at the roadside."},
	{7, 5, domain.CircumstanceTagDisplaced, "We lost our farm in the floods and now live with relatives."},
	{3, 2, domain.CircumstanceTagDebt, "I borrowed to pay for my mother's treatment and cannot keep up."},
}

// submitApplication creates a beneficiary, whose login is their first name in lower case, and
// returns them with their application's id. variant selects the household and the phone number.
func (s *seeder) submitApplication(name, country, trade string, variant int) (*apiclient.Client, uuid.UUID) {
	locale, household := applicantCountries[country], households[variant%len(households)]
	login := strings.ToLower(strings.Fields(name)[0])
	applicant := s.createUser(login, name, country, locale.currency, domain.RoleBeneficiary)
	return applicant, s.sendOp(applicant, "application.submit", domain.ApplicationSubmitPayload{
		HouseholdSize:      household.size,
		Dependants:         household.dependantCount,
		MonthlyIncomeMinor: domain.ConvertToMinor(locale.monthlyIncome+500*int64(variant), locale.currency),
		Currency:           locale.currency,
		Circumstances:      household.circumstances,
		CircumstanceTags:   []domain.CircumstanceTag{household.tag, domain.CircumstanceTagLowIncome},
		DesiredTrade:       trade,
		PhoneE164:          fmt.Sprintf("%s%02d", locale.phonePrefix, variant),
	})
}

// seedApplicationQueue adds the applicants who have no enrollment: one or more in each status.
func (s *seeder) seedApplicationQueue() {
	s.setDaysAgo(14)
	_, rejectedID := s.submitApplication("Kamran Sheikh", "PK", "computing", 3)
	_, approvedID := s.submitApplication("Safiya Danjuma", "NG", "solar", 1)
	s.setDaysAgo(12)
	s.sendOp(s.reviewer, "application.review", domain.ApplicationReviewPayload{
		ID:              rejectedID,
		Decision:        domain.DecisionRejected,
		RejectionReason: domain.RejectionReasonUnreachable,
		ReviewNote:      "We called on three days. Please apply again with a number that you can answer.",
	})
	s.approveApplication(approvedID)

	s.setDaysAgo(5)
	_, claimedID := s.submitApplication("Rukhsana Parveen", "PK", "tailoring", 1)
	s.sendOp(s.reviewer, "application.claim", domain.RecordIDPayload{ID: claimedID})
	s.setDaysAgo(3)
	s.submitApplication("Abdalla Mwinyi", "KE", "welding", 0)
	s.setDaysAgo(2)
	s.submitApplication("Jamila Yakubu", "NG", "farming", 2)
	s.setDaysAgo(1)
	s.submitApplication("Nasiru Lawal", "NG", "phoneRepair", 3)
}

func (s *seeder) approveApplication(id uuid.UUID) {
	s.sendOp(s.reviewer, "application.review",
		domain.ApplicationReviewPayload{ID: id, Decision: domain.DecisionApproved})
}
