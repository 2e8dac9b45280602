// Package feed downloads the data sources, caches them on disk and publishes them as immutable snapshots.
package feed

import (
	"time"

	"bimmel/server/internal/accessibility"
	"bimmel/server/internal/disruption"
	"bimmel/server/internal/realtime"
	"bimmel/server/internal/timetable"
)

// Snapshot is one consistent state of all transit data: every index in it refers to Timetable.
// It is never modified once published. A request loads one snapshot and uses only that one.
type Snapshot struct {
	Timetable *timetable.Timetable
	// Overlay may be nil or stale. Read it through RealtimeAt.
	Overlay *realtime.Overlay
	// Disruptions includes past ones and those of all areas. Read it through disruption.SelectCurrent.
	Disruptions []disruption.Disruption
	// Accessibility is never nil.
	Accessibility *accessibility.Index
}

// NewSnapshot returns a snapshot with only the data of tt.
func NewSnapshot(tt *timetable.Timetable) *Snapshot {
	index, _ := accessibility.Build(tt, accessibility.Sources{})
	return &Snapshot{Timetable: tt, Accessibility: index}
}

// RealtimeAt returns the overlay, or nil if it is stale at now. All methods of a nil overlay work.
func (s *Snapshot) RealtimeAt(now time.Time) *realtime.Overlay {
	if s.Overlay.IsStale(now) {
		return nil
	}
	return s.Overlay
}
