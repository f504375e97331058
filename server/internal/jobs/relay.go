package jobs

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/hibiken/asynq"

	"degul.app/server/internal/outbox"
)

const (
	// relayInterval is how soon a job is found after a crash or a Redis outage.
	relayInterval  = time.Second
	relayBatchSize = 100
	// batchTimeout keeps a connection to a lost host from blocking the relay.
	batchTimeout = 10 * time.Second
	// requeueDelay is how soon a job is enqueued again if Redis has lost it.
	requeueDelay = time.Minute
	// maxRetryCount spreads the retries of a job over about four days.
	maxRetryCount = 100
	jobTimeout    = time.Minute
)

// SignalRelay makes the worker read the outbox now instead of at the next interval.
func (w *Worker) SignalRelay() {
	select {
	case w.relaySignal <- struct{}{}:
	default:
	}
}

// relayJobs copies job IDs from the outbox to the queue until ctx is canceled.
func (w *Worker) relayJobs(ctx context.Context, client *asynq.Client) {
	for ctx.Err() == nil {
		if err := w.enqueueDueJobs(ctx, client); err != nil && ctx.Err() == nil {
			w.logger.WarnContext(ctx, "jobs remain in the outbox", "error", err)
		}

		select {
		case <-ctx.Done():
		case <-w.relaySignal:
		case <-time.After(relayInterval):
		}
	}
}

func (w *Worker) enqueueDueJobs(ctx context.Context, client *asynq.Client) error {
	for {
		if jobCount, err := w.enqueueBatch(ctx, client); err != nil || jobCount < relayBatchSize {
			return err
		}
	}
}

// enqueueBatch returns the number of jobs that it enqueued. It needs no lock, because the task ID
// makes a second enqueue of a job a conflict.
func (w *Worker) enqueueBatch(ctx context.Context, client *asynq.Client) (int, error) {
	ctx, cancel := context.WithTimeout(ctx, batchTimeout)
	defer cancel()

	now := w.now()
	jobIDs, err := outbox.ListDueJobIDs(ctx, w.pool, now.Add(-requeueDelay), relayBatchSize)
	if err != nil || len(jobIDs) == 0 {
		return 0, err
	}

	for _, jobID := range jobIDs {
		_, err := client.EnqueueContext(ctx, asynq.NewTask(TaskOutbox, []byte(jobID.String())),
			asynq.TaskID(jobID.String()), asynq.MaxRetry(maxRetryCount), asynq.Timeout(jobTimeout))
		if err != nil && !errors.Is(err, asynq.ErrTaskIDConflict) {
			return 0, fmt.Errorf("enqueue job %s: %w", jobID, err)
		}
	}
	if err := outbox.MarkEnqueued(ctx, w.pool, jobIDs, now); err != nil {
		return 0, fmt.Errorf("mark %d jobs as enqueued: %w", len(jobIDs), err)
	}
	return len(jobIDs), nil
}
