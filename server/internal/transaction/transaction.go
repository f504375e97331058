// Package transaction runs write transactions together with the jobs and events that follow them.
//
// A write locks rows in this order: the acting user, the content, then the counters that triggers
// update (post_counters or stores, then goods_labels). Account deletion changes many rows and
// cannot keep that order, so the transaction that PostgreSQL aborts in a deadlock is run again.
package transaction

import (
	"context"
	"errors"
	"fmt"
	"maps"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"

	"degul.app/server/internal/access"
	"degul.app/server/internal/events"
	"degul.app/server/internal/outbox"
	"degul.app/server/internal/postgres"
)

const (
	maxAttemptCount = 5
	// beginSQL makes PostgreSQL release the row locks of an instance whose host is lost. It would
	// otherwise hold them until TCP keepalive fails, by default after two hours.
	beginSQL = `BEGIN; SET LOCAL idle_in_transaction_session_timeout = '10s'`
)

// Tx is an open write transaction.
type Tx struct {
	postgres.Querier
	events  map[events.Event]bool
	hasJobs bool
}

// PublishEvent publishes event after the commit. Equal events are published once.
func (tx *Tx) PublishEvent(event events.Event) {
	tx.events[event] = true
}

// ExecAndPublish runs a statement that returns one ID column, publishes buildEvent of each ID, and
// returns the IDs.
func (tx *Tx) ExecAndPublish(
	ctx context.Context, buildEvent func(uuid.UUID) events.Event, statement string, args ...any,
) ([]uuid.UUID, error) {
	rows, err := tx.Query(ctx, statement, args...)
	if err != nil {
		return nil, err
	}
	ids, err := pgx.CollectRows(rows, pgx.RowTo[uuid.UUID])
	for _, id := range ids {
		tx.PublishEvent(buildEvent(id))
	}
	return ids, err
}

// EnqueueJob records a job that runs at least once after the commit.
func (tx *Tx) EnqueueJob(ctx context.Context, jobType outbox.JobType, payload any) error {
	tx.hasJobs = true
	return outbox.InsertJob(ctx, tx, jobType, payload)
}

// Runner runs write transactions.
type Runner struct {
	Pool *pgxpool.Pool
	Bus  *events.Bus
	// OnJobsCommitted is called after a transaction has added jobs to the outbox.
	OnJobsCommitted func()
}

// Run calls write in a transaction, which commits unless write fails. It may call write again
// after a rollback, so write must have no effects outside tx.
func (r *Runner) Run(ctx context.Context, write func(tx *Tx) error) error {
	for attemptCount := 1; ; attemptCount++ {
		if err := r.runAttempt(ctx, write); !isDeadlock(err) || attemptCount == maxAttemptCount {
			return err
		}
	}
}

// RunAs is Run with the viewer's user row locked. The writes of one member therefore run one at a
// time, and none commits after the deletion of that account.
func (r *Runner) RunAs(ctx context.Context, viewer access.Viewer, write func(tx *Tx) error) error {
	return r.Run(ctx, func(tx *Tx) error {
		locked, err := tx.Exec(ctx, `
			SELECT
			FROM users
			WHERE id = $1 AND deleted_at IS NULL
			FOR NO KEY UPDATE`,
			viewer.UserID)
		if err != nil {
			return fmt.Errorf("lock user %s: %w", viewer.UserID, err)
		}
		if locked.RowsAffected() == 0 {
			return access.ErrUnauthenticated
		}
		return write(tx)
	})
}

func (r *Runner) runAttempt(ctx context.Context, write func(tx *Tx) error) error {
	tx := Tx{events: map[events.Event]bool{}}
	err := pgx.BeginTxFunc(ctx, r.Pool, pgx.TxOptions{BeginQuery: beginSQL}, func(databaseTx pgx.Tx) error {
		tx.Querier = databaseTx
		return write(&tx)
	})
	if err != nil {
		return err
	}

	if len(tx.events) > 0 {
		r.Bus.Publish(slices.Collect(maps.Keys(tx.events)))
	}
	if tx.hasJobs {
		r.OnJobsCommitted()
	}
	return nil
}

func isDeadlock(err error) bool {
	pgErr, ok := errors.AsType[*pgconn.PgError](err)
	return ok && pgErr.Code == pgerrcode.DeadlockDetected
}
