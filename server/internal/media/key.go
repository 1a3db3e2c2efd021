package media

import (
	"regexp"

	"tallybox/server/internal/api"
	"tallybox/server/internal/apierror"
)

// KeyPattern is the MediaKey pattern of openapi.yaml.
const KeyPattern = `^[A-Za-z0-9_-]{1,64}(\.(jpg|jpeg|png|webp))?$`

var keyExpression = regexp.MustCompile(KeyPattern)

// IsValidKey reports whether key matches KeyPattern.
func IsValidKey(key string) bool {
	return keyExpression.MatchString(key)
}

// ValidateKey returns a validation_failed error unless key matches KeyPattern.
func ValidateKey(key string) error {
	if !IsValidKey(key) {
		return apierror.New(api.ErrorCodeValidationFailed, "key must match %s", KeyPattern)
	}
	return nil
}
