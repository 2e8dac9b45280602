package timetable

import "bimmel/server/internal/geo"

// Wheelchair is the GTFS wheelchair_boarding value.
type Wheelchair uint8

// The values equal those of GTFS.
const (
	WheelchairUnknown Wheelchair = iota
	WheelchairYes
	WheelchairNo
)

// Stop is a station: the platforms that riders know under one name.
type Stop struct {
	// ID is the national stop ID where the feed has one.
	ID string
	// FullName is the name in the feed, such as "Dresden Postplatz".
	FullName string
	// Name and Town are its parts: "Postplatz" and "Dresden". Town is empty if FullName has none.
	Name, Town string
	Position   geo.Point
	Areas      AreaSet
	// IsInRegion is false for a stop that is known only because a trip of the region continues there.
	IsInRegion    bool
	IsRailStation bool
	Platforms     []PlatformIndex
	// Lines holds the lines that call here, in ascending order.
	Lines []LineIndex
	// Calls holds every scheduled call at the stop's platforms, ordered by departure time.
	Calls []Call
	// DailyCallCount is the number of calls on the timetable's busiest date.
	DailyCallCount int32
	// MaxDwell is the longest time in seconds between the arrival and the departure of one call.
	MaxDwell int32
}

// Call is one stop time of one trip.
type Call struct {
	Departure int32
	Trip      TripIndex
	Service   ServiceIndex
	// Position indexes Pattern.Platforms.
	Position int32
}

// Platform is a position at which vehicles stop.
type Platform struct {
	// ID is the feed's stop_id without a "_G" suffix.
	ID string
	// Code is the label on site, such as "3". It may be empty.
	Code     string
	Stop     StopIndex
	Position geo.Point
	// Wheelchair is inherited from the parent station where the platform has no value.
	Wheelchair Wheelchair
	// IsRail reports whether a train calls here.
	IsRail bool
	// MinTransfer is the minimum time in seconds to change vehicles on this platform, or TransferForbidden.
	MinTransfer int32
	// Visits lists the patterns that call here. It is empty for a platform without scheduled service.
	Visits []Visit
	// Footpaths lead to other platforms, and IncomingFootpaths come from them. They are not transitively closed.
	Footpaths, IncomingFootpaths []Footpath
}

// Visit is a position in a pattern. A loop visits a platform more than once.
type Visit struct {
	Pattern PatternIndex
	// Position indexes Pattern.Platforms.
	Position int32
}
