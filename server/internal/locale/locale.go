// Package locale selects the language of mail and web pages.
package locale

import "golang.org/x/text/language"

// Language is the BCP 47 tag of a supported language.
type Language string

// The supported languages.
const (
	English           Language = "en"
	SimplifiedChinese Language = "zh-Hans"
)

// Match returns the first supported language of an Accept-Language value, or English.
func Match(acceptLanguage string) Language {
	tags, _, err := language.ParseAcceptLanguage(acceptLanguage)
	if err != nil {
		return English
	}
	for _, tag := range tags {
		switch base, _ := tag.Base(); base.String() {
		case "zh":
			return SimplifiedChinese
		case "en":
			return English
		}
	}
	return English
}
