package apitest

import (
	"testing"
	"time"
)

const (
	waitTimeout  = 30 * time.Second
	pollInterval = 20 * time.Millisecond
)

// waitUntil polls on the test's goroutine, so isSatisfied can use require, unlike with require.Eventually.
func waitUntil(t *testing.T, description string, isSatisfied func() bool) {
	t.Helper()
	timeout, ticks := time.After(waitTimeout), time.Tick(pollInterval)
	for !isSatisfied() {
		select {
		case <-timeout:
			t.Fatalf("timed out after %s waiting until %s", waitTimeout, description)
		case <-ticks:
		}
	}
}

// waitForJobs returns when every job that has been committed so far has succeeded.
func (s *testServer) waitForJobs(t *testing.T) {
	t.Helper()
	waitUntil(t, "the outbox is empty", func() bool { return s.countRows(t, "outbox") == 0 })
}
