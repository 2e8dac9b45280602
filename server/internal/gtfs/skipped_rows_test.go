package gtfs_test

import (
	"bytes"
	"log/slog"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bimmel/server/internal/gtfs"
	"bimmel/server/internal/timetable/timetabletest"
)

func TestInconsistentTripIsSkippedAndCounted(t *testing.T) {
	testCases := map[string]map[string]string{
		"stop_times.txt: trip_id is not in trips.txt":           editFiles(t, "trips.txt", "tram", "other"),
		"trips.txt: route_id is not in routes.txt":              editFiles(t, "trips.txt", "r1", "r9"),
		"trips.txt: service_id has no dates":                    editFiles(t, "trips.txt", "r1,weekdays", "r1,never"),
		"trips.txt: trip's times decrease":                      editFiles(t, "stop_times.txt", "08:05:00", "07:05:00"),
		"trips.txt: trip repeats a stop_sequence":               editFiles(t, "stop_times.txt", "B,5", "B,10"),
		"trips.txt: trip has no time at its first or last stop": editFiles(t, "stop_times.txt", "08:00:00", ""),
	}
	for reason, files := range testCases {
		t.Run(reason, func(t *testing.T) {
			feed := readFeed(t, files)

			assert.Equal(t, map[string]int{reason: 1}, feed.SkippedRows)
			assert.NotContains(t, describeTrips(feed), "tram")
		})
	}
}

func TestUnknownStopSkipsOnlyItsStopTime(t *testing.T) {
	feed := readFeed(t, editFiles(t, "stop_times.txt", ",B,", ",unknown,"))

	assert.Len(t, findTrip(t, feed, "tram").StopTimes, 2)
	assert.Len(t, feed.SkippedRows, 1)
}

func TestSkippedRowsAreLogged(t *testing.T) {
	var log bytes.Buffer
	options := gtfs.Options{Region: saxony.Region, Logger: slog.New(slog.NewTextHandler(&log, nil))}

	_, err := timetabletest.ReadFiles(t, editFiles(t, "trips.txt", "r1", "r9"), options)

	require.NoError(t, err)
	assert.Contains(t, log.String(), `reason="trips.txt: route_id is not in routes.txt" count=1`)
}

func TestStopAtZeroZeroHasNoPosition(t *testing.T) {
	feed := readFeed(t, editFiles(t, "stops.txt", "51.01,13.7", "0,0"))

	assert.Equal(t, map[string]int{"stop_times.txt: stop_id is not in stops.txt or has no position": 1}, feed.SkippedRows)
}

func TestCalendarRowOfUnknownServiceIsCounted(t *testing.T) {
	files := newFiles()
	files["calendar.txt"] += "unknown,1,1,1,1,1,0,0,20270104,20270129\n"
	files["calendar_dates.txt"] = "service_id,date,exception_type\nweekday,20270106,2\n"

	assert.Equal(t, map[string]int{
		"calendar.txt: service_id is not in trips.txt":       1,
		"calendar_dates.txt: service_id is not in trips.txt": 1,
	}, readFeed(t, files).SkippedRows)
}

func TestCalendarRowOutsideRegionIsNotCounted(t *testing.T) {
	files := editFiles(t, "trips.txt", "weekdays,remote", "elsewhere,remote")
	files["calendar.txt"] += "elsewhere,1,1,1,1,1,0,0,20270104,20270129\n"

	assert.Empty(t, readFeed(t, files).SkippedRows)
}

func readFeedWithTransfer(t *testing.T, row string) *gtfs.Feed {
	t.Helper()
	files := newFiles()
	files["transfers.txt"] = "from_stop_id,to_stop_id,from_trip_id,transfer_type,min_transfer_time\n" + row
	return readFeed(t, files)
}

func TestInconsistentTransferIsSkippedAndCounted(t *testing.T) {
	const unknownID = "transfers.txt: a stop, route or trip is unknown or outside the region"
	testCases := map[string]struct{ row, reason string }{
		"unknown stop":      {"A,unknown,,2,120", unknownID},
		"unknown trip":      {"A,A,unknown,2,120", unknownID},
		"no stop":           {"A,,,2,120", "transfers.txt: from_stop_id or to_stop_id is empty"},
		"1 km in 2 minutes": {"A,B,,2,120", "transfers.txt: min_transfer_time is too short for the distance"},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			feed := readFeedWithTransfer(t, testCase.row)

			assert.Empty(t, feed.Transfers)
			assert.Equal(t, map[string]int{testCase.reason: 1}, feed.SkippedRows)
		})
	}
}

func TestTransferOutsideRegionIsNotCounted(t *testing.T) {
	assert.Empty(t, readFeedWithTransfer(t, "X,X,remote,2,120").SkippedRows)
}

func TestEmptyOptionalFileIsCounted(t *testing.T) {
	files := newFiles()
	files["calendar_dates.txt"] = ""

	assert.Equal(t, map[string]int{"calendar_dates.txt: the file is empty": 1}, readFeed(t, files).SkippedRows)
}
