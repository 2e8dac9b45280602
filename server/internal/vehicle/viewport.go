package vehicle

import (
	"cmp"
	"slices"

	"bimmel/server/internal/geo"
	"bimmel/server/internal/timetable"
)

// MaxViewportTracks limits the tracks of one viewport.
const MaxViewportTracks = 2000

// Viewport is what one map shows.
type Viewport struct {
	Area   timetable.Area
	Bounds geo.Bounds
	// Modes is empty for all modes.
	Modes []timetable.Mode
}

// SelectTracks returns the tracks that the viewport shows. Beyond MaxViewportTracks, it drops those furthest from
// the centre and reports isTruncated.
func (v Viewport) SelectTracks(tt *timetable.Timetable, tracks []*Track) (selected []*Track, isTruncated bool) {
	for _, track := range tracks {
		if v.showsTrack(tt, track) {
			selected = append(selected, track)
		}
	}
	if len(selected) <= MaxViewportTracks {
		return selected, false
	}
	center := computeCenter(v.Bounds)
	plane := newPlane(center)
	slices.SortFunc(selected, func(a, b *Track) int {
		return cmp.Compare(plane.measureSquaredMeters(center, computeCenter(a.bounds)), plane.measureSquaredMeters(center, computeCenter(b.bounds)))
	})
	return selected[:MaxViewportTracks], true
}

func (v Viewport) showsTrack(tt *timetable.Timetable, track *Track) bool {
	bounds, line := track.bounds, &tt.Lines[track.Line]
	isInView := bounds.West <= v.Bounds.East && bounds.East >= v.Bounds.West &&
		bounds.South <= v.Bounds.North && bounds.North >= v.Bounds.South
	return isInView && line.IsShownIn(v.Area) && (len(v.Modes) == 0 || slices.Contains(v.Modes, line.Mode))
}

func computeCenter(bounds geo.Bounds) geo.Point {
	return geo.Point{Lat: (bounds.South + bounds.North) / 2, Lon: (bounds.West + bounds.East) / 2}
}
