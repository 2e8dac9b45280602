package httpapi

import (
	"context"
	"net/http"
	"sync/atomic"
	"time"

	"github.com/gofiber/contrib/websocket"
	"github.com/gofiber/fiber/v2"
	"golang.org/x/sync/semaphore"
)

// liveLimits bounds what the WebSocket's clients can use.
type liveLimits struct {
	maxConnections int64
	// maxPendingRecords bounds the tracks and disruptions that are being encoded or written, over all connections.
	maxPendingRecords int64
	maxMessageBytes   int64
	// pushInterval is the time between two pings, and between two pushes of vehicles.
	pushInterval time.Duration
	// subscriptionInterval is the least time between the answers to two subscriptions of one connection.
	subscriptionInterval time.Duration
	// readTimeout drops a client that answers no ping, and writeTimeout one that does not read.
	readTimeout, writeTimeout time.Duration
}

var defaultLiveLimits = liveLimits{
	maxConnections:       5000,
	maxPendingRecords:    50_000,
	maxMessageBytes:      1 << 10,
	pushInterval:         30 * time.Second,
	subscriptionInterval: 250 * time.Millisecond,
	readTimeout:          75 * time.Second,
	writeTimeout:         5 * time.Second,
}

// liveEndpoint serves the WebSocket at /live.
type liveEndpoint struct {
	server          *Server
	limits          liveLimits
	connectionCount atomic.Int64
	pendingRecords  *semaphore.Weighted
}

func newLiveHandler(server *Server, limits liveLimits) fiber.Handler {
	endpoint := &liveEndpoint{server: server, limits: limits, pendingRecords: semaphore.NewWeighted(limits.maxPendingRecords)}
	upgrade := websocket.New(endpoint.serveConnection, websocket.Config{
		HandshakeTimeout: limits.writeTimeout,
		WriteBufferSize:  4 << 10,
		// The default handler sends the panic's value to the client.
		RecoverHandler: func(*websocket.Conn) {
			if value := recover(); value != nil {
				server.Logger.Error("WebSocket handler panicked", "value", value)
			}
		},
	})
	return func(c *fiber.Ctx) error {
		if _, err := server.loadSnapshot(); err != nil {
			return err
		}
		if endpoint.connectionCount.Load() >= limits.maxConnections {
			return newError(http.StatusServiceUnavailable, "overloaded", "the limit of %d WebSocket connections is reached", limits.maxConnections)
		}
		return upgrade(c)
	}
}

func (e *liveEndpoint) serveConnection(socket *websocket.Conn) {
	e.connectionCount.Add(1)
	defer e.connectionCount.Add(-1)

	ctx, cancel := context.WithCancel(context.Background())
	messages := make(chan []byte, 1)
	readerDone := make(chan struct{})
	go func() {
		defer close(readerDone)
		defer cancel()
		e.readMessages(ctx, socket, messages)
	}()
	// The library reuses socket after this function returns, so the reader must have ended by then.
	defer func() {
		cancel()
		_ = socket.NetConn().SetReadDeadline(time.Now())
		<-readerDone
	}()

	connection := liveConnection{liveEndpoint: e, socket: socket}
	// Every error means that the client is gone or too slow, and returning closes the connection.
	_ = connection.pushMessages(ctx, messages)
}

// readMessages keeps only the latest unhandled message in messages, since each replaces the one before it.
func (e *liveEndpoint) readMessages(ctx context.Context, socket *websocket.Conn, messages chan []byte) {
	extendDeadline := func(string) error {
		if err := socket.SetReadDeadline(time.Now().Add(e.limits.readTimeout)); err != nil {
			return err
		}
		return ctx.Err()
	}
	socket.SetReadLimit(e.limits.maxMessageBytes)
	socket.SetPongHandler(extendDeadline)
	for extendDeadline("") == nil {
		_, message, err := socket.ReadMessage()
		if err != nil {
			return
		}
		select {
		case <-messages:
		default:
		}
		messages <- message
	}
}
