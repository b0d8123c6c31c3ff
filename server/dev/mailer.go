package main

import (
	"context"
	"fmt"
	"os"

	"nightjar/dev/fake"
	"nightjar/internal/mail"
)

// consoleMailer keeps messages for /dev/mailbox, and also prints each sign-in code.
type consoleMailer struct {
	fake.InMemoryMailer
}

func (m *consoleMailer) Send(ctx context.Context, message mail.Message) error {
	if message.OTPCode != "" {
		fmt.Fprintf(os.Stderr, "sign-in code for %s: %s\n", message.Recipient, message.OTPCode)
	}
	return m.InMemoryMailer.Send(ctx, message)
}
