package apitest

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"degul.app/server/internal/config"
)

func TestRedisOutage_DisablesRateLimits(t *testing.T) {
	t.Parallel()
	limits := config.RateLimits{Address: 1, Member: 1, MemberWrites: 1}
	member := newTestServer(t, withRedisProxy(t, &redisProxy{}), withRateLimits(limits)).createMember(t)

	member.createPostsWithTexts(t, "First", "Second")

	assert.Len(t, member.listPosts(t, "").Items, 2)
}

func TestRedisOutage_DeliversEventsWithinInstance(t *testing.T) {
	t.Parallel()
	server, post, author := newPostScenario(t, withRedisProxy(t, &redisProxy{}))
	socket := server.visitor.joinChannel(t, buildChannel("post", post.ID))

	author.setLike(t, post.ID, true)

	assert.Equal(t, []string{"post:like"}, socket.readQueuedTypes(t))
}

func TestRedisOutage_DelaysJobsUntilRecovery(t *testing.T) {
	t.Parallel()
	var proxy redisProxy
	server, post, author := newPostScenario(t, withRedisProxy(t, &proxy))
	server.createMember(t).createComment(t, post.ID, "Hello")
	require.Equal(t, 1, server.countRows(t, "outbox"))

	proxy.isEnabled.Store(true)

	assert.Equal(t, []string{"comment"}, server.listInboxTypes(t, author))
}

func TestRedisOutage_ResubscribesToEventsAfterRecovery(t *testing.T) {
	t.Parallel()
	var proxy redisProxy
	server := newTestServer(t, withRedisProxy(t, &proxy))

	proxy.isEnabled.Store(true)

	server.waitForSubscribedInstances(t, 1)
}
