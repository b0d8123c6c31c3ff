package database

import (
	"context"
	"errors"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

const transactionStatusIdle = 'I'

// pipeline implements sqlc.DBTX on one connection, and sends the queued statements together with
// the next query. BEGIN and COMMIT therefore cost no round trip, and a row lock taken by the last
// statement is held only while PostgreSQL commits.
type pipeline struct {
	connection *pgx.Conn
	batch      pgx.Batch
}

// send sends the queued statements followed by sql, and returns the results positioned at sql.
func (p *pipeline) send(ctx context.Context, sql string, arguments []any) (pgx.BatchResults, error) {
	batch := p.batch
	p.batch = pgx.Batch{}
	queuedCount := batch.Len()
	batch.Queue(sql, arguments...)
	results := p.connection.SendBatch(ctx, &batch)
	for range queuedCount {
		if _, err := results.Exec(); err != nil {
			_ = results.Close() // Returns the same error.
			return nil, err
		}
	}
	return results, nil
}

func (p *pipeline) Exec(ctx context.Context, sql string, arguments ...any) (pgconn.CommandTag, error) {
	results, err := p.send(ctx, sql, arguments)
	if err != nil {
		return pgconn.CommandTag{}, err
	}
	commandTag, _ := results.Exec() // Close returns the same error.
	return commandTag, results.Close()
}

func (p *pipeline) Query(ctx context.Context, sql string, arguments ...any) (pgx.Rows, error) {
	results, err := p.send(ctx, sql, arguments)
	if err != nil {
		return nil, err
	}
	rows, err := results.Query()
	if err != nil {
		_ = results.Close() // Returns the same error.
		return nil, err
	}
	return batchRows{Rows: rows, results: results}, nil
}

func (p *pipeline) QueryRow(ctx context.Context, sql string, arguments ...any) pgx.Row {
	results, err := p.send(ctx, sql, arguments)
	return batchRow{results: results, err: err}
}

func (p *pipeline) commit(ctx context.Context) error {
	commandTag, err := p.Exec(ctx, "COMMIT")
	if err == nil && commandTag.String() == "ROLLBACK" {
		return pgx.ErrTxCommitRollback
	}
	return err
}

func (p *pipeline) rollBack(ctx context.Context) {
	if p.connection.PgConn().TxStatus() != transactionStatusIdle {
		_, _ = p.connection.Exec(ctx, "ROLLBACK") // On failure, the pool discards the connection.
	}
}

// queueingPipeline is a pipeline whose Exec queues the statement without sending it.
type queueingPipeline struct{ *pipeline }

func (p queueingPipeline) Exec(_ context.Context, sql string, arguments ...any) (pgconn.CommandTag, error) {
	p.batch.Queue(sql, arguments...)
	return pgconn.CommandTag{}, nil
}

// batchRows closes the batch together with its last result.
type batchRows struct {
	pgx.Rows
	results pgx.BatchResults
}

func (r batchRows) Close() {
	r.Rows.Close()
	_ = r.results.Close() // Rows.Err reports the query's error.
}

// batchRow closes the batch after scanning its last result.
type batchRow struct {
	results pgx.BatchResults
	err     error
}

func (r batchRow) Scan(destinations ...any) error {
	if r.err != nil {
		return r.err
	}
	err := r.results.QueryRow().Scan(destinations...)
	if closeErr := r.results.Close(); err == nil || errors.Is(err, pgx.ErrNoRows) && closeErr != nil {
		return closeErr
	}
	return err
}
