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

// Execute runs operation in a transaction that also stores its result under the request's key.
//
// A first attempt, which is the common case, needs no look-up. A retry runs operation again, and
// either is refused or violates the key's primary key; both roll it back, and Execute returns the
// stored result instead. operation must therefore have no effect outside tx. A refusal stores nothing.
func Execute[Result any](ctx context.Context, db *database.DB, request Request, operation func(tx *database.Tx) (Result, error)) (Result, error) {
	result, operationErr := database.QueryInTransaction(ctx, db, func(tx *database.Tx) (Result, error) {
		result, err := operation(tx)
		if err != nil {
			return result, err
		}
		return result, storeResult(ctx, tx, request, result)
	})
	if operationErr == nil {
		return result, nil
	}

	var storedResult Result
	stored, err := readKey(ctx, db, request)
	switch {
	case database.IsNoRows(err):
		return storedResult, operationErr
	case err != nil:
		return storedResult, err
	case !bytes.Equal(stored.RequestHash, request.Hash):
		return storedResult, errKeyReused
	}
	err = json.Unmarshal(stored.Response, &storedResult)
	return storedResult, err
}

// Resolve returns the result that is stored under the request's key. If there is none, it returns
// nil and voids the key, so that a delayed copy of the request can no longer succeed.
func Resolve[Result any](ctx context.Context, db *database.DB, request Request) (result *Result, err error) {
	err = db.VoidIdempotencyKey(ctx, sqlc.VoidIdempotencyKeyParams{
		Key: request.Key, UserID: request.UserID, Operation: request.Operation, CreatedAt: request.ReceivedAt,
	})
	if err != nil {
		return nil, fmt.Errorf("void idempotency key %s: %w", request.Key, err)
	}
	stored, err := readKey(ctx, db, request)
	if err != nil {
		return nil, err
	}
	err = json.Unmarshal(stored.Response, &result)
	return result, err
}

func readKey(ctx context.Context, db *database.DB, request Request) (sqlc.GetIdempotencyKeyRow, error) {
	stored, err := db.GetIdempotencyKey(ctx, sqlc.GetIdempotencyKeyParams{Key: request.Key, UserID: request.UserID, Operation: request.Operation})
	if err != nil {
		return stored, fmt.Errorf("read idempotency key %s: %w", request.Key, err)
	}
	return stored, nil
}

func storeResult(ctx context.Context, tx *database.Tx, request Request, result any) error {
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
