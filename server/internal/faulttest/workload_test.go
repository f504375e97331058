package faulttest

import (
	"sync"
	"sync/atomic"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
)

const writerCount = 3

// workload is a set of concurrent writers. In each iteration, an author posts, and a reader likes
// that post and comments on it.
type workload struct {
	members   []*testClient
	writers   sync.WaitGroup
	isStopped atomic.Bool

	mutex sync.Mutex
	// postIDs and commentIDs hold the writes that the server has acknowledged.
	postIDs    []uuid.UUID
	commentIDs []uuid.UUID
}

// startWorkload returns when server has acknowledged the first writes.
func startWorkload(t *testing.T, server *instance) *workload {
	t.Helper()
	w := &workload{}
	t.Cleanup(w.stop)

	for range writerCount {
		author, reader := server.createMember(t), server.createMember(t)
		w.members = append(w.members, author, reader)
		w.writers.Go(func() {
			for !w.isStopped.Load() {
				w.runIteration(t, author, reader)
			}
		})
	}
	w.waitForProgress(t)
	return w
}

// startBlockedWorkload returns when every writer is at the breakpoint step and no job is running.
func (d *deployment) startBlockedWorkload(t *testing.T, server *instance, step breakpoint) *workload {
	t.Helper()
	blocked := startWorkload(t, server)
	d.database.setBreakpoint(t, step)
	d.database.waitForBlockedTransactions(t, writerCount)
	d.database.waitForJobs(t)
	return blocked
}

func (w *workload) runIteration(t *testing.T, author, reader *testClient) {
	t.Helper()
	post := author.createPost(t)
	reader.likePost(t, post.ID)
	comment := reader.createComment(t, post.ID)

	w.mutex.Lock()
	defer w.mutex.Unlock()
	w.postIDs, w.commentIDs = append(w.postIDs, post.ID), append(w.commentIDs, comment.ID)
}

func (w *workload) countIterations() int {
	w.mutex.Lock()
	defer w.mutex.Unlock()
	return len(w.postIDs)
}

func (w *workload) countRetries() int64 {
	var retryCount int64
	for _, member := range w.members {
		retryCount += member.retryCount.Load()
	}
	return retryCount
}

// waitForProgress returns when an iteration that starts after the call has completed.
func (w *workload) waitForProgress(t *testing.T) {
	t.Helper()
	startedCount := w.countIterations() + writerCount
	waitUntil(t, "the workload progresses", func() bool { return w.countIterations() > startedCount })
}

// stop lets each writer complete its iteration.
func (w *workload) stop() {
	w.isStopped.Store(true)
	w.writers.Wait()
}

// assertEachWriteAppliedOnce stops the workload, and compares its acknowledged writes with the
// rows, the counters and the notifications.
func (w *workload) assertEachWriteAppliedOnce(t *testing.T, database *testDatabase) {
	t.Helper()
	w.stop()
	database.waitForJobs(t)

	for query, expectedIDs := range map[string][]uuid.UUID{
		"SELECT id FROM posts":      w.postIDs,
		"SELECT post_id FROM likes": w.postIDs,
		"SELECT id FROM comments":   w.commentIDs,

		"SELECT id FROM notifications WHERE type = 'like'":                             w.postIDs,
		"SELECT id FROM notifications WHERE type = 'comment'":                          w.commentIDs,
		"SELECT post_id FROM post_counters WHERE like_count = 1 AND comment_count = 1": w.postIDs,
	} {
		assert.ElementsMatch(t, expectedIDs, database.listIDs(t, query), query)
	}
}
