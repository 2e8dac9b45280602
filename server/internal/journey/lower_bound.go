package journey

import (
	"slices"

	"bimmel/server/internal/timetable"
)

const (
	// bucketSeconds is the width of one bucket in the shortest-path search.
	bucketSeconds = 64
	// maxJourneySeconds exceeds the two days that a search covers, so it limits only the number of buckets.
	maxJourneySeconds = 50 * 60 * 60
)

// hop is an edge of the lower-bound graph, whose vertices are stops: the least time that any ride or transfer
// takes between two of them.
type hop struct {
	stop    timetable.StopIndex
	seconds int32
}

// buildHops returns the incoming hops of each stop, as a search in each direction sees them.
func buildHops(graph *transferGraph, routes []route) [directionCount]adjacency[hop] {
	var hops [directionCount][][]hop
	for direction := range hops {
		hops[direction] = make([][]hop, len(graph.timetable.Stops))
	}
	addHop := func(fromNode, toNode nodeIndex, seconds int32) {
		if from, to := graph.stops[fromNode], graph.stops[toNode]; from != to {
			hops[forward][to] = mergeHop(hops[forward][to], hop{stop: from, seconds: seconds})
			hops[backward][from] = mergeHop(hops[backward][from], hop{stop: to, seconds: seconds})
		}
	}
	for node := range nodeIndex(len(graph.nodes)) {
		for _, transfer := range graph.getTransfers(forward, node) {
			addHop(node, transfer.node, transfer.seconds)
		}
	}
	var minSeconds []int32
	for _, route := range routes {
		minSeconds = fillSlice(minSeconds, len(route.stops)-1, unreached)
		for _, run := range route.runs {
			for position := range minSeconds {
				minSeconds[position] = min(minSeconds[position], run.stopTimes[position+1].Arrival-run.stopTimes[position].Departure)
			}
		}
		for position, seconds := range minSeconds {
			addHop(route.stops[position].node, route.stops[position+1].node, seconds)
		}
	}
	return [directionCount]adjacency[hop]{newAdjacency(hops[forward]), newAdjacency(hops[backward])}
}

func mergeHop(hops []hop, added hop) []hop {
	index := slices.IndexFunc(hops, func(existing hop) bool { return existing.stop == added.stop })
	if index < 0 {
		return append(hops, added)
	}
	hops[index].seconds = min(hops[index].seconds, added.seconds)
	return hops
}

// lowerBounds computes the least time from each node to the targets, without any waiting.
type lowerBounds struct {
	byStop, byNode []int32
	// buckets is the priority queue of Dijkstra's algorithm (Dial's variant).
	buckets [][]hop
}

// compute sets byNode. A node without a path to a target gets unreached.
func (l *lowerBounds) compute(network *network, direction direction, targets []transfer) {
	stops, hops := network.graph.stops, &network.hops[direction]
	l.byStop = fillSlice(l.byStop, len(network.graph.timetable.Stops), unreached)
	for _, target := range targets {
		l.improve(stops[target.node], target.seconds)
	}
	for bucket := 0; bucket < len(l.buckets); bucket++ {
		// A short hop appends to the bucket that is being read.
		for index := 0; index < len(l.buckets[bucket]); index++ {
			if queued := l.buckets[bucket][index]; queued.seconds == l.byStop[queued.stop] {
				for _, hop := range hops.getList(int32(queued.stop)) {
					l.improve(hop.stop, queued.seconds+hop.seconds)
				}
			}
		}
		l.buckets[bucket] = l.buckets[bucket][:0]
	}
	l.byNode = l.byNode[:0]
	for _, stop := range stops {
		l.byNode = append(l.byNode, l.byStop[stop])
	}
}

func (l *lowerBounds) improve(stop timetable.StopIndex, seconds int32) {
	if seconds < l.byStop[stop] && seconds < maxJourneySeconds {
		l.byStop[stop] = seconds
		bucket := int(seconds / bucketSeconds)
		for len(l.buckets) <= bucket {
			l.buckets = append(l.buckets, nil)
		}
		l.buckets[bucket] = append(l.buckets[bucket], hop{stop: stop, seconds: seconds})
	}
}
