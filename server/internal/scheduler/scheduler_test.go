package scheduler_test

import (
	"context"
	"errors"
	"log/slog"
	"sync/atomic"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"

	"nightjar/internal/scheduler"
)

// countRuns schedules run every minute for 150 s of simulated time, and counts its completed runs.
func countRuns(t *testing.T, run func(ctx context.Context) error) (runCount int) {
	synctest.Test(t, func(t *testing.T) {
		ctx, cancel := context.WithTimeout(t.Context(), 150*time.Second)
		defer cancel()
		var completedCount atomic.Int64
		scheduler.RunJobs(ctx, slog.New(slog.DiscardHandler), []scheduler.Job{{
			Name: "test", Interval: time.Minute, Run: func(ctx context.Context) error {
				defer completedCount.Add(1)
				return run(ctx)
			},
		}})
		runCount = int(completedCount.Load())
	})
	return runCount
}

func TestRunJobsRunsAtStartAndAtEachInterval(t *testing.T) {
	t.Parallel()

	assert.Equal(t, 3, countRuns(t, func(context.Context) error { return nil }))
}

func TestRunJobsRepeatsFailedJob(t *testing.T) {
	t.Parallel()

	assert.Equal(t, 3, countRuns(t, func(context.Context) error { return errors.New("job error") }))
}

func TestRunJobsRepeatsPanickedJob(t *testing.T) {
	t.Parallel()

	assert.Equal(t, 3, countRuns(t, func(context.Context) error { panic("job panic") }))
}

func TestRunJobsWaitsForRunningJobWithoutOverlappingIt(t *testing.T) {
	t.Parallel()

	assert.Equal(t, 1, countRuns(t, func(context.Context) error {
		time.Sleep(time.Hour)
		return nil
	}))
}
