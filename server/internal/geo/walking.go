package geo

import "math"

const (
	// MaxTransferMeters is the longest straight-line distance of a transfer between two stops.
	MaxTransferMeters = 400
	// MaxAccessMeters is the usual longest straight-line distance between a position and a stop.
	MaxAccessMeters = 1000

	detourFactor           = 1.3
	walkingMetersPerSecond = 4.5 / 3.6
)

// Walk is an estimate made without street data.
type Walk struct {
	Meters  int32
	Seconds int32
}

// EstimateWalk applies the walking rule to a straight-line distance: 4.5 km/h over 1.3 times that distance.
func EstimateWalk(straightMeters float64) Walk {
	meters := straightMeters * detourFactor
	return Walk{Meters: int32(math.Round(meters)), Seconds: int32(math.Round(meters / walkingMetersPerSecond))}
}
