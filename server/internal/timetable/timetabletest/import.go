package timetabletest

import (
	"archive/zip"
	"bytes"
	"io"
	"maps"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"bimmel/server/internal/geo"
	"bimmel/server/internal/gtfs"
	"bimmel/server/internal/timetable"
)

// Zip returns the feed as a zip file.
func (b *Builder) Zip(t testing.TB) []byte {
	t.Helper()
	return ZipFiles(t, b.Files())
}

// Feed imports the feed without a region filter.
func (b *Builder) Feed(t testing.TB) *gtfs.Feed {
	t.Helper()
	feed, err := ReadFiles(t, b.Files(), gtfs.Options{Region: geo.World})
	require.NoError(t, err)
	return feed
}

// Build imports the feed and returns its timetable. It fails the test if the importer skips a row
// other than that of an unused service.
func (b *Builder) Build(t testing.TB) *timetable.Timetable {
	t.Helper()
	feed := b.Feed(t)
	maps.DeleteFunc(feed.SkippedRows, func(reason string, _ int) bool {
		return strings.HasSuffix(reason, "service_id is not in trips.txt")
	})
	require.Empty(t, feed.SkippedRows)
	built, err := timetable.Build(feed)
	require.NoError(t, err)
	return built
}

// ReadFiles imports the given files.
func ReadFiles(t testing.TB, files map[string]string, options gtfs.Options) (*gtfs.Feed, error) {
	t.Helper()
	archive := ZipFiles(t, files)
	return gtfs.Read(t.Context(), bytes.NewReader(archive), int64(len(archive)), options)
}

// ZipFiles returns a zip file with the given text for each name.
func ZipFiles(t testing.TB, files map[string]string) []byte {
	t.Helper()
	var buffer bytes.Buffer
	writer := zip.NewWriter(&buffer)
	for _, name := range slices.Sorted(maps.Keys(files)) {
		file, err := writer.Create(name)
		require.NoError(t, err)
		_, err = io.WriteString(file, files[name])
		require.NoError(t, err)
	}
	require.NoError(t, writer.Close())
	return buffer.Bytes()
}

// ParseTime parses "2027-01-11 08:00" or "2027-01-11 08:00:30" in Europe/Berlin.
func ParseTime(t testing.TB, text string) time.Time {
	t.Helper()
	location, err := time.LoadLocation("Europe/Berlin")
	require.NoError(t, err)
	parsed, err := time.ParseInLocation(time.DateTime, addSeconds(text), location)
	require.NoError(t, err)
	return parsed
}

// FindStop fails the test if id is unknown.
func FindStop(t testing.TB, built *timetable.Timetable, id string) timetable.StopIndex {
	t.Helper()
	stop, ok := built.FindStop(id)
	require.True(t, ok, "stop %q is unknown", id)
	return stop
}

// FindPlatform fails the test if id is unknown.
func FindPlatform(t testing.TB, built *timetable.Timetable, id string) timetable.PlatformIndex {
	t.Helper()
	platform, ok := built.FindPlatform(id)
	require.True(t, ok, "platform %q is unknown", id)
	return platform
}

// FindTrip fails the test if id is unknown.
func FindTrip(t testing.TB, built *timetable.Timetable, id string) timetable.TripIndex {
	t.Helper()
	trip, ok := built.FindTrip(id)
	require.True(t, ok, "trip %q is unknown", id)
	return trip
}
