package gtfs_test

import (
	"bytes"
	"log/slog"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bimmel/server/internal/geo"
	"bimmel/server/internal/gtfs"
	"bimmel/server/internal/timetable/timetabletest"
)

func TestTripThatEntersRegionIsKeptWhole(t *testing.T) {
	feed := readFeed(t, newFiles())

	var names []string
	for _, stopTime := range findTrip(t, feed, "train").StopTimes {
		names = append(names, feed.Stops[stopTime.Stop].Name)
	}
	assert.Equal(t, []string{"Hamburg", "Berlin", "Löbtau"}, names)
}

func TestTripOutsideRegionIsDroppedWithItsRoute(t *testing.T) {
	feed := readFeed(t, newFiles())

	assert.NotContains(t, describeTrips(feed), "remote")
	assert.Len(t, feed.Routes, 2)
}

func transformFiles(transform func(name, text string) (string, string)) map[string]string {
	files := map[string]string{}
	for name, text := range newFiles() {
		name, text = transform(name, text)
		files[name] = text
	}
	return files
}

func transformText(transform func(text string) string) map[string]string {
	return transformFiles(func(name, text string) (string, string) { return name, transform(text) })
}

func transformLines(transform func(line string) string) map[string]string {
	return transformText(func(text string) string {
		var result strings.Builder
		for line := range strings.Lines(text) {
			result.WriteString(transform(strings.TrimSuffix(line, "\n")) + "\n")
		}
		return result.String()
	})
}

func reverseColumns(line string) string {
	fields := strings.Split(line, ",")
	slices.Reverse(fields)
	return strings.Join(fields, ",")
}

func sortStopTimesBy(column int) map[string]string {
	files := newFiles()
	lines := slices.Collect(strings.Lines(files["stop_times.txt"]))
	slices.SortStableFunc(lines[1:], func(a, b string) int {
		return strings.Compare(strings.Split(b, ",")[column], strings.Split(a, ",")[column])
	})
	files["stop_times.txt"] = strings.Join(lines, "")
	return files
}

func TestVariantEqualsCleanFeed(t *testing.T) {
	variants := map[string]map[string]string{
		"byte order mark":          transformText(func(text string) string { return "\uFEFF" + text }),
		"CRLF":                     transformLines(func(line string) string { return line + "\r" }),
		"no final line break":      transformText(strings.TrimSpace),
		"empty rows":               transformText(func(text string) string { return text + "\n,,,\n,,\n,,,,\n" }),
		"unescaped quotes":         editFiles(t, "stops.txt", `""`, `"`),
		"reordered columns":        transformLines(reverseColumns),
		"extra column":             transformLines(func(line string) string { return line + ",extra" }),
		"spaces around fields":     editFiles(t, "stop_times.txt", ",", " , "),
		"upper-case header":        editFiles(t, "stops.txt", "stop_name", "STOP_NAME"),
		"decomposed umlaut":        editFiles(t, "stops.txt", "ö", "o\u0308"),
		"subdirectory":             transformFiles(func(name, text string) (string, string) { return "feed/2027/" + name, text }),
		"one-digit hours":          editFiles(t, "stop_times.txt", ",08:", ",8:"),
		"blank intermediate times": editFiles(t, "stop_times.txt", "08:05:00,08:05:00", ","),
		"only one time of a stop":  editFiles(t, "stop_times.txt", "08:05:00,08:05:00", "08:05:00,"),
		"repeated row":             editFiles(t, "stop_times.txt", "remote,09", "tram,08:05:00,08:05:00,B,5\nremote,09"),
		"stop times in reverse":    sortStopTimesBy(1),
		"stop times by stop":       sortStopTimesBy(3),
	}
	expected := describeTrips(readFeed(t, newFiles()))
	for name, files := range variants {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, expected, describeTrips(readFeed(t, files)))
		})
	}
}

func TestLongRunBeforeRegionIsKeptWhole(t *testing.T) {
	padding := "," + strings.Repeat("x", 600_000)
	files := newFiles()
	files["stop_times.txt"] = "trip_id,arrival_time,departure_time,stop_id,stop_sequence,note\n" +
		"train,20:00:00,20:00:00,Y,1" + padding + "\ntrain,21:00:00,21:00:00,X,2" + padding +
		"\ntrain,22:00:00,22:00:00,Y,3,\ntrain,23:00:00,23:00:00,A,4,\n"

	assert.Len(t, findTrip(t, readFeed(t, files), "train").StopTimes, 4)
}

func TestOnlyTypeOneForbidsPickupAndDropOff(t *testing.T) {
	files := newFiles()
	files["stop_times.txt"] = `trip_id,arrival_time,departure_time,stop_id,stop_sequence,pickup_type,drop_off_type
tram,08:00:00,08:00:00,A,1,2,3
tram,08:05:00,08:05:00,B,2,1,1
`
	stopTimes := findTrip(t, readFeed(t, files), "tram").StopTimes

	assert.False(t, stopTimes[0].NoPickup || stopTimes[0].NoDropOff)
	assert.True(t, stopTimes[1].NoPickup && stopTimes[1].NoDropOff)
}

func TestShapePointsAreOrderedBySequence(t *testing.T) {
	files := newFiles()
	files["trips.txt"] = "route_id,service_id,trip_id,shape_id\nr1,weekdays,tram,s\nr2,weekdays,train,missing\n"
	files["shapes.txt"] = "shape_id,shape_pt_lat,shape_pt_lon,shape_pt_sequence\ns,51.1,13.7,10\ns,51.0,13.7,2\n"
	feed := readFeed(t, files)

	assert.Equal(t, []geo.Point{{Lat: 51.0, Lon: 13.7}, {Lat: 51.1, Lon: 13.7}}, feed.Shapes[findTrip(t, feed, "tram").Shape])
	assert.EqualValues(t, gtfs.NoShape, findTrip(t, feed, "train").Shape)
}

func TestVersionFollowsContentAndRegion(t *testing.T) {
	version := readFeed(t, newFiles()).Version
	worldFeed, err := timetabletest.ReadFiles(t, newFiles(), gtfs.Options{Region: geo.World})
	require.NoError(t, err)

	assert.Equal(t, version, readFeed(t, newFiles()).Version)
	assert.NotEqual(t, version, readFeed(t, editFiles(t, "stops.txt", "Berlin", "Bernau")).Version)
	assert.NotEqual(t, version, worldFeed.Version)
}

func TestSmallFeedLogsOnlyStartAndEnd(t *testing.T) {
	var log bytes.Buffer
	options := gtfs.Options{Region: saxony.Region, Logger: slog.New(slog.NewTextHandler(&log, nil))}

	_, err := timetabletest.ReadFiles(t, newFiles(), options)

	require.NoError(t, err)
	assert.Regexp(t, `^.*"reading GTFS feed" bytes=\d+\n.*"read GTFS feed" trips=2 .*\n$`, log.String())
}
