package realtime

import (
	"context"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"degul.app/server/internal/events"
)

// addStalledClient subscribes a client that never drains its queue. Its context ends on disconnection.
func addStalledClient(t *testing.T, hub *Hub, channel events.Channel, queueSize int) (context.Context, *client) {
	t.Helper()
	ctx, cancel := context.WithCancel(t.Context())
	subscriber := &client{
		hub:        hub,
		disconnect: cancel,
		outgoing:   make(chan *serverMessage, queueSize),
		channels:   map[events.Channel]bool{channel: true},
	}
	hub.addSubscriber(channel, subscriber)
	return ctx, subscriber
}

func TestBroadcastEvent_DisconnectsOnlyClientWithFullQueue(t *testing.T) {
	t.Parallel()
	hub, event := NewHub(time.Minute), events.NewPostUpdate(uuid.New())
	fullCtx, _ := addStalledClient(t, hub, event.Channel, 1)
	otherCtx, _ := addStalledClient(t, hub, event.Channel, 2)

	hub.BroadcastEvent(event)
	hub.BroadcastEvent(event)

	require.Error(t, fullCtx.Err())
	assert.NoError(t, otherCtx.Err())
}

func TestLeaveAllChannels_ReleasesEmptyChannels(t *testing.T) {
	t.Parallel()
	hub := NewHub(time.Minute)
	_, subscriber := addStalledClient(t, hub, events.Channel{Scope: events.ScopePost, ID: uuid.New()}, 1)

	subscriber.leaveAllChannels()

	assert.Empty(t, hub.subscribers)
}
