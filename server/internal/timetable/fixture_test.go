package timetable_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/require"

	"bimmel/server/internal/geo"
	"bimmel/server/internal/gtfs"
	"bimmel/server/internal/timetable"
	"bimmel/server/internal/timetable/timetabletest"
)

type (
	stop     = timetabletest.Stop
	route    = timetabletest.Route
	trip     = timetabletest.Trip
	transfer = timetabletest.Transfer
)

// newStopBuilder returns a feed in which each stop has a trip of its own.
func newStopBuilder(stops ...stop) *timetabletest.Builder {
	builder := timetabletest.NewBuilder().AddStop(stop{ID: "terminus", Lat: 51.2, Lon: 13.9})
	for i, stop := range stops {
		builder.AddStop(stop).AddTrip(trip{ID: "from-" + stop.ID, Calls: fmt.Sprintf("%s 08:%02d, terminus 09:00", stop.ID, i)})
	}
	return builder
}

func findStop(t *testing.T, tt *timetable.Timetable, id string) *timetable.Stop {
	t.Helper()
	return &tt.Stops[timetabletest.FindStop(t, tt, id)]
}

func findLine(t *testing.T, tt *timetable.Timetable, tripID string) *timetable.Line {
	t.Helper()
	return &tt.Lines[tt.PatternOf(timetabletest.FindTrip(t, tt, tripID)).Line]
}

func buildFiles(t *testing.T, files map[string]string) *timetable.Timetable {
	t.Helper()
	feed, err := timetabletest.ReadFiles(t, files, gtfs.Options{Region: geo.World})
	require.NoError(t, err)
	tt, err := timetable.Build(feed)
	require.NoError(t, err)
	return tt
}
