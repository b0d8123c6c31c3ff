// Package health tells a load balancer whether to send requests to this instance.
package health

import (
	"context"
	"sync/atomic"
	"time"

	"nightjar/api"
	"nightjar/internal/apperror"
	"nightjar/internal/database"
)

const pingTimeout = 2 * time.Second

// Service implements the operations of this package.
type Service struct {
	db             *database.DB
	isShuttingDown atomic.Bool
}

// NewService returns a Service.
func NewService(db *database.DB) *Service {
	return &Service{db: db}
}

// BeginShutdown makes every later readiness check fail.
func (s *Service) BeginShutdown() {
	s.isShuttingDown.Store(true)
}

// CheckReadiness refuses while the instance shuts down or the database does not answer.
func (s *Service) CheckReadiness(ctx context.Context) error {
	if s.isShuttingDown.Load() {
		return apperror.New(apperror.KindUnavailable, api.ErrorCodeServiceUnavailable, "the instance is shutting down")
	}
	ctx, cancel := context.WithTimeout(ctx, pingTimeout)
	defer cancel()
	if s.db.PingDatabase(ctx) != nil {
		return apperror.New(apperror.KindUnavailable, api.ErrorCodeServiceUnavailable, "the database does not answer")
	}
	return nil
}
