package faults_test

import (
	"io"
	"net"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/gofiber/fiber/v2"
	"github.com/stretchr/testify/require"

	"bimmel/server/dev/faults"
)

// startServer serves the control route at /faults, and the API target at /api. It returns the base URL.
func startServer(t *testing.T) string {
	injector := faults.NewInjector()
	app := fiber.New(fiber.Config{DisableStartupMessage: true})
	app.All("/faults", injector.ServeControl)
	app.Get("/api", injector.NewMiddleware(faults.TargetAPI), func(c *fiber.Ctx) error { return c.SendString("ok") })
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	go func() { _ = app.Listener(listener) }()
	t.Cleanup(func() { _ = listener.Close() })
	return "http://" + listener.Addr().String()
}

func sendRequest(t *testing.T, method, url, body string) (status int, responseBody string, err error) {
	request, err := http.NewRequestWithContext(t.Context(), method, url, strings.NewReader(body))
	require.NoError(t, err)
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return 0, "", err
	}
	defer response.Body.Close()
	content, err := io.ReadAll(response.Body)
	return response.StatusCode, string(content), err
}

func putFaults(t *testing.T, baseURL, body string) {
	status, _, err := sendRequest(t, http.MethodPut, baseURL+"/faults", body)
	require.NoError(t, err)
	require.Equal(t, http.StatusOK, status)
}

func getAPIStatus(t *testing.T, baseURL string) int {
	status, _, err := sendRequest(t, http.MethodGet, baseURL+"/api", "")
	require.NoError(t, err)
	return status
}

func TestRefuseAnswers503(t *testing.T) {
	baseURL := startServer(t)
	putFaults(t, baseURL, `{"api": {"mode": "refuse"}}`)

	require.Equal(t, http.StatusServiceUnavailable, getAPIStatus(t, baseURL))
}

func TestFailClosesTheConnection(t *testing.T) {
	baseURL := startServer(t)
	putFaults(t, baseURL, `{"api": {"mode": "fail"}}`)

	_, _, err := sendRequest(t, http.MethodGet, baseURL+"/api", "")

	require.ErrorIs(t, err, io.EOF)
}

func TestDelayAnswersNoEarlierThanTheDelay(t *testing.T) {
	baseURL := startServer(t)
	putFaults(t, baseURL, `{"api": {"mode": "delay", "delayMs": 100}}`)
	start := time.Now()

	require.Equal(t, http.StatusOK, getAPIStatus(t, baseURL))
	require.GreaterOrEqual(t, time.Since(start), 100*time.Millisecond)
}

func TestFaultAffectsOnlyItsTarget(t *testing.T) {
	baseURL := startServer(t)
	putFaults(t, baseURL, `{"lifts": {"mode": "refuse"}}`)

	require.Equal(t, http.StatusOK, getAPIStatus(t, baseURL))
}

func TestEmptySetClearsFaults(t *testing.T) {
	baseURL := startServer(t)
	putFaults(t, baseURL, `{"api": {"mode": "refuse"}}`)
	putFaults(t, baseURL, `{}`)

	require.Equal(t, http.StatusOK, getAPIStatus(t, baseURL))
}

func TestInvalidSetIsRejectedWithItsCause(t *testing.T) {
	baseURL := startServer(t)
	for body, expectedCause := range map[string]string{
		`{"trams": {"mode": "fail"}}`: "trams",
		`{"api": {"mode": "crash"}}`:  "crash",
		`{"api": {"mode": "delay"}}`:  "delayMs 0",
		`{"api": {"seconds": 1}}`:     "seconds",
	} {
		status, responseBody, err := sendRequest(t, http.MethodPut, baseURL+"/faults", body)

		require.NoError(t, err)
		require.Equal(t, http.StatusBadRequest, status, body)
		require.Contains(t, responseBody, expectedCause)
	}
}
