package config

import (
	"maps"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallybox/server/internal/mail"
)

var requiredVariables = map[string]string{
	"DATABASE_URL":    "postgres://tallybox@database.example/tallybox",
	"REDIS_URL":       "redis://redis.example:6379/0",
	"JWT_SECRET":      "0123456789abcdef0123456789abcdef",
	"SMTP_HOST":       "smtp.example",
	"SMTP_PORT":       "587",
	"MAIL_FROM":       "Tallybox <no-reply@tallybox.example>",
	"MEDIA_DIRECTORY": "media",
	"PUBLIC_URL":      "https://tallybox.example",
}

func loadWith(overrides map[string]string) (Config, error) {
	variables := maps.Clone(requiredVariables)
	maps.Copy(variables, overrides)
	return Load(func(name string) string { return variables[name] })
}

func TestLoadAppliesDefaults(t *testing.T) {
	actual, err := loadWith(nil)

	require.NoError(t, err)
	assert.Equal(t, ":8080", actual.ListenAddress)
	assert.Equal(t, mail.TLSModeStartTLS, actual.SMTP.TLSMode)
	assert.Empty(t, actual.TrustedProxies)
	assert.Empty(t, actual.AllowedOrigins)
}

func TestLoadSplitsLists(t *testing.T) {
	actual, err := loadWith(map[string]string{"TRUSTED_PROXIES": "10.0.0.0/8, ::1,"})

	require.NoError(t, err)
	assert.Equal(t, []string{"10.0.0.0/8", "::1"}, actual.TrustedProxies)
}

func TestLoadNamesEveryMissingVariable(t *testing.T) {
	_, err := Load(func(string) string { return "" })

	for name := range requiredVariables {
		assert.ErrorContains(t, err, name+" is required")
	}
}

func TestLoadNamesAnInvalidVariableWithoutItsValue(t *testing.T) {
	for name, value := range map[string]string{
		"DATABASE_URL":          "postgres://user:hunter2@host:port/name",
		"REDIS_URL":             "http://:hunter2@redis.example",
		"JWT_SECRET":            "0123456789abcdef0123456789abcde",
		"SMTP_HOST":             "smtp.example:587",
		"SMTP_PORT":             "70000",
		"SMTP_TLS":              "ssl",
		"MAIL_FROM":             "nobody",
		"MEDIA_DIRECTORY":       "config.go",
		"PUBLIC_URL":            "tallybox.example",
		"LISTEN_ADDRESS":        "8080",
		"TRACKING_PROVIDER_URL": "https://provider.example/?key=hunter2",
		"TRUSTED_PROXIES":       "proxy.example",
		"ALLOWED_ORIGINS":       "https://app.example/",
	} {
		t.Run(name, func(t *testing.T) {
			_, err := loadWith(map[string]string{name: value})

			require.ErrorContains(t, err, name+" must")
			assert.NotContains(t, err.Error(), value)
		})
	}
}

func TestLoadNamesTheMissingHalfOfAPair(t *testing.T) {
	for name, expected := range map[string]string{
		"SMTP_USERNAME":           "SMTP_PASSWORD is required",
		"SMTP_PASSWORD":           "SMTP_USERNAME is required",
		"TRACKING_PROVIDER_TOKEN": "TRACKING_PROVIDER_URL is required",
	} {
		_, err := loadWith(map[string]string{name: "value"})

		assert.ErrorContains(t, err, expected)
	}
}
