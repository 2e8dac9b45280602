package journey

import (
	"cmp"
	"slices"

	"bimmel/server/internal/feed"
	"bimmel/server/internal/geo"
	"bimmel/server/internal/realtime"
	"bimmel/server/internal/timetable"
)

// outcome holds the three criteria of a journey. Times are Unix times.
type outcome struct {
	Departure, Arrival int64
	Transfers          int
}

// bruteForce tries every sequence of rides. It shares no search code with the router.
type bruteForce struct {
	tt    *timetable.Timetable
	query Query
	runs  []*realtime.Run
}

func newBruteForce(snapshot *feed.Snapshot, query Query) *bruteForce {
	tt := snapshot.Timetable
	search := &bruteForce{tt: tt, query: query}
	addRun := func(run realtime.Run) {
		if !run.IsCancelled && (!query.Filters.TicketCoveredOnly || IsTicketCovered(tt.Lines[run.Line].Mode)) {
			search.runs = append(search.runs, &run)
		}
	}
	for date := tt.FirstDate; date <= tt.LastDate; date++ {
		for trip := range timetable.TripIndex(len(tt.Trips)) {
			if tt.RunsOn(trip, date) {
				addRun(snapshot.Overlay.ScheduledRun(tt, trip, date))
			}
		}
	}
	for _, added := range snapshot.Overlay.AddedTrips() {
		addRun(added.Run())
	}
	return search
}

func (b *bruteForce) getDeparture(call Call) int64 {
	return b.tt.DayStart(call.Run.Date) + int64(call.Run.StopTimes[call.Position].Departure+call.Run.StopAt(call.Position).DepartureDelay)
}

func (b *bruteForce) getArrival(call Call) int64 {
	return b.tt.DayStart(call.Run.Date) + int64(call.Run.StopTimes[call.Position].Arrival+call.Run.StopAt(call.Position).ArrivalDelay)
}

func (b *bruteForce) canUse(call Call) bool {
	hasBarrier := b.tt.Platforms[call.Platform()].Wheelchair == timetable.WheelchairNo
	return !call.Run.StopAt(call.Position).IsSkipped && (!b.query.Filters.StepFreeOnly || !hasBarrier)
}

func (b *bruteForce) canBoard(call Call) bool {
	return b.canUse(call) && call.Position < len(call.Run.Platforms)-1 && (call.Run.IsAdded() || b.tt.PatternOf(call.Run.Trip).CanBoard[call.Position])
}

func (b *bruteForce) canAlight(call Call) bool {
	return b.canUse(call) && call.Position > 0 && (call.Run.IsAdded() || b.tt.PatternOf(call.Run.Trip).CanAlight[call.Position])
}

func (b *bruteForce) canTransfer(from, to Call) bool {
	if b.getDeparture(to) < b.getArrival(from) {
		return false
	}
	seconds, ok := b.tt.FindMinTransferBetween(from.getTransferEnd(), to.getTransferEnd())
	return ok && b.getDeparture(to)-b.getArrival(from) >= int64(seconds)
}

func (b *bruteForce) canStaySeated(from, to *realtime.Run) bool {
	last, first := Call{Run: from, Position: len(from.Platforms) - 1}, Call{Run: to}
	return !from.IsAdded() && from.Date == to.Date && slices.Contains(b.tt.NextTrips(from.Trip), to.Trip) &&
		to.StopTimes[0].Departure >= from.StopTimes[last.Position].Arrival && b.getDeparture(first) >= b.getArrival(last)
}

func (b *bruteForce) findWalkSeconds(location Location, call Call) (int64, bool) {
	meters, limit := location.measureDistance(b.tt, call.Platform()), float64(geo.MaxTransferMeters)
	if location.Stop == NoStop {
		limit = geo.MaxAccessMeters
	}
	return int64(geo.EstimateWalk(meters).Seconds), meters <= limit
}

// appendExits appends every call at which a rider who is on board at boarding can alight.
func (b *bruteForce) appendExits(exits []Call, boarding Call) []Call {
	for position := boarding.Position + 1; position < len(boarding.Run.Platforms); position++ {
		if call := (Call{Run: boarding.Run, Position: position}); b.canAlight(call) {
			exits = append(exits, call)
		}
	}
	for _, next := range b.runs {
		if b.canStaySeated(boarding.Run, next) {
			exits = b.appendExits(exits, Call{Run: next})
		}
	}
	return exits
}

func (b *bruteForce) findAllOutcomes() []outcome {
	var boardings []Call
	for _, run := range b.runs {
		for position := range run.Platforms {
			if call := (Call{Run: run, Position: position}); b.canBoard(call) {
				boardings = append(boardings, call)
			}
		}
	}
	var outcomes []outcome
	connections, exitsByBoarding := map[Call][]Call{}, map[Call][]Call{}
	for _, boarding := range boardings {
		exitsByBoarding[boarding] = b.appendExits(nil, boarding)
	}
	date := b.tt.DateOf(b.query.Time)
	for _, first := range boardings {
		access, ok := b.findWalkSeconds(b.query.From, first)
		if !ok || b.getDeparture(first)-access < b.tt.DayStart(date-1) {
			continue
		}
		current, visited := []Call{first}, map[Call]bool{first: true}
		for transfers := 0; transfers <= MaxTransfers; transfers++ {
			var exits, next []Call
			for _, boarding := range current {
				exits = append(exits, exitsByBoarding[boarding]...)
			}
			for _, exit := range exits {
				if egress, ok := b.findWalkSeconds(b.query.To, exit); ok && b.getArrival(exit)+egress <= b.tt.DayStart(date+2) {
					outcomes = append(outcomes, outcome{b.getDeparture(first) - access, b.getArrival(exit) + egress, transfers})
				}
				if _, isKnown := connections[exit]; !isKnown {
					connections[exit] = slices.DeleteFunc(slices.Clone(boardings), func(to Call) bool { return !b.canTransfer(exit, to) })
				}
				for _, boarding := range connections[exit] {
					if !visited[boarding] {
						visited[boarding] = true
						next = append(next, boarding)
					}
				}
			}
			current = next
		}
	}
	return outcomes
}

// findBestOutcomes applies the selection rule of docs/journeys.md to all outcomes.
func (b *bruteForce) findBestOutcomes() []outcome {
	// Mirroring turns an arrive-by query into a depart-at query.
	mirror, start := func(o outcome) outcome { return o }, b.query.Time.Unix()
	if b.query.ArriveBy {
		mirror, start = func(o outcome) outcome { return outcome{-o.Arrival, -o.Departure, o.Transfers} }, -start
	}
	var all, best []outcome
	for _, found := range b.findAllOutcomes() {
		if found = mirror(found); found.Departure >= start {
			all = append(all, found)
		}
	}
	slices.SortFunc(all, func(x, y outcome) int {
		return cmp.Or(cmp.Compare(x.Arrival, y.Arrival), cmp.Compare(x.Transfers, y.Transfers), cmp.Compare(x.Departure, y.Departure))
	})
	all = slices.Compact(all)
	for _, found := range all {
		isDominated := slices.ContainsFunc(all, func(other outcome) bool {
			return other != found && other.Departure >= found.Departure && other.Arrival <= found.Arrival &&
				(other.Transfers <= found.Transfers || other.Arrival+maxSlowdownSeconds < found.Arrival)
		})
		if !isDominated && len(best) < MaxJourneys {
			best = append(best, mirror(found))
		}
	}
	return best
}

// isFeasible reports whether a rider can follow the rides of journey.
func (b *bruteForce) isFeasible(journey Journey) bool {
	rides := journey.Rides()
	for index, ride := range rides {
		boarding, alighting := Call{Run: &ride.Run, Position: ride.Board}, Call{Run: &ride.Run, Position: ride.Alight}
		isLeft := index == len(rides)-1 || !rides[index+1].StaysSeated
		isPermitted := slices.ContainsFunc(b.runs, func(run *realtime.Run) bool { return run.ID == ride.Run.ID && run.Date == ride.Run.Date })
		if !isPermitted || (!ride.StaysSeated && !b.canBoard(boarding)) || (isLeft && !b.canAlight(alighting)) {
			return false
		}
		if index == 0 {
			continue
		}
		previous := rides[index-1]
		if ride.StaysSeated && !b.canStaySeated(&previous.Run, &ride.Run) {
			return false
		}
		if !ride.StaysSeated && !b.canTransfer(Call{Run: &previous.Run, Position: previous.Alight}, boarding) {
			return false
		}
	}
	return true
}
