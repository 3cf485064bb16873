package web

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestFormatAmountUsesISOExponent(t *testing.T) {
	assert.Equal(t, "USD\u00a01,250.05", formatAmount(125005, "USD"))
	assert.Equal(t, "JPY\u00a0125,005", formatAmount(125005, "JPY"))
	assert.Equal(t, "KWD\u00a0125.005", formatAmount(125005, "KWD"))
}
