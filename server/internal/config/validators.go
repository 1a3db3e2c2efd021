package config

import (
	"errors"
	"fmt"
	"net"
	netmail "net/mail"
	"net/netip"
	"net/url"
	"os"
	"strconv"
	"strings"

	"github.com/hibiken/asynq"
	"github.com/jackc/pgx/v5"

	"tallybox/server/internal/mail"
)

const minSecretBytes = 32

func validateDatabaseURL(value string) error {
	if _, err := pgx.ParseConfig(value); err != nil {
		return errors.New("must be a PostgreSQL URL such as postgres://user:password@host:5432/database")
	}
	return nil
}

func validateRedisURL(value string) error {
	if _, err := asynq.ParseRedisURI(value); err != nil {
		return errors.New("must be a Redis URL such as redis://host:6379/0")
	}
	return nil
}

func validateSecret(value string) error {
	if len(value) < minSecretBytes {
		return fmt.Errorf("must have at least %d bytes", minSecretBytes)
	}
	return nil
}

func validateHost(value string) error {
	if _, err := netip.ParseAddr(value); err != nil && strings.ContainsAny(value, ":/ ") {
		return errors.New("must be a host name or an IP address, without a scheme or port")
	}
	return nil
}

func parsePort(value string) (int, error) {
	port, err := strconv.ParseUint(value, 10, 16)
	if err != nil || port == 0 {
		return 0, errors.New("must be a port from 1 to 65535")
	}
	return int(port), nil
}

func validateTLSMode(value string) error {
	switch mail.TLSMode(value) {
	case mail.TLSModeStartTLS, mail.TLSModeImplicit, mail.TLSModeNone:
		return nil
	default:
		return errors.New("must be starttls, tls or none")
	}
}

func validateMailAddress(value string) error {
	if _, err := netmail.ParseAddress(value); err != nil {
		return errors.New("must be a mail address such as Tallybox <no-reply@example.com>")
	}
	return nil
}

func validateDirectory(value string) error {
	if info, err := os.Stat(value); err == nil && !info.IsDir() {
		return errors.New("must be a directory")
	}
	return nil
}

func parseBaseURL(value string) (*url.URL, bool) {
	parsed, err := url.Parse(value)
	if err != nil {
		return nil, false
	}
	isHTTP := parsed.Scheme == "http" || parsed.Scheme == "https"
	return parsed, isHTTP && parsed.Hostname() != "" && !strings.ContainsAny(value, "?#")
}

func validateBaseURL(value string) error {
	if _, isValid := parseBaseURL(value); !isValid {
		return errors.New("must be an http or https URL without a query or fragment")
	}
	return nil
}

func validateOrigin(value string) error {
	if parsed, isValid := parseBaseURL(strings.TrimSuffix(value, ":*")); !isValid || parsed.Path != "" {
		return errors.New("must list origins such as https://example.com or http://localhost:*")
	}
	return nil
}

func validateListenAddress(value string) error {
	_, port, err := net.SplitHostPort(value)
	if err == nil {
		_, err = strconv.ParseUint(port, 10, 16)
	}
	if err != nil {
		return errors.New("must be host:port or :port")
	}
	return nil
}

func validateProxy(value string) error {
	if _, _, err := net.ParseCIDR(value); err != nil && net.ParseIP(value) == nil {
		return errors.New("must list IP addresses or CIDR ranges")
	}
	return nil
}
