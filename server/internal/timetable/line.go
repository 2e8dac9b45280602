package timetable

// Mode is a kind of vehicle. The values equal those of the API.
type Mode string

// The modes.
const (
	ModeTram             Mode = "tram"
	ModeBus              Mode = "bus"
	ModeSuburbanRail     Mode = "suburban_rail"
	ModeRegionalRail     Mode = "regional_rail"
	ModeLongDistanceRail Mode = "long_distance_rail"
	ModeFerry            Mode = "ferry"
	ModeCoach            Mode = "coach"
	ModeCableway         Mode = "cableway"
)

// IsRail reports whether m is a train.
func (m Mode) IsRail() bool {
	return m == ModeSuburbanRail || m == ModeRegionalRail || m == ModeLongDistanceRail
}

// Line is what riders know under one name. It may span several routes of the feed.
// Timetable.Lines is in display order: by mode, then by name with numbers compared by value.
type Line struct {
	// ID is derived from mode, name and locality, so it stays the same across feed releases.
	ID        string
	ShortName string
	Mode      Mode
	// Color has the form "#RRGGBB" and is never empty.
	Color string
	// Areas holds the areas of the line's stops.
	Areas    AreaSet
	Patterns []PatternIndex
	// RouteIDs and AgencyIDs hold the feed's route_id and agency_id values.
	RouteIDs, AgencyIDs []string
}

// IsShownIn reports whether the line belongs to the content of area: its own lines and all trains.
func (l *Line) IsShownIn(area Area) bool {
	return l.Mode.IsRail() || l.Areas.Contains(area)
}
