package journey

import (
	"cmp"
	"encoding/binary"
	"slices"
	"strconv"
	"time"

	"bimmel/server/internal/realtime"
	"bimmel/server/internal/timetable"
)

// networkBuilder groups runs by their stops. A group is a route in which runs may still overtake each other.
type networkBuilder struct {
	*network
	timetable *timetable.Timetable

	groups []*route
	// patternGroups holds the runs that serve their pattern as scheduled, which nearly all do.
	patternGroups []*route
	otherGroups   map[string]*route
	// linkedTrips holds the trips with a stay-seated connection. They are added last, as chains.
	linkedTrips []tripKey
}

func buildNetwork(graph *transferGraph, overlay *realtime.Overlay, date timetable.Date) *network {
	tt := graph.timetable
	network := &network{graph: graph, overlay: overlay, epoch: tt.DayStart(date)}
	network.horizons = [directionCount]int32{forward: network.getOffset(date + 2), backward: -network.getOffset(date - 1)}

	builder := networkBuilder{
		network:       network,
		timetable:     tt,
		patternGroups: make([]*route, len(tt.Patterns)),
		otherGroups:   map[string]*route{},
	}
	delays := overlay.Delays()
	firstDate, lastDate := tt.DatesBetween(
		time.Unix(tt.DayStart(date-1)-int64(delays.Max), 0),
		time.Unix(tt.DayStart(date+2)-int64(delays.Min), 0),
	)
	for serviceDate := firstDate; serviceDate <= lastDate; serviceDate++ {
		builder.addScheduledTrips(serviceDate)
	}
	for _, added := range overlay.AddedTrips() {
		if key := (tripKey{trip: realtime.NoTrip, date: added.Date, added: added}); builder.isUsable(key) {
			builder.addRun([]tripKey{key})
		}
	}
	builder.addChains()

	for _, group := range builder.groups {
		network.routes = append(network.routes, splitOvertakingRuns(group)...)
	}
	for direction := range directionCount {
		network.visits[direction] = buildVisits(network.routes, len(graph.nodes), direction)
	}
	network.hops = buildHops(graph, network.routes)
	return network
}

func (b *networkBuilder) addScheduledTrips(date timetable.Date) {
	for trip := range timetable.TripIndex(len(b.timetable.Trips)) {
		key := tripKey{trip: trip, date: date}
		if !b.timetable.RunsOn(trip, date) || !b.isUsable(key) {
			continue
		}
		if len(b.timetable.NextTrips(trip)) > 0 || len(b.timetable.PreviousTrips(trip)) > 0 {
			b.linkedTrips = append(b.linkedTrips, key)
		} else {
			b.addRun([]tripKey{key})
		}
	}
}

// isUsable reports whether the trip is not cancelled and overlaps the network's three days.
func (b *networkBuilder) isUsable(key tripKey) bool {
	departure, arrival := b.computeTimeSpan(key)
	return !b.resolveTrip(key).IsCancelled && arrival >= -b.horizons[backward] && departure <= b.horizons[forward]
}

// computeTimeSpan returns the expected first departure and last arrival of the trip, as network times.
func (b *networkBuilder) computeTimeSpan(key tripKey) (departure, arrival int32) {
	trip, offset := b.resolveTrip(key), b.getOffset(key.date)
	last := len(trip.StopTimes) - 1
	return offset + trip.StopTimes[0].Departure + trip.StopAt(0).DepartureDelay,
		offset + trip.StopTimes[last].Arrival + trip.StopAt(last).ArrivalDelay
}

func (b *networkBuilder) addRun(trips []tripKey) {
	first := b.resolveTrip(trips[0])
	run := routeRun{stopTimes: first.StopTimes, trips: trips, offset: b.getOffset(first.Date)}
	if len(trips) > 1 || first.Stops != nil {
		run.stopTimes, run.offset = b.computeExpectedTimes(trips), 0
	}

	var group *route
	if len(trips) == 1 && b.followsPattern(first) {
		pattern := b.timetable.Trips[first.Trip].Pattern
		if b.patternGroups[pattern] == nil {
			b.patternGroups[pattern] = b.addGroup(b.buildStops(trips))
		}
		group = b.patternGroups[pattern]
	} else {
		stops := b.buildStops(trips)
		key := encodeStops(stops)
		if b.otherGroups[key] == nil {
			b.otherGroups[key] = b.addGroup(stops)
		}
		group = b.otherGroups[key]
	}
	group.runs = append(group.runs, run)
}

func (b *networkBuilder) addGroup(stops []routeStop) *route {
	group := &route{stops: stops}
	b.groups = append(b.groups, group)
	return group
}

// followsPattern reports whether buildStops gives the same result for trip as for its pattern's other trips.
func (b *networkBuilder) followsPattern(trip realtime.Run) bool {
	return !trip.IsAdded() && !b.graph.hasTripRule[trip.Trip] &&
		!slices.ContainsFunc(trip.Stops, func(stop realtime.StopUpdate) bool { return stop.IsSkipped || stop.HasNewPlatform })
}

func (b *networkBuilder) buildStops(trips []tripKey) []routeStop {
	var stops []routeStop
	for _, key := range trips {
		trip := b.resolveTrip(key)
		isCovered := IsTicketCovered(b.timetable.Lines[trip.Line].Mode)
		stops = slices.Grow(stops, len(trip.Platforms))
		for position := range trip.Platforms {
			canBoard, canAlight := position < len(trip.Platforms)-1, position > 0
			if !trip.IsAdded() {
				pattern := b.timetable.PatternOf(trip.Trip)
				canBoard, canAlight = pattern.CanBoard[position], pattern.CanAlight[position]
			}
			isServed := !trip.StopAt(position).IsSkipped
			stops = append(stops, routeStop{
				node:            b.graph.findNode(Call{Run: &trip, Position: position}.getTransferEnd()),
				canEnter:        [directionCount]bool{forward: canBoard && isServed, backward: canAlight && isServed},
				isTicketCovered: isCovered,
			})
		}
	}
	return stops
}

func encodeStops(stops []routeStop) string {
	key := []byte{}
	for _, stop := range stops {
		key = binary.LittleEndian.AppendUint32(key, uint32(stop.node))
		for _, flag := range [...]bool{stop.canEnter[forward], stop.canEnter[backward], stop.isTicketCovered} {
			key = strconv.AppendBool(key, flag)
		}
	}
	return string(key)
}

func (b *networkBuilder) computeExpectedTimes(trips []tripKey) []timetable.StopTime {
	var stopTimes []timetable.StopTime
	for _, key := range trips {
		trip, offset := b.resolveTrip(key), b.getOffset(key.date)
		stopTimes = slices.Grow(stopTimes, len(trip.StopTimes))
		for position, planned := range trip.StopTimes {
			update := trip.StopAt(position)
			stopTimes = append(stopTimes, timetable.StopTime{
				Arrival:   offset + planned.Arrival + update.ArrivalDelay,
				Departure: offset + planned.Departure + update.DepartureDelay,
			})
		}
	}
	return stopTimes
}

// splitOvertakingRuns distributes the runs of group over routes in which none overtakes another.
func splitOvertakingRuns(group *route) []route {
	slices.SortFunc(group.runs, func(a, b routeRun) int { return cmp.Compare(a.getDeparture(0), b.getDeparture(0)) })
	var routes []route
	for remaining := group.runs; len(remaining) > 0; {
		var overtaking []routeRun
		ordered := remaining[:1]
		for _, run := range remaining[1:] {
			if ordered[len(ordered)-1].precedes(&run) {
				ordered = append(ordered, run)
			} else {
				overtaking = append(overtaking, run)
			}
		}
		routes, remaining = append(routes, newRoute(group.stops, ordered)), overtaking
	}
	return routes
}
