package apitest

import (
	"net/http"
	"os"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestGetImage_ForbidsSharedCaching(t *testing.T) {
	t.Parallel()
	member := newTestServer(t).createMember(t)

	response := member.get(t, member.uploadImage(t).URL)

	assert.Contains(t, response.header.Get("Cache-Control"), "private")
}

func TestGetImage_RejectsUnknownVariant(t *testing.T) {
	t.Parallel()
	member := newTestServer(t).createMember(t)

	response := member.get(t, strings.Replace(member.uploadImage(t).URL, "full.jpg", "original.jpg", 1))

	assertFieldError(t, response, "variant", "invalid")
}

func TestGetImage_ReportsMissingFileAsNotFound(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)
	upload := server.createMember(t).uploadImage(t)
	for _, path := range server.listImageFiles(t) {
		require.NoError(t, os.Remove(path))
	}

	response := server.visitor.get(t, upload.URL)

	assertProblem(t, response, http.StatusNotFound, "not_found")
}
