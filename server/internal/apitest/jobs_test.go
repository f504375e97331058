package apitest

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestJobs_RunAfterServerExitBetweenCommitAndEnqueue(t *testing.T) {
	t.Parallel()
	var proxy redisProxy
	server, post, author := newPostScenario(t, withRedisProxy(t, &proxy))
	server.createMember(t).createComment(t, post.ID, "Hello")
	server.stop()
	proxy.isEnabled.Store(true)

	restarted := server.startOtherInstance(t)

	assert.Equal(t, []string{"comment"}, restarted.listInboxTypes(t, restarted.refreshSession(t, author)))
}

func TestJobs_AreEnqueuedAgainWhenRedisHasLostThem(t *testing.T) {
	t.Parallel()
	var proxy redisProxy
	server, post, author := newPostScenario(t, withRedisProxy(t, &proxy))
	// The job is then marked as enqueued although Redis does not have it.
	server.execSQL(t, "ALTER TABLE outbox ALTER enqueued_at SET DEFAULT now()")
	server.createMember(t).createComment(t, post.ID, "Hello")
	proxy.isEnabled.Store(true)

	server.advanceClock(2 * time.Minute)

	assert.Equal(t, []string{"comment"}, server.listInboxTypes(t, author))
}

func TestRunJob_IgnoresJobThatIsNotInOutbox(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)

	err := server.Worker.RunJob(t.Context(), uuid.New())

	assert.NoError(t, err)
}

func TestRunJob_KeepsJobOfUnknownTypeInOutbox(t *testing.T) {
	t.Parallel()
	server, jobID := newTestServer(t), uuid.New()
	server.execSQL(t, `INSERT INTO outbox (id, type, enqueued_at) VALUES ($1, 'future_type', 'infinity')`, jobID)

	err := server.Worker.RunJob(t.Context(), jobID)

	require.ErrorContains(t, err, "future_type")
	assert.Equal(t, 1, server.countRows(t, "outbox"))
}
