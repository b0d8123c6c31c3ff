package scheduler

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
)

// ProcessEach calls process for each ID until ctx ends. A failure does not stop the rest, and is
// returned with its ID and actionName, such as "expire transfer of ticket".
func ProcessEach(ctx context.Context, actionName string, ids []uuid.UUID, process func(context.Context, uuid.UUID) error) error {
	var failures []error
	for _, id := range ids {
		if ctx.Err() != nil {
			return errors.Join(append(failures, ctx.Err())...)
		}
		if err := process(ctx, id); err != nil {
			failures = append(failures, fmt.Errorf("%s %s: %w", actionName, id, err))
		}
	}
	return errors.Join(failures...)
}
