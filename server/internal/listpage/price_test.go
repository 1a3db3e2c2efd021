package listpage

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestFormatPriceUsesTheExponentAndSymbolOfTheCurrency(t *testing.T) {
	for _, testCase := range []struct {
		minorUnits int64
		currency   string
		expected   string
	}{
		{0, "CNY", "¥0.00"},
		{5, "CNY", "¥0.05"},
		{164800, "CNY", "¥1,648.00"},
		{1_000_000_000_000, "USD", "US$10,000,000,000.00"},
		{3200, "JPY", "JP¥3,200"},
		{15000000, "IDR", "Rp\u00a0150,000.00"},
		{1250, "KWD", "KWD\u00a01.250"},
		{8000, "", "80.00"},
	} {
		assert.Equal(t, testCase.expected, formatPrice(testCase.minorUnits, testCase.currency))
	}
}
