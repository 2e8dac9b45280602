package httpapi

import (
	"math"
	"slices"
	"strings"
	"time"

	"bimmel/server/api"
	"bimmel/server/internal/feed"
	"bimmel/server/internal/realtime"
	"bimmel/server/internal/timetable"
)

// railImportanceFactor ranks a station above a tram stop with the same number of calls.
const railImportanceFactor = 3

func encodeLine(line *timetable.Line) api.Line {
	return api.Line{ID: line.ID, ShortName: line.ShortName, Mode: api.Mode(line.Mode), Color: line.Color}
}

func encodeStop(snapshot *feed.Snapshot, index timetable.StopIndex) api.Stop {
	stop := &snapshot.Timetable.Stops[index]
	encoded := api.Stop{
		ID:            stop.ID,
		Name:          stop.Name,
		Town:          stop.Town,
		Lat:           roundCoordinate(stop.Position.Lat),
		Lon:           roundCoordinate(stop.Position.Lon),
		AreaIds:       []api.AreaID{},
		Importance:    int(stop.DailyCallCount),
		IsRailStation: stop.IsRailStation,
		StepFree:      api.StepFree(snapshot.Accessibility.StopStepFree(index)),
	}
	if stop.IsRailStation {
		encoded.Importance *= railImportanceFactor
	}
	for _, area := range stop.Areas.List() {
		encoded.AreaIds = append(encoded.AreaIds, api.AreaID(area))
	}
	for _, line := range stop.Lines {
		if mode := api.Mode(snapshot.Timetable.Lines[line].Mode); !slices.Contains(encoded.Modes, mode) {
			encoded.Modes = append(encoded.Modes, mode)
		}
	}
	return encoded
}

func encodeTripStop(snapshot *feed.Snapshot, run *realtime.Run, position int) api.TripStop {
	tt, update := snapshot.Timetable, run.StopAt(position)
	platform := update.PlatformOr(run.Platforms[position])
	stop := tt.StopOf(platform)
	return api.TripStop{
		StopID:            stop.ID,
		StopSequence:      int(run.Sequences[position]),
		Name:              stop.Name,
		Town:              stop.Town,
		Lat:               roundCoordinate(tt.Platforms[platform].Position.Lat),
		Lon:               roundCoordinate(tt.Platforms[platform].Position.Lon),
		PlannedArrival:    tt.TimeAt(run.Date, run.StopTimes[position].Arrival),
		PlannedDeparture:  tt.TimeAt(run.Date, run.StopTimes[position].Departure),
		ArrivalDelaySec:   encodeDelay(update, update.ArrivalDelay),
		DepartureDelaySec: encodeDelay(update, update.DepartureDelay),
		Platform:          encodePlatform(tt, platform),
		PlannedPlatform:   encodePlatform(tt, run.Platforms[position]),
		Skipped:           update.IsSkipped,
		StepFree:          api.StepFree(snapshot.Accessibility.PlatformStepFree(platform)),
	}
}

// encodeDelay returns nil without a prediction. seconds is one of the two delays of update.
func encodeDelay(update realtime.StopUpdate, seconds int32) *int {
	if !update.IsPredicted {
		return nil
	}
	return new(int(seconds))
}

// encodePlatform returns nil for a platform without a label.
func encodePlatform(tt *timetable.Timetable, platform timetable.PlatformIndex) *string {
	if tt.Platforms[platform].Code == "" {
		return nil
	}
	return &tt.Platforms[platform].Code
}

// encodeTripName returns a name such as "ICE 1558" for a long-distance train with a number, and otherwise nil.
func encodeTripName(tt *timetable.Timetable, run *realtime.Run) *string {
	line := &tt.Lines[run.Line]
	if line.Mode != timetable.ModeLongDistanceRail || run.IsAdded() || tt.Trips[run.Trip].ShortName == "" {
		return nil
	}
	category, _, _ := strings.Cut(line.ShortName, " ")
	number := strings.TrimSpace(strings.TrimPrefix(tt.Trips[run.Trip].ShortName, category))
	return new(category + " " + number)
}

// encodeHeadsign returns the destination as riders at position see it.
func encodeHeadsign(tt *timetable.Timetable, run *realtime.Run, position int) string {
	headsign := run.Headsign
	if !run.IsAdded() {
		headsign = tt.Trips[run.Trip].HeadsignAt(position)
	}
	return omitLocalTown(tt, run, position, headsign)
}

// omitLocalTown removes the town of the stop at position from the start of name. Trains keep it, because
// "Hbf" alone is not a destination.
func omitLocalTown(tt *timetable.Timetable, run *realtime.Run, position int, name string) string {
	town := tt.StopOf(run.Platforms[position]).Town
	rest, hasTown := strings.CutPrefix(name, town)
	local := strings.TrimLeft(rest, ", ")
	if town == "" || !hasTown || local == rest || local == "" || local[0] == '(' || tt.Lines[run.Line].Mode.IsRail() {
		return name
	}
	return local
}

// roundCoordinate keeps six decimal places, about 10 cm.
func roundCoordinate(degrees float64) float64 {
	return math.Round(degrees*1e6) / 1e6
}

// encodeOptionalTime returns nil for the zero Time.
func encodeOptionalTime(instant time.Time, location *time.Location) *time.Time {
	if instant.IsZero() {
		return nil
	}
	return new(instant.In(location))
}
