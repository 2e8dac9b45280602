package feed

import (
	"sync"
	"time"

	"bimmel/server/internal/accessibility"
	"bimmel/server/internal/disruption"
	"bimmel/server/internal/realtime"
	"bimmel/server/internal/timetable"
)

// maxNoticeAge is how long VVO's notices are shown after the last successful request.
const maxNoticeAge = 24 * time.Hour

// inputs holds the last good data of each source. Any part may be missing.
type inputs struct {
	timetable          *timetable.Timetable
	timetableFetchedAt time.Time
	message            *realtime.Message
	notices            *disruption.VVOResponse
	noticesFetchedAt   time.Time
	accessibility      accessibility.Sources
}

// assembly is a snapshot with what it was built from, and how well that matched the timetable.
type assembly struct {
	inputs              inputs
	snapshot            *Snapshot
	realtimeReport      realtime.Report
	matchedNoticeLines  int
	accessibilityCounts accessibility.MatchCounts
}

// assembler maps the sources' data to the timetable and publishes the result.
type assembler struct {
	store *Store
	now   func() time.Time

	mutex   sync.Mutex
	current assembly
}

func (a *assembler) getAssembly() assembly {
	a.mutex.Lock()
	defer a.mutex.Unlock()
	return a.current
}

// update applies change to the inputs and, once there is a timetable, publishes a new snapshot.
func (a *assembler) update(change func(*inputs)) {
	a.mutex.Lock()
	defer a.mutex.Unlock()
	next := assembly{inputs: a.current.inputs}
	change(&next.inputs)
	if next.inputs.timetable != nil {
		next.snapshot = &Snapshot{Timetable: next.inputs.timetable}
		next.addOverlay(a.current)
		next.addDisruptions(a.now())
		next.snapshot.Accessibility, next.accessibilityCounts = accessibility.Build(next.inputs.timetable, next.inputs.accessibility)
		a.store.Publish(next.snapshot)
	}
	a.current = next
}

// addOverlay reuses the previous overlay where it can, which keeps the readers' caches valid.
func (a *assembly) addOverlay(previous assembly) {
	switch {
	case a.inputs.message == nil:
	case a.inputs.message == previous.inputs.message && a.inputs.timetable == previous.inputs.timetable:
		a.snapshot.Overlay, a.realtimeReport = previous.snapshot.Overlay, previous.realtimeReport
	default:
		a.snapshot.Overlay, a.realtimeReport = realtime.BuildOverlay(a.inputs.timetable, a.inputs.message)
	}
}

func (a *assembly) addDisruptions(now time.Time) {
	tt := a.inputs.timetable
	var drafts []disruption.Disruption
	if a.inputs.notices != nil && now.Sub(a.inputs.noticesFetchedAt) <= maxNoticeAge {
		drafts, a.matchedNoticeLines = a.inputs.notices.Convert(tt)
	}
	if a.snapshot.RealtimeAt(now) != nil {
		drafts = append(drafts, disruption.ConvertAlerts(tt, a.inputs.message.DecodeAlerts())...)
	}
	// Midnight is the same on every server and for a whole day, so that undated messages do not appear to change.
	a.snapshot.Disruptions = disruption.Merge(drafts, tt.DateOf(now).Midnight(tt.Location))
}
