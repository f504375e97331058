package faulttest

import (
	"context"
	"errors"
	"io"
	"log/slog"
	"net"
	"os"
	"os/exec"
	"slices"
	"testing"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	_ "gocloud.dev/blob/s3blob" // Registers the s3:// scheme of MEDIA_BUCKET_URL.

	"degul.app/server/dev/fakeauth"
	"degul.app/server/internal/app"
	"degul.app/server/internal/config"
)

const (
	// instanceVariable makes the test binary run the server instead of the tests.
	instanceVariable = "FAULTTEST_INSTANCE"
	// listenerDescriptor is the first of exec.Cmd.ExtraFiles.
	listenerDescriptor = 3
)

// instance is a server process. The test owns its listener, so a restart keeps the address.
type instance struct {
	visitor     *testClient
	environment []string
	listener    *os.File
	process     *exec.Cmd
}

// startInstance starts a server whose environment also has overrides, each as NAME=value.
func (d *deployment) startInstance(t *testing.T, overrides ...string) *instance {
	t.Helper()
	listener := listenOnLoopback(t)
	defer listener.Close()
	listenerFile, err := listener.File()
	require.NoError(t, err)
	t.Cleanup(func() { listenerFile.Close() })

	server := &instance{
		visitor:     &testClient{baseURL: "http://" + listener.Addr().String()},
		environment: slices.Concat(os.Environ(), d.environment, overrides, []string{instanceVariable + "=true"}),
		listener:    listenerFile,
	}
	server.start(t)
	t.Cleanup(func() { server.kill(t) })
	server.waitUntilReady(t)
	return server
}

func (i *instance) start(t *testing.T) {
	t.Helper()
	i.process = exec.CommandContext(context.WithoutCancel(t.Context()), os.Args[0])
	i.process.Env = i.environment
	i.process.ExtraFiles = []*os.File{i.listener}
	i.process.Stderr = t.Output()
	_, err := i.process.StdinPipe()
	require.NoError(t, err)
	require.NoError(t, i.process.Start())
}

// kill sends SIGKILL. It fails the test if the process has already exited, as after a panic or a data race.
func (i *instance) kill(t *testing.T) {
	t.Helper()
	require.NoError(t, i.process.Process.Kill())
	assert.EqualError(t, i.process.Wait(), "signal: killed")
}

func (i *instance) waitUntilReady(t *testing.T) {
	t.Helper()
	i.visitor.sendUntilSuccess(t, testRequest{operation: "GET /health/ready"})
}

// serveInstance is the main function of an instance. No test here needs the gazetteer or the mailer.
func serveInstance(ctx context.Context) error {
	// The standard input ends with the test process, even if that runs no cleanup.
	go func() {
		_, _ = io.Copy(io.Discard, os.Stdin)
		os.Exit(1)
	}()

	cfg, configErr := config.Load(env.ToMap(os.Environ()))
	listener, listenerErr := net.FileListener(os.NewFile(listenerDescriptor, "listener"))
	if err := errors.Join(configErr, listenerErr); err != nil {
		return err
	}

	application, err := app.New(ctx, cfg, app.Dependencies{
		Verifiers: fakeauth.NewVerifiers(),
		Logger:    slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelError})),
		Now:       time.Now,
	})
	if err != nil {
		return err
	}
	defer application.Close()
	return application.Serve(ctx, listener)
}
