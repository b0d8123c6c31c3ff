// Package qrcode signs and verifies the payloads of entry codes, pay codes and vouchers.
//
// A payload reads NJ1.<purpose>.<ID in hex>.<Unix time>.<HMAC>, and fits QR version 5.
package qrcode

import (
	"crypto/hmac"
	"crypto/sha256"
	"encoding/base64"
	"encoding/hex"
	"fmt"
	"regexp"
	"strconv"
	"strings"
	"time"

	"github.com/google/uuid"

	"nightjar/api"
	"nightjar/internal/apperror"
)

const (
	// RotationInterval is the time between two payloads of a series.
	RotationInterval = 30 * time.Second

	formatVersion         = "NJ1"
	lifetime              = 60 * time.Second
	earlyTolerance        = 5 * time.Second
	maximumSeriesDuration = 24 * time.Hour
	macByteCount          = 16
)

// Purpose keeps a payload that was issued for one use from serving another.
type Purpose string

// The purposes.
const (
	PurposeTicket  Purpose = "T"
	PurposeVIP     Purpose = "V"
	PurposePayment Purpose = "P"
	PurposeVoucher Purpose = "R"
)

// The refusals of Parse and Verify.
var (
	ErrInvalid = apperror.NewConflict(api.ErrorCodeQRInvalid, "qrPayload is not valid for this operation")
	ErrExpired = apperror.NewConflict(api.ErrorCodeQRExpired, "qrPayload is outside its 60 s of validity")
)

var payloadPattern = regexp.MustCompile(`^` + formatVersion + `\.([TVPR])\.([0-9a-f]{32})\.([1-9][0-9]{9})\.([\w-]{22})$`)

// Subject is the ticket, booking, wallet or voucher that a payload stands for.
type Subject struct {
	Purpose Purpose
	ID      uuid.UUID
}

// Payload is a parsed payload. It is untrusted until Verify accepts it.
type Payload struct {
	Subject
	Timestamp time.Time
	mac       string
}

// Signer holds the server's QR key. Each method takes the subject's secret, which the HMAC also
// covers: changing the secret invalidates every payload issued before.
type Signer struct {
	key []byte
}

// NewSigner returns a Signer for key.
func NewSigner(key []byte) *Signer {
	return &Signer{key: key}
}

// Sign returns the payload that is valid for 60 s from timestamp.
func (s *Signer) Sign(subject Subject, secret []byte, timestamp time.Time) string {
	return fmt.Sprintf("%s.%d.%s", formatPrefix(subject), timestamp.Unix(), s.newMACFunction(subject, secret)(timestamp))
}

// SignSeries returns the payloads that cover start to end, and at most 24 hours of them.
func (s *Signer) SignSeries(subject Subject, secret []byte, start, end time.Time) api.QRPayloadSeries {
	firstTimestamp := start.Truncate(RotationInterval)
	duration := min(end.Sub(firstTimestamp), maximumSeriesDuration)
	computeMAC := s.newMACFunction(subject, secret)
	var macs strings.Builder
	for offset := time.Duration(0); offset < duration; offset += RotationInterval {
		macs.WriteString(computeMAC(firstTimestamp.Add(offset)))
	}
	return api.QRPayloadSeries{
		Prefix:         formatPrefix(subject),
		FirstTimestamp: firstTimestamp.Unix(),
		StepSeconds:    int(RotationInterval.Seconds()),
		Macs:           macs.String(),
	}
}

// Parse splits scanned text into its fields, so that the caller can look up the subject's secret.
func Parse(text string) (Payload, error) {
	fields := payloadPattern.FindStringSubmatch(text)
	if fields == nil {
		return Payload{}, ErrInvalid
	}
	unixSeconds, err := strconv.ParseInt(fields[3], 10, 64)
	if err != nil {
		return Payload{}, ErrInvalid
	}
	return Payload{
		Subject:   Subject{Purpose: Purpose(fields[1]), ID: uuid.MustParse(fields[2])},
		Timestamp: time.Unix(unixSeconds, 0),
		mac:       fields[4],
	}, nil
}

// Verify returns ErrInvalid for a wrong HMAC, and ErrExpired for a payload that is not valid at now.
func (s *Signer) Verify(payload Payload, secret []byte, now time.Time) error {
	computeMAC := s.newMACFunction(payload.Subject, secret)
	if !hmac.Equal([]byte(payload.mac), []byte(computeMAC(payload.Timestamp))) {
		return ErrInvalid
	}
	if payloadAge := now.Sub(payload.Timestamp); payloadAge < -earlyTolerance || payloadAge > lifetime {
		return ErrExpired
	}
	return nil
}

// newMACFunction returns the function that computes a subject's HMAC at a timestamp. A series calls
// it thousands of times, so the key is set up only once.
func (s *Signer) newMACFunction(subject Subject, secret []byte) func(timestamp time.Time) string {
	mac, prefix := hmac.New(sha256.New, s.key), formatPrefix(subject)
	var buffer []byte
	return func(timestamp time.Time) string {
		mac.Reset()
		buffer = fmt.Appendf(buffer[:0], "%s.%d.%s", prefix, timestamp.Unix(), secret)
		mac.Write(buffer)
		return base64.RawURLEncoding.EncodeToString(mac.Sum(buffer[:0])[:macByteCount])
	}
}

func formatPrefix(subject Subject) string {
	return formatVersion + "." + string(subject.Purpose) + "." + hex.EncodeToString(subject.ID[:])
}
