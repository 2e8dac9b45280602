package vehicle

import (
	"cmp"
	"slices"

	"bimmel/server/internal/timetable"
)

// networkToleranceMeters is coarser than pathToleranceMeters, because a device holds a whole area's lines.
const networkToleranceMeters = 8

// NetworkLine is a line as the map draws it.
type NetworkLine struct {
	Line timetable.LineIndex
	// FirstStop and LastStop are the ends of the pattern with the most trips.
	FirstStop, LastStop timetable.StopIndex
	// Polylines are encoded. Together they join each pair of consecutive stops once.
	Polylines []string
}

// edge is a pair of consecutive stops, the lower index first.
type edge [2]timetable.StopIndex

// BuildNetwork returns the lines of area and all rail lines, without their parts outside the region.
func BuildNetwork(tt *timetable.Timetable, area timetable.Area) []NetworkLine {
	var network []NetworkLine
	for index := range tt.Lines {
		if line := &tt.Lines[index]; line.IsShownIn(area) && len(line.Patterns) > 0 {
			network = append(network, buildNetworkLine(tt, timetable.LineIndex(index)))
		}
	}
	return network
}

func buildNetworkLine(tt *timetable.Timetable, line timetable.LineIndex) NetworkLine {
	patterns := slices.Clone(tt.Lines[line].Patterns)
	slices.SortStableFunc(patterns, func(a, b timetable.PatternIndex) int {
		return cmp.Compare(tt.Patterns[b].TripCount, tt.Patterns[a].TripCount)
	})
	mainPlatforms := tt.Patterns[patterns[0]].Platforms
	networkLine := NetworkLine{
		Line:      line,
		FirstStop: tt.Platforms[mainPlatforms[0]].Stop,
		LastStop:  tt.Platforms[mainPlatforms[len(mainPlatforms)-1]].Stop,
	}
	drawnEdges := map[edge]bool{}
	for _, index := range patterns {
		pattern := &tt.Patterns[index]
		ranges := markNewEdges(tt, pattern.Platforms, drawnEdges)
		if len(ranges) == 0 {
			continue
		}
		path := buildPlatformPath(tt, pattern.Platforms, tt.Trips[pattern.FirstTrip].Shape)
		for _, positions := range ranges {
			points := path.Slice(positions.first, positions.last).Points
			networkLine.Polylines = append(networkLine.Polylines, encodePolyline(simplifyPoints(points, networkToleranceMeters)))
		}
	}
	return networkLine
}

type positionRange struct {
	first, last int
}

// markNewEdges adds the edges between platforms that touch the region to drawnEdges, and returns the ranges of
// positions whose edges it did not hold before.
func markNewEdges(tt *timetable.Timetable, platforms []timetable.PlatformIndex, drawnEdges map[edge]bool) []positionRange {
	var ranges []positionRange
	for position := 1; position < len(platforms); position++ {
		from, to := tt.Platforms[platforms[position-1]].Stop, tt.Platforms[platforms[position]].Stop
		key := edge{min(from, to), max(from, to)}
		if drawnEdges[key] || (!tt.Stops[from].IsInRegion && !tt.Stops[to].IsInRegion) {
			continue
		}
		drawnEdges[key] = true
		if count := len(ranges); count > 0 && ranges[count-1].last == position-1 {
			ranges[count-1].last = position
		} else {
			ranges = append(ranges, positionRange{first: position - 1, last: position})
		}
	}
	return ranges
}
