package report_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightjar/internal/testutil"
)

func TestLedgerSumIsUnchangedByCheckpoints(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	const entryCount, entryInterval = 12, 150 * time.Minute
	for range entryCount {
		server.CreateGuest(1000)
		server.Clock.Advance(entryInterval)
		server.RunJobs()
	}
	require.Positive(t, server.QueryInt(`SELECT count(*) FROM ledger_checkpoints`))

	for index := range entryCount + 1 {
		sumCents, err := server.DB.SumLedgerBefore(t.Context(), testutil.StartTime.Add(time.Duration(index)*entryInterval))

		require.NoError(t, err)
		assert.Equal(t, index*1000, sumCents)
	}
}
