package gtfs_test

import (
	"archive/zip"
	"bytes"
	"context"
	"fmt"
	"io"
	"maps"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bimmel/server/internal/geo"
	"bimmel/server/internal/gtfs"
	"bimmel/server/internal/timetable"
	"bimmel/server/internal/timetable/timetabletest"
)

func readZip(ctx context.Context, archive []byte) error {
	_, err := gtfs.Read(ctx, bytes.NewReader(archive), int64(len(archive)), saxony)
	return err
}

func TestMalformedRowNamesFileLineAndCause(t *testing.T) {
	testCases := []struct{ file, old, replacement, expected string }{
		{"stop_times.txt", "08:05:00,B", "8h05,B", `stop_times.txt line 3: departure_time "8h05" is not a time`},
		{"stop_times.txt", "22:00:00,Y", "22:61:00,Y", `stop_times.txt line 5: departure_time "22:61:00" is not a time`},
		{"stop_times.txt", "B,5", "B,five", `stop_times.txt line 3: stop_sequence "five" is not an integer`},
		{"stop_times.txt", "B,5", "B", `stop_times.txt line 3: row has 4 fields, but the header has 5`},
		{"stop_times.txt", ",", ";", `stop_times.txt line 1: the header "trip_id;arrival_time`},
		{"trips.txt", "\n", "\r", `trips.txt line 1: lines end with CR alone`},
		{"stops.txt", "51.00", "151.00", `stops.txt line 2: stop_lat "151.00" and stop_lon "13.7" are not a position`},
		{"stops.txt", "ö", "\xf6", `stops.txt line 2: stop_name "L\xf6btau" is not valid UTF-8`},
		{"stops.txt", "A,Löbtau", `A,"Löbtau`, `stops.txt line 2: stop_name "Löbtau,51.00,13.7\nB,`},
		{"routes.txt", "route_type", "kind", `routes.txt line 1: the header "route_id,agency_id,route_short_name,kind" lacks the columns ["route_type"]`},
		{"calendar.txt", "20270129", "2027-01-29", `calendar.txt line 2: end_date "2027-01-29" is not a date`},
		{"agency.txt", "Europe/Berlin", "Dresden", `agency.txt line 2: agency_timezone "Dresden" is not an IANA time zone`},
	}
	for _, testCase := range testCases {
		t.Run(testCase.file+" "+testCase.replacement, func(t *testing.T) {
			_, err := timetabletest.ReadFiles(t, editFiles(t, testCase.file, testCase.old, testCase.replacement), saxony)

			assert.ErrorContains(t, err, testCase.expected)
		})
	}
}

func TestMissingFileIsNamed(t *testing.T) {
	for name := range newFiles() {
		files := newFiles()
		delete(files, name)

		_, err := timetabletest.ReadFiles(t, files, saxony)

		assert.ErrorContains(t, err, name)
		assert.ErrorContains(t, err, "missing from the zip")
	}
}

func TestTruncatedZipIsRejected(t *testing.T) {
	archive := timetabletest.ZipFiles(t, newFiles())

	assert.ErrorContains(t, readZip(t.Context(), archive[:len(archive)/2]), "not a complete zip file")
}

func TestRegionWithoutTripsIsRejected(t *testing.T) {
	_, err := timetabletest.ReadFiles(t, newFiles(), gtfs.Options{Region: geo.Bounds{West: 1, South: 1, East: 2, North: 2}})

	assert.ErrorContains(t, err, "no usable trip calls inside the region")
}

func TestCancelledContextStopsImport(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	assert.ErrorIs(t, readZip(ctx, timetabletest.ZipFiles(t, newFiles())), context.Canceled)
}

func TestUncompressedSizeIsLimited(t *testing.T) {
	_, err := timetabletest.ReadFiles(t, newFiles(), gtfs.Options{Region: geo.World, MaxUncompressedBytes: 300})

	assert.ErrorContains(t, err, "expands to more than the limit of 300 bytes")
}

func TestFileLargerThanItsDeclaredSizeIsRejected(t *testing.T) {
	var archive bytes.Buffer
	writer := zip.NewWriter(&archive)
	for name, text := range newFiles() {
		file, err := writer.CreateRaw(&zip.FileHeader{Name: name, CompressedSize64: uint64(len(text)), UncompressedSize64: 10})
		require.NoError(t, err)
		_, err = io.WriteString(file, text)
		require.NoError(t, err)
	}
	require.NoError(t, writer.Close())

	assert.ErrorIs(t, readZip(t.Context(), archive.Bytes()), zip.ErrFormat)
}

func TestRowLengthIsLimited(t *testing.T) {
	for _, name := range []string{"stops.txt", "stop_times.txt"} {
		files := newFiles()
		files[name] += strings.Repeat("x", 4<<20)

		_, err := timetabletest.ReadFiles(t, files, saxony)

		assert.ErrorContains(t, err, "row is longer than the limit")
	}
}

func TestRetainedMemoryIsLimited(t *testing.T) {
	var rows strings.Builder
	for i := range 1000 {
		fmt.Fprintf(&rows, "trip%d,08:00:00,08:00:00,A,1\n", i)
	}
	files := newFiles()
	files["stop_times.txt"] += rows.String()

	_, err := timetabletest.ReadFiles(t, files, gtfs.Options{Region: geo.World, MaxRetainedBytes: 10_000})

	assert.ErrorContains(t, err, "more than the limit of 10000 bytes of memory")
}

// FuzzRead replaces one file of a feed that uses every table. Whatever imports must build a valid timetable.
func FuzzRead(f *testing.F) {
	seed := timetabletest.NewBuilder().
		AddStop(timetabletest.Stop{ID: "de:14612:1:1:1_G", Name: "Dresden, Markt", Parent: "P"}).
		AddTrip(timetabletest.Trip{ID: "t1", Calls: "de:14612:1:1:1_G 08:00, B, C 08:10/08:11", Shape: "s", Block: "b"}).
		AddTrip(timetabletest.Trip{ID: "t2", Route: "2", Calls: "C 08:12, D 24:30 no-pickup, A 25:00", Service: "extra", Block: "b"}).
		AddTrip(timetabletest.Trip{ID: "t3", Calls: "A 00:00/00:01, B 00:05"}).
		AddFrequency("t3", "00:00", "01:00", 900).
		AddService("extra", "20270111").
		AddShape("s", geo.Point{Lat: 51, Lon: 13.6}, geo.Point{Lat: 51, Lon: 13.7}).
		AddTransfer(timetabletest.Transfer{From: "P", To: "C", Type: 2, Seconds: 60, FromTrip: "t1", ToRoute: "2"}).
		Files()
	names := slices.Sorted(maps.Keys(seed))
	for index, name := range names {
		f.Add(uint8(index), seed[name])
	}

	f.Fuzz(func(t *testing.T, index uint8, text string) {
		files := maps.Clone(seed)
		files[names[int(index)%len(names)]] = text
		feed, err := timetabletest.ReadFiles(t, files, gtfs.Options{Region: geo.World})
		if err != nil {
			require.Contains(t, err.Error(), ".txt")
			return
		}
		built, err := timetable.Build(feed)
		if err != nil {
			require.Contains(t, err.Error(), ".txt")
			return
		}
		for trip := range built.Trips {
			var previous int32
			for _, times := range built.StopTimes(timetable.TripIndex(trip)) {
				require.True(t, previous <= times.Arrival && times.Arrival <= times.Departure)
				previous = times.Departure
			}
		}
	})
}
