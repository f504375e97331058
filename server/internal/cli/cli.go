// Package cli holds the process handling that the server's commands share.
package cli

import (
	"context"
	"fmt"
	"os"
	"os/signal"
	"strings"
	"syscall"
)

// RunMain calls run with a context that SIGINT and SIGTERM cancel. If run fails, RunMain prints
// the error on one line and exits with status 1.
func RunMain(run func(context.Context) error) {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := run(ctx)
	stop()

	if err != nil {
		ExitWithError(err)
	}
}

// ExitWithError prints err on one line and exits with status 1.
func ExitWithError(err error) {
	fmt.Fprintln(os.Stderr, strings.Join(strings.Fields(err.Error()), " "))
	os.Exit(1)
}
