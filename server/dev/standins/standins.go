// Package standins starts the local replacements of the server's external services.
package standins

import (
	"fmt"
	"net/http/httptest"
	"strconv"

	"github.com/alicebob/miniredis/v2"

	"tallybox/server/dev/fakeprovider"
	"tallybox/server/dev/inbox"
)

// Set is an SMTP inbox, a tracking provider and Redis, each on an ephemeral loopback port.
type Set struct {
	Inbox    *inbox.Inbox
	Provider *httptest.Server
	Redis    *miniredis.Miniredis
}

// Start starts the stand-ins, and calls onMail, unless it is nil, for each mail.
func Start(onMail func(inbox.Message)) (*Set, error) {
	redis, err := miniredis.Run()
	if err != nil {
		return nil, fmt.Errorf("start in-process Redis: %w", err)
	}
	mailInbox, err := inbox.Start(onMail)
	if err != nil {
		redis.Close()
		return nil, err
	}
	return &Set{Inbox: mailInbox, Provider: fakeprovider.Start(), Redis: redis}, nil
}

// BuildVariables returns the environment variables that point a server at the stand-ins.
func (s *Set) BuildVariables() map[string]string {
	return map[string]string{
		"JWT_SECRET":            "development-only-secret-of-no-value",
		"MAIL_FROM":             "Tallybox <no-reply@tallybox.example>",
		"REDIS_URL":             "redis://" + s.Redis.Addr(),
		"SMTP_HOST":             "127.0.0.1",
		"SMTP_PORT":             strconv.Itoa(s.Inbox.Port()),
		"SMTP_TLS":              "none",
		"TRACKING_PROVIDER_URL": s.Provider.URL,
	}
}

// Close stops the stand-ins.
func (s *Set) Close() {
	s.Inbox.Close()
	s.Provider.Close()
	s.Redis.Close()
}
