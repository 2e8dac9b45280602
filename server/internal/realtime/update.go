package realtime

import "bimmel/server/internal/timetable"

// StopUpdate is the real-time state of one stop time. The zero value means "no real-time data".
type StopUpdate struct {
	// ArrivalDelay and DepartureDelay are in seconds. They can always be added to the planned times: the sums
	// never decrease along a trip. Show them to riders only if IsPredicted is true.
	ArrivalDelay, DepartureDelay int32
	// NewPlatform is valid if HasNewPlatform is true. It belongs to the same stop as the planned platform.
	NewPlatform    timetable.PlatformIndex
	HasNewPlatform bool
	IsPredicted    bool
	// IsSkipped is true if nobody can board or alight here. It is set on every stop of a cancelled trip.
	IsSkipped bool
}

// PlatformOr returns the new platform if there is one, and otherwise planned.
func (s StopUpdate) PlatformOr(planned timetable.PlatformIndex) timetable.PlatformIndex {
	if s.HasNewPlatform {
		return s.NewPlatform
	}
	return planned
}

// TripUpdate is the real-time state of one scheduled trip on one service date.
type TripUpdate struct {
	Trip timetable.TripIndex
	Date timetable.Date
	// IsCancelled is true if the trip does not run.
	IsCancelled bool
	// IsHidden is true for a cancelled trip that must not be shown at all.
	IsHidden bool
	// Stops is parallel to the platforms of the trip's pattern.
	Stops []StopUpdate
}

// StopAt returns the state at position. On a nil TripUpdate it returns the zero value.
func (u *TripUpdate) StopAt(position int) StopUpdate {
	if u == nil {
		return StopUpdate{}
	}
	return u.Stops[position]
}

// AddedTrip is a trip that exists only in the real-time feed. Its slices are parallel and have at least two
// elements. Nobody boards at the last stop or alights at the first.
type AddedTrip struct {
	// ID differs from every scheduled trip's ID, unless the added trip replaces that trip on Date.
	ID        string
	Date      timetable.Date
	Line      timetable.LineIndex
	Headsign  string
	Direction uint8
	Platforms []timetable.PlatformIndex
	Sequences []uint32
	// StopTimes holds the planned times, in seconds since the start of Date.
	StopTimes []timetable.StopTime
	Stops     []StopUpdate
}

// AddedCall is one stop time of an added trip.
type AddedCall struct {
	Trip     *AddedTrip
	Position int
}

// DelayRange bounds a set of delays in seconds. Min is at most 0 and Max at least 0.
type DelayRange struct {
	Min, Max int32
}

func (r *DelayRange) include(stop StopUpdate) {
	r.Min = min(r.Min, stop.ArrivalDelay, stop.DepartureDelay)
	r.Max = max(r.Max, stop.ArrivalDelay, stop.DepartureDelay)
}
