package faulttest

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"
)

func TestDatabaseOutage_AppliesEachWriteOnce(t *testing.T) {
	t.Parallel()

	for name, step := range commentBreakpoints {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			deployment := newDeployment(t)
			workload := deployment.startBlockedWorkload(t, deployment.startInstance(t), step)

			deployment.database.proxy.setMode(modeRefusing)
			deployment.database.releaseBreakpoint(t)
			deployment.database.proxy.setMode(modeForwarding)

			workload.assertEachWriteAppliedOnce(t, deployment.database)
		})
	}
}

func TestDatabaseOutage_AppliesEachWriteOnceAcrossTerminatedSessions(t *testing.T) {
	t.Parallel()
	deployment := newDeployment(t)
	workload := startWorkload(t, deployment.startInstance(t))

	for range 5 {
		deployment.database.execSQL(t, `
			SELECT pg_terminate_backend(pid)
			FROM pg_stat_activity
			WHERE datname = current_database() AND backend_type = 'client backend' AND pid <> pg_backend_pid()`)
		workload.waitForProgress(t)
	}

	workload.assertEachWriteAppliedOnce(t, deployment.database)
}

func TestDatabaseOutage_RestoresReadinessAfterRecovery(t *testing.T) {
	t.Parallel()
	deployment := newDeployment(t)
	server := deployment.startInstance(t)
	deployment.database.proxy.setMode(modeRefusing)
	response := server.visitor.sendOnce(t, testRequest{operation: "GET /health/ready"})
	require.Equal(t, http.StatusServiceUnavailable, response.status)

	deployment.database.proxy.setMode(modeForwarding)

	server.waitUntilReady(t)
}

func TestDatabaseOutage_ResumesJobsAfterHangingConnection(t *testing.T) {
	t.Parallel()
	deployment := newDeployment(t)
	database := deployment.database
	server := deployment.startInstance(t, "DATABASE_URL="+database.buildURL(1))

	database.proxy.setMode(modeHanging)
	waitUntil(t, "the server queries the outbox", database.proxy.hasDiscardedData.Load)
	database.proxy.setMode(modeForwarding)

	startWorkload(t, server).assertEachWriteAppliedOnce(t, database)
}
