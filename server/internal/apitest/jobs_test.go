package apitest

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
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
