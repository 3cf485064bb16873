package domain_test

import (
	"slices"
	"testing"
	"time"

	"cloud.google.com/go/civil"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hirfa/internal/domain"
)

func TestFormatDecimalAmount(t *testing.T) {
	assert.Equal(t, "0.00", domain.FormatDecimalAmount(0, "USD"))
	assert.Equal(t, "0.05", domain.FormatDecimalAmount(5, "PKR"))
	assert.Equal(t, "1500", domain.FormatDecimalAmount(1500, "JPY"))
	assert.Equal(t, "18.060", domain.FormatDecimalAmount(18_060, "KWD"))
	assert.Equal(t, "90071992547409.93", domain.FormatDecimalAmount(1<<53+1, "USD"))
}

func TestDateStartsAtMidnightInUTCPlus14(t *testing.T) {
	date := civil.Date{Year: 2027, Month: time.January, Day: 9}
	midnight := time.Date(2027, time.January, 8, 10, 0, 0, 0, time.UTC)

	require.NoError(t, domain.CheckDateNotInFuture(date, midnight))
	err := domain.CheckDateNotInFuture(date, midnight.Add(-time.Second))
	assert.Equal(t, domain.ErrorCodeDateInFuture, domain.GetErrorCode(err))
}

func TestParseAmountSearch(t *testing.T) {
	for _, testCase := range []struct {
		search, currency string
		expected         []int64
	}{
		{"500", "USD", []int64{500_00}},
		{"500", "JPY", []int64{500}},
		{"500.00", "USD", []int64{500_00}},
		{".5", "USD", []int64{50}},
		{"12.", "USD", []int64{12_00}},
		{" 1,250.75 ", "USD", []int64{1250_75}},
		{"1\u202f250,75", "EUR", []int64{1250_75}},
		{"2.500.000", "IDR", []int64{2_500_000_00}},
		{"1,25,000", "INR", []int64{125_000_00}},
		{"\u200f١٢٫٥٠", "EGP", []int64{12_50}},
		{"۱۲۳۴", "PKR", []int64{1234_00}},
		{"৫০০", "BDT", []int64{500_00}},
		{"1.500", "KWD", []int64{1_500, 1500_000}},
		{"10.5", "JPY", nil},
		{"", "USD", nil},
		{"HF100105", "USD", nil},
		{"99999999999999999999", "USD", nil},
	} {
		var amounts []int64
		for amountMinor, currencies := range domain.ParseAmountSearch(testCase.search) {
			if slices.Contains(currencies, testCase.currency) {
				amounts = append(amounts, amountMinor)
			}
		}

		assert.ElementsMatch(t, testCase.expected, amounts, "%q in %s", testCase.search, testCase.currency)
	}
}
