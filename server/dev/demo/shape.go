package demo

import "bimmel/server/internal/geo"

const (
	pointsPerSegment = 6
	// controlRatio is the distance from a stop to its Bézier control point, as a share of the shorter adjacent segment.
	controlRatio = 0.3
)

// buildShape returns a smooth polyline through the pattern's waypoints: one cubic Bézier curve for each segment.
func buildShape(pattern *Pattern) []geo.Point {
	points := make([]geo.Point, len(pattern.waypoints))
	for i, waypoint := range pattern.waypoints {
		points[i] = waypoint.stop.Position
	}
	last := len(points) - 1
	shape := []geo.Point{points[0]}
	for i := range last {
		from, to := points[i], points[i+1]
		curve := [4]geo.Point{
			from,
			computeControlPoint(points[max(i-1, 0)], from, to),
			computeControlPoint(points[min(i+2, last)], to, from),
			to,
		}
		for step := 1; step <= pointsPerSegment; step++ {
			shape = append(shape, evaluateBezier(curve, float64(step)/pointsPerSegment))
		}
	}
	return shape
}

// computeControlPoint returns the control point that leads from current towards next, parallel to previous-next.
func computeControlPoint(previous, current, next geo.Point) geo.Point {
	shorterSegment := min(geo.Distance(previous, current), geo.Distance(current, next))
	return MovePoint(current, geo.Bearing(previous, next), shorterSegment*controlRatio)
}

// evaluateBezier returns the point at fraction (0 to 1) of curve, by De Casteljau's algorithm.
func evaluateBezier(curve [4]geo.Point, fraction float64) geo.Point {
	for count := len(curve) - 1; count > 0; count-- {
		for i := range count {
			curve[i] = geo.Interpolate(curve[i], curve[i+1], fraction)
		}
	}
	return curve[0]
}
