// Package ratelimit counts requests in Redis, so that a limit holds across server instances.
package ratelimit

import (
	"context"
	"log/slog"
	"sync/atomic"
	"time"

	"github.com/go-redis/redis_rate/v10"
	"github.com/redis/go-redis/v9"
)

const (
	redisTimeout = 200 * time.Millisecond
	// bypassDuration is how long Redis is not called after a failure, so that few requests wait for it.
	bypassDuration = 2 * time.Second
)

// Limiter enforces request rates. It allows every request while Redis is unreachable.
type Limiter struct {
	limiter *redis_rate.Limiter
	logger  *slog.Logger
	// bypassUntil is a Unix time in nanoseconds.
	bypassUntil atomic.Int64
}

// NewLimiter returns a limiter on client, which must have ContextTimeoutEnabled.
func NewLimiter(client *redis.Client, logger *slog.Logger) *Limiter {
	return &Limiter{limiter: redis_rate.NewLimiter(client), logger: logger}
}

// CountRequest counts one request for key. It returns how long the sender must wait if that exceeds
// requestsPerMinute, and otherwise 0. A requestsPerMinute of 0 means no limit.
func (l *Limiter) CountRequest(ctx context.Context, key string, requestsPerMinute uint) time.Duration {
	if requestsPerMinute == 0 || time.Now().UnixNano() < l.bypassUntil.Load() {
		return 0
	}

	// A canceled request must not count as a Redis failure, which would disable every limit.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), redisTimeout)
	defer cancel()
	result, err := l.limiter.Allow(ctx, key, redis_rate.PerMinute(int(requestsPerMinute)))
	if err != nil {
		l.bypassUntil.Store(time.Now().Add(bypassDuration).UnixNano())
		l.logger.WarnContext(ctx, "rate limits not enforced", "error", err)
		return 0
	}
	return max(result.RetryAfter, 0)
}
