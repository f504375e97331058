package faulttest

import (
	"testing"
	"time"
)

const (
	// waitTimeout exceeds the two minutes that asynq can take to recover the job of a killed process.
	waitTimeout  = 150 * time.Second
	pollInterval = 50 * time.Millisecond
)

// waitUntil polls on the caller's goroutine, so isSatisfied can use require, unlike with require.Eventually.
func waitUntil(t *testing.T, description string, isSatisfied func() bool) {
	t.Helper()
	deadline, ticks := time.Now().Add(waitTimeout), time.Tick(pollInterval)
	for !isSatisfied() {
		if now := <-ticks; now.After(deadline) {
			t.Fatalf("timed out after %s waiting until %s", waitTimeout, description)
		}
	}
}
