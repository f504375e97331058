package faulttest

import (
	"net/http"
	"testing"
)

func TestTwoInstances_ShareEvents(t *testing.T) {
	t.Parallel()
	deployment := newDeployment(t)
	first, second := deployment.startInstance(t), deployment.startInstance(t)

	waitForEventDelivery(t, first, second)
	waitForEventDelivery(t, second, first)
}

func TestTwoInstances_ShareUploads(t *testing.T) {
	t.Parallel()
	deployment := newDeployment(t)
	first, second := deployment.startInstance(t), deployment.startInstance(t)
	member := first.createMember(t)
	upload := member.uploadImage(t)

	member.withInstance(second).createPost(t, upload.URL)

	second.visitor.requireImageDownload(t, upload)
}

func TestTwoInstances_ShareRateLimits(t *testing.T) {
	t.Parallel()
	const limit = "RATE_LIMIT_MEMBER_UPLOADS=1"
	deployment := newDeployment(t)
	first, second := deployment.startInstance(t, limit), deployment.startInstance(t, limit)

	// A slow Redis response disables the limits briefly, so the attempt is repeated with a new member.
	waitUntil(t, "the second instance refuses a member's first upload to it", func() bool {
		member := first.createMember(t)
		member.uploadImage(t)
		return member.withInstance(second).sendOnce(t, buildUploadRequest(t)).status == http.StatusTooManyRequests
	})
}
