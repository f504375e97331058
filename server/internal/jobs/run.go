package jobs

import (
	"context"
	"fmt"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
)

// The asynq task types.
const (
	// TaskOutbox runs the outbox job whose ID is the payload.
	TaskOutbox = "outbox"
	// TaskCleanup runs Worker.Cleanups.
	TaskCleanup = "cleanup"
)

const (
	// concurrency leaves most of the connection pool to requests.
	concurrency = 2
	// taskCheckInterval is the main part of the delay between a write and its notification.
	taskCheckInterval  = 100 * time.Millisecond
	retryCheckInterval = time.Second
	// shutdownTimeout is short because an interrupted job runs again.
	shutdownTimeout = 500 * time.Millisecond
	// maxBackoffExponent caps the retry delay at about an hour.
	maxBackoffExponent = 12
)

// Run processes jobs until ctx is canceled. It starts and keeps running while Redis is unreachable.
func (w *Worker) Run(ctx context.Context, options *redis.Options) error {
	connection := asynq.RedisClientOpt{
		Network:   options.Network,
		Addr:      options.Addr,
		Username:  options.Username,
		Password:  options.Password,
		DB:        options.DB,
		TLSConfig: options.TLSConfig,
	}

	server, err := w.startServer(connection)
	if err != nil {
		return fmt.Errorf("start job server: %w", err)
	}
	defer server.Shutdown()

	scheduler, err := w.startScheduler(connection)
	if err != nil {
		return fmt.Errorf("start job scheduler: %w", err)
	}
	defer scheduler.Shutdown()

	client := asynq.NewClient(connection)
	defer client.Close()
	w.relayJobs(ctx, client)
	return nil
}

func (w *Worker) startServer(connection asynq.RedisConnOpt) (*asynq.Server, error) {
	server := asynq.NewServer(connection, asynq.Config{
		Concurrency:              concurrency,
		TaskCheckInterval:        taskCheckInterval,
		DelayedTaskCheckInterval: retryCheckInterval,
		ShutdownTimeout:          shutdownTimeout,
		Logger:                   asynqLogger{w.logger},
		LogLevel:                 asynq.WarnLevel,
		RetryDelayFunc: func(retryCount int, _ error, _ *asynq.Task) time.Duration {
			return time.Second << min(retryCount, maxBackoffExponent)
		},
		ErrorHandler: asynq.ErrorHandlerFunc(func(ctx context.Context, task *asynq.Task, err error) {
			w.logger.ErrorContext(ctx, "job failed", "task_type", task.Type(), "error", err)
		}),
	})

	mux := asynq.NewServeMux()
	mux.HandleFunc(TaskOutbox, w.handleOutboxTask)
	mux.HandleFunc(TaskCleanup, w.handleCleanupTask)
	return server, server.Start(mux)
}

func (w *Worker) startScheduler(connection asynq.RedisConnOpt) (*asynq.Scheduler, error) {
	scheduler := asynq.NewScheduler(connection, &asynq.SchedulerOpts{
		Logger:   asynqLogger{w.logger},
		LogLevel: asynq.WarnLevel,
	})

	// Every instance schedules the task, and Unique drops the duplicates.
	task := asynq.NewTask(TaskCleanup, nil, asynq.Unique(time.Minute), asynq.MaxRetry(0))
	if _, err := scheduler.Register("@hourly", task); err != nil {
		return nil, err
	}
	return scheduler, scheduler.Start()
}
