package domain

import (
	_ "embed"
	"encoding/json"
	"maps"
	"slices"
)

// `npm run generate` copies both tables into the app. Never remove a code or change an exponent:
// stored amounts depend on them.
var (
	//go:embed currency_exponents.json
	currencyExponentsJSON []byte
	//go:embed country_currencies.json
	countryCurrenciesJSON []byte

	currencyExponents = mustParseTable[int](currencyExponentsJSON)
	countryCurrencies = mustParseTable[string](countryCurrenciesJSON)
)

func mustParseTable[Value any](source []byte) map[string]Value {
	var table map[string]Value
	if err := json.Unmarshal(source, &table); err != nil {
		panic(err)
	}
	return table
}

// IsCurrency reports whether code is a supported ISO 4217 currency.
func IsCurrency(code string) bool {
	_, ok := currencyExponents[code]
	return ok
}

// IsCountry reports whether code is a supported ISO 3166-1 alpha-2 country.
func IsCountry(code string) bool {
	_, ok := countryCurrencies[code]
	return ok
}

// GetExponent returns the number of decimals that ISO 4217 gives currency.
func GetExponent(currency string) int {
	return currencyExponents[currency]
}

// ListCurrencies returns the supported ISO 4217 codes in alphabetical order.
func ListCurrencies() []string {
	return slices.Sorted(maps.Keys(currencyExponents))
}
