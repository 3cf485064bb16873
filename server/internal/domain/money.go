package domain

import (
	"fmt"
	"strconv"
	"time"

	"cloud.google.com/go/civil"
)

const maxAmountMajor = 10_000_000

// earliestTimeZone is the first to reach each calendar date.
var earliestTimeZone = time.FixedZone("UTC+14", 14*60*60)

// ConvertToMinor converts whole major units of currency to minor units.
func ConvertToMinor(amountMajor int64, currency string) int64 {
	amountMinor := amountMajor
	for range GetExponent(currency) {
		amountMinor *= 10
	}
	return amountMinor
}

// FormatDecimalAmount writes a non-negative amountMinor in major units, with no grouping: 1250.75.
func FormatDecimalAmount(amountMinor int64, currency string) string {
	exponent := GetExponent(currency)
	if exponent == 0 {
		return strconv.FormatInt(amountMinor, 10)
	}
	minorPerMajor := ConvertToMinor(1, currency)
	return fmt.Sprintf("%d.%0*d", amountMinor/minorPerMajor, exponent, amountMinor%minorPerMajor)
}

// CheckMinimumAmount rejects an amount below minimumMinor.
func CheckMinimumAmount(amountMinor, minimumMinor int64) error {
	if amountMinor < minimumMinor {
		return FieldErrorf(ErrorCodeAmountTooSmall, "amountMinor",
			"%d is below the minimum %d", amountMinor, minimumMinor)
	}
	return nil
}

// CheckMaximumAmount rejects an amount above the ceiling for one deposit or donation.
func CheckMaximumAmount(amountMinor int64, currency string) error {
	if maximumMinor := ConvertToMinor(maxAmountMajor, currency); amountMinor > maximumMinor {
		return FieldErrorf(ErrorCodeAmountTooLarge, "amountMinor",
			"%d exceeds the maximum %d for %s", amountMinor, maximumMinor, currency)
	}
	return nil
}

// CheckCurrency rejects a currency other than expectedCurrency.
func CheckCurrency(currency, expectedCurrency string) error {
	if currency != expectedCurrency {
		return FieldErrorf(ErrorCodeCurrencyMismatch, "currency",
			"%s differs from the expected %s", currency, expectedCurrency)
	}
	return nil
}

// CheckDateNotInFuture rejects a date that has not begun in any time zone.
func CheckDateNotInFuture(date civil.Date, now time.Time) error {
	if today := civil.DateOf(now.In(earliestTimeZone)); date.After(today) {
		return FieldErrorf(ErrorCodeDateInFuture, "date", "%s is after %s in UTC+14", date, today)
	}
	return nil
}
