package realtime

import (
	"slices"

	"bimmel/server/internal/timetable"
)

// NoTrip is the Trip of a Run that is not in the timetable.
const NoTrip timetable.TripIndex = -1

// Run is one trip on one service date, scheduled or added, with its real-time state. Its slices are parallel.
type Run struct {
	ID        string
	Date      timetable.Date
	Line      timetable.LineIndex
	Trip      timetable.TripIndex
	Headsign  string
	Direction uint8
	Platforms []timetable.PlatformIndex
	Sequences []uint32
	// StopTimes holds the planned times, in seconds since the start of Date.
	StopTimes []timetable.StopTime
	// Stops is nil without real-time data.
	Stops                 []StopUpdate
	IsCancelled, IsHidden bool
}

// IsAdded reports whether the run exists only in the real-time feed.
func (r Run) IsAdded() bool {
	return r.Trip == NoTrip
}

// StopAt returns the real-time state at position, or the zero value without real-time data.
func (r Run) StopAt(position int) StopUpdate {
	if r.Stops == nil {
		return StopUpdate{}
	}
	return r.Stops[position]
}

// FindPosition returns the position with the stop_sequence value sequence.
func (r Run) FindPosition(sequence uint32) (int, bool) {
	return slices.BinarySearch(r.Sequences, sequence)
}

// Run returns the added trip as a Run.
func (t *AddedTrip) Run() Run {
	return Run{
		ID: t.ID, Date: t.Date, Line: t.Line, Trip: NoTrip, Headsign: t.Headsign, Direction: t.Direction,
		Platforms: t.Platforms, Sequences: t.Sequences, StopTimes: t.StopTimes, Stops: t.Stops,
	}
}

// ScheduledRun returns trip on the service date. It does not check that trip runs on date.
func (o *Overlay) ScheduledRun(tt *timetable.Timetable, trip timetable.TripIndex, date timetable.Date) Run {
	details, pattern := &tt.Trips[trip], tt.PatternOf(trip)
	run := Run{
		ID: details.ID, Date: date, Line: pattern.Line, Trip: trip, Headsign: details.Headsign, Direction: details.Direction,
		Platforms: pattern.Platforms, Sequences: details.Sequences, StopTimes: tt.StopTimes(trip),
	}
	if update := o.FindUpdate(trip, date); update != nil {
		run.Stops, run.IsCancelled, run.IsHidden = update.Stops, update.IsCancelled, update.IsHidden
	}
	return run
}

// FindRun returns the added or scheduled trip with the ID, if it runs on the service date.
func (o *Overlay) FindRun(tt *timetable.Timetable, tripID string, date timetable.Date) (Run, bool) {
	if added := o.FindAddedTrip(tripID, date); added != nil {
		return added.Run(), true
	}
	trip, ok := tt.FindTrip(tripID)
	if !ok || !tt.RunsOn(trip, date) {
		return Run{}, false
	}
	return o.ScheduledRun(tt, trip, date), true
}
