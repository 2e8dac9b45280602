package main

import (
	"bytes"
	"context"
	"encoding/json"
	"io"
	"net"
	"net/http"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bimmel/server/api"
	"bimmel/server/internal/database/databasetest"
	"bimmel/server/internal/timetable/timetabletest"
)

// createEnvironment returns valid variables for a feed with the stops A and B, and a database that is down.
func createEnvironment(t *testing.T) map[string]string {
	t.Helper()
	builder := timetabletest.NewBuilder()
	builder.AddTrip(timetabletest.Trip{ID: "t1", Route: "11", Calls: "A 08:00, B 08:10"})
	feedPath := filepath.Join(t.TempDir(), "gtfs.zip")
	require.NoError(t, os.WriteFile(feedPath, builder.Zip(t), 0o600))
	return map[string]string{
		"GTFS_URL":       feedPath,
		"DATA_DIRECTORY": t.TempDir(),
		"LISTEN_ADDRESS": findFreeAddress(t),
		"DATABASE_URL":   "postgres://" + findFreeAddress(t) + "/bimmel",
		"JWT_SECRET":     "0123456789abcdef0123456789abcdef",
	}
}

func findFreeAddress(t *testing.T) string {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	defer listener.Close()
	return listener.Addr().String()
}

func runWithEnvironment(ctx context.Context, environment map[string]string, stdout io.Writer, arguments ...string) error {
	return runCommand(ctx, arguments, func(name string) string { return environment[name] }, stdout)
}

func TestServeAnswersWithoutADatabaseUntilItIsStopped(t *testing.T) {
	environment := createEnvironment(t)
	ctx, cancel := context.WithCancel(t.Context())
	defer cancel()
	result := make(chan error, 1)
	go func() { result <- runWithEnvironment(ctx, environment, io.Discard, "serve") }()

	require.Eventually(t, func() bool {
		response, err := http.Get("http://" + environment["LISTEN_ADDRESS"] + "/departures?stopId=A")
		if err != nil {
			return false
		}
		defer response.Body.Close()
		return response.StatusCode == http.StatusOK
	}, 30*time.Second, 20*time.Millisecond)
	cancel()

	assert.NoError(t, <-result)
}

func TestServeNamesAMissingVariable(t *testing.T) {
	environment := createEnvironment(t)
	delete(environment, "JWT_SECRET")

	assert.ErrorContains(t, runWithEnvironment(t.Context(), environment, io.Discard, "serve"), "JWT_SECRET")
}

func TestMigrateCanBeRepeated(t *testing.T) {
	environment := map[string]string{"DATABASE_URL": databasetest.CreateSchema(t)}
	require.NoError(t, runWithEnvironment(t.Context(), environment, io.Discard, "migrate"))

	assert.NoError(t, runWithEnvironment(t.Context(), environment, io.Discard, "migrate"))
}

func TestExportStopsWritesTheStopIndex(t *testing.T) {
	var stdout bytes.Buffer
	require.NoError(t, runWithEnvironment(t.Context(), createEnvironment(t), &stdout, "export-stops"))

	var index api.StopIndex
	require.NoError(t, json.Unmarshal(stdout.Bytes(), &index))
	assert.Len(t, index.Stops, 2)
}

func TestExportStopsKeepsTheFileWhenTheImportFails(t *testing.T) {
	environment := createEnvironment(t)
	require.NoError(t, os.WriteFile(environment["GTFS_URL"], []byte("not a zip"), 0o600))
	outputPath := filepath.Join(t.TempDir(), "stop-index.json")
	require.NoError(t, os.WriteFile(outputPath, []byte("previous"), 0o600))

	require.Error(t, runWithEnvironment(t.Context(), environment, io.Discard, "export-stops", outputPath))

	content, err := os.ReadFile(outputPath)
	require.NoError(t, err)
	assert.Equal(t, "previous", string(content))
}

func TestUnknownCommandShowsTheUsage(t *testing.T) {
	assert.ErrorContains(t, runWithEnvironment(t.Context(), nil, io.Discard, "start"), "usage: bimmel-server")
}
