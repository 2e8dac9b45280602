package vehicle

import (
	"math"

	"bimmel/server/internal/geo"
)

// maxProjectionMeters is the distance between a stop and its trip's shape beyond which the shape is unusable.
const maxProjectionMeters = 500

// projection is a position on a shape.
type projection struct {
	// segment is the index of the shape point at which the segment starts.
	segment  int
	fraction float64
}

// projectStops returns a position on shape for each stop. The positions never go backwards and have the least
// total distance to the stops, so each visit of a loop lands on its own pass. It returns false for an unusable shape.
func projectStops(stops, shape []geo.Point) ([]projection, bool) {
	if len(shape) < 2 {
		return nil, false
	}
	plane := newPlane(shape[0])
	segments := findNearestSegments(plane, stops, shape)
	projections := make([]projection, len(stops))
	for i, segment := range segments {
		fraction, meters := plane.projectOntoSegment(stops[i], shape[segment], shape[segment+1])
		if i > 0 && projections[i-1].segment == segment && fraction < projections[i-1].fraction {
			fraction = projections[i-1].fraction
			meters = geo.Distance(stops[i], geo.Interpolate(shape[segment], shape[segment+1], fraction))
		}
		if meters > maxProjectionMeters {
			return nil, false
		}
		projections[i] = projection{segment: segment, fraction: fraction}
	}
	return projections, true
}

// findNearestSegments assigns a non-decreasing segment index to each stop by dynamic programming.
func findNearestSegments(plane plane, stops, shape []geo.Point) []int {
	segmentCount := len(shape) - 1
	// costs[s] is the least total distance of the stops so far, with the latest of them on segment s.
	costs := make([]float64, segmentCount)
	fractions := make([]float64, segmentCount)
	previousSegments := make([][]int32, len(stops))
	for i, stop := range stops {
		previousSegments[i] = make([]int32, segmentCount)
		earlierSegment, earlierCost := 0, math.Inf(1)
		for segment := range segmentCount {
			start, end := shape[segment], shape[segment+1]
			fraction, meters := plane.projectOntoSegment(stop, start, end)
			sameSegmentCost := costs[segment]
			if fraction < fractions[segment] {
				// Going backwards within a segment costs its distance, so that an out-and-back shape uses its return pass.
				sameSegmentCost += (fractions[segment] - fraction) * geo.Distance(start, end)
			}
			previousSegment, previousCost := earlierSegment, earlierCost
			if sameSegmentCost < earlierCost {
				previousSegment, previousCost = segment, sameSegmentCost
			}
			if costs[segment] < earlierCost {
				earlierSegment, earlierCost = segment, costs[segment]
			}
			previousSegments[i][segment] = int32(previousSegment)
			costs[segment], fractions[segment] = previousCost+meters, fraction
		}
	}

	segment := 0
	for candidate, cost := range costs {
		if cost < costs[segment] {
			segment = candidate
		}
	}
	segments := make([]int, len(stops))
	for i := len(stops) - 1; i >= 0; i-- {
		segments[i] = segment
		segment = int(previousSegments[i][segment])
	}
	return segments
}
