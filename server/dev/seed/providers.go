package seed

import (
	"hirfa/dev/apiclient"
	"hirfa/internal/domain"
)

type provider struct {
	login, ownerName, orgName string
	city, country, phoneE164  string
	trades                    []string
	description               string
	registeredDaysAgo         int
	// decision is empty while the registration is pending.
	decision   domain.Decision
	reviewNote string
	client     *apiclient.Client
}

var providerSeeds = []provider{
	{
		login:             "noor",
		ownerName:         "Noor Abubakar",
		orgName:           "Noor Skills Centre",
		city:              "Kano",
		country:           "NG",
		phoneE164:         "+2348021234567",
		trades:            []string{"solar", "electrical", "phoneRepair"},
		description:       "Two workshops and five instructors, teaching electrical trades since 2016.",
		registeredDaysAgo: 235,
		decision:          domain.DecisionApproved,
	},
	{
		login: "sitara", ownerName: "Sitara Begum", orgName: "Sitara Workshop",
		city: "Lahore", country: "PK", phoneE164: "+923012345678", trades: []string{"tailoring"},
		description:       "A sewing school run by women, with twenty machines and a crèche.",
		registeredDaysAgo: 230, decision: domain.DecisionApproved,
	},
	{
		login:             "baraka",
		ownerName:         "Hamisi Juma",
		orgName:           "Baraka Trades Institute",
		city:              "Mombasa",
		country:           "KE",
		phoneE164:         "+254712123456",
		trades:            []string{"carpentry", "plumbing", "welding"},
		description:       "Building trades, taught on real sites with local firms.",
		registeredDaysAgo: 160,
		decision:          domain.DecisionApproved,
	},
	{
		login: "amal", ownerName: "Rania Haddad", orgName: "Amal Vocational Centre",
		city: "Amman", country: "JO", phoneE164: "+962790123456", trades: []string{"cooking", "computing", "solar"},
		description:       "Short courses for refugees and their neighbours in East Amman.",
		registeredDaysAgo: 120, decision: domain.DecisionApproved,
	},
	{
		login: "arewa", ownerName: "Sani Garba", orgName: "Arewa Farm and Motor School",
		city: "Kaduna", country: "NG", phoneE164: "+2348031234567", trades: []string{"farming", "mechanics"},
		description:       "A teaching farm and a repair yard on the Zaria road.",
		registeredDaysAgo: 75, decision: domain.DecisionApproved,
	},
	{
		login: "itqan", ownerName: "Khalid Alzahrani", orgName: "Itqan Technical Institute",
		city: "Jeddah", country: "SA", phoneE164: "+966512345678", trades: []string{"Air conditioning", "phoneRepair"},
		description:       "Evening courses in repair trades for young people without work.",
		registeredDaysAgo: 50, decision: domain.DecisionApproved,
	},
	{
		login: "fasttrack", ownerName: "Imran Qureshi", orgName: "Fast Track Academy",
		city: "Karachi", country: "PK", phoneE164: "+923212345678", trades: []string{"computing"},
		description:       "Computer courses.",
		registeredDaysAgo: 18, decision: domain.DecisionRejected,
		reviewNote: "Please add the address of your classroom and say who teaches there.",
	},
	{
		login: "shapla", ownerName: "Nasrin Akter", orgName: "Shapla Women's Cooperative",
		city: "Sylhet", country: "BD", phoneE164: "+8801812345678", trades: []string{"tailoring", "beauty"},
		description:       "Forty members who teach dressmaking and salon skills in three villages.",
		registeredDaysAgo: 4,
	},
	{
		login: "mandiri", ownerName: "Budi Santoso", orgName: "Bengkel Mandiri",
		city: "Surabaya", country: "ID", phoneE164: "+62812345678", trades: []string{"mechanics", "welding"},
		description:       "A motorcycle workshop that has taken six apprentices a year since 2019.",
		registeredDaysAgo: 1,
	},
}

// seedProviders registers and reviews the contractors, and returns them by login.
func (s *seeder) seedProviders() map[string]provider {
	providers := map[string]provider{}
	for _, entry := range providerSeeds {
		s.setDaysAgo(entry.registeredDaysAgo)
		entry.client = s.createUser(entry.login, entry.ownerName, entry.country, "USD", domain.RoleContractor)
		id := s.sendOp(entry.client, "contractor.register", domain.ContractorRegisterPayload{
			OrgName:     entry.orgName,
			Trades:      entry.trades,
			City:        entry.city,
			Country:     entry.country,
			PhoneE164:   entry.phoneE164,
			Description: entry.description,
		})
		if entry.decision != "" {
			s.setDaysAgo(entry.registeredDaysAgo - 2)
			s.sendOp(s.reviewer, "contractor.review",
				domain.ContractorReviewPayload{ID: id, Decision: entry.decision, ReviewNote: entry.reviewNote})
		}
		providers[entry.login] = entry
	}
	return providers
}
