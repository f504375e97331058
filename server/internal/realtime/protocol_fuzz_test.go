package realtime

import (
	"context"
	"encoding/json"
	"errors"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"degul.app/server/internal/events"
)

func authorizeOnlyPosts(_ context.Context, _ string, channel events.Channel) error {
	if channel.Scope != events.ScopePost {
		return errors.New("scope must be post")
	}
	return nil
}

func FuzzHandleMessage_SubscribesOnlyToAuthorizedChannels(f *testing.F) {
	joinedChannel := events.Channel{Scope: events.ScopePost, ID: uuid.Max}
	for _, frame := range []string{
		`{"type": "ping"}`,
		`{"type": "join", "channel": "post:` + uuid.Nil.String() + `"}`,
		`{"type": "join", "channel": "user:` + uuid.Nil.String() + `", "accessToken": "a"}`,
		`{"type": "join", "channel": "post:\u0000"}`,
		`{"type": "leave", "channel": "` + joinedChannel.String() + `"}`,
		`null`,
	} {
		f.Add([]byte(frame))
	}

	f.Fuzz(func(t *testing.T, frame []byte) {
		var message clientMessage
		if json.Unmarshal(frame, &message) != nil {
			return
		}
		hub := NewHub(time.Minute)
		ctx, subscriber := addStalledClient(t, hub, joinedChannel, 1)
		subscriber.authorize = authorizeOnlyPosts

		subscriber.handleMessage(ctx, message)

		assert.Len(t, hub.subscribers, len(subscriber.channels))
		for channel := range hub.subscribers {
			assert.Equal(t, events.ScopePost, channel.Scope)
		}
	})
}
