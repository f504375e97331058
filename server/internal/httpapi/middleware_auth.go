package httpapi

import (
	"context"
	"net/http"
	"strings"

	"degul.app/server/internal/access"
)

type viewerContextKey struct{}

// authenticate stores the request's viewer in its context. An invalid token is refused on public
// routes too, so that the app refreshes it instead of receiving a visitor's response.
func (a *API) authenticate(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		authorization := r.Header.Get("Authorization")
		if authorization == "" {
			next.ServeHTTP(w, r)
			return
		}

		scheme, accessToken, _ := strings.Cut(authorization, " ")
		if !strings.EqualFold(scheme, "Bearer") {
			a.writeProblem(w, r, access.ErrUnauthenticated)
			return
		}
		viewer, err := a.Auth.Authenticate(r.Context(), strings.TrimSpace(accessToken))
		if err != nil {
			a.writeProblem(w, r, err)
			return
		}
		next.ServeHTTP(w, r.WithContext(context.WithValue(r.Context(), viewerContextKey{}, viewer)))
	})
}

// getViewer returns the viewer that authenticate stored, or a visitor.
func getViewer(ctx context.Context) access.Viewer {
	viewer, _ := ctx.Value(viewerContextKey{}).(access.Viewer)
	return viewer
}
