package seed

import (
	"github.com/google/uuid"

	"hirfa/internal/domain"
)

// disbursementSeed holds an amount in major units. A reversalNote reverses it a day later.
type disbursementSeed struct {
	amount             int64
	daysAgo            int
	note, reversalNote string
}

// The IBANs are documentation examples. SAR and NGN have no instruction, which the app must handle.
var paymentInstructionSeeds = []domain.PaymentInstructionCreatePayload{
	{
		Currency: "USD", BankName: "Crescent Bank, London", AccountNumber: "GB82 WEST 1234 5698 7654 32",
		Note: "Transfers from abroad take up to three working days.",
	},
	{Currency: "EUR", BankName: "Crescent Bank, Frankfurt", AccountNumber: "DE89 3704 0044 0532 0130 00"},
	{Currency: "PKR", BankName: "Crescent Bank, Lahore", AccountNumber: "PK36 SCBL 0000 0011 2345 6702"},
}

func (s *seeder) seedPaymentInstructions() {
	s.setDaysAgo(historyDayCount)
	for _, instruction := range paymentInstructionSeeds {
		instruction.HolderName = "Hirfa Foundation"
		s.sendOp(s.reviewer, "paymentInstruction.create", instruction)
	}
}

func (s *seeder) reviewDeposit(id uuid.UUID, decision domain.Decision) {
	review := domain.DepositReviewPayload{ID: id, Decision: decision}
	if decision == domain.DecisionRejected {
		review.ReviewNote = "No transfer with your reference has reached our account. Please check with your bank."
	}
	s.sendOp(s.reviewer, "deposit.review", review)
}

func (s *seeder) seedDisbursements(program programSeed, programID uuid.UUID) {
	for _, disbursement := range program.disbursements {
		s.setDaysAgo(disbursement.daysAgo)
		id := s.sendOp(s.reviewer, "disbursement.create", domain.DisbursementCreatePayload{
			ProgramID:   programID,
			AmountMinor: domain.ConvertToMinor(disbursement.amount, program.currency),
			Currency:    program.currency,
			Date:        s.getDate(),
			Note:        disbursement.note,
		})
		if disbursement.reversalNote != "" {
			s.setDaysAgo(disbursement.daysAgo - 1)
			s.sendOp(s.reviewer, "disbursement.reverse",
				domain.DisbursementReversePayload{ID: id, ReversalNote: disbursement.reversalNote})
		}
	}
}
