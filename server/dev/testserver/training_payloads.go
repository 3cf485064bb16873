package testserver

import (
	"time"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"

	"hirfa/internal/domain"
)

// NewBankAccountPayload returns a valid bank account.
func NewBankAccountPayload() domain.BankAccountCreatePayload {
	return domain.BankAccountCreatePayload{HolderName: "Test User", BankName: "Test Bank", Country: "PK", Last4: "3000"}
}

// NewContractorPayload returns a valid registration.
func NewContractorPayload() domain.ContractorRegisterPayload {
	return domain.ContractorRegisterPayload{
		OrgName:   "Noor Skills Centre",
		Trades:    []string{"solar"},
		City:      "Lahore",
		Country:   "PK",
		PhoneE164: "+923012345678",
	}
}

// NewProgramPayload returns a program with 2 seats, 3 milestones and a goal of USD 1,000.00.
func NewProgramPayload() domain.ProgramCreatePayload {
	return domain.ProgramCreatePayload{
		Title:            "Solar installation",
		Trade:            "solar",
		Location:         "Lahore",
		StartDate:        civil.Date{Year: 2027, Month: time.March, Day: 1},
		EndDate:          civil.Date{Year: 2027, Month: time.May, Day: 31},
		Seats:            2,
		FundingGoalMinor: 1000_00,
		Currency:         "USD",
		Milestones: []domain.MilestoneInput{
			{ID: uuid.New(), Title: "Safety"}, {ID: uuid.New(), Title: "Wiring"}, {ID: uuid.New(), Title: "Mounting"},
		},
	}
}

// NewApplicationPayload returns a valid eligibility application.
func NewApplicationPayload() domain.ApplicationSubmitPayload {
	return domain.ApplicationSubmitPayload{
		HouseholdSize:      5,
		MonthlyIncomeMinor: 15000_00,
		Currency:           "PKR",
		Dependants:         3,
		Circumstances:      "The factory closed.",
		DesiredTrade:       "solar",
		PhoneE164:          "+923212345678",
	}
}

// NewReviewPayload returns a payload that every review op accepts.
func NewReviewPayload(id uuid.UUID, decision domain.Decision) domain.ReviewPayload {
	return domain.ReviewPayload{ID: id, Decision: decision, ReviewNote: "Checked."}
}

// NewDisbursementPayload returns a payment to program's provider, dated today.
func NewDisbursementPayload(program domain.Program, amountMinor int64) domain.DisbursementCreatePayload {
	return domain.DisbursementCreatePayload{
		ProgramID:   program.ID,
		AmountMinor: amountMinor,
		Currency:    program.Currency,
		Date:        civil.DateOf(time.Now().UTC()),
	}
}

// ProgramUpdate is the payload of program.update.
type ProgramUpdate struct {
	ID uuid.UUID `json:"id"`
	domain.ProgramCreatePayload
}

// NewProgramUpdate returns an update that changes nothing in a program made from NewProgramPayload.
func NewProgramUpdate(program domain.Program) ProgramUpdate {
	update := ProgramUpdate{ID: program.ID, ProgramCreatePayload: NewProgramPayload()}
	for index, milestone := range program.Milestones {
		update.Milestones[index].ID = milestone.ID
	}
	return update
}

// ContractorUpdate is the payload of contractor.update.
type ContractorUpdate struct {
	ID uuid.UUID `json:"id"`
	domain.ContractorRegisterPayload
}

// NewContractorUpdate returns an update that sets a registration's orgName.
func NewContractorUpdate(id uuid.UUID, orgName string) ContractorUpdate {
	update := ContractorUpdate{ID: id, ContractorRegisterPayload: NewContractorPayload()}
	update.OrgName = orgName
	return update
}
