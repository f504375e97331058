package main

import (
	"context"
	"fmt"
	"time"

	"github.com/alicebob/miniredis/v2"
)

// startMiniredis starts an in-process Redis on a free loopback port. The caller must close it.
func startMiniredis(ctx context.Context) (*miniredis.Miniredis, error) {
	server, err := miniredis.Run()
	if err != nil {
		return nil, fmt.Errorf("start miniredis: %w", err)
	}
	go expireKeys(ctx, server)
	return server, nil
}

// expireKeys advances the time to live of every key, which miniredis does not do by itself.
func expireKeys(ctx context.Context, server *miniredis.Miniredis) {
	ticks := time.Tick(time.Second)
	for {
		select {
		case <-ctx.Done():
			return
		case <-ticks:
			server.FastForward(time.Second)
		}
	}
}
