package realtime

import (
	"math"

	gtfsrt "github.com/MobilityData/gtfs-realtime-bindings/golang/gtfs"
)

// A delay outside this range comes from a trip that the producer matched wrongly, and counts as no data.
const (
	minDelaySeconds = -30 * 60
	maxDelaySeconds = 8 * 60 * 60
)

// prediction is a delay in seconds. The zero value means "no data".
type prediction struct {
	delay   int32
	isKnown bool
}

func newPrediction(delay int64) prediction {
	if delay < minDelaySeconds || delay > maxDelaySeconds {
		return prediction{}
	}
	return prediction{delay: int32(delay), isKnown: true}
}

// predictStops propagates each delay forward to the next update. tripDelay, if not nil, holds until the first.
// updates is parallel to s.platforms.
func (s *schedule) predictStops(updates []*stopTimeUpdate, tripDelay *int32) []StopUpdate {
	stops := make([]StopUpdate, len(updates))
	var propagated prediction
	if tripDelay != nil {
		propagated = newPrediction(int64(*tripDelay))
	}
	for position, update := range updates {
		arrival, departure := s.predictStop(position, update, propagated)
		stop := StopUpdate{ArrivalDelay: arrival.delay, DepartureDelay: departure.delay, IsPredicted: departure.isKnown}
		stop.IsSkipped = isSkipped(update)
		if update != nil && !stop.IsSkipped {
			stop.NewPlatform, stop.HasNewPlatform = s.findNewPlatform(position, update)
		}
		stops[position], propagated = stop, departure
	}
	s.clampInferredTimes(stops, updates)
	s.enforceIncreasingTimes(stops)
	return stops
}

func (s *schedule) predictStop(position int, update *stopTimeUpdate, propagated prediction) (arrival, departure prediction) {
	if update.GetScheduleRelationship() == gtfsrt.TripUpdate_StopTimeUpdate_NO_DATA {
		return prediction{}, prediction{}
	}
	if isSkipped(update) || (!hasValue(update.GetArrival()) && !hasValue(update.GetDeparture())) {
		return propagated, propagated
	}
	arrival = s.convertEvent(update.GetArrival(), s.stopTimes[position].Arrival)
	departure = s.convertEvent(update.GetDeparture(), s.stopTimes[position].Departure)
	switch {
	case !departure.isKnown:
		return arrival, arrival
	case arrival.isKnown:
		return arrival, departure
	case propagated.isKnown:
		return propagated, departure
	default:
		return departure, departure
	}
}

// convertEvent prefers the event's absolute time to its delay.
func (s *schedule) convertEvent(event *stopTimeEvent, plannedSeconds int32) prediction {
	switch {
	case !hasValue(event):
		return prediction{}
	case event.GetTime() > 0:
		return newPrediction(event.GetTime() - s.dayStart - int64(plannedSeconds))
	default:
		return newPrediction(int64(event.GetDelay()))
	}
}

// clampInferredTimes moves times that the feed does not state back to the next one that it does, so that
// a vehicle that makes up time keeps its stated delay.
func (s *schedule) clampInferredTimes(stops []StopUpdate, updates []*stopTimeUpdate) {
	limit := int32(math.MaxInt32 / 2)
	for position := len(stops) - 1; position >= 0; position-- {
		stop, planned, update := &stops[position], s.stopTimes[position], updates[position]
		isStated := stop.IsPredicted && !stop.IsSkipped
		if !isStated || !hasValue(update.GetDeparture()) {
			stop.DepartureDelay = min(stop.DepartureDelay, limit-planned.Departure)
		}
		if !isStated || !hasValue(update.GetArrival()) {
			stop.ArrivalDelay = min(stop.ArrivalDelay, planned.Departure+stop.DepartureDelay-planned.Arrival)
		}
		limit = planned.Arrival + stop.ArrivalDelay
	}
}

func (s *schedule) enforceIncreasingTimes(stops []StopUpdate) {
	previous := int32(math.MinInt32 / 2)
	for position := range stops {
		stop, planned := &stops[position], s.stopTimes[position]
		stop.ArrivalDelay = max(stop.ArrivalDelay, previous-planned.Arrival)
		stop.DepartureDelay = max(stop.DepartureDelay, planned.Arrival+stop.ArrivalDelay-planned.Departure)
		previous = planned.Departure + stop.DepartureDelay
	}
}

func hasValue(event *stopTimeEvent) bool {
	return event != nil && (event.Delay != nil || event.GetTime() > 0)
}
