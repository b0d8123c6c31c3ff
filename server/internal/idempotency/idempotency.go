// Package idempotency makes a retried request return its original result.
package idempotency

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"

	"nightjar/api"
	"nightjar/internal/apperror"
	"nightjar/internal/database"
	"nightjar/internal/database/sqlc"
)

var errKeyReused = apperror.NewConflict(api.ErrorCodeIdempotencyKeyReused,
	"the Idempotency-Key was already used for a different request")

// Request identifies one user action. Keys are scoped by user and operation.
type Request struct {
	Key       uuid.UUID
	UserID    uuid.UUID
	Operation string
	// Hash covers the request's path and body.
	Hash       []byte
	ReceivedAt time.Time
}

// Execute runs operation in a transaction that also stores its result under the request's key. If
// the key already has a result, Execute returns that instead. A refusal stores nothing.
func Execute[Result any](ctx context.Context, db *database.DB, request Request, operation func(tx *database.Tx) (Result, error)) (Result, error) {
	return database.QueryInTransaction(ctx, db, func(tx *database.Tx) (result Result, err error) {
		stored, err := LockKey(ctx, tx, request)
		if err == nil {
			if !bytes.Equal(stored.RequestHash, request.Hash) {
				return result, errKeyReused
			}
			err = json.Unmarshal(stored.Response, &result)
			return result, err
		}
		if !database.IsNoRows(err) {
			return result, fmt.Errorf("read idempotency key %s: %w", request.Key, err)
		}
		if result, err = operation(tx); err != nil {
			return result, err
		}
		return result, StoreResult(ctx, tx, request, result)
	})
}

// LockKey waits for any running request with the same key, then returns what the key has stored.
// It returns pgx.ErrNoRows for an unused key.
func LockKey(ctx context.Context, tx *database.Tx, request Request) (sqlc.GetIdempotencyKeyRow, error) {
	if err := tx.Pipelined.AcquireExclusiveLock(ctx, "idempotency:"+request.Key.String()); err != nil {
		return sqlc.GetIdempotencyKeyRow{}, err
	}
	return tx.GetIdempotencyKey(ctx, sqlc.GetIdempotencyKeyParams{
		Key: request.Key, UserID: request.UserID, Operation: request.Operation,
	})
}

// StoreResult records result under a key that LockKey found unused.
func StoreResult(ctx context.Context, tx *database.Tx, request Request, result any) error {
	response, err := json.Marshal(result)
	if err != nil {
		return fmt.Errorf("encode result of %s: %w", request.Operation, err)
	}
	return tx.Pipelined.InsertIdempotencyKey(ctx, sqlc.InsertIdempotencyKeyParams{
		Key:         request.Key,
		UserID:      request.UserID,
		Operation:   request.Operation,
		RequestHash: request.Hash,
		Response:    response,
		CreatedAt:   request.ReceivedAt,
	})
}
