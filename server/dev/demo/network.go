// Package demo builds the demo network from the tables in data/ and writes it as a GTFS feed.
// Its stops and lines are real, its times are invented.
package demo

import (
	"fmt"
	"time"

	"bimmel/server/internal/geo"
)

// TimeZone is the zone of every agency.
const TimeZone = "Europe/Berlin"

// The GTFS route types in data/lines.csv.
const (
	RouteTypeTram      = 0
	RouteTypeBus       = 3
	RouteTypeFerry     = 4
	RouteTypeFunicular = 7
	RouteTypeTramTrain = 100
	RouteTypeICE       = 101
	RouteTypeRegional  = 106
	RouteTypeSuburban  = 109
)

// Network is the whole demo timetable. Every trip runs daily. It does not change after Load.
type Network struct {
	Location *time.Location
	Stops    []*Stop
	Lines    []*Line
}

// Stop is a station with its platforms.
type Stop struct {
	ID, Name string
	Position geo.Point
	// StationNumber is the StaDa number of a railway station, and 0 elsewhere.
	StationNumber  int
	SteplessAccess string
	Platforms      []*Platform
}

// Line is a GTFS route. Patterns is indexed by GTFS direction.
type Line struct {
	ID, Name, Agency, Color string
	RouteType               int
	Patterns                [2]*Pattern

	// In minutes; see data/README.md.
	dayHeadway, nightHeadway, offset int
}

// RouteID returns the line's route_id.
func (l *Line) RouteID() string {
	return fmt.Sprintf("%s_%d", l.ID, l.RouteType)
}

// IsRail reports whether the line is a train.
func (l *Line) IsRail() bool {
	return l.RouteType >= RouteTypeTramTrain
}

// Pattern is one direction of a line.
type Pattern struct {
	Line      *Line
	Direction int
	Headsign  string
	Calls     []Call
	Trips     []Trip

	waypoints []waypoint
}

// Call is a visit to a platform. Its times are seconds from the trip's start, and its index is its stop_sequence.
type Call struct {
	Platform           *Platform
	Arrival, Departure int
}

// Trip is a run of a pattern. Start is in seconds from the start of the service day.
type Trip struct {
	ID    string
	Start int
}

// waypoint is a stop that a pattern calls at or passes.
type waypoint struct {
	stop     *Stop
	isPassed bool
}

// Load builds the network from the embedded tables.
func Load() (*Network, error) {
	location, err := time.LoadLocation(TimeZone)
	if err != nil {
		return nil, fmt.Errorf("load time zone %s: %w", TimeZone, err)
	}
	stops, err := readStops()
	if err != nil {
		return nil, err
	}
	lines, err := readLines(stops)
	if err != nil {
		return nil, err
	}
	for lineIndex, line := range lines {
		for _, pattern := range line.Patterns {
			pattern.Calls = buildCalls(pattern)
			pattern.Trips = buildTrips(pattern, lineIndex)
		}
	}
	return &Network{Location: location, Stops: stops, Lines: lines}, nil
}
