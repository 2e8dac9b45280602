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
	timetable           *timetable.Timetable
	firstDate, lastDate timetable.Date

	// regularRuns holds the runs that serve the current pattern as scheduled, which nearly all do.
	regularRuns []routeRun
	// groups holds the other runs, and groupsByStops indexes it.
	groups        []*route
	groupsByStops map[string]*route
	// linkedTrips holds the trips with a stay-seated connection. They are added last, as chains.
	linkedTrips []tripKey
}

func buildNetwork(graph *transferGraph, overlay *realtime.Overlay, date timetable.Date) *network {
	tt, delays := graph.timetable, overlay.Delays()
	network := &network{graph: graph, overlay: overlay, epoch: tt.DayStart(date)}
	network.horizons = [directionCount]int32{forward: network.getOffset(date + 2), backward: -network.getOffset(date - 1)}

	builder := networkBuilder{network: network, timetable: tt, groupsByStops: map[string]*route{}}
	builder.firstDate, builder.lastDate = tt.DatesBetween(
		time.Unix(tt.DayStart(date-1)-int64(delays.Max), 0),
		time.Unix(tt.DayStart(date+2)-int64(delays.Min), 0),
	)
	for pattern := range tt.Patterns {
		builder.addPattern(&tt.Patterns[pattern])
	}
	for _, added := range overlay.AddedTrips() {
		if key := (tripKey{trip: realtime.NoTrip, date: added.Date, added: added}); builder.isUsable(key) {
			builder.addIrregularRun(key)
		}
	}
	builder.addChains()
	for _, group := range builder.groups {
		builder.addRoutes(group.stops, group.runs)
	}

	for direction := range directionCount {
		network.visits[direction] = buildVisits(network.routes, len(graph.nodes), direction)
	}
	network.hops = buildHops(graph, network.routes)
	return network
}

func (b *networkBuilder) addPattern(pattern *timetable.Pattern) {
	tt := b.timetable
	b.regularRuns = b.regularRuns[:0]
	var regularKey tripKey
	for date := b.firstDate; date <= b.lastDate; date++ {
		for trip := pattern.FirstTrip; trip < pattern.FirstTrip+timetable.TripIndex(pattern.TripCount); trip++ {
			switch key := (tripKey{trip: trip, date: date}); {
			case !tt.RunsOn(trip, date) || !b.isUsable(key):
			case len(tt.NextTrips(trip)) > 0 || len(tt.PreviousTrips(trip)) > 0:
				b.linkedTrips = append(b.linkedTrips, key)
			case b.isRegular(key):
				b.regularRuns, regularKey = append(b.regularRuns, b.buildRun(key)), key
			default:
				b.addIrregularRun(key)
			}
		}
	}
	if len(b.regularRuns) > 0 {
		b.addRoutes(b.buildStops(regularKey), b.regularRuns)
	}
}

// isUsable reports whether the trip is not cancelled and overlaps the network's three days.
func (b *networkBuilder) isUsable(key tripKey) bool {
	trip := b.resolveTrip(key)
	departure, arrival := b.computeTimeSpan(&trip)
	return !trip.IsCancelled && arrival >= -b.horizons[backward] && departure <= b.horizons[forward]
}

// computeTimeSpan returns the expected first departure and last arrival of the trip, as network times.
func (b *networkBuilder) computeTimeSpan(trip *realtime.Run) (departure, arrival int32) {
	offset, last := b.getOffset(trip.Date), len(trip.StopTimes)-1
	return offset + trip.StopTimes[0].Departure + trip.StopAt(0).DepartureDelay,
		offset + trip.StopTimes[last].Arrival + trip.StopAt(last).ArrivalDelay
}

// isRegular reports whether buildStops gives the same result for the scheduled trip as for its pattern in general.
func (b *networkBuilder) isRegular(key tripKey) bool {
	changesStop := func(stop realtime.StopUpdate) bool { return stop.IsSkipped || stop.HasNewPlatform }
	update := b.overlay.FindUpdate(key.trip, key.date)
	return !b.graph.hasTripRule[key.trip] && (update == nil || !slices.ContainsFunc(update.Stops, changesStop))
}

func (b *networkBuilder) addIrregularRun(trips ...tripKey) {
	stops := b.buildStops(trips...)
	key := encodeStops(stops)
	group := b.groupsByStops[key]
	if group == nil {
		group = &route{stops: stops}
		b.groups, b.groupsByStops[key] = append(b.groups, group), group
	}
	group.runs = append(group.runs, b.buildRun(trips...))
}

// buildRun shares the stop times of the timetable unless real-time data or a chain changes them.
func (b *networkBuilder) buildRun(trips ...tripKey) routeRun {
	run := routeRun{firstTrip: int32(len(b.trips))}
	b.trips = append(b.trips, trips...)
	if first := b.resolveTrip(trips[0]); len(trips) == 1 && first.Stops == nil {
		run.stopTimes, run.offset = first.StopTimes, b.getOffset(first.Date)
	} else {
		run.stopTimes = b.computeExpectedTimes(trips)
	}
	return run
}

func (b *networkBuilder) buildStops(trips ...tripKey) []routeStop {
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

// addRoutes distributes runs over routes in which none overtakes another. It overwrites runs.
func (b *networkBuilder) addRoutes(stops []routeStop, runs []routeRun) {
	slices.SortFunc(runs, func(a, b routeRun) int { return cmp.Compare(a.getDeparture(0), b.getDeparture(0)) })
	for len(runs) > 0 {
		var overtaking []routeRun
		ordered := runs[:1]
		for _, run := range runs[1:] {
			if ordered[len(ordered)-1].precedes(&run) {
				ordered = append(ordered, run)
			} else {
				overtaking = append(overtaking, run)
			}
		}
		b.routes, runs = append(b.routes, newRoute(stops, ordered)), overtaking
	}
}
