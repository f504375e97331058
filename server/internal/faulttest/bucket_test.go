package faulttest

import (
	"net/http"
	"net/http/httptest"
	"sync/atomic"
	"testing"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/stretchr/testify/require"
)

const bucketName = "media"

// testBucket is an S3-compatible server that answers every request with 503 while isFailing is set.
type testBucket struct {
	url          string
	backend      *s3mem.Backend
	isFailing    atomic.Bool
	failureCount atomic.Int64
}

func startBucket(t *testing.T) *testBucket {
	t.Helper()
	bucket := &testBucket{backend: s3mem.New()}
	require.NoError(t, bucket.backend.CreateBucket(bucketName))

	handler := gofakes3.New(bucket.backend).Server()
	server := httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		if bucket.isFailing.Load() {
			bucket.failureCount.Add(1)
			w.WriteHeader(http.StatusServiceUnavailable)
			return
		}
		handler.ServeHTTP(w, r)
	}))
	t.Cleanup(server.Close)

	bucket.url = "s3://" + bucketName + "?use_path_style=true&endpoint=" + server.URL
	return bucket
}

func (b *testBucket) listObjects(t *testing.T) []*gofakes3.Content {
	t.Helper()
	objects, err := b.backend.ListBucket(bucketName, nil, gofakes3.ListBucketPage{})
	require.NoError(t, err)
	return objects.Contents
}
