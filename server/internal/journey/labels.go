package journey

import (
	"math"
	"slices"
)

const (
	// roundCount is the number of RAPTOR rounds. Round k finds the journeys with k transfers.
	roundCount = MaxTransfers + 1
	// unreached is later than any time, and leaves room to add a duration or to be negated.
	unreached int32 = math.MaxInt32 / 4
	noStep    int32 = -1
)

// roundTimes holds one time for each round. Invariant: no entry is later than the one before it.
type roundTimes [roundCount]int32

func newRoundTimes(time int32) (times roundTimes) {
	fillSlice(times[:], roundCount, time)
	return times
}

func (t *roundTimes) improve(round int, time int32) {
	for ; round < roundCount && time < t[round]; round++ {
		t[round] = time
	}
}

// label is a time at which a partial journey reaches a node, and the round in which it does. A node keeps only its
// newest label. In a range query that may replace one of a later round, which costs pruning but never a journey.
type label struct {
	time, round int32
}

func (l label) dominates(round int, time int32) bool {
	return l.time <= time && l.round <= int32(round)
}

// mark is the time at a marked node and the step that led there.
type mark struct {
	time, step int32
}

var unmarked = mark{time: unreached, step: noStep}

// markSet is RAPTOR's set of marked stops. Invariant: nodes lists each node whose mark is not unmarked, once.
type markSet struct {
	marks []mark
	nodes []nodeIndex
}

func (s *markSet) reset(nodeCount int) {
	s.clear()
	if len(s.marks) != nodeCount {
		s.marks = fillSlice(s.marks, nodeCount, unmarked)
	}
}

func (s *markSet) add(node nodeIndex, mark mark) {
	if s.marks[node].time == unreached {
		s.nodes = append(s.nodes, node)
	}
	s.marks[node] = mark
}

func (s *markSet) clear() {
	for _, node := range s.nodes {
		s.marks[node] = unmarked
	}
	s.nodes = s.nodes[:0]
}

// span holds the indexes of the first and the last marked stop of a route, in the order of the search.
type span struct {
	first, last int32
}

var emptySpan = span{first: unreached, last: -1}

// routeQueue is RAPTOR's queue Q. Invariant: routes lists each route whose span is not emptySpan, once.
type routeQueue struct {
	spans  []span
	routes []int32
}

func (q *routeQueue) reset(routeCount int) {
	if len(q.spans) != routeCount {
		q.spans = fillSlice(q.spans, routeCount, emptySpan)
	}
}

func (q *routeQueue) add(visit visit) {
	span := &q.spans[visit.route]
	if *span == emptySpan {
		q.routes = append(q.routes, visit.route)
	}
	span.first, span.last = min(span.first, visit.index), max(span.last, visit.index)
}

func (q *routeQueue) clear() {
	for _, route := range q.routes {
		q.spans[route] = emptySpan
	}
	q.routes = q.routes[:0]
}

// fillSlice returns length copies of value, in the memory of buffer if that is large enough.
func fillSlice[T any](buffer []T, length int, value T) []T {
	buffer = slices.Grow(buffer[:0], length)[:length]
	for index := range buffer {
		buffer[index] = value
	}
	return buffer
}
