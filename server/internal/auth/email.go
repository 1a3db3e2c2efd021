package auth

import (
	"net/mail"
	"strings"
	"unicode"

	"tallybox/server/internal/api"
	"tallybox/server/internal/apierror"
)

// maxEmailLength is the longest forward path of RFC 5321, without its angle brackets.
const maxEmailLength = 254

// normalizeEmail returns input trimmed and in lower case, if it is a single bare address.
func normalizeEmail(input string) (string, error) {
	if strings.ContainsAny(input, "\r\n") {
		return "", apierror.New(api.ErrorCodeValidationFailed, "email must not contain a line break")
	}
	email := strings.TrimSpace(input)
	if !isBareAddress(email) {
		return "", apierror.New(api.ErrorCodeValidationFailed,
			"email must be one ASCII address of at most %d characters, such as name@example.com", maxEmailLength)
	}
	return strings.ToLower(email), nil
}

func isBareAddress(email string) bool {
	if len(email) > maxEmailLength || strings.ContainsFunc(email, func(r rune) bool { return r > unicode.MaxASCII }) {
		return false
	}
	parsed, err := mail.ParseAddress(email)
	if err != nil || parsed.Address != email {
		return false
	}
	_, domain, _ := strings.Cut(email, "@")
	return strings.Contains(domain, ".") && !strings.HasPrefix(domain, "[")
}
