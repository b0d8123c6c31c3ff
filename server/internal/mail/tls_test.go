//go:debug x509usefallbackroots=1

package mail_test

import (
	"crypto/tls"
	"crypto/x509"
	"net/http/httptest"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"

	"nightjar/internal/mail"
	"nightjar/internal/testutil"
)

// loadTrustedTLSConfig returns httptest's certificate for 127.0.0.1, and makes it the only trusted
// root: with x509usefallbackroots, the fallback roots replace the system's.
var loadTrustedTLSConfig = sync.OnceValue(func() *tls.Config {
	server := httptest.NewTLSServer(nil)
	defer server.Close()
	roots := x509.NewCertPool()
	roots.AddCert(server.Certificate())
	x509.SetFallbackRoots(roots)
	return &tls.Config{Certificates: server.TLS.Certificates}
})

// The server accepts credentials only on an encrypted connection.
func TestSendAuthenticatesAndDeliversOverTLS(t *testing.T) {
	t.Parallel()
	for _, security := range []string{"starttls", "tls"} {
		t.Run(security, func(t *testing.T) {
			t.Parallel()
			server := testutil.StartSMTPServerWithSecurity(t, security, loadTrustedTLSConfig())
			server.Config.Username, server.Config.Password = "club", testutil.SMTPPassword

			assert.Equal(t, "club", deliverMessage(t, server, mail.Message{Subject: "Hello"}).Username)
		})
	}
}

func TestSendRejectsCertificateOfAnotherHost(t *testing.T) {
	t.Parallel()
	for _, security := range []string{"starttls", "tls"} {
		t.Run(security, func(t *testing.T) {
			t.Parallel()
			server := testutil.StartSMTPServerWithSecurity(t, security, loadTrustedTLSConfig())
			server.Config.Host = "localhost"

			assert.ErrorContains(t, server.NewMailer().Send(t.Context(), mail.Message{Recipient: recipient}), "not localhost")
		})
	}
}
