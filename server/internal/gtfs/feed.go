// Package gtfs streams a GTFS zip file into a Feed that holds only the trips of one region.
package gtfs

import "bimmel/server/internal/geo"

// Feed is the part of a GTFS feed that serves a region. Its int32 references index its own slices.
// A change to these types needs a new cacheHeader.
type Feed struct {
	// Version is a hash of the source files, Region and the format version.
	Version  string
	Region   geo.Bounds
	Timezone string

	Stops     []Stop
	Routes    []Route
	Services  []Service
	Trips     []Trip
	Shapes    [][]geo.Point
	Transfers []Transfer

	// SkippedRows counts the rows that were left out as inconsistent, by "file: reason".
	SkippedRows map[string]int
}

// Stop is a platform or a station of stops.txt.
type Stop struct {
	ID, Name     string
	ParentID     string
	PlatformCode string
	Position     geo.Point
	IsStation    bool
	Wheelchair   uint8
}

// Route is a row of routes.txt with the name of its agency.
type Route struct {
	ID, ShortName, LongName string
	AgencyID, Agency        string
	// Color is "RRGGBB" or empty.
	Color string
	Type  int
}

// Service joins the rows of calendar.txt and calendar_dates.txt for one service_id.
type Service struct {
	Period         Period
	Added, Removed []Date
}

// Period is a row of calendar.txt. End is inclusive.
type Period struct {
	Start, End Date
	// Weekdays is indexed by time.Weekday.
	Weekdays [7]bool
}

// NoShape is Trip.Shape for a trip without a shape.
const NoShape = -1

// Trip is a row of trips.txt. It has at least two StopTimes, in order, with times that never decrease.
type Trip struct {
	ID, Headsign, ShortName string
	BlockID                 string
	Route, Service, Shape   int32
	Direction               uint8
	StopTimes               []StopTime
	// StopHeadsigns maps a stop_sequence to its stop_headsign, where it has one.
	StopHeadsigns map[uint32]string
	Frequencies   []Frequency
}

// StopTime is a row of stop_times.txt. Times are seconds since the start of the service day.
type StopTime struct {
	Stop                int32
	Sequence            uint32
	Arrival, Departure  int32
	NoPickup, NoDropOff bool
}

// Frequency is a row of frequencies.txt, in seconds. End is exclusive.
type Frequency struct {
	Start, End, Headway int32
}

// TransferType is the transfer_type of transfers.txt.
type TransferType uint8

// The values equal those of GTFS.
const (
	TransferRecommended TransferType = iota
	TransferTimed
	TransferMinimumTime
	TransferImpossible
	TransferInSeat
	TransferReboard
)

// NoTime marks a time that the feed leaves empty.
const NoTime = -1

// Transfer is a row of transfers.txt. It holds the feed's IDs; those of routes and trips may be empty.
type Transfer struct {
	FromStopID, ToStopID   string
	FromRouteID, ToRouteID string
	FromTripID, ToTripID   string
	Type                   TransferType
	// MinSeconds is min_transfer_time, or NoTime.
	MinSeconds int32
}

// HasMinTime reports whether MinSeconds applies. Feeds also write 0 for "none", unless Type requires a time.
func (t *Transfer) HasMinTime() bool {
	if t.Type == TransferMinimumTime {
		return t.MinSeconds != NoTime
	}
	return t.Type < TransferMinimumTime && t.MinSeconds > 0
}
