package httpapi

import (
	"net"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/fasthttp/websocket"
	"github.com/gofiber/fiber/v2"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bimmel/server/api"
	"bimmel/server/internal/disruption"
	"bimmel/server/internal/timetable"
)

const (
	vehicleSubscription    = `{"areaId":"dresden","vehicles":{"bounds":{"west":11,"south":50,"east":16,"north":53}}}`
	disruptionSubscription = `{"areaId":"dresden","disruptions":true}`
	liveTestTimeout        = 30 * time.Second
)

// startLiveServer returns the WebSocket's URL on a loopback port.
func startLiveServer(t *testing.T, server *Server, limits liveLimits) string {
	t.Helper()
	app := fiber.New(fiber.Config{DisableStartupMessage: true, ErrorHandler: server.writeError})
	app.Get("/live", newLiveHandler(server, limits))
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	go func() { _ = app.Listener(listener) }()
	t.Cleanup(func() { _ = app.Shutdown() })
	return "ws://" + listener.Addr().String() + "/live"
}

// dialLive returns a nil socket if the server refuses the upgrade.
func dialLive(t *testing.T, url string) (*websocket.Conn, int) {
	t.Helper()
	socket, response, err := websocket.DefaultDialer.Dial(url, nil)
	require.NotNil(t, response, err)
	defer response.Body.Close()
	if socket != nil {
		t.Cleanup(func() { _ = socket.Close() })
		require.NoError(t, socket.SetReadDeadline(time.Now().Add(liveTestTimeout)))
	}
	return socket, response.StatusCode
}

func subscribeLive(t *testing.T, url, subscription string) *websocket.Conn {
	t.Helper()
	socket, _ := dialLive(t, url)
	require.NoError(t, socket.WriteMessage(websocket.TextMessage, []byte(subscription)))
	return socket
}

func readLiveMessage(t *testing.T, socket *websocket.Conn) api.LiveMessage {
	t.Helper()
	var message api.LiveMessage
	require.NoError(t, socket.ReadJSON(&message))
	return message
}

func publishDisruption(server *Server, body string) {
	snapshot := *server.Store.Load()
	snapshot.Disruptions = []disruption.Disruption{{
		ID: "1", Title: "Diversion", Body: body, Severity: disruption.SeverityWarning,
		Areas: timetable.NewAreaSet(timetable.AreaDresden), Periods: []disruption.Period{{Start: server.Now()}},
	}}
	server.Store.Publish(&snapshot)
}

// waitUntilAccepted needs a limit of one connection: it returns once the server has dropped the previous client.
func waitUntilAccepted(t *testing.T, url string, beforeAttempt func()) {
	t.Helper()
	for deadline := time.Now().Add(liveTestTimeout); time.Now().Before(deadline); time.Sleep(10 * time.Millisecond) {
		beforeAttempt()
		if socket, _ := dialLive(t, url); socket != nil {
			return
		}
	}
	t.Fatal("the server still holds the previous connection")
}

func TestLiveRepeatsVehicles(t *testing.T) {
	limits := defaultLiveLimits
	limits.pushInterval = 10 * time.Millisecond
	socket := subscribeLive(t, startLiveServer(t, newMapServer(t), limits), vehicleSubscription)

	for range 2 {
		assert.Equal(t, "first", readLiveMessage(t, socket).Vehicles.Tracks[0].TripID)
	}
}

func TestLivePushesDisruptionsOnlyWhenTheyChange(t *testing.T) {
	server, limits := newMapServer(t), defaultLiveLimits
	limits.pushInterval, limits.subscriptionInterval = time.Millisecond, 0
	socket := subscribeLive(t, startLiveServer(t, server, limits), disruptionSubscription)
	require.Empty(t, readLiveMessage(t, socket).Disruptions.Disruptions)

	// The first ping proves that the server has had a turn to repeat the unchanged list.
	socket.SetPingHandler(func(string) error {
		socket.SetPingHandler(func(string) error { publishDisruption(server, "Via Albertplatz"); return nil })
		return nil
	})

	assert.Len(t, readLiveMessage(t, socket).Disruptions.Disruptions, 1)
}

func TestLiveNamesTheInvalidProperty(t *testing.T) {
	socket := subscribeLive(t, startLiveServer(t, newMapServer(t), defaultLiveLimits), `{"areaId":"berlin"}`)

	assert.Contains(t, readLiveMessage(t, socket).Error.Message, `areaId "berlin"`)
}

func TestLiveClosesOnAnOversizedMessage(t *testing.T) {
	socket := subscribeLive(t, startLiveServer(t, newMapServer(t), defaultLiveLimits), strings.Repeat(" ", 1025))

	_, _, err := socket.ReadMessage()

	assert.True(t, websocket.IsCloseError(err, websocket.CloseMessageTooBig), err)
}

func TestLiveRefusesConnectionsBeyondTheLimit(t *testing.T) {
	limits := defaultLiveLimits
	limits.maxConnections = 1
	url := startLiveServer(t, newMapServer(t), limits)
	readLiveMessage(t, subscribeLive(t, url, vehicleSubscription))

	_, status := dialLive(t, url)

	assert.Equal(t, http.StatusServiceUnavailable, status)
}

func TestLiveDropsAClientThatAnswersNoPing(t *testing.T) {
	limits := defaultLiveLimits
	limits.maxConnections, limits.readTimeout = 1, time.Second
	url := startLiveServer(t, newMapServer(t), limits)
	readLiveMessage(t, subscribeLive(t, url, vehicleSubscription))

	waitUntilAccepted(t, url, func() {})
}

func TestLiveDropsAClientThatDoesNotRead(t *testing.T) {
	server, limits := newMapServer(t), defaultLiveLimits
	limits.maxConnections, limits.writeTimeout = 1, 200*time.Millisecond
	url := startLiveServer(t, server, limits)
	readLiveMessage(t, subscribeLive(t, url, disruptionSubscription))

	bodyBytes := 1 << 20
	waitUntilAccepted(t, url, func() {
		bodyBytes++
		publishDisruption(server, strings.Repeat("x", bodyBytes))
	})
}
