package apitest

import (
	"context"
	"io"
	"net"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"degul.app/server/internal/config"
)

// redisProxy stands between a server and its Redis, and drops every connection until it is enabled.
// It keeps its port throughout, which a stopped Redis could lose to another test.
type redisProxy struct {
	isEnabled atomic.Bool
}

func withRedisProxy(t *testing.T, proxy *redisProxy) serverOption {
	t.Helper()
	listener := listenOnLoopback(t)
	t.Cleanup(func() { listener.Close() })

	return func(s *testServer) {
		s.config.RedisURL = "redis://" + listener.Addr().String()
		go proxy.acceptConnections(t.Context(), listener, s.redis.Addr())
	}
}

func (p *redisProxy) acceptConnections(ctx context.Context, listener net.Listener, redisAddress string) {
	for {
		connection, err := listener.Accept()
		if err != nil {
			return
		}
		go p.forwardConnection(ctx, connection, redisAddress)
	}
}

func (p *redisProxy) forwardConnection(ctx context.Context, connection net.Conn, redisAddress string) {
	defer connection.Close()
	if !p.isEnabled.Load() {
		return
	}
	upstream, err := new(net.Dialer).DialContext(context.WithoutCancel(ctx), "tcp", redisAddress)
	if err != nil {
		return
	}
	defer upstream.Close()

	go func() { _, _ = io.Copy(connection, upstream) }()
	_, _ = io.Copy(upstream, connection)
}

func TestRedisOutage_LiftsRateLimits(t *testing.T) {
	t.Parallel()
	limits := config.RateLimits{Address: 1, Member: 1, MemberWrites: 1}
	member := newTestServer(t, withRedisProxy(t, &redisProxy{}), withRateLimits(limits)).createMember(t)

	member.createPostsWithTexts(t, "First", "Second")

	assert.Len(t, member.listPosts(t, "").Items, 2)
}

func TestRedisOutage_KeepsEventsWithinInstance(t *testing.T) {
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

func TestRedisOutage_EndsWithNewEventSubscription(t *testing.T) {
	t.Parallel()
	var proxy redisProxy
	server, _, _ := newPostScenario(t, withRedisProxy(t, &proxy))

	proxy.isEnabled.Store(true)

	server.waitForSubscribedInstances(t, 1)
}

func TestJobs_SurviveServerExitBetweenCommitAndEnqueue(t *testing.T) {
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
