package databasetest

import (
	"cmp"
	"context"
	"io"
	"net"
	"net/url"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"
)

// Proxy forwards TCP connections to PostgreSQL, so that a test can simulate an outage.
type Proxy struct {
	// URL is the database URL with the proxy's address.
	URL string

	target string
	mutex  sync.Mutex
	// online ends when the proxy stops.
	online context.Context
	stop   context.CancelFunc
}

// NewProxy starts a proxy on loopback for the server of databaseURL.
func NewProxy(t testing.TB, databaseURL string) *Proxy {
	t.Helper()
	parsedURL, err := url.Parse(databaseURL)
	require.NoError(t, err)
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)

	proxy := &Proxy{target: net.JoinHostPort(parsedURL.Hostname(), cmp.Or(parsedURL.Port(), "5432"))}
	parsedURL.Host = listener.Addr().String()
	proxy.URL = parsedURL.String()
	proxy.Start()
	t.Cleanup(func() {
		listener.Close()
		proxy.Stop()
	})

	go func() {
		for {
			client, err := listener.Accept()
			if err != nil {
				return
			}
			go proxy.forward(client)
		}
	}()
	return proxy
}

// Start makes the proxy forward new connections.
func (p *Proxy) Start() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.online, p.stop = context.WithCancel(context.Background())
}

// Stop closes the open connections, and each new one until Start.
func (p *Proxy) Stop() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.stop()
}

func (p *Proxy) forward(client net.Conn) {
	defer client.Close()
	p.mutex.Lock()
	online := p.online
	p.mutex.Unlock()

	server, err := new(net.Dialer).DialContext(online, "tcp", p.target)
	if err != nil {
		return
	}
	defer server.Close()
	go copyWhileOnline(online, server, client)
	go copyWhileOnline(online, client, server)
	<-online.Done()
}

// copyWhileOnline forwards no byte that was read after online ended.
func copyWhileOnline(online context.Context, destination io.WriteCloser, source io.Reader) {
	defer destination.Close()
	buffer := make([]byte, 32*1024)
	for {
		byteCount, err := source.Read(buffer)
		if err != nil || online.Err() != nil {
			return
		}
		if _, err := destination.Write(buffer[:byteCount]); err != nil {
			return
		}
	}
}
