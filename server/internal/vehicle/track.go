package vehicle

import (
	"bimmel/server/internal/geo"
	"bimmel/server/internal/realtime"
	"bimmel/server/internal/timetable"
)

// Track is what a device needs to interpolate one vehicle over consecutive stops of its trip.
type Track struct {
	TripID   string
	Date     timetable.Date
	Line     timetable.LineIndex
	Headsign string
	// Polyline is encoded. StopPointIndexes is parallel to Calls and indexes its points.
	Polyline         string
	StopPointIndexes []int
	Calls            []Call

	bounds geo.Bounds
}

// Call is one stop of a Track. The planned times are in Unix seconds.
type Call struct {
	PlannedArrival, PlannedDeparture int64
	Update                           realtime.StopUpdate
}

// buildTrack returns the part of run that covers window, or false if it does not move within window.
func buildTrack(tt *timetable.Timetable, paths *pathCache, run realtime.Run, window timeWindow) (*Track, bool) {
	first, last, ok := findPositions(tt, run, window)
	if !ok {
		return nil, false
	}
	dayStart := tt.DayStart(run.Date)
	calls := make([]Call, 0, last-first+1)
	for position := first; position <= last; position++ {
		calls = append(calls, Call{
			PlannedArrival:   dayStart + int64(run.StopTimes[position].Arrival),
			PlannedDeparture: dayStart + int64(run.StopTimes[position].Departure),
			Update:           run.StopAt(position),
		})
	}
	path := paths.getPath(tt, run).Slice(first, last)
	return &Track{
		TripID:           run.ID,
		Date:             run.Date,
		Line:             run.Line,
		Headsign:         run.Headsign,
		Polyline:         path.EncodePolyline(),
		StopPointIndexes: path.StopPointIndexes,
		Calls:            calls,
		bounds:           path.computeBounds(),
	}, true
}
