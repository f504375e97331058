package events

import (
	"log/slog"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
)

func TestPublish_DeliversLocallyWhenRedisQueueIsFull(t *testing.T) {
	t.Parallel()
	deliveredCount := 0
	bus := NewBus(nil, func(Event) { deliveredCount++ }, slog.New(slog.DiscardHandler))

	for range maxPendingBatchCount + 1 {
		bus.Publish([]Event{NewPostUpdate(uuid.New())})
	}

	assert.Equal(t, maxPendingBatchCount+1, deliveredCount)
}
