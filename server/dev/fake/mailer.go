// Package fake holds the stand-ins that the dev entry and the tests hand to the server.
package fake

import (
	"context"
	"sync"

	"nightjar/internal/mail"
)

// InMemoryMailer keeps messages instead of sending them.
type InMemoryMailer struct {
	mutex    sync.Mutex
	messages []mail.Message
	sendErr  error
}

// Send stores message, or returns the error given to SetError.
func (m *InMemoryMailer) Send(_ context.Context, message mail.Message) error {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	if m.sendErr == nil {
		m.messages = append(m.messages, message)
	}
	return m.sendErr
}

// SetError makes Send fail with err until it is called with nil.
func (m *InMemoryMailer) SetError(err error) {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.sendErr = err
}

// ListMessages returns the messages for recipient, oldest first.
func (m *InMemoryMailer) ListMessages(recipient string) []mail.Message {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	messages := []mail.Message{}
	for _, message := range m.messages {
		if message.Recipient == recipient {
			messages = append(messages, message)
		}
	}
	return messages
}
