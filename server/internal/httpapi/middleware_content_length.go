package httpapi

import (
	"net/http"
	"strconv"
)

// setJSONContentLength spares a long JSON response the chunked encoding, and with it a packet. It
// relies on the generated code and longJSONResponse, which write such a body in one call.
func setJSONContentLength(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		next.ServeHTTP(&contentLengthWriter{ResponseWriter: w}, r)
	})
}

type contentLengthWriter struct {
	http.ResponseWriter
	// deferredStatus is the status of a JSON response until its body is written.
	deferredStatus int
}

func (w *contentLengthWriter) WriteHeader(status int) {
	if w.Header().Get("Content-Type") == "application/json" {
		w.deferredStatus = status
		return
	}
	w.ResponseWriter.WriteHeader(status)
}

func (w *contentLengthWriter) Write(body []byte) (int, error) {
	if w.deferredStatus != 0 {
		w.Header().Set("Content-Length", strconv.Itoa(len(body)))
		w.ResponseWriter.WriteHeader(w.deferredStatus)
	}
	return w.ResponseWriter.Write(body)
}
