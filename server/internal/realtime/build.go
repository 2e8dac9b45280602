package realtime

import (
	"maps"
	"slices"
	"time"

	gtfsrt "github.com/MobilityData/gtfs-realtime-bindings/golang/gtfs"

	"bimmel/server/internal/timetable"
)

// Trip relationships that the generated bindings lack, or mark as deprecated although the standard restored them.
const (
	relationshipReplacement gtfsrt.TripDescriptor_ScheduleRelationship = 5
	relationshipDeleted     gtfsrt.TripDescriptor_ScheduleRelationship = 7
	relationshipNew         gtfsrt.TripDescriptor_ScheduleRelationship = 8
)

// MatchCount counts trip updates and those of them that were applied.
type MatchCount struct {
	Matched, Total int
}

func (c MatchCount) add(isMatched bool) MatchCount {
	c.Total++
	if isMatched {
		c.Matched++
	}
	return c
}

// Report tells how well a message fits the timetable.
type Report struct {
	MatchCount
	// Areas leaves out trains, whose routes also have trips outside the region.
	Areas map[timetable.Area]MatchCount
}

// builder holds the state of one BuildOverlay call.
type builder struct {
	tt        *timetable.Timetable
	timestamp time.Time
	updates   map[runKey]TripUpdate
	// isMatchedByID holds the runs whose update named them by trip_id.
	isMatchedByID map[runKey]bool
	added         map[addedTripKey]*AddedTrip
}

// BuildOverlay applies the trip updates of message to tt. It drops those that fit no run or several.
func BuildOverlay(tt *timetable.Timetable, message *Message) (*Overlay, Report) {
	b := &builder{
		tt:            tt,
		timestamp:     message.Timestamp,
		updates:       make(map[runKey]TripUpdate, len(message.TripUpdates)),
		isMatchedByID: make(map[runKey]bool, len(message.TripUpdates)),
		added:         map[addedTripKey]*AddedTrip{},
	}
	report := Report{Areas: map[timetable.Area]MatchCount{}}
	for _, encoded := range message.TripUpdates {
		update := &gtfsrt.TripUpdate{}
		isMatched := decodeMessage(encoded, update) == nil && b.applyUpdate(update)
		report.MatchCount = report.add(isMatched)
		if line, ok := b.findLine(update.GetTrip()); ok && !tt.Lines[line].Mode.IsRail() {
			for _, area := range tt.Lines[line].Areas.List() {
				report.Areas[area] = report.Areas[area].add(isMatched)
			}
		}
	}
	return newOverlay(tt, message.Timestamp, slices.Collect(maps.Values(b.updates)), b.added), report
}

func (b *builder) applyUpdate(update *gtfsrt.TripUpdate) bool {
	switch update.GetTrip().GetScheduleRelationship() {
	case gtfsrt.TripDescriptor_ADDED, relationshipNew:
		// Some producers mark a trip as added although the timetable has it.
		return b.applyByID(update) || b.addTrip(update)
	case relationshipReplacement:
		return b.replaceTrip(update)
	case gtfsrt.TripDescriptor_DUPLICATED:
		return b.duplicateTrip(update)
	default:
		return b.applyByID(update) || b.applyByRoute(update)
	}
}

func (b *builder) applyByID(update *gtfsrt.TripUpdate) bool {
	feedTrip := b.findFeedTrip(update.GetTrip())
	matched, ok := b.selectRun(feedTrip.Trips, update.GetTrip())
	if !ok {
		return false
	}
	result, ok := b.convertUpdate(matched, feedTrip.Sequences, update)
	// Merged duplicates have one update each: one without content does not replace the other.
	if ok && (!b.isMatchedByID[matched] || hasContent(result)) {
		b.updates[matched] = result
		b.isMatchedByID[matched] = true
	}
	return ok
}

// applyByRoute identifies the run by route and start time. That serves updates without a trip_id, and those
// with the trip_id of another feed release if a stop_id confirms the run.
func (b *builder) applyByRoute(update *gtfsrt.TripUpdate) bool {
	descriptor := update.GetTrip()
	hasStopID := slices.ContainsFunc(update.GetStopTimeUpdate(), func(stop *stopTimeUpdate) bool { return stop.GetStopId() != "" })
	if descriptor.GetTripId() != "" && !hasStopID {
		return false
	}
	matched, ok := b.selectRun(b.findTripsByRoute(descriptor), descriptor)
	if !ok {
		return false
	}
	result, ok := b.convertUpdate(matched, b.tt.Trips[matched.trip].Sequences, update)
	if ok && !b.isMatchedByID[matched] {
		b.updates[matched] = result
	}
	return ok
}

func (b *builder) convertUpdate(matched runKey, sequences []uint32, update *gtfsrt.TripUpdate) (TripUpdate, bool) {
	plan := schedule{
		tt:        b.tt,
		dayStart:  b.tt.DayStart(matched.date),
		platforms: b.tt.PatternOf(matched.trip).Platforms,
		sequences: sequences,
		stopTimes: b.tt.StopTimes(matched.trip),
	}
	stopUpdates, ok := plan.assignUpdates(update.GetStopTimeUpdate())
	if !ok {
		return TripUpdate{}, false
	}
	relationship := update.GetTrip().GetScheduleRelationship()
	if relationship == gtfsrt.TripDescriptor_CANCELED || relationship == relationshipDeleted {
		return b.cancelRun(matched, relationship == relationshipDeleted), true
	}
	return TripUpdate{Trip: matched.trip, Date: matched.date, Stops: plan.predictStops(stopUpdates, update.Delay)}, true
}

func (b *builder) cancelRun(cancelled runKey, isHidden bool) TripUpdate {
	stops := slices.Repeat([]StopUpdate{{IsSkipped: true}}, len(b.tt.PatternOf(cancelled.trip).Platforms))
	return TripUpdate{Trip: cancelled.trip, Date: cancelled.date, IsCancelled: true, IsHidden: isHidden, Stops: stops}
}

func (b *builder) findLine(descriptor *gtfsrt.TripDescriptor) (timetable.LineIndex, bool) {
	if line, ok := b.tt.FindLineByRoute(descriptor.GetRouteId()); ok {
		return line, true
	}
	return b.tt.FindLineByTrip(descriptor.GetTripId())
}

func hasContent(update TripUpdate) bool {
	return slices.ContainsFunc(update.Stops, func(stop StopUpdate) bool { return stop != StopUpdate{} })
}
