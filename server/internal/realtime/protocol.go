package realtime

import (
	"context"
	"errors"
	"time"

	"degul.app/server/internal/apperror"
	"degul.app/server/internal/events"
)

const (
	maxChannelCount      = 50
	authorizationTimeout = 5 * time.Second
)

// clientMessage is the ClientMessage of openapi.yaml.
type clientMessage struct {
	Type        string `json:"type"`
	Channel     string `json:"channel"`
	AccessToken string `json:"accessToken"`
}

// serverMessage is the ServerMessage of openapi.yaml.
type serverMessage struct {
	Type      string `json:"type"`
	Channel   string `json:"channel,omitempty"`
	Code      string `json:"code,omitempty"`
	LikeCount *int   `json:"likeCount,omitempty"`
}

// handleMessage ignores unknown types, which a newer app may send.
func (c *client) handleMessage(ctx context.Context, message clientMessage) {
	switch message.Type {
	case "ping":
		c.queueMessage(&serverMessage{Type: "pong"})
	case "join":
		c.queueMessage(buildJoinReply(message.Channel, c.joinChannel(ctx, message)))
	case "leave":
		if channel, err := events.ParseChannel(message.Channel); err == nil {
			c.leaveChannel(channel)
		}
	}
}

func (c *client) joinChannel(ctx context.Context, message clientMessage) error {
	channel, err := events.ParseChannel(message.Channel)
	if err != nil {
		return err
	}
	if len(c.channels) >= maxChannelCount && !c.channels[channel] {
		return apperror.NewLimitReached("a connection can join at most %d channels", maxChannelCount)
	}

	ctx, cancel := context.WithTimeout(ctx, authorizationTimeout)
	defer cancel()
	if err := c.authorize(ctx, message.AccessToken, channel); err != nil {
		return err
	}

	c.channels[channel] = true
	c.hub.addSubscriber(channel, c)
	return nil
}

func (c *client) leaveChannel(channel events.Channel) {
	delete(c.channels, channel)
	c.hub.removeSubscriber(channel, c)
}

func (c *client) leaveAllChannels() {
	for channel := range c.channels {
		c.leaveChannel(channel)
	}
}

func buildJoinReply(channelName string, joinErr error) *serverMessage {
	if joinErr == nil {
		return &serverMessage{Type: "joined", Channel: channelName}
	}

	code := "unavailable"
	if appErr, ok := errors.AsType[*apperror.Error](joinErr); ok {
		code = appErr.Code
	}
	return &serverMessage{Type: "refused", Channel: channelName, Code: code}
}
