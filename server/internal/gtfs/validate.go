package gtfs

import (
	"cmp"
	"math"
	"slices"

	"bimmel/server/internal/geo"
)

// removeUnusableTrips establishes the guarantees of Trip, and removes each trip that cannot meet them.
func (im *importer) removeUnusableTrips() {
	usable := im.feed.Trips[:0]
	for _, trip := range im.feed.Trips {
		if reason := cmp.Or(im.checkReferences(&trip), im.normalizeStopTimes(&trip)); reason != "" {
			im.skipRow(reason)
			continue
		}
		if trip.Shape != NoShape && len(im.feed.Shapes[trip.Shape]) < 2 {
			trip.Shape = NoShape
		}
		usable = append(usable, trip)
	}
	im.feed.Trips = usable
}

// checkReferences returns the reason to skip trip, or "".
func (im *importer) checkReferences(trip *Trip) string {
	if trip.Route == noRoute {
		return "stop_times.txt: trip_id is not in trips.txt"
	}
	if im.feed.Routes[trip.Route].ID == "" {
		return "trips.txt: route_id is not in routes.txt"
	}
	if service := &im.feed.Services[trip.Service]; service.Period == (Period{}) && len(service.Added) == 0 {
		return "trips.txt: service_id has no dates"
	}
	return ""
}

// normalizeStopTimes sorts and completes the stop times. It returns the reason to skip trip, or "".
func (im *importer) normalizeStopTimes(trip *Trip) string {
	slices.SortStableFunc(trip.StopTimes, func(a, b StopTime) int { return cmp.Compare(a.Sequence, b.Sequence) })
	trip.StopTimes = slices.DeleteFunc(slices.Compact(trip.StopTimes), func(stopTime StopTime) bool {
		isUnknown := im.feed.Stops[stopTime.Stop].ID == ""
		if isUnknown {
			im.skipRow("stop_times.txt: stop_id is not in stops.txt or has no position")
		}
		return isUnknown
	})
	stopTimes := trip.StopTimes
	if len(stopTimes) < 2 {
		return "trips.txt: trip has fewer than two stops"
	}

	lastTimed := 0
	for i := range stopTimes {
		current := &stopTimes[i]
		if i > 0 && current.Sequence == stopTimes[i-1].Sequence {
			return "trips.txt: trip repeats a stop_sequence"
		}
		if current.Arrival == NoTime || current.Departure == NoTime {
			known := max(current.Arrival, current.Departure)
			current.Arrival, current.Departure = known, known
		}
		if current.Arrival == NoTime {
			if i == 0 || i == len(stopTimes)-1 {
				return "trips.txt: trip has no time at its first or last stop"
			}
			continue
		}
		if current.Departure < current.Arrival || (i > 0 && current.Arrival < stopTimes[lastTimed].Departure) {
			return "trips.txt: trip's times decrease"
		}
		if i-lastTimed > 1 {
			im.interpolateTimes(stopTimes[lastTimed : i+1])
		}
		lastTimed = i
	}
	return ""
}

// interpolateTimes sets the times between the first and the last element in proportion to distance.
func (im *importer) interpolateTimes(stopTimes []StopTime) {
	last := len(stopTimes) - 1
	meters := make([]float64, len(stopTimes))
	for i := 1; i <= last; i++ {
		step := geo.Distance(im.feed.Stops[stopTimes[i-1].Stop].Position, im.feed.Stops[stopTimes[i].Stop].Position)
		meters[i] = meters[i-1] + max(step, 1)
	}
	start := stopTimes[0].Departure
	duration := float64(stopTimes[last].Arrival - start)
	for i := 1; i < last; i++ {
		seconds := start + int32(math.Round(duration*meters[i]/meters[last]))
		stopTimes[i].Arrival, stopTimes[i].Departure = seconds, seconds
	}
}
