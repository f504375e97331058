package realtime

import (
	"context"
	"time"

	"github.com/gorilla/websocket"
	"golang.org/x/time/rate"

	"degul.app/server/internal/events"
)

const (
	maxMessageBytes       = 2048
	maxQueuedMessageCount = 128
	writeTimeout          = 10 * time.Second

	// A join queries the database, so messages above this rate wait.
	messagesPerSecond = 10
	messageBurstSize  = 100
)

// client is one connection, served by a reading and a writing goroutine.
type client struct {
	hub        *Hub
	connection *websocket.Conn
	authorize  Authorizer
	// disconnect closes the connection and ends both goroutines.
	disconnect context.CancelFunc
	outgoing   chan *serverMessage
	// channels is used only by the reading goroutine.
	channels map[events.Channel]bool
}

// readMessages runs until the connection fails, times out, or sends an oversized or malformed message.
func (c *client) readMessages(ctx context.Context) {
	defer c.disconnect()
	defer c.leaveAllChannels()

	c.connection.SetReadLimit(maxMessageBytes)
	c.connection.SetPongHandler(func(string) error { return c.extendReadDeadline() })
	limiter := rate.NewLimiter(messagesPerSecond, messageBurstSize)

	for limiter.Wait(ctx) == nil {
		if err := c.extendReadDeadline(); err != nil {
			return
		}
		var message clientMessage
		if err := c.connection.ReadJSON(&message); err != nil {
			return
		}
		c.handleMessage(ctx, message)
	}
}

func (c *client) extendReadDeadline() error {
	return c.connection.SetReadDeadline(time.Now().Add(2 * c.hub.pingInterval))
}

func (c *client) writeMessages(ctx context.Context) {
	defer c.disconnect()
	pingTicker := time.NewTicker(c.hub.pingInterval)
	defer pingTicker.Stop()

	var err error
	for err == nil {
		select {
		case <-ctx.Done():
			return
		case <-pingTicker.C:
			err = c.connection.WriteControl(websocket.PingMessage, nil, time.Now().Add(writeTimeout))
		case message := <-c.outgoing:
			err = c.writeMessage(message)
		}
	}
}

func (c *client) writeMessage(message *serverMessage) error {
	if err := c.connection.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	return c.connection.WriteJSON(message)
}

// queueMessage disconnects a client whose queue is full. The app then reconnects and refetches.
func (c *client) queueMessage(message *serverMessage) {
	select {
	case c.outgoing <- message:
	default:
		c.disconnect()
	}
}
