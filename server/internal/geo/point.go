// Package geo holds coordinates, distances and the walking rule.
package geo

import "math"

const (
	earthRadiusMeters = 6_371_000
	radiansPerDegree  = math.Pi / 180

	// MetersPerDegree is the length of one degree of latitude.
	MetersPerDegree = earthRadiusMeters * radiansPerDegree
)

// Point is a WGS84 position in degrees.
type Point struct {
	Lat, Lon float64
}

// IsValid reports whether both coordinates are in range. NaN is not.
func (p Point) IsValid() bool {
	return math.Abs(p.Lat) <= 90 && math.Abs(p.Lon) <= 180
}

// Distance returns the great-circle distance between a and b in metres.
func Distance(a, b Point) float64 {
	sinLat := math.Sin((b.Lat - a.Lat) * radiansPerDegree / 2)
	sinLon := math.Sin((b.Lon - a.Lon) * radiansPerDegree / 2)
	haversine := sinLat*sinLat + math.Cos(a.Lat*radiansPerDegree)*math.Cos(b.Lat*radiansPerDegree)*sinLon*sinLon
	return 2 * earthRadiusMeters * math.Asin(math.Sqrt(min(haversine, 1)))
}

// Bearing returns the direction from a to b in degrees clockwise from north, in [0, 360).
func Bearing(a, b Point) float64 {
	east := (b.Lon - a.Lon) * math.Cos((a.Lat+b.Lat)/2*radiansPerDegree)
	return math.Mod(math.Atan2(east, b.Lat-a.Lat)/radiansPerDegree+360, 360)
}

// Interpolate returns the point at fraction (0 to 1) of the straight line from a to b.
func Interpolate(a, b Point, fraction float64) Point {
	return Point{Lat: a.Lat + (b.Lat-a.Lat)*fraction, Lon: a.Lon + (b.Lon-a.Lon)*fraction}
}
