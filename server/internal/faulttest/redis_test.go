package faulttest

import (
	"bufio"
	"net"
	"os/exec"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

// testRedis is a redis-server process without persistence, which instances reach through proxy.
type testRedis struct {
	proxy   *proxy
	process *exec.Cmd
}

func startRedis(t *testing.T) *testRedis {
	t.Helper()
	redis := &testRedis{proxy: startProxy(t)}
	redis.start(t)
	t.Cleanup(redis.kill)
	return redis
}

func (r *testRedis) start(t *testing.T) {
	t.Helper()
	waitUntil(t, "redis-server starts", func() bool { return r.startOnFreePort(t) })
	r.proxy.setMode(modeForwarding)
}

// startOnFreePort returns false if redis-server exits, as when another process has taken the port.
func (r *testRedis) startOnFreePort(t *testing.T) bool {
	t.Helper()
	listener := listenOnLoopback(t)
	require.NoError(t, listener.Close())
	host, port, err := net.SplitHostPort(listener.Addr().String())
	require.NoError(t, err)

	r.process = exec.CommandContext(t.Context(), "redis-server", "--bind", host, "--port", port, "--save", "")
	r.process.Dir = t.TempDir()
	output, err := r.process.StdoutPipe()
	require.NoError(t, err)
	require.NoError(t, r.process.Start())

	for lines := bufio.NewScanner(output); lines.Scan(); {
		if strings.Contains(lines.Text(), "Ready to accept connections") {
			r.proxy.setUpstream("tcp", listener.Addr().String())
			return true
		}
	}
	t.Logf("redis-server did not start on port %s: %v", port, r.process.Wait())
	return false
}

// kill does nothing to a process that has already exited.
func (r *testRedis) kill() {
	r.proxy.setMode(modeRefusing)
	_ = r.process.Process.Kill()
	_ = r.process.Wait()
}
