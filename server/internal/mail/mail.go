// Package mail sends the server's e-mail.
package mail

import (
	"context"
	"net/mail"
	"strings"

	"nightjar/internal/apperror"
)

// Message is one e-mail. Subject and Body are plain text, which the mailer lays out in the brand.
type Message struct {
	Recipient string
	Subject   string
	Body      string
	// OTPCode is shown prominently when it is set.
	OTPCode string
}

// Mailer delivers a message, or returns the reason why it could not.
type Mailer interface {
	Send(ctx context.Context, message Message) error
}

// NormalizeAddress trims and lower-cases the address in the request field fieldName.
func NormalizeAddress(fieldName, input string) (string, error) {
	address := strings.ToLower(strings.TrimSpace(input))
	parsed, err := mail.ParseAddress(address)
	if err != nil || parsed.Address != address || !strings.Contains(address[strings.LastIndex(address, "@"):], ".") {
		return "", apperror.NewInvalidField(fieldName, "expected an address such as name@example.com")
	}
	return address, nil
}
