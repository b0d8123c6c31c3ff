package qrcode_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"nightjar/api"
	"nightjar/internal/qrcode"
)

// interval is the time that a series covers.
type interval struct{ start, end time.Time }

func listIntervals(payloads api.QRPayloads) (intervals []interval) {
	const macLength = 22
	for _, series := range payloads.Series {
		start := time.Unix(series.FirstTimestamp, 0).UTC()
		intervals = append(intervals, interval{start, start.Add(time.Duration(len(series.Macs)/macLength) * qrcode.RotationInterval)})
	}
	return intervals
}

func newSummary(doorsAt time.Time, duration time.Duration) api.EventSummary {
	return api.EventSummary{DoorsAt: doorsAt, EndsAt: doorsAt.Add(duration)}
}

func TestSignEntryPayloadsCoversNextMinutesAndAdmissionWindow(t *testing.T) {
	t.Parallel()
	summary := newSummary(signedAt.AddDate(0, 0, 7), 8*time.Hour)

	payloads := signer.SignEntryPayloads(subject, secret, summary, signedAt)

	assert.Equal(t, []interval{
		{signedAt, signedAt.Add(5 * time.Minute)},
		{summary.DoorsAt.Add(-2 * time.Hour), summary.EndsAt},
	}, listIntervals(payloads))
}

func TestSignEntryPayloadsOmitsElapsedPartOfWindow(t *testing.T) {
	t.Parallel()
	summary := newSummary(signedAt.Add(-time.Hour), 8*time.Hour)

	payloads := signer.SignEntryPayloads(subject, secret, summary, signedAt.Add(10*time.Second))

	assert.Equal(t, interval{signedAt, summary.EndsAt}, listIntervals(payloads)[1])
}

func TestSignEntryPayloadsLimitsWindowTo24Hours(t *testing.T) {
	t.Parallel()

	payloads := signer.SignEntryPayloads(subject, secret, newSummary(signedAt, 72*time.Hour), signedAt)

	assert.Equal(t, interval{signedAt, signedAt.Add(24 * time.Hour)}, listIntervals(payloads)[1])
}

func TestSignEntryPayloadsOmitsWindowOfEndedEvent(t *testing.T) {
	t.Parallel()

	payloads := signer.SignEntryPayloads(subject, secret, newSummary(signedAt.Add(-8*time.Hour), 8*time.Hour), signedAt)

	assert.Len(t, payloads.Series, 1)
}

func TestComputeRevisionChangesWithSecretWindowAndKey(t *testing.T) {
	t.Parallel()
	summary := newSummary(signedAt, 8*time.Hour)

	changedRevisions := []string{
		signer.ComputeRevision(uuid.New(), summary),
		signer.ComputeRevision(secret, newSummary(signedAt.Add(time.Hour), 7*time.Hour)),
		signer.ComputeRevision(secret, newSummary(signedAt, 9*time.Hour)),
		qrcode.NewSigner([]byte("another key")).ComputeRevision(secret, summary),
	}

	assert.NotContains(t, changedRevisions, signer.ComputeRevision(secret, summary))
}

func TestComputeRevisionIgnoresOtherEventDetails(t *testing.T) {
	t.Parallel()
	summary := newSummary(signedAt, 8*time.Hour)
	renamedSummary := summary
	renamedSummary.Title = "Moth Hours"

	assert.Equal(t, signer.ComputeRevision(secret, summary), signer.ComputeRevision(secret, renamedSummary))
}
