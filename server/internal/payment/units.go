package payment

import "hirfa/internal/domain"

// stripeUnitsPerMajor lists the currencies that Stripe does not count in hundredths. It differs from
// ISO 4217 for ISK and UGX, which Stripe counts in hundredths, and MGA, which it counts whole.
var stripeUnitsPerMajor = map[string]int64{
	"BIF": 1, "CLP": 1, "DJF": 1, "GNF": 1, "JPY": 1, "KMF": 1, "KRW": 1, "MGA": 1,
	"PYG": 1, "RWF": 1, "VND": 1, "VUV": 1, "XAF": 1, "XOF": 1, "XPF": 1,
	"BHD": 1000, "JOD": 1000, "KWD": 1000, "OMR": 1000, "TND": 1000,
}

func getStripeUnitsPerMajor(currency string) int64 {
	if unitCount, ok := stripeUnitsPerMajor[currency]; ok {
		return unitCount
	}
	return 100
}

// convertToStripeUnits rejects an amount that Stripe could charge only after rounding.
func convertToStripeUnits(amountMinor int64, currency string) (int64, error) {
	unitsPerMajor := getStripeUnitsPerMajor(currency)
	amount := amountMinor * unitsPerMajor / domain.ConvertToMinor(1, currency)
	// Card networks carry two decimals at most.
	hasThirdDecimal := unitsPerMajor == 1000 && amount%10 != 0
	if hasThirdDecimal || ConvertFromStripeUnits(amount, currency) != amountMinor {
		return 0, domain.FieldErrorf(domain.ErrorCodeAmountNotChargeable, "amountMinor",
			"%d has more decimals than Stripe charges in %s", amountMinor, currency)
	}
	return amount, nil
}

// ConvertFromStripeUnits converts an amount of Stripe's API to ISO 4217 minor units.
func ConvertFromStripeUnits(amount int64, currency string) int64 {
	return domain.ConvertToMinor(amount, currency) / getStripeUnitsPerMajor(currency)
}
