package events

import (
	"context"
	"encoding/json"
	"os"
	"time"

	"github.com/redis/go-redis/v9"
)

const (
	// receiveTimeout is the idle time before a ping, and the time limit of its reply.
	receiveTimeout   = 3 * time.Second
	resubscribeDelay = time.Second
)

// receiveBatches delivers the events of the other instances until ctx is canceled.
func (b *Bus) receiveBatches(ctx context.Context) {
	for {
		err := b.runSubscription(ctx)

		select {
		case <-ctx.Done():
			return
		case <-time.After(resubscribeDelay):
			b.logger.WarnContext(ctx, "subscribing again to the events of other instances", "error", err)
		}
	}
}

// runSubscription returns when its connection fails or leaves a ping unanswered. PubSub.Channel
// does not wait for the reply to its pings, so it would keep a connection to a lost host.
func (b *Bus) runSubscription(ctx context.Context) error {
	ctx, cancel := context.WithCancel(ctx)
	defer cancel()
	subscription := b.redis.Subscribe(ctx, RedisChannel)
	context.AfterFunc(ctx, func() { subscription.Close() })

	for {
		reply, err := subscription.ReceiveTimeout(ctx, receiveTimeout)
		if os.IsTimeout(err) && subscription.Ping(ctx) == nil {
			reply, err = subscription.ReceiveTimeout(ctx, receiveTimeout)
		}
		if err != nil {
			return err
		}

		if message, ok := reply.(*redis.Message); ok {
			b.deliverMessage(ctx, message)
		}
	}
}

func (b *Bus) deliverMessage(ctx context.Context, message *redis.Message) {
	var incoming batch
	if err := json.Unmarshal([]byte(message.Payload), &incoming); err != nil {
		b.logger.ErrorContext(ctx, "events of another instance not decoded", "error", err)
		return
	}
	if incoming.InstanceID != b.instanceID {
		b.deliverAll(incoming.Events)
	}
}
