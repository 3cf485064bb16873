package domain

import (
	"regexp"
	"strconv"
	"strings"
	"unicode"
)

const groupDigitCount = 3

// amountPattern captures the digits before and after the last separator.
var amountPattern = regexp.MustCompile(`^([\d.,]*?)(?:[.,](\d*))?$`)

// ParseAmountSearch reads search as an amount in major units, and maps each amountMinor that it
// can mean to its currencies. The caller's locale is unknown, so 1,250 is both 1250 and 1.250.
// The result is empty if search is not an amount.
func ParseAmountSearch(search string) map[int64][]string {
	match := amountPattern.FindStringSubmatch(strings.Map(normalizeAmountRune, search))
	if match == nil {
		return nil
	}
	integerDigits, lastDigits := strings.NewReplacer(".", "", ",", "").Replace(match[1]), match[2]

	currenciesByAmount := map[int64][]string{}
	addAmount(currenciesByAmount, integerDigits, lastDigits)
	if len(lastDigits) == groupDigitCount {
		addAmount(currenciesByAmount, integerDigits+lastDigits, "")
	}
	return currenciesByAmount
}

// addAmount adds the amount in every currency whose exponent can hold fractionDigits.
func addAmount(currenciesByAmount map[int64][]string, integerDigits, fractionDigits string) {
	for currency, exponent := range currencyExponents {
		if len(fractionDigits) > exponent {
			continue
		}
		digits := integerDigits + fractionDigits + strings.Repeat("0", exponent-len(fractionDigits))
		if amountMinor, err := strconv.ParseInt(digits, 10, 64); err == nil && amountMinor > 0 {
			currenciesByAmount[amountMinor] = append(currenciesByAmount[amountMinor], currency)
		}
	}
}

// normalizeAmountRune maps digits and the Arabic decimal separator to ASCII. It drops direction
// marks and the characters that can only separate groups.
func normalizeAmountRune(character rune) rune {
	switch {
	case unicode.IsDigit(character):
		// Unicode encodes each script's digits consecutively, from zero to nine.
		zero := character
		for unicode.IsDigit(zero - 1) {
			zero--
		}
		return '0' + (character-zero)%10
	case character == '٫':
		return '.'
	case character == '٬' || character == '\'' || unicode.In(character, unicode.White_Space, unicode.Cf):
		return -1
	}
	return character
}
