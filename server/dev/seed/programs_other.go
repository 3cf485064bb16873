package seed

// otherPrograms are the closed, running, cancelled and draft ones.
var otherPrograms = []programSeed{
	{
		provider: "sitara", title: "School uniform sewing", trade: "tailoring",
		description: "Sew uniforms to order for the schools of the neighbourhood.",
		schedule:    "Mon–Fri, 9:00–12:00",
		skills:      []string{"Cutting in batches", "Machine sewing"},
		milestones:  []string{"Shirts and trousers", "A school order"},
		seats:       4, currency: "USD", goal: 1500,
		publishedDaysAgo: 210, startedDaysAgo: 180, closedDaysAgo: 90,
		allocations: []allocationSeed{{"omar", 1200, 204}, {"amina", 300, 200}},
		disbursements: []disbursementSeed{
			{amount: 900, daysAgo: 178, note: "Machines and cloth"},
			{amount: 600, daysAgo: 95, note: "Final instalment"},
		},
		trainees: []traineeSeed{
			{"Shazia Kausar", independent, 2}, {"Nadia Iqbal", independent, 2}, {"Farzana Bibi", graduated, 2},
		},
	},
	{
		provider: "noor", title: "House wiring", trade: "electrical",
		description: "Wire a house safely, from the meter to the last socket, and prepare for the trade test.",
		schedule:    "Mon–Thu, 14:00",
		skills:      []string{"Circuits", "Earthing", "Fault finding"},
		milestones:  []string{"Tools and safety", "Wire a room", "Trade test"},
		seats:       10, currency: "USD", goal: 4500,
		publishedDaysAgo: 110, startedDaysAgo: 80,
		allocations: []allocationSeed{{"omar", 2550, 105}, {"leyla", 1500, 100}, {"amina", 450, 92}},
		disbursements: []disbursementSeed{
			{amount: 1800, daysAgo: 78, note: "Toolkits and first month"},
			{amount: 2100, daysAgo: 42, note: "Second instalment", reversalNote: "Mistyped: the transfer was 1,200."},
			{amount: 1200, daysAgo: 41, note: "Second instalment"},
		},
		trainees: []traineeSeed{
			{"Aminu Shehu", independent, 3}, {"Rabi Usman", graduated, 3}, {"Bashir Tanko", graduated, 3},
			{"Ladi Haruna", inTraining, 2}, {"Murtala Isa", withdrawn, 1}, {"Habiba Nuhu", accepted, 0},
			{"Danladi Audu", rejected, 0}, {"Lawal Dauda", requested, 0},
		},
	},
	{
		provider: "sitara", title: "Dressmaking from home", trade: "tailoring",
		description: "Made-to-measure clothes for women who need to earn without leaving their children.",
		schedule:    "Tue–Sat, 14:00–17:00",
		skills:      []string{"Fitting", "Alterations", "Finding customers"},
		milestones:  []string{"Measure and cut", "Fit and finish", "Five customers"},
		seats:       6, currency: "USD", goal: 3000,
		publishedDaysAgo: 95, startedDaysAgo: 65,
		allocations:   []allocationSeed{{"leyla", 1750, 85}, {"omar", 1000, 78}, {"amina", 250, 67}},
		disbursements: []disbursementSeed{{amount: 1500, daysAgo: 62, note: "First instalment"}},
		trainees: []traineeSeed{
			{"Bushra Anwar", independent, 3}, {"Rabia Aslam", graduated, 3}, {"Samina Yousaf", inTraining, 2},
		},
	},
	{
		provider: "amal", title: "Barbering", trade: "beauty",
		description: "Cuts, shaves and running a chair of your own.",
		schedule:    "Sun–Wed, 15:00–18:00",
		skills:      []string{"Cutting", "Hygiene"},
		milestones:  []string{"Hygiene", "Twenty supervised cuts"},
		seats:       8, currency: "USD", goal: 2400,
		publishedDaysAgo: 62, cancelledDaysAgo: 38,
		allocations: []allocationSeed{{"amina", 150, 57}},
	},
	{
		provider: "noor", title: "Phone repair", trade: "phoneRepair",
		description: "Replace screens, batteries and charging ports, and open a market stall.",
		schedule:    "Sat and Sun, 10:00",
		skills:      []string{"Soldering", "Diagnosis"},
		milestones:  []string{"Screens and batteries", "Board repair", "Ten customer repairs"},
		seats:       12, currency: "USD", goal: 3600,
	},
}
