package domain

import "github.com/google/uuid"

// ReturnCandidate is an active allocation of a member whose balance would become negative.
type ReturnCandidate struct {
	ID          uuid.UUID
	ProgramID   uuid.UUID
	AmountMinor int64
	// UndisbursedMinor is the program's FundedMinor less its DisbursedMinor.
	UndisbursedMinor int64
}

// SelectAllocationsToReturn takes whole candidates, in the given order, until they cover
// shortfallMinor. It skips one whose return would take its program below DisbursedMinor.
func SelectAllocationsToReturn(candidates []ReturnCandidate, shortfallMinor int64) (uuid.UUIDs, error) {
	var ids uuid.UUIDs
	var coveredMinor int64
	returnedMinorByProgram := map[uuid.UUID]int64{}
	for _, candidate := range candidates {
		if returnedMinorByProgram[candidate.ProgramID]+candidate.AmountMinor > candidate.UndisbursedMinor {
			continue
		}
		ids = append(ids, candidate.ID)
		returnedMinorByProgram[candidate.ProgramID] += candidate.AmountMinor
		coveredMinor += candidate.AmountMinor
		if coveredMinor >= shortfallMinor {
			return ids, nil
		}
	}
	return nil, Errorf(ErrorCodeFundsDisbursed,
		"shortfall %d exceeds the returnable allocations %d", shortfallMinor, coveredMinor)
}
