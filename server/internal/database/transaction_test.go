package database_test

import (
	"errors"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"nightjar/internal/database"
	"nightjar/internal/database/sqlc"
	"nightjar/internal/testutil"
)

var errOperationFailed = errors.New("operation failed")

func newAuditEntry() sqlc.InsertAuditEntryParams {
	return sqlc.InsertAuditEntryParams{ID: database.NewID(), Action: "roleChanged", CreatedAt: testutil.StartTime}
}

func TestPipelinedStatementIsCommitted(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)

	err := server.DB.RunInTransaction(t.Context(), func(tx *database.Tx) error {
		return tx.Pipelined.InsertAuditEntry(t.Context(), newAuditEntry())
	})

	require.NoError(t, err)
	assert.Equal(t, 1, server.QueryInt(`SELECT count(*) FROM audit_entries`))
}

func TestFailedPipelinedStatementRollsBackTransaction(t *testing.T) {
	t.Parallel()
	server, entry := testutil.NewServer(t), newAuditEntry()

	err := server.DB.RunInTransaction(t.Context(), func(tx *database.Tx) error {
		require.NoError(t, tx.InsertAuditEntry(t.Context(), entry))
		return tx.Pipelined.InsertAuditEntry(t.Context(), entry)
	})

	require.ErrorContains(t, err, "audit_entries_pkey")
	assert.Zero(t, server.QueryInt(`SELECT count(*) FROM audit_entries`))
}

func TestOperationErrorRollsBackTransaction(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)

	err := server.DB.RunInTransaction(t.Context(), func(tx *database.Tx) error {
		require.NoError(t, tx.InsertAuditEntry(t.Context(), newAuditEntry()))
		return errOperationFailed
	})

	require.ErrorIs(t, err, errOperationFailed)
	assert.Zero(t, server.QueryInt(`SELECT count(*) FROM audit_entries`))
}

func TestIgnoredStatementErrorFailsCommit(t *testing.T) {
	t.Parallel()
	server, entry := testutil.NewServer(t), newAuditEntry()

	err := server.DB.RunInTransaction(t.Context(), func(tx *database.Tx) error {
		require.NoError(t, tx.InsertAuditEntry(t.Context(), entry))
		require.Error(t, tx.InsertAuditEntry(t.Context(), entry))
		return nil
	})

	assert.Error(t, err)
}

func TestOnlyCommittedChangeIsPublished(t *testing.T) {
	t.Parallel()
	var publishedTopics []database.Topic
	db := database.New(testutil.NewServer(t).Pool, func(change database.Change) { publishedTopics = append(publishedTopics, change.Topic) })

	for topic, operationErr := range map[database.Topic]error{database.TopicRound: nil, database.TopicStock: errOperationFailed} {
		err := db.RunInTransaction(t.Context(), func(tx *database.Tx) error {
			tx.PublishAfterCommit(database.Change{Topic: topic})
			return operationErr
		})
		require.ErrorIs(t, err, operationErr)
	}

	assert.Equal(t, []database.Topic{database.TopicRound}, publishedTopics)
}

func TestDeadlockedTransactionIsRetried(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	var firstLocks sync.WaitGroup
	firstLocks.Add(2)
	var transactions errgroup.Group

	for firstName, secondName := range map[string]string{"a": "b", "b": "a"} {
		reportFirstLock := sync.OnceFunc(firstLocks.Done)
		transactions.Go(func() error {
			return server.DB.RunInTransaction(t.Context(), func(tx *database.Tx) error {
				assert.NoError(t, tx.Pipelined.InsertAuditEntry(t.Context(), newAuditEntry()))
				assert.NoError(t, tx.AcquireExclusiveLock(t.Context(), firstName))
				reportFirstLock()
				firstLocks.Wait()
				return tx.AcquireExclusiveLock(t.Context(), secondName)
			})
		})
	}

	require.NoError(t, transactions.Wait())
	assert.Equal(t, 2, server.QueryInt(`SELECT count(*) FROM audit_entries`))
}
