package mail_test

import (
	"fmt"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightjar/internal/mail"
	"nightjar/internal/testutil"
)

const recipient = "guest@example.com"

func deliverMessage(t *testing.T, server *testutil.SMTPServer, message mail.Message) testutil.ReceivedEmail {
	t.Helper()
	message.Recipient = recipient
	require.NoError(t, server.NewMailer().Send(t.Context(), message))
	emails := server.ListEmails(recipient)
	require.Len(t, emails, 1)
	return emails[0]
}

func TestSendPutsContentIntoTextAndHTML(t *testing.T) {
	t.Parallel()

	email := deliverMessage(t, testutil.StartSMTPServer(t), mail.Message{Subject: "Your code", Body: "Enter it in the app.", OTPCode: "012345"})

	for _, expectedText := range []string{"Your code", "Enter it in the app.", "012345", "Nightjar"} {
		assert.Contains(t, email.Text, expectedText)
		assert.Contains(t, email.HTML, expectedText)
	}
}

func TestSendUsesConfiguredSender(t *testing.T) {
	t.Parallel()

	email := deliverMessage(t, testutil.StartSMTPServer(t), mail.Message{Subject: "Hello"})

	assert.Equal(t, `"Nightjar" <hello@nightjar.example>`, email.Header.Get("From"))
}

func TestSendPreservesNonASCIIText(t *testing.T) {
	t.Parallel()

	email := deliverMessage(t, testutil.StartSMTPServer(t), mail.Message{Subject: "Zoë sent you a ticket 🎟", Body: "€12.50"})

	assert.Equal(t, "Zoë sent you a ticket 🎟", email.Subject)
	assert.Contains(t, email.Text, "€12.50")
}

func TestSendKeepsLineBreakInSubjectOutOfHeaders(t *testing.T) {
	t.Parallel()

	email := deliverMessage(t, testutil.StartSMTPServer(t), mail.Message{Subject: "Mara\r\nBcc: other@example.com"})

	assert.Equal(t, "Mara Bcc: other@example.com", email.Subject)
	assert.Empty(t, email.Header.Get("Bcc"))
	assert.Equal(t, []string{recipient}, email.Recipients)
}

func TestSendEscapesMarkupInHTML(t *testing.T) {
	t.Parallel()

	email := deliverMessage(t, testutil.StartSMTPServer(t), mail.Message{Subject: "<b>Mara</b>", Body: "<i>Drum & Bass</i>"})

	assert.Contains(t, email.HTML, "&lt;b&gt;Mara&lt;/b&gt;")
	assert.Contains(t, email.HTML, "&lt;i&gt;Drum &amp; Bass&lt;/i&gt;")
	assert.NotContains(t, email.HTML, "<b>")
	assert.Contains(t, email.Text, "<i>Drum & Bass</i>")
}

func TestSendAuthenticatesWithConfiguredCredentials(t *testing.T) {
	t.Parallel()
	server := testutil.StartSMTPServer(t)
	server.Config.Username, server.Config.Password = "club", testutil.SMTPPassword

	assert.Equal(t, "club", deliverMessage(t, server, mail.Message{Subject: "Hello"}).Username)
}

func TestSendFailsWithWrongPassword(t *testing.T) {
	t.Parallel()
	server := testutil.StartSMTPServer(t)
	server.Config.Username, server.Config.Password = "club", "wrong"

	assert.ErrorContains(t, server.NewMailer().Send(t.Context(), mail.Message{Recipient: recipient}), "535")
}

func TestSendKeepsRecipientOutOfError(t *testing.T) {
	t.Parallel()

	err := testutil.StartSMTPServer(t).NewMailer().Send(t.Context(), mail.Message{Recipient: testutil.UnknownRecipient})

	require.ErrorContains(t, err, "550")
	assert.NotContains(t, err.Error(), testutil.UnknownRecipient)
}

func TestSendNeverFallsBackToPlainText(t *testing.T) {
	t.Parallel()
	server := testutil.StartSMTPServer(t)

	for _, server.Config.Security = range []string{"starttls", "tls"} {
		require.Error(t, server.NewMailer().Send(t.Context(), mail.Message{Recipient: recipient}))
	}

	assert.Empty(t, server.ListEmails(recipient))
}

func TestSendDeliversConcurrentMessages(t *testing.T) {
	t.Parallel()
	server := testutil.StartSMTPServer(t)
	mailer := server.NewMailer()

	var waitGroup sync.WaitGroup
	for index := range 10 {
		waitGroup.Go(func() {
			assert.NoError(t, mailer.Send(t.Context(), mail.Message{Recipient: recipient, Subject: fmt.Sprint(index)}))
		})
	}
	waitGroup.Wait()

	assert.Len(t, server.ListEmails(recipient), 10)
}

func TestNewSMTPMailerRejectsInvalidConfig(t *testing.T) {
	t.Parallel()
	configsByFault := map[string]mail.SMTPConfig{
		"no host":          {Port: 587, From: "hello@example.com", Security: "starttls"},
		"no port":          {Host: "smtp.example.com", From: "hello@example.com", Security: "starttls"},
		"invalid sender":   {Host: "smtp.example.com", Port: 587, From: "Nightjar", Security: "starttls"},
		"unknown security": {Host: "smtp.example.com", Port: 587, From: "hello@example.com", Security: "ssl"},
	}

	for fault, config := range configsByFault {
		_, err := mail.NewSMTPMailer(config)

		assert.Error(t, err, fault)
	}
}
