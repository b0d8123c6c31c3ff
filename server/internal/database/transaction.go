package database

import (
	"context"
	"fmt"

	"nightjar/internal/database/sqlc"
)

const maximumTransactionAttempts = 3

// Tx is one READ COMMITTED transaction. Its embedded queries run at once.
type Tx struct {
	*sqlc.Queries
	// Pipelined queues :exec queries, which saves a round trip each. They are sent, in order, ahead
	// of the next query or COMMIT, and that call returns their error.
	Pipelined *sqlc.Queries
	changes   []Change
}

// PublishAfterCommit announces change to connected apps if the transaction commits.
func (tx *Tx) PublishAfterCommit(change Change) {
	tx.changes = append(tx.changes, change)
}

// RunInTransaction commits the work of operation, or rolls it back when operation returns an error.
//
// Statements that change many rows, such as those of an account's deletion, lock them in no fixed
// order. When PostgreSQL aborts the transaction to end a deadlock, operation runs again, so it must
// be safe to repeat.
func (db *DB) RunInTransaction(ctx context.Context, operation func(tx *Tx) error) (err error) {
	for range maximumTransactionAttempts {
		if err = db.attemptTransaction(ctx, operation); !isDeadlock(err) {
			break
		}
	}
	return err
}

func (db *DB) attemptTransaction(ctx context.Context, operation func(tx *Tx) error) error {
	connection, err := db.pools.selectPool(ctx).Acquire(ctx)
	if err != nil {
		return fmt.Errorf("acquire connection: %w", err)
	}
	// Release closes a connection that is still in a transaction, which covers a panic and a
	// failed ROLLBACK.
	defer connection.Release()

	statements := &pipeline{connection: connection.Conn()}
	statements.batch.Queue("BEGIN")
	tx := &Tx{Queries: sqlc.New(statements), Pipelined: sqlc.New(queueingPipeline{statements})}

	err = operation(tx)
	if err == nil {
		// A caller that disconnects must not leave the outcome of COMMIT unknown.
		err = statements.commit(context.WithoutCancel(ctx))
	}
	if err != nil {
		statements.rollBack(context.WithoutCancel(ctx))
		return err
	}
	for _, change := range tx.changes {
		db.publishChange(change)
	}
	return nil
}

// QueryInTransaction is RunInTransaction for an operation that has a result.
func QueryInTransaction[Result any](ctx context.Context, db *DB, operation func(tx *Tx) (Result, error)) (Result, error) {
	var result Result
	err := db.RunInTransaction(ctx, func(tx *Tx) (err error) {
		result, err = operation(tx)
		return err
	})
	return result, err
}
