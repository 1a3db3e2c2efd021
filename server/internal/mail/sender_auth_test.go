package mail

import (
	"crypto/tls"
	"crypto/x509"
	"io"
	"net"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallybox/server/internal/locale"
)

type login struct {
	username    string
	password    string
	isEncrypted bool
}

// loginSession is an SMTP session that reports the credentials that it receives.
type loginSession struct {
	connection *smtp.Conn
	logins     chan<- login
}

func (loginSession) Mail(string, *smtp.MailOptions) error { return nil }
func (loginSession) Rcpt(string, *smtp.RcptOptions) error { return nil }
func (loginSession) Data(io.Reader) error                 { return nil }
func (loginSession) Reset()                               {}
func (loginSession) Logout() error                        { return nil }
func (loginSession) AuthMechanisms() []string             { return []string{sasl.Plain} }

func (s loginSession) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		_, isEncrypted := s.connection.TLSConnectionState()
		s.logins <- login{username: username, password: password, isEncrypted: isEncrypted}
		return nil
	}), nil
}

// startLoginServer returns a Sender with credentials, and the certificate that it has to trust.
func startLoginServer(t *testing.T, tlsMode TLSMode, logins chan<- login) (*Sender, *x509.Certificate) {
	t.Helper()
	certificateSource := httptest.NewTLSServer(http.NotFoundHandler()) // Its certificate names 127.0.0.1.
	certificateSource.Close()
	server := smtp.NewServer(smtp.BackendFunc(func(connection *smtp.Conn) (smtp.Session, error) {
		return loginSession{connection: connection, logins: logins}, nil
	}))
	server.TLSConfig = &tls.Config{Certificates: certificateSource.TLS.Certificates}
	server.AllowInsecureAuth = true

	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	if tlsMode == TLSModeImplicit {
		listener = tls.NewListener(listener, server.TLSConfig)
	}
	t.Cleanup(func() { assert.NoError(t, listener.Close()) })
	go func() { _ = server.Serve(listener) }() // It returns when the listener is closed.

	return NewSender(Settings{
		Host:     "127.0.0.1",
		Port:     listener.Addr().(*net.TCPAddr).Port,
		TLSMode:  tlsMode,
		Username: "tallybox",
		Password: "password",
		From:     "no-reply@tallybox.example",
	}, 10*time.Second), certificateSource.Certificate()
}

func TestSenderLogsInWithEachTLSMode(t *testing.T) {
	for tlsMode, isEncrypted := range map[TLSMode]bool{TLSModeStartTLS: true, TLSModeImplicit: true, TLSModeNone: false} {
		t.Run(string(tlsMode), func(t *testing.T) {
			logins := make(chan login, 1)
			sender, certificate := startLoginServer(t, tlsMode, logins)
			sender.tlsConfig.RootCAs = x509.NewCertPool()
			sender.tlsConfig.RootCAs.AddCert(certificate)

			require.NoError(t, sender.SendCode(t.Context(), "lin@example.com", "012345", locale.English))

			require.Len(t, logins, 1)
			assert.Equal(t, login{username: "tallybox", password: "password", isEncrypted: isEncrypted}, <-logins)
		})
	}
}

func TestUntrustedServerGetsNoCredentials(t *testing.T) {
	logins := make(chan login, 1)
	sender, _ := startLoginServer(t, TLSModeStartTLS, logins)

	require.Error(t, sender.SendCode(t.Context(), "lin@example.com", "012345", locale.English))

	assert.Empty(t, logins)
}
