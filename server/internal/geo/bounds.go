package geo

import (
	"fmt"
	"math"
	"strconv"
	"strings"
)

// Bounds is a rectangle in degrees, edges included. It does not cross the antimeridian.
type Bounds struct {
	West, South, East, North float64
}

// World contains every valid point.
var World = Bounds{West: -180, South: -90, East: 180, North: 90}

// ParseBounds parses "west,south,east,north".
func ParseBounds(text string) (Bounds, error) {
	var edges [4]float64
	parts := strings.Split(text, ",")
	if len(parts) != len(edges) {
		return Bounds{}, fmt.Errorf("bounds %q must have the form west,south,east,north", text)
	}
	for i, part := range parts {
		edge, err := strconv.ParseFloat(strings.TrimSpace(part), 64)
		if err != nil {
			return Bounds{}, fmt.Errorf("bounds %q: %q is not a number", text, part)
		}
		edges[i] = edge
	}
	southWest, northEast := Point{Lat: edges[1], Lon: edges[0]}, Point{Lat: edges[3], Lon: edges[2]}
	if !southWest.IsValid() || !northEast.IsValid() || southWest.Lat >= northEast.Lat || southWest.Lon >= northEast.Lon {
		return Bounds{}, fmt.Errorf("bounds %q must satisfy -180 <= west < east <= 180 and -90 <= south < north <= 90", text)
	}
	return Bounds{West: edges[0], South: edges[1], East: edges[2], North: edges[3]}, nil
}

// computeBoundsAround returns a rectangle that contains the circle of radiusMeters around center.
func computeBoundsAround(center Point, radiusMeters float64) Bounds {
	latSpan := radiusMeters / MetersPerDegree
	lonSpan := latSpan / math.Cos(min(math.Abs(center.Lat)+latSpan, 89.99)*radiansPerDegree)
	return Bounds{
		West:  max(center.Lon-lonSpan, World.West),
		South: max(center.Lat-latSpan, World.South),
		East:  min(center.Lon+lonSpan, World.East),
		North: min(center.Lat+latSpan, World.North),
	}
}

// Contains reports whether p lies inside b.
func (b Bounds) Contains(p Point) bool {
	return p.Lat >= b.South && p.Lat <= b.North && p.Lon >= b.West && p.Lon <= b.East
}
