package domain_test

import (
	"testing"
	"time"

	"cloud.google.com/go/civil"
	"github.com/stretchr/testify/assert"

	"hirfa/internal/domain"
)

func TestDisbursementValidation(t *testing.T) {
	program := domain.Program{Currency: "USD", FundedMinor: 500, DisbursedMinor: 200}

	for expected, payload := range map[domain.ErrorCode]domain.DisbursementCreatePayload{
		"":                  {AmountMinor: 300, Currency: "USD"},
		"exceeds_funded":    {AmountMinor: 301, Currency: "USD"},
		"amount_too_small":  {AmountMinor: 0, Currency: "USD"},
		"currency_mismatch": {AmountMinor: 1, Currency: "EUR"},
		"date_in_future":    {AmountMinor: 1, Currency: "USD", Date: civil.DateOf(time.Now()).AddDays(3)},
	} {
		assert.Equal(t, expected, domain.GetErrorCode(payload.Validate(program, time.Now())))
	}
}

func TestFundingStaysBetweenDisbursedTotalAndGoal(t *testing.T) {
	program := domain.Program{FundingGoalMinor: 900, FundedMinor: 500, DisbursedMinor: 200}

	for deltaMinor, expected := range map[int64]domain.ErrorCode{
		-301: "funds_disbursed", -300: "", 400: "", 401: "exceeds_remaining_goal",
	} {
		assert.Equal(t, expected, domain.GetErrorCode(program.CheckFundingChange(deltaMinor)), deltaMinor)
	}
}
