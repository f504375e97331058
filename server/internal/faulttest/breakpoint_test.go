package faulttest

import "testing"

// breakpoint is a step of a transaction, as the event and timing of a constraint trigger. Blocking
// there lets a test inject a fault at that exact step.
type breakpoint string

const (
	// A transaction that loses its client at an insert rolls back.
	atCommentInsert      breakpoint = "INSERT ON comments"
	atNotificationInsert breakpoint = "INSERT ON notifications"
	// A transaction that loses its client at the commit succeeds without an acknowledgement.
	atCommentCommit breakpoint = "INSERT ON comments INITIALLY DEFERRED"
)

var commentBreakpoints = map[string]breakpoint{"before commit": atCommentInsert, "during commit": atCommentCommit}

// setBreakpoint blocks each transaction that reaches step, until releaseBreakpoint.
func (d *testDatabase) setBreakpoint(t *testing.T, step breakpoint) {
	t.Helper()
	d.execSQL(t, `
		CREATE FUNCTION wait_for_release() RETURNS trigger LANGUAGE plpgsql AS $$
		BEGIN
			PERFORM pg_advisory_xact_lock_shared(1);
			RETURN NULL;
		END $$;

		CREATE CONSTRAINT TRIGGER breakpoint AFTER `+string(step)+`
			FOR EACH ROW EXECUTE FUNCTION wait_for_release();

		SELECT pg_advisory_lock(1)`)
}

func (d *testDatabase) waitForBlockedTransactions(t *testing.T, expectedCount int) {
	t.Helper()
	const blockedSessions = "pg_stat_activity WHERE datname = current_database() AND wait_event = 'advisory'"
	waitUntil(t, "the transactions reach the breakpoint", func() bool {
		return d.countRows(t, blockedSessions) == expectedCount
	})
}

func (d *testDatabase) releaseBreakpoint(t *testing.T) {
	t.Helper()
	d.execSQL(t, "SELECT pg_advisory_unlock(1)")
}
