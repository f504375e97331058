package faulttest

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
)

// runForEachOutage runs test in parallel for refused and for hanging connections.
func runForEachOutage(t *testing.T, test func(t *testing.T, outage proxyMode)) {
	t.Helper()
	for name, outage := range map[string]proxyMode{"refusing": modeRefusing, "hanging": modeHanging} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			test(t, outage)
		})
	}
}

func TestRedisOutage_FailsNoRequest(t *testing.T) {
	t.Parallel()
	runForEachOutage(t, func(t *testing.T, outage proxyMode) {
		t.Helper()
		deployment := newDeployment(t)
		server := deployment.startInstance(t)

		deployment.redis.proxy.setMode(outage)

		assert.Zero(t, startWorkload(t, server).countRetries())
		for _, operation := range []string{
			"GET /health/ready", "GET /posts", "GET /search?scope=posts&q=rare", "GET /stores?bbox=126,37,127,38",
		} {
			assert.Equal(t, http.StatusOK, server.visitor.sendOnce(t, testRequest{operation: operation}).status, operation)
		}
	})
}

func TestRedisOutage_CompletesJobsAfterRecovery(t *testing.T) {
	t.Parallel()
	runForEachOutage(t, func(t *testing.T, outage proxyMode) {
		t.Helper()
		deployment := newDeployment(t)
		server := deployment.startInstance(t)
		deployment.redis.proxy.setMode(outage)
		workload := startWorkload(t, server)

		deployment.redis.proxy.setMode(modeForwarding)

		workload.assertEachWriteAppliedOnce(t, deployment.database)
	})
}

func TestRedisOutage_ResumesEventsBetweenInstances(t *testing.T) {
	t.Parallel()
	runForEachOutage(t, func(t *testing.T, outage proxyMode) {
		t.Helper()
		deployment := newDeployment(t)
		first, second := deployment.startInstance(t), deployment.startInstance(t)
		waitForEventDelivery(t, first, second)

		deployment.redis.proxy.setMode(outage)
		deployment.redis.proxy.setMode(modeForwarding)

		waitForEventDelivery(t, first, second)
	})
}

func TestRedisOutage_CompletesJobsAfterRestartWithoutData(t *testing.T) {
	t.Parallel()
	deployment := newDeployment(t)
	workload := deployment.startBlockedWorkload(t, deployment.startInstance(t), atCommentCommit)

	deployment.redis.kill()
	deployment.database.releaseBreakpoint(t)
	workload.waitForProgress(t)
	deployment.redis.start(t)

	workload.assertEachWriteAppliedOnce(t, deployment.database)
}
