package httpapi

import (
	"bufio"
	"bytes"
	"compress/gzip"
	"errors"
	"io"
	"log/slog"
	"net"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/gofiber/fiber/v2"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// sendRawRequest writes text to a new connection and returns the response.
func sendRawRequest(t *testing.T, options AppOptions, text string) testResponse {
	t.Helper()
	connection, err := net.Dial("tcp", startListener(t, newPostplatzServer(t), options))
	require.NoError(t, err)
	defer connection.Close()
	require.NoError(t, connection.SetDeadline(time.Now().Add(time.Minute)))
	_, err = io.WriteString(connection, text)
	require.NoError(t, err)
	response, err := http.ReadResponse(bufio.NewReader(connection), nil)
	require.NoError(t, err)
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	return testResponse{t: t, status: response.StatusCode, header: response.Header, body: body}
}

const batchRequestStart = "POST /departures/batch HTTP/1.1\r\nHost: test\r\nContent-Type: application/json\r\n"

func TestOversizedBodyIsRefusedBeforeItIsRead(t *testing.T) {
	response := sendRawRequest(t, AppOptions{}, batchRequestStart+"Content-Length: 1000000000\r\n\r\n")

	response.requireError(http.StatusRequestEntityTooLarge, "body_too_large")
}

func TestOversizedChunkIsRefusedBeforeItIsRead(t *testing.T) {
	response := sendRawRequest(t, AppOptions{}, batchRequestStart+"Transfer-Encoding: chunked\r\n\r\nfffffff\r\n")

	response.requireError(http.StatusRequestEntityTooLarge, "body_too_large")
}

func TestOversizedURLIsRefused(t *testing.T) {
	response := sendRawRequest(t, AppOptions{}, "GET /stops?"+strings.Repeat("x", maxHeaderBytes-len("GET /stops?")))

	response.requireError(http.StatusRequestHeaderFieldsTooLarge, "header_too_large")
}

func TestSlowClientTimesOut(t *testing.T) {
	response := sendRawRequest(t, AppOptions{ReadTimeout: 200 * time.Millisecond}, batchRequestStart+"Content-Length: 100\r\n\r\n{")

	response.requireError(http.StatusRequestTimeout, "request_timeout")
}

func TestMalformedRequestIsNotEchoed(t *testing.T) {
	response := sendRawRequest(t, AppOptions{}, "GET /stops?token=secret HTTP/1.1\r\nHost: test\r\nContent-Length: x\r\n\r\n")

	assert.NotContains(t, response.requireError(http.StatusBadRequest, "invalid_parameter"), "secret")
}

func TestBodyMustBeUncompressedJSON(t *testing.T) {
	for name, value := range map[string]string{"Content-Encoding": "gzip", "Content-Type": "application/x-www-form-urlencoded"} {
		client := newTestClient(t, newPostplatzServer(t))
		client.header.Set(name, value)

		response := client.sendJSON(http.MethodPost, "/departures/batch", map[string]any{"stops": []string{}})

		assert.Contains(t, response.requireError(http.StatusUnsupportedMediaType, "unsupported_media_type"), name)
	}
}

func TestMalformedJSONIsBadRequest(t *testing.T) {
	request := httptest.NewRequest(http.MethodPost, "/departures/batch", strings.NewReader(`{"stops": [`))
	request.Header.Set("Content-Type", "application/json")

	newTestClient(t, newPostplatzServer(t)).sendRequest(request).requireError(http.StatusBadRequest, "invalid_parameter")
}

func TestMissingBodyIsNamed(t *testing.T) {
	response := newTestClient(t, newPostplatzServer(t)).sendJSON(http.MethodPost, "/departures/batch", nil)

	assert.Equal(t, "a POST request needs a JSON body", response.requireError(http.StatusBadRequest, "invalid_parameter"))
}

func TestUnknownPathGetsJSONError(t *testing.T) {
	newTestClient(t, newPostplatzServer(t)).get("/unknown").requireError(http.StatusNotFound, "not_found")
}

func TestResponseIsCompressedOnce(t *testing.T) {
	for _, target := range []string{postplatzBoard, "/stops"} {
		client := newTestClient(t, newPostplatzServer(t))
		expected := client.get(target).body
		client.header.Set("Accept-Encoding", "gzip")

		reader, err := gzip.NewReader(bytes.NewReader(client.get(target).body))
		require.NoError(t, err)
		actual, err := io.ReadAll(reader)

		require.NoError(t, err)
		assert.Equal(t, expected, actual)
	}
}

func TestInternalFailureIsLoggedAndHidden(t *testing.T) {
	testCases := map[string]fiber.Handler{
		"error": func(*fiber.Ctx) error { return errors.New("internal detail") },
		"panic": func(*fiber.Ctx) error { panic("internal detail") },
	}
	for name, handler := range testCases {
		t.Run(name, func(t *testing.T) {
			var log bytes.Buffer
			server := newPostplatzServer(t)
			server.Logger = slog.New(slog.NewTextHandler(&log, nil))

			response := newTestClientWithOptions(t, server, AppOptions{Middleware: []fiber.Handler{handler}}).get("/stops")

			assert.NotContains(t, response.requireError(http.StatusInternalServerError, "internal_error"), "detail")
			assert.Contains(t, log.String(), "internal detail")
		})
	}
}

func TestLogOmitsQueryString(t *testing.T) {
	var log bytes.Buffer
	server := newPostplatzServer(t)
	server.Logger = slog.New(slog.NewTextHandler(&log, &slog.HandlerOptions{Level: slog.LevelDebug}))

	newTestClient(t, server).get("/departures?stopId=private")

	assert.Contains(t, log.String(), "route=/departures status=404")
	assert.NotContains(t, log.String(), "private")
}

func TestRateLimitRefusesWithRetryAfter(t *testing.T) {
	client := newTestClientWithOptions(t, newPostplatzServer(t), AppOptions{RateLimitPerMinute: 1})
	require.Equal(t, http.StatusOK, client.get("/stops").status)

	response := client.get("/stops")

	response.requireError(http.StatusTooManyRequests, "rate_limited")
	assert.NotEmpty(t, response.header.Get("Retry-After"))
}

func TestRateLimitExemptsHealth(t *testing.T) {
	client := newTestClientWithOptions(t, newPostplatzServer(t), AppOptions{RateLimitPerMinute: 1})
	client.get("/stops")

	assert.Equal(t, http.StatusOK, client.get("/readyz").status)
}

func TestRateLimitIdentifiesClient(t *testing.T) {
	// In-memory requests come from 0.0.0.0.
	proxies := []string{"0.0.0.0", "10.0.0.0/8"}
	testCases := map[string]struct {
		proxies       []string
		first, second string
		isSameClient  bool
	}{
		"header of untrusted peer": {nil, "192.0.2.1", "192.0.2.2", true},
		"header of trusted proxy":  {proxies, "192.0.2.1", "192.0.2.2", false},
		"chain of trusted proxies": {proxies, "192.0.2.1, 10.0.0.1", "192.0.2.2, 10.0.0.1", false},
		"entry set by the client":  {proxies, "192.0.2.1, 192.0.2.9", "192.0.2.2, 192.0.2.9", true},
		"one IPv6 subscriber":      {proxies, "2001:db8::1", "2001:db8::2", true},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			client := newTestClientWithOptions(t, newPostplatzServer(t), AppOptions{RateLimitPerMinute: 1, TrustedProxies: testCase.proxies})
			client.header.Set("X-Forwarded-For", testCase.first)
			client.get("/stops")
			client.header.Set("X-Forwarded-For", testCase.second)

			assert.Equal(t, testCase.isSameClient, client.get("/stops").status == http.StatusTooManyRequests)
		})
	}
}

func TestInvalidTrustedProxyIsRejected(t *testing.T) {
	_, err := NewApp(newPostplatzServer(t), AppOptions{TrustedProxies: []string{"proxy"}})

	assert.ErrorContains(t, err, `"proxy"`)
}
