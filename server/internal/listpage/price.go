package listpage

import (
	"fmt"
	"strings"
)

const defaultExponent = 2

// exponentByCurrency lists the ISO 4217 currencies whose minor unit is not a hundredth.
// golang.org/x/text/currency follows CLDR, which differs from ISO 4217 for IQD and others.
var exponentByCurrency = map[string]int{
	"BIF": 0, "CLP": 0, "DJF": 0, "GNF": 0, "ISK": 0, "JPY": 0, "KMF": 0, "KRW": 0, "PYG": 0,
	"RWF": 0, "UGX": 0, "UYI": 0, "VND": 0, "VUV": 0, "XAF": 0, "XOF": 0, "XPF": 0,
	"BHD": 3, "IQD": 3, "JOD": 3, "KWD": 3, "LYD": 3, "OMR": 3, "TND": 3,
	"CLF": 4, "UYW": 4,
}

// symbolByCurrency matches the app's lib/money/currencies.ts, so that a price reads the same in both.
var symbolByCurrency = map[string]string{
	"AUD": "A$", "BRL": "R$", "CAD": "CA$", "CNY": "¥", "EUR": "€", "GBP": "£", "HKD": "HK$", "IDR": "Rp\u00a0",
	"ILS": "₪", "INR": "₹", "JPY": "JP¥", "KRW": "₩", "MOP": "MOP$", "MXN": "MX$", "MYR": "RM\u00a0", "NZD": "NZ$",
	"PHP": "₱", "SGD": "S$", "THB": "฿", "TWD": "NT$", "USD": "US$", "VND": "₫",
}

// formatPrice formats a non-negative amount of minor units. An empty currency has no symbol.
func formatPrice(minorUnits int64, currency string) string {
	exponent, isListed := exponentByCurrency[currency]
	if !isListed {
		exponent = defaultExponent
	}
	symbol, hasSymbol := symbolByCurrency[currency]
	if !hasSymbol && currency != "" {
		symbol = currency + "\u00a0"
	}

	digits := fmt.Sprintf("%0*d", exponent+1, minorUnits)
	wholeDigitCount := len(digits) - exponent
	price := symbol + groupThousands(digits[:wholeDigitCount])
	if exponent > 0 {
		price += "." + digits[wholeDigitCount:]
	}
	return price
}

func groupThousands(digits string) string {
	var grouped strings.Builder
	for index, digit := range digits {
		if index > 0 && (len(digits)-index)%3 == 0 {
			grouped.WriteByte(',')
		}
		grouped.WriteRune(digit)
	}
	return grouped.String()
}
