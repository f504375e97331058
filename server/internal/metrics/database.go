package metrics

import (
	"context"
	"math"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
)

const queryTimeout = 2 * time.Second

func registerDatabaseMetrics(factory promauto.Factory, pool *pgxpool.Pool) {
	factory.NewGaugeFunc(prometheus.GaugeOpts{
		Name: "degul_database_connections_acquired",
		Help: "Number of pool connections in use.",
	}, func() float64 { return float64(pool.Stat().AcquiredConns()) })

	factory.NewGaugeFunc(prometheus.GaugeOpts{
		Name: "degul_database_connections_max",
		Help: "Size limit of the connection pool.",
	}, func() float64 { return float64(pool.Stat().MaxConns()) })

	factory.NewCounterFunc(prometheus.CounterOpts{
		Name: "degul_database_wait_seconds_total",
		Help: "Time spent waiting for a pool connection.",
	}, func() float64 { return pool.Stat().EmptyAcquireWaitTime().Seconds() })

	factory.NewGaugeFunc(prometheus.GaugeOpts{
		Name: "degul_outbox_jobs",
		Help: "Number of background jobs that have not succeeded, or NaN if the database is unreachable.",
	}, func() float64 { return countOutboxJobs(pool) })
}

func countOutboxJobs(pool *pgxpool.Pool) float64 {
	ctx, cancel := context.WithTimeout(context.Background(), queryTimeout)
	defer cancel()

	var jobCount int
	if err := pool.QueryRow(ctx, `SELECT count(*) FROM outbox`).Scan(&jobCount); err != nil {
		return math.NaN()
	}
	return float64(jobCount)
}
