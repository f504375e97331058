// Package faulttest runs the server as a process against PostgreSQL, redis-server and an
// S3-compatible bucket, and makes each of them fail. Each test has its own set.
package faulttest

import (
	"flag"
	"fmt"
	"os"
	"os/exec"
	"testing"

	"degul.app/server/internal/cli"
)

// defaultParallelism does not depend on the core count, because these tests mostly wait for timeouts.
const defaultParallelism = "4"

func TestMain(m *testing.M) {
	if os.Getenv(instanceVariable) != "" {
		cli.RunMain(serveInstance)
		return
	}

	if _, err := exec.LookPath("redis-server"); err != nil {
		cli.ExitWithError(fmt.Errorf("the fault tests need Redis to be installed: %w", err))
	}
	if err := flag.Set("test.parallel", defaultParallelism); err != nil {
		cli.ExitWithError(err)
	}
	m.Run()
}
