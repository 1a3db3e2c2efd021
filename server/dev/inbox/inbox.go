// Package inbox is an SMTP server on loopback that keeps the latest message of each recipient.
package inbox

import (
	"fmt"
	"io"
	"mime"
	"mime/quotedprintable"
	"net"
	"net/mail"
	"regexp"
	"strings"
	"sync"

	"github.com/emersion/go-smtp"
)

// RejectedDomain is a domain whose recipients get a 550, to try a mail failure.
const RejectedDomain = "rejected.example"

var codeExpression = regexp.MustCompile(`\b\d{6}\b`)

// Message is a received sign-in mail.
type Message struct {
	Recipient string
	Subject   string
	Body      string
	Code      string
}

// Inbox is a running SMTP server.
type Inbox struct {
	listener  net.Listener
	onMessage func(Message)

	mutex             sync.Mutex
	latestByRecipient map[string]Message
}

// Start listens on an ephemeral port, and calls onMessage, unless it is nil, for each message.
func Start(onMessage func(Message)) (*Inbox, error) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return nil, fmt.Errorf("listen for SMTP: %w", err)
	}
	inbox := &Inbox{listener: listener, onMessage: onMessage, latestByRecipient: map[string]Message{}}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &session{inbox: inbox}, nil
	}))
	go func() { _ = server.Serve(listener) }() // It returns when Close closes the listener.
	return inbox, nil
}

// Port returns the TCP port on 127.0.0.1.
func (i *Inbox) Port() int {
	return i.listener.Addr().(*net.TCPAddr).Port
}

// FindLatest returns the last message to recipient.
func (i *Inbox) FindLatest(recipient string) (message Message, isFound bool) {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	message, isFound = i.latestByRecipient[strings.ToLower(strings.TrimSpace(recipient))]
	return message, isFound
}

// Close stops accepting connections. It may be called more than once.
func (i *Inbox) Close() {
	_ = i.listener.Close()
}

func (i *Inbox) storeMessage(message Message) {
	i.mutex.Lock()
	i.latestByRecipient[message.Recipient] = message
	i.mutex.Unlock()
	if i.onMessage != nil {
		i.onMessage(message)
	}
}

// session implements smtp.Session.
type session struct {
	inbox     *Inbox
	recipient string
}

func (s *session) Mail(string, *smtp.MailOptions) error { return nil }
func (s *session) Reset()                               { s.recipient = "" }
func (s *session) Logout() error                        { return nil }

func (s *session) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if strings.HasSuffix(recipient, "@"+RejectedDomain) {
		return &smtp.SMTPError{Code: 550, Message: "no mailbox for " + recipient}
	}
	s.recipient = recipient
	return nil
}

func (s *session) Data(data io.Reader) error {
	parsed, err := mail.ReadMessage(data)
	if err != nil {
		return err
	}
	subject, err := new(mime.WordDecoder).DecodeHeader(parsed.Header.Get("Subject"))
	if err != nil {
		return err
	}
	body, err := io.ReadAll(quotedprintable.NewReader(parsed.Body))
	if err != nil {
		return err
	}
	s.inbox.storeMessage(Message{
		Recipient: s.recipient,
		Subject:   subject,
		Body:      string(body),
		Code:      codeExpression.FindString(string(body)),
	})
	return nil
}
