package testutil

import (
	"bytes"
	"crypto/tls"
	"io"
	"mime"
	"mime/multipart"
	"net"
	netmail "net/mail"
	"slices"
	"sync"
	"testing"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"nightjar/internal/mail"
)

// SMTPServer is an SMTP server on the loopback interface that keeps what it receives.
type SMTPServer struct {
	// Config connects a mailer to this server, without authentication.
	Config mail.SMTPConfig

	t             testing.TB
	mutex         sync.Mutex
	isUnavailable bool
	deliveries    []smtpSession
}

// ReceivedEmail is a message with its subject and bodies decoded.
type ReceivedEmail struct {
	Username   string
	Recipients []string
	Header     netmail.Header
	Subject    string
	Text       string
	HTML       string
}

// SMTPPassword is the password that an SMTPServer accepts for any user name.
const SMTPPassword = "smtp-password-for-tests"

// UnknownRecipient is the address that an SMTPServer rejects.
const UnknownRecipient = "unknown@example.com"

// StartSMTPServer starts a server without TLS that stops when the test ends.
func StartSMTPServer(t testing.TB) *SMTPServer {
	t.Helper()
	return StartSMTPServerWithSecurity(t, "none", nil)
}

// StartSMTPServerWithSecurity is StartSMTPServer for a value of mail.SMTPConfig.Security.
func StartSMTPServerWithSecurity(t testing.TB, security string, tlsConfig *tls.Config) *SMTPServer {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	server := &SMTPServer{t: t, Config: mail.SMTPConfig{
		Host: "127.0.0.1", Port: listener.Addr().(*net.TCPAddr).Port, From: "Nightjar <hello@nightjar.example>", Security: security,
	}}
	protocolServer := smtp.NewServer(smtp.BackendFunc(server.createSession))
	protocolServer.TLSConfig, protocolServer.AllowInsecureAuth = tlsConfig, tlsConfig == nil
	if security == "tls" {
		listener = tls.NewListener(listener, tlsConfig)
	}
	go func() { _ = protocolServer.Serve(listener) }() // Returns when the listener closes.
	t.Cleanup(func() {
		_ = protocolServer.Close()
		_ = listener.Close() // Close misses a listener that Serve has not registered yet.
	})
	return server
}

// NewMailer returns the production mailer, connected to this server.
func (s *SMTPServer) NewMailer() *mail.SMTPMailer {
	s.t.Helper()
	mailer, err := mail.NewSMTPMailer(s.Config)
	require.NoError(s.t, err)
	return mailer
}

// SetUnavailable makes the server refuse new sessions, or accept them again.
func (s *SMTPServer) SetUnavailable(isUnavailable bool) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.isUnavailable = isUnavailable
}

// ListEmails returns the messages that were delivered to recipient, oldest first.
func (s *SMTPServer) ListEmails(recipient string) []ReceivedEmail {
	s.t.Helper()
	s.mutex.Lock()
	defer s.mutex.Unlock()
	emails := []ReceivedEmail{}
	for _, delivery := range s.deliveries {
		if slices.Contains(delivery.recipients, recipient) {
			emails = append(emails, decodeEmail(s.t, delivery))
		}
	}
	return emails
}

func (s *SMTPServer) createSession(*smtp.Conn) (smtp.Session, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.isUnavailable {
		return nil, &smtp.SMTPError{Code: 421, Message: "service not available"}
	}
	return &smtpSession{server: s}, nil
}

func decodeEmail(t testing.TB, delivery smtpSession) ReceivedEmail {
	t.Helper()
	message, err := netmail.ReadMessage(bytes.NewReader(delivery.data))
	require.NoError(t, err)
	subject, err := new(mime.WordDecoder).DecodeHeader(message.Header.Get("Subject"))
	require.NoError(t, err)
	_, parameters, err := mime.ParseMediaType(message.Header.Get("Content-Type"))
	require.NoError(t, err)
	parts := multipart.NewReader(message.Body, parameters["boundary"])
	return ReceivedEmail{
		Username:   delivery.username,
		Recipients: delivery.recipients,
		Header:     message.Header,
		Subject:    subject,
		Text:       readPart(t, parts, "text/plain"),
		HTML:       readPart(t, parts, "text/html"),
	}
}

func readPart(t testing.TB, parts *multipart.Reader, expectedMediaType string) string {
	t.Helper()
	part, err := parts.NextPart()
	require.NoError(t, err)
	require.Contains(t, part.Header.Get("Content-Type"), expectedMediaType)
	content, err := io.ReadAll(part)
	require.NoError(t, err)
	return string(content)
}

// smtpSession implements smtp.AuthSession.
type smtpSession struct {
	server     *SMTPServer
	username   string
	recipients []string
	data       []byte
}

func (s *smtpSession) AuthMechanisms() []string { return []string{sasl.Plain} }

func (s *smtpSession) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		if password != SMTPPassword {
			return smtp.ErrAuthFailed
		}
		s.username = username
		return nil
	}), nil
}

func (s *smtpSession) Mail(string, *smtp.MailOptions) error { return nil }

func (s *smtpSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if recipient == UnknownRecipient {
		return &smtp.SMTPError{Code: 550, Message: "<" + recipient + ">: no such mailbox"}
	}
	s.recipients = append(s.recipients, recipient)
	return nil
}

func (s *smtpSession) Data(reader io.Reader) (err error) {
	if s.data, err = io.ReadAll(reader); err != nil {
		return err
	}
	s.server.mutex.Lock()
	defer s.server.mutex.Unlock()
	s.server.deliveries = append(s.server.deliveries, *s)
	return nil
}

func (s *smtpSession) Reset() { s.recipients, s.data = nil, nil }

func (s *smtpSession) Logout() error { return nil }
