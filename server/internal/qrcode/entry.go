package qrcode

import (
	"crypto/hmac"
	"crypto/sha256"
	"encoding/hex"
	"fmt"
	"time"

	"github.com/google/uuid"

	"nightjar/api"
	"nightjar/internal/event"
)

const (
	currentSeriesDuration = 5 * time.Minute
	revisionByteCount     = 8
)

// SignEntryPayloads returns the payloads of a ticket or booking: one series for the next minutes,
// and one for what remains of the event's admission window, which the app keeps for use offline.
func (s *Signer) SignEntryPayloads(subject Subject, secret uuid.UUID, summary api.EventSummary, now time.Time) api.QRPayloads {
	series := []api.QRPayloadSeries{s.SignSeries(subject, secret[:], now, now.Add(currentSeriesDuration))}
	start := event.GetAdmissionStart(summary)
	if now.After(start) {
		start = now
	}
	if start.Before(summary.EndsAt) {
		series = append(series, s.SignSeries(subject, secret[:], start, summary.EndsAt))
	}
	return api.QRPayloads{ServerTime: now, Series: series}
}

// ComputeRevision returns a short hash that changes when earlier results of SignEntryPayloads become
// outdated: with the secret, the admission window or the server's key.
func (s *Signer) ComputeRevision(secret uuid.UUID, summary api.EventSummary) string {
	mac := hmac.New(sha256.New, s.key)
	mac.Write(fmt.Appendf(nil, "revision.%d.%d.%s", summary.DoorsAt.Unix(), summary.EndsAt.Unix(), secret))
	return hex.EncodeToString(mac.Sum(nil)[:revisionByteCount])
}
