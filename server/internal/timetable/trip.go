package timetable

// StopTime is in seconds since the start of the service day. Times never decrease along a trip.
type StopTime struct {
	Arrival, Departure int32
}

// Pattern is a route in RAPTOR's terms: trips of one line with the same platforms and boarding rules.
// Its trips are consecutive in Timetable.Trips, ordered by time, and on one service day none overtakes another.
type Pattern struct {
	Line      LineIndex
	Platforms []PlatformIndex
	// CanBoard and CanAlight are parallel to Platforms. Nobody boards at the last or alights at the first.
	CanBoard, CanAlight []bool
	FirstTrip           TripIndex
	TripCount           int32
	// StopTimes holds TripCount rows of len(Platforms) entries.
	StopTimes []StopTime
}

// Trip is one scheduled journey of a vehicle, repeated on each date of its service.
type Trip struct {
	// ID is the feed's trip_id, followed by "@HH:MM:SS" for a run generated from frequencies.txt.
	ID string
	// Headsign is never empty: it defaults to the name of the last stop.
	Headsign string
	// ShortName is the train number without leading zeros. It may be empty.
	ShortName string
	// Sequences holds the feed's stop_sequence for each position, in ascending order.
	Sequences []uint32
	// StopHeadsigns is nil, or holds the stop_headsign for each position.
	StopHeadsigns []string
	Pattern       PatternIndex
	Service       ServiceIndex
	Shape         ShapeIndex
	// Direction is the feed's direction_id: 0 or 1.
	Direction uint8
}

// HeadsignAt returns the destination shown at position.
func (t *Trip) HeadsignAt(position int) string {
	if t.StopHeadsigns != nil && t.StopHeadsigns[position] != "" {
		return t.StopHeadsigns[position]
	}
	return t.Headsign
}

// FeedTrip is what one trip_id of the feed stands for.
type FeedTrip struct {
	// Trips has one element, or one for each run of a frequency-based trip.
	Trips []TripIndex
	// Sequences holds the stop_sequence values under this trip_id. Those of a merged duplicate may differ
	// from Trip.Sequences.
	Sequences []uint32
}

// StopTimes returns the times of trip, parallel to the platforms of its pattern.
func (t *Timetable) StopTimes(trip TripIndex) []StopTime {
	pattern := t.PatternOf(trip)
	start := int(trip-pattern.FirstTrip) * len(pattern.Platforms)
	return pattern.StopTimes[start : start+len(pattern.Platforms)]
}

// PatternOf returns the pattern of trip.
func (t *Timetable) PatternOf(trip TripIndex) *Pattern {
	return &t.Patterns[t.Trips[trip].Pattern]
}

// StopOf returns the stop that platform belongs to.
func (t *Timetable) StopOf(platform PlatformIndex) *Stop {
	return &t.Stops[t.Platforms[platform].Stop]
}
