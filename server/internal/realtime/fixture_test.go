package realtime_test

import (
	"bytes"
	"fmt"
	"testing"
	"time"

	gtfsrt "github.com/MobilityData/gtfs-realtime-bindings/golang/gtfs"
	"github.com/stretchr/testify/require"

	"bimmel/server/internal/gtfs"
	"bimmel/server/internal/realtime"
	"bimmel/server/internal/realtime/realtimetest"
	"bimmel/server/internal/timetable"
	"bimmel/server/internal/timetable/timetabletest"
)

type (
	trip = realtimetest.Trip
	stop = realtimetest.Stop
)

var (
	today = gtfs.NewDate(2027, time.January, 13)
	now   = time.Date(2027, time.January, 13, 7, 0, 0, 0, time.UTC) // 08:00 in Berlin
)

func parseClock(t *testing.T, clock string) time.Time {
	return timetabletest.ParseTime(t, "2027-01-13 "+clock)
}

// newBuilder returns a feed with trip t1 of route 11, which calls at A to E every ten minutes from 08:00.
func newBuilder() *timetabletest.Builder {
	return timetabletest.NewBuilder().AddTrip(timetabletest.Trip{ID: "t1", Route: "11", Calls: "A 08:00, B 08:10, C 08:20, D 08:30, E 08:40"})
}

func applyUpdates(t *testing.T, tt *timetable.Timetable, updates ...*gtfsrt.TripUpdate) (*realtime.Overlay, realtime.Report) {
	t.Helper()
	var entities []*gtfsrt.FeedEntity
	for _, update := range updates {
		entities = append(entities, &gtfsrt.FeedEntity{TripUpdate: update})
	}
	message, err := realtime.ReadMessage(bytes.NewReader(realtimetest.EncodeEntities(t, now, entities...)), tt)
	require.NoError(t, err)
	return realtime.BuildOverlay(tt, message)
}

func findRun(t *testing.T, tt *timetable.Timetable, overlay *realtime.Overlay, tripID string) realtime.Run {
	t.Helper()
	run, ok := overlay.FindRun(tt, tripID, today)
	require.True(t, ok, "trip %q does not run today", tripID)
	return run
}

// formatStops returns for each stop "?" without data, "skipped", "60", or "60/0" where arrival and departure differ.
func formatStops(run realtime.Run) []string {
	var stops []string
	for position := range run.Platforms {
		switch update := run.StopAt(position); {
		case update.IsSkipped:
			stops = append(stops, "skipped")
		case !update.IsPredicted:
			stops = append(stops, "?")
		case update.ArrivalDelay == update.DepartureDelay:
			stops = append(stops, fmt.Sprint(update.ArrivalDelay))
		default:
			stops = append(stops, fmt.Sprintf("%d/%d", update.ArrivalDelay, update.DepartureDelay))
		}
	}
	return stops
}

func requireIncreasingTimes(t *testing.T, run realtime.Run) {
	t.Helper()
	previous := int32(-1 << 30)
	for position, planned := range run.StopTimes {
		update := run.StopAt(position)
		arrival, departure := planned.Arrival+update.ArrivalDelay, planned.Departure+update.DepartureDelay
		require.LessOrEqual(t, previous, arrival, "arrival at position %d", position)
		require.LessOrEqual(t, arrival, departure, "departure at position %d", position)
		previous = departure
	}
}
