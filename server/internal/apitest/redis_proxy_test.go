package apitest

import (
	"context"
	"io"
	"net"
	"sync/atomic"
	"testing"
)

// redisProxy forwards a server's connections to its Redis, and closes each one until it is enabled.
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
