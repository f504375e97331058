package faulttest

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
)

// maxS3AttemptCount is how often the S3 client sends a request before it returns the error.
const maxS3AttemptCount = 3

func TestBucketOutage_FailsUploadWithServerError(t *testing.T) {
	t.Parallel()
	deployment := newDeployment(t)
	member := deployment.startInstance(t).createMember(t)
	deployment.bucket.isFailing.Store(true)

	response := member.sendOnce(t, buildUploadRequest(t))

	assert.GreaterOrEqual(t, response.status, http.StatusInternalServerError)
}

func TestBucketOutage_AcceptsUploadAfterRecovery(t *testing.T) {
	t.Parallel()
	deployment := newDeployment(t)
	member := deployment.startInstance(t).createMember(t)
	deployment.bucket.isFailing.Store(true)
	member.sendOnce(t, buildUploadRequest(t))

	deployment.bucket.isFailing.Store(false)

	member.requireImageDownload(t, member.uploadImage(t))
}

func TestBucketOutage_DoesNotReportImageAsMissing(t *testing.T) {
	t.Parallel()
	deployment := newDeployment(t)
	member := deployment.startInstance(t).createMember(t)
	upload := member.uploadImage(t)
	deployment.bucket.isFailing.Store(true)

	response := member.sendOnce(t, buildDownloadRequest(upload))

	assert.GreaterOrEqual(t, response.status, http.StatusInternalServerError)
}

func TestBucketOutage_RemovesFilesOfDeletedPostAfterRecovery(t *testing.T) {
	t.Parallel()
	deployment := newDeployment(t)
	bucket, member := deployment.bucket, deployment.startInstance(t).createMember(t)
	post := member.createPost(t, member.uploadImage(t).URL)
	bucket.isFailing.Store(true)
	member.sendUntilSuccess(t, testRequest{operation: "DELETE /posts/" + post.ID.String()})
	waitUntil(t, "the job fails", func() bool { return bucket.failureCount.Load() >= maxS3AttemptCount })

	bucket.isFailing.Store(false)

	deployment.database.waitForJobs(t)
	assert.Empty(t, bucket.listObjects(t))
}
