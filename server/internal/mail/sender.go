// Package mail sends sign-in codes over SMTP.
package mail

import (
	"context"
	"crypto/tls"
	"errors"
	"fmt"
	"time"

	gomail "github.com/wneessen/go-mail"

	"tallybox/server/internal/locale"
)

// TLSMode selects how the SMTP connection is encrypted.
type TLSMode string

// The values of SMTP_TLS.
const (
	TLSModeStartTLS TLSMode = "starttls"
	TLSModeImplicit TLSMode = "tls"
	TLSModeNone     TLSMode = "none"
)

// Settings describes the SMTP server and the sender address.
type Settings struct {
	Host     string
	Port     int
	TLSMode  TLSMode
	Username string
	Password string
	From     string
}

// Sender delivers each message on its own SMTP connection.
type Sender struct {
	settings Settings
	timeout  time.Duration
	// tlsConfig verifies the server against the system's certificate authorities.
	tlsConfig *tls.Config
}

// NewSender returns a Sender whose deliveries fail after timeout.
func NewSender(settings Settings, timeout time.Duration) *Sender {
	return &Sender{settings: settings, timeout: timeout, tlsConfig: &tls.Config{ServerName: settings.Host, MinVersion: tls.VersionTLS12}}
}

// SendCode mails code to recipient. Its error contains neither of them.
func (s *Sender) SendCode(ctx context.Context, recipient, code string, language locale.Language) error {
	message, err := buildCodeMessage(s.settings.From, recipient, code, language)
	if err != nil {
		return err
	}
	client, err := gomail.NewClient(s.settings.Host, s.buildClientOptions()...)
	if err != nil {
		return fmt.Errorf("create SMTP client: %w", err)
	}

	// go-mail applies ctx to the dial only and restarts its timeout at each stage, so the deadline
	// for the whole exchange is enforced here. The goroutine ends at go-mail's own timeout.
	ctx, cancel := context.WithTimeout(ctx, s.timeout)
	defer cancel()
	result := make(chan error, 1)
	go func() { result <- client.DialAndSendWithContext(ctx, message) }()
	select {
	case err := <-result:
		return redactRecipient(err)
	case <-ctx.Done():
		return fmt.Errorf("send mail: %w", ctx.Err())
	}
}

func (s *Sender) buildClientOptions() []gomail.Option {
	options := []gomail.Option{gomail.WithPort(s.settings.Port), gomail.WithTimeout(s.timeout), gomail.WithTLSConfig(s.tlsConfig)}
	authType := gomail.SMTPAuthAutoDiscover
	switch s.settings.TLSMode {
	case TLSModeStartTLS:
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	case TLSModeImplicit:
		options = append(options, gomail.WithSSL())
	case TLSModeNone:
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
		// Discovery excludes PLAIN on an unencrypted connection, which is all that most relays offer.
		authType = gomail.SMTPAuthPlainNoEnc
	}
	if s.settings.Username != "" {
		options = append(options,
			gomail.WithSMTPAuth(authType),
			gomail.WithUsername(s.settings.Username),
			gomail.WithPassword(s.settings.Password),
		)
	}
	return options
}

// redactRecipient drops the text of a delivery error, in which both go-mail and SMTP servers
// repeat the recipient's address.
func redactRecipient(err error) error {
	if sendError, isSendError := errors.AsType[*gomail.SendError](err); isSendError {
		return fmt.Errorf("%s: SMTP status %d", sendError.Reason, sendError.ErrorCode())
	}
	return err
}
