package qrcode_test

import (
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightjar/internal/qrcode"
)

var (
	signer   = qrcode.NewSigner([]byte("qr-key-for-tests"))
	subject  = qrcode.Subject{Purpose: qrcode.PurposeTicket, ID: uuid.MustParse("0198c0de-0000-7000-8000-00000000002a")}
	secret   = uuid.MustParse("5b1f0c7e-93a4-4d62-8e1b-7f20c9d3a654")
	signedAt = time.Date(2027, time.June, 12, 19, 0, 0, 0, time.UTC)
)

func verifyText(text string, now time.Time) error {
	payload, err := qrcode.Parse(text)
	if err != nil {
		return err
	}
	return signer.Verify(payload, secret[:], now)
}

func TestVerifyAcceptsPayloadFrom5SecondsEarlyTo60SecondsOld(t *testing.T) {
	t.Parallel()
	text := signer.Sign(subject, secret[:], signedAt)

	for _, payloadAge := range []time.Duration{-5 * time.Second, 0, 60 * time.Second} {
		assert.NoError(t, verifyText(text, signedAt.Add(payloadAge)), payloadAge)
	}
}

func TestVerifyRejectsPayloadOutsideItsValidity(t *testing.T) {
	t.Parallel()
	text := signer.Sign(subject, secret[:], signedAt)

	for _, payloadAge := range []time.Duration{-6 * time.Second, 61 * time.Second} {
		assert.ErrorIs(t, verifyText(text, signedAt.Add(payloadAge)), qrcode.ErrExpired, payloadAge)
	}
}

func TestVerifyRejectsChangedPurpose(t *testing.T) {
	t.Parallel()
	text := signer.Sign(subject, secret[:], signedAt)

	for _, purpose := range []qrcode.Purpose{qrcode.PurposeVIP, qrcode.PurposePayment, qrcode.PurposeVoucher} {
		assert.ErrorIs(t, verifyText(strings.Replace(text, ".T.", "."+string(purpose)+".", 1), signedAt), qrcode.ErrInvalid, purpose)
	}
}

func TestVerifyRejectsAnyChangedCharacter(t *testing.T) {
	t.Parallel()
	text := signer.Sign(subject, secret[:], signedAt)

	for index := range text {
		replacement := "1"
		if text[index] == '1' {
			replacement = "2"
		}
		assert.ErrorIs(t, verifyText(text[:index]+replacement+text[index+1:], signedAt), qrcode.ErrInvalid, index)
	}
}

func TestVerifyRejectsPayloadOfAnotherSecret(t *testing.T) {
	t.Parallel()

	assert.ErrorIs(t, verifyText(signer.Sign(subject, []byte("previous secret"), signedAt), signedAt), qrcode.ErrInvalid)
}

func TestVerifyRejectsPayloadOfAnotherKey(t *testing.T) {
	t.Parallel()
	text := qrcode.NewSigner([]byte("another key")).Sign(subject, secret[:], signedAt)

	assert.ErrorIs(t, verifyText(text, signedAt), qrcode.ErrInvalid)
}

func TestSignFitsQRVersion6(t *testing.T) {
	t.Parallel()
	const version6ByteCapacityAtLevelQ = 74

	assert.LessOrEqual(t, len(signer.Sign(subject, secret[:], signedAt)), version6ByteCapacityAtLevelQ)
}

func TestParseReturnsSubjectAndTimestamp(t *testing.T) {
	t.Parallel()

	payload, err := qrcode.Parse(signer.Sign(subject, secret[:], signedAt))

	require.NoError(t, err)
	assert.Equal(t, subject, payload.Subject)
	assert.Equal(t, signedAt, payload.Timestamp.UTC())
}

func FuzzParse(f *testing.F) {
	validText := signer.Sign(subject, secret[:], signedAt)
	for _, seed := range []string{validText, validText + "\n", validText[1:], "", "NJ1....", "https://example.com", "\x00\xff"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, text string) {
		err := verifyText(text, signedAt)
		if text == validText {
			require.NoError(t, err)
			return
		}
		require.ErrorIs(t, err, qrcode.ErrInvalid)
	})
}
