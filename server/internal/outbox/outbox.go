// Package outbox keeps background jobs in PostgreSQL from the transaction that requires them until
// they succeed, so that a crash or the loss of Redis only delays them.
package outbox

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"degul.app/server/internal/postgres"
)

// ErrNotFound means that a job has already succeeded.
var ErrNotFound = errors.New("job not found")

// JobType selects the handler of a job.
type JobType string

// The job types.
const (
	JobPurgeImages          JobType = "purge_images"
	JobDeliverNotifications JobType = "deliver_notifications"
	JobMailReport           JobType = "mail_report"
	JobRevokeLink           JobType = "revoke_link"
)

// Job is a pending unit of background work. Payload is JSON, or nil if the type needs none.
type Job struct {
	ID      uuid.UUID
	Type    JobType
	Payload []byte
}

// InsertJob adds a job whose payload is the JSON encoding of payload.
func InsertJob(ctx context.Context, querier postgres.Querier, jobType JobType, payload any) error {
	_, err := querier.Exec(ctx, `
		INSERT INTO outbox (id, type, payload)
		VALUES ($1, $2, $3)`,
		postgres.NewID(), jobType, payload)
	if err != nil {
		return fmt.Errorf("insert %s job: %w", jobType, err)
	}
	return nil
}

// GetJob returns the job with jobID, or ErrNotFound.
func GetJob(ctx context.Context, querier postgres.Querier, jobID uuid.UUID) (Job, error) {
	job := Job{ID: jobID}
	err := querier.QueryRow(ctx, `SELECT type, payload FROM outbox WHERE id = $1`, jobID).Scan(&job.Type, &job.Payload)
	if errors.Is(err, pgx.ErrNoRows) {
		return Job{}, ErrNotFound
	}
	return job, err
}

// ListDueJobIDs returns up to limit jobs that were never enqueued, or last before enqueuedBefore.
func ListDueJobIDs(
	ctx context.Context, querier postgres.Querier, enqueuedBefore time.Time, limit int,
) ([]uuid.UUID, error) {
	rows, err := querier.Query(ctx, `
		SELECT id
		FROM outbox
		WHERE enqueued_at < $1
		ORDER BY enqueued_at, id
		LIMIT $2`,
		enqueuedBefore, limit)
	if err != nil {
		return nil, fmt.Errorf("select due jobs: %w", err)
	}
	return pgx.CollectRows(rows, pgx.RowTo[uuid.UUID])
}

// MarkEnqueued records that the queue held jobIDs at enqueuedAt.
func MarkEnqueued(ctx context.Context, querier postgres.Querier, jobIDs []uuid.UUID, enqueuedAt time.Time) error {
	_, err := querier.Exec(ctx, `UPDATE outbox SET enqueued_at = $2 WHERE id = ANY($1)`, jobIDs, enqueuedAt)
	return err
}

// DeleteJob removes a job that has succeeded.
func DeleteJob(ctx context.Context, querier postgres.Querier, jobID uuid.UUID) error {
	_, err := querier.Exec(ctx, `DELETE FROM outbox WHERE id = $1`, jobID)
	return err
}
