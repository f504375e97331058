// Package jobs runs the jobs of the outbox and the hourly cleanup on asynq.
package jobs

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/jackc/pgx/v5/pgxpool"

	"degul.app/server/internal/outbox"
)

// Handler performs one type of job. It must tolerate a second call for the same job.
type Handler func(ctx context.Context, payload []byte) error

// NewHandler returns a Handler that decodes the JSON payload for handle.
func NewHandler[Payload any](handle func(context.Context, Payload) error) Handler {
	return func(ctx context.Context, encoded []byte) error {
		var payload Payload
		if err := json.Unmarshal(encoded, &payload); err != nil {
			return fmt.Errorf("decode payload: %w", err)
		}
		return handle(ctx, payload)
	}
}

// Worker runs background jobs. Handlers and Cleanups must be set before Run.
type Worker struct {
	Handlers map[outbox.JobType]Handler
	// Cleanups run every hour.
	Cleanups []func(context.Context) error

	pool        *pgxpool.Pool
	logger      *slog.Logger
	now         func() time.Time
	relaySignal chan struct{}
}

// NewWorker returns a worker for the outbox of pool.
func NewWorker(pool *pgxpool.Pool, logger *slog.Logger, now func() time.Time) *Worker {
	return &Worker{pool: pool, logger: logger, now: now, relaySignal: make(chan struct{}, 1)}
}

// RunJob performs jobID and removes it from the outbox. It does nothing if jobID has already succeeded.
func (w *Worker) RunJob(ctx context.Context, jobID uuid.UUID) error {
	job, err := outbox.GetJob(ctx, w.pool, jobID)
	if errors.Is(err, outbox.ErrNotFound) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("select job %s: %w", jobID, err)
	}

	handle, ok := w.Handlers[job.Type]
	if !ok {
		return fmt.Errorf("job %s has the unknown type %q", jobID, job.Type)
	}
	if err := handle(ctx, job.Payload); err != nil {
		return fmt.Errorf("run %s job %s: %w", job.Type, jobID, err)
	}
	return outbox.DeleteJob(ctx, w.pool, jobID)
}

func (w *Worker) handleOutboxTask(ctx context.Context, task *asynq.Task) error {
	jobID, err := uuid.ParseBytes(task.Payload())
	if err != nil {
		return fmt.Errorf("parse job ID %q: %w", task.Payload(), err)
	}
	return w.RunJob(ctx, jobID)
}

func (w *Worker) handleCleanupTask(ctx context.Context, _ *asynq.Task) error {
	var err error
	for _, cleanup := range w.Cleanups {
		err = errors.Join(err, cleanup(ctx))
	}
	return err
}
