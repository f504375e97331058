package faulttest

import (
	"context"
	"net"
	"sync"
	"sync/atomic"
	"testing"
)

type proxyMode int

const (
	modeForwarding proxyMode = iota
	// modeRefusing closes the open connections, and each new one at once.
	modeRefusing
	// modeHanging discards the data of open and new connections without closing them, as a lost host
	// does. Those connections stay unresponsive in every later mode.
	modeHanging
)

// proxy forwards the connections of the instances to one service, and keeps its port while that service is down.
type proxy struct {
	address          *net.TCPAddr
	hasDiscardedData atomic.Bool

	mutex           sync.Mutex
	mode            proxyMode
	upstreamNetwork string
	upstreamAddress string
	connections     []*proxyConnection
}

type proxyConnection struct {
	client    net.Conn
	upstream  net.Conn
	isHanging atomic.Bool
}

// startProxy returns a proxy that refuses connections until it has an upstream.
func startProxy(t *testing.T) *proxy {
	t.Helper()
	listener := listenOnLoopback(t)
	p := &proxy{address: listener.Addr().(*net.TCPAddr)}
	t.Cleanup(func() {
		listener.Close()
		p.setMode(modeRefusing)
	})

	go func() {
		for client, err := listener.Accept(); err == nil; client, err = listener.Accept() {
			p.addConnection(t.Context(), client)
		}
	}()
	return p
}

func (p *proxy) setUpstream(network, address string) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.upstreamNetwork, p.upstreamAddress = network, address
}

func (p *proxy) setMode(mode proxyMode) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.mode = mode
	for _, connection := range p.connections {
		connection.applyMode(mode)
	}
}

func (p *proxy) addConnection(ctx context.Context, client net.Conn) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if p.mode == modeRefusing {
		client.Close()
		return
	}
	upstream, err := new(net.Dialer).DialContext(ctx, p.upstreamNetwork, p.upstreamAddress)
	if err != nil {
		client.Close()
		return
	}

	connection := &proxyConnection{client: client, upstream: upstream}
	connection.applyMode(p.mode)
	p.connections = append(p.connections, connection)
	go p.copyData(connection, upstream, client)
	go p.copyData(connection, client, upstream)
}

func (p *proxy) copyData(connection *proxyConnection, destination, source net.Conn) {
	buffer := make([]byte, 32<<10)
	for byteCount, err := source.Read(buffer); err == nil; byteCount, err = source.Read(buffer) {
		if connection.isHanging.Load() {
			p.hasDiscardedData.Store(true)
		} else if _, err := destination.Write(buffer[:byteCount]); err != nil {
			break
		}
	}

	if !connection.isHanging.Load() {
		connection.close()
	}
}

func (c *proxyConnection) applyMode(mode proxyMode) {
	switch mode {
	case modeRefusing:
		c.close()
	case modeHanging:
		c.isHanging.Store(true)
	}
}

func (c *proxyConnection) close() {
	c.client.Close()
	c.upstream.Close()
}
