package journey

import (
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
	visits [directionCount]visitIndex
	hops   [directionCount][][]hop
}

// visit is a stop of a route at which a search can enter it. index counts in the order of that search.
type visit struct {
	route, index int32
}

// visitIndex holds the visits of node n in visits[offsets[n]:offsets[n+1]].
type visitIndex struct {
	offsets []int32
	visits  []visit
}

// tripKey identifies a scheduled or an added trip on one service date.
type tripKey struct {
	trip  timetable.TripIndex
	date  timetable.Date
	added *realtime.AddedTrip
}

func (n *network) getVisits(direction direction, node nodeIndex) []visit {
	index := &n.visits[direction]
	return index.visits[index.offsets[node]:index.offsets[node+1]]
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

func buildVisitIndex(routes []route, nodeCount int, direction direction) visitIndex {
	offsets := make([]int32, nodeCount+1)
	for _, route := range routes {
		for _, stop := range route.stops {
			if stop.canEnter[direction] {
				offsets[stop.node]++
			}
		}
	}
	for node := range nodeCount {
		offsets[node+1] += offsets[node]
	}
	// Each offset now marks the end of its node's visits, and reaches their start as they are filled in.
	visits := make([]visit, offsets[nodeCount])
	for routeIndex, route := range routes {
		for position, stop := range route.stops {
			if stop.canEnter[direction] {
				offsets[stop.node]--
				visits[offsets[stop.node]] = visit{route: int32(routeIndex), index: int32(direction.convertIndex(position, len(route.stops)))}
			}
		}
	}
	return visitIndex{offsets: offsets, visits: visits}
}
