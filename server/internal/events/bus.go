package events

import (
	"context"
	"crypto/rand"
	"encoding/json"
	"log/slog"
	"sync"

	"github.com/redis/go-redis/v9"
)

// RedisChannel is the pub/sub channel that all instances share.
const RedisChannel = "degul:events"

const maxPendingBatchCount = 1024

// batch is the Redis message that holds the events of one transaction.
type batch struct {
	InstanceID string
	Events     []Event
}

// Bus delivers events to this instance directly, and to the other instances through Redis.
// Delivery is at most once: while Redis is unreachable, other instances miss events.
type Bus struct {
	redis      *redis.Client
	deliver    func(Event)
	logger     *slog.Logger
	instanceID string
	pending    chan batch
}

// NewBus returns a bus that passes the events of every instance to deliver, which must not block.
func NewBus(client *redis.Client, deliver func(Event), logger *slog.Logger) *Bus {
	return &Bus{
		redis:      client,
		deliver:    deliver,
		logger:     logger,
		instanceID: rand.Text(),
		pending:    make(chan batch, maxPendingBatchCount),
	}
}

// Publish delivers events without waiting for Redis.
func (b *Bus) Publish(events []Event) {
	b.deliverAll(events)

	select {
	case b.pending <- batch{InstanceID: b.instanceID, Events: events}:
	default:
		b.logger.Warn("events not sent to other instances: the queue is full", "event_count", len(events))
	}
}

// Run exchanges events with the other instances until ctx is canceled.
func (b *Bus) Run(ctx context.Context) {
	var loops sync.WaitGroup
	loops.Go(func() { b.sendBatches(ctx) })
	loops.Go(func() { b.receiveBatches(ctx) })
	loops.Wait()
}

func (b *Bus) sendBatches(ctx context.Context) {
	for {
		select {
		case <-ctx.Done():
			return
		case outgoing := <-b.pending:
			if err := b.sendBatch(ctx, outgoing); err != nil {
				b.logger.WarnContext(ctx, "events not sent to other instances", "error", err)
			}
		}
	}
}

func (b *Bus) sendBatch(ctx context.Context, outgoing batch) error {
	payload, err := json.Marshal(outgoing)
	if err != nil {
		return err
	}
	return b.redis.Publish(ctx, RedisChannel, payload).Err()
}

func (b *Bus) deliverAll(events []Event) {
	for _, event := range events {
		b.deliver(event)
	}
}
