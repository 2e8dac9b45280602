package httpapi

import (
	"bytes"
	"encoding/json"
	"io"
	"log/slog"
	"net"
	"net/http"
	"net/http/httptest"
	"sync"
	"testing"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gofiber/fiber/v2"
	"github.com/stretchr/testify/require"

	"bimmel/server/api"
	"bimmel/server/internal/feed"
)

var loadSpecification = sync.OnceValues(func() (*openapi3.T, error) {
	openapi3filter.RegisterBodyDecoder("text/html", openapi3filter.PlainBodyDecoder)
	return openapi3.NewLoader().LoadFromData(api.Specification)
})

// newTestServer returns a server with a fixed clock. snapshot may be nil.
func newTestServer(snapshot *feed.Snapshot, now time.Time) *Server {
	store := feed.NewStore()
	if snapshot != nil {
		store.Publish(snapshot)
	}
	return &Server{Store: store, Now: func() time.Time { return now }, Logger: slog.New(slog.DiscardHandler)}
}

// testClient calls an app in memory and validates every response against openapi.yaml.
type testClient struct {
	t   testing.TB
	app *fiber.App
	// header is sent with every request.
	header http.Header
}

type testResponse struct {
	t      testing.TB
	status int
	header http.Header
	body   []byte
}

func newTestClient(t testing.TB, server *Server) *testClient {
	t.Helper()
	return newTestClientWithOptions(t, server, AppOptions{})
}

func newTestClientWithOptions(t testing.TB, server *Server, options AppOptions) *testClient {
	t.Helper()
	app, err := NewApp(server, options)
	require.NoError(t, err)
	return &testClient{t: t, app: app, header: http.Header{}}
}

func (c *testClient) get(target string) testResponse {
	c.t.Helper()
	return c.sendRequest(httptest.NewRequest(http.MethodGet, target, nil))
}

// sendJSON sends body as JSON, or no body if it is nil.
func (c *testClient) sendJSON(method, target string, body any) testResponse {
	c.t.Helper()
	if body == nil {
		return c.sendRequest(httptest.NewRequest(method, target, nil))
	}
	encoded, err := json.Marshal(body)
	require.NoError(c.t, err)
	request := httptest.NewRequest(method, target, bytes.NewReader(encoded))
	request.Header.Set("Content-Type", "application/json")
	return c.sendRequest(request)
}

func (c *testClient) sendRequest(request *http.Request) testResponse {
	c.t.Helper()
	for name, values := range c.header {
		request.Header[name] = values
	}
	response, err := c.app.Test(request, -1)
	require.NoError(c.t, err)
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	require.NoError(c.t, err)
	result := testResponse{t: c.t, status: response.StatusCode, header: response.Header, body: body}
	result.validate(request)
	return result
}

// validate skips compressed responses, and requests for which the specification has no operation.
func (r testResponse) validate(request *http.Request) {
	r.t.Helper()
	specification, err := loadSpecification()
	require.NoError(r.t, err)
	path := specification.Paths.Find(request.URL.Path)
	if path == nil || path.GetOperation(request.Method) == nil || r.header.Get("Content-Encoding") != "" {
		return
	}
	route := &routers.Route{Spec: specification, PathItem: path, Method: request.Method, Operation: path.GetOperation(request.Method)}
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 r.status,
		Header:                 r.header,
	}
	require.NoError(r.t, openapi3filter.ValidateResponse(r.t.Context(), input.SetBodyBytes(r.body)))
}

// decodeBody requires the status 200.
func decodeBody[T any](response testResponse) T {
	response.t.Helper()
	require.Equal(response.t, http.StatusOK, response.status, string(response.body))
	var value T
	require.NoError(response.t, json.Unmarshal(response.body, &value))
	return value
}

// requireError checks the status and the code, and returns the message.
func (r testResponse) requireError(status int, code string) string {
	r.t.Helper()
	require.Equal(r.t, status, r.status, string(r.body))
	var body api.Error
	require.NoError(r.t, json.Unmarshal(r.body, &body))
	require.Equal(r.t, code, body.Code)
	return body.Message
}

// startListener serves on a free local port until the test ends, and returns host:port.
func startListener(t testing.TB, server *Server, options AppOptions) string {
	t.Helper()
	app, err := NewApp(server, options)
	require.NoError(t, err)
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	go func() { _ = app.Listener(listener) }()
	t.Cleanup(func() { _ = app.ShutdownWithTimeout(time.Second) })
	return listener.Addr().String()
}
