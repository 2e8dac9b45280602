package realtime

import (
	"cmp"
	"strings"
	"time"

	gtfsrt "github.com/MobilityData/gtfs-realtime-bindings/golang/gtfs"

	"bimmel/server/internal/gtfs"
	"bimmel/server/internal/timetable"
)

// maxAddedTripSeconds limits the stop times of an added trip, counted from the start of its service date.
const maxAddedTripSeconds = 48 * 60 * 60

// addTrip adds a trip whose update lists every stop with absolute times.
func (b *builder) addTrip(update *gtfsrt.TripUpdate) bool {
	date, err := gtfs.ParseDate(update.GetTrip().GetStartDate())
	if err != nil && len(update.GetStopTimeUpdate()) > 0 {
		firstArrival, _ := computePlannedTimes(update.GetStopTimeUpdate()[0])
		date = b.tt.DateOf(time.Unix(firstArrival, 0))
	}
	return b.addListedTrip(update, update.GetTrip().GetTripId(), date)
}

// replaceTrip hides a scheduled run, and adds the listed stops under its ID.
func (b *builder) replaceTrip(update *gtfsrt.TripUpdate) bool {
	feedTrip := b.findFeedTrip(update.GetTrip())
	replaced, ok := b.selectRun(feedTrip.Trips, update.GetTrip())
	if !ok || !b.addListedTrip(update, b.tt.Trips[replaced.trip].ID, replaced.date) {
		return false
	}
	b.updates[replaced] = b.cancelRun(replaced, true)
	b.isMatchedByID[replaced] = true
	return true
}

// addListedTrip leaves out the stops that the timetable lacks, and those without a usable time.
func (b *builder) addListedTrip(update *gtfsrt.TripUpdate, id string, date timetable.Date) bool {
	line, ok := b.findLine(update.GetTrip())
	if !ok {
		return false
	}
	plan := schedule{tt: b.tt, dayStart: b.tt.DayStart(date)}
	var stopUpdates []*stopTimeUpdate
	earliest := int64(0)
	for index, stop := range update.GetStopTimeUpdate() {
		platform, isKnown := b.tt.FindPlatform(stop.GetStopId())
		arrival, departure := computePlannedTimes(stop)
		arrival, departure = arrival-plan.dayStart, departure-plan.dayStart
		if !isKnown || arrival < earliest || departure > maxAddedTripSeconds {
			continue
		}
		earliest = departure
		stopUpdates = append(stopUpdates, stop)
		plan.platforms = append(plan.platforms, platform)
		plan.sequences = append(plan.sequences, uint32(index+1))
		plan.stopTimes = append(plan.stopTimes, timetable.StopTime{Arrival: int32(arrival), Departure: int32(departure)})
	}
	if len(stopUpdates) < 2 {
		return false
	}
	lastStop := b.tt.StopOf(plan.platforms[len(plan.platforms)-1])
	trip := &AddedTrip{ID: id, Date: date, Line: line, Headsign: lastStop.FullName, Direction: uint8(min(update.GetTrip().GetDirectionId(), 1))}
	return b.storeAddedTrip(trip, plan, stopUpdates, update)
}

// duplicateTrip copies a scheduled trip to the ID, date and start time in trip_properties.
func (b *builder) duplicateTrip(update *gtfsrt.TripUpdate) bool {
	properties := update.GetTripProperties()
	feedTrip := b.findFeedTrip(update.GetTrip())
	_, isIDTaken := b.tt.FindFeedTrip(properties.GetTripId())
	date, dateErr := gtfs.ParseDate(properties.GetStartDate())
	startTime, timeErr := gtfs.ParseTime(properties.GetStartTime())
	if len(feedTrip.Trips) == 0 || isIDTaken || dateErr != nil || timeErr != nil {
		return false
	}
	original := feedTrip.Trips[0]
	pattern, stopTimes := b.tt.PatternOf(original), b.tt.StopTimes(original)
	plan := schedule{tt: b.tt, dayStart: b.tt.DayStart(date), platforms: pattern.Platforms, sequences: feedTrip.Sequences}
	shift := startTime - stopTimes[0].Departure
	for _, stopTime := range stopTimes {
		plan.stopTimes = append(plan.stopTimes, timetable.StopTime{Arrival: stopTime.Arrival + shift, Departure: stopTime.Departure + shift})
	}
	stopUpdates, ok := plan.assignUpdates(update.GetStopTimeUpdate())
	details := &b.tt.Trips[original]
	trip := &AddedTrip{ID: properties.GetTripId(), Date: date, Line: pattern.Line, Headsign: details.Headsign, Direction: details.Direction}
	return ok && b.storeAddedTrip(trip, plan, stopUpdates, update)
}

func (b *builder) storeAddedTrip(trip *AddedTrip, plan schedule, stopUpdates []*stopTimeUpdate, update *gtfsrt.TripUpdate) bool {
	if trip.ID == "" {
		return false
	}
	headsign := findField(update.GetTripProperties().ProtoReflect().GetUnknown(), tripHeadsignField)
	trip.Headsign = cmp.Or(strings.ToValidUTF8(string(headsign), ""), trip.Headsign)
	trip.Platforms, trip.Sequences, trip.StopTimes = plan.platforms, plan.sequences, plan.stopTimes
	trip.Stops = plan.predictStops(stopUpdates, update.Delay)
	b.added[addedTripKey{id: trip.ID, date: trip.Date}] = trip
	return true
}

// computePlannedTimes returns Unix times, or 0 for a stop without an absolute time. arrival is at most departure.
func computePlannedTimes(stop *stopTimeUpdate) (arrival, departure int64) {
	subtractDelay := func(event *stopTimeEvent) int64 {
		if event.GetTime() <= 0 || event.GetTime() > maxUnixSeconds {
			return 0
		}
		return event.GetTime() - int64(event.GetDelay())
	}
	arrival, departure = subtractDelay(stop.GetArrival()), subtractDelay(stop.GetDeparture())
	departure = cmp.Or(departure, arrival)
	return min(cmp.Or(arrival, departure), departure), departure
}
