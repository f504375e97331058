package faulttest

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
)

func TestCrash_RepeatsInterruptedJob(t *testing.T) {
	deployment := newDeployment(t)
	database, server := deployment.database, deployment.startInstance(t)
	database.setBreakpoint(t, atNotificationInsert)
	comment := server.createMember(t).createComment(t, server.createMember(t).createPost(t).ID)
	database.waitForBlockedTransactions(t, 1)

	server.kill(t)
	database.releaseBreakpoint(t)
	server.start(t)

	// asynq recovers the job after a minute. Pausing only here lets the other tests run within it.
	t.Parallel()
	database.waitForJobs(t)
	assert.Equal(t, []uuid.UUID{comment.ID}, database.listIDs(t, "SELECT id FROM notifications"))
}

func TestCrash_AppliesEachWriteOnce(t *testing.T) {
	t.Parallel()

	for name, step := range commentBreakpoints {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			deployment := newDeployment(t)
			server := deployment.startInstance(t)
			workload := deployment.startBlockedWorkload(t, server, step)

			server.kill(t)
			deployment.database.releaseBreakpoint(t)
			server.start(t)

			workload.assertEachWriteAppliedOnce(t, deployment.database)
		})
	}
}

func TestCrash_KeepsJobsThatWereNotEnqueued(t *testing.T) {
	t.Parallel()
	deployment := newDeployment(t)
	deployment.redis.proxy.setMode(modeRefusing)
	server := deployment.startInstance(t)
	workload := startWorkload(t, server)

	server.kill(t)
	deployment.redis.proxy.setMode(modeForwarding)
	server.start(t)

	workload.assertEachWriteAppliedOnce(t, deployment.database)
}

func TestHostLoss_ReleasesRowLocks(t *testing.T) {
	t.Parallel()
	deployment := newDeployment(t)
	database, server := deployment.database, deployment.startInstance(t)
	workload := deployment.startBlockedWorkload(t, server, atCommentInsert)

	// PostgreSQL does not learn that the connections of the killed process have ended.
	database.proxy.setMode(modeHanging)
	server.kill(t)
	database.releaseBreakpoint(t)
	database.proxy.setMode(modeForwarding)
	server.start(t)

	workload.assertEachWriteAppliedOnce(t, database)
}
