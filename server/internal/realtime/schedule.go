package realtime

import (
	"cmp"
	"math"
	"slices"
	"strings"

	gtfsrt "github.com/MobilityData/gtfs-realtime-bindings/golang/gtfs"

	"bimmel/server/internal/timetable"
)

type (
	stopTimeUpdate = gtfsrt.TripUpdate_StopTimeUpdate
	stopTimeEvent  = gtfsrt.TripUpdate_StopTimeEvent
)

// schedule is the plan of one run. Its slices are parallel.
type schedule struct {
	tt        *timetable.Timetable
	dayStart  int64
	platforms []timetable.PlatformIndex
	sequences []uint32
	stopTimes []timetable.StopTime
}

// assignUpdates returns the update for each position, or nil where there is none. It returns false if most of
// the updates fit no position: their trip_id then belongs to another feed release.
func (s *schedule) assignUpdates(updates []*stopTimeUpdate) ([]*stopTimeUpdate, bool) {
	assigned := make([]*stopTimeUpdate, len(s.platforms))
	previous, fitCount := -1, 0
	for _, update := range updates {
		position, ok := s.findPosition(update, previous)
		if !ok {
			continue
		}
		previous = position
		fitCount++
		// A platform change can come as SKIPPED at the old platform and SCHEDULED at the new one.
		if assigned[position] == nil || !isSkipped(update) {
			assigned[position] = update
		}
	}
	return assigned, 2*fitCount >= len(updates)
}

// findPosition uses stop_sequence unless stop_id contradicts it. previous is the position of the preceding update.
func (s *schedule) findPosition(update *stopTimeUpdate, previous int) (int, bool) {
	if update.StopSequence != nil {
		position, ok := slices.BinarySearch(s.sequences, update.GetStopSequence())
		if ok && (update.GetStopId() == "" || s.isAtStop(position, update.GetStopId())) {
			return position, true
		}
	}
	if update.GetStopId() == "" {
		return 0, false
	}
	if position, ok := s.findVisit(update, previous+1); ok {
		return position, true
	}
	return previous, previous >= 0 && s.isAtStop(previous, update.GetStopId())
}

// findVisit returns a visit to the update's stop at or after start: the one nearest to the update's absolute
// time if it has one, and else the first.
func (s *schedule) findVisit(update *stopTimeUpdate, start int) (nearest int, found bool) {
	eventTime := cmp.Or(update.GetDeparture().GetTime(), update.GetArrival().GetTime())
	nearestDistance := math.Inf(1)
	for position := start; position < len(s.platforms); position++ {
		if !s.isAtStop(position, update.GetStopId()) {
			continue
		}
		if eventTime == 0 {
			return position, true
		}
		if distance := math.Abs(float64(eventTime - s.dayStart - int64(s.stopTimes[position].Departure))); distance < nearestDistance {
			nearest, nearestDistance, found = position, distance, true
		}
	}
	return nearest, found
}

// isAtStop also accepts the national ID of a platform that the timetable lacks.
func (s *schedule) isAtStop(position int, stopID string) bool {
	planned := s.tt.Platforms[s.platforms[position]].Stop
	if stop, ok := s.tt.FindStop(stopID); ok {
		return stop == planned
	}
	suffix, ok := strings.CutPrefix(stopID, s.tt.Stops[planned].ID)
	return ok && strings.HasPrefix(suffix, ":")
}

// findNewPlatform returns the platform that update names, if it is another platform of the planned stop.
func (s *schedule) findNewPlatform(position int, update *stopTimeUpdate) (timetable.PlatformIndex, bool) {
	planned := s.platforms[position]
	platform, ok := s.tt.FindPlatform(cmp.Or(update.GetStopTimeProperties().GetAssignedStopId(), update.GetStopId()))
	if !ok || platform == planned || s.tt.Platforms[platform].Stop != s.tt.Platforms[planned].Stop {
		return 0, false
	}
	return platform, true
}

func isSkipped(update *stopTimeUpdate) bool {
	return update.GetScheduleRelationship() == gtfsrt.TripUpdate_StopTimeUpdate_SKIPPED
}
