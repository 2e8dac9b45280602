// Package vehicle derives what the map draws from a timetable: line shapes and the tracks of running trips.
package vehicle

import (
	"slices"

	"bimmel/server/internal/geo"
)

// Path is the geometry of consecutive stops of a trip. It is immutable.
type Path struct {
	Points []geo.Point
	// StopPointIndexes holds each stop's index in Points, in ascending order.
	StopPointIndexes []int
}

// Slice returns the part of the path from the stop at position first to that at position last, inclusive.
func (p Path) Slice(first, last int) Path {
	offset := p.StopPointIndexes[first]
	indexes := slices.Clone(p.StopPointIndexes[first : last+1])
	for i := range indexes {
		indexes[i] -= offset
	}
	return Path{Points: p.Points[offset : p.StopPointIndexes[last]+1], StopPointIndexes: indexes}
}

// EncodePolyline returns Points in the encoded polyline format.
func (p Path) EncodePolyline() string {
	return encodePolyline(p.Points)
}

func (p Path) computeBounds() geo.Bounds {
	first := p.Points[0]
	bounds := geo.Bounds{West: first.Lon, South: first.Lat, East: first.Lon, North: first.Lat}
	for _, point := range p.Points[1:] {
		bounds.West, bounds.East = min(bounds.West, point.Lon), max(bounds.East, point.Lon)
		bounds.South, bounds.North = min(bounds.South, point.Lat), max(bounds.North, point.Lat)
	}
	return bounds
}

// buildPath follows shape from stop to stop. Without a usable shape, it joins the stops with straight lines.
func buildPath(stops, shape []geo.Point) Path {
	projections, ok := projectStops(stops, shape)
	path := Path{StopPointIndexes: make([]int, len(stops))}
	for i, position := range stops {
		if ok {
			current := projections[i]
			if i > 0 {
				path.Points = append(path.Points, shape[projections[i-1].segment+1:current.segment+1]...)
			}
			position = geo.Interpolate(shape[current.segment], shape[current.segment+1], current.fraction)
		}
		path.StopPointIndexes[i] = len(path.Points)
		path.Points = append(path.Points, position)
	}
	// The path is cached, so it must not keep the spare capacity.
	path.Points = slices.Clone(path.Points)
	return path
}
