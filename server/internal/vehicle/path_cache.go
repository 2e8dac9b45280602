package vehicle

import (
	"sync"

	"bimmel/server/internal/geo"
	"bimmel/server/internal/realtime"
	"bimmel/server/internal/timetable"
)

// pathToleranceMeters keeps a vehicle on its street.
const pathToleranceMeters = 4

// pathCache holds the paths of one timetable's scheduled trips. Each is built on first use.
type pathCache struct {
	paths sync.Map // pathKey to Path
}

type pathKey struct {
	pattern timetable.PatternIndex
	shape   timetable.ShapeIndex
}

func (c *pathCache) getPath(tt *timetable.Timetable, run realtime.Run) Path {
	if run.IsAdded() {
		return buildPlatformPath(tt, run.Platforms, timetable.NoShape)
	}
	trip := &tt.Trips[run.Trip]
	key := pathKey{pattern: trip.Pattern, shape: trip.Shape}
	path, ok := c.paths.Load(key)
	if !ok {
		path, _ = c.paths.LoadOrStore(key, buildPlatformPath(tt, run.Platforms, trip.Shape))
	}
	return path.(Path)
}

func buildPlatformPath(tt *timetable.Timetable, platforms []timetable.PlatformIndex, shape timetable.ShapeIndex) Path {
	stops := make([]geo.Point, len(platforms))
	for i, platform := range platforms {
		stops[i] = tt.Platforms[platform].Position
	}
	if shape == timetable.NoShape {
		return buildPath(stops, nil)
	}
	return buildPath(stops, simplifyPoints(tt.Shapes[shape], pathToleranceMeters))
}
