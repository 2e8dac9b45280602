package realtime

import (
	"slices"

	gtfsrt "github.com/MobilityData/gtfs-realtime-bindings/golang/gtfs"

	"bimmel/server/internal/gtfs"
	"bimmel/server/internal/timetable"
)

// maxRunDistanceSeconds limits how far from the feed's timestamp a run may be if the update has no start_date.
const maxRunDistanceSeconds = 12 * 60 * 60

// runKey identifies a trip on one service date.
type runKey struct {
	trip timetable.TripIndex
	date timetable.Date
}

// findFeedTrip returns no trips if route_id names another line: a new feed release has then reused the trip_id.
func (b *builder) findFeedTrip(descriptor *gtfsrt.TripDescriptor) timetable.FeedTrip {
	tripLine, _ := b.tt.FindLineByTrip(descriptor.GetTripId())
	if routeLine, ok := b.tt.FindLineByRoute(descriptor.GetRouteId()); ok && routeLine != tripLine {
		return timetable.FeedTrip{}
	}
	feedTrip, _ := b.tt.FindFeedTrip(descriptor.GetTripId())
	return feedTrip
}

// selectRun returns the only run of trips that descriptor can mean.
func (b *builder) selectRun(trips []timetable.TripIndex, descriptor *gtfsrt.TripDescriptor) (runKey, bool) {
	if len(trips) > 1 {
		trips = b.filterByStartTime(slices.Clone(trips), descriptor.GetStartTime())
	}
	var selected runKey
	runCount := 0
	for _, trip := range trips {
		if date, ok := b.selectDate(trip, descriptor.GetStartDate()); ok {
			selected = runKey{trip: trip, date: date}
			runCount++
		}
	}
	return selected, runCount == 1
}

// selectDate returns startDate, or without one the service date of the run nearest to the feed's timestamp.
func (b *builder) selectDate(trip timetable.TripIndex, startDate string) (nearest timetable.Date, found bool) {
	if startDate != "" {
		date, err := gtfs.ParseDate(startDate)
		return date, err == nil && b.tt.RunsOn(trip, date)
	}
	stopTimes := b.tt.StopTimes(trip)
	nearestDistance := int64(maxRunDistanceSeconds)
	today := b.tt.DateOf(b.timestamp)
	for date := today - 2; date <= today+1; date++ {
		now := b.timestamp.Unix() - b.tt.DayStart(date)
		distance := max(int64(stopTimes[0].Departure)-now, now-int64(stopTimes[len(stopTimes)-1].Arrival), 0)
		if distance < nearestDistance && b.tt.RunsOn(trip, date) {
			nearest, nearestDistance, found = date, distance, true
		}
	}
	return nearest, found
}

// findTripsByRoute returns the trips with the route, direction and start time of descriptor.
func (b *builder) findTripsByRoute(descriptor *gtfsrt.TripDescriptor) []timetable.TripIndex {
	line, ok := b.tt.FindLineByRoute(descriptor.GetRouteId())
	if !ok {
		return nil
	}
	var trips []timetable.TripIndex
	for _, index := range b.tt.Lines[line].Patterns {
		pattern := &b.tt.Patterns[index]
		for offset := range timetable.TripIndex(pattern.TripCount) {
			trip := pattern.FirstTrip + offset
			if descriptor.DirectionId == nil || descriptor.GetDirectionId() == uint32(b.tt.Trips[trip].Direction) {
				trips = append(trips, trip)
			}
		}
	}
	return b.filterByStartTime(trips, descriptor.GetStartTime())
}

// filterByStartTime filters trips in place. Without a valid startTime, no trip remains.
func (b *builder) filterByStartTime(trips []timetable.TripIndex, startTime string) []timetable.TripIndex {
	seconds, err := gtfs.ParseTime(startTime)
	if err != nil {
		return nil
	}
	return slices.DeleteFunc(trips, func(trip timetable.TripIndex) bool {
		first := b.tt.StopTimes(trip)[0]
		return first.Departure != seconds && first.Arrival != seconds
	})
}
