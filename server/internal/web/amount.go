package web

import (
	"strings"

	"golang.org/x/text/language"
	"golang.org/x/text/message"

	"hirfa/internal/domain"
)

// formatAmount returns an amount such as "USD 1,250.00", with a no-break space.
func formatAmount(amountMinor int64, currency string) string {
	amountMajor := amountMinor / domain.ConvertToMinor(1, currency)
	fraction := strings.TrimLeft(domain.FormatDecimalAmount(amountMinor, currency), "0123456789")
	return message.NewPrinter(language.English).Sprintf("%s\u00a0%d%s", currency, amountMajor, fraction)
}
