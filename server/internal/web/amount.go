package web

import (
	"fmt"

	"hirfa/internal/domain"

	"golang.org/x/text/language"
	"golang.org/x/text/message"
)

// formatAmount returns an amount such as "USD 1,250.00", with a no-break space.
func formatAmount(amountMinor int64, currency string) string {
	minorPerMajor := domain.ConvertToMinor(1, currency)
	text := message.NewPrinter(language.English).Sprintf("%s\u00a0%d", currency, amountMinor/minorPerMajor)
	if exponent := domain.GetExponent(currency); exponent > 0 {
		text += fmt.Sprintf(".%0*d", exponent, amountMinor%minorPerMajor)
	}
	return text
}
