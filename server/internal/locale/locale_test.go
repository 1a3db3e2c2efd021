package locale

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestMatchSelectsTheMostPreferredSupportedLanguage(t *testing.T) {
	for acceptLanguage, expected := range map[string]Language{
		"":                     English,
		"not a language!":      English,
		"ja":                   English,
		"en-GB,zh;q=0.9":       English,
		"zh-Hans":              SimplifiedChinese,
		"zh-TW":                SimplifiedChinese,
		"ja,en;q=0.5,zh;q=0.8": SimplifiedChinese,
	} {
		assert.Equal(t, expected, Match(acceptLanguage), acceptLanguage)
	}
}
