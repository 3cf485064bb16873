package domain

import "github.com/google/uuid"

// CheckNotOwnedBy rejects self-dealing by the program's contractor.
func (p Program) CheckNotOwnedBy(userID uuid.UUID) error {
	if p.ContractorUserID == userID {
		return Errorf(ErrorCodeConflictOfInterest, "program %s belongs to the caller", p.ID)
	}
	return nil
}

// CheckOpen rejects a program that takes no allocations, returns or enrollment requests.
func (p Program) CheckOpen() error {
	if p.Status != ProgramStatusOpen {
		return Errorf(ErrorCodeProgramNotOpen, "program %s has status %s", p.ID, p.Status)
	}
	return nil
}

// CheckFundingChange rejects a deltaMinor that takes FundedMinor above the goal or below
// DisbursedMinor.
func (p Program) CheckFundingChange(deltaMinor int64) error {
	remainingMinor := p.FundingGoalMinor - p.FundedMinor
	switch {
	case deltaMinor > 0 && remainingMinor == 0:
		return Errorf(ErrorCodeGoalReached, "program %s reached its goal %d", p.ID, p.FundingGoalMinor)
	case deltaMinor > remainingMinor:
		return FieldErrorf(ErrorCodeExceedsRemainingGoal, "amountMinor",
			"%d exceeds remaining goal %d", deltaMinor, remainingMinor)
	case p.FundedMinor+deltaMinor < p.DisbursedMinor:
		return Errorf(ErrorCodeFundsDisbursed, "fundedMinor %d would be below disbursedMinor %d",
			p.FundedMinor+deltaMinor, p.DisbursedMinor)
	}
	return nil
}
