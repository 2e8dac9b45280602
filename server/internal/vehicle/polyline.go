package vehicle

import (
	"math"

	"github.com/twpayne/go-polyline"

	"bimmel/server/internal/geo"
)

// plane maps points to metres on a flat surface. It is accurate near the latitude that it was made for.
type plane struct {
	metersPerLonDegree float64
}

func newPlane(origin geo.Point) plane {
	return plane{metersPerLonDegree: geo.MetersPerDegree * math.Cos(origin.Lat*math.Pi/180)}
}

func (p plane) measureSquaredMeters(a, b geo.Point) float64 {
	x, y := (b.Lon-a.Lon)*p.metersPerLonDegree, (b.Lat-a.Lat)*geo.MetersPerDegree
	return x*x + y*y
}

// projectOntoSegment returns the fraction (0 to 1) of the segment from start to end that is nearest to point,
// and the distance to it in metres.
func (p plane) projectOntoSegment(point, start, end geo.Point) (fraction, meters float64) {
	segmentX, segmentY := (end.Lon-start.Lon)*p.metersPerLonDegree, (end.Lat-start.Lat)*geo.MetersPerDegree
	pointX, pointY := (point.Lon-start.Lon)*p.metersPerLonDegree, (point.Lat-start.Lat)*geo.MetersPerDegree
	if squaredLength := segmentX*segmentX + segmentY*segmentY; squaredLength > 0 {
		fraction = min(max((pointX*segmentX+pointY*segmentY)/squaredLength, 0), 1)
	}
	offsetX, offsetY := pointX-fraction*segmentX, pointY-fraction*segmentY
	return fraction, math.Sqrt(offsetX*offsetX + offsetY*offsetY)
}

// simplifyPoints returns the points that the Douglas-Peucker algorithm keeps at toleranceMeters.
func simplifyPoints(points []geo.Point, toleranceMeters float64) []geo.Point {
	if len(points) < 3 {
		return points
	}
	plane := newPlane(points[0])
	kept := []geo.Point{points[0]}
	var simplifyRange func(first, last int)
	simplifyRange = func(first, last int) {
		furthest, furthestMeters := first, toleranceMeters
		for i := first + 1; i < last; i++ {
			if _, meters := plane.projectOntoSegment(points[i], points[first], points[last]); meters > furthestMeters {
				furthest, furthestMeters = i, meters
			}
		}
		if furthest == first {
			kept = append(kept, points[last])
			return
		}
		simplifyRange(first, furthest)
		simplifyRange(furthest, last)
	}
	simplifyRange(0, len(points)-1)
	return kept
}

// encodePolyline returns points in the encoded polyline format, with five decimal places.
func encodePolyline(points []geo.Point) string {
	coordinates := make([]float64, 0, 2*len(points))
	for _, point := range points {
		coordinates = append(coordinates, point.Lat, point.Lon)
	}
	// The only error is a length that is not a multiple of Dim.
	encoded, _ := polyline.Codec{Dim: 2, Scale: 1e5}.EncodeFlatCoords(nil, coordinates)
	return string(encoded)
}
