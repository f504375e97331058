// Package realtime sends events to the WebSocket clients that have joined their channels.
package realtime

import (
	"context"
	"sync"
	"time"

	"github.com/gorilla/websocket"

	"degul.app/server/internal/events"
)

// Authorizer returns an error unless the holder of accessToken may join channel. An empty
// accessToken identifies a visitor.
type Authorizer func(ctx context.Context, accessToken string, channel events.Channel) error

// Hub tracks the clients of one server instance. It must be closed.
type Hub struct {
	pingInterval time.Duration
	// ctx is the parent of every client's context.
	ctx    context.Context
	cancel context.CancelFunc

	mutex       sync.RWMutex
	subscribers map[events.Channel]map[*client]bool
}

// NewHub returns a hub that pings each client every pingInterval, and disconnects a client that
// has not answered for two intervals.
func NewHub(pingInterval time.Duration) *Hub {
	ctx, cancel := context.WithCancel(context.Background())
	return &Hub{pingInterval: pingInterval, ctx: ctx, cancel: cancel, subscribers: map[events.Channel]map[*client]bool{}}
}

// AddConnection takes ownership of connection. It returns at once, which lets the HTTP server
// release the memory of the upgrade request.
func (h *Hub) AddConnection(connection *websocket.Conn, authorize Authorizer) {
	ctx, cancel := context.WithCancel(h.ctx)
	context.AfterFunc(ctx, func() { connection.Close() })

	newClient := &client{
		hub:        h,
		connection: connection,
		authorize:  authorize,
		disconnect: cancel,
		outgoing:   make(chan *serverMessage, maxQueuedMessageCount),
		channels:   map[events.Channel]bool{},
	}
	go newClient.readMessages(ctx)
	go newClient.writeMessages(ctx)
}

// BroadcastEvent queues event for the subscribers of its channel. It never blocks on a client.
func (h *Hub) BroadcastEvent(event events.Event) {
	message := &serverMessage{Type: event.Type, Channel: event.Channel.String(), LikeCount: event.LikeCount}

	h.mutex.RLock()
	defer h.mutex.RUnlock()
	for subscriber := range h.subscribers[event.Channel] {
		subscriber.queueMessage(message)
	}
}

// Close disconnects every client.
func (h *Hub) Close() {
	h.cancel()
}

func (h *Hub) addSubscriber(channel events.Channel, subscriber *client) {
	h.mutex.Lock()
	defer h.mutex.Unlock()

	if h.subscribers[channel] == nil {
		h.subscribers[channel] = map[*client]bool{}
	}
	h.subscribers[channel][subscriber] = true
}

func (h *Hub) removeSubscriber(channel events.Channel, subscriber *client) {
	h.mutex.Lock()
	defer h.mutex.Unlock()

	delete(h.subscribers[channel], subscriber)
	if len(h.subscribers[channel]) == 0 {
		delete(h.subscribers, channel)
	}
}
