package scheduler_test

import (
	"context"
	"errors"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightjar/internal/scheduler"
)

func TestProcessEachContinuesAfterFailure(t *testing.T) {
	t.Parallel()
	ids := []uuid.UUID{uuid.New(), uuid.New()}

	err := scheduler.ProcessEach(t.Context(), "expire order", ids, func(context.Context, uuid.UUID) error { return errors.New("timeout") })

	assert.EqualError(t, err, "expire order "+ids[0].String()+": timeout\nexpire order "+ids[1].String()+": timeout")
}

func TestProcessEachStopsWhenContextEnds(t *testing.T) {
	t.Parallel()
	ctx, cancel := context.WithCancel(t.Context())
	defer cancel()
	callCount := 0

	err := scheduler.ProcessEach(ctx, "expire order", []uuid.UUID{uuid.New(), uuid.New()}, func(context.Context, uuid.UUID) error {
		callCount++
		cancel()
		return nil
	})

	require.ErrorIs(t, err, context.Canceled)
	assert.Equal(t, 1, callCount)
}
