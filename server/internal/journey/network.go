package journey

import (
	"math/bits"

	"bimmel/server/internal/realtime"
	"bimmel/server/internal/timetable"
)

// network is the input of RAPTOR: the runs of one date, the day before and the day after, with real-time data
// applied. Its times are seconds since epoch. It is immutable.
type network struct {
	graph   *transferGraph
	overlay *realtime.Overlay
	// epoch is the Unix time of the start of the date.
	epoch int64
	// horizons holds the latest search time of each direction: the end of the next day and the start of the
	// previous day.
	horizons [directionCount]int32

	routes []route
	trips  []tripKey
	// visits is indexed by node, and hops by stop.
	visits [directionCount]adjacency[visit]
	hops   [directionCount]adjacency[hop]
}

// visit is a stop of a route at which a search can enter it.
type visit struct {
	// index counts the stops of the route in the order of the search.
	route, index int32
	// entrySlots holds the times at which a run can be entered.
	entrySlots timeSlots
}

// timeSlots is a set of search times, rounded to 64 slots of about 17 minutes that repeat. Two sets without a
// common slot have no common time.
type timeSlots uint64

func newTimeSlots(first, last int32) timeSlots {
	const slotShift = 10
	firstSlot, lastSlot := int(first>>slotShift), int(last>>slotShift)
	slotCount := min(lastSlot-firstSlot+1, 64)
	return timeSlots(bits.RotateLeft64(1<<slotCount-1, firstSlot))
}

// tripKey identifies a scheduled or an added trip on one service date.
type tripKey struct {
	trip  timetable.TripIndex
	date  timetable.Date
	added *realtime.AddedTrip
}

func (n *network) resolveTrip(key tripKey) realtime.Run {
	if key.added != nil {
		return key.added.Run()
	}
	return n.overlay.ScheduledRun(n.graph.timetable, key.trip, key.date)
}

// getOffset returns the network time at which the service date starts.
func (n *network) getOffset(date timetable.Date) int32 {
	return int32(n.graph.timetable.DayStart(date) - n.epoch)
}

func buildVisits(routes []route, nodeCount int, direction direction) adjacency[visit] {
	visits := make([][]visit, nodeCount)
	for routeIndex, route := range routes {
		for position, stop := range route.stops {
			if !stop.canEnter[direction] {
				continue
			}
			added := visit{route: int32(routeIndex), index: int32(direction.convertIndex(position, len(route.stops)))}
			for index := range route.runs {
				time := route.runs[index].getEntryTime(direction, position)
				added.entrySlots |= newTimeSlots(time, time)
			}
			visits[stop.node] = append(visits[stop.node], added)
		}
	}
	return newAdjacency(visits)
}
