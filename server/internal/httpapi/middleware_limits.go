package httpapi

import (
	"context"
	"net/http"
	"time"

	"degul.app/server/internal/media"
)

// UploadTimeout is the time limit of an upload, and the longest of any request.
const UploadTimeout = 2 * time.Minute

const (
	uploadPath       = "/media"
	requestTimeout   = 10 * time.Second
	maxJSONBodyBytes = 256 << 10
	// maxUploadBodyBytes leaves room for the multipart headers.
	maxUploadBodyBytes = media.MaxImageBytes + 64<<10
)

// limitRequest bounds the body size and the duration of a request.
func limitRequest(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		maxBodyBytes, timeout := int64(maxJSONBodyBytes), requestTimeout
		if r.URL.Path == uploadPath {
			maxBodyBytes, timeout = maxUploadBodyBytes, UploadTimeout
		}

		if r.ContentLength != 0 {
			// The context does not interrupt a read of the body. The call fails only on a closed connection.
			_ = http.NewResponseController(w).SetReadDeadline(time.Now().Add(timeout))
		}

		ctx, cancel := context.WithTimeout(r.Context(), timeout)
		defer cancel()
		http.MaxBytesHandler(next, maxBodyBytes).ServeHTTP(w, r.WithContext(ctx))
	})
}
