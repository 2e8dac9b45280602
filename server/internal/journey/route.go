package journey

import (
	"slices"

	"bimmel/server/internal/timetable"
)

// direction is the direction of time in a search. A backward search sees a mirror image of the network: times
// are negated, stops and runs are in reverse order, and arrivals and departures swap. RAPTOR needs no other change.
type direction int

const (
	forward direction = iota
	backward
	directionCount
)

func (d direction) reverse() direction {
	return backward - d
}

// convertTime converts a network time to the time of a search in direction d, or back.
func (d direction) convertTime(time int32) int32 {
	if d == backward {
		return -time
	}
	return time
}

// convertIndex converts an index among count stops or runs to that of a search in direction d, or back.
func (d direction) convertIndex(index, count int) int {
	if d == backward {
		return count - 1 - index
	}
	return index
}

// route is a sequence of stops and the runs that serve it.
// Invariant: runs are ordered by time, and no run overtakes another.
type route struct {
	stops []routeStop
	runs  []routeRun
	// startTimes holds, by rank, the entry time of each run at the first stop of that direction. Searching this
	// compact copy instead of the runs avoids most cache misses.
	startTimes [directionCount][]int32
}

func newRoute(stops []routeStop, runs []routeRun) route {
	built := route{stops: slices.Clone(stops), runs: slices.Clone(runs)}
	for d := range directionCount {
		built.startTimes[d] = make([]int32, len(runs))
		for rank := range runs {
			run := built.getRun(d, rank)
			start := run.getEntryTime(d, d.convertIndex(0, len(stops)))
			built.startTimes[d][rank] = start
			for position := range built.stops {
				offset := &built.stops[position].maxEntryOffset[d]
				*offset = max(*offset, run.getEntryTime(d, position)-start)
			}
		}
	}
	return built
}

type routeStop struct {
	node nodeIndex
	// maxEntryOffset is the longest time from the start time of a run to its entry time here.
	maxEntryOffset [directionCount]int32
	// canEnter is "can board" for forward and "can alight" for backward.
	canEnter        [directionCount]bool
	isTicketCovered bool
}

// routeRun is what RAPTOR calls a trip: one vehicle on one date, at its expected times. It spans several trips of the
// timetable where riders stay seated.
type routeRun struct {
	// stopTimes is parallel to route.stops. Adding offset gives network times.
	stopTimes []timetable.StopTime
	offset    int32
	// firstTrip indexes network.trips. The further trips of the run follow it.
	firstTrip int32
}

func (r *routeRun) getArrival(position int) int32 {
	return r.offset + r.stopTimes[position].Arrival
}

func (r *routeRun) getDeparture(position int) int32 {
	return r.offset + r.stopTimes[position].Departure
}

// getEntryTime returns the search time at which a search in direction d enters the run at position.
func (r *routeRun) getEntryTime(d direction, position int) int32 {
	if d == backward {
		return -r.getArrival(position)
	}
	return r.getDeparture(position)
}

// getExitTime returns the search time at which a search in direction d leaves the run at position.
func (r *routeRun) getExitTime(d direction, position int) int32 {
	if d == backward {
		return -r.getDeparture(position)
	}
	return r.getArrival(position)
}

// precedes reports whether r is nowhere later than other.
func (r *routeRun) precedes(other *routeRun) bool {
	for position := range r.stopTimes {
		if r.getArrival(position) > other.getArrival(position) || r.getDeparture(position) > other.getDeparture(position) {
			return false
		}
	}
	return true
}

// getRun returns the run with the given rank, which is its index in the order of direction d.
func (r *route) getRun(d direction, rank int) *routeRun {
	return &r.runs[d.convertIndex(rank, len(r.runs))]
}

// getPreviousStart returns the start time of the run before rank, or -unreached if there is none.
func (r *route) getPreviousStart(d direction, rank int) int32 {
	if rank == 0 {
		return -unreached
	}
	return r.startTimes[d][rank-1]
}

// findEarliestRun returns the lowest rank below limit whose run can be entered at position from time on.
// It returns limit if there is none.
func (r *route) findEarliestRun(d direction, position int, time int32, limit int) int {
	if limit < len(r.runs) && r.getRun(d, limit-1).getEntryTime(d, position) < time {
		return limit
	}
	rank, _ := slices.BinarySearch(r.startTimes[d][:limit], time-r.stops[position].maxEntryOffset[d])
	for rank < limit && r.getRun(d, rank).getEntryTime(d, position) < time {
		rank++
	}
	return rank
}

// ride is the part of a run between two positions of its route, in the direction of travel.
type ride struct {
	route         *route
	run           *routeRun
	board, alight int
}

func (r *ride) getBoardingNode() nodeIndex {
	return r.route.stops[r.board].node
}

func (r *ride) getAlightingNode() nodeIndex {
	return r.route.stops[r.alight].node
}
