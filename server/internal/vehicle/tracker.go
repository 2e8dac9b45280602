package vehicle

import (
	"sync"
	"time"
	"weak"

	"bimmel/server/internal/realtime"
	"bimmel/server/internal/timetable"
)

const (
	// trackDuration is the time from now that every running track covers.
	trackDuration = 3 * time.Minute
	// trackLifetime is how long all requests share one computation of the running tracks.
	trackLifetime = 10 * time.Second
)

// Tracker computes tracks and caches what they share. Its zero value is ready for concurrent use.
// The cache keys are weak pointers, so a replaced timetable or overlay can be freed at once.
type Tracker struct {
	pathsMutex sync.Mutex
	pathsKey   weak.Pointer[timetable.Timetable]
	paths      *pathCache

	runningMutex sync.Mutex
	runningKey   runningKey
	running      []*Track
}

type runningKey struct {
	timetable weak.Pointer[timetable.Timetable]
	overlay   weak.Pointer[realtime.Overlay]
	from      int64
}

// GetPath returns the path of the whole run.
func (t *Tracker) GetPath(tt *timetable.Timetable, run realtime.Run) Path {
	return t.getPathCache(tt).getPath(tt, run)
}

// FindLineTracks returns the scheduled tracks of line between from and to.
func (t *Tracker) FindLineTracks(tt *timetable.Timetable, line timetable.LineIndex, from, to time.Time) []*Track {
	paths := t.getPathCache(tt)
	window := newTimeWindow(tt, from, to, realtime.DelayRange{})
	var tracks []*Track
	for _, pattern := range tt.Lines[line].Patterns {
		for run := range findPatternRuns(tt, nil, pattern, window) {
			if track, ok := buildTrack(tt, paths, run, window); ok {
				tracks = append(tracks, track)
			}
		}
	}
	return tracks
}

// GetRunningTracks returns a track for each trip that is under way at now or within trackDuration.
// overlay may be nil. Callers must not modify the result.
func (t *Tracker) GetRunningTracks(tt *timetable.Timetable, overlay *realtime.Overlay, now time.Time) []*Track {
	from := now.Truncate(trackLifetime)
	key := runningKey{timetable: weak.Make(tt), overlay: weak.Make(overlay), from: from.Unix()}

	t.runningMutex.Lock()
	defer t.runningMutex.Unlock()
	if key != t.runningKey {
		window := newTimeWindow(tt, from, from.Add(trackLifetime+trackDuration), overlay.Delays())
		t.runningKey, t.running = key, buildRunningTracks(tt, overlay, t.getPathCache(tt), window)
	}
	return t.running
}

func (t *Tracker) getPathCache(tt *timetable.Timetable) *pathCache {
	t.pathsMutex.Lock()
	defer t.pathsMutex.Unlock()
	if key := weak.Make(tt); key != t.pathsKey {
		t.pathsKey, t.paths = key, &pathCache{}
	}
	return t.paths
}

func buildRunningTracks(tt *timetable.Timetable, overlay *realtime.Overlay, paths *pathCache, window timeWindow) []*Track {
	var tracks []*Track
	addRun := func(run realtime.Run) {
		if track, ok := buildTrack(tt, paths, run, window); ok {
			tracks = append(tracks, track)
		}
	}
	for pattern := range tt.Patterns {
		for run := range findPatternRuns(tt, overlay, timetable.PatternIndex(pattern), window) {
			addRun(run)
		}
	}
	for _, trip := range overlay.AddedTrips() {
		addRun(trip.Run())
	}
	return tracks
}
