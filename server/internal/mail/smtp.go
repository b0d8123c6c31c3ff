package mail

import (
	"context"
	"embed"
	"errors"
	"fmt"
	htmltemplate "html/template"
	"net/mail"
	"strings"
	texttemplate "text/template"
	"time"

	gomail "github.com/wneessen/go-mail"
)

// smtpTimeout limits the connection, the handshake and the transfer, each. It is below the app's
// timeout of 15 s, so a sign-in is refused in time when the server stops answering.
const smtpTimeout = 10 * time.Second

//go:embed templates
var templateFiles embed.FS

var (
	textTemplate = texttemplate.Must(texttemplate.ParseFS(templateFiles, "templates/message.txt.tmpl"))
	htmlTemplate = htmltemplate.Must(htmltemplate.New("message.html.tmpl").
			Funcs(htmltemplate.FuncMap{"split": strings.Split}).ParseFS(templateFiles, "templates/message.html.tmpl"))
)

// SMTPConfig describes the SMTP server that relays the e-mail.
type SMTPConfig struct {
	Host string
	Port int
	// Username is empty for a server that needs no authentication.
	Username string
	Password string
	// From is an address with an optional name: Nightjar <hello@example.com>.
	From string
	// Security is starttls, tls or none.
	Security string
}

// SMTPMailer sends each message as branded text and HTML, over a connection of its own.
type SMTPMailer struct {
	client *gomail.Client
	from   string
}

// NewSMTPMailer validates config without connecting to the server.
func NewSMTPMailer(config SMTPConfig) (*SMTPMailer, error) {
	if _, err := mail.ParseAddress(config.From); err != nil {
		return nil, fmt.Errorf("parse SMTP sender %q: %w", config.From, err)
	}
	options := []gomail.Option{gomail.WithPort(config.Port), gomail.WithTimeout(smtpTimeout)}
	authType := gomail.SMTPAuthAutoDiscover
	switch config.Security {
	case "starttls":
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	case "tls":
		options = append(options, gomail.WithSSL())
	case "none":
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
		// Discovery never selects PLAIN without TLS, and a local relay rarely offers anything else.
		authType = gomail.SMTPAuthPlainNoEnc
	default:
		return nil, fmt.Errorf("SMTP security is %q; expected starttls, tls or none", config.Security)
	}
	if config.Username != "" {
		options = append(options, gomail.WithSMTPAuth(authType), gomail.WithUsername(config.Username), gomail.WithPassword(config.Password))
	}
	client, err := gomail.NewClient(config.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("create SMTP client for host %q and port %d: %w", config.Host, config.Port, err)
	}
	return &SMTPMailer{client: client, from: config.From}, nil
}

// Send returns once the server has accepted message. It is safe for concurrent use.
func (m *SMTPMailer) Send(ctx context.Context, message Message) error {
	if err := m.deliverMessage(ctx, message); err != nil {
		// The error is logged, and both the library and the server quote a rejected address.
		return errors.New(strings.ReplaceAll(err.Error(), message.Recipient, "redacted"))
	}
	return nil
}

func (m *SMTPMailer) deliverMessage(ctx context.Context, message Message) error {
	email, err := m.composeEmail(message)
	if err != nil {
		return err
	}
	connection, err := m.client.DialToSMTPClientWithContext(ctx)
	if err != nil {
		return fmt.Errorf("connect to SMTP server %s: %w", m.client.ServerAddr(), err)
	}
	// A failed QUIT does not undo the delivery, and reporting it would cause a duplicate.
	defer func() { _ = m.client.CloseWithSMTPClient(connection) }()
	if err := m.client.SendWithSMTPClient(connection, email); err != nil {
		return fmt.Errorf("send e-mail through %s: %w", m.client.ServerAddr(), err)
	}
	return nil
}

func (m *SMTPMailer) composeEmail(message Message) (*gomail.Msg, error) {
	email := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	if err := email.From(m.from); err != nil {
		return nil, fmt.Errorf("set sender: %w", err)
	}
	if err := email.To(message.Recipient); err != nil {
		return nil, fmt.Errorf("set recipient: %w", err)
	}
	// A subject can hold an event's title or a guest's name, but a header is one line.
	email.Subject(strings.Join(strings.Fields(message.Subject), " "))
	email.SetGenHeader("Auto-Submitted", "auto-generated")
	if err := email.SetBodyTextTemplate(textTemplate, message); err != nil {
		return nil, fmt.Errorf("render text body: %w", err)
	}
	if err := email.AddAlternativeHTMLTemplate(htmlTemplate, message); err != nil {
		return nil, fmt.Errorf("render HTML body: %w", err)
	}
	return email, nil
}
