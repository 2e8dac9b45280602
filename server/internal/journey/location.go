package journey

import (
	"math"
	"slices"
	"strconv"
	"strings"

	"bimmel/server/internal/geo"
	"bimmel/server/internal/timetable"
)

const (
	// MaxStopDistanceMeters is the longest straight-line distance between a position and its nearest stop.
	MaxStopDistanceMeters = 10_000
	// remoteAccessMarginMeters admits further stops beside the nearest one, where that is beyond the usual radius.
	remoteAccessMarginMeters = 500
)

// NoStop is the Stop of a Location that is a position.
const NoStop timetable.StopIndex = -1

// Location is the origin or the destination of a journey: a stop or a position.
type Location struct {
	Stop     timetable.StopIndex
	Position geo.Point
}

// ParseLocation resolves a stop ID, a platform ID or "lat,lon".
func ParseLocation(tt *timetable.Timetable, text string) (Location, bool) {
	if stop, ok := tt.FindStop(text); ok {
		return Location{Stop: stop, Position: tt.Stops[stop].Position}, true
	}
	latText, lonText, _ := strings.Cut(text, ",")
	lat, latErr := strconv.ParseFloat(strings.TrimSpace(latText), 64)
	lon, lonErr := strconv.ParseFloat(strings.TrimSpace(lonText), 64)
	position := geo.Point{Lat: lat, Lon: lon}
	return Location{Stop: NoStop, Position: position}, latErr == nil && lonErr == nil && position.IsValid()
}

// Format is the inverse of ParseLocation.
func (l Location) Format(tt *timetable.Timetable) string {
	if l.Stop != NoStop {
		return tt.Stops[l.Stop].ID
	}
	return strconv.FormatFloat(l.Position.Lat, 'f', -1, 64) + "," + strconv.FormatFloat(l.Position.Lon, 'f', -1, 64)
}

// measureDistance returns the straight-line distance to platform in metres. From a stop it counts from the
// nearest platform, so it is 0 for the stop's own.
func (l Location) measureDistance(tt *timetable.Timetable, platform timetable.PlatformIndex) float64 {
	position := tt.Platforms[platform].Position
	if l.Stop == NoStop {
		return geo.Distance(l.Position, position)
	}
	meters := math.Inf(1)
	for _, own := range tt.Stops[l.Stop].Platforms {
		meters = min(meters, geo.Distance(tt.Platforms[own].Position, position))
	}
	return meters
}

// findAccess returns the nodes within walking distance of the location, with the walking time.
func (l Location) findAccess(graph *transferGraph) []transfer {
	tt := graph.timetable
	centers, radius := []geo.Point{l.Position}, float64(geo.MaxTransferMeters)
	var stops []timetable.StopIndex
	if l.Stop == NoStop {
		radius = computeAccessRadius(tt, l.Position)
	} else {
		centers, stops = nil, append(stops, l.Stop)
		for _, platform := range tt.Stops[l.Stop].Platforms {
			centers = append(centers, tt.Platforms[platform].Position)
		}
	}
	for _, center := range centers {
		for platform := range tt.FindPlatformsWithin(center, radius) {
			stops = append(stops, tt.Platforms[platform].Stop)
		}
	}
	slices.Sort(stops)

	// Going by stop includes the platforms that only a real-time platform change serves.
	var access []transfer
	for _, stop := range slices.Compact(stops) {
		for _, platform := range tt.Stops[stop].Platforms {
			if meters := l.measureDistance(tt, platform); meters <= radius {
				for _, node := range graph.appendNodes(nil, platform) {
					access = append(access, transfer{node: node, seconds: geo.EstimateWalk(meters).Seconds})
				}
			}
		}
	}
	// Among equal journeys the search keeps the first, which is then the one with the shortest walk.
	slices.SortStableFunc(access, func(a, b transfer) int { return int(a.seconds - b.seconds) })
	return access
}

func computeAccessRadius(tt *timetable.Timetable, position geo.Point) float64 {
	for range tt.FindPlatformsWithin(position, geo.MaxAccessMeters) {
		return geo.MaxAccessMeters
	}
	radius := 0.0
	for _, meters := range tt.FindPlatformsWithin(position, MaxStopDistanceMeters) {
		if radius == 0 || meters+remoteAccessMarginMeters < radius {
			radius = meters + remoteAccessMarginMeters
		}
	}
	return radius
}
