// Package disruption turns GTFS-Realtime alerts and VVO's notices into plain-text disruptions.
package disruption

import (
	"cmp"
	"slices"
	"time"

	"bimmel/server/internal/timetable"
)

// Severity ranks a disruption. The values equal those of the API.
type Severity string

// The severities.
const (
	SeverityInfo    Severity = "info"
	SeverityWarning Severity = "warning"
	SeveritySevere  Severity = "severe"
)

func (s Severity) getRank() int {
	return slices.Index([]Severity{SeverityInfo, SeverityWarning, SeveritySevere}, s)
}

// Period includes Start and excludes End. A zero End means that no end is known.
type Period struct {
	Start, End time.Time
}

func (p Period) hasEnded(now time.Time) bool {
	return !p.End.IsZero() && !now.Before(p.End)
}

// Disruption is one message, mapped to one timetable.
type Disruption struct {
	// ID is derived from the text, so it is the same on every server and after a restart.
	ID          string
	Title, Body string
	Severity    Severity
	// Periods is not empty. It is ordered by start, and no two periods overlap.
	Periods []Period
	Areas   timetable.AreaSet
	// Lines and Stops are in ascending order. Stops holds only those that the source names.
	Lines []timetable.LineIndex
	Stops []timetable.StopIndex
}

// SelectCurrent returns the disruptions of area that have not ended at now, without their past periods.
// Those in force come first, the most severe and then the newest leading; upcoming ones follow by start.
func SelectCurrent(disruptions []Disruption, area timetable.Area, now time.Time) []Disruption {
	var inForce, upcoming []Disruption
	for _, disruption := range disruptions {
		current := slices.IndexFunc(disruption.Periods, func(period Period) bool { return !period.hasEnded(now) })
		if current < 0 || !disruption.Areas.Contains(area) {
			continue
		}
		disruption.Periods = disruption.Periods[current:]
		if disruption.Periods[0].Start.After(now) {
			upcoming = append(upcoming, disruption)
		} else {
			inForce = append(inForce, disruption)
		}
	}
	slices.SortFunc(inForce, func(a, b Disruption) int {
		return cmp.Or(b.Severity.getRank()-a.Severity.getRank(), b.Periods[0].Start.Compare(a.Periods[0].Start), cmp.Compare(a.ID, b.ID))
	})
	slices.SortFunc(upcoming, func(a, b Disruption) int {
		return cmp.Or(a.Periods[0].Start.Compare(b.Periods[0].Start), cmp.Compare(a.ID, b.ID))
	})
	return append(inForce, upcoming...)
}
