package seed

import (
	"github.com/google/uuid"

	"hirfa/dev/apiclient"
	"hirfa/internal/domain"
)

const (
	zakat   = domain.DepositKindZakat
	sadaqah = domain.DepositKindSadaqah
)

// depositSeeds holds amounts in major units.
var depositSeeds = []struct {
	member   string
	kind     domain.DepositKind
	amount   int64
	currency string
	daysAgo  int
	note     string
	decision domain.Decision
}{
	{"amina", zakat, 1500, "USD", 205, "Zakat on savings", domain.DecisionApproved},
	{"amina", sadaqah, 200, "USD", 96, "In memory of my father", domain.DecisionApproved},
	{"amina", zakat, 800, "USD", 68, "Zakat on gold", domain.DecisionApproved},
	{"amina", sadaqah, 100, "USD", 45, "", domain.DecisionRejected},
	{"amina", sadaqah, 150, "EUR", 24, "", domain.DecisionApproved},
	{"amina", zakat, 500, "USD", 2, "Zakat on business stock", ""},
	{"omar", zakat, 6000, "USD", 215, "", domain.DecisionApproved},
	{"omar", zakat, 4500, "USD", 130, "", domain.DecisionApproved},
	{"omar", sadaqah, 2500, "USD", 58, "", domain.DecisionApproved},
	{"omar", zakat, 12_000, "SAR", 30, "زكاة المال", domain.DecisionApproved},
	{"omar", sadaqah, 750, "SAR", 1, "صدقة عن الوالدين", ""},
	{"leyla", zakat, 3500, "USD", 170, "", domain.DecisionApproved},
	{"leyla", zakat, 5000, "USD", 88, "", domain.DecisionApproved},
	{"leyla", zakat, 3000, "EUR", 35, "", domain.DecisionApproved},
	{"leyla", sadaqah, 1250, "USD", 5, "", ""},
	{"tariq", zakat, 600_000, "PKR", 40, "", domain.DecisionApproved},
	{"tariq", zakat, 3200, "USD", 28, "", domain.DecisionApproved},
	{"tariq", sadaqah, 25_000, "PKR", 3, "", ""},
}

// seedMembers records the deposits that fund the programs, and returns the members by login.
func (s *seeder) seedMembers(amina *apiclient.Client) map[string]*apiclient.Client {
	s.setDaysAgo(historyDayCount)
	members := map[string]*apiclient.Client{
		"amina": amina,
		"omar":  s.createUser("omar.alharbi", "عمر الحربي", "SA", "SAR", domain.RoleMember),
		"leyla": s.createUser("leyla.sahin", "Leyla Şahin", "DE", "EUR", domain.RoleMember),
		"tariq": s.createUser("tariq.mahmood", "Tariq Mahmood", "PK", "PKR", domain.RoleMember),
	}
	bankAccountIDs := map[string]*uuid.UUID{
		"amina": new(s.sendOp(amina, "bankAccount.create", domain.BankAccountCreatePayload{
			HolderName: "Amina Siddiqui", BankName: "Crescent Bank", Country: "US", Last4: "3000",
		})),
	}

	for _, deposit := range depositSeeds {
		s.setDaysAgo(deposit.daysAgo)
		id := s.sendOp(members[deposit.member], "deposit.create", domain.DepositCreatePayload{
			Kind:          deposit.kind,
			AmountMinor:   domain.ConvertToMinor(deposit.amount, deposit.currency),
			Currency:      deposit.currency,
			Date:          s.getDate(),
			Note:          deposit.note,
			BankAccountID: bankAccountIDs[deposit.member],
		})
		if deposit.decision != "" {
			s.setDaysAgo(deposit.daysAgo - 3)
			s.reviewDeposit(id, deposit.decision)
		}
	}
	return members
}
