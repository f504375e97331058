package httpapi

import (
	"context"
	"net/http"
	"slices"
	"strings"
	"sync"

	"github.com/gorilla/websocket"

	"degul.app/server/internal/access"
	"degul.app/server/internal/apperror"
	"degul.app/server/internal/events"
	"degul.app/server/internal/posts"
	"degul.app/server/internal/stores"
)

// webSocketBufferBytes holds a whole message, and is what an idle connection keeps for reading.
const webSocketBufferBytes = 512

func (a *API) newWebSocketHandler() http.HandlerFunc {
	upgrader := websocket.Upgrader{
		ReadBufferSize:  webSocketBufferBytes,
		WriteBufferSize: webSocketBufferBytes,
		WriteBufferPool: &sync.Pool{},
		CheckOrigin:     a.isOriginAllowed,
		Error:           a.writeUpgradeProblem,
	}
	return func(w http.ResponseWriter, r *http.Request) {
		// Upgrade has sent the response if it fails.
		if connection, err := upgrader.Upgrade(a.Metrics.TrackWebSocket(w), r, nil); err == nil {
			a.Hub.AddConnection(connection, a.authorizeChannel)
		}
	}
}

// isOriginAllowed accepts the server's own origin, which React Native sends, and the CORS origins.
func (a *API) isOriginAllowed(r *http.Request) bool {
	origin := r.Header.Get("Origin")
	_, originHost, _ := strings.Cut(origin, "://")
	return origin == "" ||
		origin == a.Config.PublicURL ||
		strings.EqualFold(originHost, r.Host) ||
		slices.Contains(a.Config.CORSAllowedOrigins, origin)
}

func (a *API) writeUpgradeProblem(w http.ResponseWriter, r *http.Request, status int, cause error) {
	if status == http.StatusForbidden {
		a.writeProblem(w, r, apperror.NewForbidden("origin %.100q is not allowed", r.Header.Get("Origin")))
		return
	}
	a.writeMalformedRequest(w, r, cause)
}

// authorizeChannel admits a viewer to the channel of a post or store that they can see, and to their own.
func (a *API) authorizeChannel(ctx context.Context, accessToken string, channel events.Channel) (err error) {
	var viewer access.Viewer
	if accessToken != "" {
		if viewer, err = a.Auth.Authenticate(ctx, accessToken); err != nil {
			return err
		}
	}

	switch {
	case channel.Scope == events.ScopePost:
		_, err = posts.GetMetadata(ctx, a.Pool, viewer, channel.ID)
	case channel.Scope == events.ScopeStore:
		_, err = stores.GetMetadata(ctx, a.Pool, viewer, channel.ID)
	case !viewer.IsSignedIn():
		err = access.ErrUnauthenticated
	case viewer.UserID != channel.ID:
		err = apperror.NewForbidden("only its owner can join channel %s", channel)
	}
	return err
}
