// Package config reads and validates the server's environment variables.
package config

import (
	"errors"
	"fmt"
	"strings"

	"tallybox/server/internal/mail"
)

// Config is everything that the server needs to start.
type Config struct {
	DatabaseURL    string
	RedisURL       string
	JWTSecret      string
	SMTP           mail.Settings
	MediaDirectory string
	// PublicURL has no trailing slash.
	PublicURL             string
	ListenAddress         string
	TrackingProviderURL   string
	TrackingProviderToken string
	TrustedProxies        []string
	AllowedOrigins        []string
	Limits                Limits
}

// Load builds a Config from getenv. Its error names every variable that is missing or not valid,
// and repeats no value, because values hold secrets.
func Load(getenv func(string) string) (Config, error) {
	reader := variableReader{getenv: getenv}
	config := Config{
		DatabaseURL: reader.readRequired("DATABASE_URL", validateDatabaseURL),
		RedisURL:    reader.readRequired("REDIS_URL", validateRedisURL),
		JWTSecret:   reader.readRequired("JWT_SECRET", validateSecret),
		SMTP: mail.Settings{
			Host:     reader.readRequired("SMTP_HOST", validateHost),
			Port:     reader.readPort("SMTP_PORT"),
			TLSMode:  mail.TLSMode(reader.readOptional("SMTP_TLS", string(mail.TLSModeStartTLS), validateTLSMode)),
			Username: getenv("SMTP_USERNAME"),
			Password: getenv("SMTP_PASSWORD"),
			From:     reader.readRequired("MAIL_FROM", validateMailAddress),
		},
		MediaDirectory:        reader.readRequired("MEDIA_DIRECTORY", validateDirectory),
		PublicURL:             strings.TrimRight(reader.readRequired("PUBLIC_URL", validateBaseURL), "/"),
		ListenAddress:         reader.readOptional("LISTEN_ADDRESS", ":8080", validateListenAddress),
		TrackingProviderURL:   strings.TrimRight(reader.readOptional("TRACKING_PROVIDER_URL", "", validateBaseURL), "/"),
		TrackingProviderToken: getenv("TRACKING_PROVIDER_TOKEN"),
		TrustedProxies:        reader.readList("TRUSTED_PROXIES", validateProxy),
		AllowedOrigins:        reader.readList("ALLOWED_ORIGINS", validateOrigin),
		Limits:                DefaultLimits(),
	}
	reader.requireWith("SMTP_PASSWORD", "SMTP_USERNAME")
	reader.requireWith("SMTP_USERNAME", "SMTP_PASSWORD")
	reader.requireWith("TRACKING_PROVIDER_URL", "TRACKING_PROVIDER_TOKEN")
	return config, errors.Join(reader.problems...)
}

// variableReader collects problems so that an operator sees all of them at once.
type variableReader struct {
	getenv   func(string) string
	problems []error
}

func (r *variableReader) recordProblem(name string, err error) {
	if err != nil {
		r.problems = append(r.problems, fmt.Errorf("%s %w", name, err))
	}
}

func (r *variableReader) readRequired(name string, validate func(string) error) string {
	if r.getenv(name) == "" {
		r.recordProblem(name, errors.New("is required"))
	}
	return r.readOptional(name, "", validate)
}

func (r *variableReader) readOptional(name, defaultValue string, validate func(string) error) string {
	value := r.getenv(name)
	if value == "" {
		return defaultValue
	}
	r.recordProblem(name, validate(value))
	return value
}

func (r *variableReader) readPort(name string) int {
	var port int
	r.readRequired(name, func(value string) (err error) {
		port, err = parsePort(value)
		return err
	})
	return port
}

func (r *variableReader) readList(name string, validate func(string) error) []string {
	var values []string
	for value := range strings.SplitSeq(r.getenv(name), ",") {
		if value = strings.TrimSpace(value); value != "" {
			r.recordProblem(name, validate(value))
			values = append(values, value)
		}
	}
	return values
}

func (r *variableReader) requireWith(name, otherName string) {
	if r.getenv(name) == "" && r.getenv(otherName) != "" {
		r.recordProblem(name, fmt.Errorf("is required when %s is set", otherName))
	}
}
