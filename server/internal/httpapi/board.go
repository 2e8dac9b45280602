package httpapi

import (
	"slices"
	"strconv"
	"time"

	"bimmel/server/api"
	"bimmel/server/internal/departure"
	"bimmel/server/internal/feed"
	"bimmel/server/internal/realtime"
	"bimmel/server/internal/timetable"
)

func encodeBoard(snapshot *feed.Snapshot, now time.Time, query departure.Query) api.Board {
	overlay := snapshot.RealtimeAt(now)
	return api.Board{
		Stop:       encodeStop(snapshot, query.Stop),
		Lines:      encodeStopLines(snapshot.Timetable, overlay, query.Stop),
		Lifts:      encodeLifts(snapshot, query.Stop, now),
		Departures: encodeDepartures(snapshot, overlay, query),
	}
}

// encodeStopLines includes the lines that call at stop only with an added trip.
func encodeStopLines(tt *timetable.Timetable, overlay *realtime.Overlay, stop timetable.StopIndex) []api.Line {
	lines := slices.Clip(tt.Stops[stop].Lines)
	for _, call := range overlay.AddedCalls(stop) {
		if at, exists := slices.BinarySearch(lines, call.Trip.Line); !exists {
			lines = slices.Insert(lines, at, call.Trip.Line)
		}
	}
	encoded := make([]api.Line, len(lines))
	for i, line := range lines {
		encoded[i] = encodeLine(&tt.Lines[line])
	}
	return encoded
}

func encodeDepartures(snapshot *feed.Snapshot, overlay *realtime.Overlay, query departure.Query) []api.Departure {
	tt := snapshot.Timetable
	rows := departure.List(tt, overlay, query)
	departures := make([]api.Departure, len(rows))
	for i := range rows {
		row := &rows[i]
		run := row.GetRun(tt, overlay)
		update, plannedPlatform := run.StopAt(row.Position), run.Platforms[row.Position]
		platform := update.PlatformOr(plannedPlatform)
		departures[i] = api.Departure{
			TripID:          run.ID,
			TripName:        encodeTripName(tt, &run),
			ServiceDate:     run.Date.String(),
			StopID:          tt.Stops[query.Stop].ID,
			StopSequence:    int(run.Sequences[row.Position]),
			LineID:          tt.Lines[row.Line].ID,
			Headsign:        encodeHeadsign(tt, &run, row.Position),
			Direction:       strconv.Itoa(int(run.Direction)),
			PlannedTime:     time.Unix(row.Planned, 0).In(tt.Location),
			DelaySec:        encodeDelay(update, int32(row.Expected-row.Planned)),
			Cancelled:       update.IsSkipped,
			Platform:        encodePlatform(tt, platform),
			PlannedPlatform: encodePlatform(tt, plannedPlatform),
			StepFree:        api.StepFree(snapshot.Accessibility.PlatformStepFree(platform)),
		}
		if query.IsArrivals {
			departures[i].Origin = new(omitLocalTown(tt, &run, row.Position, tt.StopOf(run.Platforms[0]).FullName))
		}
	}
	return departures
}
