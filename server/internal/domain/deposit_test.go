package domain_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"hirfa/internal/domain"
)

func TestDepositLimitsAreInMajorUnits(t *testing.T) {
	for _, testCase := range []struct {
		amountMinor int64
		currency    string
		expected    domain.ErrorCode
	}{
		{-1, "USD", "amount_too_small"},
		{0, "USD", "amount_too_small"},
		{1, "USD", ""},
		{10_000_000_00, "USD", ""},
		{10_000_000_01, "USD", "amount_too_large"},
		{10_000_000, "JPY", ""},
		{10_000_001, "JPY", "amount_too_large"},
		{10_000_000_000, "KWD", ""},
		{10_000_000_001, "KWD", "amount_too_large"},
	} {
		payload := domain.DepositCreatePayload{AmountMinor: testCase.amountMinor, Currency: testCase.currency}

		assert.Equal(t, testCase.expected, domain.GetErrorCode(payload.Validate(time.Now())), "%+v", testCase)
	}
}

func TestDepositReview(t *testing.T) {
	type review = domain.DepositReviewPayload
	for name, testCase := range map[string]struct {
		review              review
		expectedCode        domain.ErrorCode
		expectedStatus      domain.DepositStatus
		expectedAmountMinor int64
	}{
		"approval":              {review{Decision: "approved"}, "", "received", 500},
		"correction":            {review{Decision: "approved", AmountMinor: 50}, "", "received", 50},
		"oversized correction":  {review{Decision: "approved", AmountMinor: 1e10}, "amount_too_large", "recorded", 500},
		"rejection with amount": {review{Decision: "rejected", ReviewNote: "No", AmountMinor: 50}, "", "rejected", 500},
		"blank reason":          {review{Decision: "rejected", ReviewNote: " "}, "reason_required", "recorded", 500},
	} {
		t.Run(name, func(t *testing.T) {
			deposit := domain.Deposit{Status: "recorded", AmountMinor: 500, Currency: "USD"}

			err := deposit.ApplyReview(testCase.review, uuid.New(), time.Now())

			assert.Equal(t, testCase.expectedCode, domain.GetErrorCode(err))
			assert.Equal(t, testCase.expectedStatus, deposit.Status)
			assert.Equal(t, testCase.expectedAmountMinor, deposit.AmountMinor)
		})
	}
}

func TestSelectAllocationsToReturn(t *testing.T) {
	partlyDisbursedID := uuid.New()
	candidates := []domain.ReturnCandidate{
		{ID: uuid.New(), ProgramID: partlyDisbursedID, AmountMinor: 60, UndisbursedMinor: 100},
		{ID: uuid.New(), ProgramID: partlyDisbursedID, AmountMinor: 41, UndisbursedMinor: 100},
		{ID: uuid.New(), ProgramID: partlyDisbursedID, AmountMinor: 40, UndisbursedMinor: 100},
		{ID: uuid.New(), ProgramID: uuid.New(), AmountMinor: 10, UndisbursedMinor: 10},
	}

	for shortfallMinor, expected := range map[int64]uuid.UUIDs{
		1:   {candidates[0].ID},
		60:  {candidates[0].ID},
		61:  {candidates[0].ID, candidates[2].ID},
		110: {candidates[0].ID, candidates[2].ID, candidates[3].ID},
		111: nil,
	} {
		ids, err := domain.SelectAllocationsToReturn(candidates, shortfallMinor)

		assert.Equal(t, expected, ids, shortfallMinor)
		assert.Equal(t, expected == nil, domain.GetErrorCode(err) == "funds_disbursed", shortfallMinor)
	}
}
